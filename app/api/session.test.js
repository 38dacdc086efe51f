import assert from 'node:assert/strict'
import { test } from 'node:test'
import { rig, STATUS } from './testing/rig.js'

test('a retry whose timer fires after the phone has slept is not sent', async t => {
  const { session, timers, commands, sleep } = rig(t)
  const outcome = session.send('set_power', { pct: 100 })
  sleep(600000)
  timers.tick(5000)
  // The calendar may only have jumped, in which case the first try can still act.
  assert.ok(session.snapshot().pending.heater)
  timers.tick(5000)
  assert.deepEqual(await outcome, { status: 'failed', reason: 'no_answer' })
  assert.equal(commands().length, 1)
})

test('frames that waited while the phone slept are dropped, and a quick return is not announced', t => {
  const { session, sockets, heard, say, sleep } = rig(t)
  sleep(600000)
  say(STATUS)
  assert.deepEqual([session.snapshot().live, session.snapshot().connection], [false, 'connecting'])
  sockets[1].onopen()
  say(STATUS)
  assert.equal(session.snapshot().connection, 'online')
  assert.ok(!heard.includes('lost'))
})

test('a second press is a new stop, and the ack of the first does not clear it', async t => {
  const { session, say } = rig(t)
  const [first, second] = [session.emergencyStop(), session.emergencyStop()]
  assert.notEqual(first.id, second.id)
  say({ op: 'ack', id: first.id })
  say({ op: 'nack', id: second.id, reason: 'not_now' })
  assert.equal(session.snapshot().stopWaiting, true)
  say({ op: 'ack', id: second.id })
  assert.equal(session.snapshot().stopWaiting, false)
})

test('a stop goes out at once and is repeated, even with the disk full', t => {
  const { session, timers, storage, commands } = rig(t)
  storage.full = true
  session.send('set_power', { pct: 100 }, { debounced: true })
  session.emergencyStop()
  assert.equal(commands().length, 1)
  timers.tick(4000)
  assert.deepEqual(
    commands().map(({ name, priority }) => `${name} ${priority}`),
    Array(3).fill('emergency_stop top'),
  )
})

test('a stop does not wait behind other sockets that are opening', t => {
  const { session, sockets, connectQueue, commands } = rig(t)
  connectQueue.isHeldUp = true
  session.setNetwork(true)
  assert.equal(sockets.length, 1)
  const stop = session.emergencyStop()
  sockets[1].onopen()
  assert.deepEqual(commands(), [stop])
})

test('stopping the run ends the retries of what could start another', async t => {
  const { session } = rig(t)
  const heating = session.send('set_power', { pct: 100 })
  session.send('stop_run')
  assert.deepEqual(await heating, { status: 'cancelled' })
})

test('each of an alarm message, a leak and an emergency shows the alarm', t => {
  const { session, say } = rig(t)
  const kind = () => session.snapshot().alarm?.kind
  say({ op: 'alarm', kind: 'vent' })
  say(STATUS)
  assert.equal(kind(), 'vent')
  session.silence()
  say(STATUS)
  assert.equal(kind(), undefined)
  say({ ...STATUS, leak: 1 })
  assert.deepEqual([kind(), session.snapshot().alarm.silenced], ['leak', false])
  say(STATUS)
  say({ ...STATUS, state: 'emergency' })
  assert.equal(kind(), 'unknown')
})

test("silencing one run's alarm does not silence the next run's", t => {
  const { session, say } = rig(t)
  const emergencyIn = id => say({ ...STATUS, state: 'emergency', alarm: 'leak', run: { id, elapsedS: 5 } })
  emergencyIn('first')
  session.silence()
  emergencyIn('second')
  assert.equal(session.snapshot().alarm.silenced, false)
})

test('a bad frame crashes nothing, and a bad field costs only itself', t => {
  const { session, heard, say } = rig(t)
  for (const frame of ['{', 'null', '[]', '{"op":"status"}', 'x'.repeat(70000)]) say(frame)
  assert.equal(heard.filter(type => type === 'unreadable').length, 5)
  say({ ...STATUS, boilerC: -127, columnC: '78', ventC: 21, valves: 3, run: 'soon', settings: {} })
  const { temperatures, status } = session.snapshot()
  assert.deepEqual(temperatures, { boiler: null, column: null, takeoff: null, vent: 21, mash: null })
  assert.deepEqual(status.valves, { takeoff: null, heads: null, cooling: null })
})

