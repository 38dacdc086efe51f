import assert from 'node:assert/strict'
import { test } from 'node:test'
import { formatDuration, formatRate, formatSigned, formatSpan, formatTemperature, formatVolume } from './format.js'

test('a temperature has one decimal, rounded as on paper, and no reading is a dash', () => {
  const shown = [78 + 1.5, 78 + 0.05, -0.04, null].map(celsius => formatTemperature(celsius))
  assert.deepEqual(shown, ['79.5 °C', '78.1 °C', '0.0 °C', '—'])
})

test('amounts change unit where they would round up to the next', () => {
  assert.deepEqual([59.4, 59.6, 3590, 3900].map(formatSpan), ['59 s', '1 min', '1 h', '1 h 5 min'])
  assert.deepEqual([formatVolume(999.4), formatVolume(999.6)], ['999 ml', '1.00 l'])
  assert.equal(formatDuration(90061.9), '25:01:01')
})

test('rates are exact in both units, and drift carries its sign', () => {
  assert.deepEqual([formatRate(75, 'l_h'), formatRate(75, 'ml_h')], ['0.075 l/h', '75 ml/h'])
  assert.deepEqual([formatSigned(0.125, 2), formatSigned(-0.5, 2), formatSigned(-0.001, 2)], ['+0.13', '−0.50', '0.00'])
})
