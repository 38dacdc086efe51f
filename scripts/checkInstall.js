import { mkdirSync, readdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import { inTemporaryFolder } from './files.js'
import { installPackages } from './install.js'
import { getChromium } from './programs.js'
import { fail, node, npm, ROOT } from './run.js'

const SOURCES = {
  async pack(folder) {
    await npm(['pack', '--pack-destination', folder])
    return path.join(folder, readdirSync(folder)[0])
  },
  // What is committed, which npm clones and builds.
  git: () => `git+${pathToFileURL(ROOT)}`,
}

async function check(name, folder) {
  const source = await SOURCES[name](folder)
  const project = path.join(folder, 'project')
  mkdirSync(project)
  writeFileSync(path.join(project, 'package.json'), '{}')
  await npm(['install', '--prefix', project, '--no-audit', '--no-fund', source], { cwd: project })
  await node(['--test', '--test-reporter', 'spec', 'e2e/installed.js'], { env: { INSTALLED_IN: project } })
}

async function checkAll(names) {
  const unknown = names.find(name => !Object.hasOwn(SOURCES, name))
  if (unknown) throw new Error(`There is no source "${unknown}". Name pack, git or neither.`)
  await installPackages()
  await getChromium()
  for (const name of names.length > 0 ? names : Object.keys(SOURCES)) {
    console.log(`\n== installed from ${name}`)
    await inTemporaryFolder(folder => check(name, folder))
  }
}

checkAll(process.argv.slice(2)).catch(fail)
