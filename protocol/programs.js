import { z } from 'zod'
import { numberIn, RANGES } from './ranges.js'

export const MAX_PAUSES = 10

/** Boiler temperatures at which a rectification moves to tails, and ends. */
export const TAILS_FROM_C = 96.5
export const RECTIFICATION_END_C = 99

/** The programs' shapes, over any way of reading a number: the wire takes numbers, and forms take typed text. */
export const programShapes = number => ({
  distillation: z.object({
    endBoilerC: number(RANGES.endBoilerC),
    powerPct: number(RANGES.programPowerPct),
  }),
  rectification: z.object({
    headsMl: number(RANGES.headsMl),
    headsRateMlH: number(RANGES.programRateMlH),
    bodyRateMlH: number(RANGES.programRateMlH),
    stabiliseMin: number(RANGES.stabiliseMin),
    bodyDeltaC: number(RANGES.bodyDeltaC),
  }),
  mashing: z.object({
    pauses: z
      .array(z.object({ tempC: number(RANGES.pauseTempC), holdMin: number(RANGES.holdMin) }))
      .min(1)
      .max(MAX_PAUSES),
    chillC: number(RANGES.chillC),
  }),
})

export const programSchemas = programShapes(numberIn)

export const DEFAULT_PROGRAMS = {
  distillation: { endBoilerC: 98, powerPct: 100 },
  rectification: { headsMl: 300, headsRateMlH: 200, bodyRateMlH: 900, stabiliseMin: 20, bodyDeltaC: 0.3 },
  mashing: { pauses: [{ tempC: 65, holdMin: 60 }], chillC: 22 },
}
