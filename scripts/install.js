import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { npm, ROOT } from './run.js'

const OLDEST_NODE = [20, 19]

function packagesIn(lockFile) {
  const file = path.join(ROOT, lockFile)
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')).packages : {}
}

function checkNode() {
  const [major, minor] = process.versions.node.split('.').map(Number)
  if ((major - OLDEST_NODE[0] || minor - OLDEST_NODE[1]) < 0) {
    throw new Error(`This needs Node ${OLDEST_NODE.join('.')} or later, and this is Node ${process.versions.node}.`)
  }
}

/** Installs what the lock file lists, unless npm's own record shows that it is all there. */
export async function installPackages() {
  checkNode()
  const installed = packagesIn('node_modules/.package-lock.json')
  const isMissing = ([place, { version, optional }]) => place && !optional && installed[place]?.version !== version
  if (!Object.entries(packagesIn('package-lock.json')).some(isMissing)) return

  console.log('Installing packages.')
  const command = Object.keys(installed).length > 0 ? ['install', '--no-save'] : ['ci']
  // The app's libraries are development packages, which NODE_ENV=production would leave out. The other settings
  // override those that an outer `npm install --global` or `npm pack --dry-run` hands down.
  await npm([
    ...command,
    '--include=dev',
    '--global=false',
    '--dry-run=false',
    '--prefix',
    ROOT,
    '--no-audit',
    '--no-fund',
  ])
}
