// Lets the two clocks run this far apart without statuses seeming late.
const DRIFT = 0.001

/** Knows how old the last status is, counting time that it spent stuck on the way, and the controller's uptime. */
export function createFreshness(clock) {
  let last = null
  let quickestTrip = null

  return {
    record({ upMs, bootId }) {
      const steady = clock.steady()
      let lateMs = 0
      if (upMs !== undefined) {
        // Not a real duration, as the clocks share no zero, but its excess over the quickest trip is one.
        const trip = steady - upMs
        const comparable = quickestTrip !== null && bootId === last.bootId && upMs > last.upMs
        quickestTrip = comparable ? Math.min(trip, quickestTrip + (steady - last.steady) * DRIFT) : trip
        lateMs = trip - quickestTrip
      }
      last = { upMs, bootId, steady, madeAt: clock.now() - lateMs }
    },

    /** For a new socket, so that a controller whose uptime once stalled is not taken as late for ever. */
    forgetTrips() {
      quickestTrip = null
    },

    ageMs: () => (last ? clock.now() - last.madeAt : Infinity),

    /** The fields that make a command expire within `ms`. The uptime is underestimated, so it errs early. */
    expiry(ms) {
      if (last?.upMs === undefined) return {}
      return { untilMs: Math.floor(last.upMs + (clock.steady() - last.steady) + ms), bootId: last.bootId }
    },
  }
}
