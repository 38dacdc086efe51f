import { randomBytes } from 'node:crypto'
import { OUTLETS } from '../../protocol/equipment.js'
import { DEFAULT_SETTINGS, DEFAULT_VALVE_FLOW_ML_H } from '../../protocol/settings.js'

const VERSION = 2

/** Random, so that an id is not used again even after the saved state has been lost. */
export const newId = () => randomBytes(6).toString('hex')

export const newRun = (id, mode, program) => ({
  id,
  mode,
  startMode: mode,
  program,
  elapsedS: 0,
  eventCount: 0,
  // The present stage's key, and by key what each stage has done so far.
  stageKey: null,
  progress: {},
  // A power that the user chose in place of the program's.
  chosenPower: null,
  // Whether the cooling valve feeds a chiller, and not a condenser.
  isTun: mode === 'mashing',
  isHeld: false,
  kettle: null,
  collectedMl: { heads: 0, body: 0, tails: 0 },
  estimated: false,
  jars: [],
  jar: null,
  jarMl: program?.jarMl ?? null,
  // By outlet, what is in the vessel that stands under it.
  contents: {},
  endReason: null,
  endCause: null,
})

/** With a single product valve, both fractions can only leave by that one. */
function defaultSettings(fitted) {
  const outlets = OUTLETS.filter(outlet => fitted.includes(`valve${outlet}`))
  const directions = outlets.length === 1 && { headsValve: outlets[0], bodyValve: outlets[0] }
  return { ...DEFAULT_SETTINGS, ...directions, valveFlowMlH: DEFAULT_VALVE_FLOW_ML_H, waterBoilsC: null }
}

const factoryFresh = fitted => ({
  version: VERSION,
  settings: defaultSettings(fitted),
  state: 'idle',
  alarms: [],
  notices: [],
  alerts: [],
  learnedWaterRawC: null,
  run: null,
})

function alarmFromVersion1({ kind, probe, stuckAtC }) {
  const probeCode = stuckAtC === undefined ? 'probe_lost' : 'probe_stuck'
  return {
    id: newId(),
    kind,
    probe,
    code: kind === 'sensor' ? probeCode : kind,
    figures: { tempC: stuckAtC },
    at: null,
  }
}

const fromVersion1 = ({ settings, state, alarm, run }, fresh) => ({
  ...fresh,
  settings: { ...fresh.settings, ...settings },
  state,
  alarms: alarm ? [alarmFromVersion1(alarm)] : [],
  run: run && { ...newRun(run.id, run.mode, run.program), ...run },
})

/** Everything that must outlast a power cut, as plain JSON in today's format. Version 1 had no `version`. */
export function openSaved(saved, fitted) {
  if (!saved) return factoryFresh(fitted)
  return saved.version === VERSION ? saved : fromVersion1(saved, factoryFresh(fitted))
}
