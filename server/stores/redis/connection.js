import { EventEmitter, once } from 'node:events'
import { Redis } from 'ioredis'
import { SetupError } from '../../setupError.js'

const PING_EVERY_MS = 5000

const OPTIONS = {
  // Nothing waits for Redis to come back, or a command could reach its controller long after it was sent.
  enableOfflineQueue: false,
  autoResendUnfulfilledCommands: false,
  maxRetriesPerRequest: 0,
  autoResubscribe: false,
  connectTimeout: 3000,
  socketTimeout: 3000,
  disconnectTimeout: 500,
  retryStrategy: tries => Math.min(100 * tries, 500),
}

export const PREFIX = 'distillation:'

/** Redis's two connections, one for commands and one to listen on, which go `up` and `down` as one. */
export class RedisConnection extends EventEmitter {
  up = false
  #wasUp = false
  #channels = []

  constructor(url, log) {
    super()
    this.log = log
    this.where = new URL(url).host
    this.commands = new Redis(url, OPTIONS)
    this.listener = new Redis(url, OPTIONS)
    this.clients = [this.commands, this.listener]
    for (const client of this.clients) {
      client.on('error', error => this.emit('trouble', error))
      client.on('ready', () => this.#onReady().catch(error => this.emit('trouble', error)))
      client.on('close', () => this.#onClose())
    }
    // Only a command can time out, so a connection that has died silently needs one now and then.
    this.pings = setInterval(() => this.clients.forEach(client => client.ping().catch(() => {})), PING_EVERY_MS)
  }

  /** Listens on a channel again after every reconnect. Call it before `opened`. */
  alwaysListenOn(channel) {
    this.#channels.push(channel)
  }

  async opened() {
    const [error] = await Promise.race([once(this, 'up'), once(this, 'trouble')])
    if (!error) return
    this.close()
    throw new SetupError(`Cannot use Redis at ${this.where} (${error.message}). Check REDIS_URL.`)
  }

  async close() {
    clearInterval(this.pings)
    this.up = false
    for (const client of this.clients) client.disconnect()
  }

  async #onReady() {
    if (!this.clients.every(client => client.status === 'ready')) return
    await this.listener.subscribe(...this.#channels)
    if (this.#wasUp) this.log.info('Redis is back')
    this.#wasUp = true
    this.up = true
    this.emit('up')
  }

  #onClose() {
    if (!this.up) return
    this.up = false
    this.log.warn('Redis is away. Only sockets on this relay reach each other')
    for (const client of this.clients) if (client.status === 'ready') client.disconnect(true)
    this.emit('down')
  }
}
