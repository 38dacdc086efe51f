import assert from 'node:assert/strict'
import { test } from 'node:test'
import { join, pairedPhone, stopGetsThrough } from './testing/client.js'
import { cli, failure, newFolder, relayProcess } from './testing/processes.js'
import { error, hello, ID, numberedId, OTHER_ID, pair, status } from './testing/samples.js'

const from = address => ({ 'X-Forwarded-For': address })
const OUTSIDE = { headers: from('203.0.113.7') }

let ids = 0

async function isTaken(t, url, headers) {
  const { answer } = await join(t, url, hello({ id: numberedId(++ids) }), { headers })
  if (answer.op !== 'welcome') assert.equal(answer.reason, 'not_allowed')
  return answer.op === 'welcome'
}

test('a new controller is taken only from a home address', async t => {
  const { url } = await relayProcess(t, { TRUST_PROXY: 'loopback' })
  assert.equal(await isTaken(t, url, {}), true)
  for (const address of ['192.168.1.9', '10.0.0.9', '172.16.0.9', '::ffff:192.168.1.9', 'fd00::9', 'fe80::9']) {
    assert.equal(await isTaken(t, url, from(address)), true, address)
  }
  const outside = ['203.0.113.7', '100.64.0.9', '172.32.0.9', '2001:db8::9', '::ffff:203.0.113.7', 'nonsense', '']
  const [pretended, secondProxy] = ['192.168.1.9, 203.0.113.7', '203.0.113.7, 10.0.0.2']
  for (const address of [...outside, pretended, secondProxy]) {
    assert.equal(await isTaken(t, url, from(address)), false, address)
  }
})

test('a client of an untrusted proxy is not at home, wherever the proxy says that it is', async t => {
  const { url } = await relayProcess(t)
  for (const name of ['X-Forwarded-For', 'X-Forwarded-Proto', 'Forwarded', 'X-Real-IP', 'Via', 'CF-Connecting-IP']) {
    assert.equal(await isTaken(t, url, { [name]: '192.168.1.9' }), false, name)
  }
})

test('a setting opens a public relay, or shuts out the home network too', async t => {
  const open = await relayProcess(t, { NEW_CONTROLLERS: 'Anyone' })
  assert.equal(await isTaken(t, open.url, OUTSIDE.headers), true)
  const strict = await relayProcess(t, { NEW_CONTROLLERS: 'allowed' })
  assert.equal(await isTaken(t, strict.url, {}), false)
})

test('one command lets one ID in from outside, until it is released', async t => {
  const env = { DATA_DIR: newFolder(), TRUST_PROXY: 'loopback' }
  const relay = await relayProcess(t, env)
  const { url } = relay
  const refused = await join(t, url, hello(), OUTSIDE)
  assert.match(refused.answer.detail, /distillation-controller allow A1B2C3D4E5F6/)
  assert.equal(await refused.closed, 1008)
  assert.deepEqual((await join(t, url, pair(), OUTSIDE)).answer, error('no_answer'))
  await relay.printed(/A1B2C3D4E5F6.*has not been allowed/)

  assert.match(await failure(t, ['allow', ID], { DATA_DIR: `${env.DATA_DIR}-mistyped` }), /There is no folder/)
  assert.equal(await cli(t, ['allow', 'a1:b2:c3:d4:e5:f6'], env).exited, 0)
  const controller = await join(t, url, hello(), OUTSIDE)
  await stopGetsThrough({ controller, phone: await pairedPhone(t, url, OUTSIDE) }, 's')
  assert.equal((await join(t, url, hello({ id: OTHER_ID }), OUTSIDE)).answer.reason, 'not_allowed')

  assert.equal(await cli(t, ['release', ID], env).exited, 0)
  await controller.next(error('released'))
  assert.equal((await join(t, url, hello(), OUTSIDE)).answer.reason, 'not_allowed')
})

test('a known ID joins and changes its code from anywhere, and allowing it frees nothing', async t => {
  const env = { DATA_DIR: newFolder() }
  const { url } = await relayProcess(t, env)
  await join(t, url, hello())
  assert.equal((await join(t, url, hello(), OUTSIDE)).answer.op, 'welcome')
  assert.equal((await join(t, url, hello({ code: '999999' }), OUTSIDE)).answer.op, 'welcome')

  assert.equal(await cli(t, ['allow', ID], env).exited, 0)
  const { answer } = await join(t, url, [hello({ key: 'x'.repeat(32) }), status()])
  assert.equal(answer.reason, 'id_taken')
  assert.match(answer.detail, /another controller's key.*distillation-controller release A1B2C3D4E5F6/)
})
