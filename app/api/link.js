import { OFFLINE_AFTER_MS, reconnectDelayMs } from '../../protocol/timing.js'
import { openSocket } from './socket.js'

// Tries that time out wait for these in turn. Short ones find a returning server soon, and the long one a slow link.
const OPEN_WAITS_MS = [8000, 8000, 8000, 40000]
const INSTANT_RETRY_EVERY_MS = 10000
const URGENT_RETRY_MS = 1000

/**
 * Keeps an authenticated socket to one controller's server, and replaces one that has gone silent. `onPhase` gets `up`,
 * `down`, `unknown` (a suspect socket is being replaced) and `revoked`. Unless `isUrgent`, it waits its turn in the
 * `connectQueue`, and gives up on a revoked token.
 */
export function createLink({
  WebSocket,
  server,
  id,
  clock,
  random,
  connectQueue,
  isUrgent,
  onOpen,
  onPhase,
  onMessage,
  onUnreadable,
}) {
  let token = null
  let socket = null
  let isUp = false
  let isRevoked = false
  let failures = 0
  let timeouts = 0
  let heardAt = clock.now()
  let retriedInstantlyAt = -Infinity
  // A socket that was slow to open is given that much longer to bring its first frame.
  let graceMs = 0
  let timer
  let leaveQueue

  const quietMs = () => clock.now() - heardAt - graceMs
  const setPhase = phase => onPhase(isRevoked ? 'revoked' : phase)

  function setTimer(ms, action) {
    clearTimeout(timer)
    timer = setTimeout(action, ms)
  }

  function disconnect() {
    clearTimeout(timer)
    leaveQueue?.()
    socket?.close()
    socket = null
    isUp = false
  }

  function connect() {
    if (isUrgent()) open()
    else if (!isRevoked) leaveQueue = connectQueue.enqueue(open)
  }

  function open() {
    heardAt = clock.now()
    graceMs = 0
    setTimer(OPEN_WAITS_MS[timeouts % OPEN_WAITS_MS.length], () => {
      timeouts += 1
      retry()
    })
    socket = openSocket({ WebSocket, server, onOpen: authenticate, onMessage: receive, onUnreadable, onClose: retry })
  }

  /** Android holds back a background app's timers, so a working socket that drops is replaced without one. */
  function retry() {
    const isInstant = failures === 0 && isUp && clock.now() - retriedInstantlyAt > INSTANT_RETRY_EVERY_MS
    // A server that is away is tried often for a stop. One that answers and refuses is not.
    const longestWaitMs = isUrgent() && !isUp ? URGENT_RETRY_MS : Infinity
    disconnect()
    if (isInstant) {
      retriedInstantlyAt = clock.now()
      connect()
    } else setTimer(Math.min(reconnectDelayMs(failures++, random), longestWaitMs), connect)
    setPhase('down')
  }

  function reconnect() {
    if (!token) return
    const wasUp = isUp
    disconnect()
    connect()
    if (wasUp) setPhase('unknown')
  }

  function markHeard(extraMs = 0) {
    heardAt = clock.now()
    graceMs = extraMs
    setTimer(OFFLINE_AFTER_MS + graceMs, reconnect)
  }

  function authenticate() {
    leaveQueue?.()
    isUp = true
    timeouts = 0
    markHeard(Math.min(quietMs(), OPEN_WAITS_MS.at(-1)))
    socket.send({ op: 'auth', id, token })
    onOpen()
    setPhase('up')
  }

  function revoke() {
    isRevoked = true
    failures += 1
    retry()
  }

  function receive(message) {
    // The app was suspended, so whatever waited in this socket is old.
    if (quietMs() > OFFLINE_AFTER_MS) return reconnect()
    if (message.op === 'error' && message.reason === 'bad_token') return revoke()
    markHeard()
    if (message.op !== 'error') failures = 0
    if (message.op !== 'error' && isRevoked) {
      isRevoked = false
      setPhase('up')
    }
    return onMessage(message)
  }

  return {
    /** With no token there is nothing to try. */
    start(secret) {
      token = secret
      if (token) connect()
      else onPhase('revoked')
    },
    /** Whether the frame was handed to an open socket. */
    send(frame) {
      if (isUp) socket.send(frame)
      return isUp
    },
    reconnect,
    /** Tries at once if it is waiting to, and replaces a socket that has been quiet for `ms`. */
    reconnectIfQuiet(ms) {
      if (!socket || quietMs() >= ms) reconnect()
    },
    isUp: () => isUp,
    close() {
      token = null
      disconnect()
    },
  }
}
