import { socketUrl } from '../../server/testing/client.js'
import { cli, relayProcess } from '../../server/testing/processes.js'
import { CODE, ID } from '../../server/testing/samples.js'
import { startWire } from './wire.js'

/** Starts the product's own command. Everything ends with the `scope`, which has the `after` of a Node test. */
export function processesUntil(scope, WEB_DIR) {
  return {
    scope,
    server: env => relayProcess(scope, { WEB_DIR, ...env }),

    /** `type` gives it a terminal command, and `status()` asks it what it is really doing. */
    async standIn(server, ...flags) {
      const run = cli(scope, ['stand-in', '--server', socketUrl(server.url), '--id', ID, '--code', CODE, ...flags])
      const type = line => run.child.stdin.write(`${line}\n`)
      await run.printed(/is online/)

      async function status() {
        run.output = ''
        type('status')
        const [json] = await run.printed(/^\{.*\}$/m)
        return JSON.parse(json)
      }

      return { id: ID, code: CODE, type, status, output: () => run.output }
    },

    async wire(server) {
      const wire = await startWire(server.url)
      scope.after(wire.close)
      return wire
    },
  }
}
