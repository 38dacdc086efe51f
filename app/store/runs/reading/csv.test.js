import assert from 'node:assert/strict'
import { test } from 'node:test'
import Papa from 'papaparse'
import { createRig } from '../testing/rig.js'
import { coreStatus } from '../testing/statuses.js'
import { toCsv } from './csv.js'

test('field case: a run exported at UTC+3 has local time with its offset, elapsed seconds, and text as text', async t => {
  process.env.TZ = 'Europe/Istanbul'
  const app = createRig(t).openApp()
  const formulas = ['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '=1\n+2', '\t1']
  await app.watch([coreStatus(0, { ventC: -2.5, mashC: null })])
  for (const detail of [...formulas, 'a, "b" °C']) app.recorder.event({ type: 'setpoint', detail, value: -1.5 })
  await app.watch([coreStatus(5)])

  const { name, text } = toCsv(await app.whole())
  assert.deepEqual([name, text[0]], ['distillation-2027-01-06-1000.csv', '\ufeff'])
  const { data, errors } = Papa.parse(text, { header: true })
  assert.deepEqual(errors, [])
  const [first, last] = data.filter(({ record }) => record === 'reading')
  assert.deepEqual([first.time, first.vent_c, first.mash_c], ['2027-01-06T10:00:00+03:00', '-2.5', ''])
  assert.deepEqual([last.time, last.elapsed_s, last.energy_kwh], ['2027-01-06T10:00:05+03:00', '5', '0.0014'])
  const setpoints = data.filter(row => row.event_type === 'setpoint')
  const details = setpoints.map(row => row.event_detail)
  assert.deepEqual(details, [...formulas.map(formula => `'${formula}`), 'a, "b" °C'])
  assert.equal(setpoints[0].event_value, '-1.5')
})
