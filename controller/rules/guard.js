import { createRelayCheck } from './checks/relay.js'
import { createVapourCheck } from './checks/vapour.js'
import { createWarmingCheck } from './checks/warming.js'
import { LIQUID_PROBES } from './kettle.js'

const LIMIT_SETTINGS = { boiler: 'boilerMaxC', vent: 'ventMaxC' }

/** The filtered temperature is some seconds behind, so its trend is followed this far on. */
const LOOK_AHEAD_S = 30

/** Holding the heater off can bring a reading back before the next confirms it. A second such climb confirms it instead. */
const CLIMBS_AGAIN = { withinS: 900, aheadC: 10 }

/** Limits are watched every second. What heat does to a kettle takes longer to show. */
const CHECK_EVERY_S = 5

/** Finds causes for an alarm, as `{kind, probe, code, figures}`. docs/safety.md says what each check rests on. */
export function createGuard({ probes, kettle, settings }) {
  const limits = Object.keys(LIMIT_SETTINGS)
    .filter(probes.has)
    .map(sensor => ({ sensor, overS: 0, overC: null, climbedAgoS: Infinity, hasClimbedAgain: false }))
  const liquidProbes = LIQUID_PROBES.filter(probes.has)
  const relayChecks = liquidProbes.map(sensor => createRelayCheck(sensor, { probes, kettle }))
  let runChecks = null
  let uncheckedS = 0
  let relied = []
  let faults = []
  let warnings = []

  const limitC = sensor => settings()[LIMIT_SETTINGS[sensor]]

  const wasHeadingOver = sensor =>
    probes.tempC(sensor) + (probes.trend(sensor).rise(10) * LOOK_AHEAD_S) / 10 > limitC(sensor)

  function noteCrossing(limit) {
    const hasClimbed = wasHeadingOver(limit.sensor) && limit.overC - probes.tempC(limit.sensor) < CLIMBS_AGAIN.aheadC
    limit.hasClimbedAgain = hasClimbed && limit.climbedAgoS < CLIMBS_AGAIN.withinS
    if (hasClimbed) limit.climbedAgoS = 0
  }

  function followLimit(limit, dtS) {
    const readingC = probes.readingC(limit.sensor) ?? (probes.isLost(limit.sensor) ? null : limit.overC)
    const wasOver = limit.overC !== null
    limit.overC = readingC > limitC(limit.sensor) ? readingC : null
    limit.climbedAgoS += dtS
    if (!wasOver && limit.overC !== null) noteCrossing(limit)
    if (limit.overC === null) limit.overS = 0
    else if (probes.readingC(limit.sensor) !== null) limit.overS += dtS
  }

  /** A reading that has stood for longer than the bus takes has been read twice. */
  function overLimit({ sensor, overS, overC, hasClimbedAgain }) {
    const isFilteredOver = probes.isSettled(sensor) && probes.tempC(sensor) > limitC(sensor)
    const isConfirmed = overS > 0 && (overS > probes.busPeriodS() || hasClimbedAgain)
    if (!isFilteredOver && !isConfirmed) return null
    return { kind: sensor, code: sensor, figures: { tempC: overC ?? probes.tempC(sensor), limitC: limitC(sensor) } }
  }

  const leak = () => probes.leak() && { kind: 'leak', code: 'leak', figures: {} }
  const hazards = () => [leak(), ...limits.map(overLimit)].filter(Boolean)
  const lost = probe => ({ kind: 'sensor', probe, code: 'probe_lost', figures: { probe } })

  /** By hand, with no probe named, one probe that follows the heat is enough: the other may have lain on the bench all along. */
  function warmingFaults(run) {
    const found = runChecks.warming.map(check => check(CHECK_EVERY_S, run))
    if (!found.some(Boolean)) return []
    const steersBy = sensor =>
      run.needs.includes(sensor) || (sensor === 'boiler' && !['manual', 'mashing'].includes(run.mode))
    if (liquidProbes.some(steersBy)) return found.filter((fault, index) => fault && steersBy(liquidProbes[index]))
    const ofBoiler = found[liquidProbes.indexOf('boiler')]
    if (ofBoiler && ofBoiler.code !== 'probe_cold') return [ofBoiler]
    return found.every(Boolean) ? [found.find(({ code }) => code !== 'probe_cold') ?? found[0]] : []
  }

  function forgetRun() {
    runChecks = null
    faults = faults.filter(({ kind }) => kind === 'relay')
    warnings = []
  }

  function checkRun(run) {
    runChecks ??= {
      warming: liquidProbes.map(sensor => createWarmingCheck(sensor, { probes, kettle })),
      vapour: createVapourCheck({ probes, kettle }),
    }
    faults.push(...warmingFaults(run))
    const doubted = run.mode === 'mashing' ? null : runChecks.vapour(CHECK_EVERY_S, run)
    if (doubted && relied.includes(doubted.probe)) faults.push(doubted)
    else if (doubted) warnings.push({ code: 'probe_doubted', figures: { probe: doubted.probe } })
  }

  return {
    /**
     * Called in every state, with a null `mode` outside a run. `needs` are the probes that the run steers by, `goal` is
     * the PID's, and `boilsOff` says that all the vapour leaves the still.
     */
    watch(dtS, run) {
      for (const limit of limits) followLimit(limit, dtS)
      relied = run.mode ? [...limits.map(({ sensor }) => sensor), ...run.needs] : []
      if (!run.mode && runChecks) forgetRun()
      uncheckedS += dtS
      if (uncheckedS < CHECK_EVERY_S) return

      uncheckedS = 0
      faults = relayChecks
        .map(check => check(CHECK_EVERY_S))
        .filter(Boolean)
        .slice(0, 1)
      warnings = []
      if (run.mode) checkRun(run)
    },

    /** Gravest first. */
    dangers() {
      const lostProbes = relied.filter((probe, index) => probes.isLost(probe) && relied.indexOf(probe) === index)
      return [...hazards(), ...faults, ...lostProbes.map(lost)]
    },

    warnings: () => warnings,

    /** While a reading over a limit waits for the next, which on a slow bus would come too late. */
    holdsHeaterOff: () => limits.some(({ sensor, overS }) => overS > 1 || (overS === 1 && wasHeadingOver(sensor))),

    persists({ code, probe, figures }) {
      if (hazards().length > 0 || faults.some(fault => fault.code === code)) return true
      if (code === 'probe_stuck' && probes.readingC(probe) === figures?.tempC) return true
      return Boolean(probe) && probes.isLost(probe)
    },
  }
}
