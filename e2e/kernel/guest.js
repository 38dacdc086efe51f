import { execFileSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { OUTPUTS } from '../../protocol/equipment.js'
import { launch, newFolder } from '../../server/testing/processes.js'

const QEMU = 'qemu-system-aarch64'
const MACHINE = ['-M', 'virt', '-cpu', 'cortex-a53', '-m', '1024', '-accel', 'tcg', '-nodefaults', '-display', 'none']
const FORWARD = fileURLToPath(new URL('forward.js', import.meta.url))

/** Where the guest finds the relay. */
export const RELAY_ADDRESS = '10.0.2.100:8080'

/** The emulated chip's eight lines. The guest's shell works the last two: to mark a moment, and as the leak sensor. */
export const LINES = [...OUTPUTS, 'mark', 'leak']

/** QEMU's own device tree, with a header that has the Pi's pin numbers, and on it what the gpio-led overlay adds. */
function buildDeviceTree(outputs) {
  const file = path.join(newFolder(), 'machine.dtb')
  execFileSync(QEMU, [...MACHINE, '-machine', `dumpdtb=${file}`], { stdio: 'pipe' })
  const original = execFileSync('dtc', ['-q', '-I', 'dtb', '-O', 'dts', file], { encoding: 'utf8' })
  const pins = Object.entries({ ...outputs, mark: { gpio: 0, activeLow: false } })
  const led = ([name, { gpio, activeLow }]) => `
    leds@${gpio} {
      compatible = "gpio-leds";
      led { label = "${name}"; gpios = <&header ${gpio} ${Number(activeLow)}>; linux,default-trigger = "none"; };
    };`
  const source = `${original.replace('pl061@', 'chip: pinctrl-bcm2835@')}
    / {
      /delete-node/ gpio-keys;
      header: header {
        #gpio-cells = <2>;
        gpio-map = ${pins.map(([name, { gpio }]) => `<${gpio} 0 &chip ${LINES.indexOf(name)} 0>`).join()};
        gpio-map-mask = <0xff 0>;
        gpio-map-pass-thru = <0 1>;
      };
      ${pins.map(led).join('')}
    };`
  execFileSync('dtc', ['-q', '-I', 'dts', '-O', 'dtb', '-o', file], { input: source })
  return file
}

/** The times for which a line was on, from QEMU's log of its edges. One that is still on ends at Infinity. */
function readPulses(traceFile, line, activeLow) {
  const edge = new RegExp(`@([\\d.]+):pl061_set_output .* output ${line} to ([01])\n`, 'g')
  const pulses = []
  for (const [, seconds, level] of fs.readFileSync(traceFile, 'utf8').matchAll(edge)) {
    const isOn = (level === '1') !== activeLow
    if (isOn) pulses.push({ fromMs: seconds * 1000, toMs: Infinity })
    else if (pulses.length > 0) pulses.at(-1).toMs = seconds * 1000
  }
  return pulses
}

/** Boots an emulated Arm machine until the test ends. A reset ends it too. */
export function bootGuest(t, { kernel, image, outputs, relayPort }) {
  const traceFile = path.join(newFolder(), 'edges.log')
  const toRelay = `tcp:${RELAY_ADDRESS}-cmd:"${process.execPath}" "${FORWARD}" ${relayPort}`
  const qemu = launch(t, QEMU, [
    ...MACHINE,
    ...['-kernel', kernel, '-initrd', image, '-dtb', buildDeviceTree(outputs)],
    ...['-append', 'console=ttyAMA0 quiet net.ifnames=0', '-serial', 'stdio'],
    ...['-netdev', `user,id=net,restrict=on,ipv6=off,guestfwd=${toRelay}`],
    ...['-device', 'virtio-net-pci,netdev=net,romfile=', '-device', 'i6300esb', '-no-reboot'],
    ...['-trace', 'pl061_set_output', '-msg', 'timestamp=on', '-D', traceFile],
  ])
  const type = line => qemu.child.stdin.write(`${line}\n`)

  return {
    qemu,
    type,
    pulses: name => readPulses(traceFile, LINES.indexOf(name), outputs[name]?.activeLow ?? false),

    /** Runs a command as the guest's root, and gives what it printed. */
    async run(command) {
      const tag = randomUUID().slice(0, 8)
      type(`echo ${tag}"<"; ${command}; echo ">"${tag}`)
      const [, output] = await qemu.printed(new RegExp(`${tag}<(.*)>${tag}`, 's'))
      return output.trim()
    },
  }
}
