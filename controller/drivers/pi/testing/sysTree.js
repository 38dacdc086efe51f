import fs from 'node:fs'
import path from 'node:path'

export const HARDWARE = {
  oneWire: { gpio: 4 },
  probes: { boiler: '28-00000000000b', column: '28-00000000000a', vent: '28-00000000000c' },
  outputs: {
    heater: { gpio: 17, activeLow: false },
    valveA: { gpio: 27, activeLow: false },
    valveB: { gpio: 22, activeLow: false },
    cooling: { gpio: 23, activeLow: false },
  },
  leak: { gpio: 25, activeLow: true },
  barometer: undefined,
}

/** `w1_slave` as the kernel writes it. */
export const probeText = (hex, verdict = 'YES') => `${hex} : crc=${hex.slice(-2)} ${verdict}\n${hex} t=0\n`

/** Plain files under `root` in place of a Pi's /sys. Each method adds one part. */
export function sysTree(root) {
  const pathOf = file => path.join(root, 'sys', file)

  function write(file, content) {
    fs.mkdirSync(path.dirname(pathOf(file)), { recursive: true })
    fs.writeFileSync(pathOf(file), content)
  }

  return {
    pathOf,
    write,
    read: file => fs.readFileSync(pathOf(file), 'utf8'),
    addBus: () => write('bus/w1/devices/w1_bus_master1/therm_bulk_read', '0\n'),
    setProbe(serial, celsius) {
      const bytes = Buffer.from('00004b467fff1010aa', 'hex')
      bytes.writeInt16LE(Math.round(celsius * 16))
      write(`bus/w1/devices/${serial}/w1_slave`, probeText(bytes.toString('hex').match(/../g).join(' ')))
    },
    addOutput(name, { gpio, activeLow }) {
      write(`class/leds/${name}/trigger`, '[none] timer pattern\n')
      write(`class/leds/${name}/repeat`, '-1\n')
      write(`class/leds/${name}/pattern`, '')
      write(`class/leds/${name}/brightness`, '')
      const cells = Buffer.alloc(12)
      cells.writeUInt32BE(gpio, 4)
      cells.writeUInt32BE(Number(activeLow), 8)
      write(`class/leds/${name}/device/of_node/led/gpios`, cells)
    },
    setInput(gpio, level) {
      write('class/gpio/gpiochip512/label', 'gpio-brcmstb@107d508500\n')
      write('class/gpio/gpiochip571/label', 'pinctrl-rp1\n')
      write('class/gpio/gpiochip571/base', '571\n')
      write(`class/gpio/gpio${571 + gpio}/value`, `${level}\n`)
    },
  }
}

/** A Pi that has booted with `HARDWARE`, cold and dry. */
export function wiredSysTree(root) {
  const sys = sysTree(root)
  sys.addBus()
  for (const serial of Object.values(HARDWARE.probes)) sys.setProbe(serial, 20)
  for (const [name, pin] of Object.entries(HARDWARE.outputs)) sys.addOutput(name, pin)
  sys.setInput(HARDWARE.leak.gpio, 1)
  return sys
}
