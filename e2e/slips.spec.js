import { commandsSentBy } from './support/observe.js'
import { runTo, runUntil } from './support/stages.js'
import { expect } from './support/test.js'
import { placeOf, test } from './support/touch.js'

// Slips of a wet hand, made with real touch events.

const namesOf = commands => commands.map(({ name }) => name)

test('a scroll that starts on the heater slider scrolls, and a tap or a drag along it sets the power', async ({
  app,
  page,
  finger,
  standIn,
}) => {
  const sent = commandsSentBy(page)
  const slider = page.getByRole('slider')
  async function scrollFromSlider() {
    // As low as it goes, so that the page has room to scroll.
    await slider.evaluate(element => element.scrollIntoView({ block: 'end' }))
    const from = await placeOf(slider, 0.81)
    const { y } = await slider.boundingBox()
    await finger.swipe(from, { x: 12, y: -120 })
    await expect.poll(async () => (await slider.boundingBox()).y).toBeLessThan(y - 50)
    await expect(app.shown('pending')).toHaveCount(0)
  }

  await app.pair(standIn)
  await app.tap('Manual')
  await scrollFromSlider()
  expect(sent).toEqual([])
  await app.toggle('PID').tap()
  await expect(app.toggle('PID')).toBeChecked()
  await scrollFromSlider()
  expect(namesOf(sent)).toEqual(['set_pid'])

  await finger.tap(await placeOf(slider, 0.5))
  await expect(app.shown('power')).toHaveText('50%')
  await finger.swipe(await placeOf(slider, 0.5), { x: -170 })
  await expect(app.shown('power')).toHaveText('0%')
})

test('a double tap is one action, whatever comes to lie under the finger', async ({ app, page, finger, standIn }) => {
  const sent = commandsSentBy(page)
  await app.pair(standIn)
  await app.startRun('Rectification')

  for (const gapMs of [150, 250]) {
    const stopRun = await placeOf(app.button('Stop run'))
    await app.tap('Dark view')
    await placeOf(app.shown('dark-view'))
    await finger.doubleTap(stopRun, gapMs)
    await expect(app.shown('dark-view')).toBeHidden()
    await expect(page.getByRole('dialog')).toBeHidden()
  }

  await finger.doubleTap(await placeOf(app.button('Stop run')), 50)
  await expect(page.getByRole('dialog')).toContainText('Stop this run?')
  await app.tap('Cancel')
  await finger.doubleTap(await placeOf(app.button('Next stage')))
  await finger.doubleTap(await placeOf(app.button('Skip')))
  await expect(app.shown('state')).toHaveText('stabilising')
  await expect(page.getByRole('dialog')).toBeHidden()
  expect(namesOf(sent)).toEqual(['start_run', 'next_stage'])

  // The guard is up, since a tap has just opened a sheet.
  const emergencyStop = await placeOf(app.button('Emergency stop'))
  await finger.tap(await placeOf(app.button('Change power')))
  await finger.tap(emergencyStop)
  await app.tap('Reset alarm')
  await app.tap('Start run')
  await placeOf(app.button('Start'))
  await finger.doubleTap(emergencyStop)
  await finger.doubleTap(await placeOf(app.button('Reset alarm')), 250)
  await expect(app.shown('alarm')).toBeHidden()
  await placeOf(app.button('Start'))
  expect(standIn.status().state).toBe('idle')
  expect(namesOf(sent).filter(name => name === 'start_run')).toHaveLength(1)
})

test('a double click on Pair spends one try, and a double tap on Remove still asks', async ({
  app,
  page,
  finger,
  standIn,
}) => {
  let tries = 0
  page.on('websocket', socket => socket.on('framesent', ({ payload }) => (tries += JSON.parse(payload).op === 'pair')))
  await page.goto('/')
  await app.tap('Add controller')
  await app.fill({ Name: 'Shed', 'Controller ID': standIn.id, 'Pairing code': '000000' })
  await app.button('Pair').dblclick({ delay: 40 })
  await expect(app.text('Wrong pairing code')).toBeVisible()
  await app.fill({ 'Pairing code': standIn.code })
  await app.tap('Pair')
  await expect(app.shown('state')).toHaveText('idle')
  expect(tries).toBe(2)

  await app.tap('Back')
  await app.tap('Menu for Shed')
  await finger.doubleTap(await placeOf(app.button('Remove')), 50)
  await app.tap('Cancel')
  await expect(app.button('Menu for Shed')).toBeVisible()
})

