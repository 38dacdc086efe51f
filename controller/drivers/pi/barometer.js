import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { startSampler } from './sampler.js'
import { listDevices } from './sysfs.js'

const TIMING = { everyMs: 10000, maxAgeMs: 35000 }
const HPA_PER_KPA = 10

/** What a BMP280 can measure. */
const RANGE_HPA = { min: 300, max: 1100 }

/** Samples `pressure`, in hPa, from whichever Industrial I/O device measures it. */
export async function openBarometer(sys, log) {
  const devices = path.join(sys, 'bus/iio/devices')

  async function measure(record) {
    for (const device of listDevices(devices)) {
      const kPa = await readFile(path.join(devices, device, 'in_pressure_input'), 'utf8').then(Number, () => NaN)
      const hPa = kPa * HPA_PER_KPA
      if (hPa >= RANGE_HPA.min && hPa <= RANGE_HPA.max) return record('pressure', hPa)
    }
  }

  const sampler = await startSampler(measure, TIMING)
  if (!sampler.latest().pressure) {
    log('The barometer does not answer. Check its four wires and its address, 0x76 or 0x77, then restart the Pi.')
  }
  return sampler
}
