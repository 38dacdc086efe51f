import { COOLING_FROM_C, outletOf, partOf, PRODUCT_VALVES, STANDARD_PARTS, VAPOUR_C } from '../../protocol/equipment.js'
import { SENSOR_NAMES } from '../../protocol/wording/names.js'

export const SHORT_SENSOR_NAMES = { ...SENSOR_NAMES, takeoff: 'Node', vent: 'Vent' }

export const isFitted = (status, part) => (status?.fitted ?? STANDARD_PARTS).includes(part)

export const hasValve = (status, valve) => !status || isFitted(status, partOf(valve, status.settings))

export const hasProductValve = status => PRODUCT_VALVES.some(valve => hasValve(status, valve))

export const openProductValve = status => PRODUCT_VALVES.find(valve => status?.valves[valve])

/** What stands on the heater, by the run and by what is fitted: a `tun`, a `pot` still or a `column`. */
export function equipmentOf(status) {
  if (!status) return 'column'
  const { mode, state, run, pid } = status
  const startMode = run?.startMode ?? mode
  const holdsMash = state === 'manual' && pid?.on && pid.sensor === 'mash'
  const hasStillProbe = isFitted(status, 'boiler') || isFitted(status, 'column')
  if (!hasStillProbe || ((startMode === 'mashing' || holdsMash) && !openProductValve(status))) return 'tun'
  return startMode === 'distillation' || !hasProductValve(status) ? 'pot' : 'column'
}

/** The head of a pot still warms all through a run, so only a column is judged against a reference. */
export const hasDrift = status => equipmentOf(status) !== 'pot' && isFitted(status, 'column')

/** The probes that a run is judged by, the most telling first. */
export function keySensors(status) {
  const usual = equipmentOf(status) === 'tun' ? ['mash'] : ['boiler', 'column', 'vent']
  const followed = status.pid?.on ? [status.pid.sensor] : []
  return [...new Set([...followed, ...usual])].filter(sensor => isFitted(status, sensor)).slice(0, 3)
}

/** A column stays hot for a while after the heater stops. With no reading from it, nothing is claimed. */
export const lacksVapour = ({ powerPct }, { column }) => powerPct === 0 || (column !== null && column < VAPOUR_C)

export function describeOpen(open) {
  if (open === null) return 'Unknown'
  return open ? 'Open' : 'Shut'
}

export const describeValve = (valve, open, settings) =>
  open && valve !== 'cooling' ? `Open, valve ${outletOf(valve, settings)}` : describeOpen(open)

/** The question to ask before working a valve, or null. `isOpen` counts valves that have been asked to open. */
export function valveRisk({ valve, open }, isOpen, { boiler }) {
  if (valve === 'cooling') {
    if (open || (boiler !== null && boiler < COOLING_FROM_C)) return null
    return {
      title: 'Shut the cooling water?',
      body: `The boiler ${boiler === null ? 'may be' : 'is'} hot. Without cooling, flammable vapour can escape from the vent.`,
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
