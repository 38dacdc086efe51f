import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { pathToFileURL } from 'node:url'
import { toCsv } from '../app/store/runs/reading/csv.js'
import { inTemporaryFolder } from '../scripts/files.js'
import { openRecordedStill, rectifyIntoJars } from './support/recordedStill.js'

// Opens both forms of the export in LibreOffice Calc, which must be installed: `npm run test:spreadsheet`.

const ENGLISH = 1033
const GERMAN = 1031
const NOTES = [
  '=1+1',
  '+1',
  '-5',
  '@A1',
  'x;=1+1',
  'x,=1+1',
  '007',
  '1/2',
  '2,5',
  '40 %',
  '5 May',
  'TRUE',
  'a "b"\nc',
  'süß',
]

const attribute = (name, text) => new RegExp(`${name}="([^"]*)"`).exec(text)?.[1]

function cellsOf(row) {
  return [...row.matchAll(/<table:table-cell([^>]*?)(?:\/>|>(.*?)<\/table:table-cell>)/gs)].flatMap(
    ([, head, body = '']) => {
      assert.doesNotMatch(head, /table:formula/)
      const type = attribute('office:value-type', head)
      const lines = [...body.matchAll(/<text:p>(.*?)<\/text:p>/gs)].map(([, line]) => line)
      const value = {
        float: Number(attribute('office:value', head)),
        date: new Date(attribute('office:date-value', head)),
        string: lines.join('\n').replaceAll('&apos;', "'").replaceAll('&quot;', '"'),
      }[type]
      return Array(Number(attribute('table:number-columns-repeated', head) ?? 1)).fill(value ?? type ?? null)
    },
  )
}

/** The rows as Calc holds them, each cell a number, a Date, text or null. It splits at all that its dialog first offers. */
const openInCalc = (text, language, detectsSpecialNumbers) =>
  inTemporaryFolder(folder => {
    writeFileSync(path.join(folder, 'run.csv'), text)
    const filter = `CSV:44/59/9,34,76,1,,${language},false,${detectsSpecialNumbers}`
    const profile = `-env:UserInstallation=${pathToFileURL(path.join(folder, 'profile'))}`
    execFileSync('soffice', [profile, '--headless', `--infilter=${filter}`, '--convert-to', 'fods', 'run.csv'], {
      cwd: folder,
      stdio: 'pipe',
    })
    const sheet = readFileSync(path.join(folder, 'run.fods'), 'utf8')
    const [names, ...rows] = sheet.match(/<table:table-row.*?<\/table:table-row>/gs).map(cellsOf)
    return rows.map(cells => Object.fromEntries(names.map((name, column) => [name, cells[column]])))
  })

for (const [form, decimalComma, language] of [
  ['decimal points', false, ENGLISH],
  ['decimal commas', true, GERMAN],
]) {
  test(`with ${form}, Calc reads numbers as numbers, the time as a time and notes as text`, async t => {
    const still = await openRecordedStill(t)
    await rectifyIntoJars(still, 'a')
    const whole = await still.stored('a')
    const { run, readings, events } = whole
    run.jars = NOTES.map((note, index) => ({ ...run.jars[0], number: index + 1, note }))

    for (const detectsSpecialNumbers of [false, true]) {
      const rows = await openInCalc(toCsv(whole, { decimalComma }).text, language, detectsSpecialNumbers)
      const column = (record, name) => rows.filter(row => row.record === record).map(row => row[name])

      assert.deepEqual(
        column('reading', 'boiler_c'),
        readings.map(({ boiler }) => boiler),
      )
      assert.equal(column('reading', 'energy_kwh').at(-1), Number(run.energyKWh.toFixed(4)))
      const startS = Math.floor(run.startedAt / 1000)
      assert.deepEqual(
        column('reading', 'local_time').map(time => time / 1000),
        readings.map(({ atS }) => startS + atS),
      )
      assert.deepEqual(
        column('event', 'event_detail'),
        events.map(({ detail }) => detail),
      )
      assert.deepEqual(column('total', 'volume_ml'), Object.values(run.collectedMl))
      assert.deepEqual(
        column('jar', 'note').map(note => note.replace(/^'/, '')),
        NOTES,
      )
    }
  })
}
