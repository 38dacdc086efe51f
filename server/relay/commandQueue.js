import { EMERGENCY_STOP } from '../../protocol/commands.js'
import { costOf } from './costs.js'
import { tooManyTries } from './frames.js'

const RETRY_MS = 20
/** Even a controller that talks too much by itself is given a command this often. */
const SLOWEST_PACE_MS = 200
const TOO_BUSY = tooManyTries(1000, 'The controller is busy, and a command was dropped')

/** Commands of one kind: those on their way, and those that wait, with their senders taking turns. */
class Lane {
  /** `{sender, id, cost, sentAt, beforePing}` for each command that the controller has not answered. */
  unanswered = []
  /** Each sender's list of `{sender, id, text, expiresAt}`. The first sender is next. */
  waiting = new Map()

  constructor(capacity, longestWaitMs) {
    this.capacity = capacity
    this.longestWaitMs = longestWaitMs
  }

  get hasRoom() {
    return this.unanswered.reduce((sum, { cost }) => sum + cost, 0) < this.capacity
  }

  push(command) {
    const { sender, text } = command
    if (!this.waiting.has(sender)) this.waiting.set(sender, [])
    this.waiting.get(sender).push(command)
    sender.waitingBytes += text.length
  }

  /** Takes the next sender's oldest command, and moves that sender to the back. */
  shift() {
    const [[sender, commands]] = this.waiting
    const command = commands.shift()
    sender.waitingBytes -= command.text.length
    this.waiting.delete(sender)
    if (commands.length > 0) this.waiting.set(sender, commands)
    return command
  }

  /** Drops a sender's oldest commands, or all of them, and tells it so. */
  drop(sender, count = Infinity) {
    const commands = this.waiting.get(sender)
    if (!commands || count === 0) return
    for (const { text } of commands.splice(0, count)) sender.waitingBytes -= text.length
    if (commands.length === 0) this.waiting.delete(sender)
    sender.send(TOO_BUSY)
  }

  dropAll() {
    for (const sender of this.waiting.keys()) this.drop(sender)
  }

  /** Afterwards, whichever command is next is still in time. */
  dropExpired() {
    const now = performance.now()
    for (const [sender, commands] of this.waiting) {
      const firstInTime = commands.findIndex(({ expiresAt }) => expiresAt >= now)
      this.drop(sender, firstInTime < 0 ? commands.length : firstInTime)
    }
  }

  forgetSentBefore(time) {
    this.unanswered = this.unanswered.filter(({ sentAt }) => sentAt >= time)
  }
}

/**
 * Passes commands to a controller no faster than it answers them. Each answer takes up the controller's link, and
 * whatever has piled up there is ahead of an alarm or a stop's ack.
 *
 * A sender is `{send(frame), waitingBytes}`: a phone's session, or what stands for one on another relay.
 */
export class CommandQueue {
  #awaitingPong = false
  #timer = null
  #lastSentAt = -Infinity

  constructor(controller, limits) {
    this.controller = controller
    this.limits = limits
    this.stops = new Lane(limits.unansweredCommands, limits.answerWithinMs)
    this.commands = new Lane(limits.unansweredCommands, limits.commandWaitMs)
    this.pages = new Lane(1, limits.answerWithinMs)
    this.lanes = [this.stops, this.commands, this.pages]
  }

  /** `leftMs` is how long its sender will let the command wait, if it has said. */
  add(sender, { id, name, text, leftMs = Infinity }) {
    const isStop = name === EMERGENCY_STOP
    const lane = this.#laneFor(name)
    const goesNow = isStop ? !this.#floodsStops(sender) : lane.waiting.size === 0 && this.#maySend(lane)

    if (goesNow) this.#send(lane, { sender, id, text })
    else if (sender.waitingBytes > this.limits.waitingBytesPerPhone) sender.send(TOO_BUSY)
    else {
      lane.push({ sender, id, text, expiresAt: performance.now() + Math.min(lane.longestWaitMs, leftMs) })
      this.#awaitRoom()
    }
    // What was sent before a stop must not act after it.
    if (isStop) this.commands.dropAll()
  }

  /** The controller has sent an `ack` or a `nack`. */
  answered(id) {
    for (const lane of this.lanes) {
      const index = lane.unanswered.findIndex(command => command.id === id)
      if (index >= 0) lane.unanswered.splice(index, 1)
    }
    this.#sendWaiting()
  }

  /** A core-only controller says nothing to a command that it refuses. Its pong shows that it is past them. */
  pong() {
    this.#awaitingPong = false
    for (const lane of this.lanes) lane.unanswered = lane.unanswered.filter(command => !command.beforePing)
    this.#sendWaiting()
  }

  removeSender(sender) {
    for (const lane of this.lanes) lane.drop(sender)
  }

  close() {
    clearTimeout(this.#timer)
    for (const lane of this.lanes) lane.dropAll()
  }

  #laneFor(name) {
    if (name === EMERGENCY_STOP) return this.stops
    return name === 'get_history' ? this.pages : this.commands
  }

  /** A stop waits only behind a lane's worth of its own sender's stops, any of which does the same. */
  #floodsStops(sender) {
    const { stops } = this
    if (stops.waiting.has(sender)) return true
    stops.forgetSentBefore(performance.now() - this.limits.answerWithinMs)
    return stops.unanswered.filter(stop => stop.sender === sender).length >= stops.capacity
  }

  /** Answers must not use up the controller's own rate limit, or its alarm would be left unread. */
  #maySend(lane) {
    if (!lane.hasRoom) return false
    const hasHalfItsLimit = this.controller.frameLimiter.waitMs(this.limits.frames.burst / 2) === 0
    return hasHalfItsLimit || performance.now() - this.#lastSentAt >= SLOWEST_PACE_MS
  }

  #send(lane, { sender, id, text }) {
    this.#lastSentAt = performance.now()
    lane.unanswered.push({ sender, id, cost: costOf(text), sentAt: this.#lastSentAt, beforePing: false })
    this.controller.send(text)
  }

  #sendWaiting() {
    for (const lane of this.lanes) {
      while (lane.waiting.size > 0) {
        lane.dropExpired()
        if (lane.waiting.size === 0 || !this.#maySend(lane)) break
        this.#send(lane, lane.shift())
      }
      if (lane.waiting.size > 0) this.#awaitRoom()
    }
  }

  #awaitRoom() {
    this.#timer ??= setTimeout(() => this.#retry(), RETRY_MS)
    if (this.#awaitingPong) return
    const unanswered = this.lanes.flatMap(lane => lane.unanswered)
    if (unanswered.length === 0) return
    for (const command of unanswered) command.beforePing = true
    this.#awaitingPong = true
    this.controller.connection.ping()
  }

  #retry() {
    this.#timer = null
    for (const lane of this.lanes) lane.forgetSentBefore(performance.now() - this.limits.answerWithinMs)
    this.#sendWaiting()
  }
}
