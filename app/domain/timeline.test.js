import assert from 'node:assert/strict'
import { test } from 'node:test'
import { timelineOf } from './timeline.js'

const stage = (atS, detail) => ({ atS, type: 'stage_change', detail, code: 'some_cause' })
const coded = (atS, code, figures = {}) => ({ atS, type: 'valve', detail: '', code, figures })
const worded = (atS, detail, value = null) => ({ atS, type: 'valve', detail, value })
const rows = spans => spans.map(({ fromS, toS, ...rest }) => [fromS, toS, ...Object.values(rest)])

test('each pause has its cause and its own end, and the limit follows an edit of the delta', () => {
  const { stages, pauses, references } = timelineOf(
    [
      stage(0, 'body'),
      coded(0, 'reference_taken', { referenceC: 78.2 }),
      coded(100, 'drift_pause', { driftC: 0.31 }),
      coded(150, 'hold_begun'),
      coded(200, 'drift_over'),
      coded(250, 'hold_ended'),
      coded(300, 'program_changed', { name: 'bodyDeltaC', from: 0.3, to: 0.5 }),
      coded(400, 'jar_full', { jarMl: 1500 }),
      coded(450, 'continued'),
      coded(500, 'drift_pause', { driftC: 0.5 }),
      stage(600, 'tails'),
      coded(600, 'change_jar'),
      stage(700, 'finished'),
    ],
    0.5,
  )
  assert.deepEqual(rows(stages), [
    [0, 600, 'body'],
    [600, 700, 'tails'],
  ])
  assert.deepEqual(rows(pauses), [
    [100, 200, 'Column drifted up 0.31 °C'],
    [150, 250, 'Put on hold'],
    [400, 450, 'Jar full at 1.50 l'],
    [500, 600, 'Column drifted up 0.50 °C'],
    [600, 700, 'Waiting for a new jar'],
  ])
  assert.deepEqual(rows(references), [
    [0, 300, 78.2, 0.3],
    [300, 600, 78.2, 0.5],
  ])
})

test('the events of release 1.0.0, which have no codes, give their pauses and reference', () => {
  const { pauses, references } = timelineOf(
    [
      worded(10, 'Column reference taken, °C', 78.25),
      worded(20, 'Take-off valve shut: the column drifted up'),
      worded(30, 'Take-off valve opened to outlet B: the column is back'),
      worded(40, 'Take-off valve shut: the column drifted up'),
    ],
    0.3,
  )
  assert.deepEqual(rows(pauses), [
    [20, 30, 'Column drifted up'],
    [40, Infinity, 'Column drifted up'],
  ])
  assert.deepEqual(rows(references), [[10, Infinity, 78.25, 0.3]])
})

test('a manual run has a limit only while a cut-off is set', () => {
  const { pauses, references } = timelineOf([
    stage(0, 'manual'),
    coded(10, 'reference_taken', { referenceC: 78 }),
    coded(20, 'cutoff_set', { deltaC: 0.2 }),
    coded(30, 'shut_on_drift', { driftC: 0.25 }),
    coded(40, 'valve_opened'),
    coded(50, 'reference_cleared'),
  ])
  assert.deepEqual(rows(pauses), [[30, 40, 'Column drifted up 0.25 °C']])
  assert.deepEqual(rows(references), [
    [10, 20, 78, null],
    [20, 50, 78, 0.2],
  ])
})
