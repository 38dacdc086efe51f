import { MAX_DETAIL_LENGTH } from '../../protocol/history.js'
import { describe } from '../../protocol/wording/index.js'
import { hundredths } from './rounding.js'

/** These still belong to a run that has ended. */
const AFTERMATH = ['water_opened', 'water_shut_off', 'shut_tap', 'alarm_reset', 'fraction_set']

/** These do even once it has been cleared, since the water runs on for some minutes. */
const LAST_WATER = ['water_shut_off', 'shut_tap']

/** These are logged at start-up, but tell of the moment at which the power went. */
const OF_THE_CUT = ['power_lost', 'power_cut']

/** Something that the rules have to say, as it goes on the wire. */
export function statementOf({ code, figures: exact = {} }, settings) {
  const figures = {}
  for (const name in exact) if (exact[name] !== undefined) figures[name] = hundredths(exact[name])
  return { code, figures, detail: describe({ code, figures }, settings).slice(0, MAX_DETAIL_LENGTH) }
}

/** Words each event, and numbers those that belong to a run. */
export function createEvents(saved, calendarMs) {
  const pending = []
  let lastRun = saved.run
  let sinceEndS = 0
  // Its clock has stood still for an unknown time, so its events need dates of their own until it is resumed.
  let runFromLastBoot = saved.run

  function runOf(type, code) {
    if (!saved.run) return LAST_WATER.includes(code) ? lastRun : null
    const belongs = saved.run.endReason === null || type === 'alarm' || AFTERMATH.includes(code)
    return belongs ? saved.run : null
  }

  return {
    hasPending: () => pending.length > 0,
    take: () => pending.splice(0),

    tick() {
      sinceEndS += 1
    },

    /** A stage change's `code` is its cause. */
    emit(type, code, figures, value = null) {
      const event = { type, ...statementOf({ code, figures }, saved.settings), value: hundredths(value) }
      if (type === 'stage_change') event.detail = saved.state

      const run = runOf(type, code)
      if (run?.endReason === null) sinceEndS = 0
      if (run) Object.assign(event, { runId: run.id, seq: run.eventCount++, atS: run.elapsedS + sinceEndS })
      if (run && run === runFromLastBoot && !OF_THE_CUT.includes(code)) event.at = calendarMs()
      if (code === 'resumed') runFromLastBoot = null
      lastRun = LAST_WATER.includes(code) ? saved.run : (saved.run ?? lastRun)
      pending.push(event)
    },
  }
}
