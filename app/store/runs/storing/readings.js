import { correctedTemperatures, SENSORS } from '../../../../protocol/equipment.js'
import { LONGEST_ENERGY_INTERVAL_S, STATUS_EVERY_S } from '../../../../protocol/timing.js'
import { pack, quantise, unpack } from './packing.js'

/** A reading's fields, and the steps that each has to a unit. */
export const PER_UNIT = {
  atS: 10,
  ...Object.fromEntries(SENSORS.map(sensor => [sensor, 100])),
  powerPct: 1,
  rateMlH: 10,
  leak: 1,
  heaterPowerW: 1,
}
const FIELDS = Object.keys(PER_UNIT)
const STEPS = Object.values(PER_UNIT)

/** Readings this close are one reading, seen by two tabs or both live and in the log. */
const SAME_WITHIN_S = STATUS_EVERY_S / 2

const byTime = (a, b) => a.atS - b.atS

function fromRow(row) {
  const reading = {}
  FIELDS.forEach((field, column) => (reading[field] = row[column]))
  return reading
}

/** Offsets and wattage are fixed into the reading, so that changing them later rewrites nothing. */
export function readingOf(atS, raw, { offsets, heaterPowerW }) {
  const values = { ...raw, ...correctedTemperatures(raw, offsets), atS, heaterPowerW }
  return fromRow(FIELDS.map(field => quantise(values[field] ?? null, PER_UNIT[field])))
}

export function packReadings(readings) {
  const rows = readings.map(reading => FIELDS.map(field => reading[field]))
  return pack(rows, STEPS)
}

/** The readings of these chunks, in order; a missing chunk has none. */
export async function readChunks(tx, keys, numbers) {
  const chunks = await tx.getMany(numbers.map(keys.chunk))
  return chunks.flatMap(text => unpack(text ?? '', STEPS)).map(fromRow)
}

/**
 * Adds those of `fresh` that are not there yet. A run's `closing` reading goes in however near the one before it is, and
 * one that `showsEnd` (it came with the ending status) takes the place of another from the same instant.
 */
export function mergeReadings(stored, fresh) {
  const merged = []
  let next = 0
  for (const reading of [...fresh].sort(byTime)) {
    while (stored[next]?.atS <= reading.atS) merged.push(stored[next++])
    const isSame = neighbour => Math.abs(neighbour?.atS - reading.atS) <= (reading.closing ? 0 : SAME_WITHIN_S)
    if (reading.showsEnd && isSame(merged.at(-1))) merged.pop()
    if (!isSame(merged.at(-1)) && !isSame(stored[next])) merged.push(reading)
  }
  return merged.concat(stored.slice(next))
}

/** Watts × percent × tenths of a second is a whole number of millijoules, so sums agree in whatever order they are made. */
export function intervalMilliJ(earlier, later) {
  const tenths = Math.round((later.atS - earlier.atS) * 10)
  return tenths > LONGEST_ENERGY_INTERVAL_S * 10 ? 0 : earlier.heaterPowerW * (earlier.powerPct ?? 0) * tenths
}

export const energyMilliJ = readings =>
  readings.slice(1).reduce((sum, reading, index) => sum + intervalMilliJ(readings[index], reading), 0)

export const toKWh = milliJ => milliJ / 3.6e9

/** Picks one status in every 5 s. It keeps to a beat, so that a late status does not cost the early one after it. */
export function createSampler() {
  let dueS = -Infinity
  let lastS = -Infinity
  return function isDue(atS) {
    if (lastS - atS > LONGEST_ENERGY_INTERVAL_S) dueS = lastS = -Infinity
    if (atS < dueS - SAME_WITHIN_S || atS - lastS <= SAME_WITHIN_S) return false
    dueS = (atS - dueS > SAME_WITHIN_S ? atS : dueS) + STATUS_EVERY_S
    lastS = atS
    return true
  }
}
