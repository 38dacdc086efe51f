import { z } from 'zod'
import { conflictsWithSettings } from '../../protocol/conflicts.js'
import { SENSORS } from '../../protocol/equipment.js'
import { controllerId, pairingCode } from '../../protocol/messages.js'
import { programShapes } from '../../protocol/programs.js'
import { readServerAddress } from '../../protocol/serverAddress.js'
import { settingsShape } from '../../protocol/settings.js'
import { formatRate, formatTemperature, rateIn } from '../../protocol/wording/format.js'
import { readNumber } from './typedNumber.js'

/** A text field that is read by `read`, which gives `{problem}` or the result under `key`. */
const typed = (read, key) =>
  z.string().transform((text, context) => {
    const result = read(text)
    if (!result.problem) return result[key]
    context.addIssue({ code: 'custom', message: result.problem })
    return z.NEVER
  })

const typedNumber = rateUnit => range => typed(text => readNumber(text, range, rateUnit), 'value')

const LONGEST = 32

export const controllerName = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .refine(name => [...name].length <= LONGEST, `A name has at most ${LONGEST} characters`)

/** Why the controller's settings rule these values out, as `{path, message}`. */
export function settingsProblems(name, args, settings) {
  const messages = {
    boiler_limit: `Must be below the boiler limit of ${formatTemperature(settings.boilerMaxC)}`,
    valve_flow: `The valve passes at most ${formatRate(settings.valveFlowMlH, settings.rateUnit)}`,
  }
  return conflictsWithSettings(name, args, settings).map(({ path, kind }) => ({ path, message: messages[kind] }))
}

export const pairingForm = z.object({
  name: controllerName,
  id: controllerId,
  code: pairingCode,
  server: typed(readServerAddress, 'url'),
})

export const programForm = (mode, settings) =>
  programShapes(typedNumber(settings.rateUnit))[mode].superRefine((program, context) => {
    for (const problem of settingsProblems('start_run', { mode, program }, settings)) {
      context.addIssue({ code: 'custom', ...problem })
    }
  })

export function programTexts(program, rateUnit) {
  const text = ([key, value]) => {
    if (Array.isArray(value)) return [key, value.map(row => programTexts(row, rateUnit))]
    return [key, key.endsWith('MlH') ? rateIn(value, rateUnit) : String(value)]
  }
  return Object.fromEntries(Object.entries(program).map(text))
}

export const settingsForm = settingsShape(typedNumber())

export const settingsTexts = ({ rateUnit, heaterPowerW, headsValve, bodyValve, offsets, boilerMaxC, ventMaxC }) => ({
  rateUnit,
  headsValve,
  bodyValve,
  heaterPowerW: String(heaterPowerW),
  offsets: Object.fromEntries(SENSORS.map(sensor => [sensor, String(offsets[sensor])])),
  boilerMaxC: String(boilerMaxC),
  ventMaxC: String(ventMaxC),
})
