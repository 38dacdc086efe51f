import * as fc from 'fast-check'
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createLoggingController } from '../testing/loggingController.js'
import { createRig, ID, linesOf, START, timesOf } from '../testing/rig.js'
import { beats } from '../testing/statuses.js'

async function watchStart(test) {
  const [rig, controller] = [createRig(test), createLoggingController()]
  const app = rig.openApp(controller.requestHistory)
  await app.watch([controller.status()])
  app.recorder.event(controller.start('a'))
  await app.watch([controller.status(), controller.pass(5), controller.pass(5)])
  return { ...rig, controller, app, reopen: () => rig.openApp(controller.requestHistory) }
}

const summaryOf = ({ run, missed }) => [run.id, run.endReason, run.alarm, missed]

test('the log is not read while nothing is missing', async t => {
  const { app, controller } = await watchStart(t)
  await app.watch(beats(15, 600).map(() => controller.pass(5)))
  assert.deepEqual(controller.requests, [{}])
})

test('field case: a 10 min outage in a run is filled from the controller', async t => {
  const { app, controller, clock } = await watchStart(t)
  controller.pass(300)
  controller.note('valve', 'Cooling water opened')
  await clock.tickAsync(600000)
  await app.watch([controller.pass(300), ...beats(615, 720).map(() => controller.pass(5))])

  const { run, readings, events } = await app.whole()
  assert.deepEqual([timesOf(readings), run.energyKWh], [beats(0, 720), 0.2])
  assert.deepEqual(linesOf(events), ['stage_change: heating', 'valve: Cooling water opened'])
  assert.equal((await app.archive.readGraph(ID, 'a', 'all')).lines.boiler.length, 1)
})

test("the log's last reading does not replace the one that showed the leak", async t => {
  const { app, controller } = await watchStart(t)
  app.hear(controller.pass(600))
  controller.end('emergency', 'leak')
  await app.watch([{ ...controller.status(), leak: true }])
  const { readings } = await app.whole()
  assert.deepEqual([timesOf(readings), readings.at(-1).leak], [beats(0, 610), 1])
})

test('a failed request is tried again later, and not with every status', async t => {
  const { app, controller } = await watchStart(t)
  controller.deaf = true
  await app.watch([controller.pass(3000), ...beats(5, 300).map(() => controller.pass(5))])
  assert.ok(controller.requests.length < 12)
  controller.deaf = false
  await app.watch(beats(5, 290).map(() => controller.pass(5)))
  assert.equal((await app.whole()).run.energyKWh, 1)
})

test('runs that began and ended while the app was closed are stored whole, in order, and told once', async t => {
  const { controller, clock, reopen } = await watchStart(t)
  controller.pass(3590)
  controller.end('emergency', 'leak')
  await clock.tickAsync(3600e3)
  const startedAt = Date.now()
  controller.start('b')
  controller.pass(7200)
  controller.end('completed')
  await clock.tickAsync(9000e3)
  controller.start('c')

  const app = reopen()
  await app.watch([controller.pass(100), controller.pass(5)])
  assert.deepEqual(await app.runIds(), ['c', 'b', 'a'])
  assert.deepEqual(app.endings.map(summaryOf), [
    ['a', 'emergency', 'leak', true],
    ['b', 'completed', null, true],
  ])
  const { run, events } = await app.whole('b')
  assert.deepEqual([run.startedAt, run.energyKWh, events.length], [startedAt, 2, 2])
  assert.equal((await app.whole('a')).run.energyKWh, 1)

  const later = reopen()
  await later.watch([controller.pass(5)])
  assert.deepEqual(later.endings, [])
})

test('runs from before this device met the controller are left out, but for the one in its status', async t => {
  const [{ openApp, clock }, controller] = [createRig(t), createLoggingController()]
  for (const id of ['older', 'old', 'shown']) {
    controller.start(id)
    controller.pass(360)
    controller.end('completed')
    await clock.tickAsync(3600e3)
  }
  for (const app of [openApp(controller.requestHistory), openApp(controller.requestHistory)]) {
    await app.watch([controller.status()])
    assert.deepEqual(await app.runIds(), ['shown'])
    const { run } = await app.whole()
    assert.deepEqual([run.energyKWh, run.startedAt], [0.1, START + 7200e3])
  }
})

test('a deleted run does not come back from the log', async t => {
  const { app, controller, reopen } = await watchStart(t)
  app.recorder.event(controller.end('completed'))
  await app.watch([controller.status()])
  await app.archive.deleteRuns(ID, ['a'])
  controller.clear()
  const later = reopen()
  await later.watch([controller.status()])
  assert.deepEqual([await later.runIds(), later.endings], [[], []])
})

test('a run that is gone from the status and from the log was cut short', async t => {
  const { app, controller } = await watchStart(t)
  controller.clear()
  controller.runs.pop()
  await app.watch([controller.status()])
  assert.deepEqual(app.endings.map(summaryOf), [['a', 'connection_lost', null, true]])
})

test('a page that leads nowhere is not asked for without end', async t => {
  const [{ openApp }, controller] = [createRig(t), createLoggingController()]
  const app = openApp(async args => {
    const answer = await controller.requestHistory(args)
    return answer.page ? { page: { ...answer.page, readings: [], events: [], next: args } } : answer
  })
  controller.start('a')
  await app.watch([controller.pass(600)])
  assert.equal(controller.requests.length, 2)
})

test('whatever each of two tabs misses, the store ends as the log is', async t => {
  const { openApp, clock, bulk } = createRig(t)
  const step = fc.record({
    beats: fc.constantFrom(1, 1, 1, 2, 13, 300),
    note: fc.boolean(),
    deaf: fc.boolean(),
    tabs: fc.tuple(...[0, 1].map(() => fc.constantFrom('hears', 'hears', 'misses', 'restarts'))),
  })
  const property = fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 25 }), async steps => {
    bulk.records.clear()
    const controller = createLoggingController()
    const tabs = [0, 1].map(() => openApp(controller.requestHistory))
    for (const tab of tabs) await tab.watch([controller.status()])
    controller.start('a')
    for (const { beats: count, note, deaf, tabs: fates } of steps) {
      controller.deaf = deaf
      const event = note && controller.note('setpoint', 'Changed')
      const status = controller.pass(5 * count)
      for (const [index, fate] of fates.entries()) {
        if (fate === 'restarts') await tabs.splice(index, 1, openApp(controller.requestHistory))[0].recorder.close()
        if (fate === 'hears' && event) tabs[index].recorder.event(event)
        if (fate === 'hears') tabs[index].hear(status)
      }
      await clock.tickAsync(700)
    }
    controller.deaf = false
    controller.end('completed')
    controller.clear()
    await clock.tickAsync(20000)
    for (const tab of tabs) await tab.watch([controller.status()])

    const { run, readings, events } = await tabs[0].whole('a')
    const [logged] = controller.runs
    assert.deepEqual(timesOf(readings), beats(0, logged.elapsedS))
    assert.deepEqual([run.energyKWh, run.endReason], [logged.elapsedS / 3600, 'completed'])
    assert.deepEqual([events.length, run.eventCount], [logged.events.length, logged.events.length])
    assert.equal((await tabs[1].archive.readGraph(ID, 'a', 'all')).lines.boiler.length, 1)
    await Promise.all(tabs.map(tab => tab.recorder.close()))
  })
  await fc.assert(property, { seed: 3, numRuns: 40 })
})
