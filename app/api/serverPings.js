/** What arrives can have been on its way for this much longer than the pings show. */
export const SERVER_PING_EVERY_MS = 2000

/**
 * Times the link to the server. It answers in order, so whatever comes behind an answer was relayed after that ping
 * was sent. Pings go on for as long as `isNeeded()`.
 */
export function createServerPings({ clock, send, newId, isNeeded }) {
  let sentTimes = []
  let lastSentAt = null
  let relayedAfter = null
  let firstStatusAt = null
  let socketAge = null
  let hasEverAnswered = false
  let timer

  function ping() {
    clearTimeout(timer)
    if (!send({ op: 'ping', id: newId() })) return
    lastSentAt = clock.now()
    sentTimes.push(lastSentAt)
    timer = setTimeout(pingIfNeeded, SERVER_PING_EVERY_MS)
  }

  function pingIfNeeded() {
    if (hasEverAnswered && isNeeded()) ping()
  }

  return {
    /** For a new socket, which can bring nothing that is older than itself. */
    start() {
      sentTimes = []
      firstStatusAt = null
      relayedAfter = clock.now()
      socketAge = { ms: 0, steady: clock.steady() }
      ping()
    },

    onAnswer({ socketMs }) {
      if (sentTimes.length === 0) return
      hasEverAnswered = true
      relayedAfter = sentTimes.shift()
      if (socketMs !== undefined) socketAge = { ms: socketMs, steady: clock.steady() }
    },

    pingIfDue() {
      if (clock.now() - lastSentAt >= SERVER_PING_EVERY_MS) pingIfNeeded()
    },

    /** When the server relayed the status that has just come. */
    timeStatus() {
      const now = clock.now()
      firstStatusAt ??= now
      // A server that speaks only the core goes on relaying, and never answers.
      const ignoresPings = !hasEverAnswered && now - firstStatusAt >= SERVER_PING_EVERY_MS
      return ignoresPings ? now : Math.min(now, relayedAfter + SERVER_PING_EVERY_MS)
    },

    /** The socket's age on the server's clock. It is never overstated. */
    socketMs: () => socketAge.ms + (clock.steady() - socketAge.steady),

    close: () => clearTimeout(timer),
  }
}
