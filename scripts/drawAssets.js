import { writeFileSync } from 'node:fs'
import path from 'node:path'
import { chromium } from '@playwright/test'
import { PICTURES } from './assets/pictures.js'
import { TONES } from './assets/tones.js'
import { findChromium } from './chromium.js'
import { ROOT } from './run.js'

for (const [name, bytes] of Object.entries(TONES)) writeFileSync(path.join(ROOT, 'assets', name), bytes)

const browser = await chromium.launch({ executablePath: findChromium() })
const page = await browser.newPage()
for (const [file, { size, svg }] of Object.entries(PICTURES)) {
  await page.setViewportSize({ width: size, height: size })
  await page.setContent(`<body style="margin:0">${svg}</body>`)
  await page.screenshot({ path: path.join(ROOT, file), omitBackground: true })
}
await browser.close()
