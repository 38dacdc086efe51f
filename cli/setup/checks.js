import { setTimeout as sleep } from 'node:timers/promises'
import { log } from '@clack/prompts'
import openPi from '../../controller/drivers/pi/index.js'
import { SetupError } from '../../server/setupError.js'
import { describeGpio } from './pins.js'
import { confirm, PART_NAMES, waitForUser } from './prompts.js'

const ON_FOR_S = 2

/** Each check gives false only if it was tried and failed. */
async function checkOutput(driver, name) {
  const mayHeat = name === 'heater' || name === 'contactor'
  const caution = mayHeat ? ' The element must be under water, or unplugged.' : ''
  const message = `Switch ${PART_NAMES[name]} on for ${ON_FOR_S} s?${caution}`
  if (!(await confirm({ message, initialValue: !mayHeat }))) return true
  for (let second = 0; second < ON_FOR_S; second++) {
    driver.write({ [name]: 1 })
    await sleep(1000)
  }
  driver.write({})
  return confirm({ message: 'Did it switch on, and is it off now?' })
}

async function checkLeakSensor(driver) {
  const isWet = () => driver.read().leak
  const waitUntilDry = () => waitForUser('The leak sensor reads wet. Dry it', () => !isWet())
  if (isWet()) return waitUntilDry()
  if (!(await confirm({ message: 'Try the leak sensor?' }))) return true
  return (await waitForUser('Touch the leak sensor with a wet cloth', isWet)) && waitUntilDry()
}

/** Offers a short test of each output and of the leak sensor, through the controller's own driver. */
export async function checkHardware(root, hardware) {
  const driver = await openPi(hardware, { root, log: log.warn }).catch(error => {
    throw new SetupError(error.message)
  })
  const failures = []
  const fail = (part, { gpio }) =>
    failures.push(`Check the wires and level of ${PART_NAMES[part]} (${describeGpio(gpio)}).`)
  try {
    const { pressure } = driver.read()
    if (pressure) log.info(`The barometer reads ${pressure.toFixed(0)} hPa.`)
    for (const [name, pin] of Object.entries(hardware.outputs)) {
      if (!(await checkOutput(driver, name))) fail(name, pin)
    }
    if (hardware.leak && !(await checkLeakSensor(driver))) fail('leak', hardware.leak)
  } finally {
    driver.close()
  }
  if (failures.length === 0) return
  throw new SetupError([...failures, 'The controller was not started. Mend that, and run set-up again.'].join('\n'))
}
