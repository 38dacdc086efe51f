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
export class RedisLink extends EventEmitter {
  up = false
  /** When this relay last came back to a Redis that had only just restarted. */
  restartSeenAt = -Infinity
  #runId = null
  #channels = []

  constructor(url, log) {
    super()
    this.log = log
    this.where = new URL(url).host
    this.clients = [new Redis(url, OPTIONS), new Redis(url, OPTIONS)]
    ;[this.commands, this.listener] = this.clients
    for (const client of this.clients) {
      client.on('error', error => this.emit('trouble', error))
      client.on('ready', () => this.#rise().catch(error => this.emit('trouble', error)))
      client.on('close', () => this.#fall())
    }
    // Only a command can time out, so a connection that has died silently needs one now and then.
    this.pings = setInterval(() => this.clients.forEach(client => client.ping().catch(() => {})), PING_EVERY_MS)
  }

  /** Listens on a channel for as long as the link lives. Call it before `opened`. */
  always(channel) {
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

  async #rise() {
    if (!this.clients.every(client => client.status === 'ready')) return
    const [info] = await Promise.all([this.commands.info('server'), this.listener.subscribe(...this.#channels)])
    const field = name => new RegExp(`^${name}:(\\w+)`, 'm').exec(info)?.[1]
    if (this.#runId !== null) {
      this.log.info('Redis is back')
      if (this.#runId !== field('run_id') && field('uptime_in_seconds') < 30) this.restartSeenAt = performance.now()
    }
    this.#runId = field('run_id')
    this.up = true
    this.emit('up')
  }

  #fall() {
    if (!this.up) return
    this.up = false
    this.log.warn('Redis is away. Only sockets on this relay reach each other')
    for (const client of this.clients) if (client.status === 'ready') client.disconnect(true)
    this.emit('down')
  }
}
