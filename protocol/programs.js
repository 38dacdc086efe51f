import { z } from 'zod'
import { WATER_BOILS_C } from './equilibrium.js'
import { partOf } from './equipment.js'
import { numberIn, RANGES } from './ranges.js'

export const MAX_PAUSES = 10

/** How far short of boiling water the boiler is when a rectification's body ends, and when its tails do. */
export const TAILS_SHORT_C = 3.5
export const END_SHORT_C = 1

/** Tails go to a jar of their own by the body's valve, stay in the boiler, or leave by the heads' valve. */
export const TAILS_CHOICES = ['jar', 'none', 'heads']

/**
 * The programs' shapes, over any way of reading a number: the wire takes numbers, and forms take typed text.
 * `optionalNumber` reads one that may be left out.
 */
export const programShapes = (number, optionalNumber = range => number(range).optional()) => ({
  distillation: z.object({
    endBoilerC: number(RANGES.endBoilerC),
    powerPct: number(RANGES.programPowerPct),
    jarMl: optionalNumber(RANGES.jarMl),
  }),
  rectification: z.object({
    headsMl: number(RANGES.headsMl),
    headsRateMlH: number(RANGES.programRateMlH),
    bodyRateMlH: number(RANGES.programRateMlH),
    stabiliseMin: number(RANGES.stabiliseMin),
    bodyDeltaC: number(RANGES.bodyDeltaC),
    workingPowerPct: optionalNumber(RANGES.programPowerPct),
    tails: z.enum(TAILS_CHOICES).optional(),
    jarMl: optionalNumber(RANGES.jarMl),
  }),
  mashing: z.object({
    pauses: z
      .array(
        z.object({
          tempC: number(RANGES.pauseTempC),
          holdMin: number(RANGES.holdMin),
          wait: z.boolean().optional(),
          waitAfter: z.boolean().optional(),
        }),
      )
      .min(1)
      .max(MAX_PAUSES),
    chillC: number(RANGES.chillC),
    rampPowerPct: optionalNumber(RANGES.programPowerPct),
    boilPowerPct: optionalNumber(RANGES.programPowerPct),
  }),
})

export const programSchemas = programShapes(numberIn)

export const DEFAULT_PROGRAMS = {
  distillation: { endBoilerC: 98, powerPct: 100 },
  rectification: { headsMl: 300, headsRateMlH: 200, bodyRateMlH: 900, stabiliseMin: 20, bodyDeltaC: 0.3 },
  mashing: { pauses: [{ tempC: 65, holdMin: 60 }], chillC: 22 },
}

/** What a program's optional fields are when left out. With no `boilPowerPct`, the controller suits it to the kettle. */
export const DEFAULT_OPTIONS = {
  distillation: {},
  rectification: { workingPowerPct: 65, tails: 'jar' },
  mashing: { rampPowerPct: 100 },
}

/** The parts without which a program cannot run. With no `program`, those that every program of this mode needs. */
export function partsNeededBy(mode, program, settings) {
  if (mode === 'mashing') return ['mash', 'heater']
  if (mode === 'distillation') return ['boiler', 'heater']
  const usesHeadsValve = program?.headsMl > 0 || program?.tails === 'heads'
  const valves = usesHeadsValve ? ['heads', 'takeoff'] : ['takeoff']
  return ['boiler', 'column', 'heater', ...new Set(valves.map(valve => partOf(valve, settings)))]
}

/** The protective parts that this equipment lacks for a run in this mode. */
export function missingProtections(mode, fitted) {
  const againstVapour = mode === 'mashing' ? [] : ['vent']
  return [...againstVapour, 'leak', 'cooling', 'contactor'].filter(part => !fitted.includes(part))
}

/** The hottest that a program means the kettle to get. */
export function highestTargetC(mode, program, waterC = WATER_BOILS_C) {
  if (mode === 'distillation') return program.endBoilerC
  if (mode === 'mashing') return Math.max(...program.pauses.map(pause => pause.tempC))
  return waterC - (program.tails === 'none' ? TAILS_SHORT_C : END_SHORT_C)
}