test('five taps on +10 make 50, though a warning comes and the run starts under them', async ({
  app,
  finger,
  standIn,
}) => {
  await app.pair(standIn)
  await app.tap('Manual')
  const up = await placeOf(app.button('Up 10 ml/h'))
  await finger.tap(up)
  await expect(app.shown('rate-warning')).toHaveText('Not flowing: no valve is open')
  for (let tap = 0; tap < 4; tap++) await finger.tap(up)
  await expect(app.shown('rate')).toHaveText('50 ml/h')
  expect(await placeOf(app.button('Up 10 ml/h'))).toEqual(up)
})

test('Emergency stop under an alarm stops the controller that the alarm names', async ({ app, standIn, standIns }) => {
  const tun = await standIns()
  await app.pair(tun, 'Mash tun')
  await app.pair(standIn)
  await app.startRun('Distillation')
  const sent = commandsSentBy(app.page)
  await app.page.reload()
  await expect(app.shown('connection')).toHaveText('Online')
  tun.cause('leak')
  await expect(app.shown('alarm')).toContainText('Mash tun')
  await app.tap('Emergency stop')
  await expect.poll(() => namesOf(sent)).toContain('emergency_stop')
  await app.tap('Silence')
  expect(standIn.status().state).toBe('heating')
})

test('a sheet names its stage and ends with it, and so does a power set there', async ({ app, page, standIn }) => {
  const dialog = page.getByRole('dialog')
  await app.pair(standIn)
  await app.startRun('Rectification')
  await runTo('heads', { app, standIn })
  const { powerPct } = standIn.status()
  await app.tap('Change power')
  await expect(dialog).toHaveAccessibleName('Heater power for the heads')
  await app.tap('Up 10 %')
  await expect(app.shown('power')).toHaveText(`${powerPct + 10}%`)
  await app.tap('Close')

  await app.tap('Change rate')
  await expect(dialog).toHaveAccessibleName('Rate for the heads')
  await app.fill({ 'Take-off rate': 90 })
  await runTo('body', { app, standIn })
  await expect(dialog).toBeHidden()
  await expect(app.shown('power')).toHaveText(`${powerPct}%`)
  expect(standIn.status().rateMlH).toBe(standIn.status().run.program.bodyRateMlH)

  await app.tap('Change rate')
  await app.tap('Emergency stop')
  await app.tap('Reset alarm')
  await app.startRun('Rectification')
  await runTo('heads', { app, standIn })
  await expect(dialog).toBeHidden()

  await app.tap('Manual')
  await app.fill({ 'Take-off rate': 90 })
  runUntil(standIn, ({ state }) => state === 'body')
  await expect(app.field('Take-off rate')).toHaveValue('900')
})

test('Manual and Calibration reopen on what is in force, or was last used', async ({ app, standIn }) => {
  await app.pair(standIn)
  await app.tap('Manual')
  await app.radio('Boiler').tap()
  await app.toggle('Take-off valve').tap()
  await expect(app.toggle('Take-off valve')).toBeChecked()
  await app.toggle('Take-off valve').tap()
  await expect(app.toggle('Take-off valve')).not.toBeChecked()
  await app.page.reload()
  for (const name of ['Boiler', 'Take-off']) await expect(app.radio(name)).toBeChecked()
  await app.tap('Calibrate valve')
  await expect(app.text('cylinder under valve B')).toBeVisible()
})

test('a valve test leaves the rate alone, and a doubtful calibration is asked about', async ({
  app,
  page,
  standIn,
}) => {
  const dialog = page.getByRole('dialog')
  await app.pair(standIn)
  await app.boilManually(standIn)
  standIn.setSpeed(1)
  await app.fill({ 'Take-off rate': 150 })
  await app.tap('Set rate')
  for (let tap = 0; tap < 5; tap++) await app.tap('Down 10 %')
  await expect(app.shown('power')).toHaveText('20%')
  await app.tap('Calibrate valve')
  await app.tap('Open for one minute')
  await expect(dialog).toContainText(/needs about \d+% heater power or more.*At 20% it may measure too little/)
  await app.tap('Open anyway')
  await expect(app.text(/Fully open, .* left/)).toBeVisible()

  await app.tap('Back')
  await app.tap('Down 10 ml/h')
  await expect(app.shown('rate')).toHaveText('140 ml/h')
  await app.tap('Calibrate valve')
  standIn.fastForward(60)
  await app.fill({ 'Measured volume': 8 })
  await app.tap('Save')
  await expect(dialog).toContainText('8 ml in a minute is 480 ml/h, and about 100 ml was expected.')
  await app.tap('Cancel')
  expect(standIn.status().settings.valveFlowMlH).toBe(6000)
})
