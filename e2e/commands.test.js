import assert from 'node:assert/strict'
import { test } from 'node:test'
import { whyUnavailable } from '../app/domain/availability.js'
import { toFullStatus } from '../app/domain/fullStatus.js'
import { openStandIn } from '../controller/testing/standIn.js'
import { COMMANDS } from '../protocol/commands.js'
import { DEFAULT_PROGRAMS } from '../protocol/programs.js'
import { DEFAULT_SETTINGS } from '../protocol/settings.js'
import { statusSchema } from '../protocol/status.js'

const programOf = ({ mode }) => DEFAULT_PROGRAMS[mode] ?? DEFAULT_PROGRAMS.distillation

/** Each control: its command, the arguments that it knows before a tap, and those that the user then gives. */
const controlsFor = status => [
  ['emergency_stop'],
  ['reset_alarm'],
  ['start_run', {}, { runId: 'new', mode: 'distillation', program: DEFAULT_PROGRAMS.distillation }],
  ['stop_run'],
  ['clear_run'],
  ['next_stage'],
  ['set_power', {}, { pct: 60 }],
  ['set_pid', {}, { on: true, targetC: 65, sensor: 'mash' }],
  ['set_rate', {}, { mlH: 500 }],
  ['set_valve', { valve: 'takeoff' }, { open: true }],
  ['set_valve', { valve: 'heads' }, { open: false }],
  ['set_valve', { valve: 'cooling' }, { open: true }],
  ['set_valve', { valve: 'cooling' }, { open: false }],
  ['test_valve', { valve: 'heads' }],
  ['set_settings', {}, { rateUnit: 'l_h' }],
  ['hold_takeoff', {}, { on: true }],
  ['set_program', {}, { program: programOf(status) }],
  ['take_over'],
  ['resume_run'],
  ['continue_run'],
  ['next_jar'],
  ['set_fraction', { jar: 1 }, { fraction: 'tails' }],
  ['set_jar_size', {}, { ml: 1000 }],
  ['set_reference'],
  ['set_cutoff', {}, { boilerC: 95 }],
  ['set_alert', { probe: 'boiler' }, { tempC: 95 }],
  ['dismiss', { conditionId: status.conditions[0]?.id ?? 'gone' }],
  ['get_history'],
  ['ping'],
]

const skippedTo = (mode, state) => standIn => {
  standIn.start(mode)
  while (standIn.status().state !== state) standIn.do('next_stage')
}

const afterBoiling = end => standIn => {
  standIn.boil()
  end(standIn)
}

const STAGES = {
  distillation: ['heating', 'collecting', 'finished'],
  rectification: ['heating', 'stabilising', 'heads', 'body', 'tails'],
  mashing: ['heating', 'pause 1', 'chilling'],
}

const SITUATIONS = {
  idle() {},
  manual: standIn => standIn.do('set_power', { pct: 50 }),
  'stopped, with the boiler hot': afterBoiling(standIn => standIn.do('stop_run')),
  'emergency, with the boiler hot': afterBoiling(standIn => standIn.do('emergency_stop')),
  'after a power cut'(standIn) {
    standIn.start('rectification')
    standIn.cutPower()
  },
}
for (const [mode, states] of Object.entries(STAGES)) {
  for (const state of states) SITUATIONS[`${mode}, ${state}`] = skippedTo(mode, state)
}

/** What the app makes of the stand-in's status, after the wire. */
function snapshotOf(standIn) {
  const heard = statusSchema.parse(JSON.parse(JSON.stringify(standIn.status())))
  const status = toFullStatus(heard, { settings: DEFAULT_SETTINGS })
  return { live: true, status, settings: status.settings }
}

const CONTROLS = controlsFor({ conditions: [] })

test('every command is tried here', () => {
  assert.deepEqual(new Set(CONTROLS.map(([name]) => name)), new Set(Object.keys(COMMANDS)))
})

for (const [situation, arrange] of Object.entries(SITUATIONS)) {
  test(`the app offers just what the controller accepts: ${situation}`, () => {
    for (const index of CONTROLS.keys()) {
      // A command may change the situation, so each gets a stand-in of its own.
      let close
      const standIn = openStandIn({ after: cleanUp => (close = cleanUp) }, { still: { startC: 60 } })
      try {
        arrange(standIn)
        const snapshot = snapshotOf(standIn)
        const [name, known, given] = controlsFor(snapshot.status)[index]
        const reason = whyUnavailable(snapshot, name, known)
        const answer = standIn.ask(name, { ...known, ...given })
        assert.equal(reason === null, answer === 'ack', `${name}: the app says ${reason}, the controller ${answer}`)
      } finally {
        close()
      }
    }
  })
}
