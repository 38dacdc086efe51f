import { AZEOTROPE_BOILS_C, WATER_BOILS_C } from '../../protocol/equilibrium.js'

const KELVIN = 273.15
const SEA_LEVEL_HPA = 1013.25

/** Water's latent heat over the gas constant. */
const CLAPEYRON_K = 4960

/** Pressure moves the azeotrope's boiling point by this much for each degree that it moves water's. */
const AZEOTROPE_PER_WATER = 0.9

/** A column that reads this near the azeotrope's sea-level temperature shows a probe's error, not an altitude. */
const PROBE_ERROR_C = 0.4

/** A learned boiling point that is this far from what the column says belongs to another place or probe. */
const LEARNED_WITHIN_C = 2.5
const WEATHER_C = 0.7

function waterBoilsAtC(pressureHPa) {
  const inverseK = 1 / (WATER_BOILS_C + KELVIN) - Math.log(pressureHPa / SEA_LEVEL_HPA) / CLAPEYRON_K
  return 1 / inverseK - KELVIN
}

/** Where water boils here and today, from the best source at hand. */
export function createBoilingPoint({ saved, settings, probes, emit }) {
  // What this run's column reads when it holds pure spirit.
  let azeotropeC = null

  const byBarometerC = () => (probes.pressureHPa() === null ? null : waterBoilsAtC(probes.pressureHPa()))

  /** It leans high: a cut that comes late is still guarded by the column, but one that comes early loses spirit. */
  function byColumnC() {
    if (azeotropeC === null) return null
    const lowByC = Math.max(0, AZEOTROPE_BOILS_C - azeotropeC - PROBE_ERROR_C)
    return WATER_BOILS_C - lowByC / AZEOTROPE_PER_WATER
  }

  function learnedC() {
    if (saved.learnedWaterRawC === null) return null
    const waterC = saved.learnedWaterRawC + settings().offsets.boiler
    return Math.abs(waterC - (byColumnC() ?? waterC)) <= LEARNED_WITHIN_C ? waterC : null
  }

  const SOURCES = Object.entries({
    setting: () => settings().waterBoilsC ?? null,
    barometer: byBarometerC,
    learned: learnedC,
    column: byColumnC,
  })

  function known() {
    for (const [source, read] of SOURCES) {
      const waterC = read()
      if (waterC !== null) return { waterC, source }
    }
    return null
  }

  const waterC = () => known()?.waterC ?? WATER_BOILS_C

  /** What a boiling mixture's temperature would be at sea level. */
  function atSeaLevelC(tempC) {
    const shiftC = WATER_BOILS_C - waterC()
    const spiritShare = (waterC() - tempC) / (WATER_BOILS_C - AZEOTROPE_BOILS_C)
    return tempC + shiftC * (1 - spiritShare * (1 - AZEOTROPE_PER_WATER))
  }

  return {
    known,
    atSeaLevelC,
    waterC,
    azeotropeC: () => azeotropeC,
    isMeasured: () => ['setting', 'barometer'].includes(known()?.source),

    /** A column that reads low may be high in the hills or just badly placed, so alone it vouches only for sea level. */
    isTrusted() {
      const source = known()?.source
      return source === 'column' ? Math.abs(azeotropeC - AZEOTROPE_BOILS_C) <= PROBE_ERROR_C : source !== undefined
    },

    /** A tenth of a degree is worth a point of strength at the top, and pure spirit shows how high the probe reads. */
    columnErrorC() {
      const highByC = azeotropeC === null ? 0 : atSeaLevelC(azeotropeC) - AZEOTROPE_BOILS_C
      return highByC > 0 && highByC <= PROBE_ERROR_C ? highByC : 0
    },

    /** How far the air's pressure has moved a boiling point from sea level's. Null with no barometer. */
    pressureShiftC(sensor) {
      if (byBarometerC() === null) return null
      return (byBarometerC() - WATER_BOILS_C) * (sensor === 'column' ? AZEOTROPE_PER_WATER : 1)
    },

    setAzeotrope(columnC) {
      azeotropeC = columnC
    },

    /** A spent boiler shows it, with that probe's own error included. */
    learn(boilerC) {
      saved.learnedWaterRawC = boilerC - settings().offsets.boiler
      emit('setpoint', 'boiling_point_learned', { waterC: boilerC }, boilerC)
    },

    /** Nothing in the boiler boils hotter than water. */
    checkAgainst(boilerC) {
      if (boilerC > (learnedC() ?? Infinity) + WEATHER_C) saved.learnedWaterRawC = null
    },
  }
}
