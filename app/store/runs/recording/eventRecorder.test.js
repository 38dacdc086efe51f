import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createLoggingController } from '../testing/loggingController.js'
import { createRig, linesOf, START, timesOf } from '../testing/rig.js'
import { coreStatus, IDLE, runStatus, SETTINGS } from '../testing/statuses.js'

const commandOf = (id, name, args) => (status, reason) => ({ id, name, args, sentAt: START, status, reason })
const event = (type, detail, value = null) => ({ op: 'event', type, detail, value })

test("a core-only mash takes the start's id and program, and notes when each pause is reached", async t => {
  const app = createRig(t).openApp()
  const pauses = [55, 67].map(tempC => ({ tempC, holdMin: 10 }))
  const start = commandOf('c1', 'start_run', { runId: 'mash', mode: 'mashing', program: { pauses, chillC: 22 } })
  const mash = (atS, state) => coreStatus(atS, { mode: 'mashing', state })
  await app.watch([coreStatus(-5, IDLE)])
  app.recorder.command(start('pending'))
  app.recorder.event(event('stage_change', 'heating'))
  app.recorder.event(event('setpoint', 'Target for pause 1', 55))
  app.hear(mash(0, 'heating'))
  app.recorder.command(start('acked'))
  app.recorder.event(event('stage_change', 'pause 1'))
  await app.watch([mash(5, 'pause 1'), mash(10, 'pause 1')])

  const { run, events, commands } = await app.whole('mash')
  assert.deepEqual(run.pauses, [
    { index: 1, tempC: 55, holdMin: 10, reachedS: 5, reachedAt: START + 10000 },
    { index: 2, tempC: 67, holdMin: 10, reachedS: null, reachedAt: null },
  ])
  assert.deepEqual(linesOf(events), ['stage_change: heating', 'setpoint: Target for pause 1', 'stage_change: pause 1'])
  assert.deepEqual([commands[0].name, commands[0].status], ['start_run', 'acked'])
})

test('a change on a core-only controller is listed once, whether or not it reports it', async t => {
  const { openApp, clock } = createRig(t)
  const app = openApp()
  await app.watch([coreStatus(0)])
  const [power, rate] = [commandOf('c1', 'set_power', { pct: 60 }), commandOf('c2', 'set_rate', { mlH: 75 })]
  for (const status of ['pending', 'acked']) app.recorder.command(power(status))
  for (const repeated of Array(2).fill(event('setpoint', 'Power', 60))) app.recorder.event(repeated)
  await clock.tickAsync(2000)
  for (const status of ['pending', 'acked']) app.recorder.command(rate(status))
  await clock.tickAsync(2000)
  for (const detail of ['open', 'shut', 'open']) app.recorder.event(event('valve', detail))

  const { events } = await app.whole()
  const values = events.slice(1).map(({ detail, value }) => `${detail} ${value}`)
  assert.deepEqual(values, ['Power 60', 'Take-off rate, ml/h 75', 'open null', 'shut null', 'open null'])
})

test('an alarm that is told three ways is listed once, and names the end', async t => {
  const app = createRig(t).openApp()
  await app.watch([coreStatus(0)])
  app.hear(coreStatus(5, { state: 'emergency' }))
  app.recorder.alarm({ op: 'alarm', kind: 'vent' })
  app.recorder.event(event('alarm', 'Vent too hot', 66))
  const { events } = await app.whole()
  assert.deepEqual(linesOf(events).slice(1), ['stage_change: emergency', 'alarm: vent'])
  assert.equal(app.endings[0].run.alarm, 'vent')
})

test('a core-only run that goes straight to idle after a stop was stopped, not cut short', async t => {
  const app = createRig(t).openApp()
  await app.watch([coreStatus(0)])
  for (const status of ['pending', 'acked']) app.recorder.command(commandOf('c1', 'stop_run', {})(status))
  await app.watch([coreStatus(5, IDLE)])
  assert.deepEqual([app.endings[0].run.endReason, app.endings[0].missed], ['user_stop', false])
})

test('a restored connection is listed at the time of the status that came with it', async t => {
  const { openApp, clock } = createRig(t)
  const app = openApp()
  await app.watch([runStatus('a', 0), runStatus('a', 5)])
  app.recorder.connection('Connection lost')
  await clock.tickAsync(600000)
  app.recorder.connection('Connection restored')
  await app.watch([runStatus('a', 610)])
  assert.deepEqual(timesOf((await app.whole()).events), [0, 5, 610])
})

test('beside a controller that numbers its events, only failures and the connection are added', async t => {
  const controller = createLoggingController()
  const app = createRig(t).openApp(controller.requestHistory)
  app.recorder.event(controller.start('a'))
  await app.watch([controller.status()])
  const [power, rate] = [commandOf('c1', 'set_power', { pct: 60 }), commandOf('c2', 'set_rate', { mlH: 75 })]
  app.recorder.command(power('pending'))
  const logged = controller.note('setpoint', 'Heater power set')
  for (const repeated of [logged, logged]) app.recorder.event(repeated)
  app.recorder.command(power('acked'))
  await app.watch([controller.pass(5)])
  app.recorder.command(rate('pending'))
  app.recorder.command(rate('failed', 'no_answer'))
  app.recorder.connection('Connection lost')
  app.recorder.event(event('valve', 'Something outside the run'))

  assert.deepEqual(linesOf((await app.whole()).events), [
    'stage_change: heating',
    'setpoint: Heater power set',
    'command: Setting the take-off rate was not confirmed: the controller did not answer.',
    'connection: Connection lost',
  ])
})

test('of a silent core-only controller, settings, Stop run, the water and Reset alarm are all listed', async t => {
  const app = createRig(t).openApp()
  const valves = cooling => ({ takeoff: false, heads: false, cooling })
  const carryOut = (name, args = {}) =>
    ['pending', 'acked'].forEach(status => app.recorder.command(commandOf(name, name, args)(status)))
  await app.watch([coreStatus(0, { valves: valves(true) })])
  carryOut('set_settings', { ...SETTINGS, ventMaxC: 45, offsets: { ...SETTINGS.offsets, boiler: 0.5 } })
  carryOut('stop_run')
  await app.watch([5, 10].map(atS => coreStatus(atS, { state: 'emergency', valves: valves(true) })))
  carryOut('reset_alarm')
  await app.watch([true, true, false, false].map(on => coreStatus(15, { ...IDLE, valves: valves(on) })))

  const { run, events } = await app.whole()
  assert.deepEqual(
    events.map(({ atS, detail }) => [atS, detail]),
    [
      [0, 'heating'],
      [0, 'Settings changed: boiler offset from 0.00 °C to 0.50 °C'],
      [0, 'Settings changed: vent condenser limit from 65.0 °C to 45.0 °C'],
      [0, 'Stop run pressed'],
      [5, 'emergency'],
      [15, 'Reset alarm pressed'],
      [25, 'Cooling water shut'],
    ],
  )
  assert.equal(run.elapsedS, 5)
})

test("the water's last shutting is listed once when a core-only controller tells of it too", async t => {
  const app = createRig(t).openApp()
  const withWater = (atS, cooling, rest) => coreStatus(atS, { ...rest, valves: { cooling } })
  await app.watch([withWater(0, true), withWater(5, true, { state: 'finished' }), withWater(10, true, IDLE)])
  app.recorder.event(event('valve', 'Water off'))
  await app.watch([withWater(15, false, IDLE)])
  app.recorder.event(event('valve', 'Water on, for the next run'))
  assert.deepEqual(linesOf((await app.whole()).events).slice(2), ['valve: Water off'])
})
