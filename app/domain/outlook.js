import { programSchemas, RECTIFICATION_END_C, TAILS_FROM_C } from '../../protocol/programs.js'
import { pauseNumberOf } from '../../protocol/states.js'
import { formatSpan, formatTemperature as degrees, formatVolume } from './format.js'

const BY_STATE = new Map([
  ['idle', 'Start a run, or take over in Manual.'],
  ['manual', 'You are in control. The alarm limits still apply.'],
  ['finished', 'The run is complete.'],
  ['stopped', 'The run was stopped.'],
  ['emergency', 'The alarm must be reset before a new run.'],
])

const BY_MODE = {
  distillation: (state, program) =>
    ({
      heating: 'Collecting begins when the wash boils.',
      collecting: `Ends when the boiler reaches ${degrees(program.endBoilerC)}.`,
    })[state],

  rectification: (state, program, run) =>
    ({
      heating: 'Stabilising begins when vapour reaches the column.',
      stabilising: `Valves shut while the column settles. Then ${formatVolume(program.headsMl)} of heads.`,
      heads: `The body begins after ${formatVolume(program.headsMl)} of heads.`,
      body: run?.takeoffPaused
        ? `Take-off is paused until the column cools back to ${degrees(run.referenceC)}.`
        : `Tails begin when the boiler reaches ${degrees(TAILS_FROM_C)}.`,
      tails: `Ends when the boiler reaches ${degrees(RECTIFICATION_END_C)}.`,
    })[state],

  mashing(state, { pauses, chillC }, run) {
    if (state === 'chilling') return `Ends when the mash has cooled to ${degrees(chillC)}.`
    const number = pauseNumberOf(state) ?? run?.pause
    const [pause, next] = [pauses[number - 1], pauses[number]]
    if (!pause) return undefined
    const which = `${number} of ${pauses.length}`
    if (state === 'heating') {
      return `Heating to ${degrees(pause.tempC)} for a hold of ${formatSpan(pause.holdMin * 60)} (${which}).`
    }
    const then = next ? `heating to ${degrees(next.tempC)}` : `chilling to ${degrees(chillC)}`
    return `Holding ${degrees(pause.tempC)} (${which}). Then ${then}.`
  },
}

/** One line on what happens next, or undefined if that is not known. `program` is the run's, if known. */
export function outlookOf({ mode, state, run }, program) {
  if (run?.endReason === 'connection_lost' && state === 'stopped') return 'The run was cut short by a restart.'
  if (BY_STATE.has(state)) return BY_STATE.get(state)
  const known = Object.hasOwn(BY_MODE, mode) && programSchemas[mode].safeParse(program).data
  return known ? BY_MODE[mode](state, known, run) : undefined
}
