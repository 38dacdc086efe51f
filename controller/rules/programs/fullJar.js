import { clampTo } from '../../../protocol/ranges.js'
import { ROUNDING_ML } from '../rounding.js'

/** A pot still's volume is only an estimate, and it drips on after the heat is cut, so it stops this far short. */
const POT_MARGIN_ML = 150
const POT_MARGIN_SHARE = { min: 0.1, max: 0.3 }

const WARN_AHEAD_S = 5 * 60

function usableRoomMl({ saved, jars, takeoff }, valve) {
  const { jarMl } = saved.run
  const marginMl = jarMl && takeoff.isUnmetered() ? jarMl * clampTo(POT_MARGIN_SHARE, POT_MARGIN_ML / jarMl) : 0
  return jars.roomMl(valve) - marginMl
}

/** The wait for a jar that is full. Only cutting the heat is sure to stop a pot still. */
export function fullJarWait(context, valve) {
  if (usableRoomMl(context, valve) > ROUNDING_ML) return null
  return {
    code: 'jar_full',
    valve,
    figures: { jarMl: context.saved.run.jarMl, heatCut: context.takeoff.isUnmetered() },
  }
}

/** Gives someone at a pot still the time to change the jar without losing the boil. */
export function fullJarWarning(context) {
  const { saved, takeoff } = context
  if (!takeoff.isUnmetered() || takeoff.flowMlH() === 0) return null
  const roomMl = usableRoomMl(context, 'takeoff')
  const leftS = (3600 * roomMl) / takeoff.flowMlH()
  const isNear = roomMl > 0 && leftS <= WARN_AHEAD_S && roomMl <= saved.run.jarMl / 2
  return isNear && { code: 'jar_nearly_full', figures: { leftS: Math.round(leftS) } }
}
