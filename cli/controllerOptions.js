import { InvalidArgumentError, Option } from 'commander'
import { z } from 'zod'
import { checked } from '../controller/checked.js'
import { controllerId, pairingCode } from '../protocol/messages.js'

const MAX_SPEED = 10000

export const numberFrom = (min, max, what) => z.number(`${what} is a number from ${min} to ${max}`).min(min).max(max)
export const speed = numberFrom(1, MAX_SPEED, 'A speed')
const serverUrl = z.url({ protocol: /^(ws|http)s?$/, error: 'An address looks like ws://127.0.0.1:8080/ws' })

/** A word as a number if it is one, with a point or a comma. "1,000" is ambiguous, and stays a word. */
export const valueOf = word =>
  /^[+-]?(\d+(\.\d+|,\d{1,2})?|\.\d+)$/.test(word) ? Number(word.replace(',', '.')) : word
const withoutSeparators = text => text.replace(/[\s:-]/g, '')

const option = (flags, about, schema, tidy) =>
  new Option(flags, about).argParser(text => {
    try {
      return checked(schema, tidy(text.trim()))
    } catch (error) {
      throw new InvalidArgumentError(`${error.message}.`)
    }
  })

export const serverOption = () =>
  option('--server <url>', "the server's socket, such as ws://127.0.0.1:8080/ws", serverUrl, String)
export const idOption = () =>
  option('--id <id>', 'its controller ID, 12 hex characters', controllerId, withoutSeparators)
export const codeOption = () => option('--code <code>', 'its pairing code, 6 digits', pairingCode, withoutSeparators)
export const speedOption = () =>
  option('--speed <n>', `how many times as fast its clock runs, up to ${MAX_SPEED}`, speed, valueOf)
