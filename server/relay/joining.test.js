import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createMemoryStore } from '../stores/memory.js'
import { relayInMemory } from '../testing/inMemory.js'
import { CODE, error, hello, ID, KEY, OTHER_ID, pair, presence, status, stop, UNAVAILABLE } from '../testing/samples.js'
import { RELEASED } from './credentials.js'

const WELCOME = { op: 'welcome' }
const WATCH = { op: 'watch' }
const OTHER_KEY = 'x'.repeat(32)

test('a phone pairs in either letter case, and comes back with its token', async t => {
  const { connect } = relayInMemory(t)
  const controller = connect()
  assert.deepEqual(await controller.say(hello({ id: ID.toLowerCase() })), [WELCOME])
  const [{ op, token }] = await connect().say(pair())
  assert.equal(op, 'paired')
  assert.deepEqual(await connect().say({ op: 'auth', id: ID.toLowerCase(), token }), [{ op: 'authed', online: true }])
  assert.deepEqual(controller.take(), [WATCH, WATCH])
})

test('an unknown ID and an absent controller get the same answer, whatever the code', async t => {
  const { connect, paired } = relayInMemory(t)
  const { controller } = await paired()
  controller.drop()
  const answers = await connect().say(pair({ id: OTHER_ID }), pair(), pair({ code: '000000' }))
  assert.deepEqual(answers, [error('no_answer'), error('no_answer'), error('no_answer')])
})

test('a wrong code opens nothing, and the socket may try again', async t => {
  const { connect, paired } = relayInMemory(t)
  const { controller } = await paired()
  const phone = connect()
  const [wrong, refused] = await phone.say(pair({ code: '000000' }), stop('s'))
  assert.deepEqual([wrong, refused.reason], [error('wrong_code'), 'bad_message'])
  await controller.say(status())
  assert.deepEqual([phone.take(), controller.take()], [[], []])
  assert.equal((await phone.say(pair()))[0].op, 'paired')
})

test('a token fits only its own ID, and nothing behind a bad one is passed on', async t => {
  const { connect, paired } = relayInMemory(t)
  const [{ auth }, other] = [await paired(), await paired(OTHER_ID)]
  for (const forged of [{ id: OTHER_ID }, { token: '' }, { token: `${auth.token}é` }]) {
    const phone = connect()
    assert.deepEqual(await phone.say({ ...auth, ...forged }, stop('s')), [error('bad_token')])
    assert.equal(phone.closedWith, 1008)
  }
  assert.deepEqual(other.controller.take(), [])
})

test('an unknown ID is not a revocation', async t => {
  const { connect, paired } = relayInMemory(t)
  const { auth } = await paired()
  const phone = connect()
  assert.deepEqual(await phone.say({ ...auth, id: OTHER_ID }, stop('s')), [error('unknown_id')])
  assert.equal(phone.closedWith, 1013)
})

test('frames behind a slow join wait their turn, with the socket paused', async t => {
  const { connect, paired, store, clock } = relayInMemory(t)
  const { controller, auth } = await paired()
  const { read } = store
  store.read = id => new Promise(resolve => setTimeout(() => resolve(read(id)), 300))
  const phone = connect()
  assert.deepEqual(await phone.say(auth, stop('1'), stop('2')), [])
  assert.equal(phone.paused, true)
  await clock.tickAsync(300)
  assert.deepEqual(controller.take(), [WATCH, stop('1'), stop('2')])
  assert.equal(phone.paused, false)
})

test('another key cannot take a claimed ID, even with the right code', async t => {
  const { connect, paired } = relayInMemory(t)
  const { controller, phone } = await paired()
  const [refusal, ...more] = await connect().say(hello({ key: OTHER_KEY }), status())
  assert.deepEqual([refusal.reason, more], ['id_taken', []])
  assert.deepEqual([controller.closedWith, phone.take()], [null, []])
})

