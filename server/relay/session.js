import { EMERGENCY_STOP } from '../../protocol/commands.js'
import { readFrame } from '../../protocol/messages.js'
import { costOf, costOfCopy, EXEMPTION_COST } from './costs.js'
import {
  CLOSE,
  errorFrame,
  frameOf,
  fromController,
  fromPhone,
  fromUnjoined,
  mayBeStopOrPing,
  opensAsStatus,
  readFaultyStop,
  tooManyTries,
} from './frames.js'
import { HistoryQueue } from './historyQueue.js'
import { RateLimiter } from './rateLimiter.js'

/** A real stop or ping is far cheaper than this. */
const DEAREST_EXEMPT_FRAME = 4
const TELL_OF_LIMIT_EVERY_MS = 1000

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
  #toldOfLimitAt = null
  #openedAt = performance.now()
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
    if (this.closed) return
    if (this.#backlog) return this.#postpone(frame)
    const text = frame.toString()
    const cost = costOf(text)
    this.#count(cost)
    if (this.role === 'controller') this.#fromController(frame, text)
    else if (this.role !== 'unjoined') this.#fromPhone(text, cost)
    else if (!this.closed) this.#join(text)
  }

  /** Any other sign of life, such as a WebSocket ping. */
  heard() {
    this.#count(EXEMPTION_COST)
  }

  /** A WebSocket pong: the other end has received whatever was sent before the ping. */
  pong() {
    this.#count(1)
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

  #count(cost) {
    this.#throttle(cost)
    if (this.role !== 'unjoined') this.quietMs = 0
    else if (++this.#framesBeforeJoining > this.relay.limits.framesBeforeJoining) {
      this.close(CLOSE.refused, errorFrame('bad_message', { detail: 'Too many frames without joining' }))
    }
  }

  #read(text, schema) {
    const { message, problem } = readFrame(text, schema)
    if (problem) this.refuse(problem)
    return message
  }

  #fromController(frame, text) {
    const { room } = this
    if (!room.watched && opensAsStatus(text)) return
    const message = this.#read(text, fromController)
    if (!message) return
    room.report(message, frame)
    const copies = message.op === 'history' ? 0 : room.phones.length - 1
    if (copies > 0) this.#throttle(copies * costOfCopy(frame))
  }

  #fromPhone(text, cost) {
    const waitMs = this.#spendOnCommand(cost)
    if (waitMs > 0) {
      if (cost > DEAREST_EXEMPT_FRAME || !mayBeStopOrPing(text)) return this.#tellOfLimit(waitMs)
      this.#throttle(EXEMPTION_COST * cost)
    }

    const { message, problem } = readFrame(text, fromPhone)
    const command = message ?? readFaultyStop(text)
    if (command?.name === EMERGENCY_STOP) this.room.command(this, { id: command.id, name: command.name, text })
    else if (problem) this.refuse(problem)
    else if (message.op === 'ping') this.send(frameOf('pong', { id: message.id, socketMs: this.#ageMs() }))
    else if (waitMs > 0) this.#tellOfLimit(waitMs)
    else if (this.role === 'phone' && this.room.online) this.#command(message, text)
  }

  /** 0, or the wait if neither the phone's own limit nor the shared one has room. */
  #spendOnCommand(cost) {
    const { commandsPerPhone, commandsPerId } = this.relay.limits
    this.#commandLimiter ??= new RateLimiter(commandsPerPhone)
    if (this.#commandLimiter.trySpend(cost) === 0) return 0
    this.room.commandLimiter ??= new RateLimiter(commandsPerId)
    return this.room.commandLimiter.trySpend(cost)
  }

  #tellOfLimit(waitMs) {
    const now = performance.now()
    if (this.#toldOfLimitAt !== null && now - this.#toldOfLimitAt < TELL_OF_LIMIT_EVERY_MS) return
    this.#toldOfLimitAt = now
    this.send(tooManyTries(waitMs, 'Too many commands'))
  }

  #command({ id, name, relayByMs }, text) {
    const leftMs = relayByMs === undefined ? undefined : relayByMs - this.#ageMs()
    // It was held up on its way here, and its sender has given up on it.
    if (leftMs < 0) return
    if (name !== 'get_history') return this.room.command(this, { id, name, text, leftMs })
    this.historyQueue ??= new HistoryQueue(this, this.relay.limits)
    this.historyQueue.add({ id, name, text })
  }

  #ageMs() {
    return Math.round(performance.now() - this.#openedAt)
  }

  async #join(text) {
    if (text.length > this.relay.limits.joinFrameBytes) return this.refuse('Too long for a pair, auth or hello')
    const message = this.#read(text, fromUnjoined)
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
    for (const next of backlog) this.receive(next)
    if (backlog.length > 0) this.#resume()
  }

  /** Reading stops meanwhile, so the backlog never grows past what had already arrived. */
  #postpone(frame) {
    if (this.#backlog.length === 0) this.#pause()
    this.#backlog.push(frame)
  }

  /** A socket that is past its limit is left unread for a while. */
  #throttle(cost) {
    this.frameLimiter.spend(cost)
    const waitMs = this.frameLimiter.waitMs(0)
    if (waitMs === 0 || this.#throttled) return
    this.#throttled = true
    this.#pause()
    setTimeout(() => {
      this.#throttled = false
      // Frames that had already arrived may have lengthened the wait.
      this.#throttle(0)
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
