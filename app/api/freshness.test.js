import assert from 'node:assert/strict'
import { test } from 'node:test'
import { rig, STATUS } from './testing/rig.js'

const withUptime = (upS, bootId = 'first') => ({ ...STATUS, upMs: upS * 1000, bootId })
const withPing = (...uptime) => ({ ...withUptime(...uptime), features: ['ping'] })

const ageS = ({ session }) => Math.round((Date.now() - session.snapshot().heardAt) / 1000)
const isLive = ({ session }) => session.snapshot().live

function answerPing({ say, commands }, upS, bootId = 'first') {
  const { id } = commands().findLast(({ name }) => name === 'ping')
  say({ op: 'ack', id, upMs: upS * 1000, bootId })
}

test('the first status is not live until a round trip has dated it', t => {
  const app = rig(t, withPing(50))
  assert.deepEqual([isLive(app), app.session.snapshot().connection], [false, 'connecting'])
  answerPing(app, 50)
  assert.deepEqual([isLive(app), ageS(app)], [true, 0])
})

test('a link that is slow from the start, and stays so, never looks live', t => {
  const app = rig(t, withPing(50))
  answerPing(app, 75)
  for (let upS = 55; upS < 600; upS += 5) {
    app.timers.tick(5000)
    app.say(withPing(upS))
    assert.equal(isLive(app), false)
  }
  assert.deepEqual([ageS(app), app.session.snapshot().connection], [26, 'slow'])
})

test('a restart, or an uptime that stood still, costs one round trip and no false alarm', t => {
  const app = rig(t, withPing(50))
  answerPing(app, 50)
  for (const upS of [0, 1]) {
    app.timers.tick(12000)
    app.say(withPing(upS, 'second'))
    answerPing(app, upS, 'second')
    assert.deepEqual([isLive(app), ageS(app)], [true, 0])
  }
  assert.ok(!app.heard.includes('lost'))
})

test('firmware that offers a ping, and leaves its uptime out of the answer, is still live', t => {
  const app = rig(t, withPing(50))
  app.say({ op: 'ack', id: app.commands()[0].id })
  app.say(withPing(50))
  assert.equal(isLive(app), true)
})

const SERVER_ANSWERS = { 'its pong': { op: 'pong', id: 'a' }, 'its refusal': { op: 'error', reason: 'bad_message' } }

for (const [name, answer] of Object.entries(SERVER_ANSWERS)) {
  test(`a core-only controller’s statuses are dated by the server, through ${name} of a ping`, t => {
    const app = rig(t)
    const pings = () => app.sent.filter(({ op }) => op === 'ping').length
    let answered = 0
    function hearStatusAfter5s(unansweredPings) {
      app.timers.tick(5000)
      for (; answered < pings() - unansweredPings; answered++) app.say(answer)
      app.say(STATUS)
    }

    for (let count = 0; count < 3; count++) hearStatusAfter5s(0)
    assert.deepEqual([isLive(app), ageS(app)], [true, 0])
    for (let count = 0; count < 100; count++) {
      hearStatusAfter5s(13)
      if (count >= 3) assert.equal(app.session.snapshot().connection, 'slow')
    }
    hearStatusAfter5s(0)
    assert.deepEqual([isLive(app), ageS(app)], [true, 0])
  })
}

test('a server that ignores pings gets no more of them, and its statuses count from their arrival', t => {
  const app = rig(t)
  for (let count = 0; count < 10; count++) {
    app.timers.tick(5000)
    app.say(STATUS)
    assert.deepEqual([isLive(app), ageS(app)], [true, 0])
  }
  assert.equal(app.sent.filter(({ op }) => op === 'ping').length, 1)
})

test('with an uptime but no ping, a status that was stuck is old until a round trip says otherwise', t => {
  const app = rig(t, withUptime(50))
  app.timers.tick(9000)
  for (let upS = 55; upS < 200; upS += 5) {
    app.timers.tick(5000)
    app.say(withUptime(upS))
    assert.equal(ageS(app), 9)
  }
  app.say({ op: 'nack', id: app.commands().at(-1).id, reason: 'unknown_command' })
  app.say(withUptime(195))
  assert.equal(ageS(app), 0)
})

test('sleep ages a status, but never lengthens a command’s life', t => {
  const app = rig(t, withUptime(50))
  app.timers.tick(2000)
  app.sleep(9000)
  app.session.send('set_power', { pct: 10 })
  const [{ untilMs, bootId }] = app.commands()
  assert.deepEqual([ageS(app), untilMs, bootId], [11, 61500, 'first'])
})

test('a command for a core-only controller expires at the server, on each socket’s own clock', t => {
  const app = rig(t)
  app.say({ op: 'pong', id: 'a', socketMs: 300 })
  app.session.send('set_power', { pct: 10 })
  app.sockets[0].onclose()
  app.timers.tick(6000)
  app.sockets[1].onopen()
  assert.deepEqual(
    app.commands().map(({ relayByMs }) => relayByMs),
    [9800, 3500],
  )
})
