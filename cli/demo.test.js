import assert from 'node:assert/strict'
import { test } from 'node:test'
import { join, pairedPhone } from '../server/testing/client.js'
import { cli, newFolder, relayProcess } from '../server/testing/processes.js'
import { CODE, ID, stop } from '../server/testing/samples.js'

async function demo(t, DATA_DIR) {
  const run = cli(t, [], { DATA_DIR })
  const [, url, id, code] = await run.printed(/Address: +(\S+)\nController ID: (\w{12})\nPairing code: +(\d{6})\n/)
  return Object.assign(run, { url, id, code })
}

test('with no arguments it runs a stand-in that pairs by the printed ID and code, and takes typed faults', async t => {
  const run = await demo(t, newFolder())
  const phone = await pairedPhone(t, run.url, { id: run.id, code: run.code })
  await phone.next({ op: 'status', state: 'idle' })
  run.child.stdin.write('leak\n')
  await phone.next({ op: 'alarm', kind: 'leak' })
  assert.equal(await run.kill('SIGINT'), 0)
})

test('it prints a link with the code in its fragment, and a QR code', async t => {
  const run = await demo(t, newFolder())
  const [, link] = await run.printed(/Pairing link: +(\S+)\n\n█{30,}\n/)
  assert.equal(link, `${run.url}/add#id=${run.id}&code=${run.code}`)
})

test('the ID, code and pairings last from one start to the next, and differ between installs', async t => {
  const folder = newFolder()
  const [first, elsewhere] = await Promise.all([demo(t, folder), demo(t, newFolder())])
  const { auth } = await pairedPhone(t, first.url, { id: first.id, code: first.code })
  await first.kill()
  const second = await demo(t, folder)
  assert.deepEqual([second.id, second.code], [first.id, first.code])
  assert.notEqual(elsewhere.id, first.id)
  assert.deepEqual((await join(t, second.url, auth)).answer, { op: 'authed', online: true })
})

test('after a clean shutdown a stand-in comes back by itself, and its phone can stop it', async t => {
  const DATA_DIR = newFolder()
  const first = await relayProcess(t, { DATA_DIR })
  cli(t, ['stand-in', '--server', first.url, '--id', ID, '--code', CODE])
  const { auth } = await pairedPhone(t, first.url)
  assert.equal(await first.kill('SIGTERM'), 0)

  const { url } = await relayProcess(t, { DATA_DIR, PORT: first.port })
  const phone = await join(t, url, auth)
  await phone.next({ op: 'status' })
  phone.send(stop('s'))
  await phone.next({ op: 'status', state: 'emergency' })
})
