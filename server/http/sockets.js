import { Sender, WebSocket, WebSocketServer } from 'ws'
import { MAX_FRAME_BYTES, SOCKET_PATH } from '../../protocol/messages.js'
import { withSharedRead } from './sharedRead.js'

const CLOSE_WAIT_MS = 2000
const WHOLE_TEXT = { fin: true, opcode: 1 }

/** Gives the relay the WebSockets that open on `server`. */
export function acceptSockets(server, { relay, addressOf, limits, log }) {
  // A subclass with shared listeners: a wrapper and closures for each socket would be a good part of its memory.
  class Connection extends WebSocket {
    tcp = null
    session = null

    send(frame) {
      if (this.readyState !== WebSocket.OPEN) return
      // One plain write, where ws would cork the socket and write the header and the frame apart.
      this.tcp.write(Buffer.concat(Sender.frame(frame, WHOLE_TEXT)))
      if (this.tcp.writableLength <= limits.unsentBytes) return
      log.info({ id: this.session.room?.id }, 'Closed a socket that does not keep up')
      this.terminate()
    }
  }

  const sockets = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_FRAME_BYTES,
    closeTimeout: CLOSE_WAIT_MS,
    clientTracking: false,
    WebSocket: Connection,
  })

  server.on('upgrade', (request, accepted, head) => {
    const address = addressOf(request)
    const tcp = withSharedRead(accepted)
    sockets.handleUpgrade(request, tcp, head, connection => {
      connection.on('message', onMessage).on('ping', onSign).on('pong', onSign).on('error', onEnd).on('close', onEnd)
      connection.tcp = tcp
      connection.session = relay.accept(connection, address)
    })
  })
}

function onMessage(frame, isBinary) {
  if (!isBinary) return this.session.receive(frame)
  this.session.heard(frame)
  this.session.refuse('Frames are text, not binary')
}

function onSign() {
  this.session.heard()
}

function onEnd() {
  this.session.end()
}
