import assert from 'node:assert/strict'
import { execFileSync, spawnSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { join, pairedPhone, pairUp, stopGetsThrough } from './testing/client.js'
import { cli, failure, needing, newFolder, relayProcess } from './testing/processes.js'
import { error, hello, ID, numberedId, OTHER_ID, SECRET, stop, times } from './testing/samples.js'

const PAGE = 4096
const STORED_BY_1_0_0 = new URL('testing/stored-1.0.0/', import.meta.url)

function copyOf(folder) {
  const copy = newFolder()
  fs.cpSync(folder, copy, { recursive: true })
  return copy
}

/** What release 1.0.0's server stored for two controllers, and how the first one's phone would come back. */
function from1_0_0() {
  const auth = JSON.parse(fs.readFileSync(new URL('auth.json', STORED_BY_1_0_0), 'utf8'))
  return { DATA_DIR: copyOf(STORED_BY_1_0_0), auth }
}

test("release 1.0.0's records open whole, and its tokens are good until the code changes", async t => {
  const { DATA_DIR, auth } = from1_0_0()
  const { url } = await relayProcess(t, { DATA_DIR, NEW_CONTROLLERS: 'allowed' })
  assert.equal((await join(t, url, hello({ key: 'x'.repeat(32) }))).answer.reason, 'id_taken')
  assert.equal((await join(t, url, hello({ id: OTHER_ID }))).answer.op, 'welcome')
  const controller = await join(t, url, hello())
  const phone = await join(t, url, auth)
  await stopGetsThrough({ controller, phone }, 's')
  assert.equal((await pairedPhone(t, url)).auth.token, auth.token)

  await join(t, url, hello({ code: '999999' }))
  await phone.next(error('bad_token'))
  assert.deepEqual((await join(t, url, auth)).answer, error('bad_token'))
})

async function pairedNow(t, env) {
  const DATA_DIR = newFolder()
  const relay = await relayProcess(t, { DATA_DIR, ...env })
  const { phone } = await pairUp(t, relay.url)
  await relay.kill()
  return { DATA_DIR, auth: phone.auth }
}

for (const [name, pairing, env] of [
  ['another secret', pairedNow, {}],
  ['the same secret', pairedNow, { SERVER_SECRET: SECRET }],
  ['tokens from 1.0.0', from1_0_0, {}],
]) {
  test(`a start on an empty folder revokes nobody and spoils nothing: ${name}`, async t => {
    const { DATA_DIR, auth } = await pairing(t, env)
    const wrong = await relayProcess(t, env)
    assert.deepEqual((await join(t, wrong.url, auth)).answer, error('unknown_id'))
    assert.equal((await join(t, wrong.url, hello())).answer.op, 'welcome')
    assert.deepEqual((await join(t, wrong.url, [auth, stop('s')])).answer, error('unknown_id'))
    await wrong.kill()

    const { url } = await relayProcess(t, { DATA_DIR, ...env })
    await stopGetsThrough({ controller: await join(t, url, hello()), phone: await join(t, url, auth) }, 's')
  })
}

test('damaged records are named with the mend, and left as they are', async t => {
  const good = newFolder()
  const relay = await relayProcess(t, { DATA_DIR: good })
  await Promise.all(times(150, number => join(t, relay.url, hello({ id: numberedId(number) }))))
  await relay.kill('SIGTERM')

  const damages = {
    empty: bytes => bytes.subarray(0, 0),
    'cut in its header': bytes => bytes.subarray(0, 100),
    'cut after its header': bytes => bytes.subarray(0, 2 * PAGE),
    'cut by a byte': bytes => bytes.subarray(0, -1),
    zeroed: bytes => bytes.fill(0),
    'zeroed after its header': bytes => bytes.fill(0, 2 * PAGE),
    'zeroed where one record is'(bytes) {
      const pages = times(bytes.length / PAGE, number => bytes.subarray(number * PAGE, (number + 1) * PAGE))
      for (const page of pages) if (page.includes(numberedId(75))) page.fill(0)
      return bytes
    },
  }
  for (const [name, damage] of Object.entries(damages)) {
    const DATA_DIR = copyOf(good)
    const file = path.join(DATA_DIR, 'pairings.mdb')
    const damaged = damage(fs.readFileSync(file))
    fs.writeFileSync(file, damaged)
    const output = await failure(t, ['server'], { DATA_DIR })
    assert.ok(output.includes(file) && output.includes('Restore it from a backup'), `${name}: ${output}`)
    assert.ok(fs.readFileSync(file).equals(damaged), name)
  }
})

test('of two servers on one folder the second refuses, and the commands still work beside the first', async t => {
  const env = { DATA_DIR: newFolder() }
  const starts = await Promise.allSettled([relayProcess(t, env), relayProcess(t, env)])
  assert.deepEqual(starts.map(({ status }) => status).sort(), ['fulfilled', 'rejected'])
  const { url, child } = starts.find(({ value }) => value).value
  const pairing = await pairUp(t, url)
  const output = await failure(t, ['server'], env)
  assert.ok(output.includes(`Another server (process ${child.pid}) is already using ${env.DATA_DIR}`), output)
  await stopGetsThrough(pairing, 's')
  assert.equal(await cli(t, ['release', ID], env).exited, 0)
  await pairing.controller.next(error('released'))
})

async function onlyNewControllersSuffer(t, url, { fill, free }) {
  const { phone } = await pairUp(t, url)
  fill()
  assert.equal((await join(t, url, hello({ id: OTHER_ID }))).answer.reason, 'unavailable')
  const controller = await join(t, url, hello())
  await stopGetsThrough({ controller, phone }, 'paired before')
  await stopGetsThrough({ controller, phone: await pairedPhone(t, url) }, 'paired meanwhile')
  free()
  assert.equal((await join(t, url, hello({ id: OTHER_ID }))).answer.op, 'welcome')
}

const ON_A_SMALL_DISK = ['unshare', '-rm', 'sh', '-c', 'mount -t tmpfs -o size=512k none "$DATA_DIR" && exec "$@"', '-']
const cannotMount = spawnSync('unshare', ['-rm', 'true']).status !== 0 && 'needs Linux user namespaces'

test('on a full disk a new controller is refused, and the rest go on', { skip: cannotMount }, async t => {
  const DATA_DIR = newFolder()
  const relay = await relayProcess(t, { DATA_DIR }, ON_A_SMALL_DISK)
  const filler = `/proc/${relay.child.pid}/root${DATA_DIR}/filler`
  await onlyNewControllersSuffer(t, relay.url, {
    fill: () => assert.throws(() => fs.writeFileSync(filler, Buffer.alloc(1e6)), /ENOSPC/),
    free: () => fs.rmSync(filler),
  })
  await relay.printed(/is full/)
})

test('the same holds when a write fails although there seemed to be space', needing('prlimit'), async t => {
  const { url, child } = await relayProcess(t)
  const limitFilesTo = size => execFileSync('prlimit', ['--pid', String(child.pid), `--fsize=${size}:`])
  await onlyNewControllersSuffer(t, url, { fill: () => limitFilesTo(2 * PAGE), free: () => limitFilesTo('unlimited') })
})
