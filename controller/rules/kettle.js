import { overRoomC } from './kettleModel.js'
import { createLiquid } from './liquid.js'
import { createTrend } from './trend.js'

export const LIQUID_PROBES = ['boiler', 'mash']

/** About where a boiling kettle's losses were measured. */
const BOILING_C = 92

const lessonFrom = ({ rateCPerS: rate, lossPct }) => ({
  rate,
  rateSpread: rate / 20,
  loss: (rate * lossPct) / 100 / overRoomC(BOILING_C),
  lossSpread: 0,
  heat: 1,
})

/**
 * What the heat has shown of the kettle, by each probe that may be in it. Nothing here needs its size, its wattage or
 * the pressure: heat is a share of full power, and is measured by the degrees that it gives.
 */
export function createKettle({ probes }) {
  const heat = createTrend()
  const watched = LIQUID_PROBES.filter(probes.has)
  let liquids

  /** A run that is resumed has no climb to learn from, and may bring the boiler's `{rateCPerS, lossPct}` along. */
  function reset(learned) {
    const known = { boiler: learned?.rateCPerS ? lessonFrom(learned) : null }
    liquids = Object.fromEntries(
      LIQUID_PROBES.map(sensor => [sensor, createLiquid({ sensor, probes, heat, known: known[sensor] })]),
    )
  }

  reset()

  return {
    reset,

    /** The trend of the heater's share, 0 to 1. */
    heat,

    /** Heated, and its climb has broken off. That takes a minute or more to tell. */
    isBoiling: (sensor = 'boiler') => liquids[sensor].isBoiling(),

    /** Counted from the break itself. */
    boilingForS: (sensor = 'boiler') => liquids[sensor].boilingForS(),
    boiledAtC: (sensor = 'boiler') => liquids[sensor].boiledAtC(),

    /** Hot enough that a level reading may be a boil. */
    mayBoil: sensor => liquids[sensor].mayBoil(),

    /** How fast full power would warm it with no losses, and the power that they take. Both are null until sure. */
    rateCPerS: (sensor = 'boiler') => liquids[sensor].rateCPerS(),
    lossPct: (sensor = 'boiler') => liquids[sensor].lossPct(),

    /** Known after the first few degrees. */
    probeLagS: sensor => liquids[sensor].probeLagS(),
    roughRateCPerS: sensor => liquids[sensor].roughRateCPerS(),

    /** How much of this share of full power is surely more than the losses take. */
    spareHeat: (sensor, share) => liquids[sensor].spareHeat(share),

    /** The share of full power that brings it to a temperature and keeps it there; null at the boil. */
    heatFor: (sensor, targetC) => liquids[sensor]?.heatFor(targetC) ?? null,
    secondsTo: (sensor, targetC, share) => liquids[sensor].secondsTo(targetC, share),

    watch(dtS, powerPct) {
      if (dtS === 0) return
      heat.add(powerPct / 100)
      for (const sensor of watched) liquids[sensor].watch()
    },
  }
}
