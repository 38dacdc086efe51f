import { STATUS_EVERY_S } from '../../protocol/timing.js'
import { formatDelta, formatSigned, NO_VALUE } from '../../protocol/wording/format.js'
import { keepsReferenceHere } from './runActions.js'

// Less than one step of the probe in five minutes.
const STEADY_C_PER_MIN = 0.01

function describeTrend(slope) {
  if (slope === null) return null
  return Math.abs(slope) < STEADY_C_PER_MIN ? 'Steady' : `${formatSigned(slope, 2)} °C/min`
}

/** One that is `pinned` on this device is raw, and holds only for the run in which it was pinned. */
export function referenceOf(status, pinned) {
  if (!status) return null
  if (!keepsReferenceHere(status)) return status.run?.referenceC ?? null
  return pinned?.runId === (status.run?.id ?? null) ? pinned.columnC + status.settings.offsets.column : null
}

/** The column against its reference, in words. `share` is how much of the delta the drift has used up. */
export function describeColumn({ status, temperatures, columnSlope, live }, pinned) {
  const referenceC = referenceOf(status, pinned)
  const isKnown = referenceC !== null && temperatures.column !== null
  const driftC = isKnown ? (status.run?.driftC ?? temperatures.column - referenceC) : null
  const deltaC = status?.run?.deltaC
  return {
    reference: referenceC === null ? null : formatDelta(referenceC),
    drift: isKnown ? `${formatSigned(driftC, 2)} °C` : NO_VALUE,
    delta: deltaC ? formatDelta(deltaC) : null,
    share: deltaC && isKnown ? driftC / deltaC : null,
    trend: live ? describeTrend(columnSlope) : null,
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
