import * as fc from 'fast-check'
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { findPairingDetails } from './pairingDetails.js'
import { pairingForm } from './pairingForm.js'

const SEEDED = { seed: 14, numRuns: 500 }

const ids = fc.stringMatching(/^[0-9A-F]{12}$/)
const codes = fc.stringMatching(/^\d{6}$/)
const grouped = (text, size, separator) => text.match(new RegExp(`.{${size}}`, 'g')).join(separator)
const anyCase = fc.constantFrom(String, text => text.toLowerCase())
const idSpelling = fc.tuple(fc.constantFrom(2, 4, 12), fc.constantFrom(' ', ':', '-'), anyCase).map(
  ([size, separator, inCase]) =>
    id =>
      inCase(grouped(id, size, separator)),
)
const codeSpelling = fc.constantFrom('', ' ', '-').map(separator => code => grouped(code, 3, separator))

test('the words round an ID are not taken for part of it', () => {
  assert.deepEqual(findPairingDetails('Controller ID: AAAA00000001'), { id: 'AAAA00000001' })
  assert.deepEqual(findPairingDetails('Pairing code:  012345\n'), { code: '012345' })
  assert.deepEqual(findPairingDetails('AAAA00000001 012345'), { id: 'AAAA00000001', code: '012345' })
  assert.deepEqual(findPairingDetails('ID ＡＡＡＡ００００ ０００１'), { id: 'AAAA00000001' })
})

test('an ID and a code are found in any spelling and order, among any of the usual words', () => {
  const before = fc.constantFrom('Controller ID: ', 'id=', 'ID ', 'Address: http://192.168.1.20:8080\nController ID:\t')
  const between = fc.constantFrom('\n', ', ', ' and ', ' ')
  const parts = [ids, codes, idSpelling, codeSpelling, before, between, fc.boolean()]
  const property = fc.property(...parts, (id, code, spellId, spellCode, label, joint, isIdFirst) => {
    const lines = [label + spellId(id), `Pairing code: ${spellCode(code)}`]
    assert.deepEqual(findPairingDetails((isIdFirst ? lines : lines.reverse()).join(joint)), { id, code })
  })
  fc.assert(property, SEEDED)
})

test('the printed link gives its server, ID and code, also within a message, and its name', () => {
  const servers = fc.constantFrom('http://192.168.1.20:8080', 'https://still.example.com', 'http://[fd00::1]:8080')
  const names = fc.stringMatching(/^[a-zé &=#+%]{0,20}[a-z]$/)
  const property = fc.property(servers, ids, codes, names, fc.constantFrom('', '.', '\n', '> ok'), (...drawn) => {
    const [server, id, code, name, after] = drawn
    const line = `Pairing link:  ${server}/add#id=${id}&code=${code}`
    assert.deepEqual(findPairingDetails(line + after), { id, code, server })
    const named = `${line}&name=${encodeURIComponent(name)}${after}`
    assert.deepEqual(findPairingDetails(named), { id, code, name, server })
  })
  fc.assert(property, SEEDED)
})

test('nothing is guessed from two IDs, or from one with a character too many or too few', () => {
  const property = fc.property(ids, ids, fc.constantFrom('', 'ID: '), (id, other, label) => {
    fc.pre(id !== other)
    for (const text of [`${id} or ${other}`, `${label}${id}0`, label + id.slice(1), `${grouped(id, 4, ' ')} 0`]) {
      assert.equal(findPairingDetails(text).id, undefined, text)
    }
  })
  fc.assert(property, SEEDED)
})

test('the form reads any spelling as the clean value, and no text makes it or the search throw', () => {
  const read = (id, code) => pairingForm.safeParse({ name: 'Shed', id, code, server: 'shed.local' }).data
  const spelt = fc.property(ids, codes, idSpelling, codeSpelling, (id, code, spellId, spellCode) => {
    assert.deepEqual(read(` ${spellId(id)}\n`, spellCode(code)), {
      name: 'Shed',
      id,
      code,
      server: 'ws://shed.local/ws',
    })
  })
  fc.assert(spelt, SEEDED)
  const junk = fc.property(fc.constantFrom('', 'http://x/add#id='), fc.string({ unit: 'binary' }), (start, text) => {
    assert.equal(typeof findPairingDetails(start + text), 'object')
    assert.equal(read(`${text}x`, '123456'), undefined)
  })
  fc.assert(junk, SEEDED)
})
