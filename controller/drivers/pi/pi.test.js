import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { describe, test } from 'node:test'
import { setTimeout as sleep } from 'node:timers/promises'
import * as fc from 'fast-check'
import openPi from './index.js'
import { parseProbe } from './probes.js'
import { HARDWARE, probeText, wiredSysTree } from './testing/sysTree.js'

const OFF = '0 1 0 0\n'
const BOILER_FILE = `bus/w1/devices/${HARDWARE.probes.boiler}/w1_slave`

function createPi(t) {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'distillation-pi-'))
  const sys = wiredSysTree(root)
  const logged = []
  let driver
  t.after(() => {
    driver?.close()
    fs.rmSync(root, { recursive: true })
  })
  return {
    sys,
    logged,
    remove: file => fs.rmSync(sys.pathOf(file), { recursive: true }),
    pattern: name => sys.read(`class/leds/${name}/pattern`),
    async open(changes) {
      driver = await openPi({ ...HARDWARE, ...changes }, { root, log: line => logged.push(line) })
      return driver
    },
  }
}

async function until(t, isSo) {
  while (!isSo()) await sleep(20, null, { signal: t.signal })
}

describe('inputs', { concurrency: true, timeout: 60000 }, () => {
  test('only a real measurement is a temperature', () => {
    const cases = [
      [probeText('e3 04 4b 46 7f ff 0d 10 6e'), 78.1875],
      [probeText('5e ff 4b 46 7f ff 02 10 b6'), -10.125],
      [probeText('00 00 4b 46 7f ff 10 10 c8'), 0],
      [probeText('50 05 4b 46 7f ff 10 10 bd'), 85],
      [probeText('50 05 4b 46 7f ff 0c 10 1c'), null],
      [probeText('ff 07 4b 46 7f ff 01 10 2f'), null],
      [probeText('00 00 00 00 00 00 00 00 00'), null],
      [probeText('e3 04 4b 46 7f ff 0d 10 00', 'NO'), null],
      ['e3 04 4b', null],
      ['', null],
    ]
    for (const [text, celsius] of cases) assert.equal(parseProbe(text), celsius, text)
  })

  test('the first read has every fitted input, in °C and hPa', async t => {
    const { sys, open, logged } = createPi(t)
    sys.setProbe(HARDWARE.probes.boiler, 91.5)
    sys.write('bus/iio/devices/iio:device0/name', 'ads1015\n')
    sys.write('bus/iio/devices/iio:device1/in_pressure_input', '84.500000000\n')
    const driver = await open({ barometer: '0x76' })
    assert.deepEqual(driver.read(), { boiler: 91.5, column: 20, vent: 20, pressure: 845, leak: false })
    assert.equal(driver.fitted.join(), 'boiler,column,vent,heater,valveA,valveB,cooling,leak,pressure')
    assert.equal(sys.read('bus/w1/devices/w1_bus_master1/therm_bulk_read'), 'trigger\n')
    assert.deepEqual(logged, [])
  })

  test('a tun needs only its probe and its heater', async t => {
    const { open, remove } = createPi(t)
    remove('class/gpio')
    const { heater } = HARDWARE.outputs
    const driver = await open({ probes: { mash: HARDWARE.probes.boiler }, outputs: { heater }, leak: undefined })
    assert.deepEqual([driver.fitted, driver.read()], [['mash', 'heater'], { mash: 20 }])
  })

  test('an unplugged probe is named, has no reading, and comes back by itself', async t => {
    const { sys, open, remove, logged } = createPi(t)
    remove(path.dirname(BOILER_FILE))
    const driver = await open({ barometer: '0x76' })
    assert.match(logged.join('\n'), /boiler probe, 28-00000000000b, is not on the bus. Check.*\nThe barometer does not/)
    assert.deepEqual(driver.read(), { column: 20, vent: 20, leak: false })
    sys.setProbe(HARDWARE.probes.boiler, 60)
    await until(t, () => driver.read().boiler === 60)
    remove(BOILER_FILE)
    await until(t, () => !('boiler' in driver.read()) && driver.read().column === 20)
  })

  test('a bus that hangs holds up neither a write nor the leak sensor, and its values expire', async t => {
    const { sys, open, remove, pattern } = createPi(t)
    const driver = await open()
    remove(BOILER_FILE)
    execFileSync('mkfifo', [sys.pathOf(BOILER_FILE)])
    const silentWriter = fs.openSync(sys.pathOf(BOILER_FILE), 'r+')
    try {
      await until(t, () => !('vent' in driver.read()))
      sys.setInput(HARDWARE.leak.gpio, 0)
      assert.deepEqual(driver.read(), { leak: true })
      driver.write({ cooling: 0.5 })
      assert.match(pattern('cooling'), /^1 500 /)
    } finally {
      remove(BOILER_FILE)
      fs.closeSync(silentWriter)
    }
  })

  test('a leak sensor that cannot be read is never dry', async t => {
    const { open, remove } = createPi(t)
    const driver = await open({ leak: { ...HARDWARE.leak, activeLow: false } })
    assert.equal(driver.read().leak, true)
    remove('class/gpio')
    assert.throws(driver.read, /ENOENT/)
  })
})

