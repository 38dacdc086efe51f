import assert from 'node:assert/strict'
import test from 'node:test'
import { CODE, ID, openBench } from '../testing/bench.js'

test('it says hello with a key that lasts, and gives a status at once on welcome and on watch', t => {
  const bench = openBench(t)
  bench.sockets[0].hear({ op: 'watch' })
  assert.deepEqual(
    bench.sent.map(({ op }) => op),
    ['hello', 'status', 'status'],
  )
  bench.cutPower()
  const [first, second] = bench.sentOf('hello')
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
    const bench = openBench(t, { speed })
    const start = bench.status()
    bench.sent.length = 0
    bench.clock.tick(10000)
    assert.equal(bench.sent.length, statuses)
    assert.deepEqual([bench.status().t - start.t, bench.status().upMs], [speed * 10000, 10000])
    assert.ok(bench.sent.every(status => (status.t - start.t) % 5000 === 0))
  })
}

test('a fast-forward sends one status, and a change of speed takes effect', t => {
  const bench = openBench(t)
  const start = bench.status()
  bench.sent.length = 0
  bench.fastForward(3600)
  assert.equal(bench.sent.length, 1)
  bench.setSpeed(100)
  bench.clock.tick(1000)
  assert.equal(bench.status().t - start.t, 3700000)
})

test('it runs on with no link, and tries again with a backoff of at most 4 s', t => {
  const bench = openBench(t, { speed: 10 })
  bench.start('distillation')
  const waitsMs = []
  while (waitsMs.length < 12) {
    const [count, sinceMs] = [bench.sockets.length, bench.clock.now]
    bench.sockets.at(-1).emit('error', new Error('refused'))
    bench.sockets.at(-1).emit('close')
    while (bench.sockets.length === count) bench.clock.next()
    waitsMs.push(bench.clock.now - sinceMs)
  }
  assert.ok(waitsMs[0] <= 250 && waitsMs.at(-1) >= 2000 && Math.max(...waitsMs) <= 4000, `${waitsMs}`)
  bench.join()
  assert.ok(bench.sent.at(-1).run.elapsedS > 150)
  assert.equal(bench.said.length, 2)
})

test('field case: a socket that stays open but goes silent is replaced', t => {
  const bench = openBench(t)
  bench.clock.tick(60000)
  assert.equal(bench.sockets.length, 1)
  bench.sockets[0].answersPings = false
  bench.clock.tick(15250)
  assert.deepEqual(
    bench.sockets.map(({ terminated }) => terminated),
    [true, false],
  )

  bench.sockets[0].hear({ op: 'cmd', id: 'ghost', name: 'set_power', args: { pct: 100 } })
  assert.equal(bench.status().state, 'idle')
  bench.clock.tick(16000)
  assert.equal(bench.sockets.length, 3, 'a socket that is never welcomed is replaced too')
})

for (const [error, waitMs] of [
  [{ reason: 'too_many_tries', retryAfterS: 30 }, 30000],
  [{ reason: 'replaced' }, 4000],
  [{ reason: 'id_taken' }, 60000],
]) {
  test(`after ${error.reason} it waits ${waitMs} ms before it asks again`, t => {
    const bench = openBench(t)
    bench.sockets[0].hear({ op: 'error', ...error })
    bench.clock.tick(waitMs - 1)
    assert.equal(bench.sockets.length, 1)
    bench.clock.tick(1)
    assert.equal(bench.sockets.length, 2)
  })
}

test('silence sends nothing on an open socket, and ignoring drops only commands', t => {
  const bench = openBench(t)
  bench.sent.length = 0
  bench.cause('silence')
  bench.clock.tick(60000)
  assert.deepEqual([bench.sent, bench.sockets[0].terminated], [[], false])

  bench.clear('silence')
  bench.cause('ignore')
  bench.sent.length = 0
  assert.equal(bench.ask('set_power', { pct: 50 }), undefined)
  bench.clock.tick(10000)
  assert.deepEqual(
    bench.sent.map(({ state }) => state),
    ['idle', 'idle'],
  )
  bench.clear('ignore')
  bench.do('set_power', { pct: 50 })
})

test('closing leaves no timer or socket', t => {
  const bench = openBench(t)
  bench.close()
  assert.deepEqual([bench.clock.countTimers(), bench.sockets[0].terminated], [0, true])
})

test('a core-only controller neither sends nor heeds an extra', t => {
  const bench = openBench(t, { coreOnly: true })
  bench.sent.length = 0
  bench.sockets[0].hear({ op: 'watch' })
  bench.ask('get_history')
  bench.ask('test_valve', { valve: 'heads' })
  assert.deepEqual(bench.sent, [])

  assert.equal(bench.ask('stop_run'), undefined)
  bench.do('set_valve', { valve: 'heads', open: true, stopAfterMl: 5 }, { untilMs: -1, bootId: 'another' })
  assert.equal(bench.status().measured, null)
  bench.do('emergency_stop')
  bench.do('reset_alarm')
  bench.cause('leak')

  assert.deepEqual(bench.sentOf('alarm'), [{ op: 'alarm', kind: 'leak' }])
  assert.deepEqual([...new Set(bench.sent.map(message => Object.keys(message).join(' ')))].sort(), [
    'op id',
    'op kind',
    'op t mode state boilerC columnC takeoffC ventC mashC powerPct rateMlH valves leak',
    'op type detail value',
  ])
})
