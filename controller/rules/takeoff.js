import { outletOf, PRODUCT_VALVES, VALVE_TEST_S } from '../../protocol/equipment.js'
import { DEFAULT_VALVE_FLOW_ML_H } from '../../protocol/settings.js'

const PULSE_PERIOD_S = 10
const NAMES = { takeoff: 'Take-off valve', heads: 'Heads valve' }
const ROUNDING_ML = 1e-6

const otherThan = valve => PRODUCT_VALVES.find(other => other !== valve)

/** The two product valves: pulses them to give the rate, and shuts one when its measure or its test is done. */
export function createTakeoff(settings, note) {
  const open = { takeoff: false, heads: false }
  let openS = { takeoff: 0, heads: 0 }
  let wantedMlH = 0
  let phaseS = 0
  let measured = null
  let test = null

  const fullFlowMlH = () => settings().valveFlowMlH ?? DEFAULT_VALVE_FLOW_ML_H
  const setRateMlH = () => Math.min(wantedMlH, fullFlowMlH())
  const isUnderWay = (task, valve) => task !== null && !task.done && task.valve === valve
  const outlet = valve => `outlet ${outletOf(valve, settings())}`

  /** Working a valve ends whatever it was doing before. */
  function work(valve, next) {
    if (measured?.valve === valve) measured = null
    if (test?.valve === valve) test = null
    open[valve] = next
  }

  function set(valve, next, why = '') {
    const wasTimed = isUnderWay(measured, valve) || isUnderWay(test, valve)
    if (next !== open[valve] || wasTimed) {
      note('valve', `${NAMES[valve]} ${next ? `opened to ${outlet(valve)}` : 'shut'}${why && `: ${why}`}`)
    }
    work(valve, next)
  }

  function complete(task, detail, value) {
    task.done = true
    open[task.valve] = false
    note('valve', `${NAMES[task.valve]} shut: ${detail}`, value)
  }

  function pulseS(valve) {
    if (!open[valve]) return 0
    if (isUnderWay(test, valve)) return 1
    // Two open valves share the rate, so that the status's one rate is still the whole flow.
    const duty = setRateMlH() / fullFlowMlH() / (open[otherThan(valve)] ? 2 : 1)
    const leftMl = isUnderWay(measured, valve) ? measured.targetMl - measured.takenMl : Infinity
    return Math.max(0, Math.min(1, duty * PULSE_PERIOD_S - phaseS, (3600 * leftMl) / fullFlowMlH()))
  }

  return {
    set,
    isOpen: valve => open[valve],
    setRateMlH,
    rateMlH: () => (test?.done === false ? fullFlowMlH() : setRateMlH()),
    measured: () => measured,
    test: () => test,

    setRate(mlH) {
      wantedMlH = mlH
    },

    /** A test wants the condensate to itself, and only one measure is kept at a time. */
    isBlocked: (valve, measuring) =>
      isUnderWay(test, otherThan(valve)) || (measuring && isUnderWay(measured, otherThan(valve))),

    measure(valve, targetMl, id) {
      work(valve, true)
      measured = { id, valve, targetMl, takenMl: 0, done: false }
      note('valve', `${NAMES[valve]} opened to ${outlet(valve)} for ${targetMl} ml`, targetMl)
    },

    startTest(valve, id) {
      set(otherThan(valve), false)
      work(valve, true)
      test = { id, valve, leftS: VALVE_TEST_S, done: false }
      note('valve', `${NAMES[valve]} fully open for a flow test`)
    },

    shutAll() {
      for (const valve of PRODUCT_VALVES) if (open[valve]) set(valve, false)
      wantedMlH = 0
    },

    forget() {
      measured = null
      test = null
    },

    /** Accounts for the second just gone, and returns the ml that each valve passed in it. */
    pass(hasVapour) {
      const passedMl = {}
      for (const valve of PRODUCT_VALVES) {
        passedMl[valve] = hasVapour ? (openS[valve] * fullFlowMlH()) / 3600 : 0
        if (isUnderWay(measured, valve)) {
          measured.takenMl += passedMl[valve]
          const { takenMl, targetMl } = measured
          if (takenMl >= targetMl - ROUNDING_ML) complete(measured, `${targetMl} ml taken`, targetMl)
        }
        if (isUnderWay(test, valve) && --test.leftS === 0) complete(test, 'flow test done')
      }
      phaseS = (phaseS + 1) % PULSE_PERIOD_S
      return passedMl
    },

    /** How long each valve is to be open in the coming second. */
    pulse() {
      openS = { takeoff: pulseS('takeoff'), heads: pulseS('heads') }
      return openS
    },
  }
}
