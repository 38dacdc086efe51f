import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DEFAULT_SETTINGS } from '../../protocol/settings.js'
import { eventOf } from '../store/runs/storing/events.js'
import { eventText } from './runLabels.js'

const IN_LITRES = { ...DEFAULT_SETTINGS, rateUnit: 'l_h' }

const listed = message => eventText(eventOf(message, 0), IN_LITRES)

test('an event is worded from its code, in the user’s unit', () => {
  const event = { type: 'setpoint', detail: 'Take-off rate set to 1200 ml/h', value: 1200 }
  assert.equal(listed({ ...event, code: 'rate_set', figures: { mlH: 1200 } }), 'Take-off rate set to 1.2 l/h')
  assert.equal(listed({ ...event, code: 'from_a_newer_controller', figures: {} }), event.detail)
})

test('an event with no code keeps its value, in the user’s unit if it names one', () => {
  assert.equal(
    listed({ type: 'setpoint', detail: 'Take-off rate set, ml/h', value: 1200 }),
    'Take-off rate set: 1.2 l/h',
  )
  assert.equal(listed({ type: 'setpoint', detail: 'Power', value: 60.004 }), 'Power: 60')
  const worded = { type: 'setpoint', detail: 'Take-off rate set to 1200 ml/h', value: 1200 }
  assert.equal(listed(worded), 'Take-off rate set to 1.2 l/h')
  const measured = { type: 'valve', detail: 'Heads valve shut: 300 ml taken', value: 300 }
  assert.equal(listed(measured), measured.detail)
  assert.equal(listed({ type: 'stage_change', detail: 'pause 1' }), 'Pause 1')
})
