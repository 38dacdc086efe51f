import { tooManyTries } from './frames.js'

/**
 * One phone's requests for the controller's log. The next is passed on only once the phone has received the last
 * page, which its pong shows. So however many it asks for, no more than one page is ahead of an alarm on its link.
 */
export class HistoryQueue {
  #waiting = []
  /** The request that has been passed on, as `{id, timer, pageSent}`. */
  #current = null

  constructor(phone, limits) {
    this.phone = phone
    this.limits = limits
  }

  add({ id, name, text }) {
    if (this.#waiting.length >= this.limits.waitingHistoryRequests) {
      return this.phone.send(tooManyTries(this.limits.answerWithinMs, 'Too many requests for history'))
    }
    this.#waiting.push({ id, name, text })
    this.phone.waitingBytes += text.length
    if (!this.#current) this.#next()
  }

  /** The controller has sent a `history` message, which may be for another phone. */
  offerPage(id, frame) {
    if (!this.#isCurrent(id)) return
    this.#current.pageSent = true
    this.phone.send(frame)
    this.phone.connection.ping()
  }

  refused(id) {
    if (this.#isCurrent(id)) this.#next()
  }

  pong() {
    if (this.#current?.pageSent) this.#next()
  }

  clear() {
    for (const { text } of this.#waiting.splice(0)) this.phone.waitingBytes -= text.length
    this.#next()
  }

  #isCurrent(id) {
    return this.#current !== null && this.#current.id === id
  }

  #next() {
    clearTimeout(this.#current?.timer)
    this.#current = null
    const request = this.#waiting.shift()
    if (!request) return
    this.phone.waitingBytes -= request.text.length
    const timer = setTimeout(() => this.#next(), this.limits.answerWithinMs)
    this.#current = { id: request.id, timer, pageSent: false }
    this.phone.room.command(this.phone, request)
  }
}
