import { historySchema, PAGE_EVENTS, PAGE_READINGS, READING_COLUMNS } from '../../../../protocol/history.js'
import { beats, coreStatus, IDLE, SETTINGS, valuesAt } from './statuses.js'

const STATES = { completed: 'finished', user_stop: 'stopped', emergency: 'emergency', connection_lost: 'stopped' }

/** A controller with a log, moved on by hand. `requests` lists the requests; while `deaf` they fail. */
export function createLoggingController() {
  const runs = []
  let shown = null

  function pageOf({ runId, fromS, fromSeq }) {
    const run = runs.find(({ id }) => id === runId)
    if (!run) return undefined
    const times = beats(0, run.elapsedS).filter(atS => atS >= fromS)
    const readings = times
      .slice(0, PAGE_READINGS)
      .map(atS => READING_COLUMNS.map(column => ({ atS, ...valuesAt(atS) })[column]))
    const events = run.events.slice(fromSeq, fromSeq + PAGE_EVENTS)
    const next = { fromS: (readings.at(-1)?.[0] ?? fromS) + 1, fromSeq: fromSeq + events.length }
    const hasMore = times.length > readings.length || next.fromSeq < run.events.length
    return { runId, ...SETTINGS, readings, events, next: hasMore ? next : null }
  }

  const entryOf = run => ({ ...run, eventCount: run.events.length, startedAgoMs: Date.now() - run.startedAt })

  const controller = {
    runs,
    requests: [],
    deaf: false,
    note(type, detail) {
      shown.events.push({ type, detail, value: null, runId: shown.id, seq: shown.events.length, atS: shown.elapsedS })
      return shown.events.at(-1)
    },
    start(id) {
      const blank = { program: null, endReason: null, alarm: null, alarmProbe: null }
      shown = { id, mode: 'distillation', elapsedS: 0, events: [], startedAt: Date.now(), ...blank }
      runs.push(shown)
      return controller.note('stage_change', 'heating')
    },
    pass(seconds) {
      shown.elapsedS += seconds
      return controller.status()
    },
    end(endReason, alarm = null) {
      Object.assign(shown, { endReason, alarm })
      return controller.note('stage_change', STATES[endReason])
    },
    clear: () => (shown = null),
    status() {
      if (!shown) return coreStatus(0, { ...IDLE, run: null, features: ['history'] })
      const { id, elapsedS, endReason, events, alarm } = shown
      const run = { id, elapsedS, endReason, eventCount: events.length }
      return coreStatus(elapsedS, { state: STATES[endReason] ?? 'heating', run, alarm, features: ['history'] })
    },
    async requestHistory(args) {
      controller.requests.push(args)
      const answer = args.runId ? { page: pageOf(args) } : { runs: runs.map(entryOf) }
      const fails = controller.deaf || (args.runId && !answer.page)
      return fails ? null : historySchema.parse({ op: 'history', id: 'x', ...answer })
    },
  }
  return controller
}
