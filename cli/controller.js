import { readFileSync, statSync } from 'node:fs'
import { Command, Option } from 'commander'
import { loadDriver } from '../controller/drivers/load.js'
import openPi from '../controller/drivers/pi/index.js'
import { COLUMNS_EXAMPLE } from '../controller/drivers/replay/columns.js'
import { createReplay } from '../controller/drivers/replay/index.js'
import { readRecording } from '../controller/drivers/replay/recording.js'
import { startController } from '../controller/index.js'
import { lock } from '../controller/storage/lock.js'
import { SetupError } from '../server/setupError.js'
import { codeOption, idOption, serverOption, speedOption } from './controllerOptions.js'
import { closeOnExit, log, watchdogFeeder } from './controllerProcess.js'
import { dataDir } from './dataDir.js'
import { CONFIG_FILE, readConfig } from './setup/config.js'

const LINK_FLAGS = ['server', 'id', 'code']
const MAX_RECORDING_MB = 50

function onPi({ config: file }) {
  const { hardware, ...link } = readConfig(file)

  async function openDriver() {
    // A copy started by hand has another data folder than the service, but the same pins.
    if (!(await lock(file))) throw new Error(`Another copy is already working the hardware of ${file}. Stop it first.`)
    return openPi(hardware, { log })
  }

  return { ...link, openDriver }
}

function onRecording({ replay: file, columns }) {
  try {
    if (statSync(file).size > MAX_RECORDING_MB * 1e6) throw new Error(`it is larger than ${MAX_RECORDING_MB} MB`)
    const recording = readRecording(readFileSync(file, 'utf8'), columns)
    const { driver, play } = createReplay(recording, () => log('The recording has ended.'))
    const minutes = (recording.rows.at(-1).atS / 60).toFixed(1)
    log(`${file} holds ${minutes} min of ${recording.inputs.join(', ')}. It plays from its beginning in each run.`)
    return { openDriver: () => driver, onRunStart: play }
  } catch (error) {
    throw new SetupError(`${file} cannot be replayed: ${error.message}.`)
  }
}

/** The driver, and the server, ID and code where the flags do not give them. */
function setUpFrom(flags) {
  if (flags.columns && !flags.replay) throw new SetupError('--columns goes with --replay.')
  if (!flags.driver && !flags.replay) return onPi(flags)

  const missing = LINK_FLAGS.filter(name => !flags[name]).map(name => `--${name}`)
  const isSetUp = statSync(flags.config, { throwIfNoEntry: false })
  if (missing.length > 0 && !isSetUp) throw new SetupError(`Give ${missing.join(', ')}: there is no ${flags.config}.`)
  return {
    ...(missing.length > 0 && readConfig(flags.config)),
    ...(flags.replay ? onRecording(flags) : { openDriver: () => loadDriver(flags.driver) }),
  }
}

async function run(flags) {
  const options = { ...setUpFrom(flags), ...flags, dataDir: dataDir(), onTick: watchdogFeeder(), log }
  const controller = await startController(options).catch(error => Promise.reject(new SetupError(error.message)))
  closeOnExit(controller)
  // One that the server turns away has logged why, and runs on.
  const isOnline = await controller.connected.then(
    () => true,
    () => false,
  )
  if (isOnline) log(`Controller ${options.id} is online.`)
}

export default new Command('controller')
  .description('run a still or mash tun: on a Raspberry Pi, on your own driver, or on a recorded run')
  .option('--config <file>', 'the file that "setup" wrote; the other options win over it', CONFIG_FILE)
  .addOption(serverOption())
  .addOption(idOption())
  .addOption(codeOption())
  .option('--driver <file>', 'an ES module that works your own hardware')
  .addOption(new Option('--replay <file>', "take the probes' readings from a recorded run").conflicts('driver'))
  .option('--columns <list>', `the columns of a recording that is not the app's export, such as ${COLUMNS_EXAMPLE}`)
  .addOption(speedOption())
  .addHelpText('after', '\nIts key, settings and log are kept under DATA_DIR. --speed is for a simulation or a replay.')
  .action(run)
