import * as fc from 'fast-check'
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createLoggingController } from '../testing/loggingController.js'
import { createRig, ID, START, timesOf } from '../testing/rig.js'
import { beats, coreStatus, runStatus } from '../testing/statuses.js'

const withRun = (status, run) => ({ ...status, run: { ...status.run, ...run } })

test('field case: one status with elapsedS 4294967 costs no energy', async t => {
  const app = createRig(t).openApp()
  await app.watch(beats(0, 2880).map(atS => withRun(runStatus('a', atS), atS === 300 && { elapsedS: 4294967 })))
  const { run, readings } = await app.whole()
  assert.deepEqual([run.energyKWh, run.elapsedS, readings.length], [0.8, 2880, 576])
})

test('false run times and counts, alone, in bursts or first after a start of the app, cost only themselves', async t => {
  const { openApp, bulk } = createRig(t)
  const lie = fc.oneof(
    fc.record({ elapsedS: fc.constantFrom(0, 3600, 65535, 4294967, 2 ** 32, 1e300) }),
    fc.record({ eventCount: fc.constantFrom(65535, 2 ** 32) }),
  )
  const burst = fc.record({ lie, length: fc.integer({ min: 1, max: 11 }), restarts: fc.boolean() })
  const property = fc.asyncProperty(fc.array(burst, { minLength: 1, maxLength: 5 }), async bursts => {
    bulk.records.clear()
    let [app, atS] = [openApp(), -5]
    function next(falsehood) {
      atS += 5
      return withRun(runStatus('a', atS), {
        eventCount: 0,
        collectedMl: { heads: 0, body: atS, tails: 0 },
        ...falsehood,
      })
    }
    await app.watch([next(), next()])
    for (const { lie: falsehood, length, restarts } of bursts) {
      if (restarts) app = openApp()
      await app.watch([...Array.from({ length }, () => next(falsehood)), next(), next()])
    }
    const { run } = await app.whole()
    assert.deepEqual([run.elapsedS, run.energyKWh, run.collectedMl.body], [atS, atS / 3600, atS])
  })
  await fc.assert(property, { seed: 11, numRuns: 100 })
})

test('a false run time in the first status of a run gives it no false date', async t => {
  const app = createRig(t).openApp()
  await app.watch([runStatus('a', 4294967), ...beats(600, 960).map(atS => runStatus('a', atS))])
  const { run } = await app.whole()
  assert.deepEqual([run.startedAt, run.elapsedS, run.energyKWh], [null, 960, 0.1])
})

test('a leap that lasts is believed, and none of its statuses is lost', async t => {
  const app = createRig(t).openApp()
  await app.watch(beats(0, 100).map(atS => withRun(runStatus('a', atS), atS > 10 && { elapsedS: atS + 9000 })))
  assert.deepEqual(timesOf((await app.whole()).readings), [0, 5, 10, ...beats(9015, 9100)])
})

test('one status with another run id does not end the run for good', async t => {
  const app = createRig(t).openApp()
  await app.watch(beats(0, 360).map(atS => runStatus(atS === 100 ? 'garbled' : 'a', atS)))
  const { run } = await app.whole('a')
  assert.deepEqual([run.endReason, run.elapsedS, run.energyKWh], [null, 360, 0.1])
})

for (const tabCount of [1, 2]) {
  test(`field case: a store cleared under ${tabCount} open tab(s) is reported and refilled from the log`, async t => {
    const [{ openApp, bulk, clock }, controller] = [createRig(t), createLoggingController()]
    const tabs = Array.from({ length: tabCount }, () => openApp(controller.requestHistory))
    const show = status => (tabs[1]?.hear(status), tabs[0].watch([status]))
    await show(controller.status())
    controller.start('earlier')
    await clock.tickAsync(360e3)
    await show(controller.pass(360))
    controller.end('completed')
    await show(controller.status())
    controller.start('a')
    await show(controller.pass(1800))
    const before = await tabs[0].whole('earlier')

    bulk.records.clear()
    for (let beat = 0; beat < 360; beat++) await show(controller.pass(5))
    assert.deepEqual(await tabs[0].runIds(), ['a', 'earlier'])
    assert.deepEqual(await tabs[0].whole('earlier'), before)
    const { run, readings, events } = await tabs[0].whole('a')
    assert.deepEqual([timesOf(readings), run.energyKWh, events.length], [beats(0, 3600), 1, 1])
    assert.match(tabs.flatMap(tab => tab.problems).join('|'), /^[^|]*were cleared.*being read again\.$/)

    controller.end('user_stop')
    await show(controller.status())
    assert.deepEqual(
      tabs[0].endings.map(ending => ending.run.id),
      ['earlier', 'a'],
    )
  })
}

test('with no log, a cleared store is reported and the run is recorded from there on', async t => {
  const { openApp, bulk } = createRig(t)
  const app = openApp()
  await app.watch(beats(0, 100).map(atS => coreStatus(atS)))
  bulk.records.clear()
  await app.watch(beats(105, 200).map(atS => coreStatus(atS)))
  assert.match(app.problems.join(), /were cleared.*keeps no log/)

  const restarted = openApp()
  await restarted.watch([coreStatus(205)])
  const { run, readings } = await restarted.whole()
  assert.deepEqual([await app.archive.countRuns(ID), run.startedAt, timesOf(readings)], [1, START, beats(105, 205)])
})
