import { formatRate, formatTemperature } from './format.js'
import { listed, partName } from './names.js'

export const REASON_WORDS = {
  not_idle: () => 'a run is in progress, or has not been cleared with Done',
  alarm_active: () => 'the alarm must be reset first',
  alarm_persists: () => 'its cause is still there',
  out_of_range: () => 'the value is beyond what the controller allows',
  not_fitted: ({ missing = ['such part'] }) => `this equipment has no ${listed(missing.map(partName), 'or')}`,
  not_now: () => 'the controller does not allow it at this stage',
  expired: () => 'it arrived too late to be safe',
  unknown_command: () => 'this controller cannot do that',
}

/** By a refusal's `cause`, or else its `reason`. Each is a clause, to follow "… failed: " or "Unavailable: ". */
export const REFUSAL_WORDS = {
  ...REASON_WORDS,
  bad_value: ({ problem }) => `a value is missing or out of range (${problem})`,
  boiler_limit: ({ targetC, limitC }) =>
    `the run goes up to ${formatTemperature(targetC)}, so a boiler limit of ${formatTemperature(limitC)} is too low`,
  valve_flow: ({ limitMlH }, { rateUnit }) => `the valve passes at most ${formatRate(limitMlH, rateUnit)}`,
  no_run: () => 'no run is under way',
  no_program: () => 'no program is running',
  no_alarm: () => 'there is no alarm',
  no_wait: () => 'the run is not waiting for anything',
  no_jar: () => 'the run has no such jar',
  no_reading: () => 'that probe gives no reading',
  not_ended: () => 'there is no ended run to clear',
  not_resumable: () => 'no program was cut short by a power cut',
  not_in_mode: () => 'a mash takes nothing off',
  run_ended: () => 'the last run must first be cleared with Done',
  in_program: () => 'the running program controls this',
  moved_on: () => 'the run has moved on since',
  waiting: () => 'the run is waiting for the jar to be changed',
  held: () => 'take-off is on hold',
  cutoff_tripped: () => 'the temperature is still past where the valve is set to shut',
  testing: () => 'the other valve is being tested',
  measuring: () => 'the other valve is already taking a measured amount',
  still_holds: () => 'it stays for as long as its cause does',
}

/** What goes unguarded without a part, by the part's name. */
export const PROTECTION_WORDS = {
  vent: 'No vent condenser probe: vapour that escapes uncooled will not stop the run.',
  leak: 'No leak sensor: a water leak will not stop the run.',
  cooling: 'No cooling water valve: you open and shut the tap yourself, when the app says.',
  contactor: 'No contactor: if the heater’s relay fails on, only you can cut the power.',
}
