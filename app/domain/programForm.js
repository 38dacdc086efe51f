import { z } from 'zod'
import { WATER_BOILS_C } from '../../protocol/equilibrium.js'
import { DEFAULT_OPTIONS, programShapes } from '../../protocol/programs.js'
import { clampTo, RANGES } from '../../protocol/ranges.js'
import { FEATURES } from '../../protocol/status.js'
import { rateIn } from '../../protocol/wording/format.js'
import { settingsProblems, typedNumber } from './forms.js'
import { readNumber } from './typedNumber.js'

// A form holds a program as texts. An optional field that is left empty is not sent, and the controller decides it.

const BLANK_OPTIONS = {
  distillation: { jarMl: '' },
  rectification: { workingPowerPct: '', tails: DEFAULT_OPTIONS.rectification.tails, jarMl: '' },
  mashing: { rampPowerPct: '', boilPowerPct: '' },
}

const BOILS_WITHIN_C = 1
const INSERTED_BELOW_C = 10

/** Mash-out, which is what usually follows. */
export const NEW_PAUSE = { tempC: '78', holdMin: '10' }

/** All that a program's form depends on, from a session's snapshot. */
export function programSetupOf({ status, settings }) {
  const offers = (...features) => features.every(feature => status?.features.includes(feature) === true)
  return {
    settings,
    waterC: Math.min(WATER_BOILS_C, status?.boilingPoint?.waterC ?? WATER_BOILS_C),
    hasOptions: offers(FEATURES.programOptions),
    hasWaits: offers(FEATURES.programOptions, FEATURES.waits),
    hasJars: offers(FEATURES.programOptions, FEATURES.jars),
  }
}

function textsOf(values, rateUnit) {
  const text = ([key, value]) => {
    if (Array.isArray(value)) return [key, value.map(row => textsOf(row, rateUnit))]
    if (typeof value !== 'number') return [key, value]
    return [key, key.endsWith('MlH') ? rateIn(value, rateUnit) : String(value)]
  }
  return Object.fromEntries(Object.entries(values).map(text))
}

export const programTexts = (mode, program, rateUnit) => ({ ...BLANK_OPTIONS[mode], ...textsOf(program, rateUnit) })

const temperatureOf = pause => pause && readNumber(pause.tempC, RANGES.pauseTempC).value

export const isBoil = (pause, { waterC }) => temperatureOf(pause) > waterC - BOILS_WITHIN_C

/** The grain must be lifted after this pause, so it waits unless the user has said otherwise. */
export const isBeforeBoil = (pauses, index, setup) => !isBoil(pauses[index], setup) && isBoil(pauses[index + 1], setup)

/** A pause to put before the one at `index`: half way from the one before that, or somewhat cooler. */
export function pauseBefore(pauses, index) {
  const [fromC, toC] = [pauses[index - 1], pauses[index]].map(temperatureOf)
  if (toC === undefined) return NEW_PAUSE
  const tempC = fromC === undefined ? toC - INSERTED_BELOW_C : (fromC + toC) / 2
  return { ...NEW_PAUSE, tempC: String(clampTo(RANGES.pauseTempC, Math.round(tempC))) }
}

/** A wait that was declined before a boil is kept as false, so that the form does not put it back next time. */
function pausesToSend(pauses, setup) {
  return pauses.map(({ tempC, holdMin, wait, waitAfter }, index) => {
    const pause = { tempC, holdMin }
    if (!setup.hasWaits) return pause
    if (wait) pause.wait = true
    if (waitAfter || isBeforeBoil(pauses, index, setup)) pause.waitAfter = waitAfter ?? true
    return pause
  })
}

/** Leaves out whatever the form does not show, so that a hidden field is neither sent nor in the way. */
function textsToSend(mode, texts, setup) {
  const isShown = {
    jarMl: setup.hasJars,
    boilPowerPct: setup.hasOptions && Boolean(texts.pauses?.some(pause => isBoil(pause, setup))),
  }
  const isSent = ([key, text]) =>
    !(key in BLANK_OPTIONS[mode]) || ((isShown[key] ?? setup.hasOptions) && text.trim() !== BLANK_OPTIONS[mode][key])
  const sent = Object.fromEntries(Object.entries(texts).filter(isSent))
  return texts.pauses ? { ...sent, pauses: pausesToSend(texts.pauses, setup) } : sent
}

/** Reads a form's texts as a program. */
export function programForm(mode, setup) {
  const program = programShapes(typedNumber(setup.settings.rateUnit))[mode].superRefine((values, context) => {
    for (const problem of settingsProblems('start_run', { mode, program: values }, setup.settings)) {
      context.addIssue({ code: 'custom', ...problem })
    }
  })
  return z.preprocess(texts => textsToSend(mode, texts, setup), program)
}
