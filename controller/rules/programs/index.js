import { TAILS_FROM_C } from '../../../protocol/programs.js'
import { distillation } from './distillation.js'
import { mashing } from './mashing.js'
import { rectification } from './rectification.js'

const manual = (program, { probes, cooling }) => [
  {
    state: 'manual',
    takesRate: true,
    // Water that is still running on from the last run is now the user's to shut.
    begin: () => cooling.set(cooling.isOpen()),
    fraction: () => (probes.tempC('boiler') >= TAILS_FROM_C ? 'tails' : 'body'),
  },
]

const PROGRAMS = { distillation, rectification, mashing, manual }

const nothing = () => null

/** What a stage is unless it says otherwise. */
const PLAIN_STAGE = {
  // Probes that it depends on, besides those of the limits.
  needs: [],
  takesRate: false,
  unheated: false,
  lastsS: Infinity,
  begin: nothing,
  // `tick` comes once a second; `steer` also after every command.
  tick: nothing,
  steer: nothing,
  isDone: () => false,
  end: nothing,
  // What the take-off valve's pulses count as, or null where the stage counts for itself.
  fraction: nothing,
  rateMlH: nothing,
  leftS: nothing,
  details: nothing,
}

/** A mode's stages, in order. */
export const stagesOf = (mode, program, parts) =>
  PROGRAMS[mode](program, parts).map(stage => ({ ...PLAIN_STAGE, ...stage }))
