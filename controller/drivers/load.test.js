import assert from 'node:assert/strict'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import test from 'node:test'
import { loadDriver } from './load.js'

const METHODS = 'read() {}, write() {}, close() {}'

function load(t, source) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'driver #'))
  t.after(() => fs.rmSync(folder, { recursive: true }))
  if (source) fs.writeFileSync(path.join(folder, 'mine.mjs'), source)
  return loadDriver(path.join(folder, 'mine.mjs'))
}

test('a driver may be given at once or later', async t => {
  for (const kind of ['', 'async']) {
    const { fitted } = await load(t, `export default ${kind} () => ({ fitted: ['mash'], ${METHODS} })`)
    assert.deepEqual(fitted, ['mash'])
  }
})

test('what is wrong with a driver is named', async t => {
  for (const [source, message] of [
    [null, /mine\.mjs cannot be used: there is no such file/],
    ['export default (', /Unexpected end of input/],
    ['export const fitted = []', /its default export is not a function/],
    ['export default () => {}', /must return \{fitted, read, write, close\}/],
    ['export default () => { throw new Error("no such port") }', /no such port/],
    [`export default () => ({ fitted: 'mash', ${METHODS} })`, /fitted is not a list/],
    [`export default () => ({ fitted: ['kettle'], ${METHODS} })`, /'kettle' in its fitted is none of boiler, /],
    [`export default () => ({ fitted: ['mash'], read() {}, close() {} })`, /its write is not a function/],
  ]) {
    await assert.rejects(load(t, source), message)
  }
})

test('a driver that never starts is given up', async t => {
  t.mock.timers.enable({ apis: ['setTimeout'] })
  const loading = load(t, 'export default () => new Promise(() => {})')
  t.mock.timers.tick(20000)
  await assert.rejects(loading, /did not start within 20 s/)
})
