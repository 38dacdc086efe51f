import { pauseNumberOf, TAKEOFF_STATES } from '../../protocol/states.js'
import { formatRate, formatVolume } from '../../protocol/wording/format.js'
import { isBeforeBoil, programTexts } from './programForm.js'
import { mashStepOf } from './stages.js'

/** Where a run stands, for its form: `past` fields, `hints` by field, and how many pauses are over. */
export const NOT_STARTED = { past: [], hints: {}, pausesDone: 0 }

function rectificationProgress({ state, rateMlH, run, settings }, program) {
  if (!TAKEOFF_STATES.includes(state)) {
    return { hints: state === 'stabilising' ? { stabiliseMin: 'The time so far counts' } : {} }
  }
  const rateField = state === 'heads' ? 'headsRateMlH' : 'bodyRateMlH'
  const rateHint =
    rateMlH === program[rateField] ? {} : { [rateField]: `Now ${formatRate(rateMlH, settings.rateUnit)}` }
  if (state === 'tails') {
    return {
      past: ['stabiliseMin', 'headsMl', 'headsRateMlH', 'bodyDeltaC'],
      summary: 'The heads and the body are over, so their values can no longer change.',
      hints: { bodyRateMlH: 'For the tails too', ...rateHint, tails: 'No tails ends the run now.' },
    }
  }
  const taken = `${formatVolume(run.collectedMl?.heads ?? 0)} taken`
  return {
    past: ['stabiliseMin'],
    summary: 'The column has stabilised, so that time can no longer change.',
    hints: { headsMl: state === 'body' ? `${taken}. More goes back to the heads` : `${taken} so far`, ...rateHint },
  }
}

function mashProgress(status, program) {
  const pausesDone = Math.max(0, mashStepOf(status, program))
  if (status.state === 'chilling') {
    const summary = 'Every pause is over, so only the chiller’s target can still change.'
    return { pausesDone, past: ['pauses', 'rampPowerPct', 'boilPowerPct'], summary }
  }
  const over = pausesDone === 1 ? 'Pause 1 is over' : `Pauses 1 to ${pausesDone} are over`
  const isHolding = pauseNumberOf(status.state) !== null && status.run.waitingFor !== 'pause_start'
  return {
    pausesDone,
    heldPause: isHolding ? pausesDone + 1 : undefined,
    summary: pausesDone > 0 ? `${over}, and can no longer change.` : undefined,
  }
}

const PROGRESS = {
  distillation: () => ({ hints: { endBoilerC: 'The run ends at once if the boiler is past this' } }),
  rectification: rectificationProgress,
  mashing: mashProgress,
}

/** As `NOT_STARTED`, with a `summary` of what is past, and the number of a pause whose time runs as `heldPause`. */
export const progressOf = (status, program) => ({ ...NOT_STARTED, ...PROGRESS[status.mode](status, program) })

/** The running program as it is, with no wait added. Each pause carries the `number` that it has in the run. */
export function runningTexts(mode, program, setup) {
  const texts = programTexts(mode, program, setup.settings.rateUnit)
  const asRunning = (pause, index, all) => ({
    ...(isBeforeBoil(all, index, setup) && { waitAfter: false }),
    ...pause,
    number: index + 1,
  })
  return texts.pauses ? { ...texts, pauses: texts.pauses.map(asRunning) } : texts
}

/** Takes back any edit of what the run has passed since it was typed. */
export function withPastRestored(texts, running, { past, pausesDone }) {
  const restored = { ...texts }
  if (texts.pauses) {
    const toCome = texts.pauses.filter(({ number }) => !(number <= pausesDone))
    restored.pauses = [...running.pauses.slice(0, pausesDone), ...toCome]
  }
  for (const name of past) restored[name] = running[name]
  return restored
}
