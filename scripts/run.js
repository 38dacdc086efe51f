import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

export const ROOT = path.dirname(path.dirname(fileURLToPath(import.meta.url)))

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP']

/** Runs a program on this terminal, passes stop signals on to it, and rejects unless it succeeds. */
export async function run(command, args, { env, ...options } = {}) {
  const child = spawn(command, args, { cwd: ROOT, stdio: 'inherit', env: { ...process.env, ...env }, ...options })
  child.stdout?.pipe(process.stdout)
  const passOn = signal => child.kill(signal)
  for (const signal of STOP_SIGNALS) process.on(signal, passOn)
  try {
    const [code, signal] = await once(child, 'exit')
    if (code !== 0) throw new Error(`${[command, ...args].join(' ')} ended with ${signal ?? `exit code ${code}`}`)
  } finally {
    for (const signal of STOP_SIGNALS) process.off(signal, passOn)
  }
}

export const node = (args, options) => run(process.execPath, args, options)

/** The npm that is running this script. */
export function npm(args, options) {
  const cli = process.env.npm_execpath
  return cli?.endsWith('npm-cli.js') ? node([cli, ...args], options) : run('npm', args, options)
}

/** Runs an installed tool by its file under node_modules, which needs no shell on any system. */
export const tool = (file, args, options) => node([path.join(ROOT, 'node_modules', file), ...args], options)

export const expo = (args, { env, ...options } = {}) =>
  tool('expo/bin/cli', args, { env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env }, ...options })

/** Ends a script with its error's message in place of a stack trace. */
export function fail(error) {
  console.error(error.message)
  process.exitCode = 1
}
