import fs from 'node:fs'
import path from 'node:path'
import { listDevices, readAttribute, RUN_SETUP, writeAttribute } from './sysfs.js'

/** The chip behind the 40-pin header: of a Pi 5, of a Pi 4, and of the earlier ones. */
const HEADER_CHIP = /pinctrl-(rp1|bcm2711|bcm2835)$/

/** The kernel numbers the header's pins from a base that differs between models and releases. */
function headerBase(gpios) {
  const chips = listDevices(gpios).filter(name => name.startsWith('gpiochip'))
  const header = chips.find(chip => HEADER_CHIP.test(readAttribute(path.join(gpios, chip, 'label'))))
  if (!header) throw new Error(`The leak sensor needs a Raspberry Pi's pins in ${gpios}. Use Raspberry Pi OS's kernel.`)
  return Number(readAttribute(path.join(gpios, header, 'base')))
}

/** Gives `isWet()`. It reads the pin afresh, which takes no waiting, and throws if it cannot. */
export function openLeakSensor(sys, { gpio, activeLow }) {
  const gpios = path.join(sys, 'class/gpio')
  const number = headerBase(gpios) + gpio
  const value = path.join(gpios, `gpio${number}`, 'value')
  const dryLevel = activeLow ? '1' : '0'
  const isWet = () => readAttribute(value) !== dryLevel

  try {
    if (!fs.existsSync(value)) writeAttribute(path.join(gpios, 'export'), number)
    isWet()
  } catch (error) {
    throw new Error(`Cannot read the leak sensor on GPIO${gpio} (${error.message}). Is that pin in use? ${RUN_SETUP}`)
  }
  return isWet
}
