import assert from 'node:assert/strict'
import test from 'node:test'
import { createReplay } from './index.js'
import { readRecording } from './recording.js'

const EXPECTED = {
  inputs: ['boiler', 'column'],
  rows: [
    { atS: 0, sample: { boiler: 20.5, column: 19 } },
    { atS: 30, sample: { boiler: 25 } },
  ],
}

test('a table gives the same readings however it was saved', () => {
  const named = 'time=t,boiler=Boiler temp,column=head'
  const numbered = 'time=1,boiler=2,column=3'
  for (const [columns, text] of [
    [named, 't,boiler temp,head\n5,20.5,19\n35,25,\n'],
    [named, '\ufeffsep=;\r\nMy still, June\r\n\r\nHEAD;T;Boiler_Temp\r\n19;5;20,5\r\n;;\r\nNaN;35;25\r\n'],
    [named, 't,boiler temp,head\rs,°C,°C\r"5","20,5","19"\r"35","25","-"'],
    [' Time = 1 : MS , boiler=2,column=3', '00169800,20.5,19\n00199800,25'],
    [numbered, '# a log\n  5   20,5  19\n# lid off\n 35   25    null\n'],
    [numbered, '30.06.2025 23:59:50;20,5 °C;19°\n01.07.2025 00:00:20;25 °C;\n'],
    [numbered, '990;20,5;19\n1\u00a0020;25;\n'],
    ['time=1:day,boiler=2,column=3', '45821.5,20.5,19\n45821.500347222,25,\n'],
    [numbered, '23:59:00\t20.5\t19\n23:59:30\t25\t\n'],
    ['time=1,boiler=2:mC,column=3:mC', '2025-06-30_23:59:50 20500 19000\n2025-07-01_00:00:20 25000\n'],
    [numbered, '2025-10-26T02:59:50+02:00,20.5,19\n2025-10-26T02:00:20+01:00,25,\n'],
  ]) {
    assert.deepEqual(readRecording(text, columns), EXPECTED, text)
  }
  assert.deepEqual(readRecording('0 212 TRUE', 'time=1,mash=2:F,leak=3').rows[0].sample, { mash: 100, leak: true })
})

test('what cannot be read is named, by its line', () => {
  for (const [columns, text, message] of [
    ['time=1,mash=2', '0,20\n5,warm', /line 2 has "warm" where the mash reading should be/],
    ['time=1,mash=2', '0,20\n\nTotal,20', /line 3 has "Total" where its time should be/],
    ['time=1,mash=2', '995;20\n1,000;21', /goes back to 1,000 in line 2/],
    ['time=1,mash=2', '45821.5,20\n45821.5003,21', /Check the time's unit/],
    ['time=1,mash=2', '0,27812', /no mash reading is a temperature/],
    ['time=1,mash=2', '01/02/2024 10:00,20', /no line has all of/],
    ['time=t,mash=tun', 't,kettle\n0,20', /no line has all of time=t,mash=tun/],
    [undefined, '', /form of the app's export/],
    ['time=1,kettle=2', '', /"kettle" is none of time, boiler/],
    ['time=1:h,mash=2', '', /the unit of time is s or ms or min/],
    ['mash=2', '', /name the time/],
    ['time=1,mash=2,mash=3', '', /mash is named twice/],
    ['time,mash', '', /"time" is not NAME=COLUMN/],
  ]) {
    assert.throws(() => readRecording(text, columns), message)
  }
})

test('it waits for a run, gives no reading in a gap or past the end, and starts again', t => {
  const onEnd = t.mock.fn()
  const { driver, play } = createReplay(readRecording('0,20\n5,21\n10,22\n300,23', 'time=1,mash=2'), onEnd)
  function after(seconds) {
    for (let second = 0; second < seconds; second++) driver.advance()
    return driver.read().mash
  }

  assert.equal(after(1000), 20)
  play()
  assert.deepEqual(
    [after(4), after(1), after(65), after(1), after(229), after(61)],
    [20, 21, 22, undefined, 23, undefined],
  )
  assert.equal(onEnd.mock.callCount(), 1)
  play()
  assert.equal(after(5), 21)
})
