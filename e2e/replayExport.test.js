import assert from 'node:assert/strict'
import test from 'node:test'
import { toCsv } from '../app/store/runs/reading/csv.js'
import { createRig, ID } from '../app/store/runs/testing/rig.js'
import { runStatus } from '../app/store/runs/testing/statuses.js'
import { readRecording } from '../controller/drivers/replay/recording.js'

const UNFITTED = { columnC: null, takeoffC: null, mashC: null }
const ROWS = [
  { atS: 0, sample: { boiler: 20.06, vent: -1.5, leak: false } },
  { atS: 5, sample: { vent: 12, leak: false } },
  { atS: 1207.5, sample: { boiler: 91.5, vent: 14.25, leak: true } },
]
const RESULT = {
  collectedMl: { heads: 0, body: 10.5, tails: 0 },
  jars: [{ number: 1, fraction: 'body', ml: 10.5, toS: 4 }],
}

test("the app's export replays with its own probes only, with decimal points or commas", async t => {
  const app = createRig(t).openApp()
  for (const { atS, sample } of ROWS) {
    const run = { id: 'a', elapsedS: atS, ...RESULT }
    app.hear(
      runStatus('a', atS, { ...UNFITTED, boilerC: sample.boiler ?? null, ventC: sample.vent, leak: sample.leak, run }),
    )
    app.recorder.event({ type: 'command', detail: 'Settings changed; "vent", 65\nto 45', value: 45.5 })
  }
  await app.archive.setJarNote(ID, 'a', 1, '1;2,3\n4;reading;5')
  const whole = await app.whole()

  for (const decimalComma of [false, true]) {
    const { text } = toCsv(whole, { decimalComma })
    assert.ok(text.includes(decimalComma ? ';"20,06";' : ',20.06,'))
    assert.deepEqual(readRecording(text), { inputs: ['boiler', 'vent', 'leak'], rows: ROWS })
  }
})
