import { DEFAULT_SETTINGS } from '../../protocol/settings.js'
import { describeCondition, describeRefusal } from '../../protocol/wording/index.js'
import { VALVE_NAMES } from '../../protocol/wording/names.js'

const lookup = (words, fallback) => {
  const known = new Map(Object.entries(words))
  return key => known.get(key) ?? fallback(key)
}

const asItComes = key => key

export const modeName = lookup(
  { idle: 'Idle', distillation: 'Distillation', rectification: 'Rectification', mashing: 'Mashing', manual: 'Manual' },
  asItComes,
)

export const describeActivity = ({ mode, state }) => (mode === state ? modeName(mode) : `${modeName(mode)} · ${state}`)

export const END_REASON_NAMES = {
  completed: 'Completed',
  user_stop: 'Stopped',
  emergency: 'Emergency',
  connection_lost: 'Cut short',
}

/** `label` fits a badge; `cause` and `advice` explain an offline state, which `offersPairing` if that may mend it. */
export const CONNECTIONS = {
  online: { label: 'Online' },
  connecting: { label: 'Connecting…' },
  reconnecting: { label: 'Reconnecting…' },
  silent: { label: 'Offline', cause: 'Nothing heard', advice: 'Trying the server again.' },
  no_network: { label: 'Offline', cause: 'This device has no network', advice: 'Check its Wi-Fi or mobile data.' },
  server_unreachable: {
    label: 'Offline',
    cause: 'Server unreachable',
    advice: 'Check that the server is running. The app keeps trying.',
  },
  controller_offline: {
    label: 'Offline',
    cause: 'Controller not answering',
    advice: 'The server is reachable. Check the controller’s power and Wi-Fi.',
  },
  slow: {
    label: 'Offline',
    cause: 'Connection too slow',
    advice: 'Values and alarms arrive late, and so may a stop. Try another network.',
  },
  unknown_id: {
    label: 'Offline',
    cause: 'The server does not know this controller',
    advice:
      'Check that it was started on the right data folder. The app keeps trying. If its records are lost, pair again.',
    offersPairing: true,
  },
  too_many_phones: {
    label: 'Offline',
    cause: 'Too many devices are connected',
    advice: 'Close the app on another phone, or another tab. Emergency stop still gets through.',
  },
  revoked: {
    label: 'Offline',
    cause: 'Pairing revoked',
    advice: 'Pair again with the controller’s present code. Stored runs are kept.',
    offersPairing: true,
  },
}

const codeOfKind = lookup({ heater: 'heater_dead', relay: 'relay_on' }, asItComes)
const titleOfKind = lookup({ unknown: 'Emergency', sensor: 'Probe failed' }, kind => `Alarm: ${kind}`)

/** From its kind alone, which is all that some controllers tell. */
export function describeAlarm({ kind, probe }) {
  const code = kind === 'sensor' && probe ? 'probe_lost' : codeOfKind(kind)
  const { title, advice } = describeCondition({ code, figures: { probe }, detail: titleOfKind(kind) }, DEFAULT_SETTINGS)
  return { title, advice: advice || 'Go and check the equipment.' }
}

const DAY_MS = 86400000

/** A moment in the past: "at 14:05", with its date unless that is today's, and how long ago if that is days. */
export function describeTime(time) {
  const date = new Date(time)
  const clockTime = `at ${date.toTimeString().slice(0, 5)}`
  if (date.toDateString() === new Date().toDateString()) return clockTime
  const days = Math.round((Date.now() - time) / DAY_MS)
  const dated = `on ${date.toLocaleDateString([], { day: 'numeric', month: 'short' })} ${clockTime}`
  return days > 1 ? `${days} days ago, ${dated}` : dated
}

/** For a snapshot's `latchedStop`. */
export function describeStop({ pressedAt, isOwn }) {
  const where = isOwn ? 'Your own stop, pressed on this device' : 'Pressed on another device'
  return pressedAt === null ? `${where}.` : `${where} ${describeTime(pressedAt)}.`
}

const actionOf = lookup(
  {
    reset_alarm: 'Resetting the alarm',
    start_run: 'Starting the run',
    stop_run: 'Stopping the run',
    next_stage: 'Skipping the stage',
    clear_run: 'Clearing the run',
    set_power: 'Setting the heater',
    set_pid: 'Setting PID',
    set_rate: 'Setting the take-off rate',
    test_valve: 'The valve test',
    set_settings: 'Saving the settings',
    hold_takeoff: 'Changing the hold',
    set_program: 'Changing the program',
    take_over: 'Taking over',
    resume_run: 'Resuming the run',
    continue_run: 'Continuing the run',
    next_jar: 'Starting the next jar',
    set_fraction: 'Naming the jar’s fraction',
    set_jar_size: 'Setting the jar’s size',
    set_reference: 'Setting the reference',
    set_cutoff: 'Setting when the valve shuts',
    set_alert: 'Setting the temperature alert',
    dismiss: 'Dismissing the warning',
  },
  asItComes,
)

// Failures that are no refusal by the controller.
const DELIVERY_FAILURES = new Map([
  ['no_answer', 'the controller did not answer'],
  ['offline', 'the controller is offline'],
  ['stop_waiting', 'an emergency stop is waiting to be delivered'],
])

export function describeAction({ name, args }) {
  if (name !== 'set_valve') return actionOf(name)
  return `${args.open ? 'Opening' : 'Shutting'} the ${VALVE_NAMES[args.valve].toLowerCase()}`
}

/** With no answer, it may be only the answer that was lost, until a status shows that it `hadNoEffect`. */
export function explainFailure(command, settings) {
  const cause = DELIVERY_FAILURES.get(command.reason) ?? describeRefusal(command, settings)
  const isInDoubt = command.reason === 'no_answer' && !command.hadNoEffect
  return { outcome: isInDoubt ? 'was not confirmed' : 'failed', cause }
}

export function describeFailure(command, settings) {
  const { outcome, cause } = explainFailure(command, settings)
  return `${describeAction(command)} ${outcome}: ${cause}.`
}
