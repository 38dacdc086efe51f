import assert from 'node:assert/strict'
import test from 'node:test'
import { DEFAULT_SETTINGS } from '../settings.js'
import * as conditions from './conditions.js'
import * as events from './events.js'
import * as faults from './faults.js'
import { describe, describeEvent, describeRefusal, eventTypeName } from './index.js'
import * as mashing from './mashing.js'
import * as stages from './stages.js'
import * as system from './system.js'

const CODES = [conditions, events, faults, mashing, stages, system].flatMap(Object.values).flatMap(Object.keys)
const IN_LITRES = { ...DEFAULT_SETTINGS, rateUnit: 'l_h' }

test('every code is in one table only', () => {
  assert.deepEqual(
    CODES.filter((code, index) => CODES.indexOf(code) !== index),
    [],
  )
})

test("an event is worded in the reader's units, and a stage change with its cause", () => {
  const rateSet = { type: 'setpoint', detail: 'as sent', code: 'rate_set', figures: { mlH: 1200 } }
  assert.equal(describeEvent(rateSet, IN_LITRES), 'Take-off rate set to 1.2 l/h')
  const body = { type: 'stage_change', detail: 'body', code: 'heads_taken', figures: { ml: 300 } }
  assert.equal(describeEvent(body, IN_LITRES), 'Body. 300 ml of heads were taken.')
  assert.equal(eventTypeName({ type: 'setpoint', code: 'jar_full' }), 'Wait')
})

test("another firmware's codes, or none, fall back to its own words", () => {
  for (const code of [undefined, 'foam', 'constructor']) {
    assert.equal(describeEvent({ type: 'valve', detail: 'Foam valve open', code }, IN_LITRES), 'Foam valve open')
    assert.equal(describeEvent({ type: 'stage_change', detail: 'pause 1', code }, IN_LITRES), 'Pause 1')
  }
  assert.equal(describeRefusal({ reason: 'lid_open' }, IN_LITRES), 'the controller refused it (lid_open)')
})

test('no figures that a controller may send make the wording throw', () => {
  for (const value of [undefined, null, true, -1e300, 'text', 'constructor']) {
    const figures = new Proxy(
      {},
      { get: (plain, name) => (typeof name === 'symbol' || name in plain ? plain[name] : value) },
    )
    for (const code of CODES) assert.equal(typeof describe({ code, figures }, IN_LITRES), 'string', code)
  }
})
