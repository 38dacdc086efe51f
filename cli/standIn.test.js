import assert from 'node:assert/strict'
import fs from 'node:fs'
import path from 'node:path'
import test from 'node:test'
import { startStandIn } from '../controller/index.js'
import { CODE, ID } from '../controller/testing/standIn.js'
import { DEFAULT_PROGRAMS } from '../protocol/programs.js'
import { eventually, pairedPhone, socketUrl } from '../server/testing/client.js'
import { cli, newFolder, serve } from '../server/testing/processes.js'

const WASH = { runId: 'wash', mode: 'distillation', program: DEFAULT_PROGRAMS.distillation }

const command = (name, args, id = name) => ({ op: 'cmd', id, name, args })
const phoneOf = (t, server) => pairedPhone(t, server.url, { id: ID, code: CODE })

function standInProcess(t, server, DATA_DIR, ...more) {
  return cli(t, ['stand-in', '--server', socketUrl(server.url), '--id', ID, '--code', CODE, ...more], { DATA_DIR })
}

test('a killed stand-in comes back with its key, settings and log, and the run cut short', async t => {
  const [server, folder] = [await serve(t), newFolder()]
  const first = standInProcess(t, server, folder, '--speed', '20', '--id', 'a1:b2:c3:d4:e5:f6')
  first.child.stdin.end()
  const phone = await phoneOf(t, server)
  phone.send(command('start_run', WASH))
  await eventually(() => phone.inbox.some(({ run }) => run?.elapsedS >= 10))
  phone.send(command('set_settings', { heaterPowerW: 2000 }))
  await phone.next({ op: 'ack', id: 'set_settings' })
  await first.kill()

  const second = standInProcess(t, server, folder)
  const { powerPct, run, settings } = await phone.next({ state: 'stopped' })
  assert.deepEqual([powerPct, run.id, run.endReason, settings.heaterPowerW], [0, 'wash', 'connection_lost', 2000])
  phone.send(command('get_history', { runId: 'wash' }))
  const { page } = await phone.next({ op: 'history' })
  assert.deepEqual(
    page.readings.slice(0, 3).map(([atS]) => atS),
    [0, 5, 10],
  )
  assert.equal(fs.statSync(path.join(folder, 'stand-ins', ID, 'key.json')).mode & 0o777, 0o600)

  second.child.stdin.write('leak\n')
  await phone.next({ op: 'alarm', kind: 'leak' })
  assert.equal(await second.kill('SIGINT'), 0)
})

test('an ID under another key is explained', async t => {
  const [server, folder] = [await serve(t), newFolder()]
  await standInProcess(t, server, newFolder()).printed(/is online/)
  const stranger = standInProcess(t, server, folder)
  assert.equal(await stranger.exited, 1)
  assert.match(stranger.output, /knows ID A1B2C3D4E5F6 under another controller's key/)
})

test('a bad option is named', async t => {
  const server = await serve(t)
  const cases = [
    ['--id', 'A1B2', /12 characters/],
    ['--code', '12345', /6 digits/],
    ['--speed', '0', /from 1 to 10000/],
    ['--speed', '1,000', /from 1 to 10000/],
    ['--server', 'localhost:8080', /looks like ws:/],
  ]
  for (const [flag, value, message] of cases) {
    const run = standInProcess(t, server, newFolder(), flag, value)
    assert.equal(await run.exited, 1)
    assert.match(run.output, message)
  }
})

test('it outlasts a restart of the server, and obeys a stop behind hundreds of commands', async t => {
  const dataDir = newFolder()
  const server = await serve(t, { dataDir })
  const standIn = await startStandIn({ server: server.url, id: ID, code: CODE, speed: 1000, dataDir: newFolder() })
  t.after(standIn.close)
  await standIn.connected
  await server.close()

  const phone = await phoneOf(t, await serve(t, { dataDir, port: server.port }))
  for (let count = 0; count < 400; count++) phone.send(command('set_power', { pct: 1 + (count % 9) }, `${count}`))
  phone.send(command('emergency_stop'))
  await phone.next({ op: 'ack', id: 'emergency_stop' })
  assert.deepEqual([standIn.status().alarm, standIn.status().powerPct], ['manual', 0])
})
