import { programSchemas } from '../../protocol/programs.js'
import { PROGRAM_MODES } from '../../protocol/states.js'
import { formatPower, formatRate, formatTemperature, formatVolume } from '../../protocol/wording/format.js'
import { describe, describeCondition } from '../../protocol/wording/index.js'
import { capitalised, TAILS_NAMES } from '../../protocol/wording/names.js'
import { describeAlarm, END_REASON_NAMES } from './labels.js'

const jarSize = ({ jarMl }) => jarMl && `jars of ${formatVolume(jarMl)}`

const PROGRAM_PARTS = {
  distillation: program => [
    `${formatPower(program.powerPct)} power`,
    `to a boiler of ${formatTemperature(program.endBoilerC)}`,
    jarSize(program),
  ],
  rectification: (program, rateUnit) => [
    `stabilise for ${program.stabiliseMin} min`,
    program.headsMl > 0
      ? `${formatVolume(program.headsMl)} of heads at ${formatRate(program.headsRateMlH, rateUnit)}`
      : 'no heads',
    `body at ${formatRate(program.bodyRateMlH, rateUnit)}`,
    `delta ${program.bodyDeltaC} °C`,
    program.workingPowerPct && `${formatPower(program.workingPowerPct)} power`,
    program.tails && (program.tails === 'none' ? 'no tails' : `tails ${TAILS_NAMES[program.tails].toLowerCase()}`),
    jarSize(program),
  ],
  // Its pauses are listed, each with its time.
  mashing: program => [
    `chill to ${formatTemperature(program.chillC)}`,
    program.rampPowerPct && `ramp at ${formatPower(program.rampPowerPct)} power`,
    program.boilPowerPct && `boil at ${formatPower(program.boilPowerPct)} power`,
  ],
}

/** A stored run's program in a line. */
export function describeProgram({ mode, program, takenOver }, { rateUnit }) {
  if (!PROGRAM_MODES.includes(mode)) return 'None: it was worked by hand.'
  const known = programSchemas[mode].safeParse(program).data
  const parts = known ? PROGRAM_PARTS[mode](known, rateUnit).filter(Boolean) : ['not reported by the controller']
  return `${capitalised(parts.join(', '))}.${takenOver ? ' It was taken over by hand.' : ''}`
}

// For a controller that gives no cause, and for what release 1.0.0 stored.
const USUAL_CAUSES = {
  completed: 'It came to the end of its program.',
  user_stop: 'It was stopped before its end.',
  connection_lost: 'The controller restarted, or this device did not see the end.',
}

function causeOf({ endReason, endCause, alarm, alarmProbe }, settings) {
  if (endReason !== 'emergency') return endCause ? describe(endCause, settings) : USUAL_CAUSES[endReason]
  // An alarm's advice was for that moment.
  const { title, text } = endCause
    ? describeCondition(endCause, settings)
    : describeAlarm({ kind: alarm ?? 'unknown', probe: alarmProbe })
  return [`${title.replace(/\.$/, '')}.`, text].filter(Boolean).join(' ')
}

/** How a stored run ended and why, as `{title, cause}`. */
export function describeEnd(run, settings) {
  if (!run.endReason) return { title: 'In progress', cause: null }
  const fellShort = run.missedAim && ['completed', 'user_stop'].includes(run.endReason)
  return {
    title: fellShort ? 'Ended short of its aim' : END_REASON_NAMES[run.endReason],
    cause: causeOf(run, settings),
  }
}
