import path from 'node:path'
import { openBarometer } from './barometer.js'
import { openLeakSensor } from './leak.js'
import { openOutputs } from './outputs.js'
import { openProbes } from './probes.js'

/**
 * The Raspberry Pi driver, which needs only the kernel's files. `hardware` is `{probes, outputs, leak, barometer}`:
 * probes' serial numbers and outputs' pins by name, where a pin is `{gpio, activeLow}`.
 *
 * A silent probe or barometer is logged and does not stop it opening, since a hot still needs its cooling water.
 */
export default async function openPi(hardware, { root = '/', log = console.error } = {}) {
  const sys = path.join(root, 'sys')
  const outputs = await openOutputs(sys, hardware.outputs)
  const isWet = hardware.leak && openLeakSensor(sys, hardware.leak)
  const probes = await openProbes(sys, hardware.probes, log)
  const barometer = hardware.barometer && (await openBarometer(sys, log))

  const fitted = [...Object.keys(hardware.probes), ...Object.keys(hardware.outputs)]
  if (isWet) fitted.push('leak')
  if (barometer) fitted.push('pressure')

  return {
    fitted,
    read: () => ({ ...probes.latest(), ...barometer?.latest(), ...(isWet && { leak: isWet() }) }),
    write: outputs.write,
    close() {
      probes.stop()
      barometer?.stop()
      outputs.write({})
    },
  }
}
