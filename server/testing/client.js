import { EventEmitter, once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import { isDeepStrictEqual } from 'node:util'
import { WebSocket } from 'ws'
import { SOCKET_PATH } from '../../protocol/messages.js'
import { CODE, hello, ID, stop } from './samples.js'

const PATIENCE_MS = 60000

// A flood leaves thousands of messages to search, so the slow comparison is kept for objects.
const equals = (a, b) => (typeof b === 'object' ? isDeepStrictEqual(a, b) : a === b)

export const socketUrl = url => url.replace(/^http/, 'ws') + SOCKET_PATH

/** Tries until `attempt` neither throws nor gives something falsy. */
export async function eventually(attempt) {
  const giveUpAt = Date.now() + PATIENCE_MS
  for (; ; await sleep(50)) {
    try {
      const result = await attempt()
      if (result) return result
      throw new Error(`Never came true: ${attempt}`)
    } catch (error) {
      if (Date.now() > giveUpAt) throw error
    }
  }
}

/** A real socket to the server at `url`, closed when the test ends. */
export async function connect(t, url, options) {
  const socket = new WebSocket(socketUrl(url), options)
  const inbox = []
  const news = new EventEmitter()
  const closed = new Promise(resolve => socket.on('close', resolve))
  socket.on('error', () => {})
  socket.on('message', frame => {
    inbox.push(JSON.parse(frame))
    news.emit('news')
  })
  socket.on('close', () => news.emit('news'))
  t.after(() => socket.terminate())
  await once(socket, 'open')

  /** Takes the first message that has these fields, waiting for it if need be. */
  async function next(fields = {}) {
    const wanted = Object.entries(fields)
    const fits = message => wanted.every(([name, value]) => equals(message[name], value))
    const signal = AbortSignal.timeout(PATIENCE_MS)
    while (!inbox.some(fits)) {
      if (socket.readyState === WebSocket.CLOSED || signal.aborted) {
        throw new Error(`Wanted ${JSON.stringify(fields)}, and last got ${JSON.stringify(inbox.slice(-5))}`)
      }
      await once(news, 'news', { signal }).catch(() => {})
    }
    return inbox.splice(inbox.findIndex(fits), 1)[0]
  }

  const send = (...messages) => messages.forEach(message => socket.send(JSON.stringify(message)))
  return { socket, inbox, closed, next, send }
}

/** Opens a socket, sends the messages, and gives the client with the first `answer`. */
export async function join(t, url, messages, options) {
  const client = await connect(t, url, options)
  client.send(...[messages].flat())
  return { ...client, answer: await client.next() }
}

/** A phone that pairs as soon as the controller is there. `auth` is the message with which it would come back. */
export function pairedPhone(t, url, { id = ID, code = CODE, ...options } = {}) {
  return eventually(async () => {
    const phone = await join(t, url, { op: 'pair', id, code }, options)
    if (phone.answer.op === 'paired') return { ...phone, auth: { op: 'auth', id, token: phone.answer.token } }
    phone.socket.terminate()
    throw new Error(`Pairing gave ${phone.answer.reason}`)
  })
}

/** A scripted controller at one address and its phone at another, or the same. */
export async function pairUp(t, controllerUrl, phoneUrl = controllerUrl, id = ID) {
  const controller = await join(t, controllerUrl, hello({ id }))
  const phone = await pairedPhone(t, phoneUrl, { id })
  await controller.next({ op: 'watch' })
  return { controller, phone }
}

export async function stopGetsThrough({ phone, controller }, id) {
  phone.send(stop(id))
  await controller.next(stop(id))
  controller.send({ op: 'ack', id })
  await phone.next({ op: 'ack', id })
}
