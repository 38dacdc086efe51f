import { SENSORS } from '../../protocol/equipment.js'

const IN_THE_LIQUID = ['boiler', 'mash']

/** Nothing in the kettle boils below this, so below it a heated liquid must get warmer. */
const LOWEST_BOIL_C = 78

/** Less than this may only be making up for losses. */
const SUSTAINED_PCT = 10

/** Seconds' worth of full power that a reading may sit through without moving at all. */
const FROZEN_AFTER_S = { warming: 180, boiling: Infinity }

/** Finds causes for an alarm, as `{kind, probe, detail, value}`. */
export function createGuard(probes, settings) {
  const unmoved = Object.fromEntries(SENSORS.map(sensor => [sensor, { rawC: null, heatS: 0 }]))

  function overLimit(kind, limitC, name) {
    const value = probes.tempC(kind)
    return value > limitC ? { kind, detail: `${name} above its limit, °C`, value } : null
  }

  const hazard = () =>
    (probes.leak() ? { kind: 'leak', detail: 'Water leak' } : null) ??
    overLimit('boiler', settings().boilerMaxC, 'Boiler') ??
    overLimit('vent', settings().ventMaxC, 'Vent condenser')

  function probeFault(probe) {
    if (probes.tempC(probe) === null) return { kind: 'sensor', probe, detail: `No reading from the ${probe} probe` }
    const warming = IN_THE_LIQUID.includes(probe) && probes.tempC(probe) < LOWEST_BOIL_C
    if (unmoved[probe].heatS < FROZEN_AFTER_S[warming ? 'warming' : 'boiling']) return null
    return { kind: 'sensor', probe, detail: `The ${probe} probe is stuck`, stuckAtC: probes.rawC(probe) }
  }

  return {
    watch(dtS, powerPct) {
      const mayBoil = probes.tempC('boiler') >= LOWEST_BOIL_C
      for (const sensor of SENSORS) {
        const rawC = probes.rawC(sensor)
        const heated = powerPct >= SUSTAINED_PCT && (mayBoil || IN_THE_LIQUID.includes(sensor))
        if (rawC !== unmoved[sensor].rawC || powerPct === 0) unmoved[sensor] = { rawC, heatS: 0 }
        else if (heated) unmoved[sensor].heatS += (dtS * powerPct) / 100
      }
    },

    /** Only the `needed` probes can raise an alarm by failing. */
    cause: needed => hazard() ?? needed.map(probeFault).find(Boolean) ?? null,

    persists: ({ probe, stuckAtC }) =>
      hazard() !== null || (probe !== undefined && [null, stuckAtC].includes(probes.rawC(probe))),
  }
}
