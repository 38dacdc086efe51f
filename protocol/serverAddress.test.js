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
