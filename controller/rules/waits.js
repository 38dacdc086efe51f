/** How long a run stays heated for someone who asked for a hold or a wait. */
export const PATIENCE_S = 2 * 3600

const HOLD_WARNING_S = 15 * 60

/** The next wait takes no answer for this long, so that one answer given twice, or by two people, is not taken for two. */
const BETWEEN_WAITS_S = 10

const keyOf = ({ code, stageKey, valve }) => `${code} ${stageKey} ${valve}`

/** What the run is waiting for from a person, and the user's hold on the take-off. Neither may last for ever. */
export function createWaits({ saved, conditions, emit }) {
  // What the stage needs, and the same once it has been announced.
  let needed = null
  let wait = null
  let heldS = null
  let sinceAnswerS = Infinity

  const waitLeftS = () => (wait ? (wait.limitS ?? PATIENCE_S) - conditions.agoS(wait) : Infinity)
  const holdLeftS = () => (heldS === null ? Infinity : PATIENCE_S - heldS)

  return {
    current: () => wait,
    isWaiting: () => needed !== null,
    isHeld: () => heldS !== null,
    blocksTakeoff: () => needed !== null || heldS !== null,
    cutsHeat: () => Boolean(needed?.figures?.heatCut),
    leftS: () => (wait || heldS !== null ? Math.max(0, Math.min(waitLeftS(), holdLeftS())) : null),
    warning: () => holdLeftS() <= HOLD_WARNING_S && { code: 'hold_ending', figures: { leftS: holdLeftS() } },

    tick() {
      sinceAnswerS += 1
      if (heldS !== null) heldS += 1
    },

    /** Takes what the stage needs now, or null. */
    update(next) {
      needed = next
      if (wait && (!needed || keyOf(needed) !== keyOf(wait))) wait = null
      if (wait) wait.figures = needed.figures
      if (wait || !needed || sinceAnswerS < BETWEEN_WAITS_S) return
      wait = conditions.stamp(needed)
      emit('setpoint', needed.code, needed.figures)
    },

    answer() {
      emit('command', 'continued')
      needed = wait = null
      sinceAnswerS = 0
    },

    hold(on) {
      if (on === (heldS !== null)) return
      heldS = on ? 0 : null
      saved.run.isHeld = on
      emit('valve', on ? 'hold_begun' : 'hold_ended')
    },

    /** The run's ending, once a wait or a hold has gone unanswered for too long. */
    expiry() {
      if (holdLeftS() <= 0) return { code: 'hold_expired', figures: { waitedS: PATIENCE_S }, gaveUp: true }
      if (waitLeftS() > 0) return null
      const figures = { waitedS: conditions.agoS(wait) }
      return wait.completesAs ? { code: wait.completesAs, figures } : { code: 'unanswered', figures, gaveUp: true }
    },

    clear() {
      needed = wait = heldS = null
    },
  }
}