describe('outputs', () => {
  test('they open off, with a pattern that does not repeat, and close off', async t => {
    const { sys, open, pattern } = createPi(t)
    const driver = await open()
    const settings = ['trigger', 'repeat', 'pattern'].map(file => sys.read(`class/leds/heater/${file}`))
    assert.deepEqual(settings, ['pattern\n', '1\n', OFF])
    driver.write({ heater: 1, valveA: 0.0834, valveB: 0 })
    const patterns = () => Object.keys(HARDWARE.outputs).map(pattern)
    assert.deepEqual(patterns(), ['1 1500 1 0 0 1 0 0\n', '1 83 1 0 0 1 0 0\n', OFF, OFF])
    driver.close()
    assert.deepEqual(patterns(), [OFF, OFF, OFF, OFF])
  })

  test('whatever is asked, the kernel gets a whole time of at most 1.5 s', async t => {
    const { open, pattern } = createPi(t)
    const driver = await open()
    const property = fc.property(fc.oneof(fc.double(), fc.double({ min: 0, max: 1 }), fc.anything()), heater => {
      driver.write({ heater })
      assert.match(pattern('heater'), /^(1 ([1-9]\d{0,2}|1000|1500) 1 0 )?0 1 0 0\n$/)
      if (typeof heater !== 'number' || !(heater > 0)) assert.equal(pattern('heater'), OFF)
    })
    fc.assert(property, { seed: 1, numRuns: 100 })
  })

  test('the high-resolution timer is used where the kernel has one', async t => {
    const { sys, open } = createPi(t)
    sys.write('class/leds/valveA/hr_pattern', '')
    const driver = await open()
    driver.write({ valveA: 0.1 })
    assert.equal(sys.read('class/leds/valveA/hr_pattern'), '1 100 1 0 0 1 0 0\n')
  })

  test('one that fails is turned off and named, the others obey, and it can recover', async t => {
    const { sys, open, remove, pattern } = createPi(t)
    const driver = await open()
    remove('class/leds/heater/pattern')
    assert.throws(() => driver.write({ heater: 1, cooling: 1 }), /The heater output failed/)
    assert.equal(sys.read('class/leds/heater/brightness'), '0\n')
    assert.match(pattern('cooling'), /^1 1500 /)
    sys.addOutput('heater', HARDWARE.outputs.heater)
    driver.write({ heater: 0.25 })
    assert.deepEqual([sys.read('class/leds/heater/trigger'), pattern('heater')], ['pattern\n', '1 250 1 0 0 1 0 0\n'])
  })
})

describe('it refuses to open, with the cause and the mend,', () => {
  const cases = {
    'with no output': [pi => pi.remove('class/leds/valveB'), /valveB output is missing.*setup/],
    'with no timer': [pi => pi.sys.write('class/leds/heater/trigger', '[none] timer'), /ledtrig-pattern.*setup/],
    'with no 1-Wire bus': [pi => pi.remove('bus/w1'), /1-Wire bus.*setup/],
    'with no pin for the leak sensor': [pi => pi.remove('class/gpio/gpio596'), /leak sensor on GPIO25.*setup/],
    'on another pin than it booted with': [pi => pi.sys.addOutput('heater', { gpio: 27 }), /GPIO27 high.*restart/],
    'on another level': [pi => pi.sys.addOutput('heater', { gpio: 17, activeLow: true }), /GPIO17 low.*restart/],
  }
  for (const [name, [spoil, message]] of Object.entries(cases)) {
    test(name, async t => {
      const pi = createPi(t)
      spoil(pi)
      await assert.rejects(pi.open(), message)
    })
  }
})
