import assert from 'node:assert/strict'
import { spawnSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'
import test from 'node:test'
import { setTimeout as sleep } from 'node:timers/promises'
import { fileURLToPath } from 'node:url'
import seedrandom from 'seedrandom'
import { eventually, pairedPhone } from '../server/testing/client.js'
import { cli, newFolder, serve } from '../server/testing/processes.js'
import { CODE, ID } from '../server/testing/samples.js'

const TUN = ['--driver', fileURLToPath(new URL('../controller/testing/tunDriver.js', import.meta.url))]

const commandFor = (server, flags) => ['controller', '--server', server.url, '--id', ID, '--code', CODE, ...flags]

let commandCount = 0

/** A server, and a way to start controllers for it on one data folder. */
async function setUp(t) {
  const server = await serve(t)
  const DATA_DIR = newFolder()

  async function pair() {
    const phone = await pairedPhone(t, server.url)
    const tell = (name, args, id = `command-${++commandCount}`) => (phone.send({ op: 'cmd', id, name, args }), id)
    const ask = (...command) => phone.next({ op: 'ack', id: tell(...command) })
    async function status() {
      await ask('set_alert', { probe: 'mash', tempC: null })
      return phone.inbox.findLast(({ op }) => op === 'status')
    }
    return { ...phone, tell, ask, status }
  }

  const start = (flags = TUN, env = {}) => cli(t, commandFor(server, flags), { DATA_DIR, ...env })
  return { server, folder: path.join(DATA_DIR, 'controllers', ID), start, pair }
}

function newFile(name, text, mode) {
  const file = path.join(newFolder(), name)
  fs.writeFileSync(file, text, { mode })
  return file
}

async function heat(phone, controller) {
  await phone.ask('set_power', { pct: 100 })
  await controller.printed(/heater 1/)
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  test(`${signal} switches the heater off and closes the driver`, async t => {
    const { start, pair } = await setUp(t)
    const controller = start()
    await heat(await pair(), controller)
    assert.equal(await controller.kill(signal), 0)
    assert.match(controller.output, /heater 0\ndriver closed\n$/)
  })
}

test("an error in the driver's background is an alarm, which is told and outlasts the restart", async t => {
  const { start, pair } = await setUp(t)
  const controller = start()
  const phone = await pair()
  await heat(phone, controller)
  assert.equal(await controller.kill('SIGUSR2'), 1)
  assert.match(controller.output, /heater 0\n(?!.*heater 1).*driver closed/s)
  await phone.next({ op: 'alarm', kind: 'driver' })
  await start().printed(/is online/)
  assert.equal((await phone.status()).alarm, 'driver')
})

test('killed in the middle of saving, it keeps all that it acknowledged, and a repeated stop does not act', async t => {
  const { start, pair } = await setUp(t)
  const random = seedrandom('kills')
  let controller = start()
  const phone = await pair()
  let watts = 100

  async function restart() {
    await controller.kill()
    controller = start()
    await controller.printed(/is online/)
  }

  for (let round = 0; round < 4; round++) {
    const sent = Array.from({ length: 12 }, () => [++watts, phone.tell('set_settings', { heaterPowerW: watts })])
    const [acknowledgedW, id] = sent[Math.floor(random() * 6)]
    await phone.next({ op: 'ack', id })
    await restart()
    const { heaterPowerW } = (await phone.status()).settings
    assert.ok(heaterPowerW >= acknowledgedW && heaterPowerW <= watts, `${heaterPowerW} after ${acknowledgedW}`)
  }

  await phone.ask('emergency_stop', {}, 'stop')
  await restart()
  await phone.ask('reset_alarm')
  await phone.ask('emergency_stop', {}, 'stop')
  assert.equal((await phone.status()).state, 'idle')
})

test('with every file emptied but the key, it starts with the heater off and says what was lost', async t => {
  const { start, pair, folder } = await setUp(t)
  const first = start()
  await heat(await pair(), first)
  await first.kill()
  for (const name of fs.readdirSync(folder)) if (name !== 'key.json') fs.truncateSync(path.join(folder, name))
  const second = start()
  await second.printed(/settings are back to their defaults.*is online/s)
  assert.doesNotMatch(second.output, /heater 1/)
})

test('a frozen copy keeps its folder from a second one, and counts the time when it wakes', async t => {
  const { start, pair } = await setUp(t)
  const first = start()
  const phone = await pair()
  await heat(phone, first)
  first.child.kill('SIGSTOP')
  const second = start()
  const [code] = await Promise.all([second.exited, sleep(3000)])
  assert.equal(code, 1)
  assert.match(second.output, /^The controller in .* cannot start\. Another copy is already running/)

  first.child.kill('SIGCONT')
  await first.printed(/was held up/)
  assert.ok((await phone.status()).run.elapsedS >= 4)
})

const canMount = spawnSync('unshare', ['-rm', 'true']).status === 0

test('a limit and an alarm that met a full disk are saved once there is room', { skip: !canMount }, async t => {
  const { server, start, pair } = await setUp(t)
  const DATA_DIR = newFolder()
  const onSmallDisk = ['unshare', '-rm', 'sh', '-c', 'mount -t tmpfs -o size=64k none "$DATA_DIR" && exec "$@"', 'sh']
  const first = cli(t, commandFor(server, TUN), { DATA_DIR }, onSmallDisk)
  const phone = await pair()
  const disk = `/proc/${first.child.pid}/root${DATA_DIR}`

  assert.throws(() => fs.writeFileSync(`${disk}/filler`, Buffer.alloc(1e5)), { code: 'ENOSPC' })
  for (let heaterPowerW = 100; !first.output.includes('Cannot save'); heaterPowerW++) {
    await phone.ask('set_settings', { heaterPowerW })
  }
  await phone.ask('set_settings', { ventMaxC: 45 })
  await phone.ask('emergency_stop')
  fs.rmSync(`${disk}/filler`)
  await first.printed(/Saving works again/)

  const copy = newFolder()
  fs.cpSync(disk, copy, { recursive: true })
  await first.kill()
  await start(TUN, { DATA_DIR: copy }).printed(/is online/)
  const { alarm, settings } = await phone.status()
  assert.deepEqual([alarm, settings.ventMaxC], ['manual', 45])
})

test('turned away by the server, it says why and runs on', async t => {
  const { start } = await setUp(t)
  await start().printed(/is online/)
  await start(TUN, { DATA_DIR: newFolder() }).printed(/another controller's key.* release A1B2C3D4E5F6.*heater 0/s)
})

test("it feeds systemd's watchdog with no server", async t => {
  const { server, start } = await setUp(t)
  await server.close()
  const notify = newFile('systemd-notify', '#!/bin/sh\necho "notified $*" >&2\n', 0o755)
  const env = { WATCHDOG_USEC: '20000000', PATH: `${path.dirname(notify)}:${process.env.PATH}` }
  await start(TUN, env).printed(/notified READY=1 WATCHDOG=1/)
})

test('a recording plays from the start of a run', async t => {
  const { start, pair } = await setUp(t)
  const rows = Array.from({ length: 40 }, (_, minute) => `${minute};${Math.min(40 + minute, 52)},0`)
  const recording = newFile('mash.csv', ['Minute;Tun', ...rows].join('\n'))
  start(['--replay', recording, '--columns', 'time=minute:min,mash=tun', '--speed', '1000'])
  const phone = await pair()
  assert.deepEqual([(await phone.status()).mashC, (await phone.status()).boilerC], [40, null])
  await phone.ask('start_run', {
    runId: 'r',
    mode: 'mashing',
    program: { pauses: [{ tempC: 52, holdMin: 5 }], chillC: 22 },
  })
  const { atS } = await eventually(() => phone.inbox.find(({ detail }) => detail === 'pause 1'))
  assert.equal(Math.floor(atS / 60), 12)
})

test('what cannot be run is named', async t => {
  const { start } = await setUp(t)
  const noConfig = path.join(newFolder(), 'none.conf')
  for (const [run, message] of [
    [start([...TUN, '--speed', '10']), /driver closed.*--speed is only for a simulation/s],
    [start(['--replay', newFile('log.csv', '1,2,3')]), /log\.csv cannot be replayed.*--columns/],
    [start(['--config', noConfig]), /none\.conf.*setup/s],
    [cli(t, ['controller', ...TUN, '--id', ID, '--config', noConfig]), /Give --server, --code/],
  ]) {
    assert.equal(await run.exited, 1)
    assert.match(run.output, message)
  }
})
