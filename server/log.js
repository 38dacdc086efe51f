import fs from 'node:fs'
import { pino } from 'pino'

const MAX_UNWRITTEN_BYTES = 256 * 1024
const RETRY_MS = 1000

/**
 * JSON lines on standard output. While that is full or blocked, lines wait up to a bound and are then dropped. Pino's
 * own destination would retry a failed write on the main thread, and so halt the relay.
 */
export function createLog(level) {
  const unwritten = []
  let unwrittenBytes = 0

  function flush() {
    const chunk = Buffer.concat(unwritten.splice(0))
    fs.write(process.stdout.fd, chunk, (error, count) => {
      const written = error ? 0 : count
      unwrittenBytes -= written
      if (written < chunk.length) unwritten.unshift(chunk.subarray(written))
      if (error) setTimeout(flush, RETRY_MS).unref()
      else if (unwrittenBytes > 0) flush()
    })
  }

  function write(line) {
    if (unwrittenBytes > MAX_UNWRITTEN_BYTES) return
    const wasIdle = unwrittenBytes === 0
    const bytes = Buffer.from(line)
    unwritten.push(bytes)
    unwrittenBytes += bytes.length
    if (wasIdle) flush()
  }

  return pino({ level, base: null, timestamp: pino.stdTimeFunctions.isoTime }, { write })
}
