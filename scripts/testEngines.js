import { findOnPath } from './chromium.js'
import { installPackages } from './install.js'
import { fail, run } from './run.js'
import { exportWeb } from './webExport.js'

const PACKAGE_OF = { 'firefox-esr': 'firefox-esr', WebKitWebDriver: 'webkit2gtk-driver', 'xvfb-run': 'xvfb xauth' }

async function testEngines(args) {
  const missing = Object.entries(PACKAGE_OF).flatMap(([program, name]) => (findOnPath(program) ? [] : name))
  if (missing.length > 0) throw new Error(`Install these Debian packages first: ${missing.join(' ')}`)
  await installPackages()
  await exportWeb()
  // WebKit's browser cannot run without a display.
  const test = [process.execPath, '--test', '--test-reporter', 'spec', ...args, 'e2e/engines/run.js']
  await run('xvfb-run', ['--auto-servernum', ...test])
}

testEngines(process.argv.slice(2)).catch(fail)
