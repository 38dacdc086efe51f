import { z } from 'zod'
import { EMERGENCY_STOP } from '../../protocol/commands.js'
import { extra, shortId } from '../../protocol/fields.js'
import { commandMessage, readFrame, toController } from '../../protocol/messages.js'
import { reconnectDelayMs } from '../../protocol/timing.js'

const PING_EVERY_MS = 5000
const PINGS_TO_MISS = 2

/** Why a server turns a controller away, and what to do. Its operator may mend that, so the controller keeps asking. */
const REJECTIONS = {
  id_taken: {
    retryMs: 60000,
    explain: id =>
      `The server knows ID ${id} under another controller's key. Use another ID, or the data folder that this ID was first used with, or run this on the server: distillation-controller release ${id}`,
  },
  not_allowed: {
    retryMs: 10000,
    explain: id =>
      `The server does not take new controllers from this address. To let this one in, run this on the server: distillation-controller allow ${id}`,
  },
}

/** Two copies of one controller would otherwise put each other out several times a second. */
const REPLACED_RETRY_MS = 4000

/** A stop is obeyed whatever else is wrong with its frame. */
const incoming = toController.or(
  commandMessage.extend({ name: z.literal(EMERGENCY_STOP), id: extra(shortId), untilMs: extra(z.number()) }),
)

/**
 * Keeps a socket to the server: joins, finds a half-open socket by its pings going unanswered, and comes back.
 * `openSocket()` returns a socket like those of `ws`.
 */
export function openLink({ openSocket, hello, onWelcome, onMessage, onRejected, log }) {
  let socket = null
  let welcomed = false
  let failures = 0
  let unansweredPings = 0
  let timer
  let onPong = null
  let loggedCause = null

  function hangUp() {
    const old = socket
    socket = null
    welcomed = false
    onPong = null
    clearTimeout(timer)
    old?.terminate()
  }

  function retry(why, waitMs = reconnectDelayMs(failures)) {
    if (failures++ === 0) log(`No link to the server (${why}). Running on, and trying again.`)
    hangUp()
    timer = setTimeout(connect, waitMs)
  }

  /** What the server gives as its reason is news even when the link was already down, but only once. */
  function retryBecause(cause, waitMs) {
    if (cause !== loggedCause) log(cause)
    loggedCause = cause
    retry('it refused', waitMs)
  }

  function checkAlive() {
    if (unansweredPings++ >= PINGS_TO_MISS) return retry('it stopped answering')
    timer = setTimeout(checkAlive, PING_EVERY_MS)
    if (welcomed) socket.ping()
  }

  function handleError({ reason, detail = reason, retryAfterS }) {
    if (reason === 'bad_message' && welcomed) return log(`The server refused a message: ${detail}`)
    if (reason === 'replaced')
      return retryBecause('Another controller with this ID and key has joined.', REPLACED_RETRY_MS)
    if (!Object.hasOwn(REJECTIONS, reason)) {
      return retryBecause(
        `The server turned this controller away: ${detail}`,
        retryAfterS ? retryAfterS * 1000 : undefined,
      )
    }
    const { explain, retryMs } = REJECTIONS[reason]
    retryBecause(explain(hello.id), retryMs)
    onRejected(new Error(explain(hello.id)))
  }

  function receive(data) {
    const { message } = readFrame(String(data), incoming)
    if (!message) return log('Ignored a frame from the server that does not fit the protocol.')
    if (message.op === 'error') return handleError(message)
    if (message.op !== 'welcome') return onMessage(message)
    if (failures > 0) log('Linked to the server.')
    welcomed = true
    failures = 0
    loggedCause = null
    onWelcome()
  }

  function receivePong() {
    const proceed = onPong
    unansweredPings = 0
    onPong = null
    proceed?.()
  }

  function connect() {
    const mine = (socket = openSocket())
    const on = (event, handle) => mine.on(event, detail => socket === mine && handle(detail))
    unansweredPings = 0
    timer = setTimeout(checkAlive, PING_EVERY_MS)
    on('open', () => mine.send(JSON.stringify({ op: 'hello', ...hello })))
    on('message', receive)
    on('pong', receivePong)
    on('error', error => retry(error.code ?? error.message))
    on('close', () => retry('the socket closed'))
  }

  connect()

  return {
    /** Nothing is queued for later: a phone fills its gaps from the log. */
    send(frame) {
      if (welcomed) socket.send(frame)
    },

    /** Calls back once the server has read all that was sent, unless this socket ends first. */
    whenReceived(proceed) {
      if (!welcomed) return
      onPong = proceed
      socket.ping()
    },

    close: hangUp,
  }
}
