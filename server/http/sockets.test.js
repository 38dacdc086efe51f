import assert from 'node:assert/strict'
import { once } from 'node:events'
import { test } from 'node:test'
import { MAX_FRAME_BYTES } from '../../protocol/messages.js'
import { connect, join, pairUp } from '../testing/client.js'
import { serve } from '../testing/processes.js'
import { command, hello, numberedId, pair, status, stop, times } from '../testing/samples.js'

function statusOf(bytes) {
  const frame = JSON.stringify(status({ padding: '' }))
  return frame.replace('""', `"${'x'.repeat(bytes - frame.length)}"`)
}

test('frames of every length up to 64 KiB arrive as the same text', async t => {
  const { controller, phone } = await pairUp(t, (await serve(t)).url)
  const frames = [125, 126, 127, 65535, MAX_FRAME_BYTES].map(statusOf).concat('{"op":"event","detail":"78 °C 🥃"}')
  for (const frame of frames) {
    controller.socket.send(frame)
    const [data, isBinary] = await once(phone.socket, 'message')
    assert.deepEqual([String(data), isBinary], [frame, false])
  }
})

test('a longer frame closes its sender, and its phones are told', async t => {
  const { controller, phone } = await pairUp(t, (await serve(t)).url)
  controller.socket.send(statusOf(MAX_FRAME_BYTES + 1))
  assert.equal(await controller.closed, 1009)
  assert.deepEqual(await phone.next(), { op: 'presence', online: false })
})

test('a binary frame is refused, broken UTF-8 closes, and a ping gets its pong', async t => {
  const client = await connect(t, (await serve(t)).url)
  client.socket.send(Buffer.from(JSON.stringify(hello())))
  assert.match((await client.next({ reason: 'bad_message' })).detail, /binary/)
  client.socket.ping()
  await once(client.socket, 'pong')
  client.socket.send(Buffer.from([0x22, 0xff, 0x22]), { binary: false })
  assert.equal(await client.closed, 1007)
})

test('only /ws takes sockets, from any origin since there are no cookies to borrow', async t => {
  const { url } = await serve(t)
  await assert.rejects(connect(t, `${url}/other`), /400/)
  assert.equal((await join(t, url, hello(), { origin: 'http://10.0.2.2:8081' })).answer.op, 'welcome')
})

test('a stop sent right behind auth arrives, and so does one behind a flood', async t => {
  const { url } = await serve(t)
  const { controller, phone } = await pairUp(t, url)
  const again = await join(t, url, [phone.auth, stop('queued')])
  await controller.next(stop('queued'))
  again.send(...Array.from({ length: 7000 }, (_, index) => command(`c${index}`)), stop('late'))
  await controller.next(stop('late'))
  controller.send({ op: 'ack', id: 'late' })
  await again.next({ op: 'ack', id: 'late' })
})

test('a phone that stops reading is closed, and the others miss nothing', async t => {
  const { url } = await serve(t, { limits: { frames: { burst: 1e6, everyMs: 1 } } })
  const { controller, phone } = await pairUp(t, url)
  const slow = await join(t, url, phone.auth)
  slow.socket.pause()
  const count = 400
  for (let number = 0; number < count; number++) {
    controller.send(status({ number, padding: 'x'.repeat(60000) }))
    await phone.next({ number })
  }
  slow.socket.resume()
  await slow.closed
  assert.ok(slow.inbox.length < count)
  assert.ok(slow.inbox.every(({ number }, index) => number === index))
})

test('a thousand sockets from one address all join at once', async t => {
  const { url } = await serve(t)
  const pairs = await Promise.all(times(100, number => pairUp(t, url, url, numberedId(number))))
  const phones = await Promise.all(times(1000, number => join(t, url, pairs[number % 100].phone.auth)))
  assert.ok(phones.every(({ answer }) => answer.op === 'authed'))
})

test('a socket that answers no ping is closed, and one that does is kept', async t => {
  const { url } = await serve(t, { limits: { pingPhoneAfterMs: 0, pongWithinMs: 10000, pingControllerAfterMs: 1e9 } })
  const { phone } = await pairUp(t, url)
  const deaf = await join(t, url, phone.auth, { autoPong: false })
  assert.equal(await deaf.closed, 1008)
  await once(phone.socket, 'ping')
})

test('a forwarded address counts only from a trusted proxy, and IPv6 by its /64', async t => {
  const limits = { wrongCodesPerAddress: { burst: 1, everyMs: 1e6 }, wrongCodesPerId: { burst: 99, everyMs: 1e6 } }
  async function guessesFrom(trustProxy, addresses) {
    const { url } = await serve(t, { trustProxy, limits })
    await join(t, url, hello())
    const allowed = []
    for (const address of addresses) {
      const { answer } = await join(t, url, pair({ code: '000000' }), { headers: { 'X-Forwarded-For': address } })
      allowed.push(answer.reason === 'wrong_code')
    }
    return allowed
  }
  assert.deepEqual(await guessesFrom([], ['192.0.2.1', '192.0.2.2']), [true, false])
  const v4 = ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.2', '::ffff:192.0.2.1']
  assert.deepEqual(await guessesFrom(['loopback'], v4), [true, true, false, false])
  const v6 = ['2001:db8:0:1::1', '2001:db8:0:1::2', '2001:db8:0:2::1', 'nonsense', 'more nonsense']
  assert.deepEqual(await guessesFrom(['loopback'], v6), [true, false, true, true, false])
})
