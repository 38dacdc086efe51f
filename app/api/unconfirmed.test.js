import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DEFAULT_PROGRAMS } from '../../protocol/programs.js'
import { DEFAULT_SETTINGS } from '../../protocol/settings.js'
import { rig, STATUS } from './testing/rig.js'

const IDLE = { ...STATUS, mode: 'idle', state: 'idle', powerPct: 0 }
const HEATING = { ...STATUS, mode: 'distillation', state: 'heating', powerPct: 100 }
const STOPPED = { ...STATUS, state: 'stopped', powerPct: 0 }
const START = { runId: 'run', mode: 'distillation', program: DEFAULT_PROGRAMS.distillation }

const toast = ({ notices }) => notices.get().toast
const banners = ({ notices }) => notices.get().banners.map(({ title }) => title)
const storedCommands = ({ storage }) => [...storage.records.keys()].filter(key => key.startsWith('command/'))

function hear(app, status, times = 1) {
  for (let count = 0; count < times; count++) {
    app.timers.tick(5000)
    app.say(status)
  }
}

test('a start whose answer was lost is not confirmed, until a status shows the run', t => {
  const app = rig(t, IDLE)
  app.session.send('start_run', START)
  app.timers.tick(10000)
  assert.equal(toast(app), 'Starting the run was not confirmed: the controller did not answer.')
  assert.deepEqual(app.session.snapshot().unconfirmed, { start_run: { name: 'start_run', args: START } })
  app.sockets.at(-1).onopen()
  hear(app, HEATING)
  assert.equal(toast(app), 'Starting the run worked: only the answer was lost.')
  assert.deepEqual([app.session.snapshot().unconfirmed, storedCommands(app)], [{}, []])
})

test('an ignored command has failed only once a status from after its expiry shows no change', t => {
  const app = rig(t)
  app.session.send('set_power', { pct: 60 })
  hear(app, STATUS, 2)
  assert.match(toast(app), /not confirmed/)
  hear(app, STATUS)
  assert.equal(toast(app), 'Setting the heater failed: the controller did not answer.')
})

test('what a status cannot tell stays not confirmed', async t => {
  const cases = {
    'settings that are not reported': ['set_settings', { ...DEFAULT_SETTINGS, rateUnit: 'l_h' }, STATUS],
    'a PID that is not reported': ['set_pid', { on: true, targetC: 65, sensor: 'mash' }, STATUS],
    'a run that has ended since': ['set_power', { pct: 60 }, STOPPED],
  }
  for (const [title, [name, args, status]] of Object.entries(cases)) {
    await t.test(title, t => {
      const app = rig(t)
      app.session.send(name, args)
      hear(app, status, 3)
      assert.match(toast(app), /not confirmed/)
      assert.deepEqual(storedCommands(app), [])
    })
  }
})

test('a command that was under way when the app closed is reported on return, and then settled', async t => {
  const first = rig(t)
  first.session.send('set_power', { pct: 60 })
  first.session.send('set_rate', { mlH: 300 })
  first.session.send('set_valve', { valve: 'heads', open: true })
  first.say({ op: 'ack', id: first.commands().at(-1).id })
  const app = await first.reopen(60000)
  assert.deepEqual(banners(app), [
    'Shed: setting the heater was not confirmed',
    'Shed: setting the take-off rate was not confirmed',
  ])
  hear(app, { ...STATUS, powerPct: 60, rateMlH: 0 }, 3)
  assert.deepEqual(banners(app), ['Shed: setting the heater worked', 'Shed: setting the take-off rate failed'])
  assert.deepEqual([app.commands(), storedCommands(app)], [[], []])
})

test('a failed Stop run stays on screen, through a restart, until the run has ended', async t => {
  const first = rig(t)
  first.session.send('stop_run')
  hear(first, STATUS, 100)
  assert.deepEqual([toast(first), banners(first)], [null, ['Shed: stopping the run failed']])
  const app = await first.reopen(60000)
  hear(app, STATUS, 3)
  assert.deepEqual(banners(app), ['Shed: stopping the run failed'])
  app.session.send('stop_run')
  app.say(STOPPED)
  app.say({ op: 'ack', id: app.commands()[0].id })
  assert.deepEqual([banners(app), storedCommands(app)], [[], []])
})

test('a core-only run that stops unasked is announced, also to an app that was closed', async t => {
  const app = await rig(t).reopen(60000)
  app.say(STOPPED)
  assert.deepEqual(banners(app), ['Shed: the run stopped, and this device did not ask'])
})

test('Next jar on an empty jar leaves no trace, so it is never said to have failed', t => {
  const jar = { number: 1, fraction: 'body', outlet: 'B', ml: 0 }
  const status = { ...STATUS, features: ['jars'], run: { id: 'run', elapsedS: 60, jar: 1, jars: [jar] } }
  const app = rig(t, status)
  assert.equal(app.session.snapshot().status.run.jars.length, 1)
  app.session.send('next_jar', { jar: 1 })
  hear(app, status, 3)
  assert.match(toast(app), /not confirmed/)
})
