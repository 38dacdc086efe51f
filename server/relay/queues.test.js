import assert from 'node:assert/strict'
import { test } from 'node:test'
import * as fc from 'fast-check'
import { LIMITS } from '../limits.js'
import { relayInMemory } from '../testing/inMemory.js'
import { command, hello, numberedId, status, stop, times } from '../testing/samples.js'

const WINDOW = LIMITS.unansweredCommands

const request = id => command(id, 'get_history')
const page = id => ({ op: 'history', id })
const ack = id => ({ op: 'ack', id })
const flood = count => times(count, number => command(`flood ${number}`))
const idsOf = messages => messages.map(({ id }) => id)

async function twoPhones(relay, id) {
  const { controller, phone, auth } = await relay.paired(id)
  const other = relay.connect()
  await other.say(auth)
  controller.take()
  return { ...relay, controller, phone, other }
}

test('commands pass only as fast as they are answered, and phones take turns', async t => {
  const { controller, phone, other } = await twoPhones(relayInMemory(t))
  await other.say(...flood(400))
  await phone.say(command('mine'))
  assert.equal(controller.take().length, WINDOW)
  assert.deepEqual(idsOf(await controller.say(ack('flood 0'), ack('flood 1'))), [`flood ${WINDOW}`, 'mine'])
})

test('a stop passes whatever waits, and nothing from before it follows', async t => {
  const { controller, phone, other } = await twoPhones(relayInMemory(t))
  await other.say(...flood(400), command('reset', 'reset_alarm'))
  await phone.say(stop('s'), command('after'))
  assert.deepEqual(idsOf(controller.takeAll().slice(WINDOW)), ['s', 'after'])
  assert.match(other.take()[0].detail, /dropped/)
})

test("one phone's flood of stops does not hold up another's", async t => {
  const { controller, phone, other } = await twoPhones(relayInMemory(t))
  await other.say(...times(3000, number => stop(`flood ${number}`)))
  await phone.say(stop('s'))
  assert.deepEqual(controller.take().slice(WINDOW), [stop('s')])
})

test("a waiting command is never passed on late, nor to the controller's next socket", async t => {
  const { controller, phone, clock, connect } = await twoPhones(relayInMemory(t))
  await phone.say(...flood(100))
  await clock.tickAsync(LIMITS.commandWaitMs + 1)
  assert.equal(controller.takeAll().length, WINDOW)

  await phone.say(...flood(100))
  const newer = connect()
  await newer.say(hello())
  await clock.tickAsync(1000)
  assert.deepEqual(await newer.say(ack('flood 0')), [])
})

test('a command is dropped once its socket is older than it says, in the queue too, but a stop never', async t => {
  const { controller, phone, other, clock } = await twoPhones(relayInMemory(t))
  const by = (relayByMs, message) => ({ ...message, relayByMs })
  await clock.tickAsync(2000)
  assert.deepEqual(await phone.say({ op: 'ping', id: 'p' }), [{ op: 'pong', id: 'p', socketMs: 2000 }])
  await phone.say(by(1999, command('late')), by(2000, command('in time')), by(0, stop('s')))
  assert.deepEqual(idsOf(controller.take()), ['in time', 's'])

  await other.say(...flood(WINDOW - 1))
  await phone.say(by(2505, command('hasty')), by(2600, command('patient')))
  await clock.tickAsync(510)
  assert.deepEqual(idsOf(controller.takeAll().slice(WINDOW - 1)), ['patient'])
})

test('the answers to a flood never get the controller left unread', async t => {
  const { controller, phone, other } = await twoPhones(relayInMemory(t))
  for (const sender of [phone, other]) await sender.say(...flood(500))
  const unanswered = controller.take()
  for (const { id } of unanswered) {
    unanswered.push(...(await controller.say(status({ padding: 'x'.repeat(8000) }), ack(id))))
    assert.equal(controller.paused, false)
  }
  assert.ok(unanswered.length > 200)
})

test('a controller that is past its own limit still gets commands', async t => {
  const { controller, phone, clock } = await twoPhones(relayInMemory(t))
  await controller.say(...times(6000, () => status()))
  await phone.say(command('first'), command('second', 'stop_run'))
  await clock.tickAsync(250)
  assert.deepEqual(idsOf(controller.take()), ['first', 'second'])
})

test('a controller is asked for one page at a time, and each goes only to its asker', async t => {
  const { controller, phone, other } = await twoPhones(relayInMemory(t))
  await phone.say(request('a'))
  await other.say(request('b'))
  assert.deepEqual(controller.take(), [request('a')])
  assert.deepEqual(await controller.say(page('a'), ack('a')), [request('b')])
  await controller.say(page('b'), page('of nobody'), { op: 'history' })
  assert.deepEqual(phone.take(), [page('a'), ack('a')])
  assert.deepEqual(other.take(), [ack('a'), page('b')])
})

test("a phone's next request passes once it has its page, is refused, or has waited in vain", async t => {
  const { controller, phone, clock } = await twoPhones(relayInMemory(t))
  await phone.say(...['a', 'b', 'c', 'd'].map(request))
  controller.take()
  assert.deepEqual(await controller.say(page('a'), ack('a')), [])
  phone.pong()
  assert.deepEqual(controller.take(), [request('b')])
  assert.deepEqual(await controller.say({ op: 'nack', id: 'b', reason: 'not_now' }), [request('c')])
  await clock.tickAsync(LIMITS.answerWithinMs + 100)
  assert.deepEqual(controller.take(), [request('d')])
})

test('in any order of events, a command passes at most once, in order, and not after a later stop', async t => {
  const relay = relayInMemory(t)
  const step = fc.record({
    action: fc.constantFrom('commands', 'history', 'stop', 'ack', 'pong', 'wait'),
    sender: fc.constantFrom('phone', 'other'),
    count: fc.integer({ min: 1, max: 30 }),
  })
  let rooms = 0

  async function play(steps) {
    const room = await twoPhones(relay, numberedId(rooms++))
    const { controller } = room
    const passed = []
    let sent = 0
    let acked = 0
    const numbered = (make, sender) => ({ ...make(String(++sent)), sender })

    for (const { action, sender, count } of steps) {
      if (action === 'commands') await room[sender].say(...times(count, () => numbered(command, sender)))
      if (action === 'history') await room[sender].say(...times(count, () => numbered(request, sender)))
      if (action === 'stop') await room[sender].say(numbered(stop, sender))
      if (action === 'pong') controller.pong()
      if (action === 'wait') await relay.clock.tickAsync(count * 20)
      if (action === 'ack') {
        const acks = idsOf(passed.slice(acked, acked + count)).map(ack)
        acked += acks.length
        passed.push(...(await controller.say(...acks)))
      }
      passed.push(...controller.take())
      if (action === 'stop') assert.equal(passed.at(-1).id, String(sent))
    }

    const latest = { phone: 0, other: 0 }
    for (const { id, name, sender } of passed.filter(({ name }) => name !== 'get_history')) {
      assert.ok(Number(id) > latest[sender], `${id} came after ${latest[sender]}`)
      for (const each of name === 'emergency_stop' ? ['phone', 'other'] : [sender]) latest[each] = Number(id)
    }
    for (const client of [controller, room.phone, room.other]) client.drop()
  }
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 25 }), play), { seed: 3, numRuns: 100 })
})
