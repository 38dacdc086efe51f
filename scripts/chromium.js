import { existsSync } from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable']

/** A program's full path, or undefined if it is not on PATH. */
export const findOnPath = name =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .map(folder => path.join(folder, name))
    .find(existsSync)

function playwrightsOwn() {
  // Required late, since the test script loads this file before anything is installed.
  const file = createRequire(import.meta.url)('@playwright/test').chromium.executablePath()
  return existsSync(file) ? file : undefined
}

/** The browser for tests: CHROME_PATH, then one on PATH, then Playwright's own. Undefined if there is none. */
export const findChromium = () => process.env.CHROME_PATH || NAMES.map(findOnPath).find(Boolean) || playwrightsOwn()
