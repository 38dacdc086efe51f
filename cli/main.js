#!/usr/bin/env node
import fs from 'node:fs'
import { Command } from 'commander'
import { SetupError } from '../server/setupError.js'
import controller from './controller.js'
import { runDemo } from './demo.js'
import { allow, release } from './operator.js'
import server from './server.js'
import { SETTINGS_HELP } from './serverSettings.js'
import { lanOption } from './serving.js'
import setup from './setup/index.js'
import standIn from './standIn.js'

const { version } = JSON.parse(fs.readFileSync(new URL('../package.json', import.meta.url), 'utf8'))

const program = new Command('distillation-controller')
  .description('With no command, runs the server and one sped-up stand-in, and prints the address, ID and code.')
  .version(version)
  .addOption(lanOption())
  .addCommand(server)
  .addCommand(setup)
  .addCommand(controller)
  .addCommand(standIn)
  .addCommand(allow)
  .addCommand(release)
  .helpCommand(true)
  .showHelpAfterError('Add --help to see the commands.')
  .addHelpText('after', SETTINGS_HELP)
  .action(runDemo)

try {
  await program.parseAsync()
} catch (error) {
  if (!(error instanceof SetupError)) throw error
  console.error(error.message)
  process.exit(1)
}
