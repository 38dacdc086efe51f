import { formatPower, formatRate } from './format.js'

export const EVENTS = {
  power_set: ({ pct }) => `Heater power set to ${formatPower(pct)}`,
  rate_set: ({ mlH }, { rateUnit }) => `Take-off rate set to ${formatRate(mlH, rateUnit)}`,
}
