import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import test from 'node:test'
import { COMMANDS } from './commands.js'
import { commandMessage, toPhone } from './messages.js'
import { programSchemas } from './programs.js'
import { settingsSchema } from './settings.js'
import { FEATURES, jarSchema, runSchema, statusSchema } from './status.js'
import { REASON_WORDS } from './wording/refusals.js'

const page = readFileSync(new URL('../docs/protocol.md', import.meta.url), 'utf8')

test("the protocol page's examples fit the schemas", () => {
  const examples = [...page.matchAll(/```json\n(.*?)```/gs)].map(([, text]) => JSON.parse(text))
  assert.equal(examples.length, 4)
  for (const example of examples) assert.deepEqual(toPhone.or(commandMessage).parse(example), example)
})

test('the protocol page names every field, command, refusal and feature', () => {
  const commandArgs = Object.values(COMMANDS).map(({ args }) => args)
  const schemas = [statusSchema, runSchema, jarSchema, settingsSchema, commandMessage, ...Object.values(programSchemas)]
  const fields = [...schemas, ...commandArgs].flatMap(({ shape = {} }) => Object.keys(shape))
  const names = [...fields, ...Object.keys(COMMANDS), ...Object.keys(REASON_WORDS), ...Object.values(FEATURES)]
  const quoted = new Set(page.match(/`[^`\n]+`/g).flatMap(code => code.match(/\w+/g) ?? []))
  assert.deepEqual(
    names.filter(name => !quoted.has(name)),
    [],
  )
})
