import FakeTimers from '@sinonjs/fake-timers'
import { createArchive } from '../archive.js'
import { createMemoryBulk } from './memoryBulk.js'
import { SETTINGS } from './statuses.js'

export const ID = 'A1B2C3D4E5F6'
export const START = Date.UTC(2027, 0, 6, 7)

/** Fake time and an empty store for one test. Each `openApp` is a start of the app, or a tab, on that store. */
export function createRig(test) {
  const clock = FakeTimers.install({ now: START, toFake: ['Date', 'setTimeout', 'clearTimeout'] })
  test.after(() => clock.uninstall())
  const bulk = createMemoryBulk()
  let ids = 0

  function openApp(requestHistory = async () => null) {
    const [problems, endings] = [[], []]
    const archive = createArchive({ bulk, newId: () => `new-${++ids}`, onProblem: text => problems.push(text) })
    archive.onRunEnded(ending => endings.push(ending))
    const recorder = archive.recorder(ID, { requestHistory })
    const hear = (status, settings = SETTINGS) => recorder.status({ ...status, settings })

    async function whole(runId) {
      await archive.flush()
      return archive.readWholeRun(ID, runId ?? (await archive.listRuns(ID))[0].id)
    }

    /** At the pace of a real controller. */
    async function watch(statuses) {
      for (const status of statuses) {
        hear(status)
        await clock.tickAsync(5000)
      }
    }

    async function runIds() {
      await archive.flush()
      return (await archive.listRuns(ID)).map(({ id }) => id)
    }

    return { archive, recorder, problems, endings, hear, watch, whole, runIds }
  }

  return { clock, bulk, openApp }
}

export const timesOf = readings => readings.map(({ atS }) => atS)
export const linesOf = events => events.map(({ type, detail }) => `${type}: ${detail}`)
