import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DEFAULT_PROGRAMS } from '../../protocol/programs.js'
import { DEFAULT_SETTINGS } from '../../protocol/settings.js'
import { describeEnd, describeProgram } from './runSummary.js'

const IN_LITRES = { ...DEFAULT_SETTINGS, rateUnit: 'l_h' }

test('a program is told in the user’s unit, and one that cannot be read is not guessed', () => {
  const told = (mode, program, takenOver) => describeProgram({ mode, program, takenOver }, IN_LITRES)
  assert.equal(
    told('rectification', { ...DEFAULT_PROGRAMS.rectification, tails: 'none' }),
    'Stabilise for 20 min, 300 ml of heads at 0.2 l/h, body at 0.9 l/h, delta 0.3 °C, no tails.',
  )
  assert.equal(
    told('distillation', DEFAULT_PROGRAMS.distillation, true),
    '100% power, to a boiler of 98.0 °C. It was taken over by hand.',
  )
  for (const program of [null, { headsMl: 'x' }])
    assert.equal(told('rectification', program), 'Not reported by the controller.')
})

test('an end has the controller’s cause, without an alarm’s advice, or else what its reason tells', () => {
  const told = run => Object.values(describeEnd(run, IN_LITRES)).join(': ')
  const endCause = { code: 'column_exhausted', figures: { mlH: 300 } }
  assert.equal(
    told({ endReason: 'completed', missedAim: true, endCause }),
    'Ended short of its aim: The column kept drifting, even at 0.3 l/h.',
  )
  assert.equal(told({ endReason: 'completed' }), 'Completed: It came to the end of its program.')
  const leak = told({ endReason: 'emergency', alarm: 'leak' })
  assert.match(leak, /^Emergency: [^.]*leak[^.]*\.$/i)
  assert.ok(told({ endReason: 'emergency', endCause: { code: 'leak', figures: {} } }).startsWith(leak))
})
