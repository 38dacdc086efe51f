import { test as base, expect } from '@playwright/test'
import { randomBytes } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { startStandIn } from '../../controller/index.js'
import { startServer } from '../../server/index.js'
import { socketUrl } from '../../server/testing/client.js'
import { appOn } from './app.js'
import { processesUntil } from './processes.js'
import { startWire } from './wire.js'

export { expect, socketUrl }

export const WEB_DIR = path.resolve(process.env.WEB_DIR ?? 'dist/web')

// A test that cuts the network expects Chromium's own word of it.
const LOST_CONNECTION = /WebSocket (connection to .* failed|is closed before)|net::ERR_/

/** Each test has its own real server. `app` drives its page, and fails the test if the console is not clean. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  async dataDir({}, use) {
    const folder = await mkdtemp(path.join(tmpdir(), 'distillation-'))
    await use(folder)
    await rm(folder, { recursive: true, force: true })
  },

  async server({ dataDir }, use) {
    const server = await startServer({ port: 0, host: '127.0.0.1', dataDir, webDir: WEB_DIR, logLevel: 'silent' })
    await use(server)
    await server.close()
  },

  baseURL: ({ server }, use) => use(server.url),

  /** `await standIns({ speed, coreOnly, id, code })` gives a connected stand-in, with its `id` and `code`. */
  async standIns({ server, dataDir }, use) {
    const started = []
    await use(async ({ id = randomBytes(6).toString('hex').toUpperCase(), code = '123456', ...options } = {}) => {
      const standIn = await startStandIn({ server: socketUrl(server.url), id, code, speed: 10, dataDir, ...options })
      started.push(standIn)
      await standIn.connected
      return { ...standIn, id, code }
    })
    await Promise.all(started.map(standIn => standIn.close()))
  },

  standIn: async ({ standIns }, use) => use(await standIns()),

  /** A way to the server that the test can cut or stall: pair through `wire.url`. */
  async wire({ server }, use) {
    const wire = await startWire(server.url)
    await use(wire)
    wire.close()
  },

  /** The server and stand-ins as processes of their own: see processes.js. */
  // eslint-disable-next-line no-empty-pattern
  async processes({}, use) {
    const cleanups = []
    await use(processesUntil({ after: cleanup => cleanups.push(cleanup) }, WEB_DIR))
    await Promise.all(cleanups.map(cleanup => cleanup()))
  },

  /** `await apps(page)` drives any page; with no page it opens another device. */
  async apps({ browser, baseURL, viewport }, use) {
    const complaints = []
    const contexts = []
    await use(async page => {
      if (!page) contexts.push(await browser.newContext({ baseURL, viewport }))
      const driven = page ?? (await contexts.at(-1).newPage())
      driven.on('pageerror', error => complaints.push(error.stack ?? error.message))
      driven.on('console', message => {
        const isComplaint = ['error', 'warning'].includes(message.type()) && !LOST_CONNECTION.test(message.text())
        if (isComplaint) complaints.push(message.text())
      })
      return appOn(driven)
    })
    await Promise.all(contexts.map(context => context.close()))
    expect(complaints).toEqual([])
  },

  app: async ({ apps, page }, use) => use(await apps(page)),
})
