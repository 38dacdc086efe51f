// Lets the two clocks run this far apart without statuses seeming late.
const DRIFT = 0.001

// A stall delivers its statuses in a bunch. When they keep coming this late, evenly, it is the uptime that stalled.
const SLIP = { lateMs: 10000, evenWithinMs: 2000, forMs: 20000 }

/** Knows how old the last status is, counting time that it spent stuck on the way, and the controller's uptime. */
export function createFreshness(clock) {
  let last = null
  let quickestTrip = 0
  let lateSince = null

  function hasSlipped(trip, steady) {
    if (trip - quickestTrip < SLIP.lateMs) lateSince = null
    else if (!lateSince || Math.abs(trip - lateSince.trip) > SLIP.evenWithinMs) lateSince = { trip, steady }
    return lateSince !== null && steady - lateSince.steady >= SLIP.forMs
  }

  function latenessOf({ upMs, bootId }, steady) {
    if (upMs === undefined) return 0
    const sameBoot = last !== null && bootId === last.bootId && upMs >= last.upMs
    if (sameBoot && upMs === last.upMs) return last.lateMs
    // Not a real duration, as the clocks share no zero, but its excess over the quickest trip is one.
    const trip = steady - upMs
    if (!sameBoot || hasSlipped(trip, steady)) quickestTrip = trip
    else quickestTrip = Math.min(trip, quickestTrip + (steady - last.steady) * DRIFT)
    return trip - quickestTrip
  }

  return {
    record(status) {
      const steady = clock.steady()
      const lateMs = latenessOf(status, steady)
      last = { upMs: status.upMs, bootId: status.bootId, steady, lateMs, madeAt: clock.now() - lateMs }
    },

    ageMs: () => (last ? clock.now() - last.madeAt : Infinity),

    /** The fields that make a command expire within `ms`. The uptime is underestimated, so it errs early. */
    expiry(ms) {
      if (last?.upMs === undefined) return {}
      return { untilMs: Math.floor(last.upMs + (clock.steady() - last.steady) + ms), bootId: last.bootId }
    },
  }
}
