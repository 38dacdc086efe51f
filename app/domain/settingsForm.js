import { z } from 'zod'
import { refusalOf } from '../../protocol/commands.js'
import { OUTLETS, SENSORS } from '../../protocol/equipment.js'
import { RANGES } from '../../protocol/ranges.js'
import { settingsShape } from '../../protocol/settings.js'
import { isRunning } from '../../protocol/states.js'
import { FEATURES } from '../../protocol/status.js'
import { formatTemperature } from '../../protocol/wording/format.js'
import { describeRefusal } from '../../protocol/wording/index.js'
import { capitalised, listed } from '../../protocol/wording/names.js'
import { typedNumber } from './forms.js'
import { isFitted } from './still.js'

const DIRECTIONS = { headsValve: 'heads', bodyValve: 'the body' }

const BOILING_POINT_SOURCES = {
  barometer: 'by the barometer',
  learned: 'learned from an earlier run',
  column: 'judged from the column in this run',
}

export const settingsTexts = settings => ({
  rateUnit: settings.rateUnit,
  headsValve: settings.headsValve,
  bodyValve: settings.bodyValve,
  heaterPowerW: String(settings.heaterPowerW),
  offsets: Object.fromEntries(SENSORS.map(sensor => [sensor, String(settings.offsets[sensor])])),
  boilerMaxC: String(settings.boilerMaxC),
  ventMaxC: String(settings.ventMaxC),
  waterBoilsC: String(settings.waterBoilsC ?? ''),
})

/** Reads the form's texts as settings. `getStatus` gives the run that they must leave able to reach its end. */
export function settingsForm({ hasBoilingPoint, getStatus }) {
  const number = typedNumber()
  const waterBoilsC = z.preprocess(text => text.trim() || null, number(RANGES.waterBoilsC).nullable())
  return settingsShape(number)
    .extend(hasBoilingPoint ? { waterBoilsC } : {})
    .superRefine((settings, context) => {
      const status = getStatus()
      const refusal = status && refusalOf('set_settings', settings, status)
      if (refusal?.cause !== 'boiler_limit') return
      context.addIssue({ code: 'custom', path: ['boilerMaxC'], message: capitalised(describeRefusal(refusal)) })
    })
}

/** The one valve that is fitted, if the settings send a fraction by the other. */
export function spareOutlet(fitted, { headsValve, bodyValve }) {
  const [outlet, another] = OUTLETS.filter(each => fitted.includes(`valve${each}`))
  return outlet && !another && (headsValve !== outlet || bodyValve !== outlet) ? outlet : null
}

function describeBoilingPoint({ boilingPoint, fitted }) {
  const { waterC, source } = boilingPoint ?? {}
  if (source === 'setting') {
    const instead = fitted.includes('pressure') ? 'follow the barometer' : 'have it learned from a run'
    return `This value is in force. Empty it to ${instead}.`
  }
  if (!source)
    return 'Not known yet. It is learned from a run, or take 0.33\u00a0°C off 100 for each 100 m of altitude.'
  return `${formatTemperature(waterC)} is in force, ${BOILING_POINT_SOURCES[source] ?? `from: ${source}`}.`
}

/** Which fields the form has, from a snapshot. Where settings cannot be read back all are sent, so none is hidden. */
export function settingsLayoutOf({ status, settings, reportsSettings }) {
  const isWriteOnly = reportsSettings === false
  const has = part => isWriteOnly || isFitted(status, part)
  const hasBoilingPoint = status?.features.includes(FEATURES.boilingPoint) === true
  const outlets = OUTLETS.filter(outlet => has(`valve${outlet}`))
  return {
    isWriteOnly,
    sensors: SENSORS.filter(has),
    outlets,
    hasDirections: outlets.length > 1 || spareOutlet(status.fitted, settings) !== null,
    hasRate: ['boiler', 'column', 'valveA', 'valveB'].some(has),
    // The limit also bounds a mash's pauses, so a tun shows it while it is in their way.
    hasBoilerLimit: has('boiler') || settings.boilerMaxC <= RANGES.pauseTempC.max,
    hasBoilingPoint,
    boilingPointHint: hasBoilingPoint ? describeBoilingPoint(status) : null,
  }
}

/** What saving would send by another valve in the middle of a run, as a sentence, or null. */
export function describeRedirection(edited, { status, settings }) {
  if (!isRunning(status.state) || status.mode === 'mashing') return null
  const moves = Object.keys(DIRECTIONS)
    .filter(key => edited[key] !== settings[key])
    .map(key => `${DIRECTIONS[key]} by valve ${edited[key]} instead of ${settings[key]}`)
  return moves.length > 0 ? `From now on this run sends ${listed(moves)}.` : null
}

/** The values that must not go unnoticed when a save replaces settings that cannot be read back. */
export const describeWriteOnlySave = ({ headsValve, bodyValve, boilerMaxC, ventMaxC }) =>
  `Save sends every value on this page, including heads by valve ${headsValve}, body by valve ${bodyValve}, ` +
  `a boiler maximum of ${formatTemperature(boilerMaxC)} and a vent maximum of ${formatTemperature(ventMaxC)}.`
