import assert from 'node:assert/strict'
import test from 'node:test'
import { CODE, ID, openStandIn } from '../testing/standIn.js'

test('it says hello with a key that lasts, and gives a status at once on welcome and on watch', t => {
  const standIn = openStandIn(t)
  standIn.sockets[0].hear({ op: 'watch' })
  assert.deepEqual(
    standIn.sent.map(({ op }) => op),
    ['hello', 'status', 'status'],
  )
  standIn.cutPower()
  const [first, second] = standIn.sentOf('hello')
  assert.deepEqual([first.id, first.code, first.key.length], [ID, CODE, 64])
  assert.deepEqual(second, first)
})

for (const [speed, statuses] of [
  [1, 2],
  [7, 14],
  [60, 120],
  [250, 500],
  [1000, 500],
  [10000, 500],
]) {
  test(`at speed ${speed}, ten real seconds bring ${statuses} statuses`, t => {
    const standIn = openStandIn(t, { speed })
    const start = standIn.status()
    standIn.sent.length = 0
    standIn.clock.tick(10000)
    assert.equal(standIn.sent.length, statuses)
    assert.deepEqual([standIn.status().t - start.t, standIn.status().upMs], [speed * 10000, 10000])
    assert.ok(standIn.sent.every(status => (status.t - start.t) % 5000 === 0))
  })
}

test('a fast-forward sends one status, and a change of speed takes effect', t => {
  const standIn = openStandIn(t)
  const start = standIn.status()
  standIn.sent.length = 0
  standIn.fastForward(3600)
  assert.equal(standIn.sent.length, 1)
  standIn.setSpeed(100)
  standIn.clock.tick(1000)
  assert.equal(standIn.status().t - start.t, 3700000)
})

test('it runs on with no link, and tries again with a backoff of at most 4 s', t => {
  const standIn = openStandIn(t, { speed: 10 })
  standIn.start('distillation')
  const waitsMs = []
  while (waitsMs.length < 12) {
    const [count, sinceMs] = [standIn.sockets.length, standIn.clock.now]
    standIn.sockets.at(-1).emit('error', new Error('refused'))
    standIn.sockets.at(-1).emit('close')
    while (standIn.sockets.length === count) standIn.clock.next()
    waitsMs.push(standIn.clock.now - sinceMs)
  }
  assert.ok(waitsMs[0] <= 250 && waitsMs.at(-1) >= 2000 && Math.max(...waitsMs) <= 4000, `${waitsMs}`)
  standIn.join()
  assert.ok(standIn.sent.at(-1).run.elapsedS > 150)
  assert.equal(standIn.logged.length, 2)
})

test('field case: a socket that stays open but goes silent is replaced', t => {
  const standIn = openStandIn(t)
  standIn.clock.tick(60000)
  assert.equal(standIn.sockets.length, 1)
  standIn.sockets[0].answersPings = false
  standIn.clock.tick(15250)
  assert.deepEqual(
    standIn.sockets.map(({ terminated }) => terminated),
    [true, false],
  )

  standIn.sockets[0].hear({ op: 'cmd', id: 'ghost', name: 'set_power', args: { pct: 100 } })
  assert.equal(standIn.status().state, 'idle')
  standIn.clock.tick(16000)
  assert.equal(standIn.sockets.length, 3, 'a socket that is never welcomed is replaced too')
})

for (const [error, waitMs] of [
  [{ reason: 'too_many_tries', retryAfterS: 30 }, 30000],
  [{ reason: 'replaced' }, 4000],
  [{ reason: 'id_taken' }, 60000],
  [{ reason: 'not_allowed' }, 10000],
]) {
  test(`after ${error.reason} it waits ${waitMs} ms before it asks again`, t => {
    const standIn = openStandIn(t)
    standIn.sockets[0].hear({ op: 'error', ...error })
    standIn.clock.tick(waitMs - 1)
    assert.equal(standIn.sockets.length, 1)
    standIn.clock.tick(1)
    assert.equal(standIn.sockets.length, 2)
  })
}

