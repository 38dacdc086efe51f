import { STATUS_EVERY_S } from '../../protocol/timing.js'
import { formatSigned, formatTemperature, NO_VALUE } from '../../protocol/wording/format.js'
import { estimateStrength } from './still.js'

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
    stale: !live,
  }
}

const WINDOW_S = 300
const SHORTEST_S = 60

/** Follows the column's temperature over the last minutes of the controller's time, in bounded memory. */
export function createColumnTrend() {
  let samples = []

  return {
    record({ t, run, columnC }) {
      const calendarS = t === null ? null : t / 1000
      const atS = run?.id ? run.elapsedS : calendarS
      if (atS === null || columnC === null) {
        samples = []
        return
      }
      const stepS = atS - samples.at(-1)?.atS
      if (stepS < 0 || stepS > SHORTEST_S) samples = []
      else if (stepS < STATUS_EVERY_S / 2) return
      samples = [...samples.filter(sample => atS - sample.atS <= WINDOW_S), { atS, columnC }]
    },

    /** °C a minute by least squares, which sees through the probe's coarse steps. Null until there is enough. */
    slope() {
      if (samples.length < 2 || samples.at(-1).atS - samples[0].atS < SHORTEST_S) return null
      const mean = value => samples.reduce((sum, sample) => sum + value(sample), 0) / samples.length
      const meanS = mean(({ atS }) => atS)
      const meanC = mean(({ columnC }) => columnC)
      const covariance = mean(({ atS, columnC }) => (atS - meanS) * (columnC - meanC))
      return (60 * covariance) / mean(({ atS }) => (atS - meanS) ** 2)
    },
  }
}
