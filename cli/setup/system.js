import { spawnSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { log } from '@clack/prompts'
import writeFileAtomic from 'write-file-atomic'
import { SetupError } from '../../server/setupError.js'

/** Since Raspberry Pi OS 12, the second is only a note that points to the first. */
const BOOT_CONFIGS = ['/boot/firmware/config.txt', '/boot/config.txt']

export const PROGRAM = [process.execPath, fileURLToPath(new URL('../main.js', import.meta.url))]

function checkCanInstall() {
  if (process.getuid() !== 0) throw new SetupError('Set-up writes system files. Run it with sudo.')
  const inHome = PROGRAM.find(file => /^\/(home|root)\//.test(file))
  if (!inHome) return
  throw new SetupError(
    `A service cannot run ${inHome} from a home folder. ` +
      'Install Node with apt, and this program with "sudo npm install -g".',
  )
}

/** The Pi that is being set up: this machine, or else a folder tree, for which no command is run. */
export function openSystem(root) {
  const isLive = path.resolve(root) === '/'
  const pathOf = file => path.join(root, file)
  const read = file => (fs.existsSync(pathOf(file)) ? fs.readFileSync(pathOf(file), 'utf8') : undefined)

  const bootConfig = BOOT_CONFIGS.find(file => fs.existsSync(pathOf(file)))
  if (!bootConfig) {
    throw new SetupError(
      `Set-up is for Raspberry Pi OS, and there is no ${pathOf(BOOT_CONFIGS[0])} here. ` +
        'For other hardware, see "distillation-controller controller --help".',
    )
  }
  if (isLive) checkCanInstall()

  function write(file, text, options) {
    try {
      fs.mkdirSync(path.dirname(pathOf(file)), { recursive: true })
      writeFileAtomic.sync(pathOf(file), text, options)
    } catch (error) {
      throw new SetupError(`Cannot write ${pathOf(file)} (${error.message}). Mend that, and run set-up again.`)
    }
  }

  function run(command, ...args) {
    const line = [command, ...args].join(' ')
    if (!isLive) return log.message(`Not run, because of --root: ${line}`, { spacing: 0 })
    const { status, stderr, error } = spawnSync(command, args, { encoding: 'utf8' })
    if (status !== 0) throw new SetupError(`"${line}" failed: ${error?.message ?? stderr.trim()}`)
  }

  /** Also true for a unit that is about to be restarted. */
  function isRunning(unit) {
    return isLive && /^activ/.test(spawnSync('systemctl', ['is-active', unit], { encoding: 'utf8' }).stdout)
  }

  return { bootConfig, pathOf, read, write, run, isRunning }
}
