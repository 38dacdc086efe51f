import assert from 'node:assert/strict'
import { test } from 'node:test'
import { correctedTemperatures } from '../../protocol/equipment.js'
import { DEFAULT_SETTINGS as settings } from '../../protocol/settings.js'
import { statusSchema } from '../../protocol/status.js'
import { toFullStatus } from './fullStatus.js'
import { describeCause, describeNextStep, describeTimeLeft } from './nextStep.js'

function snapshotOf(mode, state, run, live = true) {
  const reported = statusSchema.parse({ op: 'status', mode, state, run: { id: 'a', elapsedS: 60, ...run } })
  const status = toFullStatus(reported, { settings })
  return { status, settings, live, pid: null, temperatures: correctedTemperatures(status, settings.offsets) }
}

const pauses = [65, 78, 50].map(tempC => ({ tempC, holdMin: 10 }))
const mash = { program: { pauses, chillC: 22 } }

test('the next step is the controller’s own, with its countdown', () => {
  const next = { code: 'reopens_at', figures: { columnC: 78.3, leftS: 1200, hasTails: true } }
  assert.match(describeNextStep(snapshotOf('rectification', 'body', { next })), /78.30 °C.*tails begin in 20.min/)
  const own = { code: 'of_its_own', detail: 'The pump starts next.' }
  assert.equal(describeNextStep(snapshotOf('mashing', 'pause 1', { ...mash, next: own })), own.detail)
})

test('with no word from the controller, a pause names the next one’s temperature and the way there', () => {
  const after = state => describeNextStep(snapshotOf('mashing', state, mash))
  assert.match(after('pause 1'), /Then heating to 78.0 °C/)
  assert.match(after('pause 2'), /Then chilling to 50.0 °C/)
  assert.match(after('pause 3'), /Then chilling to 22.0 °C/)
  assert.equal(after('heating'), null)
})

test('old values promise nothing', () => {
  assert.match(describeNextStep(snapshotOf('mashing', 'pause 1', mash, false)), /may still be running/)
})

test('a run that missed its aim says so, and why', () => {
  const endCause = { code: 'never_boiled', figures: { endBoilerC: 80 } }
  const ended = snapshotOf('distillation', 'finished', { endReason: 'completed', missedAim: true, endCause })
  assert.equal(describeNextStep(ended), 'The run missed its aim.')
  assert.match(describeCause(ended.status), /never boiled/)
})

test('time left is marked where it is an estimate, and absent where it is unknown or stands still', () => {
  const left = (state, run) => describeTimeLeft(snapshotOf('rectification', state, run).status)
  assert.match(left('stabilising', { stageLeftS: 600 }), /^10.min left/)
  assert.match(left('heads', { stageLeftS: 600 }), /^About 10.min left/)
  assert.equal(left('body', {}), null)
  assert.equal(left('heads', { stageLeftS: 600, waitingFor: 'jar_full' }), null)
})
