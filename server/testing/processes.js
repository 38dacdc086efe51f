import assert from 'node:assert/strict'
import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import net from 'node:net'
import os from 'node:os'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { startServer } from '../index.js'
import { eventually } from './client.js'

const COMMAND = fileURLToPath(new URL('../../cli/main.js', import.meta.url))
const SETTINGS = ['HOST', 'DATA_DIR', 'REDIS_URL', 'SERVER_SECRET', 'TRUST_PROXY', 'NEW_CONTROLLERS', 'LOG_LEVEL']

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'distillation-test-'))
process.on('exit', () => fs.rmSync(scratch, { recursive: true, force: true }))

export const newFolder = () => fs.mkdtempSync(path.join(scratch, 'folder-'))

/** Test options that skip when a program is missing. In CI the test runs anyway, and fails. */
export const needing = program => ({
  skip: !process.env.CI && spawnSync(program, ['--help']).error ? `${program} is not on the PATH` : false,
})

export async function freePort() {
  const server = net.createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address()
  await once(server.close(), 'close')
  return port
}

/** The server in this process, until the test ends. */
export async function serve(t, settings) {
  const server = await startServer({ port: 0, dataDir: newFolder(), logLevel: 'silent', ...settings })
  t.after(server.close)
  return server
}

/** A program that is killed when the test ends. `exited` gives its exit code. */
export function launch(t, program, args, env) {
  const child = spawn(program, args, { env: { ...process.env, ...env } })
  const exited = once(child, 'close').then(([code]) => code)
  const run = {
    child,
    exited,
    output: '',
    kill(signal = 'SIGKILL') {
      child.kill(signal)
      return exited
    },
    async printed(pattern) {
      await Promise.race([eventually(() => pattern.test(run.output) || child.stdout.closed), exited])
      return pattern.exec(run.output) ?? Promise.reject(new Error(`No ${pattern} in:\n${run.output}`))
    },
  }
  for (const stream of [child.stdout, child.stderr]) stream.on('data', text => (run.output += text))
  t.after(() => run.kill())
  return run
}

/**
 * The `distillation-controller` command, with none of the settings of whoever runs the tests. `wrapper` is a
 * command that runs it, such as `prlimit` and its options.
 */
export function cli(t, args, env, wrapper = []) {
  const unset = Object.fromEntries(SETTINGS.map(name => [name, '']))
  const [program, ...rest] = [...wrapper, process.execPath, COMMAND, ...args]
  return launch(t, program, rest, { ...unset, PORT: '0', DATA_DIR: newFolder(), ...env })
}

/** What the command prints as it fails, which must be a message and not a stack. */
export async function failure(t, args, env, wrapper) {
  const run = cli(t, args, env, wrapper)
  await eventually(() => run.child.stdout.closed || run.output.includes('Listening'))
  assert.doesNotMatch(run.output, /Listening/)
  assert.equal(await run.exited, 1)
  assert.doesNotMatch(run.output, /\n\s+at /)
  return run.output
}

export async function relayProcess(t, env, wrapper) {
  const run = cli(t, ['server'], env, wrapper)
  const [, url, port] = await run.printed(/"url":"(.+?:(\d+))"/)
  return Object.assign(run, { url, port })
}

/** A Redis that `start` brings back on the same port: with its data if `durable`, else empty. */
export async function startRedis(t, { durable = true } = {}) {
  const port = await freePort()
  const args = ['--bind', '127.0.0.1', '--port', port, '--dir', newFolder(), '--save', '']
  if (durable) args.push('--appendonly', 'yes', '--appendfsync', 'always')
  const redis = {
    url: `redis://127.0.0.1:${port}`,
    async start() {
      redis.process = launch(t, 'redis-server', args)
      await redis.process.printed(/Ready to accept connections/)
    },
  }
  await redis.start()
  return redis
}
