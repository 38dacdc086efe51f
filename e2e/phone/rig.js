import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'

export const ID = 'A1B2C3D4E5F6'
export const CODE = '123456'

function launch(args, DATA_DIR) {
  const env = { PATH: process.env.PATH, PORT: '0', DATA_DIR }
  const child = spawn(process.execPath, [require.resolve('../../cli/main.js'), ...args], { env })
  const closed = once(child, 'close')
  let output = ''
  for (const stream of [child.stdout, child.stderr]) stream.on('data', text => (output += text))
  return {
    type: line => child.stdin.write(`${line}\n`),
    stop: () => (child.kill(), closed),
    printed: pattern =>
      new Promise((resolve, reject) => {
        const look = () => pattern.test(output) && resolve(pattern.exec(output))
        look()
        child.stdout.on('data', look)
        closed.then(() => reject(new Error(`It ended without printing ${pattern}:\n${output}`)))
      }),
  }
}

/** The real server and a stand-in, each in a process of its own. `type` gives the stand-in a terminal command. */
export async function startRig() {
  const folder = mkdtempSync(path.join(os.tmpdir(), 'distillation-phone-'))
  const server = launch(['server'], folder)
  const [, address] = await server.printed(/"url":"http:\/\/(.+?)"/)
  const standIn = launch(
    ['stand-in', '--server', `ws://${address}/ws`, '--id', ID, '--code', CODE, '--speed', '5'],
    folder,
  )
  await standIn.printed(/is online/)
  return {
    address,
    type: standIn.type,
    printed: standIn.printed,
    async stop() {
      await Promise.all([standIn.stop(), server.stop()])
      rmSync(folder, { recursive: true, force: true })
    },
  }
}
