import assert from 'node:assert/strict'
import test from 'node:test'
import { MAX_FRAME_BYTES } from '../../protocol/messages.js'
import { createStandIn } from '../standIn.js'
import { openBench } from '../testing/bench.js'
import { LOG_LIMITS } from './runLog.js'

const timesOf = pages => pages.flatMap(({ readings }) => readings.map(([atS]) => atS))
const eventsOf = pages => pages.flatMap(({ events }) => events)
const everyFive = (fromS, toS) => Array.from({ length: (toS - fromS) / 5 + 1 }, (_, index) => fromS + 5 * index)

function runFor(bench, seconds) {
  bench.do('set_power', { pct: 5 })
  const { id } = bench.status().run
  bench.fastForward(seconds)
  bench.do('stop_run')
  bench.do('clear_run')
  return id
}

test('the log holds a reading every 5 s and one at the end, and the events as they were sent', t => {
  const bench = openBench(t)
  bench.start('distillation', {}, 'wash')
  bench.clock.tick(2000)
  bench.fastForward(3001)
  bench.cause('leak')
  const live = bench.sentOf('event').map(({ op, ...event }) => event)
  const pages = bench.pages('wash')

  assert.deepEqual(timesOf(pages), [...everyFive(0, 3000), 3003])
  assert.deepEqual(pages[0].readings[0], [0, 20, 20, 20, 20, 20, 100, 0, false])
  assert.deepEqual(pages.at(-1).readings.at(-1).slice(6), [0, 0, true])
  assert.deepEqual(eventsOf(pages), live)
  assert.deepEqual([live[0].detail, live.at(-1).detail], ['heating', 'emergency'])
  assert.deepEqual(bench.loggedRuns(), [
    {
      id: 'wash',
      mode: 'distillation',
      program: { endBoilerC: 98, powerPct: 100 },
      startedAgoMs: 2000,
      elapsedS: 3003,
      eventCount: live.length,
      endReason: 'emergency',
      alarm: 'leak',
      alarmProbe: null,
    },
  ])
})

test('history comes before its ack with no status, again for a repeat, and not for an unknown run', t => {
  const bench = openBench(t)
  const runId = runFor(bench, 10)
  bench.sent.length = 0
  bench.do('get_history', { runId }, { id: 'same' })
  bench.do('get_history', { runId }, { id: 'same' })
  assert.equal(bench.ask('get_history', { runId: 'unknown' }), 'not_now')
  assert.deepEqual(
    bench.sent.map(({ op }) => op),
    ['history', 'ack', 'history', 'ack', 'nack'],
  )
  const [page] = bench.pages(runId, { fromS: 11, fromSeq: 99 })
  assert.deepEqual([page.readings, page.events, page.next], [[], [], null])
})

test('field case: a 10 minute outage is filled from the log', t => {
  const bench = openBench(t)
  bench.start('distillation', {}, 'wash')
  bench.fastForward(1500)
  const { elapsedS, eventCount } = bench.status().run
  bench.sockets[0].emit('close')
  bench.fastForward(600)
  bench.clock.tick(250)
  bench.join()

  const pages = bench.pages('wash', { fromS: elapsedS + 1, fromSeq: eventCount })
  assert.deepEqual(timesOf(pages), everyFive(1505, 2100))
  assert.deepEqual(
    eventsOf(pages).map(({ detail }) => detail),
    ['Cooling water opened'],
  )
})

test('field case: a 24 h run keeps all 17,280 intervals and a one-reading spike, in small pages', t => {
  const bench = openBench(t)
  bench.do('set_pid', { on: true, targetC: 65, sensor: 'mash' })
  bench.fastForward(49999)
  bench.pin('takeoff', 99)
  bench.fastForward(1)
  bench.pin('takeoff', undefined)
  bench.fastForward(36400)

  const pages = bench.pages(bench.status().run.id)
  assert.deepEqual(timesOf(pages), everyFive(0, 86400))
  const spikes = pages.flatMap(({ readings }) => readings.filter(reading => reading[3] > 30))
  assert.deepEqual(
    spikes.map(([atS]) => atS),
    [50000],
  )
  assert.ok(pages.every(page => JSON.stringify(page).length < MAX_FRAME_BYTES / 2))
})

