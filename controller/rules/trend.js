/** How a temperature moved over the last `windowS` seconds, given one sample a second. */
export function createTrend(windowS) {
  const samples = []

  /** Null until a whole window has been seen. */
  const riseC = () => (samples.length > windowS ? samples.at(-1) - samples[0] : null)

  return {
    add(tempC) {
      samples.push(tempC)
      if (samples.length > windowS + 1) samples.shift()
    },

    movedLessThan: deltaC => riseC() !== null && Math.abs(riseC()) < deltaC,

    /** Null unless it is clearly heading there. */
    secondsTo(targetC) {
      const seconds = ((targetC - samples.at(-1)) * windowS) / riseC()
      return Math.abs(riseC()) >= 0.25 && seconds >= 0 ? seconds : null
    },
  }
}
