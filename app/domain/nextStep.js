import { programSchemas } from '../../protocol/programs.js'
import { pauseNumberOf, PROGRAM_MODES } from '../../protocol/states.js'
import { formatSpan, formatTemperature, formatVolume } from '../../protocol/wording/format.js'
import { describe } from '../../protocol/wording/index.js'

const BY_STATE = new Map([
  ['idle', 'Start a run, or take over in Manual.'],
  ['manual', 'You are in control. The alarm limits still apply.'],
  ['finished', 'The run is complete.'],
  ['stopped', 'The run was stopped.'],
  ['emergency', 'The alarm must be reset before a new run.'],
])

function inDistillation({ state }, { endBoilerC }) {
  if (state === 'heating') return 'Collecting begins when the wash boils.'
  return state === 'collecting' ? `Ends when the boiler reaches ${formatTemperature(endBoilerC)}.` : null
}

function inRectification({ state, run }, { headsMl }) {
  const heads = `${formatVolume(headsMl)} of heads`
  if (state === 'heating') return 'Stabilising begins when vapour reaches the column.'
  if (state === 'stabilising') return `Valves shut while the column settles. Then ${heads}.`
  if (state === 'heads') return `The body begins after ${heads}.`
  if (run.takeoffPaused)
    return `Take-off is paused until the column cools back to ${formatTemperature(run.referenceC)}.`
  if (state === 'body') return 'Tails begin when the boiler is nearly spent.'
  return state === 'tails' ? 'Ends when the boiler is spent.' : null
}

function inMashing({ state, run }, { pauses, chillC }) {
  if (state === 'chilling') return `Ends when the mash has cooled to ${formatTemperature(chillC)}.`
  const number = pauseNumberOf(state) ?? run.pause
  const pause = pauses[number - 1]
  if (!pause) return null
  const target = formatTemperature(pause.tempC)
  const which = `${number} of ${pauses.length}`
  if (state === 'heating') return `Heating to ${target} for a hold of ${formatSpan(pause.holdMin * 60)} (${which}).`
  const next = pauses[number]
  const then = next ? `heating to ${formatTemperature(next.tempC)}` : `chilling to ${formatTemperature(chillC)}`
  return `Holding ${target} (${which}). Then ${then}.`
}

const BY_MODE = { distillation: inDistillation, rectification: inRectification, mashing: inMashing }

/** One line on what happens next: as the controller says, or else as far as the program tells. Null if unknown. */
export function describeNextStep(status) {
  const { mode, state, run, settings } = status
  if (run?.next) return describe(run.next, settings)
  if (run?.endReason === 'connection_lost' && state === 'stopped') return 'The run was cut short by a restart.'
  if (BY_STATE.has(state)) return BY_STATE.get(state)
  const program = PROGRAM_MODES.includes(mode) && programSchemas[mode].safeParse(run?.program).data
  return program ? BY_MODE[mode](status, program) : null
}