test('a page never spans a change of wattage or offsets, and many events take many pages', t => {
  const bench = openBench(t)
  bench.do('set_power', { pct: 1 })
  bench.fastForward(12)
  bench.do('set_settings', { heaterPowerW: 2000 })
  bench.fastForward(10)
  bench.do('set_settings', { offsets: { ...bench.status().settings.offsets, vent: 1 } })
  bench.fastForward(3)
  for (let mlH = 1; mlH <= 130; mlH++) bench.do('set_rate', { mlH })

  const { id, eventCount } = bench.status().run
  const pages = bench.pages(id)
  assert.deepEqual(
    pages.slice(0, 3).map(page => [page.heaterPowerW, page.offsets.vent, timesOf([page])]),
    [
      [3000, 0, [0, 5, 10]],
      [2000, 0, [15, 20]],
      [2000, 1, [25]],
    ],
  )
  assert.deepEqual(
    eventsOf(pages).map(({ seq }) => seq),
    [...Array(eventCount).keys()],
  )
})

test('the log keeps the latest runs, and erases the sheets of those that it drops', t => {
  const storage = new Map()
  const bench = openBench(t, { storage })
  const ids = Array.from({ length: LOG_LIMITS.maxRuns + 3 }, () => runFor(bench, 5))
  assert.deepEqual(
    bench.loggedRuns().map(({ id }) => id),
    ids.slice(3),
  )
  assert.equal(storage.size, LOG_LIMITS.maxRuns + 2)
})

test('ten runs of 24 h are kept whole, and a run of days keeps its last three', t => {
  const bench = openBench(t)
  const ids = Array.from({ length: 11 }, (_, index) => runFor(bench, (index < 10 ? 24 : 80) * 3600))
  assert.deepEqual(
    bench.loggedRuns().map(({ id }) => id),
    ids.slice(1),
  )
  assert.equal(timesOf(bench.pages(ids[1])).length, 17281)
  assert.equal(Math.round(timesOf(bench.pages(ids[10]))[0] / 3600), 8)
})

test('field case: a power cut ends the run as cut short, and the heater stays off', t => {
  const bench = openBench(t)
  bench.do('set_settings', { heaterPowerW: 2000 })
  bench.start('distillation', {}, 'wash')
  bench.fastForward(602)
  bench.cause('power')
  assert.deepEqual([bench.status(), bench.still.outputs().powerPct, bench.sockets[0].terminated], [null, 0, true])
  bench.fastForward(300)
  bench.clear('power')
  bench.join()
  bench.fastForward(300)

  const { state, powerPct, run, settings } = bench.sent.at(-1)
  assert.deepEqual([state, powerPct, settings.heaterPowerW], ['stopped', 0, 2000])
  assert.deepEqual([run.id, run.endReason, run.elapsedS], ['wash', 'connection_lost', 602])
  const pages = bench.pages('wash')
  assert.deepEqual(timesOf(pages), [...everyFive(0, 600), 602])
  assert.deepEqual(
    eventsOf(pages)
      .slice(-2)
      .map(({ type }) => type),
    ['connection', 'stage_change'],
  )
  assert.equal(bench.loggedRuns()[0].startedAgoMs, null)
  bench.do('clear_run')
})

test('a latched alarm outlasts a power cut', t => {
  const bench = openBench(t)
  bench.start('mashing')
  bench.cause('leak')
  bench.clear('leak')
  bench.cutPower()
  const { state, alarm, run } = bench.status()
  assert.deepEqual([state, alarm, run.endReason], ['emergency', 'leak', 'emergency'])
})

test('a damaged sheet costs only itself, and is reported', t => {
  const storage = new Map()
  const bench = openBench(t, { storage })
  const runId = runFor(bench, 3000)
  storage.set('log-1', '{"vers')
  assert.deepEqual(timesOf(bench.pages(runId)), [...everyFive(0, 1195), ...everyFive(2400, 3000)])
  assert.match(bench.said.join(), /log-1\.json cannot be read/)
})

test('a full disk is reported once, and control goes on', t => {
  const storage = new Map()
  const bench = openBench(t, { storage })
  storage.set = () => assert.fail('no space left')
  bench.do('set_power', { pct: 50 })
  bench.do('emergency_stop')
  assert.equal(bench.status().state, 'emergency')
  assert.match(bench.said.join('\n'), /^Cannot save.*no space left$/)
})

test('state in a newer format, or a key that cannot be saved, stops the start', () => {
  const newer = new Map([['state', '{"version":2,"data":{}}']])
  assert.throws(() => createStandIn({ storage: newer }), /state\.json cannot be read: its format is version 2, not 1/)
  const full = { get: () => undefined, set: () => assert.fail('no space left') }
  assert.throws(() => createStandIn({ storage: full }), /no space left/)
})
