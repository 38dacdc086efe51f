import { Command } from 'commander'
import { startServer } from '../server/index.js'
import { serverSettings, SETTINGS_HELP } from './serverSettings.js'
import { lanLines, lanOption, stopOnSignal } from './serving.js'

export default new Command('server')
  .description('run the relay and the web interface, logging JSON lines')
  .addOption(lanOption())
  .addHelpText('after', SETTINGS_HELP)
  .action(async (ownOptions, command) => {
    const options = command.optsWithGlobals()
    const server = await startServer(serverSettings(options))
    stopOnSignal(server.close)
    if (options.lan) console.log(lanLines(server.port).join('\n'))
  })
