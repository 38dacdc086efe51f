/** Full power warms the quickest kettle (8 l on 5.5 kW) and the slowest (100 l on 1.5 kW) by this many °C a second. */
export const RATE_C_PER_S = { fastest: 0.17, slowest: 0.003 }

const ROOM_C = 20

/** Even a kettle at room temperature may be losing heat, since the room may be colder than is assumed. */
export const overRoomC = tempC => Math.max(4, tempC - ROOM_C)

/** Seconds by which the element and then the probe may lag, from a bare probe to a thermowell over a heavy base. */
const LAGS_S = [
  [3, 8],
  [10, 18],
  [18, 28],
  [22, 44],
  [25, 62],
  [50, 70],
  [65, 85],
]

/** Until it shows otherwise, a kettle is taken for the quickest, so that none is overheated. */
const UNKNOWN_KETTLE = { rate: RATE_C_PER_S.fastest, rateSpread: 0.12, loss: 5e-5 }
const LOSS_SPREAD = 8e-5

/** How far the temperature and the loss may wander in a second, as a lid or a draught makes them. */
const WANDER = { tempC: 0.0014, loss: 1e-6 }

/** While the heat is changing, or cold grain is going in, this share of the change says nothing about the kettle. */
const UNEXPLAINED = 0.5
const SURPRISE_S = 15

/** A reading's error lasts some seconds, so each one counts as this many times less exact than the probe. */
const SPREADS_PER_TOLERANCE = 2.4
const LEAST_TOLERANCE_C = 0.06

const MISFIT_FADES_S = 3600
const PLAUSIBLE_MISFIT = 3

/** Heat that is on its way counts this many times over, since an overshoot cannot be taken back. */
const CAUTION = 1.6

/** What is then still missing is made up over this long, plus this share of the lag. */
const APPROACH = { seconds: 24, lags: 0.05 }

const [TEMP, RATE, LOSS] = [0, 1, 2]

/**
 * A Kalman filter for one guess at the lags. Each second the reading gains `rate × heat − loss × overRoomC`, where
 * `heat` is the heater's share as it arrives at the probe. The filter finds the temperature, the rate and the loss.
 */
function createFilter([elementLagS, probeLagS], startC, { rate, rateSpread, loss }) {
  const state = [startC, rate, loss]
  const covariance = [
    [0.1, 0, 0],
    [0, rateSpread ** 2, 0],
    [0, 0, LOSS_SPREAD ** 2],
  ]
  let elementHeat = 0
  let probeHeat = 0
  let surpriseC = 0
  let misfit = 0

  const spreadOf = part => Math.sqrt(covariance[part][part])

  /** Moves on by a second, and gives how the new temperature varies with each part of the state. */
  function predict(heat, toleranceC, isCooled) {
    elementHeat += (heat - elementHeat) / elementLagS
    probeHeat += (elementHeat - probeHeat) / probeLagS
    const overC = overRoomC(state[TEMP])
    const nextTemp = of => of[TEMP] + of[RATE] * probeHeat - of[LOSS] * overC
    state[TEMP] = nextTemp(state)

    const changingC = state[RATE] * (heat - probeHeat)
    const surprisingC = Math.max(0, Math.abs(surpriseC) - toleranceC)
    const disturbedC = isCooled ? 1 : surprisingC
    covariance[LOSS][LOSS] += WANDER.loss ** 2
    const withTemp = covariance.map(nextTemp)
    withTemp[TEMP] = nextTemp(withTemp) + WANDER.tempC ** 2 + UNEXPLAINED ** 2 * (changingC ** 2 + disturbedC ** 2)
    return withTemp
  }

  function correct(withTemp, readingC, toleranceC) {
    const errorC = readingC - state[TEMP]
    const readingVariance = (SPREADS_PER_TOLERANCE * toleranceC) ** 2
    const variance = withTemp[TEMP] + readingVariance
    for (let i = 0; i < 3; i++) covariance[TEMP][i] = covariance[i][TEMP] = withTemp[i]
    for (let i = 0; i < 3; i++) {
      const gain = withTemp[i] / variance
      state[i] += gain * errorC
      for (let j = 0; j < 3; j++) covariance[i][j] -= gain * withTemp[j]
    }
    // No kettle gains heat from the room. One that seems to is quicker than was thought, as over a hot plate.
    if (state[LOSS] < 0 && probeHeat > 0.5) state[RATE] -= (state[LOSS] * overRoomC(state[TEMP])) / probeHeat
    state[RATE] = Math.max(RATE_C_PER_S.slowest, state[RATE])
    state[LOSS] = Math.max(0, state[LOSS])

    surpriseC += (errorC - surpriseC) / SURPRISE_S
    misfit += Math.log1p(errorC ** 2 / readingVariance) - misfit / MISFIT_FADES_S
  }

  return {
    misfit: () => misfit,
    learned: () => ({
      probeLagS,
      rate: state[RATE],
      loss: state[LOSS],
      rateSpread: spreadOf(RATE),
      lossSpread: spreadOf(LOSS),
    }),
    step: (heat, readingC, toleranceC, isCooled) => correct(predict(heat, toleranceC, isCooled), readingC, toleranceC),

    heatFor(targetC) {
      const holding = (state[LOSS] * overRoomC(state[TEMP])) / state[RATE]
      const onItsWayC = state[RATE] * (elementLagS * (elementHeat - holding) + probeLagS * (probeHeat - holding))
      const shortC = targetC - state[TEMP] - Math.max(onItsWayC, CAUTION * onItsWayC)
      const approachS = APPROACH.seconds + APPROACH.lags * (elementLagS + probeLagS)
      return holding + shortC / (state[RATE] * approachS)
    },
  }
}

/**
 * Learns how a kettle answers its heater, and so tunes the PID: the rate sets its gain, the loss is its integral, and
 * the heat still on its way is its derivative. `known` is what an earlier model `learned()`, or null.
 */
export function createKettleModel(startC, known) {
  const filters = LAGS_S.map(lags => createFilter(lags, startC, known ?? UNKNOWN_KETTLE))
  const best = () => filters.reduce((a, b) => (b.misfit() < a.misfit() ? b : a))

  return {
    learned: () => best().learned(),

    /** While it `isCooled` by a chiller or by something that is poured in, nothing is learned. */
    step(heat, readingC, toleranceC, isCooled) {
      for (const filter of filters) filter.step(heat, readingC, Math.max(LEAST_TOLERANCE_C, toleranceC), isCooled)
    },

    /** The least that any lag which fits the readings asks for. */
    heatFor(targetC) {
      const mostMisfit = best().misfit() + PLAUSIBLE_MISFIT
      return Math.min(...filters.filter(({ misfit }) => misfit() <= mostMisfit).map(filter => filter.heatFor(targetC)))
    },
  }
}
