import { formatSigned, formatTemperature, NO_VALUE } from './format.js'
import { estimateStrength } from './takeoff.js'

// Less than one step of the probe in five minutes.
const STEADY_C_PER_MIN = 0.01

function describeTrend(slope) {
  if (slope === null) return 'No trend yet'
  if (Math.abs(slope) < STEADY_C_PER_MIN) return 'Steady'
  return `${slope > 0 ? 'Rising' : 'Falling'} ${Math.abs(slope).toFixed(2)} °C a minute`
}

/** The column against a `pinned` reference, which holds only for the run in which it was pinned. */
export function describeColumn({ status, temperatures, settings, columnSlope, live }, pinned) {
  const rawC = status?.columnC ?? null
  const referenceC = status && pinned?.runId === (status.run?.id ?? null) ? pinned.columnC : null
  const strength = live && estimateStrength(status, temperatures)
  return {
    now: formatTemperature(temperatures.column),
    reference: referenceC === null ? null : formatTemperature(referenceC + settings.offsets.column),
    drift: referenceC === null || rawC === null ? NO_VALUE : `${formatSigned(rawC - referenceC, 2)} °C`,
    trend: describeTrend(columnSlope),
    strength: strength
      ? `Estimate at sea-level pressure: vapour ${Math.round(strength.vapour)}% ABV, boiler ${Math.round(strength.boiler)}% ABV.`
      : null,
    canPin: live && rawC !== null,
    old: !live,
  }
}
