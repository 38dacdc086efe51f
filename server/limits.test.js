import assert from 'node:assert/strict'
import { test } from 'node:test'
import { LIMITS } from './limits.js'
import { relayInMemory } from './testing/inMemory.js'
import { command, hello, numberedId, OTHER_ID, pair, presence, status, stop, times } from './testing/samples.js'

const WRONG = pair({ code: '000000' })

test('half of all codes take years to try, against one ID or from one address', () => {
  for (const { everyMs } of [LIMITS.wrongCodesPerId, LIMITS.wrongCodesPerAddress]) {
    assert.ok((500000 * everyMs) / (365 * 24 * 3600 * 1000) > 4)
  }
})

test('guesses at one ID are slowed, however many addresses make them at once', async t => {
  const { connect, paired, clock } = relayInMemory(t)
  const { controller, phone, auth } = await paired()
  const answers = await Promise.all(times(50, index => connect(`198.51.100.${index}`).say(WRONG)))
  assert.equal(answers.filter(([{ reason }]) => reason === 'wrong_code').length, 5)

  const [{ reason, retryAfterS }] = await connect().say(pair())
  assert.deepEqual([reason, retryAfterS], ['too_many_tries', 300])
  assert.deepEqual(await connect().say(auth), [{ op: 'authed', online: true }])
  await phone.say(stop('s'))
  assert.deepEqual(controller.take().at(-1), stop('s'))

  await clock.tickAsync(300000)
  await connect().say(hello())
  const later = await connect().say(WRONG, WRONG)
  assert.deepEqual([later[0].reason, later[1].reason], ['wrong_code', 'too_many_tries'])
})

test('a new code lets the owner pair while a guesser holds the old count down', async t => {
  const { connect, paired } = relayInMemory(t)
  await paired()
  await connect('198.51.100.1').say(...times(6, () => WRONG))
  await connect().say(hello({ code: '999999' }))
  assert.equal((await connect().say(pair({ code: '999999' })))[0].op, 'paired')
})

test('guesses from one address are slowed across IDs, and right codes cost nothing', async t => {
  const { connect, paired } = relayInMemory(t)
  const ids = times(40, numberedId)
  for (const id of ids) await paired(id)
  const answers = await connect().say(...ids.map(id => ({ ...WRONG, id })))
  assert.equal(answers.filter(({ reason }) => reason === 'wrong_code').length, 30)
  assert.equal((await connect('198.51.100.1').say(pair({ id: ids[0] })))[0].op, 'paired')
})

test('new IDs are limited by address, and known ones still come back', async t => {
  const { connect } = relayInMemory(t, { limits: { newIdsPerAddress: { burst: 1, everyMs: 10000 } } })
  await connect().say(hello())
  assert.equal((await connect().say(hello({ id: OTHER_ID })))[0].retryAfterS, 10)
  assert.deepEqual(await connect().say(hello()), [{ op: 'welcome' }])
  assert.deepEqual(await connect('198.51.100.1').say(hello({ id: OTHER_ID })), [{ op: 'welcome' }])
})

test('a controller cannot have its record rewritten without end', async t => {
  const { connect } = relayInMemory(t)
  const answers = []
  for (const code of times(32, index => String(100000 + index))) answers.push(...(await connect().say(hello({ code }))))
  assert.deepEqual([answers.at(-2).op, answers.at(-1).reason], ['welcome', 'too_many_tries'])
})

test("a flood is refused past the burst, top priority or not, but never a stop or another phone's command", async t => {
  const { connect, paired } = relayInMemory(t)
  const { controller, phone, auth } = await paired()
  const answers = await phone.say(...times(3000, index => ({ ...command(`c${index}`), priority: 'top' })))
  assert.equal(controller.takeAll().length, 2050)
  assert.deepEqual([answers.length, answers[0].reason, phone.paused], [1, 'too_many_tries', false])
  await phone.say(command('emergency_stop'), stop('s'))
  await connect().say(auth, command('other'))
  assert.deepEqual(controller.take(), [stop('s'), { op: 'watch' }, command('other')])
  await controller.say(...times(9000, () => status()), { op: 'ack', id: 's' })
  assert.deepEqual(phone.take().at(-1), { op: 'ack', id: 's' })
})

test('a socket that floods is left unread for a while, and loses nothing', async t => {
  const { paired, clock } = relayInMemory(t)
  const { controller, phone } = await paired()
  await phone.say(...times(2200, index => stop(`s${index}`)))
  assert.deepEqual([controller.takeAll().length, phone.paused], [2200, true])
  await controller.say(...times(6000, () => status()))
  assert.deepEqual([phone.take().length, controller.paused], [6000, true])
  await clock.tickAsync(5000)
  for (const client of [phone, controller]) assert.deepEqual([client.paused, client.closedWith], [false, null])
})

