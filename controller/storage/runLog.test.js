import assert from 'node:assert/strict'
import test from 'node:test'
import { MAX_FRAME_BYTES } from '../../protocol/messages.js'
import { DEFAULT_SETTINGS } from '../../protocol/settings.js'
import { openStandIn } from '../testing/standIn.js'
import { folderInMemory } from './folder.js'
import { createRunLog, LOG_LIMITS } from './runLog.js'
import { openStore } from './store.js'

const timesOf = pages => pages.flatMap(({ readings }) => readings.map(([atS]) => atS))
const eventsOf = pages => pages.flatMap(({ events }) => events)
const everyFive = (fromS, toS) => Array.from({ length: (toS - fromS) / 5 + 1 }, (_, index) => fromS + 5 * index)

function runFor(standIn, seconds) {
  standIn.do('set_power', { pct: 5 })
  const { id } = standIn.status().run
  standIn.fastForward(seconds)
  standIn.do('stop_run')
  standIn.do('clear_run')
  return id
}

test('the log holds a reading every 5 s and one at the end, and the events as they were sent', t => {
  const standIn = openStandIn(t)
  standIn.start('distillation', {}, 'wash')
  standIn.clock.tick(2000)
  standIn.fastForward(2999)
  standIn.cause('leak')
  standIn.fastForward(2)
  const live = standIn.sentOf('event').map(({ op, ...event }) => event)
  const pages = standIn.pages('wash')

  assert.deepEqual(timesOf(pages), [...everyFive(0, 3000), 3003])
  assert.deepEqual(pages[0].readings[0], [0, 20, 20, 20, 20, 20, 100, 0, false])
  assert.deepEqual(pages.at(-1).readings.at(-1).slice(6), [0, 0, true])
  assert.deepEqual(eventsOf(pages), live)
  assert.deepEqual(standIn.details('stage_change'), ['heating', 'collecting', 'emergency'])
  const { collectedMl, endCause, jars } = standIn.status().run
  assert.ok(collectedMl.body > 0)
  assert.deepEqual(
    pages.map(page => page.jars),
    [undefined, undefined, jars],
  )
  assert.deepEqual(standIn.loggedRuns(), [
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
      startMode: 'distillation',
      startedAt: 0,
      endCause,
      missedAim: false,
      collectedMl,
      estimated: true,
    },
  ])
})

test('history comes before its ack with no status, again for a repeat, and not for an unknown run', t => {
  const standIn = openStandIn(t)
  const runId = runFor(standIn, 10)
  standIn.sent.length = 0
  standIn.do('get_history', { runId }, { id: 'same' })
  standIn.do('get_history', { runId }, { id: 'same' })
  assert.equal(standIn.ask('get_history', { runId: 'unknown' }), 'not_now')
  assert.deepEqual(
    standIn.sent.map(({ op }) => op),
    ['history', 'ack', 'history', 'ack', 'nack'],
  )
  const [page] = standIn.pages(runId, { fromS: 11, fromSeq: 99 })
  assert.deepEqual([page.readings, page.events, page.next], [[], [], null])
})

test('field case: a 10 minute outage is filled from the log', t => {
  const standIn = openStandIn(t)
  standIn.start('distillation', {}, 'wash')
  standIn.fastForward(1500)
  const { elapsedS, eventCount } = standIn.status().run
  standIn.sockets[0].emit('close')
  standIn.fastForward(600)
  standIn.clock.tick(250)
  standIn.join()

  const pages = standIn.pages('wash', { fromS: elapsedS + 1, fromSeq: eventCount })
  assert.deepEqual(timesOf(pages), everyFive(1505, 2100))
  assert.deepEqual(
    eventsOf(pages).map(({ detail }) => detail),
    ['Cooling water opened'],
  )
})

test('field case: a 24 h run keeps all 17,280 intervals and a one-reading spike, in small pages', t => {
  const standIn = openStandIn(t)
  standIn.do('set_pid', { on: true, targetC: 65, sensor: 'mash' })
  standIn.fastForward(49999)
  standIn.pin('takeoff', 99)
  standIn.fastForward(1)
  standIn.pin('takeoff', undefined)
  standIn.fastForward(36400)

  const pages = standIn.pages(standIn.status().run.id)
  assert.deepEqual(timesOf(pages), everyFive(0, 86400))
  const spikes = pages.flatMap(({ readings }) => readings.filter(reading => reading[3] > 30))
  assert.deepEqual(
    spikes.map(([atS]) => atS),
    [50000],
  )
  assert.ok(pages.every(page => JSON.stringify(page).length < MAX_FRAME_BYTES / 2))
})

