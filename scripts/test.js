import { readdirSync } from 'node:fs'
import path from 'node:path'
import { filesUnder, inTemporaryFolder } from './files.js'
import { installPackages } from './install.js'
import { getChromium, getServers } from './programs.js'
import { expo, fail, node, ROOT, tool } from './run.js'
import { exportWeb } from './webExport.js'

const NOT_SOURCE = /^(\.|(node_modules|dist|android|ios|test-results)$)/

const unitTests = () =>
  readdirSync(ROOT)
    .filter(name => !NOT_SOURCE.test(name))
    .flatMap(name => filesUnder(path.join(ROOT, name)))
    .filter(file => file.endsWith('.test.js'))

const STAGES = {
  lint: args => tool('eslint/bin/eslint.js', ['--max-warnings', '0', ...args]),
  format: () => tool('prettier/bin/prettier.cjs', ['--check', '.']),
  async unit(files) {
    await getServers()
    await node(['--test', '--test-reporter', 'spec', ...(files.length > 0 ? files : unitTests())])
  },
  phone: args => tool('jest/bin/jest.js', args, { env: { NODE_ENV: 'test' } }),
  async browser(args) {
    await getChromium()
    await exportWeb()
    await tool('@playwright/test/cli.js', ['test', ...args])
  },
  bundles: () =>
    inTemporaryFolder(folder =>
      // Hermes's compiler, which also proves the syntax, ships for Linux only on x64.
      expo([
        ...['export', '--platform', 'ios', '--platform', 'android', '--output-dir', folder],
        ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
      ]),
    ),
  prebuild: () => node(['--test', '--test-reporter', 'spec', 'e2e/phone/prebuild.js']),
}

async function test([only, ...args]) {
  if (only && !Object.hasOwn(STAGES, only)) {
    throw new Error(`There is no stage "${only}". The stages are ${Object.keys(STAGES).join(', ')}.`)
  }
  await installPackages()
  for (const name of only ? [only] : Object.keys(STAGES)) {
    console.log(`\n== ${name}`)
    await STAGES[name](args)
  }
  console.log(`\n${only ? `The ${only} stage` : 'Every stage'} passed.`)
}

test(process.argv.slice(2)).catch(fail)
