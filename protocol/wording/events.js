import { describeChange } from './changes.js'
import { formatDelta, formatPower, formatRate, formatTemperature as degrees, formatVolume } from './format.js'
import { listed, partName, VALVE_NAMES } from './names.js'

const opened = ({ valve, outlet }) => `${VALVE_NAMES[valve]} opened (valve ${outlet})`
const shut = ({ valve }) => `${VALVE_NAMES[valve]} shut`

export const EVENTS = {
  power_set: ({ pct }) => `Heater power set to ${formatPower(pct)}`,
  power_limit_set: ({ pct }) => `Heater power limited to ${formatPower(pct)}`,
  pid_set: ({ sensor, targetC }) => `PID set to ${degrees(targetC)} on the ${partName(sensor)}`,
  pid_off: ({ pct }) => (pct > 0 ? `PID off, heater power set to ${formatPower(pct)}` : 'PID and heater off'),
  rate_set: ({ mlH }, { rateUnit }) => `Take-off rate set to ${formatRate(mlH, rateUnit)}`,

  valve_opened: opened,
  valve_shut: shut,
  measure_begun: figures => `${opened(figures)} for ${formatVolume(figures.ml)}`,
  measure_done: figures => `${shut(figures)}: ${formatVolume(figures.ml)} taken`,
  test_begun: ({ valve }) => `${VALVE_NAMES[valve]} fully open for a flow test`,
  test_done: figures => `${shut(figures)}: flow test done`,
  drift_pause: figures => `${shut(figures)}: the column drifted up ${formatDelta(figures.driftC)}`,
  drift_over: figures => `${opened(figures)}: the column is back`,
  hold_begun: () => 'Take-off put on hold',
  hold_ended: () => 'Take-off no longer on hold',
  water_opened: () => 'Cooling water opened',
  water_shut_off: () => 'Cooling water shut',

  reference_taken: ({ referenceC }) => `Column reference taken at ${formatDelta(referenceC)}`,
  reference_moved: ({ referenceC }) => `The column settled at ${formatDelta(referenceC)}, which is the new reference`,
  reference_cleared: () => 'Column reference cleared',
  boiling_point_learned: ({ waterC }) => `Learned that water boils at about ${degrees(waterC)} here`,
  cutoff_set({ deltaC, boilerC, reopen }) {
    const limits = [deltaC && `a drift of ${formatDelta(deltaC)}`, boilerC && `a boiler of ${degrees(boilerC)}`]
    return `Valve set to shut at ${listed(limits.filter(Boolean), 'or')}${reopen && deltaC ? ', and to reopen' : ''}`
  },
  cutoff_cleared: () => 'Shut on drift switched off',
  alert_set: ({ probe, tempC }) => `Alert set for ${degrees(tempC)} on the ${partName(probe)}`,
  alert_cleared: ({ probe }) => `Alert on the ${partName(probe)} cleared`,

  jar_closed: ({ number, ml, fraction, abv }) =>
    `Jar ${number} closed with ${formatVolume(ml)} of ${fraction}${abv ? ` at about ${abv}% ABV` : ''}`,
  jar_size_set: ({ ml }) => (ml ? `Jar size set to ${formatVolume(ml)}` : 'Jar size cleared'),
  fraction_set: ({ number, fraction }) => `Jar ${number} marked as ${fraction}`,

  continued: () => 'The run was told to continue',
  stop_run: () => 'Stop run pressed',
  alarm_reset: () => 'Reset alarm pressed',
  power_lost: () => 'The controller lost power, which cut the run short',
  setting_changed: (change, settings) => `Settings changed: ${describeChange(change, settings)}`,
  program_changed: (change, settings) => `Program changed: ${describeChange(change, settings)}`,
}
