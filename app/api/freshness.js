import { isOffered } from '../../protocol/commands.js'
import { createControllerPings } from './controllerPings.js'
import { createServerPings, SERVER_PING_EVERY_MS } from './serverPings.js'

// The two clocks may run this far apart.
const DRIFT = 0.001
const MEASURE_EVERY_MS = 60000
// A status that seems later than this is checked with a ping, since it may be a clock that slipped.
const PROMPT_MS = 500
const SLOW_MS = 3000

/** When a controller had this uptime, given another moment `at` which its uptime was known. `drift` says how to err. */
function timeOf({ upMs, bootId }, known, drift) {
  if (!known || known.bootId !== bootId) return null
  const sinceMs = upMs - known.upMs
  return known.at + sinceMs + Math.abs(sinceMs) * drift
}

/**
 * Knows how old the last status is, its time on the way included. A controller that answers a ping had the uptime in
 * its answer after that ping was sent, which dates all its statuses. For any other, the link to the server is timed.
 * `offeredPing` is whether it answered pings when it was last seen, which saves a round trip.
 */
export function createFreshness({ clock, send, newId, offeredPing }) {
  let last = null
  let madeAt = -Infinity
  let answersWithUptime = true
  // Two moments of the controller's: one that cannot have been earlier, and one that cannot have been later.
  let earliest = null
  let latest = null

  function isDatedByPing() {
    if (!last) return offeredPing
    return last.offersPing && answersWithUptime && last.upMs !== undefined && last.bootId !== undefined
  }

  const controllerPings = createControllerPings({ clock, send, newId })
  const serverPings = createServerPings({ clock, send, newId, isNeeded: () => !isDatedByPing() })
  const isMeasured = () => !isDatedByPing() || earliest?.bootId === last?.bootId

  /** Statuses come in order, so none is older than the one before it. */
  function setMadeAt(time) {
    madeAt = Math.max(madeAt, Math.min(time ?? -Infinity, last.arrivedAt))
  }

  function dateByPing({ isNews }) {
    setMadeAt(timeOf(last, earliest, -DRIFT))
    if (isNews && !isMeasured()) controllerPings.ping()
    else if (last.arrivedAt - madeAt > PROMPT_MS) controllerPings.pingIfNoneFor()
    else controllerPings.pingIfNoneFor(MEASURE_EVERY_MS)
  }

  /** The server's pings miss a delay on the controller's own link. An uptime that falls behind shows it. */
  function dateByServer() {
    const { upMs, bootId, arrivedAt } = last
    const relayedAt = serverPings.timeStatus()
    const byUptime = (upMs >= latest?.upMs ? timeOf(last, latest, DRIFT) : null) ?? Infinity
    if (arrivedAt < byUptime) latest = { upMs, bootId, at: arrivedAt }
    if (relayedAt - byUptime > SLOW_MS) controllerPings.pingIfNoneFor()
    setMadeAt(Math.min(relayedAt, byUptime))
  }

  function learnUptime({ upMs, bootId }, sentAt) {
    const expectedAt = timeOf({ upMs, bootId }, earliest, -DRIFT) ?? -Infinity
    const isCloser = sentAt > expectedAt
    const isAtOdds = expectedAt > clock.now()
    if (isCloser || isAtOdds) earliest = { upMs, bootId, at: sentAt }
  }

  return {
    onSocketOpen() {
      serverPings.start()
      if (isDatedByPing()) controllerPings.ping()
    },

    onControllerJoined() {
      if (isDatedByPing()) controllerPings.ping()
    },

    onStatus(status) {
      const { upMs, bootId } = status
      const isNews = !isDatedByPing() || (last !== null && bootId !== last.bootId)
      last = { upMs, bootId, offersPing: isOffered('ping', status), arrivedAt: clock.now(), steady: clock.steady() }
      if (isDatedByPing()) dateByPing({ isNews })
      else dateByServer()
    },

    /** Takes an `ack` or `nack`, and says whether it answered a ping. */
    onControllerAnswer(answer) {
      const sentAt = controllerPings.takeSentAt(answer.id)
      if (sentAt === undefined) return false
      answersWithUptime = answer.op === 'nack' || (answer.upMs !== undefined && answer.bootId !== undefined)
      if (answer.op === 'ack' && answersWithUptime) learnUptime(answer, sentAt)
      // Even a refusal shows that the link is clear, so it was the uptime that stood still.
      if (clock.now() - sentAt < SLOW_MS) latest = null
      if (last && isDatedByPing()) setMadeAt(timeOf(last, earliest, -DRIFT))
      return true
    },

    onServerAnswer: serverPings.onAnswer,
    pingIfDue: serverPings.pingIfDue,
    isMeasured,
    bootId: () => last?.bootId,
    ageMs: () => clock.now() - madeAt,
    sinceArrivalMs: () => (last ? clock.now() - last.arrivedAt : Infinity),

    /** Whether the last status was surely made after this time. */
    isMadeAfter: time => madeAt - (isDatedByPing() ? 0 : SERVER_PING_EVERY_MS) >= time,

    /** The fields that make a command expire within `ms`: at the controller, or else at the server. They err early. */
    expiry(ms) {
      if (last.upMs === undefined) return { relayByMs: Math.floor(serverPings.socketMs() + ms) }
      return { untilMs: Math.floor(last.upMs + (clock.steady() - last.steady) + ms), bootId: last.bootId }
    },

    close: serverPings.close,
  }
}
