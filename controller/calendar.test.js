import assert from 'node:assert/strict'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import test from 'node:test'
import { systemCalendar } from './calendar.js'

const NOW_MS = Date.UTC(2026, 0, 5)
const PI = { 'proc/device-tree/model': 'Raspberry Pi 4 Model B' }
const batteryClock = ms => ({ 'sys/class/rtc/rtc0/since_epoch': `${ms / 1000}\n` })

for (const [computer, files, nowMs, trustedMs] of [
  ['a PC', {}, NOW_MS, NOW_MS],
  ['a PC whose clock was never set', {}, 5000, null],
  ['a Pi with no network', PI, NOW_MS, null],
  ['a Pi whose time came from the network', { ...PI, 'run/systemd/timesync/synchronized': '' }, NOW_MS, NOW_MS],
  ['a Pi with a battery clock', { ...PI, ...batteryClock(NOW_MS) }, NOW_MS, NOW_MS],
  ['a Pi 5 with no battery', { ...PI, ...batteryClock(30000) }, NOW_MS, null],
]) {
  test(`the date of ${computer} is ${trustedMs ? '' : 'not '}believed`, t => {
    const root = fs.mkdtempSync(path.join(os.tmpdir(), 'calendar-'))
    t.after(() => fs.rmSync(root, { recursive: true }))
    for (const [name, text] of Object.entries(files)) {
      fs.mkdirSync(path.dirname(path.join(root, name)), { recursive: true })
      fs.writeFileSync(path.join(root, name), text)
    }
    t.mock.method(Date, 'now', () => nowMs)
    assert.equal(systemCalendar(root).trustedMs(), trustedMs)
  })
}
