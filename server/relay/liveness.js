import { CLOSE } from './frames.js'

const CHECK_EVERY_MS = 5000
const SLICES = 10

/**
 * Finds sockets that never join, and those that died without a word. One timer serves them all, a slice at a time
 * so that no stop waits behind thousands of pings. It counts its own checks, so a jumping clock closes nothing.
 */
export class Liveness {
  #slices = Array.from({ length: SLICES }, () => new Set())
  #added = 0
  #checked = 0

  constructor(limits) {
    this.limits = limits
    this.timer = setInterval(() => this.#checkNextSlice(), CHECK_EVERY_MS / SLICES)
  }

  add(session) {
    this.#slices[this.#added++ % SLICES].add(session)
  }

  delete(session) {
    this.#slices.some(slice => slice.delete(session))
  }

  get sessions() {
    return this.#slices.flatMap(slice => [...slice])
  }

  stop() {
    clearInterval(this.timer)
  }

  #checkNextSlice() {
    const slice = this.#slices[this.#checked++ % SLICES]
    for (const session of slice) this.#check(session)
  }

  #check(session) {
    const { joinWithinMs, pingControllerAfterMs, pingPhoneAfterMs, pongWithinMs } = this.limits
    const { role, quietMs } = session
    session.quietMs += CHECK_EVERY_MS
    if (role === 'unjoined') {
      if (quietMs >= joinWithinMs) session.close(CLOSE.refused)
      return
    }
    const pingAfterMs = role === 'controller' ? pingControllerAfterMs : pingPhoneAfterMs
    if (quietMs >= pingAfterMs + pongWithinMs) session.close(CLOSE.refused)
    else if (quietMs >= pingAfterMs) session.connection.ping()
  }
}
