import { outletOf, OUTLETS, partOf, PRODUCT_VALVES, VALVE_TEST_S } from '../../protocol/equipment.js'
import { createPulses } from './pulses.js'
import { ROUNDING_ML } from './rounding.js'

/** A valve may draw on what the column holds for this long before it is short of condensate. */
const STARVED_AFTER_S = 20

const otherThan = valve => PRODUCT_VALVES.find(other => other !== valve)

/** The two product valves: pulses them to give the rate, counts what they pass, and ends their measures and tests. */
export function createTakeoff({ saved, settings, has, emit, vapour, jars, waits }) {
  // A valve that is set open is still shut during a hold or a wait.
  const isSetOpen = { takeoff: false, heads: false }
  const pulsesOf = Object.fromEntries(OUTLETS.map(outlet => [outlet, createPulses()]))
  // For the second under way: `{outlet, valves, share}`.
  let planned = []
  let wantedMlH = 0
  let measured = null
  let test = null
  let starvedS = 0

  const fullFlowMlH = () => settings().valveFlowMlH
  const rateMlH = () => Math.min(wantedMlH, fullFlowMlH())
  const isOpen = valve => isSetOpen[valve] && !waits.blocksTakeoff()
  const openValves = () => PRODUCT_VALVES.filter(isOpen)
  const isUnderWay = (task, valve) => task !== null && !task.done && task.valve === valve
  const hasValve = () => PRODUCT_VALVES.some(valve => has(partOf(valve, settings())))
  const drawMlH = () => (test?.done === false ? fullFlowMlH() : rateMlH())

  /** Nothing meters a pot still: whatever boils off runs into the jar. */
  const isUnmetered = () => !hasValve() || wantedMlH === Infinity
  const runsFreely = () => isUnmetered() && (!hasValve() || isOpen('takeoff'))

  function flowMlH() {
    if (saved.run?.isTun) return 0
    if (runsFreely()) return vapour.supplyMlH()
    return openValves().length > 0 ? Math.min(drawMlH(), vapour.supplyMlH()) : 0
  }

  /** A valve passes its full flow only if the heat makes enough condensate. */
  const mlPerOpenS = () => (fullFlowMlH() / 3600) * Math.min(1, vapour.supplyMlH() / Math.max(1, drawMlH()))

  /** Working a valve ends whatever it was doing before. */
  function work(valve, open) {
    if (measured?.valve === valve) measured = null
    if (test?.valve === valve) test = null
    isSetOpen[valve] = open
  }

  const emitFor = (valve, code, figures, value) =>
    emit('valve', code, { valve, outlet: outletOf(valve, settings()), ...figures }, value)

  /** `why` is the code and figures of an event that says more than that the valve opened or shut. */
  function set(valve, open, why = { code: open ? 'valve_opened' : 'valve_shut' }) {
    const wasTimed = isUnderWay(measured, valve) || isUnderWay(test, valve)
    if (open !== isSetOpen[valve] || wasTimed) emitFor(valve, why.code, why.figures)
    work(valve, open)
  }

  function complete(task, code, ml) {
    task.done = true
    isSetOpen[task.valve] = false
    emitFor(task.valve, code, { ml }, ml)
  }

  function roomMl(valve) {
    const measureMl = isUnderWay(measured, valve) ? measured.targetMl - measured.takenMl : Infinity
    return Math.min(measureMl, jars.roomMl(valve))
  }

  function count(valve, ml) {
    if (ml > 0) jars.pour(valve, ml)
    if (isUnderWay(measured, valve)) {
      measured.takenMl += ml
      if (measured.takenMl >= measured.targetMl - ROUNDING_ML) complete(measured, 'measure_done', measured.targetMl)
    }
    if (isUnderWay(test, valve) && --test.leftS === 0) complete(test, 'test_done')
    return ml
  }

  return {
    set,
    isOpen,
    isSetOpen: valve => isSetOpen[valve],
    isUnmetered,
    runsFreely,
    rateMlH,
    flowMlH,
    measured: () => measured,
    test: () => test,

    /** An infinite rate holds the valve fully open. */
    setRate(mlH) {
      const beforeMlH = rateMlH()
      wantedMlH = mlH
      if (mlH < Infinity && rateMlH() !== beforeMlH) emit('setpoint', 'rate_set', { mlH: rateMlH() }, rateMlH())
    },

    /** A rate that a newly measured valve cannot pass must not come back with the next calibration. */
    capRate() {
      if (wantedMlH < Infinity) wantedMlH = rateMlH()
    },

    measure(valve, targetMl, id) {
      work(valve, true)
      measured = { id, valve, targetMl, takenMl: 0, done: false }
      emitFor(valve, 'measure_begun', { ml: targetMl }, targetMl)
    },

    /** A measure that is under way goes on where it was once the valve is open again. */
    setKeepingMeasure(valve, open) {
      const interrupted = measured
      measured = null
      set(valve, open)
      measured = interrupted
    },

    startTest(valve, id) {
      set(otherThan(valve), false)
      work(valve, true)
      test = { id, valve, leftS: VALVE_TEST_S, done: false }
      planned = []
      emitFor(valve, 'test_begun')
    },

    shutAll() {
      for (const valve of PRODUCT_VALVES) if (isSetOpen[valve]) set(valve, false)
      wantedMlH = 0
      planned = []
      starvedS = 0
    },

    forgetTasks() {
      measured = null
      test = null
    },

    /** Counts the second just gone, and returns the ml that left the still in it. */
    countSecond() {
      const isStarved = openValves().length > 0 && !runsFreely() && flowMlH() < drawMlH()
      // A still that is warming up is not short of heat, but one that has gone off the boil still is.
      starvedS = isStarved && (vapour.isPresent() || starvedS > 0) ? starvedS + 1 : 0
      if (runsFreely() || starvedS >= STARVED_AFTER_S) saved.run.estimated ||= !saved.run.isTun
      if (runsFreely()) return count('takeoff', (flowMlH() * (1 + vapour.unseenS())) / 3600)

      const mlPerS = mlPerOpenS()
      let totalMl = 0
      for (const { valves, share } of planned) {
        for (const valve of valves.filter(isOpen)) totalMl += count(valve, (share * mlPerS) / valves.length)
      }
      return totalMl
    },

    /** Decides the coming second. Two open valves share the rate, so that the one rate is still the whole flow. */
    planSecond() {
      const open = openValves()
      planned = []
      for (const outlet of OUTLETS) {
        const valves = open.filter(valve => outletOf(valve, settings()) === outlet)
        const duty = valves.length === 0 ? 0 : (drawMlH() / fullFlowMlH()) * (valves.length / open.length)
        const limitS = runsFreely() ? Infinity : Math.min(...valves.map(roomMl)) / mlPerOpenS()
        planned.push({ outlet, valves, share: pulsesOf[outlet](duty, limitS) })
      }
    },

    /** The share of this second for which valve A or B is open. One that has been shut since is off at once. */
    shareOf(outlet) {
      const { valves = [], share } = planned.find(plan => plan.outlet === outlet) ?? {}
      return valves.some(valve => isOpen(valve) && outletOf(valve, settings()) === outlet) ? share : 0
    },

    warning: () =>
      starvedS >= STARVED_AFTER_S &&
      openValves().length > 0 &&
      flowMlH() < drawMlH() && {
        code: 'low_heat',
        figures: { rateMlH: drawMlH(), supplyMlH: Math.round(flowMlH() / 10) * 10 },
      },
  }
}
