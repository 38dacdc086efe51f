import { intro, log, note, outro } from '@clack/prompts'
import { hasProbeBus } from '../../controller/drivers/pi/probes.js'
import { lock } from '../../controller/storage/lock.js'
import { readServerAddress } from '../../protocol/serverAddress.js'
import { SetupError } from '../../server/setupError.js'
import { newIdentity, pairingLinkLines } from '../pairing.js'
import { homeAddress } from '../serving.js'
import { checkHardware } from './checks.js'
import { CONFIG_FILE, formatConfig, parseConfig, parseServer } from './config.js'
import { nameProbes } from './probes.js'
import { confirm, select, text } from './prompts.js'
import { openSystem, PROGRAM } from './system.js'
import {
  bootLines,
  CONTROLLER_UNIT,
  portOf,
  runsOwnServer,
  SERVER_UNIT,
  systemFiles,
  updateBootConfig,
  USER,
} from './systemFiles.js'
import { askWiring } from './wiring.js'

const OWN_SERVER = 'http://127.0.0.1:8080'

/** /run is emptied at every boot. */
const RESTART_MARK = '/run/distillation-controller.restart-needed'

async function stopController(system) {
  log.warn('The controller is running. Set-up stops it, and any run with it, until set-up ends or the Pi restarts.')
  if (!(await confirm({ message: 'Stop it now?', initialValue: false }))) throw new SetupError('Nothing was changed.')
  system.run('systemctl', 'stop', CONTROLLER_UNIT)
}

async function askServer(earlier) {
  const wasHosted = Boolean(earlier) && !runsOwnServer(earlier)
  const isHosted = await select({
    message: 'Where is the server?',
    options: [
      { value: false, label: 'On this Pi', hint: 'for phones on the home network' },
      { value: true, label: 'Hosted elsewhere', hint: 'for phones anywhere' },
    ],
    initialValue: wasHosted,
  })
  const earlierAddress = isHosted === wasHosted ? earlier?.server : undefined
  if (!isHosted) return earlierAddress ?? OWN_SERVER
  const address = await text({
    message: 'What is its address?',
    placeholder: 'still.example.com',
    initialValue: earlierAddress,
    validate: (typed = '') => readServerAddress(typed).problem,
  })
  return parseServer(address)
}

async function askConfig(system, earlier) {
  const wiring = await askWiring(earlier?.hardware)
  const knownProbes = earlier?.hardware.probes ?? {}
  const sys = system.pathOf('/sys')
  const probes = hasProbeBus(sys) ? await nameProbes(sys, knownProbes) : knownProbes
  const { id, code } = earlier ?? newIdentity()
  return { server: await askServer(earlier), id, code, hardware: { ...wiring, probes } }
}

/** Lists the files that would change, and writes them once the user agrees. */
async function writeFiles(system, config) {
  const files = {
    [CONFIG_FILE]: formatConfig(config, system.read(CONFIG_FILE)),
    [system.bootConfig]: updateBootConfig(system.read(system.bootConfig), config.hardware),
    ...systemFiles(config, PROGRAM),
  }
  const changed = Object.keys(files).filter(file => files[file] !== system.read(file))
  if (changed.length === 0) return
  const changesBoot = changed.includes(system.bootConfig)

  if (changesBoot) note(bootLines(config.hardware).join('\n'), `Lines for ${system.bootConfig}`)
  note(changed.join('\n'), 'Files to write')
  if (!(await confirm({ message: 'Write them?' }))) throw new SetupError('Nothing was written.')

  if (changesBoot) system.write(RESTART_MARK, '')
  for (const file of changed) system.write(file, files[file], file === CONFIG_FILE ? { mode: 0o640 } : {})
}

function startServices(system, config) {
  system.run('systemctl', 'daemon-reload')
  if (!runsOwnServer(config) && system.isRunning(SERVER_UNIT)) system.run('systemctl', 'disable', '--now', SERVER_UNIT)
  const units = runsOwnServer(config) ? [SERVER_UNIT, CONTROLLER_UNIT] : [CONTROLLER_UNIT]
  log.step('Starting the controller.')
  system.run('systemctl', 'enable', ...units)
  system.run('systemctl', 'restart', ...units)
}

function showPairing(config) {
  if (!runsOwnServer(config)) {
    log.warn(
      "A hosted server takes a new controller only once it is allowed. On the server, with the server's settings, run:\n" +
        `distillation-controller allow ${config.id}`,
    )
  }
  outro('Set-up is done. Scan the code or open the link on your phone, and press Pair.')
  const address = (runsOwnServer(config) && homeAddress(portOf(config))) || config.server
  const lines = [`Address:       ${address}`, `Controller ID: ${config.id}`, `Pairing code:  ${config.code}`]
  console.log([...lines, ...pairingLinkLines(address, config)].join('\n'))
}

export async function runSetup(root) {
  const system = openSystem(root)
  const earlierText = system.read(CONFIG_FILE)
  const earlier = earlierText === undefined ? null : parseConfig(earlierText, system.pathOf(CONFIG_FILE))
  if (!process.stdin.isTTY) throw new SetupError('Set-up asks questions, so it needs a terminal.')

  intro('Distillation Controller set-up')
  if (system.isRunning(CONTROLLER_UNIT)) await stopController(system)
  const config = await askConfig(system, earlier)
  await writeFiles(system, config)
  system.run('systemd-sysusers')
  system.run('chgrp', USER, CONFIG_FILE)

  if (system.read(RESTART_MARK) !== undefined) {
    log.warn('The Pi takes its pins when it starts. Restart it with "sudo reboot".')
    return outro('Then run set-up again, to find the probes, test the outputs and pair.')
  }
  if (Object.keys(config.hardware.probes).length === 0) {
    throw new SetupError('The controller needs at least one probe. Connect it, and run set-up again.')
  }
  const unlock = await lock(system.pathOf(CONFIG_FILE))
  if (!unlock) throw new SetupError('A controller that was started by hand is working the pins. Stop it first.')
  await checkHardware(root, config.hardware).finally(unlock)
  startServices(system, config)
  showPairing(config)
}
