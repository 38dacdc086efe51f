#!/usr/bin/env node
import { Command } from 'commander'
import { SetupError } from '../server/setupError.js'
import release from './release.js'
import server from './server.js'

const program = new Command('distillation-controller').addCommand(server).addCommand(release)

try {
  await program.parseAsync()
} catch (error) {
  if (!(error instanceof SetupError)) throw error
  program.error(error.message)
}
