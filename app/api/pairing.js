import { PAIR_WAIT_MS } from '../../protocol/timing.js'
import { openSocket } from './socket.js'

/** Resolves to `{token}`, or to `{reason}`: the server's, `no_answer` after the wait, or `unreachable`. */
export function requestPairing({ WebSocket, server, id, code }) {
  return new Promise(resolve => {
    let reached = false
    const socket = openSocket({
      WebSocket,
      server,
      onOpen() {
        reached = true
        socket.send({ op: 'pair', id, code })
      },
      onMessage(message) {
        if (message.op === 'paired' || message.op === 'error') finish(message)
      },
      onClose: giveUp,
    })
    const timer = setTimeout(giveUp, PAIR_WAIT_MS)

    function giveUp() {
      finish({ reason: reached ? 'no_answer' : 'unreachable' })
    }

    function finish(outcome) {
      clearTimeout(timer)
      socket.close()
      resolve(outcome)
    }
  })
}
