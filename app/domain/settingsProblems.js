import { conflictsWithSettings } from '../../protocol/conflicts.js'
import { formatRate, formatTemperature } from './format.js'

/** Why the controller's settings rule these values out, as `{path, message}`. */
export function settingsProblems(name, args, settings) {
  const messages = {
    boiler_limit: `Must be below the boiler limit of ${formatTemperature(settings.boilerMaxC)}`,
    valve_flow: `The valve passes at most ${formatRate(settings.valveFlowMlH, settings.rateUnit)}`,
  }
  return conflictsWithSettings(name, args, settings).map(({ path, kind }) => ({ path, message: messages[kind] }))
}
