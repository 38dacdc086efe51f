/** Where each free GPIO is on the 40-pin header. */
// prettier-ignore
const HEADER_PINS = {
  2: 3, 3: 5, 4: 7, 5: 29, 6: 31, 7: 26, 8: 24, 9: 21, 10: 19, 11: 23, 12: 32, 13: 33, 14: 8,
  15: 10, 16: 36, 17: 11, 18: 12, 19: 35, 20: 38, 21: 40, 22: 15, 23: 16, 24: 18, 25: 22, 26: 37, 27: 13,
}

export const GPIOS = Object.keys(HEADER_PINS).map(Number)

/** As in the wiring diagram of docs/hardware.md. */
export const USUAL_GPIOS = {
  oneWire: 4,
  heater: 17,
  valveA: 27,
  valveB: 22,
  cooling: 23,
  contactor: 24,
  buzzer: 18,
  leak: 25,
}

export const BAROMETER_GPIOS = [2, 3]
export const BAROMETER_ADDRESSES = ['0x76', '0x77']

const LAST_PULLED_UP = 8

/** From power-on until the firmware has read its file, the first pins are pulled high and the rest low. */
export const isOnAtBoot = ({ gpio, activeLow }) => (activeLow ? gpio > LAST_PULLED_UP : gpio <= LAST_PULLED_UP)

export const describeGpio = gpio => `GPIO${gpio}, header pin ${HEADER_PINS[gpio]}`
