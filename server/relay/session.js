import { EMERGENCY_STOP } from '../../protocol/commands.js'
import { readFrame } from '../../protocol/messages.js'
import { afterSpending, debtMs } from './allowance.js'
import { CLOSE, errorFrame, fromController, fromPhone, fromStranger, opensAsStatus, tooManyTries } from './frames.js'

const costOf = frame => 1 + (frame.length >> 10)

/** One socket's side of the relay: a stranger at first, then a phone or the controller of one room for good. */
export class Session {
  role = 'stranger'
  room = null
  closed = false
  /** Counted by the liveness checks. */
  quietMs = 0
  /** Frames that came behind a join which is still being looked up. */
  #backlog = null
  #pauses = 0
  #framesWholeAt = 0
  #commandsWholeAt = 0

  constructor(connection, address, relay) {
    this.connection = connection
    this.address = address
    this.relay = relay
  }

  /** A text frame has come, as a Buffer or a string. */
  receive(frame) {
    if (this.closed) return
    this.heard(frame)
    this.#route(frame)
  }

  /** Any sign of life, such as a ping or a pong. A socket that gives too many is left unread for a while. */
  heard(frame = '') {
    if (this.role !== 'stranger') this.quietMs = 0
    const { frames } = this.relay.limits
    const now = performance.now()
    this.#framesWholeAt = afterSpending(this.#framesWholeAt, now, frames, costOf(frame))
    const waitMs = debtMs(this.#framesWholeAt, now, frames)
    if (waitMs === 0) return
    this.#pause()
    setTimeout(() => this.#resume(), waitMs)
  }

  /** The socket has gone. */
  end() {
    if (this.closed) return
    this.closed = true
    this.relay.forget(this)
  }

  send(frame) {
    if (!this.closed) this.connection.send(frame)
  }

  refuse(detail) {
    this.send(errorFrame('bad_message', { detail }))
  }

  close(code, lastFrame) {
    if (this.closed) return
    if (lastFrame) this.send(lastFrame)
    this.end()
    this.connection.close(code)
  }

  /** False if the socket closed while its join was being looked up. */
  enter(room, role) {
    if (this.closed) return false
    this.relay.recognise(this)
    this.room = room
    this.role = role
    this.quietMs = 0
    return true
  }

  #route(frame) {
    if (this.#backlog) this.#postpone(frame)
    else if (this.role === 'controller') this.#report(frame)
    else if (this.role === 'phone') this.#command(frame)
    else this.#join(frame)
  }

  #read(frame, schema) {
    const { message, problem } = readFrame(frame.toString(), schema)
    if (problem) this.refuse(problem)
    return message
  }

  #report(frame) {
    if (!this.room.watched && opensAsStatus(frame)) return
    if (this.#read(frame, fromController)) this.room.report(frame)
  }

  #command(frame) {
    const message = this.#read(frame, fromPhone)
    if (!message) return
    if (message.name !== EMERGENCY_STOP) {
      const { commands } = this.relay.limits
      const now = performance.now()
      const wholeAt = afterSpending(this.#commandsWholeAt, now, commands, costOf(frame))
      const waitMs = debtMs(wholeAt, now, commands)
      if (waitMs > 0) return this.send(tooManyTries(waitMs, 'Too many commands'))
      this.#commandsWholeAt = wholeAt
    }
    this.room.command(frame)
  }

  async #join(frame) {
    const message = this.#read(frame, fromStranger)
    if (!message) return
    const backlog = (this.#backlog = [])
    try {
      await this.relay.join(this, message)
    } catch (error) {
      this.relay.log.warn({ id: message.id, cause: error.message }, 'Could not look up a pairing record')
      this.close(CLOSE.tryLater, errorFrame('unavailable'))
    }
    this.#backlog = null
    for (const next of backlog) if (!this.closed) this.#route(next)
    if (backlog.length > 0) this.#resume()
  }

  /** Reading stops meanwhile, so the backlog never grows past what had already arrived. */
  #postpone(frame) {
    if (this.#backlog.push(frame) === 1) this.#pause()
  }

  #pause() {
    if (this.#pauses++ === 0) this.connection.pause()
  }

  #resume() {
    if (--this.#pauses === 0) this.connection.resume()
  }
}
