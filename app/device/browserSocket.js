// Firefox forgets failed handshakes about a minute after the last. One try in this time costs nothing, and gets through
// where it is only the health check that is blocked.
const HOLD_BACK_MS = 90000
// Only a refusal counts against a handshake, so a check that hangs need not be waited for.
const CHECK_WAIT_MS = 2000

const healthCheckOf = socketUrl => new URL('/healthz', socketUrl.replace(/^ws/, 'http')).href

/**
 * A class with as much of a WebSocket as the app uses. Firefox delays each handshake that follows a failed one, by up
 * to a minute, but not plain requests. So after a failure it asks the server's health check first, and closes with no
 * handshake while that fails. `early` is a socket that is already on its way, which the first one for its address takes.
 */
export function createBrowserSocket({ WebSocket, fetch, early }) {
  const failedAt = new Map()
  const mustCheck = url => failedAt.has(url) && Math.abs(Date.now() - failedAt.get(url)) < HOLD_BACK_MS

  function takeEarly(url) {
    if (early?.url !== url) return null
    const socket = early
    early = null
    return socket.readyState <= WebSocket.OPEN ? socket : null
  }

  async function isAway(url) {
    // Safari 15 has no AbortSignal.timeout.
    const check = new AbortController()
    const timer = setTimeout(() => check.abort(), CHECK_WAIT_MS)
    try {
      const { status } = await fetch(healthCheckOf(url), { signal: check.signal })
      // A proxy answers so for a server that is down.
      return status >= 500
    } catch {
      return !check.signal.aborted
    } finally {
      clearTimeout(timer)
    }
  }

  return class BrowserSocket {
    #socket = null
    #isClosed = false

    constructor(url) {
      if (mustCheck(url)) this.#checkAndOpen(url)
      else this.#open(url)
    }

    async #checkAndOpen(url) {
      const away = await isAway(url)
      if (this.#isClosed) return
      if (away) this.onclose?.()
      else this.#open(url)
    }

    #open(url) {
      const socket = takeEarly(url) ?? new WebSocket(url)
      this.#socket = socket
      let hasOpened = false
      socket.onopen = () => {
        hasOpened = true
        failedAt.delete(url)
        this.onopen?.()
      }
      socket.onmessage = event => this.onmessage?.(event)
      socket.onclose = () => {
        if (!hasOpened && !this.#isClosed) failedAt.set(url, Date.now())
        this.onclose?.()
      }
      if (socket.readyState === WebSocket.OPEN) queueMicrotask(socket.onopen)
    }

    send(text) {
      this.#socket.send(text)
    }

    close() {
      this.#isClosed = true
      this.#socket?.close()
    }
  }
}
