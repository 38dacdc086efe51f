import { OFFLINE_AFTER_MS, reconnectDelayMs } from '../../protocol/timing.js'
import { openSocket } from './socket.js'

const OPEN_WAIT_MS = 8000

/**
 * Keeps an authenticated socket to one controller's server. A page cannot ping, so silence is how a half-open socket
 * is found. `onPhase` gets `up`, `down`, `unknown` (a suspect socket is being replaced) and, for good, `revoked`.
 * It waits its turn in the `connectQueue`, unless `isUrgent`.
 */
export function createLink({
  WebSocket,
  server,
  id,
  clock,
  random,
  connectQueue,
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
  let leaveQueue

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
    else leaveQueue = connectQueue.enqueue(open)
  }

  function open() {
    heardAt = clock.now()
    setTimer(OPEN_WAIT_MS, retryLater)
    socket = openSocket({
      WebSocket,
      server,
      onOpen: authenticate,
      onMessage: receive,
      onUnreadable,
      onClose: retryLater,
    })
  }

  function retryLater() {
    disconnect()
    setTimer(reconnectDelayMs(failures++, random), connect)
    onPhase('down')
  }

  function reconnect() {
    if (!token) return
    const wasUp = isUp
    disconnect()
    connect()
    if (wasUp) onPhase('unknown')
  }

  const quietMs = () => clock.now() - heardAt

  function markHeard() {
    heardAt = clock.now()
    setTimer(OFFLINE_AFTER_MS, reconnect)
  }

  function authenticate() {
    leaveQueue?.()
    isUp = true
    markHeard()
    socket.send({ op: 'auth', id, token })
    onPhase('up')
  }

  function close() {
    token = null
    disconnect()
  }

  function revoke() {
    close()
    onPhase('revoked')
  }

  function receive(message) {
    // The app was suspended, so whatever waited in this socket is old.
    if (quietMs() > OFFLINE_AFTER_MS) return reconnect()
    if (message.op === 'error' && message.reason === 'bad_token') return revoke()
    if (message.op !== 'error') failures = 0
    markHeard()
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
    reconnectIfQuiet(ms) {
      if (!socket || quietMs() >= ms) reconnect()
    },
    isUp: () => isUp,
    close,
  }
}
