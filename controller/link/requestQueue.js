import { EMERGENCY_STOP } from '../../protocol/commands.js'
import { ACK_WAIT_MS } from '../../protocol/timing.js'

export const QUEUE_LIMITS = {
  // Past this a request is dropped unanswered, and the phone's own retry takes over.
  waiting: 4000,
  // Past this a request for history is refused.
  waitingForHistory: 32,
  // Carried out, with the answer still waiting for the disk.
  unanswered: 8,
  // After this much has been answered, the server must have received it all before more is served.
  unconfirmedBytes: 8192,
}

const EXPIRED = { reason: 'expired' }
const BUSY = { reason: 'not_now', cause: 'busy', detail: 'too many requests for history are waiting' }

export const isStop = ({ name }) => name === EMERGENCY_STOP || name === 'stop_run'

/**
 * Keeps phones from filling the link or the processor, so that a stop, its ack and an alarm never wait behind much.
 * A stop is served at once, and voids the commands that it overtakes. Other commands come next, and history last.
 *
 * `serve(request, refusal, done)` answers a request, and calls `done(bytesSent)`. `whenReceived(proceed)` calls back
 * once the server has all that was sent.
 */
export function createRequestQueue({ serve, whenReceived }) {
  const commands = []
  const histories = []
  let stopCount = 0
  let unanswered = 0
  let unconfirmedBytes = 0
  let isConfirming = false
  let isServing = false

  function takeNext() {
    if (isConfirming || unanswered >= QUEUE_LIMITS.unanswered) return undefined
    // A page's size is known only once it has been read, so they go one at a time.
    return commands.shift() ?? (unanswered === 0 ? histories.shift() : undefined)
  }

  function serveWaiting() {
    if (isServing) return
    isServing = true
    for (let next = takeNext(); next; next = takeNext()) {
      const isLate = next.stopCount < stopCount || performance.now() - next.arrivedAtMs > ACK_WAIT_MS
      const canExpire = next.request.name !== 'get_history'
      unanswered += 1
      serve(next.request, isLate && canExpire ? EXPIRED : next.refusal, onAnswered)
    }
    isServing = false
  }

  function onAnswered(bytes) {
    unanswered -= 1
    unconfirmedBytes += bytes
    if (isConfirming || unconfirmedBytes < QUEUE_LIMITS.unconfirmedBytes) return serveWaiting()
    isConfirming = true
    unconfirmedBytes = 0
    whenReceived(() => {
      isConfirming = false
      serveWaiting()
    })
  }

  return {
    add(request) {
      if (isStop(request)) {
        stopCount += 1
        return serve(request, undefined, () => {})
      }
      const entry = { request, stopCount, arrivedAtMs: performance.now() }
      const isHistory = request.name === 'get_history'
      if (isHistory && histories.length < QUEUE_LIMITS.waitingForHistory) histories.push(entry)
      else if (commands.length < QUEUE_LIMITS.waiting) commands.push(isHistory ? { ...entry, refusal: BUSY } : entry)
      serveWaiting()
    },

    /** For a new socket: what came over the last one must not act now. */
    clear() {
      commands.length = histories.length = unconfirmedBytes = 0
      isConfirming = false
    },
  }
}
