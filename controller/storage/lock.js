import { createHash } from 'node:crypto'
import { once } from 'node:events'
import fs from 'node:fs'
import net from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'

const SOCKET_PREFIXES = { linux: '\0', win32: '\\\\.\\pipe\\' }
const BSD_O_EXLOCK = 0x20

// A copy that has just been told to stop needs a moment to save.
const TRIES = 10
const RETRY_MS = 100

async function lockOnce(path) {
  const prefix = SOCKET_PREFIXES[process.platform]
  if (!prefix) {
    const descriptor = fs.openSync(path, BSD_O_EXLOCK | fs.constants.O_NONBLOCK)
    return () => fs.closeSync(descriptor)
  }
  const name = createHash('sha256').update(fs.realpathSync(path)).digest('hex')
  const server = net.createServer(socket => socket.destroy()).unref()
  await once(server.listen(`${prefix}distillation-controller-${name}`), 'listening')
  return () => server.close()
}

/**
 * Locks a file or folder against other processes. Gives the function that unlocks it, or null if another has it.
 * The kernel holds the lock, so it ends with its process however that ends, and a frozen process keeps it.
 */
export async function lock(path) {
  for (let tries = 0; tries < TRIES; tries++) {
    try {
      return await lockOnce(path)
    } catch (error) {
      if (!['EADDRINUSE', 'EAGAIN'].includes(error.code)) throw error
      await sleep(RETRY_MS)
    }
  }
  return null
}
