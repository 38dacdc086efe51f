// The real controller and Pi driver, as a systemd service on a real Linux kernel, judged by the pins as QEMU sees them.
import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { setTimeout as sleep } from 'node:timers/promises'
import { CONTROLLER_UNIT, USER } from '../../cli/setup/systemFiles.js'
import { HARDWARE } from '../../controller/drivers/pi/testing/sysTree.js'
import { commandFrame } from '../../protocol/commands.js'
import { OUTPUTS } from '../../protocol/equipment.js'
import { eventually, pairedPhone } from '../../server/testing/client.js'
import { relayProcess } from '../../server/testing/processes.js'
import { CODE, ID } from '../../server/testing/samples.js'
import { getDebian } from './debian.js'
import { bootGuest, LINES, RELAY_ADDRESS } from './guest.js'
import { buildImage } from './image.js'

const OFF_WITHIN_MS = 2000
const LEAK_WITHIN_MS = 5000
const BOOT_WITHIN_MS = 600000

const hardware = {
  ...HARDWARE,
  outputs: {
    ...HARDWARE.outputs,
    cooling: { gpio: 23, activeLow: true },
    contactor: { gpio: 24, activeLow: false },
    buzzer: { gpio: 18, activeLow: false },
  },
  leak: { gpio: LINES.indexOf('leak'), activeLow: false },
}
const config = { server: `http://${RELAY_ADDRESS}`, id: ID, code: CODE, hardware }
const TEMPERATURES = { boiler: 88.5, column: 78.25, vent: 19 }
const SETTINGS = { headsValve: 'A', bodyValve: 'B', valveFlowMlH: 6000 }
const HEAT_AND_PRODUCT = ['heater', 'contactor', 'valveA', 'valveB']

const median = values => values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)]
const lengthOf = ({ fromMs, toMs }) => toMs - fromMs

function assertNear(actual, expected, tolerance) {
  assert.ok(Math.abs(actual - expected) <= tolerance, `${actual} is not within ${tolerance} of ${expected}`)
}

