import assert from 'node:assert/strict'
import test from 'node:test'
import { openStandIn } from '../testing/standIn.js'
import { QUEUE_LIMITS } from './requestQueue.js'

const FLOOD = 4 * 490

/** A run with some pages of history, on a link that the server has stopped reading. */
function onSlowLink(t) {
  const standIn = openStandIn(t)
  const [socket] = standIn.sockets
  standIn.start('distillation', {}, 'wash')
  standIn.fastForward(2500)
  socket.answersPings = false
  standIn.sent.length = 0

  function drain() {
    socket.answersPings = true
    socket.emit('pong')
  }
  return { standIn, drain }
}

for (const [what, ask] of Object.entries({
  pages: standIn => standIn.ask('get_history', { runId: 'wash' }),
  commands: (standIn, count) => standIn.ask('set_power', { pct: 1 + (count % 9) }),
  pings: standIn => standIn.ask('ping'),
  'joining phones': standIn => standIn.sockets[0].hear({ op: 'watch' }),
})) {
  test(`a flood of ${what} puts little ahead of a stop's alarm and ack`, t => {
    const { standIn } = onSlowLink(t)
    for (let count = 0; count < FLOOD; count++) ask(standIn, count)
    assert.ok(JSON.stringify(standIn.sent).length < 16000)
    standIn.do('emergency_stop')
    assert.deepEqual([standIn.sentOf('alarm').length, standIn.still.outputs().heater], [1, 0])
  })
}

test('history past the limit is refused, and a command does not wait for the rest', t => {
  const { standIn, drain } = onSlowLink(t)
  for (let count = 0; count < FLOOD; count++) standIn.ask('get_history', { runId: 'wash' })
  standIn.ask('set_power', { pct: 20 }, { id: 'power' })
  standIn.sent.length = 0
  drain()
  assert.equal(standIn.sentOf('ack')[0].id, 'power')
  assert.equal(standIn.sentOf('history').length, QUEUE_LIMITS.waitingForHistory)
  assert.equal(standIn.sentOf('nack').length, FLOOD - 1 - QUEUE_LIMITS.waitingForHistory)
})

test('commands that a stop overtook never act', t => {
  const { standIn, drain } = onSlowLink(t)
  standIn.ask('get_history', { runId: 'wash' })
  standIn.ask('reset_alarm')
  standIn.ask('set_power', { pct: 90 })
  standIn.do('emergency_stop')
  drain()
  assert.deepEqual(
    standIn.sentOf('nack').map(({ reason }) => reason),
    ['expired', 'expired'],
  )
  assert.equal(standIn.status().state, 'emergency')
})

test('a command does not act after waiting long, or once its socket has gone', t => {
  const { standIn, drain } = onSlowLink(t)
  standIn.ask('get_history', { runId: 'wash' })
  standIn.ask('set_power', { pct: 10 })
  standIn.clock.tick(5001)
  drain()
  assert.equal(standIn.sentOf('nack')[0].reason, 'expired')

  standIn.sockets[0].answersPings = false
  standIn.ask('get_history', { runId: 'wash' })
  standIn.ask('set_power', { pct: 20 })
  standIn.sockets[0].emit('close')
  standIn.clock.tick(250)
  standIn.join()
  standIn.do('ping')
  assert.equal(standIn.status().powerPct, 100)
})

test('a flood of stops brings an ack for each, and not a status for each', t => {
  const { standIn } = onSlowLink(t)
  for (let count = 0; count < 100; count++) standIn.do('emergency_stop', {}, { id: 'stop' })
  assert.equal(standIn.sentOf('status').length, 1)
})
