import { createSessionManager } from '../../app/api/sessionManager.js'
import { createNotices } from '../../app/store/notices.js'
import { createArchive } from '../../app/store/runs/archive.js'
import { createMemoryBulk } from '../../app/store/runs/testing/memoryBulk.js'
import { createStores } from '../../app/store/stores.js'
import { memoryStorage } from '../../app/store/testing/memoryStorage.js'

/** The app without its screens. `disk` is what an earlier one left; `kill` gives that, with no chance to flush. */
export async function startPhone({ WebSocket, random, newId, onProblem, disk }) {
  const [small, runs, tokens] = [0, 1, 2].map(index => new Map(disk?.[index]))
  const keychain = memoryStorage(tokens)
  const secrets = { get: keychain.getItem, set: keychain.setItem, remove: keychain.removeItem }
  const storage = memoryStorage(small)
  const stores = createStores({ storage, onProblem: problem => storage.full || onProblem(problem) })
  await stores.loadAll()
  const notices = createNotices()
  const archive = createArchive({ bulk: createMemoryBulk(runs), newId, onProblem })
  const sessions = createSessionManager({
    stores,
    secrets,
    archive,
    notices,
    newId,
    WebSocket,
    openingAtOnce: 1,
    random,
  })

  return {
    sessions,
    archive,
    notices,
    storage,
    kill() {
      const left = [small, runs, tokens].map(records => [...records])
      sessions.close()
      return left
    },
  }
}
