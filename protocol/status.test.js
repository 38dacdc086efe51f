import assert from 'node:assert/strict'
import test from 'node:test'
import { readFrame, toPhone } from './messages.js'

const read = fields =>
  readFrame(JSON.stringify({ op: 'status', mode: 'manual', state: 'manual', ...fields }), toPhone).message

test('a bad field costs only itself', () => {
  const status = read({ mode: null, leak: true, boilerC: '78', ventC: 21, run: { id: 'r', elapsedS: 5, jars: 3 } })
  assert.deepEqual([status.mode, status.leak, status.boilerC, status.ventC], ['unknown', true, null, 21])
  assert.deepEqual([status.run.id, status.run.jars], ['r', undefined])
  assert.deepEqual(read({ fitted: ['boiler', 7, 'heater'] }).fitted, ['boiler', 'heater'])
  const [condition, ...more] = read({ conditions: [null, { id: 'c', kind: 'alarm', figures: 'hot' }] }).conditions
  assert.deepEqual([condition.kind, condition.figures, more], ['alarm', {}, []])
})

test('a sign of danger that cannot be read is not taken for safety', () => {
  for (const leak of [true, 1, 'true', ' WET ', {}, []]) assert.equal(read({ leak }).leak, true)
  for (const leak of [false, 0, 'false', ' No ', 'dry']) assert.equal(read({ leak }).leak, false)
  for (const leak of [null, undefined]) assert.equal(read({ leak }).leak, null)
  for (const alarm of [true, 3, { kind: 'leak' }]) assert.equal(read({ alarm }).alarm, 'unknown')
  for (const alarm of [null, false, '', 'none']) assert.equal(read({ alarm }).alarm, null)
  assert.equal(read({}).alarm, undefined)
  assert.equal(read({ state: 'EMERGENCY' }).state, 'emergency')
})

test('a status that tells nothing is no status', () => {
  assert.equal(readFrame('{"op":"status"}', toPhone).problem, 'state: A status needs a state')
})
