import seedrandom from 'seedrandom'
import { SENSORS } from '../../protocol/equipment.js'
import { DEFAULT_PROGRAMS } from '../../protocol/programs.js'

export function createDice(seed) {
  const random = seedrandom(String(seed))
  const between = (min, max) => min + (max - min) * random()
  const pick = choices => choices[Math.floor(random() * choices.length)]
  return {
    between,
    pick,
    chance: share => random() < share,
    /** Faults live at the ends of a range, so each end comes up one time in five. */
    within: (min, max) => pick([min, max, ...Array(3).fill(between(min, max))]),
  }
}

const pausesOf = (...pairs) => pairs.map(([tempC, holdMin]) => ({ tempC, holdMin }))

const SCHEDULES = [
  pausesOf([65, 60]),
  pausesOf([55, 10], [67, 45], [78, 10]),
  pausesOf([52, 5], [63, 40], [72, 25], [78, 10]),
  pausesOf([66, 45], [100, 90]),
]

const startRun = (mode, changes) => [
  'start_run',
  { runId: 'run', mode, program: { ...DEFAULT_PROGRAMS[mode], ...changes } },
]

/** What people do with a kettle: the parts that it needs, the probe in the liquid, and the commands that start it. */
const JOBS = {
  distillation: ({ within, pick }) => ({
    needs: ['boiler'],
    abv: within(6, 40),
    commands: [startRun('distillation', { endBoilerC: pick([96, 98, 98, 100]), powerPct: pick([100, 100, 70, 40]) })],
  }),
  rectification: ({ within, pick }) => ({
    needs: ['boiler', 'column', 'valveA', 'valveB'],
    abv: within(12, 40),
    commands: [startRun('rectification', pick([{}, {}, { bodyDeltaC: 0.2 }, { stabiliseMin: 0, headsMl: 50 }]))],
  }),
  mashing: ({ pick }) => ({
    needs: ['mash'],
    commands: [startRun('mashing', { pauses: pick(SCHEDULES), ...pick([{}, {}, {}, { rampPowerPct: 50 }]) })],
  }),
  'manual PID': ({ pick }) => ({
    needs: ['mash'],
    commands: [['set_pid', { on: true, targetC: pick([38, 52, 65, 75, 85]), sensor: 'mash' }]],
    stopsAfterHoldingS: 3600,
  }),
  'manual boil': ({ within, pick }) => ({
    needs: ['boiler', 'valveB'],
    abv: within(10, 40),
    commands: [
      ['set_power', { pct: pick([100, 100, 60]) }],
      ['set_rate', { mlH: pick([1500, 3000]) }],
      ['set_valve', { valve: 'takeoff', open: true }],
    ],
  }),
}

const OPTIONAL_PARTS = [...SENSORS, 'leak', 'cooling', 'contactor']

/** A kettle, its surroundings and its probes, from the whole range that the rules are meant for. */
function drawOptions({ within, between, pick, chance }) {
  const litres = Math.round(within(8, 60))
  return {
    litres,
    elementW: Math.round(within(1500, 5500)),
    // From well wrapped to bare, where a 50 l keg loses 15 W/K.
    lossWPerK: within(3, 15) * Math.min(1, (litres / 50) ** (2 / 3)),
    elementLagS: within(5, 40),
    roomC: between(8, 30),
    tapC: between(6, 18),
    altitudeM: chance(0.3) ? 0 : within(0, 2500),
    weatherHPaPerH: chance(0.4) ? 0 : between(-1.5, 1.5),
    probeLagS: within(0, 60),
    probeNoiseC: pick([0, 0, 0.05, 0.1, 0.25]),
    probeStepC: pick([0.0625, 0.0625, 0.0625, 0.01, 0.25]),
    probeEveryS: pick([1, 1, 2, 5]),
    probeErrorC: Object.fromEntries(SENSORS.map(sensor => [sensor, within(-1.5, 1.5)])),
    seed: Math.floor(between(1, 1e9)),
  }
}

/** One seed's still and job. The controller is told nothing of it but what is fitted. */
export function drawStill(seed, job = Object.keys(JOBS)[seed % Object.keys(JOBS).length]) {
  const dice = createDice(seed)
  const { needs, abv, ...plan } = JOBS[job](dice)
  const extras = dice.pick([[], OPTIONAL_PARTS, OPTIONAL_PARTS.filter(() => dice.chance(0.5))])
  const fitted = [...new Set(['heater', ...needs, ...extras, ...(dice.chance(0.15) ? ['pressure'] : [])])]
  const options = drawOptions(dice)
  // A large, rich charge on a small element takes days through a column, so most of those are made smaller.
  if (needs.includes('valveB') && dice.chance(0.9)) {
    options.litres = Math.min(options.litres, Math.max(8, Math.round(options.elementW / 8 / abv)))
  }
  // A column that gets under a kilowatt of vapour makes no strong spirit, whatever the rules do.
  if (job === 'rectification') options.lossWPerK = Math.min(options.lossWPerK, options.elementW / 300)
  const startC = dice.chance(0.15) ? dice.between(45, 75) : dice.between(10, 28)
  return {
    job,
    probe: needs[0],
    ...plan,
    options: { ...options, abv, startC, fitted },
    attended: dice.chance(0.7),
  }
}
