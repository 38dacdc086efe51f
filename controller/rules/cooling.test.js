import assert from 'node:assert/strict'
import test from 'node:test'
import { ALL_OFF } from '../drivers/simulated/still.js'
import { assertNear } from '../testing/standIn.js'
import { open, openRules, shut } from './testing/rules.js'

const isWaterOn = ({ valves }) => valves.cooling
const isWaterOff = ({ valves }) => !valves.cooling

function boiling() {
  const rules = openRules({ litres: 10 })
  rules.boil()
  return rules
}

test('cooling water opens at 70 °C, and runs for 3 minutes after the heater stops', () => {
  const rules = openRules()
  rules.start('distillation')
  rules.until(isWaterOn)
  assertNear(rules.status().boilerC, 70, 0.2)
  rules.until('finished', ({ waterLeftS }) => assert.equal(waterLeftS, null))
  assertNear(rules.status().waterLeftS, 180, 1)
  assertNear(rules.until(isWaterOff), 180, 1)
})

test('field case: a manual run whose water was never opened lets no vapour out, even on the quickest kettle', () => {
  for (const options of [{}, { litres: 8, abv: 40, elementW: 5500, probeLagS: 60, altitudeM: 2500 }]) {
    const rules = openRules(options)
    rules.boil()
    assert.deepEqual([rules.status().valves.cooling, rules.still.jars().air.ml], [true, 0])
  }
})

test('water that the user has just shut stays shut, with a warning, and then opens again', () => {
  const rules = openRules()
  rules.do('set_power', { pct: 100 })
  rules.until(isWaterOn)
  rules.do(...shut('cooling'))
  assert.deepEqual(rules.conditions(), ['water_shut'])
  assert.equal(rules.until(isWaterOn), 180)
})

test('field case: a vent alarm opens water that was shut, and it runs until the alarm is reset', () => {
  const rules = boiling()
  rules.do(...shut('cooling'))
  rules.until(({ alarm }) => alarm === 'vent')
  assert.equal(rules.still.outputs().cooling, 1)
  rules.pass(3600)
  assert.equal(rules.still.outputs().cooling, 1)
  rules.do('reset_alarm')
  rules.pass(180)
  assert.equal(rules.still.outputs().cooling, 0)
})

test('field case: a restart on a hot still opens the water, unless there is a leak', () => {
  const rules = boiling()
  rules.do(...shut('cooling'))
  rules.cutPower(20)
  rules.pass(3)
  assert.deepEqual(rules.still.outputs(), { ...ALL_OFF, cooling: 1 })
  assertNear(rules.until(isWaterOff), 180, 1)

  const leaking = boiling()
  leaking.still.faults.leak = true
  leaking.cutPower(20)
  for (let second = 0; second < 30; second++) {
    assert.equal(leaking.still.outputs().cooling, 0)
    leaking.pass(1)
  }
})

test('a leak keeps the water shut through a later vent alarm and a restart', () => {
  const rules = boiling()
  rules.still.faults.leak = true
  rules.pass(5)
  rules.still.faults.leak = false
  rules.still.pinnedC.vent = 77
  rules.pass(20)
  assert.deepEqual([rules.conditions().sort(), rules.still.outputs().cooling], [['leak', 'vent'], 0])
  rules.cutPower()
  rules.pass(20)
  assert.equal(rules.still.outputs().cooling, 0)
})

test("a tun's chiller is not run for a hot kettle", () => {
  const rules = openRules({ litres: 10 })
  rules.do('set_pid', { on: true, targetC: 78, sensor: 'mash' })
  rules.pass(2400)
  rules.cutPower()
  rules.pass(30)
  rules.do('emergency_stop')
  assert.ok(rules.status().boilerC > 77 && !rules.codes().includes('water_opened'))
})

test('water that opened for a hot kettle at start-up does not chill the mash that it turns out to be', () => {
  const rules = openRules({ startC: 72 })
  rules.until(isWaterOn)
  rules.do('set_pid', { on: true, targetC: 70, sensor: 'mash' })
  assert.equal(rules.status().valves.cooling, false)
})

test('with no contactor, the water runs on for as long as the column shows no sign of cooling', () => {
  const fitted = ['boiler', 'column', 'heater', 'valveB', 'cooling']
  const [sound, failed] = [false, true].map(relay => {
    const rules = openRules({ litres: 10, fitted })
    rules.boil()
    rules.still.faults.relay = relay
    rules.do('stop_run')
    return rules
  })
  assertNear(sound.until(isWaterOff), 180, 1)
  failed.until('emergency', status => assert.ok(isWaterOn(status)))
  assert.deepEqual([failed.conditions()[0], failed.takeJar('air').ml], ['relay_on', 0])
})

test('a boiler probe that falls out does not shut the water on a still that goes on boiling', () => {
  const rules = openRules({ litres: 53, roomC: 31, probeLagS: 60, fitted: ['boiler', 'heater', 'valveB', 'cooling'] })
  rules.do('set_power', { pct: 100 })
  rules.until(() => rules.still.kettle().vapourW > 0)
  rules.pass(900)
  rules.still.faults.inRoom.add('boiler')
  assert.ok(rules.until('emergency', status => assert.ok(isWaterOn(status))) > 300)
  assert.deepEqual([rules.conditions()[0], rules.takeJar('air').ml], ['probe_out', 0])
})

test('ending a cold run leaves no output on', () => {
  const rules = openRules()
  rules.do('set_pid', { on: true, targetC: 65, sensor: 'mash' })
  rules.do(...open('cooling'))
  rules.do('test_valve', { valve: 'heads' })
  rules.pass(2)
  rules.do('stop_run')
  assert.deepEqual([rules.still.outputs(), rules.status().pid.on, rules.status().valveTest], [ALL_OFF, false, null])
})

test("Stop run, Reset alarm and the water's last shutting are among the run's events, even after Done", () => {
  const endings = [
    [
      ['stop_run', 'clear_run'],
      ['stop_run', 'stop_pressed', 'water_shut_off'],
    ],
    [
      ['emergency_stop', 'reset_alarm'],
      ['manual', 'alarm_reset', 'water_shut_off'],
    ],
  ]
  for (const [commands, lastCodes] of endings) {
    const rules = boiling()
    const { id, elapsedS } = rules.run()
    for (const name of commands) rules.do(name)
    rules.pass(600)
    const ofRun = rules.events.filter(({ runId }) => runId === id)
    assert.deepEqual(
      ofRun.slice(-3).map(({ code }) => code),
      lastCodes,
    )
    assert.deepEqual([ofRun.at(-1).seq, ofRun.at(-1).atS], [ofRun.length - 1, elapsedS + 180])
  }
})

test('with no cooling valve, the user is told when to open the tap and when to shut it', () => {
  const rules = openRules({ litres: 10, fitted: ['boiler', 'column', 'heater'] })
  rules.start('distillation')
  rules.until(({ conditions }) => conditions.length > 0)
  assert.deepEqual([rules.conditions(), rules.status().valves.cooling], [['open_tap'], false])
  assert.ok(rules.until('collecting') > 300)
  rules.until('finished')
  rules.pass(180)
  assert.deepEqual(rules.conditions(), ['shut_tap'])
})
