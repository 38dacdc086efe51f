import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import test from 'node:test'
import { DEFAULT_SETTINGS } from '../../protocol/settings.js'
import { createDisk } from '../testing/disk.js'
import { openStandIn } from '../testing/standIn.js'
import { folderInMemory } from './folder.js'
import { openStore } from './store.js'
import { STATE_FILE } from './writer.js'

/** What release 1.0.0 left after a mash that ended in a leak, and a distillation that it was switched off in. */
const release1Files = () =>
  new Map(Object.entries(JSON.parse(readFileSync(new URL('../testing/release1Folder.json', import.meta.url)))))

const warningsOf = ({ conditions }) => conditions.filter(({ kind }) => kind === 'warning')
const warning = (standIn, name) => warningsOf(standIn.status()).find(({ code }) => code === name)
const isAllOff = standIn => Object.values(standIn.still.outputs()).every(share => share === 0)

/** Runs a stand-in on a copy of the files, and gives them as a power cut leaves them when `use` returns. */
function untilPowerCut(files, use) {
  const disk = createDisk(new Map(files))
  const cleanUps = []
  try {
    use(openStandIn({ after: cleanUp => cleanUps.push(cleanUp) }, { folder: disk }), disk)
    return new Map(disk.files)
  } finally {
    for (const cleanUp of cleanUps) cleanUp()
  }
}

function stopMidRun(standIn) {
  standIn.do('set_settings', { ventMaxC: 45 })
  standIn.start('distillation', {}, 'wash')
  standIn.clock.tick(62000)
  standIn.do('emergency_stop', {}, { id: 'stop' })
}

test("the key, the settings, the alarm and the run's start outlast a cut, and a stop does not act twice", () => {
  let key
  const stopped = untilPowerCut([], standIn => {
    key = standIn.sent[0].key
    standIn.clock.tick(7000)
    stopMidRun(standIn)
  })
  const reset = untilPowerCut(stopped, standIn => {
    const { alarm, settings, run } = standIn.status()
    assert.deepEqual([standIn.sent[0].key, alarm, settings.ventMaxC, run.startedAt], [key, 'manual', 45, 7000])
    standIn.do('reset_alarm')
  })
  untilPowerCut(reset, standIn => {
    standIn.do('emergency_stop', {}, { id: 'stop' })
    assert.deepEqual([standIn.status().state, standIn.loggedRuns()[0].startedAt], ['idle', 7000])
  })
})

test('a cut at any point of any write keeps all that was acknowledged', () => {
  const story = []
  untilPowerCut([], (standIn, disk) => {
    let before = { ventMaxC: DEFAULT_SETTINGS.ventMaxC, alarm: null, runs: 0 }
    for (const act of [
      () => standIn.do('set_settings', { ventMaxC: 45 }),
      () => standIn.start('distillation'),
      () => standIn.fastForward(1300),
      () => standIn.do('emergency_stop'),
      () => standIn.do('reset_alarm'),
      () => standIn.start('mashing'),
    ]) {
      act()
      const { settings, alarm } = standIn.status()
      const after = { ventMaxC: settings.ventMaxC, alarm, runs: standIn.loggedRuns().length }
      story.push(...disk.changes.splice(0).map(change => ({ change, allowed: [before, after] })))
      before = after
    }
  })

  const files = new Map()
  for (const { change, allowed } of story) {
    // A file is replaced whole or not at all. An addition can end anywhere, or come back as zeros.
    const { text } = change
    const tornTexts = change.append ? [1, 40, -9, -2, -1].map(end => text.slice(0, end)).concat('\0'.repeat(99)) : []
    for (const written of [...tornTexts, text]) {
      const atCut = new Map(files)
      folderInMemory(atCut).commit([{ ...change, text: written }], () => {})
      untilPowerCut(atCut, standIn => {
        const { settings, alarm } = standIn.status()
        const found = JSON.stringify({ ventMaxC: settings.ventMaxC, alarm, runs: standIn.loggedRuns().length })
        assert.ok(JSON.stringify(allowed).includes(found), found)
        assert.equal(standIn.still.outputs().heater, 0)
        for (const { id, eventCount } of standIn.loggedRuns()) {
          assert.equal(standIn.pages(id).flatMap(({ events }) => events).length, eventCount)
        }
      })
    }
    folderInMemory(files).commit([change], () => {})
  }
})

