import { once } from 'node:events'
import http from 'node:http'
import { isIPv6 } from 'node:net'
import { fileURLToPath } from 'node:url'
import { createClientReader } from './http/clientAddress.js'
import { acceptSockets } from './http/sockets.js'
import { createWebHandler, isBuilt, NOT_BUILT } from './http/web.js'
import { LIMITS } from './limits.js'
import { createLog } from './log.js'
import { createRelay } from './relay/index.js'
import { secretFor } from './secret.js'
import { SetupError } from './setupError.js'
import { openStore } from './stores/index.js'

const BUILT_WEB_DIR = fileURLToPath(new URL('../dist/web', import.meta.url))

// Room for every client coming back at once; the kernel cuts it down to its own `somaxconn`.
const BACKLOG = 65535
const SLOW_REQUESTS = { headersTimeout: 15000, requestTimeout: 15000, connectionsCheckingInterval: 5000 }

const LISTEN_ADVICE = {
  EADDRINUSE: 'the port is in use. Stop the other program, or choose another PORT',
  EACCES: 'this user may not open that port. Choose a PORT above 1023',
  EADDRNOTAVAIL: 'this machine has no such address. Check HOST',
}

/** An address that this machine can open, which "every interface" is not. */
function urlOf(host, port) {
  const name = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host
  return `http://${isIPv6(name) ? `[${name}]` : name}:${port}`
}

/** Starts the relay and the web interface on one port. `limits` overrides some of `LIMITS`. */
export async function startServer(settings) {
  const { port = 8080, host = '127.0.0.1', dataDir, redisUrl, secret, logLevel = 'info' } = settings
  const webDir = settings.webDir ?? (process.env.WEB_DIR || BUILT_WEB_DIR)
  const limits = { ...LIMITS, ...settings.limits }
  const log = createLog(logLevel)
  const clientOf = createClientReader(settings)
  if (redisUrl && !secret) throw new SetupError('REDIS_URL needs a SERVER_SECRET, the same on every relay.')

  const { store, bus } = await openStore({ dataDir, redisUrl, log, forServer: true })
  const server = http.createServer(SLOW_REQUESTS, createWebHandler({ webDir, storeReachable: store.reachable }))
  let relay, closing

  async function shutDown() {
    const closed = new Promise(resolve => server.close(resolve))
    server.closeAllConnections()
    relay?.close()
    await closed
    await store.close()
  }

  try {
    relay = createRelay({ store, bus, secret: await secretFor(store, { dataDir, secret }), limits, log })
    acceptSockets(server, { relay, clientOf, limits, log })
    await listen(server, host, port)
  } catch (error) {
    await shutDown()
    throw error
  }
  server.on('error', error => log.error({ cause: error.message }, 'Could not accept a connection'))

  const url = urlOf(host, server.address().port)
  log.info({ url, host, store: redisUrl ? 'redis' : dataDir }, 'Listening')
  if (!isBuilt(webDir)) log.warn(NOT_BUILT)

  function close() {
    closing ??= shutDown().then(() => log.info('Stopped'))
    return closing
  }
  return { port: server.address().port, url, close }
}

async function listen(server, host, port) {
  try {
    await once(server.listen({ host, port, backlog: BACKLOG }), 'listening')
  } catch (error) {
    const advice = LISTEN_ADVICE[error.code] ?? `${error.message}. Check HOST and PORT`
    throw new SetupError(`Cannot listen on ${host}:${port}: ${advice}.`)
  }
}
