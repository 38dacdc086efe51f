import assert from 'node:assert/strict'
import { PassThrough } from 'node:stream'
import test from 'node:test'
import { openStandIn } from '../controller/testing/standIn.js'
import { attachTerminal } from './standInTerminal.js'

test('the terminal takes commands as people type them, and explains the rest', t => {
  const standIn = openStandIn(t)
  const input = new PassThrough()
  let printed
  attachTerminal(standIn, { input, print: text => (printed = text) })
  const type = line => (input.emit('data', `${line}\n`), printed)

  type('  PIN  Boiler 78,5 ')
  type('probe vent')
  type('valve 0,8')
  assert.deepEqual(
    [standIn.status().boilerC, standIn.status().ventC, standIn.still.faults.valveFactor],
    [78.5, null, 0.8],
  )
  type('clear')
  type('pin boiler')
  assert.deepEqual([standIn.status().boilerC, standIn.status().ventC], [20, 20])

  const { t: beforeMs } = standIn.status()
  type('forward 1.5')
  assert.equal(JSON.parse(type('status')).t, beforeMs + 90000)
  assert.match(type('help'), /stuck SENSOR +a probe keeps/)
  assert.match(type('flood'), /no fault "flood"/)
  assert.match(type('probe lid'), /Name a probe: boiler/)
  assert.match(type('speed fast'), /A speed is a number from 1 to 10000/)
})
