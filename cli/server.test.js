import assert from 'node:assert/strict'
import fs from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { join, pairUp } from '../server/testing/client.js'
import { cli, failure, freePort, newFolder, relayProcess } from '../server/testing/processes.js'
import { CODE, error, hello, ID, KEY, OTHER_ID, SECRET, status, stop } from '../server/testing/samples.js'

test('--help names the commands and the settings', async t => {
  const run = cli(t, ['--help'])
  assert.equal(await run.exited, 0)
  for (const word of [
    'server',
    'stand-in',
    'allow',
    'release',
    '--lan',
    'NEW_CONTROLLERS',
    'PORT',
    'HOST',
    'DATA_DIR',
    'REDIS_URL',
  ]) {
    assert.ok(run.output.includes(word), word)
  }
})

test('a bad setting is named, and no secret is shown', async t => {
  const file = path.join(newFolder(), 'file')
  fs.writeFileSync(file, '')
  const noRedis = `redis://:hunter2@127.0.0.1:${await freePort()}`
  const cases = [
    [{ PORT: 'eighty' }, /PORT must be a whole number/],
    [{ PORT: '70000' }, /PORT must be a whole number/],
    [{ HOST: '192.0.2.1' }, /no such address/],
    [{ DATA_DIR: file }, /Check DATA_DIR/],
    [{ LOG_LEVEL: 'loud' }, /LOG_LEVEL must be one of/],
    [{ NEW_CONTROLLERS: 'yes' }, /NEW_CONTROLLERS must be one of home, allowed, anyone/],
    [{ TRUST_PROXY: 'everyone' }, /TRUST_PROXY takes/],
    [{ SERVER_SECRET: 'hunter2' }, /SERVER_SECRET must have at least/],
    [{ REDIS_URL: 'hunter2' }, /REDIS_URL must look like/],
    [{ REDIS_URL: noRedis }, /needs a SERVER_SECRET/],
    [{ REDIS_URL: noRedis, SERVER_SECRET: SECRET }, /Cannot use Redis at 127.0.0.1/],
  ]
  for (const [env, message] of cases) {
    const output = await failure(t, ['server'], env)
    assert.match(output, message)
    assert.doesNotMatch(output, /hunter2/)
  }
})

test('it listens on loopback, and a busy port is explained', async t => {
  const { url, port } = await relayProcess(t)
  assert.equal(url, `http://127.0.0.1:${port}`)
  assert.match(await failure(t, ['server'], { PORT: port }), /the port is in use/)
})

test('a signal stops it cleanly, and its log is JSON that gives nothing away', async t => {
  const relay = await relayProcess(t, { LOG_LEVEL: 'debug' })
  const { controller, phone } = await pairUp(t, relay.url)
  controller.send(status())
  await phone.next({ op: 'status' })
  assert.equal(await relay.kill('SIGTERM'), 0)
  assert.deepEqual([await controller.closed, await phone.closed], [1001, 1001])
  assert.equal(JSON.parse(`[${relay.output.trim().split('\n')}]`).at(-1).msg, 'Stopped')
  for (const text of [CODE, KEY, phone.auth.token, '78.4375']) assert.ok(!relay.output.includes(text), text)
})

test('pairings survive a kill, in files that only their owner can read', async t => {
  const DATA_DIR = path.join(newFolder(), 'data')
  const first = await relayProcess(t, { DATA_DIR })
  const { phone } = await pairUp(t, first.url)
  await first.kill()

  const { url } = await relayProcess(t, { DATA_DIR })
  assert.deepEqual((await join(t, url, phone.auth)).answer, { op: 'authed', online: false })
  assert.equal((await join(t, url, hello({ key: 'x'.repeat(32) }))).answer.reason, 'id_taken')
  const modeOf = name => fs.statSync(path.join(DATA_DIR, name)).mode & 0o777
  assert.deepEqual([modeOf('.'), modeOf('secret')], [0o700, 0o600])
  const records = fs.readFileSync(path.join(DATA_DIR, 'pairings.mdb'), 'latin1')
  for (const text of [CODE, KEY, phone.auth.token]) assert.ok(!records.includes(text), text)
})

test('a lost secret stops the start, where carrying on would unpair every phone', async t => {
  const DATA_DIR = newFolder()
  await (await relayProcess(t, { DATA_DIR })).kill()
  fs.rmSync(path.join(DATA_DIR, 'secret'))
  assert.match(await failure(t, ['server'], { DATA_DIR }), /another secret/)
})

test('release frees one ID under a running server', async t => {
  const DATA_DIR = newFolder()
  const { url } = await relayProcess(t, { DATA_DIR })
  const [released, kept] = [await pairUp(t, url), await pairUp(t, url, url, OTHER_ID)]
  assert.equal(await cli(t, ['release', 'a1:b2:c3:d4:e5:f6'], { DATA_DIR }).exited, 0)
  await Promise.all([released.phone.next(error('bad_token')), released.controller.closed])
  assert.match(await failure(t, ['release', ID], { DATA_DIR }), /no record of A1B2C3D4E5F6/)
  assert.match(await failure(t, ['release', 'A1'], { DATA_DIR }), /12 characters/)

  assert.equal((await join(t, url, hello({ key: 'x'.repeat(32) }))).answer.op, 'welcome')
  kept.phone.send(stop('s'))
  await kept.controller.next(stop('s'))
})
