import * as fc from 'fast-check'
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { readServerAddress } from './serverAddress.js'

test('an address with no scheme is encrypted unless it is at home', () => {
  const urls = {
    ' Still.Example.com ': 'wss://still.example.com/ws',
    'https://still.example.com/controllers/': 'wss://still.example.com/ws',
    'still.example.com:8443': 'wss://still.example.com:8443/ws',
    '192.168.1.20:8080': 'ws://192.168.1.20:8080/ws',
    'http://localhost:8080': 'ws://localhost:8080/ws',
    'ws://[fd00::1]:8080/ws': 'ws://[fd00::1]:8080/ws',
    'shed.local': 'ws://shed.local/ws',
  }
  for (const [text, url] of Object.entries(urls)) assert.deepEqual(readServerAddress(text), { url })
})

test('plain ws is refused outside the home network, however the address is dressed', () => {
  const outside = [
    '203.0.113.7',
    '172.32.0.1',
    '192.168.1.20.example.com',
    'localhost.example.com',
    '[::ffff:203.0.113.7]',
  ]
  for (const host of outside) assert.match(readServerAddress(`ws://${host}`).problem, /must be reached by https/, host)
  for (const text of ['', 'ftp://shed.local', 'http://', 'http://127.0.0.1@example.com', 'two words']) {
    assert.match(readServerAddress(text).problem, /^Enter/, text)
  }
})

test('a mistyped number is refused, and never read as another machine’s', () => {
  const slips = ['192.168..20:8080', '192.168.1', '192.168.1.020', '192.168.1.256', '192,168,1,20', '0x7f.0.0.1']
  for (const text of [...slips, 'shed..local', '.local', 'shed.local:0', `${'a'.repeat(64)}.example.com`]) {
    assert.match(readServerAddress(text).problem, /^Enter an address/, text)
  }
})

test('whatever is typed gives a problem, or the very host that was typed', () => {
  const parts = fc.array(fc.constantFrom('', '0', '1', '08', '10', '168', '192', '300', 'shed', 'local', ' ', '-'))
  const property = fc.property(fc.constantFrom('', 'https://'), parts, (scheme, labels) => {
    const host = labels.join('.').trim()
    const { url, problem } = readServerAddress(`${scheme}${host}:8080`)
    if (problem) return
    assert.equal(new URL(url).host, `${host}:8080`)
    assert.doesNotMatch(host, /^\.|\.\./)
    assert.deepEqual(readServerAddress(url), { url })
  })
  fc.assert(property, { seed: 16, numRuns: 3000 })
})
