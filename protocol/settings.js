import { z } from 'zod'
import { OUTLETS, SENSORS } from './equipment.js'
import { numberIn, RANGES } from './ranges.js'

export const RATE_UNITS = ['ml_h', 'l_h']

const perSensor = value => Object.fromEntries(SENSORS.map(sensor => [sensor, value]))

export const DEFAULT_SETTINGS = {
  rateUnit: 'ml_h',
  heaterPowerW: 3000,
  headsValve: 'A',
  bodyValve: 'B',
  offsets: perSensor(0),
  boilerMaxC: 103,
  ventMaxC: 65,
}

export const DEFAULT_VALVE_FLOW_ML_H = 6000

/** The settings that a person edits, over any way of reading a number. */
export const settingsShape = number =>
  z.object({
    rateUnit: z.enum(RATE_UNITS),
    heaterPowerW: number(RANGES.heaterPowerW),
    headsValve: z.enum(OUTLETS),
    bodyValve: z.enum(OUTLETS),
    offsets: z.object(perSensor(number(RANGES.offsetC))),
    boilerMaxC: number(RANGES.boilerMaxC),
    ventMaxC: number(RANGES.ventMaxC),
  })

export const settingsSchema = settingsShape(numberIn).extend({
  valveFlowMlH: numberIn(RANGES.valveFlowMlH).optional(),
  // Where water boils at this altitude. Null leaves it to the controller to find out.
  waterBoilsC: numberIn(RANGES.waterBoilsC).nullish(),
})
