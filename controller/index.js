import { join } from 'node:path'
import WebSocket from 'ws'
import { controllerId, MAX_FRAME_BYTES, pairingCode, SOCKET_PATH } from '../protocol/messages.js'
import { simulatedCalendar, systemCalendar } from './calendar.js'
import { checked } from './checked.js'
import { startRealClock, startSimulatedClock } from './clock.js'
import { bootController } from './controller.js'
import { createStandIn } from './standIn.js'
import { openFolder } from './storage/folder.js'
import { lock } from './storage/lock.js'
import { openStore } from './storage/store.js'

function linkOptions({ server, id, code }) {
  const url = new URL(server)
  if (url.pathname === '/') url.pathname = SOCKET_PATH
  return {
    id: checked(controllerId, id),
    code: checked(pairingCode, code),
    openSocket: () => new WebSocket(url, { maxPayload: MAX_FRAME_BYTES }),
  }
}

/** Gives what `start(folder)` does, with the folder locked until its `close()`. */
async function startInFolder(path, start) {
  let unlock
  try {
    const folder = openFolder(path)
    unlock = await lock(path)
    if (!unlock) throw new Error('Another copy is already running on that folder. Stop it first.')
    const started = await start(folder)
    let closing
    return { ...started, close: () => (closing ??= started.close().finally(unlock)) }
  } catch (cause) {
    unlock?.()
    throw new Error(`The controller in ${path} cannot start. ${cause.message}`, { cause })
  }
}

/**
 * Starts a controller that joins `server` and keeps its files under `dataDir`. `openDriver()` is called only once no
 * other copy can be working the hardware. `log(text)` is told of trouble, and `onTick()` that the clock runs.
 */
export async function startController({ openDriver, dataDir, speed, onRunStart, onTick, log = () => {}, ...options }) {
  const link = linkOptions(options)

  return startInFolder(join(dataDir, 'controllers', link.id), async folder => {
    const store = openStore(folder, log)
    const driver = await openDriver()
    if (speed !== undefined && !driver.advance) {
      await driver.close()
      throw new Error('--speed is only for a simulation, and this driver has no advance().')
    }

    const calendar = driver.advance ? simulatedCalendar(systemCalendar()) : systemCalendar()
    const controller = bootController({ ...link, driver, store, calendar, onRunStart, log })

    function tick(seconds) {
      controller.tick(seconds)
      onTick?.()
    }
    const { connected, status, miss, fail } = controller
    const stopClock = driver.advance ? startSimulatedClock(speed ?? 1, tick) : startRealClock({ tick, miss })

    async function close() {
      stopClock()
      try {
        controller.close()
        await driver.close()
      } finally {
        await store.close()
      }
    }

    return { connected, status, fail, close }
  })
}

/** Starts the same controller on a simulated still. Without a `dataDir` it keeps nothing. */
export async function startStandIn({ dataDir, ...options }) {
  const link = linkOptions(options)
  const start = folder => createStandIn({ ...options, ...link, folder })
  return dataDir ? startInFolder(join(dataDir, 'stand-ins', link.id), start) : start()
}
