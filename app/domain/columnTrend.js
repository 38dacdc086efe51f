import { STATUS_EVERY_S } from '../../protocol/timing.js'

const WINDOW_S = 300
const SHORTEST_S = 60

/** Follows the column's temperature over the last minutes of the controller's time, in bounded memory. */
export function createColumnTrend() {
  let samples = []

  return {
    record({ t, run, columnC }) {
      const atS = run?.elapsedS ?? (t === null ? null : t / 1000)
      const stepS = atS - samples.at(-1)?.atS
      if (atS === null || columnC === null || stepS < 0 || stepS > SHORTEST_S) samples = []
      if (atS === null || columnC === null || (samples.length > 0 && stepS < STATUS_EVERY_S / 2)) return
      samples = [...samples.filter(sample => atS - sample.atS <= WINDOW_S), { atS, columnC }]
    },

    /** °C a minute by least squares, which sees through the probe's coarse steps. Null until there is enough. */
    slope() {
      if (samples.length < 2 || samples.at(-1).atS - samples[0].atS < SHORTEST_S) return null
      const mean = value => samples.reduce((sum, sample) => sum + value(sample), 0) / samples.length
      const [meanS, meanC] = [mean(({ atS }) => atS), mean(({ columnC }) => columnC)]
      const covariance = mean(({ atS, columnC }) => (atS - meanS) * (columnC - meanC))
      return (60 * covariance) / mean(({ atS }) => (atS - meanS) ** 2)
    },
  }
}
