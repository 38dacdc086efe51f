import { AppState } from 'react-native'
import { createFleet } from '../api/fleet'
import { OPENING_AT_ONCE } from '../config/sockets'
import bulk from '../device/bulk'
import { newId } from '../device/ids'
import { watchNetwork } from '../device/network'
import { onOtherTabWrite } from '../device/pageEvents'
import secrets from '../device/secrets'
import { chime } from '../device/sound'
import storage from '../device/storage'
import { createNotices } from '../store/notices'
import { createPrefs } from '../store/prefs'
import { createArchive } from '../store/runs/archive'
import { createStores } from '../store/stores'
import { createQueryClient, feedQueries } from './queryCache'

/** Joins the stores and the sockets to this device. `close` lets go of it again. */
export default async function startServices() {
  const notices = createNotices({ chime })
  const onProblem = body => notices.announce({ key: `storage/${body}`, tone: 'caution', body, silent: true })
  const stores = createStores({ storage, onProblem })
  await stores.loadAll()
  const archive = createArchive({ bulk, newId, onProblem })
  const fleet = createFleet({ stores, secrets, archive, notices, newId, WebSocket, openingAtOnce: OPENING_AT_ONCE })
  const services = {
    notices,
    stores,
    archive,
    fleet,
    prefs: createPrefs(stores.prefs),
    // What was typed into a program's form, kept while the app is open.
    drafts: new Map(),
    queryClient: createQueryClient(),
  }
  feedQueries(services)

  const appState = AppState.addEventListener('change', state => (state === 'active' ? fleet.wake() : archive.flush()))
  const endings = [
    () => appState.remove(),
    onOtherTabWrite(key => stores.load([key])),
    watchNetwork(connected => {
      notices.setNetwork(connected)
      fleet.setNetwork(connected)
    }),
    fleet.close,
    () => services.queryClient.clear(),
  ]
  return { ...services, close: () => endings.forEach(end => end()) }
}
