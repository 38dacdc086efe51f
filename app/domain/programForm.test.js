import * as fc from 'fast-check'
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MAX_PAUSES, programSchemas } from '../../protocol/programs.js'
import { RANGES } from '../../protocol/ranges.js'
import { DEFAULT_SETTINGS, RATE_UNITS } from '../../protocol/settings.js'
import { FEATURES } from '../../protocol/status.js'
import { followChanges } from './forms.js'
import { progressOf, runningTexts, withPastRestored } from './programEdit.js'
import { programForm, programSetupOf, programTexts } from './programForm.js'

const SEEDED = { seed: 15, numRuns: 300 }

function within(name) {
  const { min, max, decimals } = RANGES[name]
  const scale = 10 ** decimals
  return fc.integer({ min: min * scale, max: max * scale }).map(steps => steps / scale)
}

const withOptions = (required, optional) =>
  fc.record({ ...required, ...optional }, { requiredKeys: Object.keys(required), noNullPrototype: true })

const pause = withOptions(
  { tempC: fc.oneof(within('pauseTempC'), fc.constant(100)), holdMin: within('holdMin') },
  { wait: fc.constant(true), waitAfter: fc.constant(true) },
)
const PROGRAMS = {
  distillation: withOptions(
    { endBoilerC: within('endBoilerC'), powerPct: within('programPowerPct') },
    { jarMl: within('jarMl') },
  ),
  rectification: withOptions(
    {
      headsMl: within('headsMl'),
      headsRateMlH: within('programRateMlH'),
      bodyRateMlH: within('programRateMlH'),
      stabiliseMin: within('stabiliseMin'),
      bodyDeltaC: within('bodyDeltaC'),
    },
    { workingPowerPct: within('programPowerPct'), tails: fc.constantFrom('none', 'heads'), jarMl: within('jarMl') },
  ),
  mashing: withOptions(
    { pauses: fc.array(pause, { minLength: 1, maxLength: MAX_PAUSES }), chillC: within('chillC') },
    { rampPowerPct: within('programPowerPct') },
  ),
}
const programs = fc.constantFrom(...Object.keys(PROGRAMS)).chain(mode => fc.tuple(fc.constant(mode), PROGRAMS[mode]))

const setupWith = ({ features = Object.values(FEATURES), rateUnit = 'ml_h', waterC = 100 } = {}) =>
  programSetupOf({ status: { features, boilingPoint: { waterC } }, settings: { ...DEFAULT_SETTINGS, rateUnit } })

const mashOf = (...temperatures) => ({ pauses: temperatures.map(tempC => ({ tempC, holdMin: 10 })), chillC: 20 })

test('a running program that is saved unedited stays as it is, in either unit and with decimal commas', () => {
  const property = fc.property(programs, fc.constantFrom(...RATE_UNITS), ([mode, program], rateUnit) => {
    const setup = setupWith({ rateUnit })
    const texts = JSON.stringify(runningTexts(mode, program, setup)).replace(/(\d)\.(\d)/g, '$1,$2')
    const read = programForm(mode, setup).parse(JSON.parse(texts))
    for (const each of read.pauses ?? []) if (each.waitAfter === false) delete each.waitAfter
    assert.deepEqual(read, program)
  })
  fc.assert(property, SEEDED)
})

test('a controller that offers no options is sent none', () => {
  const property = fc.property(programs, ([mode, program]) => {
    const read = programForm(mode, setupWith({ features: [] })).parse(programTexts(mode, program, 'ml_h'))
    assert.doesNotMatch(JSON.stringify(read), /jar|tails|wait|PowerPct/)
    assert.ok(programSchemas[mode].safeParse(read).success)
  })
  fc.assert(property, SEEDED)
})

test('only the last pause before a boil waits by default, wherever water boils', () => {
  const waits = (program, setup = setupWith()) =>
    programForm('mashing', setup)
      .parse(programTexts('mashing', program, 'ml_h'))
      .pauses.map(({ waitAfter }) => waitAfter)
  assert.deepEqual(waits(mashOf(65, 78, 100, 100)), [undefined, true, undefined, undefined])
  assert.deepEqual(waits(mashOf(65, 95)), [undefined, undefined])
  assert.deepEqual(waits(mashOf(65, 95), setupWith({ waterC: 95 })), [true, undefined])
  const declined = mashOf(65, 100)
  declined.pauses[0].waitAfter = false
  assert.deepEqual(waits(declined), [false, undefined])
})

test('a slip in a field that is hidden does not hold the form up', () => {
  const texts = { ...programTexts('mashing', mashOf(65), 'ml_h'), boilPowerPct: 'abc' }
  assert.deepEqual(programForm('mashing', setupWith()).parse(texts), mashOf(65))
})

test('a pause that ends while it is being edited or moved goes back to what it was', () => {
  const program = mashOf(52, 63, 72)
  const running = runningTexts('mashing', program, setupWith())
  const [first, second, third] = running.pauses
  const added = { tempC: '78', holdMin: '10' }
  const edited = { ...running, pauses: [third, { ...first, holdMin: '30' }, added, second] }
  const pausesAt = (state, number) =>
    withPastRestored(edited, running, progressOf({ mode: 'mashing', state, run: { pause: number } }, program)).pauses
  assert.deepEqual(pausesAt('pause 1', 1), edited.pauses)
  assert.deepEqual(pausesAt('heating', 2), [first, third, added, second])
  assert.deepEqual(pausesAt('chilling', null), running.pauses)
})

test('a field follows a change made elsewhere unless it was edited, or typed back during a save', () => {
  const before = { limit: '103', offsets: { boiler: '0', vent: '0' } }
  const after = { limit: '101', offsets: { boiler: '1', vent: '1' } }
  const shown = { limit: '103', offsets: { boiler: '2', vent: '0' } }
  assert.deepEqual(followChanges({ shown, before, after }), { limit: '101', offsets: { boiler: '2', vent: '1' } })
  assert.equal(followChanges({ shown, before, after, sent: { ...shown, limit: '101' } }).limit, '103')
})
