import { runUntil } from './support/stages.js'
import { expect } from './support/test.js'
import { test } from './support/touch.js'
import { screenOf } from './watch/screen.js'

// The screen says what is so.

async function expectInDarkView(app, words) {
  await app.tap('Dark view')
  await expect(app.shown('dark-view')).toContainText(words)
  await app.shown('dark-view').tap()
}

test('PID shows its probe, target and power together, and is unknown out of contact', async ({
  app,
  standIn,
  wire,
}) => {
  await app.pair(standIn, undefined, wire.url)
  await app.tap('Manual')
  await app.fill({ 'Target temperature': 67 })
  await expect(app.text('Not set yet')).toBeVisible()
  await app.tap('Set target')
  await expect(app.shown('toast')).toHaveText('Switch PID on to hold the mash at 67.0 °C.')
  await expect(app.text('Not set yet')).toBeHidden()
  await app.toggle('PID').tap()
  await app.tap('Back')
  await expect(app.shown('next-step')).toHaveText('PID holds the mash at 67.0 °C.')
  await expect(app.shown('equipment-tun')).toHaveText(/^Mash\d\d\.\d °CTarget67.0 °CHeater\d+%$/)
  await expectInDarkView(app, /Mash °C\d.*PID: mash at 67.0 °C.*Heater \d+%/)

  await app.tap('Manual')
  await app.radio('Boiler').tap()
  await app.tap('Back')
  await expect(app.shown('next-step')).toHaveText(/^PID holds the boiler at 67.0 °C: now \d\d\.\d °C, heater \d+%\.$/)
  await app.tap('Manual')
  wire.cut()
  await expect(app.toggle('PID')).toContainText('Unknown')
})

test('PID is unknown after a reload, with a controller that does not report it', async ({ app, standIns }) => {
  await app.pair(await standIns({ coreOnly: true }))
  await app.tap('Manual')
  await app.toggle('PID').tap()
  await expect(app.toggle('PID')).toBeChecked()
  await app.page.reload()
  await expect(app.toggle('PID')).toBeEnabled()
  await expect(app.toggle('PID')).toContainText('Unknown')
})

for (const coreOnly of [false, true]) {
  const controller = coreOnly ? 'a core-only controller' : 'a full controller'
  test(`every warning shows on the Dashboard and in the dark view, with ${controller}`, async ({
    app,
    page,
    standIns,
  }) => {
    const screen = await screenOf(page)
    const standIn = await standIns({ coreOnly })
    await app.pair(standIn)
    await app.boilManually(standIn)
    standIn.setSpeed(1)
    await app.tap('Back')
    await app.toggle('Cooling water').tap()
    await app.tap('Shut it anyway')
    await screen.refuse(true)
    await screen.drop()
    await expect(app.shown('warning')).toContainText('The cooling water is shut')
    for (const testId of ['warning', 'lock-warning']) await expect(app.shown(testId)).toBeInViewport({ ratio: 1 })
    await expectInDarkView(app, /The cooling water is shut.*The screen is not kept on/)
  })
}

test('a rate that the heat cannot supply is warned of, and only what it makes is counted', async ({ app, standIn }) => {
  await app.pair(standIn)
  await app.boilManually(standIn)
  await app.fill({ 'Take-off rate': 1200 })
  await app.tap('Set rate')
  await expect(app.shown('rate-meter')).toHaveText('Rate set1200 ml/hNot flowing: no valve is open')
  for (let tap = 0; tap < 5; tap++) await app.tap('Down 10 %')
  await expect(app.shown('power')).toHaveText('20%')
  standIn.fastForward(5 * 60)
  await app.tap('Take, then shut')
  await expect(app.shown('measured')).toBeVisible()
  standIn.fastForward(15 * 60)
  await expect(app.shown('warning')).toContainText('The heat cannot supply this rate')
  await expect(app.toggle('Heads valve')).toBeChecked()
  expect(Math.abs(standIn.status().measured.takenMl - standIn.still.jars().A.ml)).toBeLessThan(50)
})

test('the dark view has the volume, the drift and the time left', async ({ app, standIn }) => {
  await app.pair(standIn)
  await app.startRun('Rectification')
  runUntil(standIn, ({ run }) => run.collectedMl.heads > 100)
  await expect(app.shown('state')).toHaveText('heads')
  await expectInDarkView(app, /Heads\s*1\d\d ml.*\d+ min left/)
  runUntil(standIn, ({ run }) => run.collectedMl.body > 100)
  await expect(app.shown('state')).toHaveText('body')
  await expectInDarkView(app, /Body\s*\d+ ml.*Drift\s*.?0\.\d\d °C of 0\.30 °C/)
})

test('the water that runs on is explained, and shutting it after Done starts no run', async ({ app, standIn }) => {
  await app.pair(standIn)
  await app.boilManually(standIn)
  standIn.setSpeed(1)
  await app.tap('Back')
  await app.stopRun()
  await expect(app.shown('water')).toContainText(/runs on for .* to condense the last vapour/)
  await app.tap('Done')
  await expect(app.shown('state')).toHaveText('idle')
  await app.tap('Shut now')
  await app.tap('Shut it anyway')
  await expect(app.shown('valve-cooling')).toHaveText('Shut')
  expect(standIn.status()).toMatchObject({ state: 'idle', run: null })
})

test('a rate’s unit is chosen without letter keys, and Enter sets it', async ({ app, standIn }) => {
  await app.pair(standIn)
  await app.tap('Manual')
  for (const unit of ['ml/h', 'l/h']) await app.tap(`Unit: ${unit}`)
  await app.fill({ 'Take-off rate': '12,5' })
  await app.field('Take-off rate').press('Enter')
  await expect(app.shown('rate')).toHaveText('750 ml/h')
})