test('the controller on a real kernel', async t => {
  const debian = getDebian()
  const image = buildImage(debian, config, TEMPERATURES)
  const relay = await relayProcess(t)
  const guest = bootGuest(t, { kernel: debian.kernel, image, outputs: hardware.outputs, relayPort: relay.port })
  let phone

  const isOn = name => guest.pulses(name).at(-1)?.toMs === Infinity
  const service = property => guest.run(`systemctl show --value -p ${property} ${CONTROLLER_UNIT} | cat`)

  async function waitForBoot(isReady) {
    for (const giveUpAt = Date.now() + BOOT_WITHIN_MS; !(await isReady()); await sleep(2000)) {
      const isHopeless = Date.now() > giveUpAt || guest.qemu.child.exitCode !== null
      assert.ok(!isHopeless, `The guest did not start:\n${guest.qemu.output.slice(-4000)}`)
    }
  }

  async function pairAfterRestarts(count) {
    await waitForBoot(async () => (await service('NRestarts')) >= count && (await service('SubState')) === 'running')
    phone = await pairedPhone(t, relay.url)
    return phone.next({ op: 'status' })
  }

  async function send(name, args) {
    const id = randomUUID()
    phone.send(commandFrame({ id, name, args }))
    const answer = await phone.next({ id })
    assert.equal(answer.op, 'ack', `${name}: ${JSON.stringify(answer)}`)
  }

  async function nextPulses(name, count) {
    const sinceMs = Date.now()
    const ended = () => guest.pulses(name).filter(({ fromMs, toMs }) => fromMs > sinceMs && toMs < Infinity)
    for (let seen = 0; seen < count; seen++) await eventually(() => ended().length > seen)
    return ended()
  }

  async function runAtFullPower() {
    await send('set_power', { pct: 100 })
    await send('set_valve', { valve: 'cooling', open: true })
    await send('set_rate', { mlH: SETTINGS.valveFlowMlH })
    await send('set_valve', { valve: 'takeoff', open: true })
    await eventually(() => ['heater', 'contactor', 'valveB', 'cooling'].every(isOn))
  }

  /** How long after `atMs` the last of these outputs went off. */
  async function timeToOff(names, atMs) {
    await eventually(() => !names.some(isOn))
    return Math.round(Math.max(...names.map(name => guest.pulses(name).at(-1)?.toMs ?? 0)) - atMs)
  }

  /** A step that prints the controller's log if it fails. */
  const step = (name, check) =>
    t.test(name, context =>
      check(context).catch(async error => {
        context.diagnostic(await guest.run(`journalctl -o cat -u ${CONTROLLER_UNIT} | cat`).catch(String))
        throw error
      }),
    )

  await waitForBoot(() => guest.qemu.output.includes('The shell is ready.'))

  await step('starts at boot without root, pairs, and reports its probes', async () => {
    const status = await pairAfterRestarts(0)
    assert.deepEqual([status.state, status.leak], ['idle', false])
    assert.deepEqual([status.boilerC, status.columnC, status.ventC], Object.values(TEMPERATURES))
    assert.deepEqual(status.fitted.toSorted(), [...Object.keys(TEMPERATURES), 'leak', ...OUTPUTS].sort())
    assert.equal(await guest.run(`stat -c %U /proc/${await service('MainPID')}`), USER)
    assert.deepEqual(HEAT_AND_PRODUCT.flatMap(guest.pulses), [])
    await send('set_settings', SETTINGS)
  })

  await step('a heater at 40 % is on for 400 ms of each second', async context => {
    await send('set_power', { pct: 40 })
    const pulses = await nextPulses('heater', 10)
    const onMs = median(pulses.map(lengthOf))
    const periodMs = median(pulses.slice(1).map(({ fromMs }, index) => fromMs - pulses[index].fromMs))
    context.diagnostic(`on for ${onMs.toFixed(1)} ms of ${periodMs.toFixed(1)}`)
    assertNear(onMs, 400, 20)
    assertNear(periodMs, 1000, 50)
  })

  await step('heads at 300 of 6,000 ml/h open valve A for 5 % of the time', async context => {
    await send('set_rate', { mlH: 300 })
    await send('set_valve', { valve: 'heads', open: true })
    const pulses = await nextPulses('valveA', 4)
    const dutyPct = median(
      pulses.slice(1).map((pulse, index) => (100 * lengthOf(pulse)) / (pulse.fromMs - pulses[index].fromMs)),
    )
    context.diagnostic(`open for ${dutyPct.toFixed(2)} %, in pulses of ${median(pulses.map(lengthOf)).toFixed(1)} ms`)
    assertNear(dutyPct, 5, 0.25)
    assert.deepEqual(guest.pulses('valveB'), [])
    await send('set_valve', { valve: 'heads', open: false })
  })

  await step('full power is renewed without a gap', async () => {
    await runAtFullPower()
    await eventually(() => isOn('heater') && Date.now() - guest.pulses('heater').at(-1).fromMs > 5000)
  })

  await step('Emergency stop cuts the heat and the product, and leaves the water running', async context => {
    await runAtFullPower()
    const sentAtMs = Date.now()
    await send('emergency_stop')
    const ackMs = Date.now() - sentAtMs
    const offMs = await timeToOff(HEAT_AND_PRODUCT, sentAtMs)
    context.diagnostic(`off ${offMs} ms after the phone sent it, acknowledged after ${ackMs} ms`)
    assert.ok(offMs <= ackMs, 'the pins were still on when the stop was acknowledged')
    await sleep(OFF_WITHIN_MS)
    await eventually(() => isOn('cooling'))
    assert.equal(await timeToOff(HEAT_AND_PRODUCT, sentAtMs), offMs)
    await send('reset_alarm')
  })

  await step('a leak cuts the water too, and sounds the buzzer', async context => {
    const setSensor = level => guest.run(`echo ${level} | tee /sys/class/gpio/gpio[0-9]*/direction`)
    await runAtFullPower()
    await setSensor('high')
    await phone.next({ op: 'alarm', kind: 'leak' })
    const offMs = await timeToOff([...HEAT_AND_PRODUCT, 'cooling'], guest.pulses('leak').at(-1).fromMs)
    context.diagnostic(`off after ${offMs} ms`)
    assert.ok(offMs <= LEAK_WITHIN_MS)
    await eventually(() => isOn('buzzer'))
    await setSensor('low')
    await eventually(() => sleep(1000).then(() => send('reset_alarm').then(() => true)))
  })

  for (const signal of ['KILL', 'STOP']) {
    await step(`after SIG${signal} all is off within 2 s, and systemd restarts it without heat`, async context => {
      const [pid, restarts] = [await service('MainPID'), Number(await service('NRestarts'))]
      await runAtFullPower()
      const mark = level => `echo ${level} > /sys/class/leds/mark/brightness`
      await guest.run(`${mark(1)}; kill -${signal} ${pid}; ${mark(0)}`)
      const signalAtMs = guest.pulses('mark').at(-1).fromMs
      const offMs = await timeToOff(OUTPUTS, signalAtMs)
      context.diagnostic(`off after ${offMs} ms`)
      assert.ok(offMs > 0 && offMs <= OFF_WITHIN_MS)

      const status = await pairAfterRestarts(restarts + 1)
      assert.deepEqual([status.state, status.powerPct], ['stopped', 0])
      await send('clear_run')
      assert.ok((await timeToOff(HEAT_AND_PRODUCT, signalAtMs)) <= offMs, 'the restart switched something on')
    })
  }

  await t.test('the hardware watchdog resets a machine whose kernel has crashed', async context => {
    guest.type('echo c > /proc/sysrq-trigger')
    await guest.qemu.printed(/end Kernel panic/)
    const crashedAtMs = Date.now()
    await eventually(() => guest.qemu.child.exitCode === 0)
    context.diagnostic(`reset after ${Date.now() - crashedAtMs} ms`)
  })
})
