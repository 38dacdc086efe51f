import { OFFLINE_AFTER_MS, reconnectDelayMs } from '../../protocol/timing.js'
import { openSocket } from './socket.js'

const OPEN_WAIT_MS = 8000

/**
 * Keeps an authenticated socket to one controller's server. A page cannot ping, so silence is how a half-open socket
 * is found. `onPhase` gets `up`, `down`, `unknown` (a suspect socket is being replaced) and, for good, `revoked`.
 * It waits in the line of links that are opening, unless `isUrgent`.
 */
export function createLink({
  WebSocket,
  server,
  id,
  clock,
  random,
  joinLine,
  isUrgent,
  onPhase,
  onMessage,
  onUnreadable,
}) {
  let token = null
  let socket = null
  let isUp = false
  let failures = 0
  let heardAt = clock.now()
  let timer
  let leaveLine

  function after(ms, action) {
    clearTimeout(timer)
    timer = setTimeout(action, ms)
  }

  function hangUp() {
    clearTimeout(timer)
    leaveLine?.()
    socket?.close()
    socket = null
    isUp = false
  }

  function connect() {
    if (isUrgent()) open()
    else leaveLine = joinLine(open)
  }

  function open() {
    heardAt = clock.now()
    after(OPEN_WAIT_MS, fail)
    socket = openSocket({ WebSocket, server, onOpen: greet, onMessage: receive, onUnreadable, onClose: fail })
  }

  function fail() {
    hangUp()
    after(reconnectDelayMs(failures++, random), connect)
    onPhase('down')
  }

  function renew() {
    if (!token) return
    const wasUp = isUp
    hangUp()
    connect()
    if (wasUp) onPhase('unknown')
  }

  const quietMs = () => clock.now() - heardAt

  function heard() {
    heardAt = clock.now()
    after(OFFLINE_AFTER_MS, renew)
  }

  function greet() {
    leaveLine?.()
    isUp = true
    heard()
    socket.send({ op: 'auth', id, token })
    onPhase('up')
  }

  function close() {
    token = null
    hangUp()
  }

  function revoke() {
    close()
    onPhase('revoked')
  }

  function receive(message) {
    // The app was suspended, so whatever waited in this socket is old.
    if (quietMs() > OFFLINE_AFTER_MS) return renew()
    if (message.op === 'error' && message.reason === 'bad_token') return revoke()
    if (message.op !== 'error') failures = 0
    heard()
    return onMessage(message)
  }

  return {
    /** With no token there is nothing to try. */
    start(secret) {
      token = secret
      if (token) connect()
      else revoke()
    },
    /** Whether the frame was handed to an open socket. */
    send(frame) {
      if (isUp) socket.send(frame)
      return isUp
    },
    /** Tries at once if it is waiting to, and replaces a socket that has been quiet for `ms`. */
    nudge(ms) {
      if (!socket || quietMs() >= ms) renew()
    },
    isUp: () => isUp,
    close,
  }
}
