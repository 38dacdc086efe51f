import assert from 'node:assert/strict'
import { test } from 'node:test'
import { describeCause } from '../domain/alarms.js'
import { rig, STATUS } from './testing/rig.js'

const IDLE = { ...STATUS, mode: 'idle', state: 'idle', powerPct: 0 }
const EMERGENCY = { ...IDLE, state: 'emergency' }

const condition = (id, code, rest) => ({ id, kind: 'alarm', code, figures: {}, agoS: 0, at: null, ...rest })
const named = (...conditions) => ({ ...EMERGENCY, run: null, alarm: conditions[0].code, conditions })

const sounding = ({ session }) => {
  const { causes = [] } = session.snapshot().alarm ?? {}
  return causes.filter(({ silenced }) => !silenced).map(({ kind }) => kind)
}

function words({ session }) {
  const snapshot = session.snapshot()
  return snapshot.alarm.causes.map(cause => describeCause(cause, snapshot))
}

/** Too short a time for the controller to count as offline. */
function dropSocket({ sockets, timers }) {
  sockets.at(-1).onclose()
  timers.tick(1000)
  sockets.at(-1).onopen()
}

function stopAndAck({ session, say }) {
  const { id } = session.emergencyStop()
  say({ op: 'ack', id })
  return id
}

test('a leak silenced while idle does not silence the next, and stays silenced itself', async t => {
  const app = rig(t, named(condition('a', 'leak')))
  app.session.silence()
  const reopened = await app.reopen(60000)
  reopened.say(named(condition('a', 'leak')))
  assert.equal(reopened.session.snapshot().alarm.silenced, true)
  dropSocket(reopened)
  reopened.say(named(condition('b', 'leak')))
  assert.deepEqual(sounding(reopened), ['leak'])
})

const GAPS = {
  'a dropped socket': dropSocket,
  'a controller that rejoined': ({ say }) => say({ op: 'presence', online: true }),
  'a phone that slept': ({ sleep }) => sleep(20000),
}
for (const [gap, happen] of Object.entries(GAPS)) {
  test(`an alarm with no identity sounds again after ${gap}`, t => {
    const app = rig(t, { ...EMERGENCY, leak: true })
    app.session.silence()
    app.timers.tick(5000)
    app.say({ ...EMERGENCY, leak: true })
    assert.deepEqual(sounding(app), [])
    happen(app)
    assert.deepEqual(sounding(app), [])
    // The first thing that a woken phone hears may be dropped as stale.
    app.say({ ...EMERGENCY, leak: true })
    app.say({ ...EMERGENCY, leak: true })
    assert.deepEqual(sounding(app), ['leak'])
  })
}

test('with a core-only controller, an own stop is quiet and silences no later emergency', t => {
  const app = rig(t)
  stopAndAck(app)
  app.say(EMERGENCY)
  assert.deepEqual([words(app)[0].title, sounding(app)], ['Stopped by hand', []])
  dropSocket(app)
  app.say(EMERGENCY)
  assert.deepEqual([words(app)[0].title, sounding(app)], ['Emergency', ['unknown']])
})

test('a stop that waited offline does not pass for the cause of an emergency found on return', t => {
  const app = rig(t)
  app.sockets.at(-1).onclose()
  const { id } = app.session.emergencyStop()
  app.timers.tick(1000)
  app.sockets.at(-1).onopen()
  app.say({ op: 'ack', id })
  app.say(EMERGENCY)
  assert.deepEqual(sounding(app), ['unknown'])
})

test('a hot vent after an own stop is named and sounded, whether or not the controller names it', t => {
  const app = rig(t)
  const stop = condition('s', 'manual', { figures: { stopId: stopAndAck(app) } })
  app.say(named(stop))
  assert.deepEqual(sounding(app), [])
  app.say(named(stop, condition('v', 'vent', { figures: { tempC: 77, limitC: 65 } })))
  const expected = ['Vent condenser too hot', 'Stopped by hand']
  assert.deepEqual([sounding(app), words(app).map(({ title }) => title)], [['vent'], expected])

  app.say(STATUS)
  stopAndAck(app)
  app.say(EMERGENCY)
  app.say({ ...EMERGENCY, ventC: 77 })
  app.say({ ...EMERGENCY, ventC: 20 })
  assert.deepEqual([sounding(app), words(app).map(({ title }) => title)], [['vent'], expected])
  assert.match(words(app)[0].facts, /It reached 77.0.°C; the limit is 65.0.°C/)
})

test('an alarm seen late gives its own time and value, and no time that is not known', t => {
  const app = rig(t, null)
  const figures = { tempC: 104.2, limitC: 103 }
  const twoDaysS = 2 * 86400
  app.say({ ...named(condition('a', 'boiler', { figures, agoS: twoDaysS })), boilerC: 20 })
  assert.match(words(app)[0].facts, /^It began 2 days ago.* It reached 104.2.°C/)
  app.say(named(condition('b', 'boiler', { figures, agoS: 1, at: Date.now() - 1500 * twoDaysS })))
  assert.match(words(app)[0].facts, /^It began 3 days ago/)
  app.say(named(condition('c', 'boiler', { figures, agoS: null })))
  assert.match(words(app)[0].facts, /^It was first heard of at/)
  app.say(named(condition('d', 'vent')))
  assert.match(words(app)[0].facts, /^It began at [^.]+\.$/)
})

test('a late stop says when it was pressed, and whether here', t => {
  const app = rig(t)
  const pressedAt = Date.now() - 3 * 86400000
  app.say(named(condition('a', 'manual', { figures: { stopId: 'theirs', pressedAt } })))
  assert.match(words(app)[0].facts, /^Pressed on another device 3 days ago/)
  assert.deepEqual(sounding(app), ['manual'])
  app.say(named(condition('b', 'manual', { figures: { stopId: stopAndAck(app), pressedAt } })))
  assert.match(words(app)[0].facts, /^Your own stop, pressed on this device 3 days ago/)
})

test('the silence that release 1.0.0 stored opens, and hides no alarm', async t => {
  const app = rig(t, null)
  const value = { lastSeenAt: 3, mode: 'idle', state: 'emergency', hushed: { runId: null, kinds: ['leak'] } }
  await app.storage.setItem('sighting/A1B2C3D4E5F6', JSON.stringify({ version: 1, value }))
  const reopened = await app.reopen(0)
  reopened.say({ ...EMERGENCY, leak: true })
  assert.deepEqual(sounding(reopened), ['leak'])
  assert.deepEqual(JSON.parse(await app.storage.getItem('sighting/A1B2C3D4E5F6')).value.hushed, value.hushed)
})
