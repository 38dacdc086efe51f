import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DEFAULT_SETTINGS } from '../../protocol/settings.js'
import { runSchema, statusSchema } from '../../protocol/status.js'
import { PID_OFF, toFullStatus } from './fullStatus.js'

const KNOWN = {
  settings: { ...DEFAULT_SETTINGS, rateUnit: 'l_h' },
  pid: { on: true, targetC: 65, sensor: 'mash' },
  recordedRun: { mode: 'manual', elapsedS: 90 },
}

const complete = fields =>
  toFullStatus(statusSchema.parse({ op: 'status', mode: 'manual', state: 'manual', ...fields }), KNOWN)

test('a core-only status gets every field, from what this device knows', () => {
  const status = complete({})
  for (const field of Object.keys(statusSchema.shape)) assert.notEqual(status[field], undefined, field)
  for (const field of Object.keys(runSchema.shape)) assert.notEqual(status.run[field], undefined, field)
  assert.deepEqual([status.settings, status.pid], [KNOWN.settings, KNOWN.pid])
  assert.deepEqual([status.run.id, status.run.elapsedS, status.run.endReason], [null, 90, null])
})

test('a core-only run ends with its state, and takes nothing from a run of another mode', () => {
  assert.equal(complete({ state: 'stopped' }).run.endReason, 'user_stop')
  assert.equal(complete({ mode: 'idle', state: 'idle' }).run, null)
  assert.equal(complete({ mode: 'mashing', state: 'heating' }).run.elapsedS, null)
})

test('what the controller reports comes first', () => {
  const status = complete({ settings: DEFAULT_SETTINGS, pid: PID_OFF, run: { id: 'a', elapsedS: 0 } })
  assert.deepEqual([status.settings, status.pid, status.run.elapsedS], [DEFAULT_SETTINGS, PID_OFF, 0])
})
