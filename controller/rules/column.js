/** A column is steady once it has had vapour, and has moved less than this, for this long. */
const STEADY_C = 0.05
const STEADY_FOR_S = 120

/** One that never comes to rest is as steady by now as it will get. */
const LONGEST_SETTLING_S = 20 * 60

const JITTER_OVER_S = 600
const LARGEST_JITTER_C = 0.4

/** In a probe's steps: a column that has just crossed into one is near its lower edge, and is back anywhere on it. */
const STEP = { lowerEdge: 0.55, sameWithin: 0.6, standsS: 300 }

/** A top that is this much cooler than its boiler is under reflux. */
const REFLUX_GAP_C = 3

/** The top of the column: whether it is steady, and how far it has drifted from its reference. */
export function createColumn({ settings, probes, boilingPoint, vapour, emit }) {
  // `{rawC, pressureShiftC}` as it was taken. Without its offset, so that a new calibration is not taken for drift.
  let reference = null
  let referenceAgeS = 0
  let jitterC = 0

  function isSteady() {
    if (vapour.presentForS() < STEADY_FOR_S || vapour.supplyMlH() === 0) return false
    const riseC = probes.trend('column').rise(STEADY_FOR_S)
    return riseC !== null && Math.abs(riseC) < STEADY_C
  }

  /** With a barometer, the reference moves with the weather. */
  function referenceC() {
    if (!reference) return null
    const shiftC = boilingPoint.pressureShiftC('column')
    const weatherC = shiftC === null || reference.pressureShiftC === null ? 0 : shiftC - reference.pressureShiftC
    return reference.rawC + settings().offsets.column + weatherC
  }

  function driftC() {
    const columnC = probes.smoothC('column')
    return reference && columnC !== null ? columnC - referenceC() : null
  }

  /** How far the smoothed reading zigzags. A steady climb adds nothing, and one real jump very little. */
  function measureJitter() {
    jitterC += (Math.min(LARGEST_JITTER_C, probes.trend('column').bend(10)) - jitterC) / JITTER_OVER_S
  }

  /** What the probe may show for nothing: its jitter, or the flip of a reading that sits between two steps. */
  const unsureC = () => 1.5 * Math.max(probes.toleranceC('column'), jitterC)

  /** Where the delta is near what the probe can show, the last minute as a whole must agree. */
  function judgedDrifts(deltaC) {
    const minuteC = probes.trend('column').mean(60)
    return deltaC < 2 * unsureC() && minuteC !== null ? [driftC(), minuteC - referenceC()] : [driftC()]
  }

  /** A coarse probe that stands a step up may hide the whole delta, so it counts for the nearest step. */
  function standsNear(deltaC) {
    const stepC = probes.toleranceC('column')
    return probes.unchangedS('column') >= STEP.standsS && driftC() >= Math.max(0.9 * stepC, deltaC - stepC / 2)
  }

  /** A column is back once it has regained half of the delta, and more than its probe could make up. */
  function backAtC(deltaC) {
    const withinC = Math.min(deltaC / 2, deltaC - unsureC())
    return referenceC() + Math.max(withinC, STEP.sameWithin * probes.toleranceC('column'))
  }

  /** The coolest that a steady column under reflux has been is the azeotrope, which tells the altitude. */
  function findAzeotrope() {
    const columnC = probes.smoothC('column')
    if (vapour.isPotStill() || columnC >= (boilingPoint.azeotropeC() ?? Infinity) || !isSteady()) return
    if (probes.smoothC('boiler') - columnC >= REFLUX_GAP_C) boilingPoint.setAzeotrope(columnC)
  }

  return {
    isSteady,
    referenceC,
    referenceAgeS: () => referenceAgeS,
    isReadyForReference: waitedS => isSteady() || Math.min(waitedS, vapour.presentForS()) >= LONGEST_SETTLING_S,

    driftC,
    backAtC,
    hasDrifted: deltaC =>
      standsNear(deltaC) || judgedDrifts(deltaC).every(drift => drift !== null && drift >= Math.max(deltaC, unsureC())),
    isBack: deltaC => judgedDrifts(deltaC).every(drift => drift !== null && referenceC() + drift <= backAtC(deltaC)),

    /** `code` says why. A steady column gives the mean of the last minute, which is finer than a probe's step. */
    takeReference(code = 'reference_taken') {
      const readC = isSteady() ? probes.trend('column').mean(60) : probes.smoothC('column')
      const isNewStep = code === 'reference_moved' && driftC() > 0 && probes.unchangedS('column') >= 60
      const columnC = readC - (isNewStep ? STEP.lowerEdge * probes.toleranceC('column') : 0)
      reference = { rawC: columnC - settings().offsets.column, pressureShiftC: boilingPoint.pressureShiftC('column') }
      referenceAgeS = 0
      emit('setpoint', code, { referenceC: columnC }, columnC)
    },

    clearReference() {
      reference = null
    },

    tick() {
      referenceAgeS += 1
      if (vapour.presentForS() < STEADY_FOR_S || probes.smoothC('column') === null) return
      measureJitter()
      findAzeotrope()
    },
  }
}
