import assert from 'node:assert/strict'
import test from 'node:test'
import { createMachine } from '../../controller/rules/machine.js'
import { FAULTS } from './faults.js'
import { judgeSeed, planSeed } from './judge.js'

const faultOfSeed = Array.from({ length: 1000 }, (_, seed) => planSeed(seed).fault)
const seedsWith = name => [...faultOfSeed.keys()].filter(seed => faultOfSeed[seed] === name)
const SEEDS = Object.keys(FAULTS).flatMap(name => seedsWith(name).slice(0, 3))

test('no element runs bare, no jar is mixed, no fault is missed, and no sound still raises an alarm', () => {
  const results = SEEDS.map(seed => judgeSeed(seed))
  assert.deepEqual(
    results.flatMap(({ findings }) => findings.map(({ text }) => text)),
    [],
  )
  const neverStruck = Object.keys(FAULTS).filter(name => !results.some(({ fault }) => fault === name))
  assert.deepEqual(neverStruck, [])
})

/** The real rules, with what they read, write or report tampered with. */
const tampered =
  ({ reading = sample => sample, writing = outputs => outputs, reporting = status => status }) =>
  equipment => {
    const machine = createMachine(equipment)
    return {
      ...machine,
      step: (dtS, sample) => machine.step(dtS, reading(sample)),
      outputs: () => writing(machine.outputs()),
      report: () => reporting(machine.report()),
    }
  }

const BREAKAGES = {
  'bare element': {
    writing: outputs => ({ ...outputs, heater: 1, contactor: 1, cooling: 0 }),
    reporting: status => ({ ...status, alarm: null, run: status.run && { ...status.run, endReason: null } }),
  },
  'mixed jar': {
    writing: outputs => ({ ...outputs, valveA: 0, valveB: Math.max(outputs.valveA ?? 0, outputs.valveB ?? 0) }),
  },
  'missed fault': { reading: sample => ({ ...sample, leak: false }) },
  'false alarm': { reading: sample => ({ ...sample, boiler: sample.boiler * 1.1 }) },
  overshoot: { reading: sample => ({ ...sample, mash: sample.mash - 1.5 }) },
}

for (const [promise, breakage] of Object.entries(BREAKAGES)) {
  test(`the simulation can fail: broken rules are caught by "${promise}"`, () => {
    const isCaught = seed => judgeSeed(seed, tampered(breakage)).findings.some(found => found.promise === promise)
    assert.ok(SEEDS.some(isCaught))
  })
}
