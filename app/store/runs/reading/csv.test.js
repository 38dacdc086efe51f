import * as fc from 'fast-check'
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
  assert.deepEqual([last.local_time, last.excel_time], ['2027-01-06T10:00:05', '2027-01-06 10:00:05'])
  const setpoints = data.filter(row => row.event_type === 'setpoint')
  const details = setpoints.map(row => row.event_detail)
  assert.deepEqual(details, [...formulas.map(formula => `'${formula}`), 'a, "b" °C'])
  assert.equal(setpoints[0].event_value, '-1.5')
})

const JAR = { number: 1, fraction: 'heads', ml: 80.5, abv: 94, fromS: 0, toS: 5, boilerFromC: 88.25, boilerToC: 88.5 }

async function runWithJar(t, run) {
  const app = createRig(t).openApp()
  const result = { jars: [JAR], collectedMl: { heads: 80.5, body: 0, tails: 0 } }
  await app.watch([coreStatus(10, { run: { id: 'a/b', elapsedS: 10, ...result, ...run } })])
  return app.whole()
}

const rowsOf = (whole, decimalComma) =>
  Papa.parse(toCsv(whole, { decimalComma }).text, { header: true, delimiter: decimalComma ? ';' : ',' }).data

test('the columns of release 1.0.0 stand first and unchanged, and jars and totals leave them empty', async t => {
  const rows = rowsOf(await runWithJar(t))
  assert.equal(
    Object.keys(rows[0]).slice(0, 16).join(),
    'time,elapsed_s,record,boiler_c,column_c,takeoff_c,vent_c,mash_c,power_pct,rate_ml_h,leak,heater_w,energy_kwh,event_type,event_detail,event_value',
  )
  const filled = ({ time: _time, local_time: _local, excel_time: _excel, ...row }) =>
    Object.values(row).filter(Boolean).join(' ')
  assert.deepEqual(rows.filter(row => row.fraction).map(filled), [
    '5 jar 1 heads 80.5 0 94 0 88.25 88.5',
    '10 total heads 80.5 0',
    '10 total body 0 0',
    '10 total tails 0 0',
  ])
})

test('a run of unknown date has no times, and a name of its own', async t => {
  const whole = await runWithJar(t, { endReason: 'completed' })
  assert.equal(toCsv(whole).name, 'distillation-undated-a-b.csv')
  assert.deepEqual(new Set(rowsOf(whole).flatMap(row => [row.time, row.local_time, row.excel_time])), new Set(['']))
})

test('any note comes back whole in both forms, and never as a formula or a number', async t => {
  const whole = await runWithJar(t)
  const note = fc.string({ unit: fc.constantFrom(...'=+-@,;."\' \t\n/%019ajé°🥃'), minLength: 1, maxLength: 8 })
  const property = fc.property(note, fc.boolean(), (text, decimalComma) => {
    whole.run.jars[0].note = text
    const rows = rowsOf(whole, decimalComma)
    const { note: cell, volume_ml: ml } = rows.find(({ record }) => record === 'jar')
    assert.deepEqual([rows.length, ml], [6, decimalComma ? '80,5' : '80.5'])
    assert.ok([text, `'${text}`].includes(cell))
    assert.ok(!/^\s*[=+\-@]/.test(cell) && (!/\d/.test(cell) || Number.isNaN(Number(cell.replace(',', '.')))), cell)
  })
  fc.assert(property, { seed: 7, numRuns: 300 })
})
