import { AZEOTROPE_BOILS_C, liquidAbvBoilingAt, vapourAbvAt, WATER_BOILS_C } from '../../protocol/equilibrium.js'
import { COLUMN_LOSS_W, POT_HEAD_LOSS_W, TYPICAL_KETTLE_LOSS_W } from '../../protocol/supply.js'
import { latentHeatJPerMl } from '../heat.js'

/** A reading this far outside the boiling range of spirit and water is not that of their vapour. */
const PLAUSIBLE_WITHIN_C = 0.8

const canBoilAt = seaLevelC =>
  seaLevelC >= AZEOTROPE_BOILS_C - PLAUSIBLE_WITHIN_C && seaLevelC <= WATER_BOILS_C + PLAUSIBLE_WITHIN_C

/** Whether the still makes vapour, about how much, and how strong. */
export function createVapour({ saved, settings, has, probes, kettle, boilingPoint }) {
  let powerPct = 0
  let presentForS = 0
  let supplyMlH = 0
  let unseenS = 0
  let boilingForS = 0

  const topProbe = ['column', 'takeoff'].find(has)
  const isPotStill = () => saved.run?.startMode === 'distillation' || !(has('valveA') || has('valveB'))

  // A column stays hot for some minutes after the boiling has stopped.
  const isPresent = () => powerPct > 0 && (topProbe ? probes.columnIsHot() : has('boiler') && kettle.isBoiling())

  function seaLevelC(sensor) {
    const tempC = probes.smoothC(sensor)
    return tempC === null ? null : boilingPoint.atSeaLevelC(tempC)
  }

  /** With no reflux, the vapour is whatever the boiler gives off, and the head's probe only lags behind it. */
  function vapourSeaLevelC() {
    if (!topProbe || (isPotStill() && has('boiler'))) return seaLevelC('boiler')
    const topC = seaLevelC(topProbe)
    return topC === null ? null : topC - boilingPoint.columnErrorC()
  }

  /** The share of full power, in %, that the kettle loses to the room. */
  const lossPct = sensor =>
    kettle.lossPct(sensor) ?? Math.min(25, (100 * TYPICAL_KETTLE_LOSS_W) / settings().heaterPowerW)

  function estimateSupplyMlH() {
    const boilingW = (settings().heaterPowerW * (powerPct - lossPct('boiler'))) / 100
    const toCondenserW = Math.max(0, boilingW - (isPotStill() ? POT_HEAD_LOSS_W : COLUMN_LOSS_W))
    return (3600 * toCondenserW) / latentHeatJPerMl(vapourAbvAt(vapourSeaLevelC() ?? AZEOTROPE_BOILS_C))
  }

  return {
    isPresent,
    isPotStill,
    lossPct,
    presentForS: () => presentForS,

    /** The most condensate that the present heat can make. */
    supplyMlH: () => supplyMlH,

    watch(dtS, nextPowerPct) {
      powerPct = nextPowerPct
      presentForS = isPresent() ? presentForS + dtS : 0
      supplyMlH = isPresent() ? estimateSupplyMlH() : 0
      if (topProbe || dtS === 0) return
      unseenS = Math.max(0, kettle.boilingForS() - boilingForS - dtS)
      boilingForS = kettle.boilingForS()
    },

    /** With only a boiler probe, the boil shows minutes after it began. In the second that it shows, this is how long it had gone on. */
    unseenS: () => unseenS,

    /** In % ABV. A degree of altitude is worth ten points, so it is null unless the boiling point is known. */
    strength() {
      if (!isPresent() || !boilingPoint.isTrusted() || !canBoilAt(vapourSeaLevelC())) return null
      const boilerC = seaLevelC('boiler')
      return {
        vapourAbv: vapourAbvAt(vapourSeaLevelC()),
        boilerAbv: canBoilAt(boilerC) ? liquidAbvBoilingAt(boilerC) : null,
      }
    },
  }
}
