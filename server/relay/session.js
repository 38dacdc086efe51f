import { EMERGENCY_STOP } from '../../protocol/commands.js'
import { readFrame } from '../../protocol/messages.js'
import {
  anyStop,
  CLOSE,
  costOf,
  errorFrame,
  frameOf,
  fromController,
  fromPhone,
  fromUnjoined,
  opensAsStatus,
  tooManyTries,
} from './frames.js'
import { HistoryQueue } from './historyQueue.js'
import { RateLimiter } from './rateLimiter.js'

let sessionCount = 0

/** One socket's side of the relay. Once it has joined, it belongs to one room for good. */
export class Session {
  /** Tells this relay's phones apart at another relay. */
  number = ++sessionCount
  /** Then `controller`, `phone`, or `surplus`: a phone over its room's limit, which may only deliver a stop. */
  role = 'unjoined'
  room = null
  closed = false
  /** Counted by the liveness checks. */
  quietMs = 0
  /** The size of a phone's commands that wait their turn. */
  waitingBytes = 0
  /** Made at a phone's first request, like its limiter, since most sockets need neither. */
  historyQueue = null
  #commandLimiter = null
  #framesBeforeJoining = 0
  /** Frames that came behind a join which is still being looked up. */
  #backlog = null
  #pauses = 0
  #throttled = false

  constructor({ connection, address, mayClaim }, relay) {
    this.connection = connection
    this.address = address
    this.mayClaim = mayClaim
    this.relay = relay
    this.frameLimiter = new RateLimiter(relay.limits.frames)
  }

  /** A text frame has come, as a Buffer or a string. */
  receive(frame) {
    this.heard(frame)
    this.#route(frame)
  }

  /** Any sign of life, such as a ping. A socket that gives too many is left unread for a while. */
  heard(frame = '') {
    this.frameLimiter.spend(costOf(frame))
    this.#throttle()
    if (this.role !== 'unjoined') this.quietMs = 0
    else if (!this.#backlog && ++this.#framesBeforeJoining > this.relay.limits.framesBeforeJoining) {
      this.close(CLOSE.refused, errorFrame('bad_message', { detail: 'Too many frames without joining' }))
    }
  }

  /** A WebSocket pong: the other end has received whatever was sent before the ping. */
  pong() {
    this.heard()
    if (this === this.room?.controller) this.room.commandQueue?.pong()
    else this.historyQueue?.pong()
  }

  /** The socket has gone. */
  end() {
    if (this.closed) return
    this.closed = true
    this.historyQueue?.clear()
    this.relay.onEnded(this)
  }

  send(frame) {
    if (!this.closed) this.connection.send(frame)
  }

  refuse(detail) {
    this.send(errorFrame('bad_message', { detail }))
  }

  /** A phone gives up on a revoked token, and keeps trying with any other. */
  refuseToken({ revoked }) {
    if (revoked) this.close(CLOSE.refused, errorFrame('bad_token'))
    else this.close(CLOSE.tryLater, errorFrame('unknown_id'))
  }

  close(code, lastFrame) {
    if (this.closed) return
    if (lastFrame) this.send(lastFrame)
    this.end()
    this.connection.close(code)
  }

  enter(room, role, greeting) {
    this.relay.onJoined(this)
    this.room = room
    this.role = role
    this.quietMs = 0
    this.send(greeting)
  }

  #route(frame) {
    if (this.closed) return
    if (this.#backlog) this.#postpone(frame)
    else if (this.role === 'controller') this.#fromController(frame)
    else if (this.role === 'unjoined') this.#join(frame)
    else this.#fromPhone(frame)
  }

  #read(frame, schema) {
    const { message, problem } = readFrame(frame.toString(), schema)
    if (problem) this.refuse(problem)
    return message
  }

  #fromController(frame) {
    if (!this.room.watched && opensAsStatus(frame)) return
    const message = this.#read(frame, fromController)
    if (message) this.room.report(message, frame)
  }

  #fromPhone(frame) {
    const isLarge = frame.length > this.relay.limits.ordinaryFrameBytes
    const waitMs = isLarge ? this.room.largeCommands.trySpend() : 0
    if (waitMs > 0) return this.send(tooManyTries(waitMs, 'Too many large frames'))

    const text = frame.toString()
    const { message, problem } = readFrame(text, fromPhone)
    const command = message ?? readFrame(text, anyStop).message
    if (command?.name === EMERGENCY_STOP) this.room.command(this, command, frame)
    else if (problem) this.refuse(problem)
    else if (message.op === 'ping') this.send(frameOf('pong', { id: message.id }))
    else if (this.role === 'phone') this.#command(message, frame)
  }

  #command(message, frame) {
    const { limits } = this.relay
    this.#commandLimiter ??= new RateLimiter(limits.commands)
    const waitMs = this.#commandLimiter.trySpend(costOf(frame))
    if (waitMs > 0) return this.send(tooManyTries(waitMs, 'Too many commands'))
    if (!this.room.online) return
    if (message.name !== 'get_history') return this.room.command(this, message, frame)
    this.historyQueue ??= new HistoryQueue(this, limits)
    this.historyQueue.add(message, frame)
  }

  async #join(frame) {
    if (frame.length > this.relay.limits.ordinaryFrameBytes) return this.refuse('Too long for a pair, auth or hello')
    const message = this.#read(frame, fromUnjoined)
    if (!message) return
    const backlog = []
    this.#backlog = backlog
    try {
      await this.relay.join(this, message)
    } catch (error) {
      this.relay.log.warn({ id: message.id, cause: error.message }, 'Could not read or write a pairing record')
      this.close(CLOSE.tryLater, errorFrame('unavailable', { detail: 'The server cannot read or write its records' }))
    }
    this.#backlog = null
    for (const next of backlog) this.#route(next)
    if (backlog.length > 0) this.#resume()
  }

  /** Reading stops meanwhile, so the backlog never grows past what had already arrived. */
  #postpone(frame) {
    if (this.#backlog.length === 0) this.#pause()
    this.#backlog.push(frame)
  }

  #throttle() {
    const waitMs = this.frameLimiter.waitMs(0)
    if (waitMs === 0 || this.#throttled) return
    this.#throttled = true
    this.#pause()
    setTimeout(() => {
      this.#throttled = false
      // Frames that had already arrived may have lengthened the wait.
      this.#throttle()
      this.#resume()
    }, Math.ceil(waitMs)).unref()
  }

  #pause() {
    if (this.#pauses === 0) this.connection.pause()
    this.#pauses += 1
  }

  #resume() {
    this.#pauses -= 1
    if (this.#pauses === 0) this.connection.resume()
  }
}
