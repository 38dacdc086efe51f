import { WebSocket, WebSocketServer } from 'ws'
import { MAX_FRAME_BYTES, SOCKET_PATH } from '../../protocol/messages.js'
import { BufferBudget } from './bufferBudget.js'

const CLOSE_WAIT_MS = 2000
const AS_TEXT = { binary: false }
const LONGEST_HEADER_BYTES = 14
/** About what Node needs to keep a frame in a socket's queue, beside the frame itself. */
const QUEUE_ENTRY_BYTES = 512
/** The same goes for each piece of a frame that is still arriving, so a frame may not come byte by byte. */
const MAX_PIECES = 1024

/** Gives the relay the WebSockets that open on `server`. `clientOf(request)` gives `{address, mayClaim}`. */
export function acceptSockets(server, { relay, clientOf, limits, log }) {
  const budget = new BufferBudget(limits.bufferedBytesInAll)

  // A subclass with shared listeners: a wrapper and closures for each socket would be a good part of its memory.
  class Connection extends WebSocket {
    session = null
    #dropped = false
    /** Frames sent since the kernel last took everything. */
    #queuedFrames = 0
    /** Bytes that have come, but not yet as a whole frame. */
    #incomingBytes = 0

    get unsentBytes() {
      const bytes = this.bufferedAmount
      return bytes === 0 ? 0 : bytes + this.#queuedFrames * QUEUE_ENTRY_BYTES
    }

    get heldBytes() {
      if (this.#dropped || this.readyState === WebSocket.CLOSED) return 0
      return this.unsentBytes + this.#incomingBytes + this.session.waitingBytes
    }

    send(frame) {
      if (this.readyState !== WebSocket.OPEN) return
      // A frame that has to wait is copied, or it would keep alive the whole chunk that it came in.
      super.send(this.bufferedAmount > 0 ? frame.toString() : frame, AS_TEXT)
      this.countSent()
    }

    countSent() {
      this.#queuedFrames = this.bufferedAmount > 0 ? this.#queuedFrames + 1 : 0
      if (this.#queuedFrames === 0) return
      if (this.unsentBytes > limits.unsentBytesPerSocket) this.drop()
      budget.update(this)
    }

    countArrived(chunk) {
      this.#incomingBytes += chunk.length
      budget.update(this)
    }

    countHandled(frame) {
      // The headers' real lengths are not known here, and the bounds keep that error from adding up.
      const left = this.#incomingBytes - frame.length - LONGEST_HEADER_BYTES
      this.#incomingBytes = Math.min(Math.max(left, 0), 2 * MAX_FRAME_BYTES)
      budget.update(this)
    }

    drop() {
      this.#dropped = true
      log.info({ id: this.session.room?.id }, 'Closed a socket that held too much memory')
      this.terminate()
    }
  }

  const sockets = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_FRAME_BYTES,
    maxFragments: MAX_PIECES,
    maxBufferedChunks: MAX_PIECES,
    // Sockets take turns frame by frame, so that a stop never waits for the whole of another's burst.
    allowSynchronousEvents: false,
    closeTimeout: CLOSE_WAIT_MS,
    clientTracking: false,
    WebSocket: Connection,
  })

  function accept(connection, request) {
    const { address, mayClaim } = clientOf(request)
    connection.session = relay.accept(connection, address, mayClaim)
    connection.on('message', onMessage).on('ping', onPing).on('pong', onPong).on('error', onEnd).on('close', onEnd)
    request.socket.prependListener('data', connection.countArrived.bind(connection))
  }

  function onEnd() {
    this.session.end()
    budget.update(this)
  }

  server.on('upgrade', (request, socket, head) => sockets.handleUpgrade(request, socket, head, accept))
}

function onMessage(frame, isBinary) {
  if (isBinary) {
    this.session.heard()
    this.session.refuse('Frames are text, not binary')
  } else this.session.receive(frame)
  this.countHandled(frame)
}

function onPing(data) {
  this.session.heard()
  this.countHandled(data)
  // ws has answered it.
  this.countSent()
}

function onPong(data) {
  this.session.pong()
  this.countHandled(data)
}
