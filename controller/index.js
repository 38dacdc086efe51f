import { join } from 'node:path'
import WebSocket from 'ws'
import { controllerId, MAX_FRAME_BYTES, pairingCode, SOCKET_PATH } from '../protocol/messages.js'
import { checked } from './faults.js'
import { openFiles } from './memory/files.js'
import { createStandIn } from './standIn.js'

/**
 * Starts a stand-in that joins `server` and keeps its files under `dataDir`; without one it keeps nothing.
 * `say(text)` is told of trouble with the link or the disk.
 */
export async function startStandIn({ server, dataDir, ...options }) {
  const id = checked(controllerId, options.id)
  const code = checked(pairingCode, options.code)
  const url = new URL(server)
  if (url.pathname === '/') url.pathname = SOCKET_PATH

  const folder = dataDir && join(dataDir, 'stand-ins', id)
  const openSocket = () => new WebSocket(url, { maxPayload: MAX_FRAME_BYTES })

  try {
    return createStandIn({ ...options, id, code, openSocket, storage: folder && openFiles(folder) })
  } catch (cause) {
    throw new Error(`The stand-in cannot start${folder ? ` from ${folder}` : ''}. ${cause.message}`, { cause })
  }
}
