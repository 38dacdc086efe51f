import { randomBytes } from 'node:crypto'
import { PREFIX } from './connection.js'

const BUS = `${PREFIX}bus:1:`
const roomChannel = id => `${BUS}room:${id}`
const inboxOf = relay => `${BUS}relay:${relay}`

/** Messages between relays over pub/sub. While Redis is away they are dropped, never queued. */
export function createRedisBus(connection, log) {
  const name = randomBytes(6).toString('hex')
  connection.alwaysListenOn(inboxOf(name))

  const attempt = async (command, otherwise) => (connection.up ? command().catch(() => otherwise) : otherwise)
  const publish = (channel, message) =>
    attempt(() => connection.commands.publish(channel, JSON.stringify([name, message])), 0)

  return {
    subscribe: id => attempt(() => connection.listener.subscribe(roomChannel(id))),
    unsubscribe: id => attempt(() => connection.listener.unsubscribe(roomChannel(id))),
    /** To every relay that follows the room. Resolves to how many others that was. */
    publish: async (id, message) => (await publish(roomChannel(id), message)) - 1,
    send: (relay, message) => publish(inboxOf(relay), message),

    listen({ message, up, down }) {
      connection.on('up', up).on('down', down)
      connection.listener.on('message', (channel, text) => {
        if (!channel.startsWith(BUS)) return
        try {
          const [from, body] = JSON.parse(text)
          if (from !== name) message(from, body)
        } catch (error) {
          // Not the message: a JSON error quotes what it could not read.
          log.warn({ cause: error.name }, 'Ignored a message from Redis')
        }
      })
    },
  }
}
