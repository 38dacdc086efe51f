import { spawn } from 'node:child_process'
import fs from 'node:fs'
import { problemOf } from '../controller/hardware.js'

const STDOUT = 1
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP', 'SIGQUIT']
const CLOSE_WITHIN_MS = 5000
const WATCHDOG_EVERY_MS = 5000

let printed = Promise.resolve()
let lastLine

/** Prints in the background, since `console.log` would stop the controller when a pipe is full or a disk is slow. */
export function log(line) {
  if (line === lastLine) return
  lastLine = line
  printed = printed.then(() => new Promise(resolve => fs.write(STDOUT, `${line}\n`, resolve)))
}

/** However the process comes to end, the outputs go off first, and the state is saved. */
export function closeOnExit(controller) {
  async function exit(code) {
    setTimeout(() => process.exit(1), CLOSE_WITHIN_MS)
    await controller.close().catch(error => log(`The driver failed as it closed: ${problemOf(error)}.`))
    await printed
    process.exit(code)
  }

  let exiting
  for (const signal of STOP_SIGNALS) process.on(signal, () => (exiting ??= exit(0)))

  // Most likely from a driver's own timer, after which its samples cannot be trusted. The alarm outlasts the restart.
  process.on('uncaughtException', error => {
    if (exiting) return
    try {
      controller.fail(problemOf(error))
    } finally {
      log(error?.stack ?? problemOf(error))
      exiting = exit(1)
    }
  })
}

/** Under systemd's watchdog, gives the function that tells it that the controller's clock runs. */
export function watchdogFeeder() {
  if (!process.env.WATCHDOG_USEC) return undefined
  // Node cannot send on systemd's kind of socket, and starting a program each time would hold up a stop.
  const script = 'while read -r _; do systemd-notify READY=1 WATCHDOG=1; done'
  const { stdin } = spawn('sh', ['-c', script], { stdio: ['pipe', 'ignore', 'inherit'] })
  // systemd ends the shell along with the controller, and otherwise notices the silence by itself.
  stdin.on('error', () => {})
  let fedAtMs = -Infinity

  return () => {
    if (performance.now() - fedAtMs < WATCHDOG_EVERY_MS) return
    fedAtMs = performance.now()
    stdin.write('\n')
  }
}
