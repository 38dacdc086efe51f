import * as fc from 'fast-check'
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { RANGES } from '../../protocol/ranges.js'
import { RATE_UNITS } from '../../protocol/settings.js'
import { readNumber, textOf } from './typedNumber.js'

const { rateMlH, pauseTempC, offsetC, heaterPowerW, holdMin } = RANGES

test('numbers as people type them read as the clean ones do', () => {
  const cases = [
    ['65,5', pauseTempC, 65.5],
    [' 65.5 °C ', pauseTempC, 65.5],
    ['６５．５℃', pauseTempC, 65.5],
    ['65,', pauseTempC, 65],
    ['65,500', pauseTempC, 65.5],
    ['−0,3', offsetC, -0.3],
    ['+ 1.5', offsetC, 1.5],
    ['-0', offsetC, 0],
    ['.5', offsetC, 0.5],
    ['1 500', rateMlH, 1500],
    ['1\u202f500', rateMlH, 1500],
    ["1'500", rateMlH, 1500],
    ['1.500,0', rateMlH, 1500],
    ['1,500.0', rateMlH, 1500],
    ['1,2 L / H', rateMlH, 1200],
    ['1.25ml/min', rateMlH, 75],
    ['2,5kW', heaterPowerW, 2500],
    ['1.5 h', holdMin, 90],
  ]
  for (const [text, range, value] of cases) assert.deepEqual(readNumber(text, range), { value }, text)
})

test('a typed unit outranks the chosen one', () => {
  assert.deepEqual(readNumber('1,500', rateMlH, 'l_h'), { value: 1500 })
  assert.deepEqual(readNumber('75 ml/h', rateMlH, 'l_h'), { value: 75 })
})

test('what is ambiguous, malformed, too fine or out of range gets a message that says so', () => {
  const cases = [
    ['1,500', rateMlH, /1500 or 1\.5/],
    ['3.000', heaterPowerW, /3000 or 3\?/],
    ['1,500 ml/h', rateMlH, /1500 or 1\.5/],
    ['6,5,5', pauseTempC, /not a number/],
    ['6 5', pauseTempC, /not a number/],
    ['1e2', pauseTempC, /not a number/],
    ['150 °F', pauseTempC, /“°f” is not a unit/],
    ['5 constructor', pauseTempC, /is not a unit/],
    ['', pauseTempC, /^Enter 30 to 100 °C$/],
    ['100.1', pauseTempC, /^Enter 30 to 100 °C$/],
    ['-1', rateMlH, /^Enter 0 to 10000 ml\/h$/],
    ['7,5', rateMlH, /steps of 1 ml\/h/],
  ]
  for (const [text, range, problem] of cases) assert.match(readNumber(text, range).problem, problem, text)
  assert.match(readNumber('0.0755', rateMlH, 'l_h').problem, /steps of 0.001 l\/h/)
})

test('every rate comes back exactly from its text, in both units and with either mark', () => {
  for (const unit of RATE_UNITS) {
    for (let value = rateMlH.min; value <= rateMlH.max; value++) {
      const text = textOf(value, rateMlH, unit)
      for (const typed of [text, text.replace('.', ',')]) assert.deepEqual(readNumber(typed, rateMlH, unit), { value })
    }
  }
})

test('any text gives either a value in range or a message', () => {
  const numberish = fc.string({ unit: fc.constantFrom(..."0123456789 .,'-+−lmh/°c%\n") })
  const property = fc.property(
    fc.oneof(numberish, fc.string({ unit: 'binary' })),
    fc.constantFrom(...Object.values(RANGES)),
    (text, range) => {
      const { value, problem } = readNumber(text, range)
      return problem ? value === undefined : value >= range.min && value <= range.max
    },
  )
  fc.assert(property, { seed: 1, numRuns: 5000 })
})
