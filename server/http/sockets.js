import { WebSocket, WebSocketServer } from 'ws'
import { MAX_FRAME_BYTES, SOCKET_PATH } from '../../protocol/messages.js'

const CLOSE_WAIT_MS = 2000
const AS_TEXT = { binary: false }

/** Gives the relay the WebSockets that open on `server`. */
export function acceptSockets(server, { relay, addressOf, limits, log }) {
  // A subclass with shared listeners: a wrapper and closures for each socket would be a good part of its memory.
  class Connection extends WebSocket {
    session = null

    send(frame) {
      super.send(frame, AS_TEXT)
      if (this.bufferedAmount <= limits.unsentBytes || this.readyState !== WebSocket.OPEN) return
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

  server.on('upgrade', (request, socket, head) =>
    sockets.handleUpgrade(request, socket, head, connection => {
      connection.on('message', onMessage).on('ping', onSign).on('pong', onSign).on('error', onEnd).on('close', onEnd)
      connection.session = relay.accept(connection, addressOf(request))
    }),
  )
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