test('of two controllers that claim an ID at once, one wins', async t => {
  const { connect } = relayInMemory(t)
  const answers = await Promise.all([connect().say(hello()), connect().say(hello({ key: OTHER_KEY }))])
  assert.deepEqual(
    answers.flat().map(({ op, reason }) => reason ?? op),
    ['welcome', 'id_taken'],
  )
})

test('a controller replaces its older socket, and its phones never see it offline', async t => {
  const { connect, paired } = relayInMemory(t)
  const { controller: older, phone } = await paired()
  const newer = connect()
  assert.deepEqual(await newer.say(hello()), [WELCOME, WATCH])
  assert.deepEqual(older.take(), [error('replaced')])
  await older.say(status())
  older.drop()
  assert.deepEqual(await phone.say(stop('s')), [presence(true)])
  assert.deepEqual(newer.take(), [stop('s')])
})

test('a new code revokes every token for good, and closes those phones', async t => {
  const { connect, paired } = relayInMemory(t)
  const { phone, auth } = await paired()
  assert.deepEqual(await connect().say(hello({ code: '999999' }), status()), [WELCOME])
  assert.deepEqual([phone.take(), phone.closedWith], [[error('bad_token')], 1008])
  assert.deepEqual(await connect().say(pair()), [error('wrong_code')])
  await connect().say(hello())
  assert.deepEqual(await connect().say(auth), [error('bad_token')])
})

test('a record read before a new code cannot let an old token in after it', async t => {
  const { connect, paired, store, clock } = relayInMemory(t)
  const { auth } = await paired()
  const { read } = store
  store.read = async id => {
    store.read = read
    const record = await read(id)
    await new Promise(resolve => setTimeout(resolve, 300))
    return record
  }
  const [phone, controller] = [connect(), connect()]
  await phone.say(auth)
  await controller.say(hello({ code: '999999' }))
  await clock.tickAsync(300)
  assert.deepEqual([phone.take(), controller.closedWith], [[error('bad_token')], null])
})

test('a released ID closes its sockets, and another key may claim it', async t => {
  const { connect, paired, store, clock } = relayInMemory(t)
  const { controller, phone, auth } = await paired()
  await store.replace(ID, await store.read(ID), RELEASED)
  await clock.tickAsync(0)
  assert.deepEqual([phone.take(), controller.take()], [[error('bad_token')], [error('released')]])
  assert.deepEqual(await connect().say(auth), [error('bad_token')])
  assert.deepEqual(await connect().say(hello({ key: OTHER_KEY })), [WELCOME])
  assert.deepEqual(await connect().say(auth), [error('bad_token')])
})

test('with the store away, open rooms still admit their own, and nobody is told bad_token', async t => {
  const { connect, paired, store } = relayInMemory(t)
  const [{ controller, auth }, gone] = [await paired(), await paired(OTHER_ID)]
  gone.controller.drop()
  gone.phone.drop()
  store.read = store.spend = () => Promise.reject(new Error('away'))

  assert.deepEqual(await connect().say(auth, stop('s')), [{ op: 'authed', online: true }])
  assert.deepEqual(controller.take(), [WATCH, stop('s')])
  assert.deepEqual(await connect().say(hello()), [WELCOME, WATCH])
  for (const message of [gone.auth, { ...auth, token: 'perhaps newer' }, pair(), hello({ id: OTHER_ID })]) {
    const client = connect()
    assert.deepEqual([await client.say(message), client.closedWith], [[UNAVAILABLE], 1013])
  }
})

test('neither the record nor the log holds a code, key, token, reading or address', async t => {
  const store = createMemoryStore()
  const { connect, paired, logged } = relayInMemory(t, { store })
  const { controller, auth } = await paired()
  await controller.say(status(), `{"op":"status","boilerC":78.4375`)
  await connect().say(pair({ code: '314159' }), hello({ key: OTHER_KEY }))
  const kept = [await store.read(ID), ...logged].join('\n')
  assert.match(kept, /ID claimed/)
  for (const text of [CODE, '314159', KEY, OTHER_KEY, auth.token, '78.4375', '192.0.2.1']) {
    assert.ok(!kept.includes(text), text)
  }
})
