import assert from 'node:assert/strict'
import { test } from 'node:test'
import * as fc from 'fast-check'
import { relayInMemory } from '../testing/inMemory.js'
import { command, error, hello, OTHER_ID, pair, presence, status, stop, times } from '../testing/samples.js'

const reasons = answers => answers.map(answer => answer.reason)

test('reports reach every phone of their controller, and no other', async t => {
  const { connect, paired } = relayInMemory(t)
  const [ours, theirs] = [await paired(), await paired(OTHER_ID)]
  const second = connect()
  await second.say(ours.auth)
  const reports = ['ack', 'nack', 'alarm', 'event'].map(op => ({ op, id: OTHER_ID })).concat(status())
  await ours.controller.say(...reports)
  assert.deepEqual([ours.phone.take(), second.take()], [reports, reports])
  assert.deepEqual([theirs.phone.take(), theirs.controller.take()], [[], []])
})

test('a command reaches only its own controller, known by name or not', async t => {
  const { connect, paired } = relayInMemory(t)
  const [ours, theirs] = [await paired(), await paired(OTHER_ID)]
  const second = connect()
  await second.say(ours.auth)
  ours.controller.take()
  const commands = [command(OTHER_ID), command('2', 'make_tea')]
  assert.deepEqual(await ours.phone.say(...commands), [])
  assert.deepEqual([ours.controller.take(), theirs.controller.take(), second.take()], [commands, [], []])
})

test('frames are passed on byte for byte', async t => {
  const { controller, phone } = await relayInMemory(t).paired()
  const report = '{ "new": "°C 🥃", "op": "status", "t": 12345678901234567890, "boilerC": 78.50 }'
  const order = '{"name":"x", "later":[1.0], "id":"1", "op":"cmd"}'
  await controller.say(report)
  assert.deepEqual(phone.frames, [report])
  await phone.say(order)
  assert.deepEqual(controller.frames, [order])
})

test('a report with bad fields is passed on, and so is a stop', async t => {
  const { controller, phone } = await relayInMemory(t).paired()
  const reports = [status({ mode: null, leak: true }), status({ leak: 'true' }), { op: 'alarm', kind: 7 }]
  assert.deepEqual(await controller.say(...reports), [])
  assert.deepEqual(phone.take(), reports)
  const stops = [{ ...stop('s'), untilMs: 'soon' }, stop(12), { op: 'cmd', name: 'emergency_stop' }]
  assert.deepEqual(await phone.say(...stops), [])
  assert.deepEqual(controller.take(), stops)
})

test("a phone's ping is answered in order with its other frames, whatever its limits", async t => {
  const { connect, paired } = relayInMemory(t)
  const { controller, phone, auth } = await paired()
  await controller.say(status())
  assert.deepEqual(await phone.say({ op: 'ping', id: '1' }), [status(), { op: 'pong', id: '1', socketMs: 0 }])
  assert.deepEqual(controller.take(), [])
  const afterFlood = await phone.say(...times(3000, number => command(`c${number}`)), { op: 'ping', id: '2' })
  assert.deepEqual(afterFlood.at(-1), { op: 'pong', id: '2', socketMs: 0 })
  controller.drop()
  const answers = await connect().say(auth, { op: 'ping', id: '3' })
  assert.deepEqual(answers, [
    { op: 'authed', online: false },
    { op: 'pong', id: '3', socketMs: 0 },
  ])
})

test('a phone cannot speak as a controller, or change its room', async t => {
  const { connect, paired } = relayInMemory(t)
  const [ours, theirs] = [await paired(), await paired(OTHER_ID)]
  const second = connect()
  await second.say(ours.auth)
  ours.controller.take()
  const tries = [status(), { op: 'ack', id: '1' }, { op: 'alarm', kind: 'leak' }, hello(), theirs.auth, pair()]
  assert.deepEqual(reasons(await ours.phone.say(...tries)), Array(tries.length).fill('bad_message'))
  assert.deepEqual([second.take(), ours.controller.take(), theirs.controller.take()], [[], [], []])
})

test('a controller cannot speak as the server or as a phone', async t => {
  const { controller, phone } = await relayInMemory(t).paired()
  const disguised = '{"op":"status","op":"error","reason":"bad_token"}'
  const tries = [error('bad_token'), { op: 'paired', token: 'x' }, presence(false), stop('1'), hello(), disguised]
  assert.deepEqual(reasons(await controller.say(...tries)), Array(tries.length).fill('bad_message'))
  assert.deepEqual(phone.take(), [])
})

test('phones hear the controller come and go, and no command waits for it', async t => {
  const { connect, paired } = relayInMemory(t)
  const { controller, phone, auth } = await paired()
  controller.drop()
  assert.deepEqual(await phone.say(command('1'), stop('2')), [presence(false)])
  assert.deepEqual(await connect().say(auth), [{ op: 'authed', online: false }])
  assert.deepEqual(await connect().say(hello()), [{ op: 'welcome' }, { op: 'watch' }])
  assert.deepEqual(phone.take(), [presence(true)])
})

test('a phone that joins is given no status from before', async t => {
  const { connect, paired } = relayInMemory(t)
  const { controller, phone, auth } = await paired()
  phone.drop()
  assert.deepEqual(await controller.say(status()), [])
  assert.deepEqual(await connect().say(auth), [{ op: 'authed', online: true }])
})

test('a bad frame is told what is wrong with it', async t => {
  const { connect } = relayInMemory(t)
  const answers = await connect().say('{', 'null', pair({ code: 123456 }), pair({ id: 'A1' }), hello({ key: 'short' }))
  const causes = [/not JSON/, /pair, auth or hello/, /^code: /, /^id: A controller ID is 12/, /^key: /]
  causes.forEach((cause, index) => assert.match(answers[index].detail, cause))
})

test('no frame from anyone upsets the relay, or gets into another room', async t => {
  const { connect, paired } = relayInMemory(t)
  const [ours, theirs] = [await paired(), await paired(OTHER_ID)]
  const op = fc.constantFrom('pair', 'auth', 'hello', 'cmd', 'status', 'ack', 'error', '__proto__', 'constructor')
  const id = fc.oneof(fc.constant(OTHER_ID), fc.jsonValue())
  const fields = { op, id, code: fc.jsonValue(), token: fc.string(), name: fc.jsonValue(), key: fc.jsonValue() }
  const frame = fc.oneof(fc.string(), fc.json(), fc.record(fields, { requiredKeys: ['op'] }))
  const property = fc.asyncProperty(frame, async message => {
    assert.deepEqual(
      reasons(await connect().say(message)).filter(reason => reason === 'unavailable'),
      [],
    )
    await ours.phone.say(message)
    await ours.controller.say(message)
    assert.deepEqual([theirs.phone.take(), theirs.controller.take()], [[], []])
  })
  await fc.assert(property, { seed: 7, numRuns: 300 })
  await ours.phone.say(stop('s'))
  assert.deepEqual(ours.controller.take(), [stop('s')])
})

test('a shutdown closes every socket as a restart, and tells no phone that its controller went', async t => {
  const { relay, connect, paired } = relayInMemory(t)
  const { controller, phone } = await paired()
  const stranger = connect()
  relay.close()
  assert.deepEqual([controller.closedWith, phone.closedWith, stranger.closedWith], [1001, 1001, 1001])
  assert.deepEqual(phone.take(), [])
})