test('a frame counts for more if it is long, slow to parse, or copied to many phones', async t => {
  const { connect, paired } = relayInMemory(t)
  let rooms = 0
  async function framesUntilPaused(padding, phones = 1) {
    const { controller, auth } = await paired(numberedId(rooms++))
    for (let count = 1; count < phones; count++) await connect().say(auth)
    let frames = 0
    for (; !controller.paused; frames++) await controller.say(status({ padding }))
    return frames
  }
  assert.equal(await framesUntilPaused('x'.repeat(10000)), 500)
  assert.equal(await framesUntilPaused('x'.repeat(10000), 20), 150)
  assert.equal(await framesUntilPaused(times(3300, () => [])), 24)
  assert.equal(await framesUntilPaused('x'.repeat(60000)), 22)
})

test('a phone that joins over and over cannot make its controller talk without end', async t => {
  const { connect, paired } = relayInMemory(t)
  const { controller, auth } = await paired()
  for (let joins = 0; joins < 200; joins++) {
    const phone = connect()
    await phone.say(auth)
    phone.drop()
  }
  assert.equal(controller.take().length, LIMITS.statusRequestsPerId.burst - 1)
})

test('a phone over the limit can only deliver a stop, and gets the place of a dead one', async t => {
  const { connect, paired, clock } = relayInMemory(t)
  const { controller, phone, auth } = await paired()
  for (let count = 1; count < LIMITS.phonesPerController; count++) await connect().say(auth)
  controller.take()

  const late = connect()
  const [refusal] = await late.say(auth, command('c'), stop('s'))
  assert.deepEqual([refusal.reason, controller.take()], ['too_many_phones', [stop('s')]])
  await controller.say(status(), { op: 'ack', id: 's' })
  assert.deepEqual(late.take(), [{ op: 'ack', id: 's' }])

  for (let second = 0; second < 15; second++) {
    await clock.tickAsync(1000)
    for (const alive of [controller, phone]) alive.pong()
  }
  assert.deepEqual([late.closedWith, phone.closedWith], [1013, null])
  assert.deepEqual(await connect().say(auth), [{ op: 'authed', online: true }])
})

test('a socket that has not joined may send neither long frames nor many', async t => {
  const stranger = relayInMemory(t).connect()
  const [tooLong] = await stranger.say(hello({ padding: 'x'.repeat(5000) }))
  assert.match(tooLong.detail, /Too long/)
  const answers = await stranger.say(...times(500, () => 'junk'))
  assert.deepEqual([answers.length, stranger.closedWith], [LIMITS.framesBeforeJoining, 1008])
})

test('a sped-up stand-in and a day of history come nowhere near a limit', async t => {
  const { paired, clock } = relayInMemory(t)
  const { controller, phone } = await paired()
  for (let page = 0; page < 72; page++) {
    await phone.say(command(`h${page}`, 'get_history'))
    await controller.say(
      { op: 'history', id: `h${page}`, page: 'x'.repeat(16000) },
      { op: 'ack', id: `h${page}` },
      status(),
    )
    assert.equal(phone.take().length, 3)
    phone.pong()
    assert.equal(controller.paused, false)
  }
  for (let second = 0; second < 120; second++) {
    assert.deepEqual(await controller.say(...times(100, () => status({ padding: 'x'.repeat(1500) }))), [])
    assert.equal(controller.paused, false)
    phone.pong()
    await clock.tickAsync(1000)
  }
  assert.equal(phone.take().filter(({ op }) => op === 'status').length, 12000)
})

test('a socket that has not joined in 20 s is closed, whatever it sends', async t => {
  const { connect, clock } = relayInMemory(t)
  const stranger = connect()
  for (let second = 0; second < 20; second++) {
    if (second < 15) assert.equal(stranger.closedWith, null)
    stranger.pong()
    await stranger.say(pair())
    await clock.tickAsync(1000)
  }
  assert.equal(stranger.closedWith, 1008)
})

test('too many unjoined sockets from an address lose their oldest, and a paired phone still gets in', async t => {
  const { connect, paired } = relayInMemory(t, { limits: { unjoinedPerAddress: 2 } })
  const { auth } = await paired()
  const [elsewhere, first, second] = [connect('198.51.100.1'), connect(), connect()]
  assert.equal(first.closedWith, null)
  assert.deepEqual(await connect().say(auth), [{ op: 'authed', online: true }])
  assert.deepEqual([first.closedWith, first.take()[0].reason], [1013, 'too_many_tries'])
  assert.deepEqual([elsewhere.closedWith, second.closedWith], [null, null])
})

test('a half-open controller is found in 25 s and a half-open phone in 45 s', async t => {
  const { paired, clock } = relayInMemory(t)
  const { controller, phone } = await paired()
  await clock.tickAsync(25000)
  assert.deepEqual([controller.pings > 0, controller.closedWith, phone.take()], [true, 1008, [presence(false)]])
  await clock.tickAsync(20000)
  assert.deepEqual([phone.pings > 0, phone.closedWith], [true, 1008])
})

test('a socket that speaks is never pinged, one that answers pings stays, and a clock jump closes neither', async t => {
  const { paired, clock } = relayInMemory(t)
  const { controller, phone } = await paired()
  for (let round = 0; round < 100; round++) {
    clock.setSystemTime(Date.now() + 3600000)
    await controller.say(status())
    await clock.tickAsync(5000)
    if (phone.pings > 0) phone.pong()
    phone.pings = 0
  }
  assert.deepEqual([controller.pings, controller.closedWith, phone.closedWith], [0, null, null])
})
