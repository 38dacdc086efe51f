import { setTimeout as sleep } from 'node:timers/promises'
import * as clack from '@clack/prompts'
import { SetupError } from '../../server/setupError.js'

const WAIT_MS = 60000
const POLL_MS = 250

export const PART_NAMES = {
  boiler: 'the boiler probe',
  column: 'the column probe',
  takeoff: 'the take-off probe',
  vent: 'the vent probe',
  mash: 'the mash probe',
  oneWire: "the probes' data wire",
  heater: "the heater's relay",
  valveA: 'valve A',
  valveB: 'valve B',
  cooling: 'the cooling water valve',
  contactor: 'the contactor',
  buzzer: 'the buzzer',
  leak: 'the leak sensor',
  barometer: 'the barometer',
}

export const titleOf = part => PART_NAMES[part].replace(/^(?:the )?(.)/, (match, first) => first.toUpperCase())

const endingOnCancel = prompt => async options => {
  const answer = await prompt(options)
  if (clack.isCancel(answer)) throw new SetupError('Set-up is not finished. Run it again to go on.')
  return answer
}

export const confirm = endingOnCancel(clack.confirm)
export const select = endingOnCancel(clack.select)
export const text = endingOnCancel(clack.text)

export function selectParts(message, parts, initialValues) {
  const options = parts.map(part => ({ value: part, label: titleOf(part) }))
  return endingOnCancel(clack.multiselect)({ message, options, initialValues, required: false })
}

/** Asks the user to do something, and gives what `detect()` finds once they have. Gives up after a minute. */
export async function waitForUser(request, detect) {
  const spinner = clack.spinner()
  spinner.start(request)
  for (let waitedMs = 0; waitedMs < WAIT_MS; waitedMs += POLL_MS) {
    const found = detect()
    if (found) {
      spinner.stop(request)
      return found
    }
    await sleep(POLL_MS)
  }
  spinner.error('Nothing changed for a minute.')
  return null
}
