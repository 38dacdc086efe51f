import { VALVE_TEST_S } from '../../protocol/equipment.js'
import { RANGES } from '../../protocol/ranges.js'
import { powerNeededFor } from '../../protocol/supply.js'
import { formatPower, formatRate, formatVolume } from '../../protocol/wording/format.js'
import { lacksVapour, openProductValve } from './still.js'

const TESTS_PER_HOUR = 3600 / VALVE_TEST_S
// A result this many times more or less than the last is likelier a slip than a valve.
const SURPRISING_RATIO = 1.5
// A flow within this of all that the heat can make may have been set by the heat, not by the valve.
const SUPPLY_MARGIN = 1.1

const { min, max } = RANGES.valveFlowMlH
export const TEST_VOLUME_RANGE = { min: min / TESTS_PER_HOUR, max: max / TESTS_PER_HOUR, decimals: 1, unit: 'ml' }

export const flowOfTest = ml => Math.round(ml * TESTS_PER_HOUR)

/** Why a timed minute would not measure the valve's full flow now, or null. */
export function whyCannotTestValve(status, temperatures) {
  if (openProductValve(status)) return 'Shut the take-off and heads valves first.'
  return lacksVapour(status, temperatures) ? 'There is no vapour in the column.' : null
}

export function describePowerNeeded(settings, flowMlH = settings.valveFlowMlH) {
  const neededPct = powerNeededFor(flowMlH, settings)
  return neededPct > 100
    ? 'The test needs more power than this heater has, to keep the open valve supplied.'
    : `The test needs about ${formatPower(neededPct)} heater power or more, to keep the open valve supplied.`
}

/** Why a test at this power may measure the heat and not the valve, or null. */
export function powerDoubt(powerPct, settings, flowMlH = settings.valveFlowMlH) {
  if (powerPct >= powerNeededFor(flowMlH, settings)) return null
  return `${describePowerNeeded(settings, flowMlH)} At ${formatPower(powerPct)} it may measure too little.`
}

/** Why this volume, from a test at this power, should be questioned before it is saved, or null. */
export function resultDoubt(ml, powerPct, settings) {
  const { valveFlowMlH, rateUnit } = settings
  const flowMlH = flowOfTest(ml)
  const isSurprising = Math.max(flowMlH / valveFlowMlH, valveFlowMlH / flowMlH) >= SURPRISING_RATIO
  const expected = formatVolume(valveFlowMlH / TESTS_PER_HOUR)
  const doubts = [
    isSurprising && `${ml} ml in a minute is ${formatRate(flowMlH, rateUnit)}, and about ${expected} was expected.`,
    powerDoubt(powerPct, settings, Math.max(valveFlowMlH, SUPPLY_MARGIN * flowMlH)),
  ]
  return doubts.filter(Boolean).join(' ') || null
}
