import assert from 'node:assert/strict'
import { PassThrough } from 'node:stream'
import test from 'node:test'
import { openStandIn } from '../controller/testing/standIn.js'
import { attachTerminal } from './standInTerminal.js'

function openTerminal(t) {
  const standIn = openStandIn(t)
  const input = new PassThrough()
  let printed
  attachTerminal(standIn, { input, print: text => (printed = text) })
  return { standIn, type: line => (input.emit('data', `${line}\n`), printed) }
}

test('the terminal takes commands as people type them, and explains the rest', t => {
  const { standIn, type } = openTerminal(t)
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

test('the terminal changes the still, its probes and its parts', t => {
  const { standIn, type } = openTerminal(t)
  for (const line of ['set Size 10', 'set start 60', 'error mash -1,5', 'fit mash heater valveA']) {
    assert.equal(type(line), 'Done.')
  }
  standIn.still.chargeFor({ mode: 'mashing' })
  assert.deepEqual(standIn.still.driver.fitted, ['mash', 'heater', 'valveA'])
  assert.deepEqual(standIn.still.driver.read(), { mash: 58.5 })

  type('add 2 10')
  assert.deepEqual([standIn.still.kettle().ml, Math.round(standIn.still.kettle().tempC)], [12000, 53])
  type('tap open')
  type('forward 60')
  assert.equal(Math.round(standIn.still.kettle().tempC), 12)

  assert.match(type('set'), /size 10 +litres in the next filling/)
  assert.match(type('set altitude 9000'), /"altitude" is a number from -400 to 4000/)
  assert.match(type('set colour 3'), /no "colour" to set; there are size/)
  assert.match(type('fit mash lid'), /Name the heater and every other part/)
})
