import { join } from 'node:path'
import WebSocket from 'ws'
import { controllerId, MAX_FRAME_BYTES, pairingCode, SOCKET_PATH } from '../protocol/messages.js'
import { checked } from './checked.js'
import { startClock } from './clock.js'
import { bootController } from './controller.js'
import { openLink } from './link/link.js'
import { createStandIn } from './standIn.js'
import { openFiles } from './storage/files.js'
import { keyIn } from './storage/key.js'
import { createRecords } from './storage/records.js'

function socketOpener(server) {
  const url = new URL(server)
  if (url.pathname === '/') url.pathname = SOCKET_PATH
  return () => new WebSocket(url, { maxPayload: MAX_FRAME_BYTES })
}

/** Starts a controller on `driver` that joins `server` and keeps its files under `dataDir`. */
export async function startController({ server, id, code, driver, dataDir, speed = 1, log = () => {} }) {
  const records = createRecords(openFiles(join(dataDir, 'controllers', id)), log)
  const hello = { id, code, key: keyIn(records) }
  let link = null
  const send = message => link?.send(message)
  const controller = bootController({ driver, records, calendarMs: Date.now, send, log, onRunStart() {} })

  const connected = new Promise((resolve, onRefused) => {
    const onWelcome = () => resolve(controller.sendStatus())
    link = openLink({
      openSocket: socketOpener(server),
      hello,
      onWelcome,
      onMessage: controller.receive,
      onRefused,
      log,
    })
  })

  const stopClock = startClock(speed, seconds => {
    let timedAllowed = true
    for (let second = 0; second < seconds; second++) {
      driver.advance?.()
      if (controller.tick(timedAllowed)) timedAllowed = false
    }
  })

  function close() {
    stopClock()
    link.close()
    controller.save()
    return driver.close()
  }

  return { connected, status: controller.status, close }
}

/**
 * Starts a stand-in that joins `server` and keeps its files under `dataDir`; without one it keeps nothing.
 * `log(text)` is told of trouble with the link or the disk.
 */
export async function startStandIn({ server, dataDir, ...options }) {
  const id = checked(controllerId, options.id)
  const code = checked(pairingCode, options.code)
  const folder = dataDir && join(dataDir, 'stand-ins', id)
  const openSocket = socketOpener(server)

  try {
    return createStandIn({ ...options, id, code, openSocket, storage: folder && openFiles(folder) })
  } catch (cause) {
    throw new Error(`The stand-in cannot start${folder ? ` from ${folder}` : ''}. ${cause.message}`, { cause })
  }
}
