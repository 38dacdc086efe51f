import assert from 'node:assert/strict'
import fs from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import * as fc from 'fast-check'
import { HARDWARE } from '../../controller/drivers/pi/testing/sysTree.js'
import { newFolder } from '../../server/testing/processes.js'
import { formatConfig, parseConfig, readConfig } from './config.js'

const CONFIG = { server: 'https://still.example.com', id: '1E2345678901', code: '012345', hardware: HARDWARE }
const TEXT = formatConfig(CONFIG)

const parse = text => parseConfig(text, 'still.conf')
const withLine = (name, line) => TEXT.replace(new RegExp(`^${name} =.*`, 'm'), () => line)
const lineOf = name => TEXT.split('\n').findIndex(line => line.startsWith(`${name} =`)) + 1

test('what is written reads back the same, leading zeros too', () => {
  assert.deepEqual(parse(TEXT), CONFIG)
})

test('it reads the same as people type and editors save it', () => {
  const variants = [
    `\uFEFF${TEXT.replaceAll('\n', '\r\n')}`,
    TEXT.toUpperCase(),
    TEXT.replaceAll(' =', ':\t'),
    withLine('heater', '  Heater=17   # the big one'),
    withLine('valveA', 'valve_a = BCM 27, High'),
    withLine('id', 'id = 1e23 4567 8901'),
    withLine('code', 'code = "012 345"'),
    withLine('server', 'server = still.example.com'),
    withLine('server', 'server = wss://still.example.com/ws'),
    `${withLine('cooling', 'cooling =')}cooling = GPIO23`,
  ]
  for (const text of variants) assert.deepEqual(parse(text), CONFIG, text)
})

test('a mistake is named by its line', () => {
  const mistakes = [
    ['heater', 'heeter = GPIO17', 'There is no setting "heeter"'],
    ['heater', 'heater GPIO17', 'A line looks like'],
    ['heater', 'heater = 40', '"40" is not a pin'],
    ['heater', 'heater = pin 11', '"pin 11" is not a pin'],
    ['heater', 'heater = GPIO17 low', 'That pin would heat while the Pi starts'],
    ['heater', 'heater = GPIO5', 'That pin would heat while the Pi starts'],
    ['valveB', 'valveB = GPIO17', `GPIO17 is already used by heater on line ${lineOf('heater')}`],
    ['buzzer', 'buzzer = GPIO4', 'GPIO4 is already used by oneWire'],
    ['buzzer', 'heater = GPIO18', 'heater is already set on line'],
    ['mash', `mash = ${HARDWARE.probes.boiler}`, '28-00000000000b is already used by boiler'],
    ['vent', 'vent = 00-400000000000', '"00-400000000000" is not a probe'],
    ['leak', 'leak = GPIO25', 'Give its level when wet'],
    ['barometer', 'barometer = yes', 'Its address is 0x76 or 0x77'],
    ['code', 'code = 1234', 'A pairing code is 6 digits'],
    ['server', 'server = http://still.example.com', 'still.example.com is outside your home network'],
    ['version', 'version = 2', 'This release reads only version 1'],
  ]
  for (const [name, line, problem] of mistakes) {
    const expected = `still.conf, line ${lineOf(name)}: ${problem}`
    assert.throws(() => parse(withLine(name, line)), { message: new RegExp(`^${expected}`) })
  }
})

test('every mistake is reported at once, and so is what is missing', () => {
  assert.throws(() => parse('id = 1\n\ncode = 2'), /line 1: A controller ID.*\n.*line 3: A pairing code/)
  assert.throws(() => parse(''), /needs a value for: version, server, id, code, oneWire/)
})

test('any one line is either read or blamed', () => {
  const value = fc.oneof(fc.string(), fc.nat(50).map(String))
  const property = fc.property(fc.constantFrom('leak =', 'barometer =', 'constructor =', ''), value, (name, rest) => {
    try {
      parse(withLine('leak', `${name} ${rest}`))
    } catch (error) {
      assert.match(error.message, new RegExp(`^still.conf, line ${lineOf('leak')}: `))
    }
  })
  fc.assert(property, { seed: 1, numRuns: 500 })
})

test("writing it again keeps the user's comments, and adds and clears settings", () => {
  const edited = `# The shed\n${withLine('heater', 'heater = 17 # blue wire')}`.replace('barometer =\n', '')
  const outputs = { heater: { gpio: 16, activeLow: false } }
  const changed = { ...CONFIG, hardware: { ...HARDWARE, outputs, barometer: '0x77' } }
  const text = formatConfig(changed, edited)
  assert.match(text, /^# The shed\n.*\nheater = GPIO16 high # blue wire\nvalveA =\n/s)
  assert.deepEqual(parse(text), changed)
})

test('the controller is sent to set-up by a missing file, or one with no probe', () => {
  const file = path.join(newFolder(), 'still.conf')
  assert.throws(() => readConfig(file), /There is no .*still.conf.*distillation-controller setup/)
  fs.writeFileSync(file, formatConfig({ ...CONFIG, hardware: { ...HARDWARE, probes: {} } }))
  assert.throws(() => readConfig(file), /names no probe.*distillation-controller setup/)
})
