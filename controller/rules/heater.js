/** Full power until this far short of the target, then the loop. */
const BAND_C = 4
const PCT_PER_C = 100 / BAND_C
const INTEGRAL_S = 1500

/** The integral only has to cover the kettle's losses; more would be paid back as overshoot. */
const MAX_INTEGRAL_PCT = 25

const clamp = (value, max) => Math.min(max, Math.max(0, value))

/** The heater's output: `powerPct` itself, or whatever up to it holds a temperature. */
export function createHeater(probes) {
  let powerPct = 0
  let goal = null
  let integralPct = 0
  let outputPct = 0

  function regulate(dtS) {
    const tempC = probes.tempC(goal.sensor)
    if (tempC === null) return 0
    const shortC = goal.targetC - tempC
    const wantedPct = PCT_PER_C * shortC + integralPct
    // While the output is at its ceiling, integrating would only wind up.
    if (wantedPct < powerPct)
      integralPct = clamp(integralPct + (PCT_PER_C * shortC * dtS) / INTEGRAL_S, MAX_INTEGRAL_PCT)
    return clamp(wantedPct, powerPct)
  }

  return {
    powerPct: () => powerPct,
    outputPct: () => outputPct,
    goal: () => goal,

    setPower(pct) {
      powerPct = pct
    },

    /** Takes `{targetC, sensor}`, or null to turn the loop off. */
    hold(next) {
      goal = next
      integralPct = 0
    },

    step(dtS) {
      outputPct = Math.round(goal ? regulate(dtS) : powerPct)
    },
  }
}
