import { log } from '@clack/prompts'
import { findProbes, openProbes } from '../../controller/drivers/pi/probes.js'
import { SENSORS } from '../../protocol/equipment.js'
import { confirm, PART_NAMES, select, selectParts, titleOf, waitForUser } from './prompts.js'

/** A hand warms a probe by this much more than its neighbours within seconds. A warming room does not. */
const WARMED_BY_C = 1.5

/** Gives a function that takes readings by serial number, and names the one probe that has been warmed, if any. */
export function createWarmthDetector(serials) {
  const probes = serials.map(serial => ({ serial, lowestC: Infinity, riseC: 0 }))
  return readings => {
    for (const probe of probes.filter(({ serial }) => serial in readings)) {
      probe.lowestC = Math.min(probe.lowestC, readings[probe.serial])
      probe.riseC = readings[probe.serial] - probe.lowestC
    }
    const [most, next] = probes.toSorted((a, b) => b.riseC - a.riseC)
    return most.riseC - next.riseC >= WARMED_BY_C ? most.serial : null
  }
}

function describe(serial, sampler) {
  const celsius = sampler.latest()[serial]
  return `${serial}, ${celsius === undefined ? 'no reading' : `${celsius.toFixed(1)} °C`}`
}

async function identify(name, unnamed, sampler) {
  if (unnamed.length === 1) return unnamed[0]
  const findWarmed = createWarmthDetector(unnamed)
  const warmed = await waitForUser(`Warm ${PART_NAMES[name]} in your hand`, () => findWarmed(sampler.latest()))
  if (warmed) return warmed
  const probes = unnamed.map(serial => ({ value: serial, label: describe(serial, sampler) }))
  const options = [{ value: null, label: 'Warm it again' }, ...probes]
  return (await select({ message: `Which is ${PART_NAMES[name]}?`, options })) ?? identify(name, unnamed, sampler)
}

async function askNames(count) {
  const names = await selectParts('Where do the probes go?', SENSORS, SENSORS.slice(0, count))
  if (names.length > 0 && names.length <= count) return SENSORS.filter(name => names.includes(name))
  log.warn(`Choose a place for at least one probe, and for no more than the ${count} found.`)
  return askNames(count)
}

async function waitForProbes(sys) {
  while (findProbes(sys).length === 0) {
    log.warn('No probe answers. Check the three wires and the 4.7 kΩ resistor. A new probe takes 10 s to appear.')
    if (!(await confirm({ message: 'Look again?' }))) break
  }
  return findProbes(sys)
}

/** Finds the probes and has the user name them. Gives their serial numbers by name. */
export async function nameProbes(sys, earlier) {
  const found = await waitForProbes(sys)
  if (found.length === 0) return earlier
  const sampler = await openProbes(sys, Object.fromEntries(found.map(serial => [serial, serial])), log.warn)
  const line = (name, serial) => `${titleOf(name)}: ${describe(serial, sampler)}`
  try {
    log.info(found.length === 1 ? 'Found 1 probe.' : `Found ${found.length} probes.`)
    const known = Object.entries(earlier)
    if (known.length > 0) {
      log.message(known.map(([name, serial]) => line(name, serial)))
      const sameProbes = known.length === found.length && known.every(([, serial]) => found.includes(serial))
      if (await confirm({ message: 'Keep these names?', initialValue: sameProbes })) return earlier
    }

    const named = {}
    for (const name of await askNames(found.length)) {
      const unnamed = found.filter(serial => !Object.values(named).includes(serial))
      named[name] = await identify(name, unnamed, sampler)
      log.success(line(name, named[name]))
    }
    return named
  } finally {
    sampler.stop()
  }
}