test('a page never spans a change of wattage or offsets, and many events take many pages', t => {
  const standIn = openStandIn(t)
  standIn.do('set_power', { pct: 1 })
  standIn.fastForward(12)
  standIn.do('set_settings', { heaterPowerW: 2000 })
  standIn.fastForward(10)
  standIn.do('set_settings', { offsets: { ...standIn.status().settings.offsets, vent: 1 } })
  standIn.fastForward(3)
  for (let mlH = 1; mlH <= 130; mlH++) standIn.do('set_rate', { mlH })

  const { id, eventCount } = standIn.status().run
  const pages = standIn.pages(id)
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

test('the log keeps the latest runs, and erases the pages of those that it drops', t => {
  const storage = new Map()
  const standIn = openStandIn(t, { storage })
  const ids = Array.from({ length: LOG_LIMITS.maxRuns + 3 }, () => runFor(standIn, 5))
  assert.deepEqual(
    standIn.loggedRuns().map(({ id }) => id),
    ids.slice(3),
  )
  // The latest run is in the state, and each of the others has its entry and one page.
  assert.equal(storage.size, 2 + 2 * (LOG_LIMITS.maxRuns - 1))
})

test('ten runs of 24 h are kept whole, and a run of days keeps its last three', () => {
  const runLog = createRunLog({ store: openStore(folderInMemory(), assert.fail) })
  const ids = Array.from({ length: 11 }, (_, index) => `run-${index}`)
  for (const id of ids) {
    for (const elapsedS of everyFive(0, (id === 'run-10' ? 80 : 24) * 3600)) {
      runLog.record({ settings: DEFAULT_SETTINGS, run: { id, elapsedS } }, [], true)
    }
  }

  function timesIn(runId) {
    const pages = []
    for (let next = { fromS: 0, fromSeq: 0 }; next; next = pages.at(-1).next) {
      runLog.readPage({ runId, ...next }, DEFAULT_SETTINGS, page => pages.push(page))
    }
    return timesOf(pages)
  }
  assert.deepEqual(
    runLog.runs().map(({ id }) => id),
    ids.slice(1),
  )
  assert.equal(timesIn('run-1').length, 17281)
  assert.equal(Math.round(timesIn('run-10')[0] / 3600), 8)
})

test('the log follows a run that is edited, cut short, resumed and taken over, to the last shutting of its water', t => {
  const standIn = openStandIn(t)
  const program = { endBoilerC: 97, powerPct: 80 }
  const logged = () => standIn.loggedRuns()[0]
  standIn.start('distillation', {}, 'wash')
  standIn.fastForward(3000)
  standIn.do('set_program', { program })
  standIn.cutPower()
  assert.deepEqual([logged().endReason, logged().program], ['connection_lost', program])

  standIn.do('resume_run')
  standIn.fastForward(300)
  standIn.do('take_over')
  standIn.fastForward(300)
  assert.deepEqual([logged().endReason, logged().mode, logged().startMode], [null, 'manual', 'distillation'])

  standIn.do('stop_run')
  standIn.do('emergency_stop')
  standIn.do('reset_alarm')
  standIn.until(({ valves }) => !valves.cooling)
  const live = standIn.sentOf('event').map(({ op, ...event }) => event)
  const pages = standIn.pages('wash')
  assert.deepEqual(timesOf(pages), everyFive(0, 3600))
  for (const event of live.filter(({ runId }) => runId)) assert.deepEqual(eventsOf(pages)[event.seq], event)
  assert.match(eventsOf(pages).at(-1).detail, /water shut/)
  assert.deepEqual(
    [logged().endReason, logged().alarm, logged().eventCount],
    ['user_stop', null, eventsOf(pages).length],
  )
})

test('the longest runs still fit their frames', t => {
  const standIn = openStandIn(t)
  const pausesAt = tempC => Array(10).fill({ tempC, holdMin: 240, wait: false, waitAfter: false })
  for (let count = 0; count < LOG_LIMITS.maxRuns; count++) {
    standIn.ask('emergency_stop')
    standIn.ask('reset_alarm')
    standIn.start('mashing', { pauses: pausesAt(200 / 3) }, String(count).padStart(64, 'é'))
  }
  for (let count = 0; count < 60; count++)
    standIn.do('set_program', { program: { pauses: pausesAt(40 + count / 3), chillC: 22 } })
  assert.ok(standIn.loggedRuns().length >= LOG_LIMITS.minRuns)
  standIn.pages(standIn.loggedRuns().at(-1).id)
  for (const message of standIn.sentOf('history'))
    assert.ok(Buffer.byteLength(JSON.stringify(message)) < MAX_FRAME_BYTES)
})

test('field case: a power cut ends the run as cut short, and the heater stays off', t => {
  const standIn = openStandIn(t)
  standIn.do('set_settings', { heaterPowerW: 2000 })
  standIn.start('distillation', {}, 'wash')
  standIn.fastForward(602)
  standIn.cause('power')
  assert.deepEqual([standIn.status(), standIn.still.outputs().heater, standIn.sockets[0].terminated], [null, 0, true])
  standIn.fastForward(300)
  standIn.clear('power')
  standIn.join()
  standIn.fastForward(300)

  const { state, powerPct, run, settings } = standIn.sent.at(-1)
  assert.deepEqual([state, powerPct, settings.heaterPowerW], ['stopped', 0, 2000])
  assert.deepEqual([run.id, run.endReason, run.elapsedS], ['wash', 'connection_lost', 602])
  const pages = standIn.pages('wash')
  assert.deepEqual(timesOf(pages), [...everyFive(0, 600), 602])
  assert.deepEqual(
    eventsOf(pages)
      .slice(-2)
      .map(({ type }) => type),
    ['connection', 'stage_change'],
  )
  assert.equal(standIn.loggedRuns()[0].startedAgoMs, null)
  standIn.do('clear_run')
})

test('a damaged page costs only itself, and is reported', t => {
  const storage = new Map()
  const standIn = openStandIn(t, { storage })
  const runId = runFor(standIn, 3000)
  storage.set('log-1.json', '{"vers')
  assert.deepEqual(timesOf(standIn.pages(runId)), [...everyFive(0, 1195), ...everyFive(2400, 3000)])
  assert.match(standIn.logged.join(), /log-1\.json is damaged/)
})
