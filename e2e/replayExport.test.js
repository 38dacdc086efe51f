import assert from 'node:assert/strict'
import test from 'node:test'
import Papa from 'papaparse'
import { toCsv } from '../app/store/runs/reading/csv.js'
import { readRecording } from '../controller/drivers/replay/recording.js'

const UNFITTED = { column: null, takeoff: null, mash: null }
const ROWS = [
  { atS: 0, sample: { boiler: 20.06, vent: -1.5, leak: false } },
  { atS: 5, sample: { vent: 12, leak: false } },
  { atS: 1207.5, sample: { boiler: 91.5, vent: 14.25, leak: true } },
]

const exported = toCsv({
  run: { mode: 'distillation', startedAt: Date.UTC(2026, 0, 5) },
  readings: ROWS.map(({ atS, sample }) => ({
    ...{ atS, boiler: null, ...UNFITTED, ...sample },
    ...{ leak: Number(sample.leak), powerPct: 100, rateMlH: 0, heaterPowerW: 3000 },
  })),
  events: [{ atS: 3, type: 'command', detail: 'Settings changed; "vent", 65\nto 45', value: 45 }],
}).text

const withDecimalCommas = Papa.unparse(
  Papa.parse(exported).data.map(cells => cells.map(cell => cell.replace(/^(-?\d+)\.(\d+)$/, '$1,$2'))),
  { delimiter: ';' },
)

test("the app's export replays with its own probes only, with decimal points or commas", () => {
  for (const text of [exported, withDecimalCommas]) {
    assert.deepEqual(readRecording(text), { inputs: ['boiler', 'vent', 'leak'], rows: ROWS })
  }
})
