import { PROBE_RANGE } from '../../protocol/equipment.js'
import { createTrend } from './trend.js'

/** A DS18B20 reads 85 after a reset and 0 on a shorted bus. So may a kettle, but a kettle does not jump there. */
const FAILURE_VALUES_C = [85, 0]
const JUMP_C = 2

/** The slowest bus that is allowed for. One of its readings stands for this long. */
export const SLOWEST_BUS_S = 5

/** Two readings of the slowest bus outvote one, and two failed reads are not yet a lost probe. */
const MEDIAN_OF = 2 * SLOWEST_BUS_S + 1
const LOST_AFTER_S = 2 * SLOWEST_BUS_S + 1

/** Enough changes in quick succession show that the bus is not that slow. */
const QUICK_BUS = { withinS: 3, changes: 8 }

const STEP_C = { finest: 0.01, usual: 0.0625, coarsest: 0.5 }
const NOISE_OVER_CHANGES = 20
const NOISE_FADES_S = 300

/** What turns the mean size of a reading's reversals into its standard deviation. */
const DEVIATIONS_PER_REVERSAL = 1.6

/** Swirls in a boiling kettle last longer than noise. They show as a zigzag in the means of spans this long. */
const WANDER = { spanS: 60, fadesS: 600, growsByC: 0.05 }

/** One probe's raw readings: which to believe, and how coarse, noisy and frequent they are. */
export function createProbe(offsetC) {
  const recentC = []
  const trend = createTrend(offsetC)
  let rawC = null
  let lastGoodC = null
  let medianC = null
  let missingS = 0
  let unchangedS = 0
  let lastChangeC = 0
  let smallestChangeC = null
  let quickChanges = 0
  let noiseC = 0
  let wanderC = 0

  const stepC = () => Math.min(STEP_C.coarsest, Math.max(STEP_C.finest, smallestChangeC ?? STEP_C.usual))
  const isLost = () => missingS >= LOST_AFTER_S

  function isPlausible(valueC) {
    if (!Number.isFinite(valueC) || valueC < PROBE_RANGE.min || valueC > PROBE_RANGE.max) return false
    const isNear = otherC => otherC !== null && Math.abs(valueC - otherC) <= JUMP_C
    return !FAILURE_VALUES_C.includes(valueC) || isNear(lastGoodC) || isNear(medianC)
  }

  /** Noise is a quick change of direction by more than the last digit. A spike counts for no more than noise would. */
  function measureNoise(changeC) {
    const reversed = changeC * lastChangeC < 0 && unchangedS <= LOST_AFTER_S
    const reversalC = reversed ? Math.min(Math.abs(changeC), Math.abs(lastChangeC)) - stepC() : 0
    const countedC = Math.min(Math.max(0, reversalC), 2 * noiseC + stepC())
    noiseC *= Math.exp(-unchangedS / NOISE_FADES_S)
    noiseC += (DEVIATIONS_PER_REVERSAL * countedC - noiseC) / NOISE_OVER_CHANGES
  }

  /** A steady climb adds nothing, and one real bend very little. */
  function measureWander() {
    wanderC += (Math.min(trend.bend(WANDER.spanS), 2 * wanderC + WANDER.growsByC) - wanderC) / WANDER.fadesS
  }

  function noteChange(changeC) {
    if (Math.abs(changeC) < JUMP_C) smallestChangeC = Math.min(smallestChangeC ?? Infinity, Math.abs(changeC))
    if (unchangedS <= QUICK_BUS.withinS) quickChanges += 1
    measureNoise(changeC)
    lastChangeC = changeC
    unchangedS = 0
  }

  function accept(valueC) {
    if (recentC.length > 0 && valueC !== recentC.at(-1)) noteChange(valueC - recentC.at(-1))
    recentC.push(valueC)
    if (recentC.length > MEDIAN_OF) recentC.shift()
    if (valueC !== medianC) medianC = medianOf(recentC)
  }

  return {
    trend,
    stepC,
    isLost,
    rawC: () => rawC,
    lastGoodC: () => lastGoodC,
    filteredC: () => (isLost() ? null : (medianC ?? lastGoodC)),
    isFiltered: () => recentC.length === MEDIAN_OF,
    noiseC: () => noiseC,
    wanderC: () => wanderC,
    unchangedS: () => unchangedS,
    busPeriodS: () => (quickChanges >= QUICK_BUS.changes ? QUICK_BUS.withinS : SLOWEST_BUS_S),

    read(dtS, valueC) {
      rawC = isPlausible(valueC) ? valueC : null
      lastGoodC = rawC ?? lastGoodC
      if (rawC !== null && isLost()) {
        recentC.length = 0
        medianC = null
      }
      missingS = rawC === null ? missingS + dtS : 0
      if (dtS === 0) return

      unchangedS += dtS
      if (rawC !== null) accept(rawC)
      if (medianC === null) return
      trend.add(medianC)
      measureWander()
    },
  }
}

/** The value with as many above it as below. Counting is several times quicker than sorting so few. */
function medianOf(values) {
  const half = values.length / 2
  return values.find(candidate => {
    let below = 0
    let above = 0
    for (const value of values) {
      if (value < candidate) below += 1
      if (value > candidate) above += 1
    }
    return below <= half && above <= half
  })
}