test('reconnecting backs off to a few seconds, and a returning network cuts the wait short', t => {
  const { session, timers, sockets } = rig(t)
  for (let failures = 1; failures <= 10; failures++) {
    sockets.at(-1).onclose()
    timers.tick(4000)
    assert.equal(sockets.length, failures + 1)
  }
  sockets.at(-1).onclose()
  timers.tick(1999)
  assert.equal(sockets.length, 11)
  session.setNetwork(true)
  assert.equal(sockets.length, 12)
})

test('with its timers held back, messages alone send a slider’s value, retry it and give up', async t => {
  const { session, say, commands, holdTimers } = rig(t)
  const outcome = session.send('set_power', { pct: 100 }, { debounced: true })
  for (const ms of [1000, 5000, 5000]) {
    holdTimers(ms)
    say(STATUS)
  }
  assert.equal(commands().length, 2)
  assert.deepEqual(await outcome, { status: 'failed', reason: 'no_answer' })
})

test('with its timers held back, a stop is repeated and a dropped socket replaced', t => {
  const { session, sockets, say, commands, holdTimers } = rig(t)
  session.emergencyStop()
  holdTimers(5000)
  say(STATUS)
  sockets[0].onclose()
  sockets[1].onopen()
  assert.equal(commands().length, 3)
})

test('a slider’s value that was held back past its time is never sent', async t => {
  const { session, say, commands, holdTimers } = rig(t)
  const outcome = session.send('set_power', { pct: 100 }, { debounced: true })
  holdTimers(12000)
  say(STATUS)
  assert.equal((await outcome).status, 'failed')
  assert.deepEqual(commands(), [])
})

test('a revoked pairing is tried again only for a stop, which a server that has its records back takes', t => {
  const { session, timers, sockets, say, commands } = rig(t)
  say({ op: 'error', reason: 'bad_token' })
  timers.tick(60000)
  assert.deepEqual([sockets.length, session.snapshot().connection], [1, 'revoked'])

  const stop = session.emergencyStop()
  sockets[1].onopen()
  say({ op: 'error', reason: 'bad_token' })
  timers.tick(4000)
  sockets[2].onopen()
  assert.equal(session.snapshot().connection, 'revoked')
  say(STATUS)
  assert.equal(session.snapshot().connection, 'online')
  assert.deepEqual(commands().at(-1), stop)
})

test('a link on which a socket takes 25 s to open still carries a stop and its ack', t => {
  const { session, timers, sockets, say } = rig(t)
  sockets[0].onclose()
  const stop = session.emergencyStop()
  let openingForS = 0
  for (let second = 0; second < 120 && openingForS < 25; second++) {
    const count = sockets.length
    timers.tick(1000)
    openingForS = sockets.length === count ? openingForS + 1 : 0
  }
  assert.equal(openingForS, 25)
  const socket = sockets.at(-1)
  socket.onopen()
  timers.tick(25000)
  assert.equal(sockets.at(-1), socket)
  say({ op: 'ack', id: stop.id })
  assert.equal(session.snapshot().stopWaiting, false)
})

test('reopened, it has what the controller was last doing, as old and with PID unknown', async t => {
  const first = rig(t)
  first.timers.tick(5000)
  first.say({ ...STATUS, powerPct: 70, pid: { on: false } })
  const { session, timers } = await first.reopen(3600000)
  timers.tick(15000)
  const { status, live, heardAt, pid } = session.snapshot()
  assert.deepEqual([status.state, status.powerPct, status.boilerC], ['manual', 70, 78])
  assert.deepEqual([live, Date.now() - heardAt, pid], [false, 3615000, null])
})

test('a core-only controller’s PID is known only while nobody else can have changed it', t => {
  const { session, sockets, say, commands } = rig(t)
  const goal = { on: true, targetC: 65, sensor: 'mash' }
  const isOn = () => session.snapshot().pid?.on ?? 'unknown'
  function order(name, args) {
    session.send(name, args)
    say(STATUS)
    say({ op: 'ack', id: commands().at(-1).id })
  }

  assert.equal(isOn(), 'unknown')
  order('set_pid', goal)
  assert.deepEqual(session.snapshot().pid, goal)
  say({ op: 'ack', id: 'from another phone' })
  assert.equal(isOn(), 'unknown')
  order('set_power', { pct: 50 })
  assert.equal(isOn(), false)
  sockets[0].onclose()
  sockets[1].onopen()
  say(STATUS)
  assert.equal(isOn(), 'unknown')

  const idle = { ...STATUS, mode: 'idle', state: 'idle' }
  say(idle)
  order('set_rate', { mlH: 100 })
  assert.equal(isOn(), false)
  say(idle)
  say(STATUS)
  assert.equal(isOn(), 'unknown')
})
