import { DEFAULT_OPTIONS } from '../../../protocol/programs.js'
import { distillation } from './distillation.js'
import { manual } from './manual.js'
import { mashing } from './mashing.js'
import { rectification } from './rectification.js'

const PROGRAMS = { distillation, rectification, mashing, manual }

const nothing = () => null

/**
 * What a stage is unless it says otherwise. Each has a `state`, and a `key` if that is not unique.
 *
 * Stages are built again when the program is edited or resumed, so they keep what must last in their `progress`, which
 * every function here is given first. Its `seconds` stand still during a wait, and `answered` lists the waits that were
 * answered. Causes, waits, warnings and next steps are `{code, figures}`, and are worded in `protocol/wording/`.
 */
const PLAIN_STAGE = {
  // Probes that it steers by, besides those of the limits.
  needs: [],
  // The heater's power, or its limit under PID.
  powerPct: () => 0,
  isSkipped: () => false,
  // Whether it goes on where it was if it is entered again after it has ended.
  keepsProgress: false,

  // `begin` comes again after an edit. `tick` and `collect` come once a second; `steer` also after every command.
  begin: nothing,
  tick: nothing,
  collect: nothing,
  steer: nothing,
  end: nothing,

  // What it needs from a person. A wait for a jar also has that jar's `valve`.
  waitFor: nothing,
  // Why it is over. `endsRun` and `missedAim` may be added, or `gaveUp` for a run that is stopped and not completed.
  outcome: nothing,
  // Its own account of an ending that comes from outside it.
  explain: ending => ending,
  // The key of the stage at which the run goes on, given an edited program. After a power cut, that is `resumeAt`.
  movesTo: nothing,

  lastsS: Infinity,
  leftS: nothing,
  next: nothing,
  warnings: () => [],
  details: nothing,
}

export const withDefaults = (mode, program) => ({ ...DEFAULT_OPTIONS[mode], ...program })

/** A run's stages, in order. */
export const stagesOf = ({ mode, program }, context) =>
  PROGRAMS[mode](withDefaults(mode, program), context).map(stage => ({ ...PLAIN_STAGE, key: stage.state, ...stage }))
