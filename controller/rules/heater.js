/** Where the kettle's model does not hold (above the liquid, or at the boil), a plain PI loop with this band does. */
const BAND_C = 4
const INTEGRAL_S = 1500

/** The integral only has to cover losses; more would be paid back as overshoot. */
const MAX_INTEGRAL = 0.25

/** A frozen probe looks like a perfect hold. So one that stands this long is aimed lower until it moves, or is found out. */
const STANDING = { afterS: 900, withinC: 0.5, steps: 1.5 }

const clamp = (value, max) => Math.min(max, Math.max(0, value))

/** The heater's output: `powerPct` itself, or whatever up to it holds a temperature. */
export function createHeater(probes, kettle) {
  let powerPct = 0
  let goal = null
  let integral = 0
  let outputPct = 0

  function plainLoop(shortC, dtS) {
    const wanted = shortC / BAND_C + integral
    // While the output is at its ceiling, integrating would only wind up.
    if (100 * wanted < powerPct) integral = clamp(integral + (shortC * dtS) / BAND_C / INTEGRAL_S, MAX_INTEGRAL)
    return wanted
  }

  function regulate({ sensor, targetC }, dtS) {
    const tempC = probes.tempC(sensor)
    if (tempC === null) return 0
    const stands = probes.unchangedS(sensor) >= STANDING.afterS && Math.abs(tempC - targetC) <= STANDING.withinC
    const aimC = stands ? Math.min(targetC, tempC - STANDING.steps * probes.toleranceC(sensor)) : targetC
    return clamp(100 * (kettle.heatFor(sensor, aimC) ?? plainLoop(aimC - tempC, dtS)), powerPct)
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
      integral = 0
    },

    step(dtS) {
      outputPct = Math.round(goal ? regulate(goal, dtS) : powerPct)
    },
  }
}
