import assert from 'node:assert/strict'
import { test } from 'node:test'
import { LIMITS } from './limits.js'
import { connect, eventually, join, pairUp, stopGetsThrough } from './testing/client.js'
import { needing, relayProcess } from './testing/processes.js'
import { command, numberedId, OTHER_ID, status, stop, times } from './testing/samples.js'

const UNDER_256_MB = ['prlimit', `--data=${256e6}`]
const LARGE_STATUS = status({ padding: 'x'.repeat(32000) })
const DROPPED = /held too much memory/g

const droppedBy = relay => relay.output.match(DROPPED)?.length ?? 0

/** A controller whose phones have all stopped reading. */
async function withDeafPhones(t, url, id, count) {
  const { controller, phone } = await pairUp(t, url, url, id)
  const phones = [phone, ...(await Promise.all(times(count - 1, () => join(t, url, phone.auth))))]
  for (const { socket } of phones) socket.pause()
  return { controller, phones }
}

/** Sends until the relay has closed that many sockets, which takes filling the kernel's buffers first. */
function floodUntilDropped(relay, controllers, count) {
  return eventually(() => {
    for (const controller of controllers) {
      if (controller.socket.bufferedAmount === 0) controller.send(...times(5, () => LARGE_STATUS))
    }
    return droppedBy(relay) >= count
  })
}

test('200 phones that stop reading hold up no stop, in 256 MB', needing('prlimit'), async t => {
  const relay = await relayProcess(t, {}, UNDER_256_MB)
  const owner = await pairUp(t, relay.url)
  const { controller, phones } = await withDeafPhones(t, relay.url, OTHER_ID, 200)
  const refused = phones.filter(({ answer }) => answer.reason === 'too_many_phones')
  assert.equal(refused.length, 200 - LIMITS.phonesPerController)

  await stopGetsThrough({ controller, phone: await join(t, relay.url, phones[0].auth) }, 'over the limit')
  controller.send(...times(80, () => LARGE_STATUS))
  await stopGetsThrough(owner, 'during the flood')
  await eventually(async () => (await join(t, relay.url, phones[0].auth)).answer.op === 'authed')
  await stopGetsThrough(owner, 'after it')
})

test('nor do such phones on many controllers', needing('prlimit'), async t => {
  const relay = await relayProcess(t, {}, UNDER_256_MB)
  const owner = await pairUp(t, relay.url)
  const rooms = await Promise.all(times(10, number => withDeafPhones(t, relay.url, numberedId(number), 20)))
  const controllers = rooms.map(({ controller }) => controller)
  await floodUntilDropped(relay, controllers, 200)
  await stopGetsThrough(owner, 's')
})

test('frames that never end count towards the same limit', async t => {
  const relay = await relayProcess(t)
  const owner = await pairUp(t, relay.url)
  const unfinished = 'x'.repeat(64000)
  const strangers = await Promise.all(times(400, () => connect(t, relay.url)))
  for (const { socket } of strangers) socket.send(unfinished, { fin: false })
  const mayStay = Math.floor(LIMITS.bufferedBytesInAll / unfinished.length)
  await eventually(() => droppedBy(relay) >= strangers.length - mayStay)
  await stopGetsThrough(owner, 's')
})

test('four phones that ask for 490 pages each put no more than a page each ahead of a stop', async t => {
  const { url } = await relayProcess(t)
  const { controller, phone: owner } = await pairUp(t, url)
  const readers = await Promise.all(times(4, () => join(t, url, owner.auth)))
  for (const [index, reader] of readers.entries()) {
    reader.send(...times(490, number => command(`${index} ${number}`, 'get_history')), { op: 'ping', id: 'asked' })
    await reader.next({ op: 'pong' })
  }
  owner.send(stop('s'))
  await controller.next(stop('s'))
  const asked = controller.inbox.filter(({ op }) => op === 'cmd')
  assert.ok(asked.length <= readers.length, `${asked.length} requests were ahead`)

  const answer = ({ id }) => controller.send({ op: 'history', id }, { op: 'ack', id })
  controller.socket.on('message', frame => answer(JSON.parse(frame)))
  asked.forEach(answer)
  for (const [index, reader] of readers.entries()) {
    const pages = () => reader.inbox.filter(({ op }) => op === 'history').map(({ id }) => id)
    await eventually(() => pages().length >= 490)
    assert.deepEqual(
      pages(),
      times(490, number => `${index} ${number}`),
    )
  }
  assert.ok(owner.inbox.every(({ op }) => op !== 'history'))
})
