import { fieldOf, PROBE_RANGE, SENSORS, VAPOUR_C } from '../../protocol/equipment.js'

/** A DS18B20 that has just been reset reads this. So may a boiler, but a boiler does not jump there. */
const POWER_ON_C = 85
const JUMP_C = 5

/** One garbled reading must not end a ten-hour run, so the last good one stands in for this long. */
const LOST_AFTER_S = 3

/** Judges the driver's samples. `raw` is for the status, and `tempC` (with its offset, null once lost) is for the rules. */
export function createProbes(settings) {
  const raw = {}
  const lastGoodC = {}
  const missingS = {}
  let leak = false

  function isPlausible(sensor, valueC) {
    if (!Number.isFinite(valueC)) return false
    if (valueC === POWER_ON_C) return Math.abs(valueC - lastGoodC[sensor]) <= JUMP_C
    return valueC >= PROBE_RANGE.min && valueC <= PROBE_RANGE.max
  }

  function tempC(sensor) {
    const known = sensor in lastGoodC && missingS[sensor] < LOST_AFTER_S
    return known ? lastGoodC[sensor] + settings().offsets[sensor] : null
  }

  return {
    raw,
    tempC,
    rawC: sensor => raw[fieldOf(sensor)],
    leak: () => leak,
    columnIsHot: () => (tempC('column') ?? tempC('takeoff')) >= VAPOUR_C,

    read(dtS, sample) {
      leak = Boolean(sample.leak)
      for (const sensor of SENSORS) {
        const valueC = sample[sensor]
        const good = isPlausible(sensor, valueC)
        raw[fieldOf(sensor)] = good ? valueC : null
        missingS[sensor] = good ? 0 : (missingS[sensor] ?? 0) + dtS
        if (good) lastGoodC[sensor] = valueC
      }
    },
  }
}
