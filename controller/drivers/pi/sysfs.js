import fs from 'node:fs'

export const RUN_SETUP = 'Run "sudo distillation-controller setup", then restart the Pi.'

export const readAttribute = file => fs.readFileSync(file, 'utf8').trim()

/** Never creates the file, so that a missing one is reported as missing. */
export const WRITE_EXISTING = { flag: fs.constants.O_WRONLY | fs.constants.O_TRUNC }

export const writeAttribute = (file, value) => fs.writeFileSync(file, `${value}\n`, WRITE_EXISTING)

/** The kernel makes a bus's folder only once its driver is loaded. */
export const listDevices = folder => (fs.existsSync(folder) ? fs.readdirSync(folder) : [])
