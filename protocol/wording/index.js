import { RUN_ALARMS, RUN_WAITS, RUN_WARNINGS } from './conditions.js'
import { EVENTS } from './events.js'
import { FAULT_ALARMS, FAULT_WARNINGS } from './faults.js'
import { MASH_SENTENCES, MASH_WAITS, MASH_WARNINGS } from './mashing.js'
import { capitalised } from './names.js'
import { REFUSAL_WORDS } from './refusals.js'
import { CAUSES, NEXT_STEPS } from './stages.js'
import { SYSTEM_ALARMS, SYSTEM_WARNINGS } from './system.js'

// Every code is in one table only. `settings` gives the user's units.
const byCode = (...tables) => new Map(tables.flatMap(Object.entries))

const ALARMS = byCode(FAULT_ALARMS, SYSTEM_ALARMS, RUN_ALARMS)
const WAITS = byCode(RUN_WAITS, MASH_WAITS)
const WARNINGS = byCode(FAULT_WARNINGS, SYSTEM_WARNINGS, RUN_WARNINGS, MASH_WARNINGS)
const CONDITIONS = new Map([...ALARMS, ...WAITS, ...WARNINGS])
const SENTENCES = byCode(EVENTS, CAUSES, NEXT_STEPS, MASH_SENTENCES)
const REFUSALS = byCode(REFUSAL_WORDS)

const EVENT_TYPE_NAMES = {
  stage_change: 'Stage change',
  setpoint: 'Setpoint',
  valve: 'Valve',
  alarm: 'Alarm',
  command: 'Command',
  connection: 'Connection',
}

/** An alarm, wait or warning as `{title, text, advice}`. The last two may be empty. */
export function describeCondition({ code, figures = {}, detail }, settings) {
  const { title, text, advice } = CONDITIONS.get(code) ?? { title: detail || code }
  const fill = (words = '') => (typeof words === 'function' ? words(figures, settings) : words)
  return { title: fill(title), text: fill(text), advice: fill(advice) }
}

/** Any `{code, figures}` in words. For a code that is not known here, the `detail` that came with it. */
export function describe({ code, figures = {}, detail = code }, settings) {
  if (SENTENCES.has(code)) return SENTENCES.get(code)(figures, settings)
  if (!CONDITIONS.has(code)) return detail
  const { title, text, advice } = describeCondition({ code, figures }, settings)
  return [`${title}.`, text, advice].filter(Boolean).join(' ')
}

/** A stage change's `detail` is the new state, and its code is the cause. */
export function describeEvent(event, settings) {
  if (event.type !== 'stage_change') return describe(event, settings)
  const cause = describe({ ...event, detail: '' }, settings)
  return cause ? `${capitalised(event.detail)}. ${cause}` : capitalised(event.detail)
}

/** The core has no type of event for a wait or a warning, so their codes tell them apart. */
export function eventTypeName({ type, code }) {
  if (WAITS.has(code)) return 'Wait'
  return WARNINGS.has(code) ? 'Warning' : EVENT_TYPE_NAMES[type]
}

/** A refusal as a clause, to follow "… failed: " or "Unavailable: ". */
export function describeRefusal(refusal, settings) {
  const { reason, cause, detail } = refusal
  const wordsFor = key => REFUSALS.get(key)?.(refusal, settings)
  return wordsFor(cause) ?? detail ?? wordsFor(reason) ?? `the controller refused it (${reason})`
}
