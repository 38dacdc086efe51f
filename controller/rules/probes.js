import { fieldOf, SENSORS } from '../../protocol/equipment.js'
import { createProbe, SLOWEST_BUS_S } from './probe.js'

const LEAK_AFTER_S = 2

/** Only vapour makes a column this warm. At 2,500 m it is 70.7 °C, and a probe may read low. */
const VAPOUR_C = 62

/** A noisy probe is averaged for longer, to bring it down to about this. */
const SMOOTH_TO_C = 0.03
const SMOOTHING_S = { min: 10, max: 60 }

/** A reading this far below a smoothed one says that the smoothed one is out of date. */
const DISAGREES_C = 3

/** From below the sea to 5,000 m. Weather is far slower than the most that is followed each second. */
const PRESSURE_RANGE_HPA = { min: 500, max: 1100 }
const PRESSURE_FOLLOWS_HPA_S = 0.1
const PRESSURE_JUMP_HPA = 2
const PRESSURE_LOST_AFTER_S = 600

function createBarometer() {
  let hPa = null
  let missingS = 0
  let farS = 0

  return {
    hPa: () => (missingS < PRESSURE_LOST_AFTER_S ? hPa : null),

    read(dtS, value) {
      const isGood = Number.isFinite(value) && value >= PRESSURE_RANGE_HPA.min && value <= PRESSURE_RANGE_HPA.max
      missingS = isGood ? 0 : missingS + dtS
      if (!isGood) return
      farS = Math.abs(value - hPa) > PRESSURE_JUMP_HPA ? farS + dtS : 0
      if (hPa === null || farS > 2 * SLOWEST_BUS_S) hPa = value
      else if (farS === 0) hPa += Math.sign(value - hPa) * Math.min(Math.abs(value - hPa), PRESSURE_FOLLOWS_HPA_S * dtS)
    },
  }
}

/**
 * Judges the driver's samples, so that no single reading decides anything. `raw` is for the status. The temperatures
 * are for the rules: they have their offsets, and are null for a probe that is lost or not fitted.
 */
export function createProbes({ fitted, settings }) {
  const probes = Object.fromEntries(SENSORS.map(sensor => [sensor, createProbe(() => settings().offsets[sensor])]))
  const connected = SENSORS.filter(sensor => fitted.includes(sensor)).map(sensor => ({
    sensor,
    field: fieldOf(sensor),
    probe: probes[sensor],
  }))
  const raw = Object.fromEntries(SENSORS.map(sensor => [fieldOf(sensor), null]))
  const barometer = createBarometer()
  let wetS = 0
  let dryS = 0
  let leak = false

  const corrected = (sensor, valueC) => (valueC === null ? null : valueC + settings().offsets[sensor])
  const tempC = sensor => corrected(sensor, probes[sensor].filteredC())
  const latestC = sensor => corrected(sensor, probes[sensor].lastGoodC())

  function smoothC(sensor) {
    const { filteredC, noiseC, trend } = probes[sensor]
    if (filteredC() === null) return null
    const spanS = Math.min(SMOOTHING_S.max, Math.max(SMOOTHING_S.min, Math.round((noiseC() / SMOOTH_TO_C) ** 2)))
    // Rounded, so that a steady 64.8 is not 64.79999.
    return Math.round((trend.mean(spanS) ?? tempC(sensor)) * 1e4) / 1e4
  }

  const agrees = (sensor, thresholdC) => latestC(sensor) >= thresholdC - DISAGREES_C
  const isHot = sensor => tempC(sensor) >= VAPOUR_C && agrees(sensor, VAPOUR_C)

  function readLeak(dtS, isWet) {
    // A failed read does not dry the floor.
    if (isWet === undefined || isWet === null) return
    wetS = isWet ? wetS + dtS : 0
    dryS = isWet ? 0 : dryS + dtS
    if (wetS >= LEAK_AFTER_S) leak = true
    if (dryS >= LEAK_AFTER_S) leak = false
  }

  return {
    raw,
    has: part => fitted.includes(part),

    /** Free of spikes and short dropouts, and 5 s behind. */
    tempC,

    /** Averaged as well, for whatever turns on tenths of a degree. */
    smoothC,

    /** This second's reading alone, or null. */
    readingC: sensor => corrected(sensor, probes[sensor].rawC()),

    hasReached: (sensor, thresholdC) =>
      probes[sensor].isFiltered() && (smoothC(sensor) ?? -Infinity) >= thresholdC && agrees(sensor, thresholdC),

    /** Whether enough readings agree with the filtered temperature to act on it. */
    isSettled: sensor =>
      probes[sensor].isFiltered() &&
      !probes[sensor].isLost() &&
      Math.abs(latestC(sensor) - smoothC(sensor)) < DISAGREES_C,

    trend: sensor => probes[sensor].trend,
    isLost: sensor => probes[sensor].isLost(),
    unchangedS: sensor => probes[sensor].unchangedS(),

    /** The smallest change that this probe can really show. */
    toleranceC: sensor => Math.max(probes[sensor].stepC(), probes[sensor].noiseC()),

    /** About how far it strays for a minute at a time. */
    wanderC: sensor => probes[sensor].wanderC(),

    /** Whether, when it last changed, it was jittering by more than its last digit. */
    wasNoisy: sensor => probes[sensor].noiseC() > probes[sensor].stepC(),

    /** The longest that one reading may stand, as far as the readings have shown. */
    busPeriodS: () => Math.min(...connected.map(({ probe }) => probe.busPeriodS())),

    isHot,
    columnIsHot: () => isHot('column') || isHot('takeoff'),
    leak: () => leak,
    pressureHPa: barometer.hPa,

    read(dtS, sample) {
      for (const { sensor, field, probe } of connected) {
        probe.read(dtS, sample[sensor])
        raw[field] = probe.rawC()
      }
      if (fitted.includes('leak')) readLeak(dtS, sample.leak)
      if (fitted.includes('pressure')) barometer.read(dtS, sample.pressure)
    },
  }
}
