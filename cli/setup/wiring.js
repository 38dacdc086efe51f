import { note } from '@clack/prompts'
import { OUTPUTS } from '../../protocol/equipment.js'
import { BAROMETER_ADDRESSES, BAROMETER_GPIOS, describeGpio, GPIOS, isOnAtBoot, USUAL_GPIOS } from './pins.js'
import { confirm, PART_NAMES, select, selectParts, titleOf } from './prompts.js'

const PARTS = [...OUTPUTS, 'leak', 'barometer']
const USUAL_PARTS = ['heater', 'valveA', 'valveB', 'cooling', 'leak']

const byPart = ({ oneWire, outputs, leak, barometer }) => ({ oneWire, ...outputs, leak, barometer })

function describe(part, setting) {
  if (part === 'barometer') return `address ${setting}`
  if (part === 'oneWire') return describeGpio(setting.gpio)
  return `${describeGpio(setting.gpio)}, ${part === 'leak' ? 'wet' : 'on'} when ${setting.activeLow ? 'low' : 'high'}`
}

function showWiring(wiring) {
  const fitted = Object.entries(byPart(wiring)).filter(([, setting]) => setting)
  note(fitted.map(([part, setting]) => titleOf(part).padEnd(21) + describe(part, setting)).join('\n'), 'Wiring')
}

function askActiveLow(part, earlierPin) {
  const isLeak = part === 'leak'
  return select({
    message: isLeak
      ? 'Which level does the leak sensor give when wet?'
      : `Which level switches ${PART_NAMES[part]} on?`,
    options: [
      { value: false, label: 'High', hint: isLeak ? undefined : 'solid-state relays and MOSFET boards' },
      { value: true, label: 'Low', hint: isLeak ? 'most modules, or a switch to ground' : 'many relay boards' },
    ],
    initialValue: earlierPin?.activeLow ?? isLeak,
  })
}

function askGpio(part, { activeLow, taken, earlierPin }) {
  const switchesAtBoot = gpio => OUTPUTS.includes(part) && isOnAtBoot({ gpio, activeLow })
  const free = GPIOS.filter(gpio => !taken.includes(gpio))
  const quiet = free.filter(gpio => !switchesAtBoot(gpio))
  const offered = part === 'heater' ? quiet : free
  const usual = quiet.includes(USUAL_GPIOS[part]) ? USUAL_GPIOS[part] : quiet.at(-1)
  return select({
    message: `Which pin is ${PART_NAMES[part]} on?`,
    options: offered.map(gpio => ({
      value: gpio,
      label: describeGpio(gpio),
      hint: switchesAtBoot(gpio) ? 'may switch on while the Pi starts' : undefined,
    })),
    initialValue: offered.includes(earlierPin?.gpio) ? earlierPin.gpio : usual,
    maxItems: 7,
  })
}

/** Asks what is connected and where. Gives the configuration's `hardware`, all but its probes. */
export async function askWiring(earlier) {
  if (earlier) {
    showWiring(earlier)
    if (await confirm({ message: 'Is it still wired like this?' })) return earlier
  }
  const before = byPart(earlier ?? {})
  const ticked = earlier ? PARTS.filter(part => before[part]) : USUAL_PARTS
  const fitted = await selectParts('What is connected, besides the probes?', PARTS, ticked)

  const taken = []
  let barometer
  if (fitted.includes('barometer')) {
    const options = BAROMETER_ADDRESSES.map(value => ({ value }))
    barometer = await select({ message: 'Which address has the barometer?', options, initialValue: before.barometer })
    taken.push(...BAROMETER_GPIOS)
  }

  const oneWire = { gpio: await askGpio('oneWire', { taken, earlierPin: before.oneWire }) }
  taken.push(oneWire.gpio)

  const pins = {}
  for (const part of [...OUTPUTS, 'leak'].filter(name => fitted.includes(name))) {
    const activeLow = await askActiveLow(part, before[part])
    pins[part] = { gpio: await askGpio(part, { activeLow, taken, earlierPin: before[part] }), activeLow }
    taken.push(pins[part].gpio)
  }
  const { leak, ...outputs } = pins
  return { oneWire, outputs, leak, barometer }
}
