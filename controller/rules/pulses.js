const PERIOD_S = 10

/** A solenoid takes tens of milliseconds to open, so a slow rate gets a longer period and never a shorter pulse. */
export const SHORTEST_PULSE_S = 0.2

/** Turns one valve's duty into pulses. What a pulse gives too much or too little, the next makes up for. */
export function createPulses() {
  let owedS = 0
  let sincePulseS = PERIOD_S
  let leftS = 0

  function lengthS(duty, limitS) {
    const dueS = Math.max(SHORTEST_PULSE_S, owedS + duty * (PERIOD_S - 1))
    // The last pulse of a measure takes in a remainder that would be too short for one of its own.
    if (limitS < dueS + SHORTEST_PULSE_S) return Math.max(SHORTEST_PULSE_S, limitS)
    // The valve is worked afresh each second, so a pulse must not spill into the next by a sliver.
    return dueS % 1 < SHORTEST_PULSE_S ? Math.floor(dueS) : dueS
  }

  /** The share of the coming second for which the valve is open. `limitS` is the open time that a measure has left. */
  return function nextShare(duty, limitS) {
    sincePulseS += 1
    if (duty === 0 || duty === 1) {
      leftS = 0
      return duty * Math.min(1, Math.max(SHORTEST_PULSE_S, limitS))
    }

    owedS += duty
    if (sincePulseS >= PERIOD_S) {
      // What was owed at an earlier rate is not carried far into this one.
      owedS = Math.min(duty + SHORTEST_PULSE_S, Math.max(-SHORTEST_PULSE_S, owedS))
      if (owedS > 0) {
        leftS = lengthS(duty, limitS)
        sincePulseS = 0
      }
    }
    const share = Math.min(1, leftS)
    leftS -= share
    owedS -= share
    return share
  }
}
