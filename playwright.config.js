import { defineConfig } from '@playwright/test'
import { findChromium } from './scripts/chromium.js'

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  outputDir: process.env.RESULTS_DIR ?? 'test-results',
  fullyParallel: true,
  // Much of a test is waiting out the protocol's real times, so even two cores serve three.
  workers: 3,
  // One that passes only on its second try is listed as flaky.
  retries: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120000,
  expect: { timeout: 20000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
})
