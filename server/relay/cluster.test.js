import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { Redis } from 'ioredis'
import { eventually, join, pairedPhone, pairUp, stopGetsThrough } from '../testing/client.js'
import { cli, needing, relayProcess, startRedis } from '../testing/processes.js'
import {
  CODE,
  command,
  error,
  hello,
  ID,
  KEY,
  OTHER_ID,
  pair,
  presence,
  SECRET,
  status,
  stop,
  times,
  UNAVAILABLE,
} from '../testing/samples.js'

async function cluster(t, { relays = 2, durable } = {}) {
  const redis = await startRedis(t, { durable })
  const env = { REDIS_URL: redis.url, SERVER_SECRET: SECRET }
  const started = await Promise.all(Array.from({ length: relays }, () => relayProcess(t, env)))
  const [a, b, c] = started
  const health = async relay => (await (await fetch(`${relay.url}/healthz`)).json()).status
  const allAre = state => Promise.all(started.map(relay => eventually(async () => (await health(relay)) === state)))
  return { redis, env, a, b, c, allAre }
}

function inspect(t, redis) {
  const client = new Redis(redis.url, { retryStrategy: null }).on('error', () => {})
  t.after(() => client.disconnect())
  return client
}

describe('several relays', needing('redis-server'), () => {
  test('pair across relays, and carry frames in order to their own room only', async t => {
    const { a, b, c } = await cluster(t, { relays: 3 })
    const [ours, theirs] = [await pairUp(t, a.url, b.url), await pairUp(t, b.url, a.url, OTHER_ID)]
    const third = await join(t, c.url, [ours.phone.auth, stop('queued')])
    assert.deepEqual(third.answer, { op: 'authed', online: true })
    await ours.controller.next(stop('queued'))
    await ours.controller.next({ op: 'watch' })

    const reports = Array.from({ length: 200 }, (_, number) => status({ number, unknown: '°C "🥃"\n' }))
    ours.controller.send(...reports)
    for (const phone of [ours.phone, third]) {
      await eventually(() => phone.inbox.length >= reports.length)
      assert.deepEqual(phone.inbox, reports)
    }
    await stopGetsThrough(theirs, 'theirs')
    assert.deepEqual([theirs.phone.inbox, theirs.controller.inbox, ours.controller.inbox], [[], [], []])
  })

  test('a flood from one phone holds up no other, and a page goes only to its asker', async t => {
    const { a, b } = await cluster(t)
    const controller = await join(t, a.url, hello(), { autoPong: false })
    const phone = await pairedPhone(t, b.url)
    const flooder = await join(t, b.url, phone.auth)
    flooder.send(...times(100, number => stop(`s${number}`)), command('page', 'get_history'))
    await controller.next({ id: 'page' })
    controller.send({ op: 'history', id: 'page' })
    await flooder.next({ op: 'history' })
    await stopGetsThrough({ phone, controller }, 'real')
    assert.equal(controller.inbox.filter(({ op }) => op === 'cmd').length, 16)
    assert.deepEqual(phone.inbox, [])
  })

  test('an ID that is allowed in Redis may join at any relay', async t => {
    const { a, env } = await cluster(t, { relays: 1 })
    const fromOutside = () => join(t, a.url, hello(), { headers: { 'X-Forwarded-For': '203.0.113.7' } })
    assert.equal((await fromOutside()).answer.reason, 'not_allowed')
    assert.equal(await cli(t, ['allow', ID], env).exited, 0)
    assert.equal((await fromOutside()).answer.op, 'welcome')
  })

  test('a controller that moves to another relay replaces its older socket', async t => {
    const { a, b } = await cluster(t)
    const { controller: older, phone } = await pairUp(t, a.url)
    const controller = await join(t, b.url, hello())
    await older.next(error('replaced'))
    await controller.next({ op: 'watch' })
    await stopGetsThrough({ phone, controller }, 's')
    assert.deepEqual(phone.inbox, [presence(true)])
    controller.socket.terminate()
    await phone.next(presence(false))
    assert.deepEqual((await join(t, a.url, pair())).answer, error('no_answer'))
  })

  test('a new code and a release each reach every relay', async t => {
    const { a, b, c, env } = await cluster(t, { relays: 3 })
    const { phone } = await pairUp(t, a.url, b.url)
    const second = await join(t, c.url, phone.auth)
    const controller = await join(t, a.url, [hello({ code: '999999' }), status()])
    for (const revoked of [phone, second]) {
      await revoked.closed
      assert.deepEqual(revoked.inbox.at(-1), error('bad_token'))
      assert.ok(revoked.inbox.every(({ op }) => op !== 'status'))
    }
    assert.deepEqual((await join(t, c.url, phone.auth)).answer, error('bad_token'))

    const fresh = await pairedPhone(t, b.url, { code: '999999' })
    assert.equal(await cli(t, ['release', ID], env).exited, 0)
    await Promise.all([fresh.next(error('bad_token')), controller.next(error('released'))])
  })

  test('wrong codes add up across relays, and Redis holds nothing readable', async t => {
    const { a, b, redis } = await cluster(t)
    const { controller, phone } = await pairUp(t, a.url, b.url)
    const guesses = [a, b, a, b, a, b, a, b].map(relay => join(t, relay.url, pair({ code: '000000' })))
    assert.equal((await Promise.all(guesses)).filter(({ answer }) => answer.reason === 'wrong_code').length, 5)
    controller.send(status())
    await phone.next({ op: 'status' })

    const client = inspect(t, redis)
    const keys = await client.keys('*')
    const kept = [...keys, ...(await client.mget(keys))].join('\n')
    for (const text of [CODE, KEY, SECRET, phone.auth.token, '78.4375', '127.0.0.1']) assert.ok(!kept.includes(text))
  })

  test('statuses go to Redis only while a phone watches from another relay', async t => {
    const { a, b, redis } = await cluster(t)
    const client = inspect(t, redis)
    const seen = []
    client.on('pmessage', (pattern, channel, text) => seen.push(text))
    await client.psubscribe('*')
    const { controller, phone } = await pairUp(t, a.url, b.url)
    const tell = async mark => {
      // The refusal of the bad frame shows that the relay is past the status.
      controller.send(status({ mark }), 'bad')
      await controller.next({ reason: 'bad_message' })
      await client.ping()
      return seen.some(text => text.includes(mark))
    }
    await eventually(() => tell('watched'))
    phone.socket.terminate()
    let tries = 0
    await eventually(async () => !(await tell(`leaving ${tries++};`)))
    const local = await join(t, a.url, phone.auth)
    await tell('local')
    await local.next({ mark: 'local' })
    local.socket.terminate()
    await tell('alone')
    await join(t, b.url, phone.auth)
    await eventually(() => tell('watched again'))
    assert.ok(!seen.some(text => /local|alone/.test(text)))
  })

  test('killing a relay loses no pairing, and the stop gets through when the controller is back', async t => {
    const { a, b } = await cluster(t)
    const { phone } = await pairUp(t, a.url, b.url)
    await a.kill()
    await phone.next(presence(false))
    const controller = await join(t, b.url, hello())
    await phone.next(presence(true))
    await stopGetsThrough({ phone, controller }, 's')
  })

  test('a relay that stalls is given up, and taken back when it wakes', async t => {
    const { a, b } = await cluster(t)
    const pairing = await pairUp(t, a.url, b.url)
    a.child.kill('SIGSTOP')
    await pairing.phone.next(presence(false))
    a.child.kill('SIGCONT')
    await pairing.phone.next(presence(true))
    await stopGetsThrough(pairing, 's')
  })

  for (const durable of [true, false]) {
    test(`a Redis that restarts ${durable ? 'with' : 'without'} its data costs no pairing in use`, async t => {
      const { a, b, redis, allAre } = await cluster(t, { durable })
      const [apart, together] = [await pairUp(t, a.url, b.url), await pairUp(t, a.url, a.url, OTHER_ID)]
      await redis.process.kill()
      await allAre('degraded')
      await apart.phone.next(presence(false))
      apart.phone.send(stop('into the void'))

      await stopGetsThrough(together, 'same relay')
      await stopGetsThrough({ ...together, phone: await join(t, a.url, together.phone.auth) }, 'new socket')
      assert.deepEqual((await join(t, b.url, together.phone.auth)).answer, UNAVAILABLE)

      await redis.start()
      await allAre('ok')
      await apart.phone.next(presence(true))
      await stopGetsThrough(apart, 'sent again')
      assert.ok(!apart.controller.inbox.some(({ op }) => op === 'cmd'))
      await eventually(async () => {
        const { answer } = await join(t, b.url, together.phone.auth)
        assert.notEqual(answer.reason, 'bad_token')
        return answer.op === 'authed'
      })
    })
  }

  test('a Redis that hangs holds up no one on the same relay for long', async t => {
    const { a, b, redis, allAre } = await cluster(t)
    const [apart, together] = [await pairUp(t, a.url, b.url), await pairUp(t, a.url, a.url, OTHER_ID)]
    redis.process.child.kill('SIGSTOP')
    await join(t, a.url, [together.phone.auth, stop('queued')])
    await together.controller.next(stop('queued'))
    await allAre('degraded')
    redis.process.child.kill('SIGCONT')
    await allAre('ok')
    await apart.phone.next(presence(true))
    await stopGetsThrough(apart, 's')
  })

  test('a relay with another secret refuses to start', async t => {
    const { env } = await cluster(t, { relays: 1 })
    const odd = cli(t, ['server'], { ...env, SERVER_SECRET: `not the ${SECRET}` })
    assert.equal(await odd.exited, 1)
    assert.match(odd.output, /another secret/)
  })
})
