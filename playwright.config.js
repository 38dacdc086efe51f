import { defineConfig } from '@playwright/test'
import { availableParallelism } from 'node:os'
import { findChromium } from './scripts/chromium.js'

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  outputDir: process.env.RESULTS_DIR ?? 'test-results',
  fullyParallel: true,
  workers: Math.min(3, availableParallelism()),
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