test('a cut loses at most 30 s of a run', () => {
  const files = untilPowerCut([], standIn => {
    standIn.start('distillation')
    standIn.clock.tick(119000)
  })
  untilPowerCut(files, standIn => {
    const { elapsedS, endReason } = standIn.status().run
    assert.deepEqual([elapsedS, endReason, warning(standIn, 'state_lost')], [90, 'connection_lost', undefined])
  })
})

for (const [damage, spoil, lost] of [
  ['empty', () => '', 'all'],
  ['zeroed', text => '\0'.repeat(text.length), 'all'],
  ['other JSON', () => '{"version":2,"data":{"machine":7}}', 'all'],
  ['cut short', text => text.slice(0, text.indexOf('\n') + 20), 'latest'],
  ['changed in one digit', text => text.replace('"value":45', '"value":95'), 'latest'],
]) {
  test(`a state file that is ${damage} starts with everything off, and says what was lost`, () => {
    const files = untilPowerCut([], stopMidRun)
    files.set(STATE_FILE, spoil(files.get(STATE_FILE)))
    const mended = untilPowerCut(files, standIn => {
      assert.ok(isAllOff(standIn))
      assert.equal(standIn.status().settings.ventMaxC, DEFAULT_SETTINGS.ventMaxC)
      assert.match(standIn.logged.join(), /saved state was damaged.* lost/)
    })
    untilPowerCut(mended, standIn => {
      assert.deepEqual(warning(standIn, 'state_lost').figures, { lost })
      standIn.do('set_settings', { ventMaxC: 45 })
      assert.equal(warning(standIn, 'state_lost'), undefined)
    })
  })
}

test('earlier runs and the key outlast a lost state, and the state restores a lost key', () => {
  let key
  const files = untilPowerCut([], standIn => {
    key = standIn.sent[0].key
    stopMidRun(standIn)
    standIn.do('reset_alarm')
    standIn.start('mashing')
  })
  untilPowerCut([...files, [STATE_FILE, '']], standIn => {
    standIn.start('mashing')
    standIn.fastForward(1300)
    assert.deepEqual([standIn.sent[0].key, standIn.pages('wash')[0].readings.length], [key, 14])
  })
  untilPowerCut([...files, ['key.json', '']], standIn => assert.equal(standIn.sent[0].key, key))
  untilPowerCut([...files, ['key.json', ''], [STATE_FILE, '']], standIn => {
    assert.match(standIn.logged.join(), /key .* was damaged.* released/)
  })
})

test('state in a newer format is left alone', () => {
  const folder = folderInMemory(new Map([[STATE_FILE, '{"version":3,"data":{}}']]))
  assert.throws(() => openStore(folder), /A newer release saved its state, in format 3/)
})

