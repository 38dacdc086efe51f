import { DEFAULT_SETTINGS } from '../../../../protocol/settings.js'
import { statusSchema } from '../../../../protocol/status.js'
import { toFullStatus } from '../../../domain/fullStatus.js'

export const SETTINGS = { ...DEFAULT_SETTINGS, heaterPowerW: 2000 }

/** A probe that flickers by a step or two of 0.0625 °C, as real ones do. */
const flicker = (celsius, atS, salt) => Math.round(celsius * 16 + 1.5 * Math.sin(atS * salt)) / 16

/** What the probes read `atS` into a made-up run at half power. */
export const valuesAt = atS => ({
  boilerC: flicker(Math.min(20 + atS / 40, 88 + atS / 9000), atS, 1.3),
  columnC: flicker(atS < 2700 ? 22 : 78.2, atS, 2.9),
  takeoffC: flicker(atS < 2800 ? 21 : 70, atS, 4.1),
  ventC: flicker(24, atS, 5.3),
  mashC: flicker(20, atS, 6.7),
  powerPct: 50,
  rateMlH: 900,
  leak: false,
})

const BASE = statusSchema.parse({ op: 'status', mode: 'distillation', state: 'heating' })

/** From a controller that speaks only the core. */
export const coreStatus = (atS, rest) =>
  toFullStatus({ ...BASE, t: 1.8e12 + atS * 1000, ...valuesAt(atS), ...rest }, { settings: SETTINGS })

/** From one that names its runs. */
export const runStatus = (id, atS, rest) => coreStatus(atS, { run: { id, elapsedS: atS }, ...rest })

export const IDLE = { mode: 'idle', state: 'idle', powerPct: 0 }

/** The times of the statuses from `fromS` to `toS`, both included. */
export const beats = (fromS, toS) => Array.from({ length: (toS - fromS) / 5 + 1 }, (_, index) => fromS + 5 * index)
