import assert from 'node:assert/strict'
import { test } from 'node:test'
import { serverSettings } from './serverSettings.js'
import { homeAddress, lanLines } from './serving.js'

const card = (address, internal = false) => [{ address, internal, family: address.includes(':') ? 'IPv6' : 'IPv4' }]
const lo = card('127.0.0.1', true)

test('--lan listens on every interface', () => {
  assert.equal(serverSettings({ lan: true }).host, '0.0.0.0')
})

test('the address for a phone is the one on the home network', () => {
  const interfaces = { lo, wan: card('203.0.113.9'), wifi: card('192.168.1.20'), six: card('fe80::1') }
  assert.deepEqual(lanLines(8080, interfaces), ['On a phone:    http://192.168.1.20:8080'])
  assert.equal(homeAddress(8080, interfaces), 'http://192.168.1.20:8080')
})

test('with no home network it says so', () => {
  assert.match(lanLines(8080, { lo, wan: card('203.0.113.9') })[0], /203.0.113.9:8080 \(not a private address/)
  assert.match(lanLines(8080, { lo })[0], /no network/)
})