test('what could not be saved on a full disk is saved once there is room', () => {
  const files = untilPowerCut([], (standIn, disk) => {
    standIn.start('distillation', {}, 'wash')
    disk.isFull = true
    standIn.fastForward(2500)
    standIn.do('set_settings', { ventMaxC: 45 })
    standIn.do('emergency_stop')
    standIn.clock.tick(60000)
    assert.match(warning(standIn, 'cannot_save').detail, /its disk is full/)
    assert.equal(standIn.pages('wash').flatMap(({ readings }) => readings).length, 501)

    disk.isFull = false
    standIn.clock.tick(7000)
    assert.equal(warning(standIn, 'cannot_save'), undefined)
    assert.match(standIn.logged.join('\n'), /^Cannot save \(no space left.*\nSaving works again.*$/)
  })
  untilPowerCut(files, standIn => {
    const { alarm, settings } = standIn.status()
    assert.deepEqual([alarm, settings.ventMaxC, standIn.logged], ['manual', 45, []])
    assert.equal(standIn.pages('wash').flatMap(({ readings }) => readings).length, 501)
  })
})

test('a new key is not used before it is saved', async t => {
  const disk = Object.assign(createDisk(), { isFull: true })
  const store = openStore(disk, () => {})
  const use = t.mock.fn()
  store.withKey(use)
  store.save(() => ({}))
  assert.equal(use.mock.callCount(), 0)
  disk.isFull = false
  store.save(() => ({}))
  assert.equal(use.mock.callCount(), 1)
  await store.close()
})

test('an ack waits for the disk, but not for one that hangs, and the outputs wait for neither', () => {
  for (const [delayMs, ackMs] of [
    [80, 80],
    [1e6, 500],
  ]) {
    untilPowerCut([], (standIn, disk) => {
      standIn.do('set_power', { pct: 100 })
      disk.delayMs = delayMs
      standIn.sent.length = 0
      standIn.ask('emergency_stop')
      assert.equal(standIn.still.outputs().heater, 0)
      standIn.clock.tick(ackMs - 1)
      assert.deepEqual(standIn.sent, [])
      standIn.clock.tick(1)
      assert.deepEqual([standIn.sentOf('alarm').length, standIn.sent.at(-1).op], [1, 'ack'])
      standIn.clock.tick(20000)
      assert.equal(warning(standIn, 'cannot_save') !== undefined, delayMs > 20000)
    })
  }
})

test('every hour of a rectification dirties under 1 MB of 4 KiB blocks, and an idle hour none', () => {
  untilPowerCut([], (standIn, disk) => {
    // An addition also rewrites the block that it begins in.
    const bytesOf = ({ text }) => Buffer.byteLength(text ?? '') + 4096
    function bytesInAnHour() {
      disk.changes.length = 0
      standIn.clock.tick(3600e3)
      standIn.sent.length = 0
      return disk.changes.reduce((sum, change) => sum + bytesOf(change), 0)
    }

    assert.equal(bytesInAnHour(), 0)
    standIn.start('rectification')
    const hours = Array.from({ length: 5 }, bytesInAnHour)
    assert.equal(standIn.status().state, 'body')
    assert.ok(Math.max(...hours) < 1e6, `${hours}`)
  })
})

test('the folder of a 1.0.0 stand-in opens whole, also when its upgrade is cut short', () => {
  const original = release1Files()

  function assertWhole(standIn) {
    const { state, run, settings } = standIn.status()
    assert.equal(standIn.sent[0].key, JSON.parse(original.get('key.json')).data)
    assert.deepEqual([settings.heaterPowerW, settings.ventMaxC, settings.offsets.boiler], [2000, 45, 0.5])
    assert.deepEqual([state, run.id, run.elapsedS, run.startedAt], ['stopped', 'wash', 32, null])
    assert.deepEqual(
      standIn.loggedRuns().map(({ id, endReason, alarm }) => [id, endReason, alarm]),
      [
        ['mash', 'emergency', 'leak'],
        ['wash', 'connection_lost', null],
      ],
    )
    const { runId, next, ...mashPage } = standIn.pages('mash')[0]
    assert.deepEqual(mashPage, JSON.parse(original.get('log-0.json')).data)
    assert.deepEqual(
      standIn.pages('wash').map(({ offsets, readings }) => [offsets.boiler, readings.map(([atS]) => atS)]),
      [
        [0, [0, 5, 10, 15]],
        [0.5, [20, 25, 30, 32]],
      ],
    )
    assert.deepEqual(standIn.logged, [])
  }

  const upgraded = untilPowerCut(original, assertWhole)
  untilPowerCut(upgraded, assertWhole)
  for (const name of ['run-0.json', STATE_FILE]) untilPowerCut([...original, [name, upgraded.get(name)]], assertWhole)
})

test('a damaged state of 1.0.0 is reported like any other', () => {
  for (const text of ['', '{"version":1,"data":{"machine":{}}}']) {
    untilPowerCut([...release1Files(), ['state.json', text]], standIn => {
      assert.ok(isAllOff(standIn))
      assert.match(standIn.logged.join(), /saved state was damaged/)
    })
  }
})
