const KEPT_S = 3600

/**
 * The last hour of a value that is added once a second. Each question gives null until enough has been seen.
 * `offset()` applies to all of it, so that a new calibration is not taken for a change.
 */
export function createTrend(offset = () => 0) {
  // Running totals, so that a mean over any span costs the same.
  const totals = new Float64Array(KEPT_S + 1)
  let count = 0

  const totalAt = agoS => totals[(count - agoS) % totals.length]

  function mean(spanS, agoS = 0) {
    if (spanS + agoS > Math.min(count, KEPT_S)) return null
    return (totalAt(agoS) - totalAt(agoS + spanS)) / spanS + offset()
  }

  return {
    mean,

    add(value) {
      const total = totalAt(0) + value
      count += 1
      totals[count % totals.length] = total
    },

    /** How far the means of the last three spans are from a straight line; 0 until they have been seen. */
    bend(spanS) {
      const first = mean(spanS, 2 * spanS)
      return first === null ? 0 : Math.abs(first - 2 * mean(spanS, spanS) + mean(spanS))
    },

    /** The change over a span. It compares the means of its halves, so that noise and a probe's steps average out. */
    rise(spanS, agoS = 0) {
      const halfS = Math.floor(spanS / 2)
      const earlier = mean(halfS, agoS + halfS)
      return earlier === null ? null : 2 * (mean(halfS, agoS) - earlier)
    },
  }
}

const ESTIMATE_SMOOTHING_S = 60

/** An estimate is shown once its guesses agree within this share of it, and until they differ by twice as much. */
const AGREEMENT = 0.08
const AGREEMENT_S = 30

/** Makes a steady countdown out of a guess each second. It is null while the guesses disagree. */
export function createEstimate() {
  let leftS = null
  let agreedForS = 0

  const isSteady = () => agreedForS >= ESTIMATE_SMOOTHING_S

  return {
    leftS: () => (isSteady() ? Math.max(0, leftS) : null),

    add(guessS) {
      if (guessS === null || leftS === null) {
        leftS = guessS
        agreedForS = 0
        return
      }
      leftS -= 1
      const allowedS = Math.max(AGREEMENT_S, AGREEMENT * leftS) * (isSteady() ? 2 : 1)
      agreedForS = Math.abs(guessS - leftS) <= allowedS ? agreedForS + 1 : 0
      leftS += (guessS - leftS) / ESTIMATE_SMOOTHING_S
    },
  }
}
