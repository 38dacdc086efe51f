import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import test from 'node:test'
import { COMMAND_ARGS, REFUSALS } from '../protocol/commands.js'
import { commandMessage, toPhone } from '../protocol/messages.js'
import { settingsSchema } from '../protocol/settings.js'
import { FEATURES, runSchema, statusSchema } from '../protocol/status.js'

const page = readFileSync(new URL('../docs/protocol.md', import.meta.url), 'utf8')

test("the protocol page's examples fit the schemas", () => {
  const examples = [...page.matchAll(/```json\n(.*?)```/gs)].map(([, text]) => JSON.parse(text))
  assert.equal(examples.length, 4)
  for (const example of examples) assert.deepEqual(toPhone.or(commandMessage).parse(example), example)
})

test('the protocol page names every field, command, refusal and feature', () => {
  const fields = [statusSchema, runSchema, settingsSchema, commandMessage].flatMap(({ shape }) => Object.keys(shape))
  const names = [...fields, ...Object.keys(COMMAND_ARGS), ...REFUSALS, ...Object.values(FEATURES)]
  assert.deepEqual(
    names.filter(name => !page.includes(`\`${name}\``)),
    [],
  )
})
