import { PAIR_WAIT_MS } from '../../protocol/timing.js'
import { openSocket } from './socket.js'

const RETRY_MS = 500

/**
 * Resolves to `{token}`, or to `{reason}`: the server's, `no_answer` after the wait, `unreachable`, or `cancelled` by
 * the `signal`. iOS fails every socket to a home network while it asks the user's leave, so one that does not open is
 * tried again. The code is sent only once, since the server counts wrong ones.
 */
export function requestPairing({ WebSocket, server, id, code, signal }) {
  return new Promise(resolve => {
    let isSent = false
    let socket
    let retry
    const deadline = setTimeout(() => finish({ reason: isSent ? 'no_answer' : 'unreachable' }), PAIR_WAIT_MS)
    signal?.addEventListener('abort', () => finish({ reason: 'cancelled' }))

    function connect() {
      socket = openSocket({
        WebSocket,
        server,
        onOpen() {
          isSent = true
          socket.send({ op: 'pair', id, code })
        },
        onMessage(message) {
          if (message.op === 'paired' || message.op === 'error') finish(message)
        },
        onClose() {
          if (isSent) finish({ reason: 'unreachable' })
          else retry = setTimeout(connect, RETRY_MS)
        },
      })
    }

    function finish(outcome) {
      clearTimeout(deadline)
      clearTimeout(retry)
      socket.close()
      resolve(outcome)
    }

    connect()
  })
}
