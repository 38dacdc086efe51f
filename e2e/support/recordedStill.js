import FakeTimers from '@sinonjs/fake-timers'
import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { EventEmitter } from 'node:events'
import seedrandom from 'seedrandom'
import { DEFAULT_PROGRAMS } from '../../protocol/programs.js'
import { ID } from '../../server/testing/samples.js'
import { createWorld } from '../simulation/world.js'

export const SATURDAY = Date.UTC(2027, 0, 9, 10)

const TIMERS = ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date', 'performance']

/** The app's sessions and stores, paired with a stand-in through the relay, under fake timers for one test. */
export async function openRecordedStill(test, firmware = 'full') {
  const clock = FakeTimers.install({ toFake: TIMERS, now: SATURDAY })
  const events = new EventEmitter()
  const problems = []
  events.on('problem', text => problems.push(text))
  const world = createWorld({ firmware, random: seedrandom('1'), newId: randomUUID, events })
  test.after(() => {
    world.close()
    clock.uninstall()
    assert.deepEqual(problems, [])
  })
  const { standIn } = world
  const pass = seconds => clock.tickAsync(seconds * 1000)
  let disk

  await world.openApp()
  await pass(1)
  world.pair()
  await pass(7)

  /** From another phone, so that it works while the app is closed. */
  async function send(name, args = {}) {
    world.sendFromElsewhere(name, args)
    await pass(1)
  }

  return {
    standIn,
    pass,
    send,
    start: (runId, mode, changes) =>
      send('start_run', { runId, mode, program: { ...DEFAULT_PROGRAMS[mode], ...changes } }),

    async until(isMet) {
      for (let minutes = 0; !isMet(standIn.status()); minutes++) {
        assert.ok(minutes < 24 * 60 && !standIn.status().alarm, `It never came to ${isMet}`)
        standIn.fastForward(60)
        await pass(0.2)
      }
    },

    async switchOffFor(hours) {
      standIn.cause('power')
      await pass(20)
      clock.setSystemTime(Date.now() + hours * 3600e3)
      standIn.clear('power')
      await pass(10)
    },

    async closeApp() {
      await pass(1)
      disk = world.phone.kill()
    },
    async openApp() {
      await world.openApp(disk)
      await pass(30)
    },
    archive: () => world.phone.archive,

    async stored(runId) {
      await pass(30)
      return world.phone.archive.readWholeRun(ID, runId)
    },
  }
}

/** A rectification that is edited, cut into jars, taken over by hand and stopped. */
export async function rectifyIntoJars({ start, send, until }, runId) {
  await start(runId, 'rectification', { headsMl: 50, stabiliseMin: 5 })
  await until(({ state }) => state === 'heads')
  await send('set_program', { program: { ...DEFAULT_PROGRAMS.rectification, headsMl: 80, stabiliseMin: 5 } })
  await until(({ run }) => run.collectedMl.body > 100)
  await send('next_jar')
  await send('take_over')
  await until(({ run }) => run.collectedMl.body > 250)
  await send('stop_run')
  await send('set_fraction', { jar: 3, fraction: 'tails' })
}
