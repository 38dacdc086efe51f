import { liquidAbvBoilingAt, vapourAbvAt } from '../../protocol/equilibrium.js'
import { COOLING_FROM_C, VAPOUR_C } from '../../protocol/equipment.js'

// Ethanol and water boil between these, give or take the weather.
const BOILING_C = { min: 77, max: 101.5 }

const boils = celsius => celsius !== null && celsius >= BOILING_C.min && celsius <= BOILING_C.max

/** The probes that a run is judged by, the most telling first. */
export function keySensors({ mode, pid }) {
  if (isMashing({ mode, pid })) return ['mash', 'boiler']
  return ['boiler', pid?.on && pid.sensor === 'takeoff' ? 'takeoff' : 'column', 'vent']
}

export const isMashing = ({ mode, pid }) => mode === 'mashing' || (pid?.on === true && pid.sensor === 'mash')

/** A column stays hot for a while after the heater stops. With no reading from it, nothing is claimed. */
export const lacksVapour = ({ powerPct }, { column }) => powerPct === 0 || (column !== null && column < VAPOUR_C)

/** What is odd about the way that the rate and the valves are set, or null. */
export function takeoffWarning(status, temperatures) {
  const { rateMlH, valves, valveTest } = status
  const open = valves.takeoff || valves.heads
  if (!open) return rateMlH > 0 ? 'A rate is set, but no valve is open, so nothing is being taken off.' : null
  if (rateMlH === 0 && valveTest?.done !== false) return 'A valve is open, but the rate is 0, so nothing flows.'
  return lacksVapour(status, temperatures) ? 'A valve is open, but there is no vapour in the column.' : null
}

/** Nothing opens the water for the user in manual mode. A mash needs none. */
export function lacksCooling({ status, temperatures }) {
  if (!status || isMashing(status)) return false
  return status.valves.cooling === false && status.powerPct > 0 && temperatures.boiler >= COOLING_FROM_C
}

/** Why a timed minute would not measure the valve's full flow now, or null. */
export function whyCannotTestValve(status, temperatures) {
  if (status.valves.takeoff || status.valves.heads) return 'Shut the take-off and heads valves first.'
  return lacksVapour(status, temperatures) ? 'There is no vapour in the column.' : null
}

/** Estimated % ABV in the boiler and of the vapour in the column, or null unless it is boiling. */
export function estimateStrength({ powerPct }, { boiler, column }) {
  if (!(powerPct > 0 && boils(boiler) && boils(column))) return null
  return { boiler: liquidAbvBoilingAt(boiler), vapour: vapourAbvAt(column) }
}

/** The question to ask before working a valve, or null. `isOpen` counts valves that have been asked to open. */
export function valveRisk({ valve, open }, isOpen, { boiler }) {
  if (valve === 'cooling') {
    if (open || (boiler !== null && boiler < COOLING_FROM_C)) return null
    return {
      title: 'Shut the cooling water?',
      body: 'The boiler is hot. Without cooling, flammable vapour can escape from the vent.',
      confirmLabel: 'Shut it anyway',
    }
  }
  if (!open || !isOpen(valve === 'heads' ? 'takeoff' : 'heads')) return null
  return {
    title: 'Open both valves?',
    body: 'With heads and take-off open together, heads can end up in the body.',
    confirmLabel: 'Open both',
  }
}
