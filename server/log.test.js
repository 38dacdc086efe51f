import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { eventually, pairUp, stopGetsThrough } from './testing/client.js'
import { cli, freePort, newFolder } from './testing/processes.js'

const ON_LINUX = { skip: process.platform !== 'linux', timeout: 120000 }

async function relayingWithLogTo(t, LOG_FILE) {
  const PORT = await freePort()
  const relay = cli(t, ['server'], { PORT, LOG_FILE }, ['sh', '-c', 'exec "$@" >"$LOG_FILE" 2>&1', '-'])
  const pairing = await eventually(() => pairUp(t, `http://127.0.0.1:${PORT}`))
  await stopGetsThrough(pairing, 's')
  return relay
}

/** A named pipe that is full, and the end from which it can be read. */
function fullPipe(t) {
  const file = path.join(newFolder(), 'pipe')
  execFileSync('mkfifo', [file])
  const fd = fs.openSync(file, fs.constants.O_RDWR | fs.constants.O_NONBLOCK)
  t.after(() => fs.closeSync(fd))
  assert.throws(() => fs.writeFileSync(fd, Buffer.alloc(2e6)), /EAGAIN/)
  return { file, fd }
}

test("with the log's disk full, a stop passes and a signal ends the server", ON_LINUX, async t => {
  const relay = await relayingWithLogTo(t, '/dev/full')
  assert.equal(await relay.kill('SIGTERM'), 0)
})

test('the same holds when nobody reads the log', ON_LINUX, async t => {
  const relay = await relayingWithLogTo(t, fullPipe(t).file)
  assert.equal(await relay.kill('SIGTERM'), 0)
})

test('the lines that waited are written, in order, once there is room', ON_LINUX, async t => {
  const { file, fd } = fullPipe(t)
  await relayingWithLogTo(t, file)
  const chunk = Buffer.alloc(2e6)
  let text = ''
  await eventually(() => {
    text += chunk.toString('utf8', 0, fs.readSync(fd, chunk))
    return /Listening.*\n.*ID claimed.*\n.*Phone paired/s.test(text)
  })
})
