import { readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { PROBE_RANGE } from '../../../protocol/equipment.js'
import { startSampler } from './sampler.js'
import { listDevices, RUN_SETUP, WRITE_EXISTING } from './sysfs.js'

const MASTER = 'w1_bus_master1'

/** A value outlasts two failed reads, which are common, and no more. */
const TIMING = { everyMs: 1000, maxAgeMs: 3200 }

const POWER_ON = { celsius: 85, byte6: 0x0c }

const devicesIn = sys => path.join(sys, 'bus/w1/devices')

export const hasProbeBus = sys => listDevices(devicesIn(sys)).includes(MASTER)

/** The serial numbers of the DS18B20s. An empty or noisy bus also lists devices that are not there, as `00-…`. */
export const findProbes = sys => listDevices(devicesIn(sys)).filter(name => name.startsWith('28-'))

/** °C from the text of `w1_slave`, or null if the probe did not measure. */
export function parseProbe(text) {
  const [, hex] = /^((?:[0-9a-f]{2} ){9}): crc=[0-9a-f]{2} YES/.exec(text) ?? []
  if (!hex) return null
  const bytes = Buffer.from(hex.replaceAll(' ', ''), 'hex')
  // A data line that is stuck low reads as zeros, and those pass the checksum.
  if (bytes.every(byte => byte === 0)) return null
  const celsius = bytes.readInt16LE(0) / 16
  if (celsius === POWER_ON.celsius && bytes[6] === POWER_ON.byte6) return null
  return celsius >= PROBE_RANGE.min && celsius <= PROBE_RANGE.max ? celsius : null
}

/** Samples the probes whose serial numbers are given by name. Every call that waits for the bus is asynchronous. */
export async function openProbes(sys, serials, log) {
  if (!hasProbeBus(sys)) throw new Error(`The 1-Wire bus for the probes is not switched on. ${RUN_SETUP}`)
  const file = (device, name) => path.join(devicesIn(sys), device, name)

  async function measure(record) {
    let previousMs = performance.now()
    // Converts all at once, but only with the newline. If it fails, each read converts for itself, which is slower.
    await writeFile(file(MASTER, 'therm_bulk_read'), 'trigger\n', WRITE_EXISTING).catch(() => {})
    for (const [name, serial] of Object.entries(serials)) {
      const celsius = await readFile(file(serial, 'w1_slave'), 'utf8').then(parseProbe, () => null)
      // If the process was held up since the conversion, the rest of these values are old.
      if (performance.now() - previousMs > TIMING.maxAgeMs) continue
      previousMs = performance.now()
      if (celsius !== null) record(name, celsius)
    }
  }

  // A conversion that an earlier process never read would be given now, however old.
  await measure(() => {})
  const sampler = await startSampler(measure, TIMING)

  const found = findProbes(sys)
  for (const [name, serial] of Object.entries(serials)) {
    if (found.includes(serial)) continue
    log(
      `The ${name} probe, ${serial}, is not on the bus. Check its three wires and the 4.7 kΩ resistor. ` +
        'If it was replaced, name the new one with "sudo distillation-controller setup".',
    )
  }
  return sampler
}
