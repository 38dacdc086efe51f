import { pathToFileURL } from 'node:url'
import { Command } from 'commander'
import { startController } from '../controller/index.js'
import { codeOption, idOption, serverOption, speedOption } from './controllerOptions.js'
import { dataDir } from './dataDir.js'
import { stopOnSignal } from './serving.js'

export default new Command('controller')
  .description('run the controller on a still or mash tun')
  .addOption(serverOption().makeOptionMandatory())
  .addOption(idOption().makeOptionMandatory())
  .addOption(codeOption().makeOptionMandatory())
  .requiredOption('--driver <file>', 'an ES module that works your own hardware')
  .addOption(speedOption())
  .action(async (options, command) => {
    const fail = error => command.error(error.message)
    const { default: openDriver } = await import(pathToFileURL(options.driver))
    const driver = await openDriver()
    if (options.speed && !driver.advance) {
      await driver.close()
      command.error('--speed is only for a simulation, and this driver has no advance().')
    }
    const controller = await startController({ ...options, driver, dataDir: dataDir(), log: console.log }).catch(fail)
    stopOnSignal(controller.close)
    await controller.connected.catch(fail)
    console.log(`Controller ${options.id} is online.`)
  })
