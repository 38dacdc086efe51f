import assert from 'node:assert/strict'
import { readArgs } from '../../../protocol/commands.js'
import { eventSchema } from '../../../protocol/history.js'
import { DEFAULT_PROGRAMS } from '../../../protocol/programs.js'
import { isRunning } from '../../../protocol/states.js'
import { statusSchema } from '../../../protocol/status.js'
import { ALL_OFF, createStill } from '../../drivers/simulated/still.js'
import { createMachine } from '../machine.js'

const LONGEST_RUN_S = 72 * 3600

const throughJson = value => JSON.parse(JSON.stringify(value))

/** Whatever the rules say must reach a phone whole, and be in words with every figure filled in. */
function checked(schema, message) {
  const sent = throughJson(message)
  assert.deepEqual(schema.parse(sent), sent)
  assert.doesNotMatch(JSON.stringify(sent), /undefined|NaN|—|"detail":"[a-z]+_/)
  return sent
}

export const open = (valve, more) => ['set_valve', { valve, open: true, ...more }]
export const shut = valve => ['set_valve', { valve, open: false }]

/** The rules on a simulated still with these options, with no link, log or clock between them. */
export function openRules(options, saved) {
  const still = createStill(options)
  const { driver } = still
  const events = []
  let machine
  let commandCount = 0

  function step(dtS, how) {
    if (dtS > 0) driver.advance()
    machine.step(dtS, driver.read(), how)
    driver.write(machine.outputs())
    for (const event of machine.takeEvents()) events.push(checked(eventSchema, event))
  }

  function boot(from) {
    machine = createMachine({ fitted: driver.fitted, saved: from })
    step(0)
  }

  const rules = {
    still,
    events,
    step,
    machine: () => machine,
    status: () => checked(statusSchema, { op: 'status', t: null, ...machine.report() }),
    run: () => rules.status().run,
    codes: type => events.filter(event => !type || event.type === type).map(({ code }) => code),
    details: type => events.filter(event => event.type === type).map(({ detail }) => detail),
    conditions: () => rules.status().conditions.map(({ code }) => code),

    /** Returns 'ack', or the refusal's cause or reason. */
    ask(name, sentArgs, id = `command-${++commandCount}`) {
      const wasIdle = machine.saved.state === 'idle'
      const { args, refusal = machine.command(name, args, id) } = readArgs(name, sentArgs)
      if (wasIdle && isRunning(machine.saved.state)) still.chargeFor(machine.report())
      step(0)
      return refusal?.cause ?? refusal?.reason ?? 'ack'
    },

    do: (name, args, id) => assert.equal(rules.ask(name, args, id), 'ack', name),

    start(mode, changes) {
      rules.do('start_run', { runId: `run-${commandCount}`, mode, program: { ...DEFAULT_PROGRAMS[mode], ...changes } })
    },

    edit: changes => rules.do('set_program', { program: { ...rules.run().program, ...changes } }),

    pass(seconds) {
      for (let second = 0; second < seconds; second++) step(1)
    },

    /** Runs until the state has this name, or the status passes this check, and returns the seconds that it took. */
    until(goal, eachSecond) {
      const isByState = typeof goal === 'string' && !eachSecond
      const isMet = typeof goal === 'string' ? ({ state }) => state === goal : goal
      for (let seconds = 0; seconds < LONGEST_RUN_S; seconds++) {
        const status = isByState ? machine.saved : machine.report()
        if (isMet(status)) return seconds
        if (status.state === 'emergency') assert.fail(`Before ${goal}: ${rules.details('alarm')}`)
        eachSecond?.(status)
        step(1)
      }
      assert.fail(`Never came to ${goal}: ${rules.run()?.endCause?.detail ?? machine.saved.state}`)
    },

    /** Takes the real jar away from valve A or B or the spout, and gives its ml and % ABV. */
    takeJar(outlet) {
      const jar = still.jars()[outlet]
      const { ml, ethanolMl } = jar
      Object.assign(jar, { ml: 0, ethanolMl: 0 })
      return { ml, abv: (100 * ethanolMl) / ml }
    },

    /** A manual run with the column boiling under total reflux. */
    boil() {
      rules.do('set_power', { pct: 100 })
      rules.until(({ columnC }) => columnC > 68)
      rules.do('set_power', { pct: 65 })
      rules.pass(300)
    },

    cutPower(seconds = 0) {
      driver.write(ALL_OFF)
      for (let second = 0; second < seconds; second++) driver.advance()
      boot(throughJson(machine.saved))
    },
  }

  boot(saved)
  return rules
}