for (const [reason, advice] of [
  ['id_taken', /another controller's key.* release A1B2C3D4E5F6/],
  ['not_allowed', /does not take new controllers.* allow A1B2C3D4E5F6/],
]) {
  test(`a running controller that is refused with ${reason} says why and what to do, once`, t => {
    const standIn = openStandIn(t)
    standIn.start('distillation')
    standIn.sockets[0].emit('close')
    for (const waitMs of [250, 60000]) {
      const count = standIn.sockets.length
      standIn.clock.tick(waitMs)
      while (standIn.sockets.length === count || standIn.sockets.at(-1).terminated) standIn.clock.next()
      standIn.sockets.at(-1).hear({ op: 'error', reason })
    }
    assert.equal(standIn.logged.filter(line => advice.test(line)).length, 1)
    assert.equal(standIn.status().state, 'heating')
  })
}

test('a ping is answered with the uptime and no status, also when it is repeated', t => {
  const standIn = openStandIn(t)
  const { bootId } = standIn.status()
  for (const upMs of [300, 600]) {
    standIn.clock.tick(300)
    standIn.sent.length = 0
    standIn.do('ping', {}, { id: 'same' })
    assert.deepEqual(standIn.sent, [{ op: 'ack', id: 'same', upMs, bootId }])
  }
})

test('silence sends nothing on an open socket, and ignoring drops only commands', t => {
  const standIn = openStandIn(t)
  standIn.sent.length = 0
  standIn.cause('silence')
  standIn.clock.tick(60000)
  assert.deepEqual([standIn.sent, standIn.sockets[0].terminated], [[], false])

  standIn.clear('silence')
  standIn.cause('ignore')
  standIn.do('ping')
  standIn.sent.length = 0
  assert.equal(standIn.ask('set_power', { pct: 50 }), undefined)
  standIn.clock.tick(10000)
  assert.deepEqual(
    standIn.sent.map(({ state }) => state),
    ['idle', 'idle'],
  )
  standIn.clear('ignore')
  standIn.do('set_power', { pct: 50 })
})

test('closing leaves no timer or socket', t => {
  const standIn = openStandIn(t)
  standIn.close()
  assert.deepEqual([standIn.clock.countTimers(), standIn.sockets[0].terminated], [0, true])
})

test('a core-only controller neither sends nor heeds an extra', t => {
  const standIn = openStandIn(t, { coreOnly: true })
  standIn.sent.length = 0
  standIn.sockets[0].hear({ op: 'watch' })
  for (const name of ['get_history', 'ping', 'take_over', 'next_jar']) standIn.ask(name)
  standIn.ask('test_valve', { valve: 'heads' })
  assert.deepEqual(standIn.sent, [])

  assert.equal(standIn.ask('stop_run'), undefined)
  standIn.do('set_valve', { valve: 'heads', open: true, stopAfterMl: 5 }, { untilMs: -1, bootId: 'another' })
  assert.equal(standIn.status().measured, null)
  standIn.do('emergency_stop')
  standIn.do('reset_alarm')
  standIn.start('mashing', { pauses: [{ tempC: 65, holdMin: 5, wait: true }], rampPowerPct: 50 })
  const { pauses, rampPowerPct } = standIn.status().run.program
  assert.deepEqual([pauses[0].holdMin, Boolean(pauses[0].wait), rampPowerPct === 50], [5, false, false])
  standIn.cause('leak')
  standIn.fastForward(5)

  assert.deepEqual(standIn.sentOf('alarm'), [{ op: 'alarm', kind: 'leak' }])
  assert.deepEqual([...new Set(standIn.sent.map(message => Object.keys(message).join(' ')))].sort(), [
    'op id',
    'op kind',
    'op t mode state boilerC columnC takeoffC ventC mashC powerPct rateMlH valves leak',
    'op type detail value',
  ])
})
