import { readFile } from 'node:fs/promises'
import { POT_STILL, runTo, runUntil } from './support/stages.js'
import { expect } from './support/test.js'
import { test } from './support/touch.js'

// Changing one's mind mid-run, and making the cuts, by touch.

test('a rectification is edited, held, interrupted, resumed and finished by hand into six jars', async ({
  app,
  page,
  standIn,
}, testInfo) => {
  test.slow()
  const run = () => standIn.status().run
  const picture = name => page.screenshot({ path: testInfo.outputPath(`${name}.png`) })
  const fillTo = ml => runUntil(standIn, ({ run }) => run.jars.find(({ number }) => number === run.jar).ml >= ml)
  async function nextJar(choose) {
    const closing = run().jar
    await app.tap('Next jar')
    await expect(page.getByRole('dialog')).toHaveAccessibleName(`Close jar ${closing}`)
    await choose?.()
    await picture(`jar ${closing}`)
    await app.tap('Start the next jar')
    await expect(app.shown('volume-meter')).toContainText(`Jar ${closing + 1}`)
  }

  await app.pair(standIn)
  await app.startRun('Rectification')
  const { id } = run()

  await test.step('the heads still smell, so take 100 ml more', async () => {
    await runTo('heads', { app, standIn })
    fillTo(200)
    await app.tap('Edit program')
    await expect(app.field('Heads volume')).toHaveValue('300')
    await app.fill({ 'Heads volume': 400 })
    await app.field('Heads volume').press('Enter')
    await expect(app.shown('volume-meter')).toContainText('of 400 ml')
    await runTo('body', { app, standIn })
    await expect(app.shown('cause')).toHaveText('400 ml of heads were taken.')
  })

  await test.step('hold, swap the jar, take the reference afresh and go on', async () => {
    fillTo(500)
    await app.tap('Hold take-off')
    await expect(app.shown('rate-warning')).toHaveText('Not flowing: on hold')
    const { body } = run().collectedMl
    standIn.fastForward(600)
    expect(run().collectedMl.body).toBe(body)
    await picture('held')
    await nextJar(() => app.fill({ Note: '=Sweet, clean' }))
    await app.tap('Take the reference afresh')
    await app.tap('Take it afresh')
    await expect(app.shown('column-drift')).toHaveText(/^.?0\.0\d °C$/)
    await app.tap('Go on')
    await expect(app.shown('rate-warning')).toBeHidden()
  })

  await test.step('after a power cut it resumes on the user’s word, and settles first', async () => {
    fillTo(600)
    standIn.cause('power')
    standIn.fastForward(900)
    standIn.clear('power')
    await expect(app.shown('cause')).toContainText('power cut')
    await expect(app.shown('power')).toHaveText('0%')
    await picture('interrupted')
    const { body } = run().collectedMl
    expect(body).toBeGreaterThan(1000)
    await app.tap('Resume run')
    await app.tap('Resume')
    await expect(app.shown('state')).toHaveText('heating')
    await runTo('stabilising', { app, standIn })
    expect(run().collectedMl.body).toBe(body)
    await runTo('body', { app, standIn })
  })

  await test.step('take over with the heat on, and stop at a full jar', async () => {
    runUntil(standIn, ({ flowMlH }) => flowMlH > 0)
    const { powerPct } = standIn.status()
    await app.tap('Take over')
    await app.tap('Take over now')
    await expect(app.shown('state')).toHaveText('manual')
    await expect(app.toggle('Take-off valve')).toBeChecked()
    expect(standIn.status()).toMatchObject({ powerPct, run: { id } })

    await app.tap('Jar size')
    await app.fill({ 'Jar size': '1 l' })
    await app.tap('Set size')
    await expect(app.button('Jar size')).toContainText('1.00 l')
    runUntil(standIn, ({ run }) => run.waitingFor)
    await expect(app.shown('wait')).toContainText('The jar is full')
    expect(standIn.status().flowMlH).toBe(0)
    await picture('full')
    await app.tap('Continue')
    await expect(app.shown('volume-meter')).toContainText('Jar 4')
    await app.tap('Jar size')
    await app.tap('No limit')
    await expect(page.getByRole('dialog')).toBeHidden()
  })

  await test.step('the valve shuts on drift, and the rest is named tails', async () => {
    fillTo(800)
    await nextJar()
    await app.tap('Shut on drift')
    await app.fill({ Delta: '0,5' })
    await app.tap('Set limits')
    await expect(app.shown('column-drift-meter')).toContainText('0.50')
    runUntil(standIn, ({ cutoff }) => cutoff.tripped)
    await expect(app.shown('warning').filter({ hasText: 'The valve shut on drift' })).toBeInViewport()
    await expect(app.toggle('Take-off valve')).not.toBeChecked()
    await picture('drifted')
    await nextJar(() => page.getByRole('radiogroup', { name: 'The next jar is for' }).getByLabel('Tails').tap())
    await app.tap('Shut on drift')
    await app.tap('Turn off')
    await app.toggle('Take-off valve').tap()
    await expect(app.toggle('Take-off valve')).toBeChecked()
    fillTo(300)
    await app.stopRun()
    await expect(app.shown('state')).toHaveText('stopped')
    await expect(app.shown('state')).toBeInViewport()
  })

  await test.step('the six jars can be renamed, and are in the export with the note', async () => {
    await picture('ended')
    await app.tap('Jar 5')
    await app.radio('Tails').tap()
    await expect(app.radio('Tails')).toBeChecked()
    await picture('jar')
    await app.tap('OK')
    await page.reload()
    await expect(app.shown('jars').getByRole('button')).toHaveText([
      /^Jar 6Tails/,
      /^Jar 5Tails/,
      /^Jar 4Body/,
      /^Jar 3Body.*1\.00 l$/,
      /^Jar 2Body.*=Sweet, clean/s,
      /^Jar 1Heads.*400 ml$/,
    ])
    expect(JSON.stringify(standIn.status())).not.toContain('Sweet')
    await app.tap('Data')
    const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Export CSV')])
    expect(await readFile(await download.path(), 'utf8')).toContain('Sweet, clean')
  })
})

test('a valve that shut on drift reopens when the column is back, and every device agrees', async ({
  app,
  apps,
  standIn,
}) => {
  const other = await apps()
  await other.pair(standIn)
  await app.pair(standIn)
  await app.boilManually(standIn)
  await app.fill({ 'Take-off rate': 600 })
  await app.tap('Set rate')
  await app.toggle('Take-off valve').tap()
  await app.tap('Pin as reference')
  await app.tap('Shut on drift')
  await app.toggle('Reopen when the column is back').tap()
  await app.tap('Set limits')
  await expect(other.button('Shut on drift')).toContainText('At a drift of 0.30 °C; reopens')

  const { referenceC } = standIn.status().run
  standIn.pin('column', referenceC + 0.5)
  await expect(other.shown('warning')).toContainText('It reopens when the column is back.')
  await expect(other.toggle('Take-off valve')).not.toBeChecked()
  standIn.pin('column', referenceC)
  runUntil(standIn, ({ valves }) => valves.takeoff)
  await expect(other.toggle('Take-off valve')).toBeChecked()
  await expect(other.shown('warning')).toBeHidden()
})

test('a pot still tells of a temperature, warns ahead of a full jar and then cuts the heat', async ({
  app,
  standIns,
}) => {
  const standIn = await standIns({ still: POT_STILL })
  const warning = text => app.shown('warning').filter({ hasText: text })
  await app.pair(standIn)
  await app.startRun('Distillation')
  await app.tap('Tell me when')
  await app.fill({ Temperature: 60 })
  await app.tap('Tell me')
  await app.tap('Jar size')
  await app.fill({ 'Jar size': 2000 })
  await app.tap('Set size')
  await expect(app.button('Jar size')).toContainText('2.00 l')

  await runTo('collecting', { app, standIn })
  for (const title of ['Boiler probe passed 60.0 °C', 'Open the cooling water']) {
    await app.tap(`Dismiss: ${title}`)
    await expect(warning(title)).toBeHidden()
  }
  standIn.setSpeed(1)
  runUntil(standIn, ({ conditions }) => conditions.length > 0)
  await expect(warning('The jar is nearly full')).toBeInViewport()
  runUntil(standIn, ({ run }) => run.waitingFor)
  await expect(app.shown('wait')).toContainText('the heater is off')
  await expect(app.shown('power')).toHaveText('0%')
  await app.tap('Continue')
  await expect(app.shown('power')).toHaveText('100%')
})

test('a mash waits to have its grain added and lifted', async ({ app, standIn }) => {
  await app.pair(standIn)
  for (const name of ['Start run', 'Mashing']) await app.tap(name)
  for (const wait of ['Wait before it starts', 'Wait after it ends']) {
    await app.tap('Menu for pause 1')
    await app.tap(wait)
  }
  await app.tap('Start')
  await expect(app.shown('mode')).toHaveText('Mashing')

  for (const title of ['Ready for pause 1', 'Pause 1 is over']) {
    runUntil(standIn, ({ run }) => run.waitingFor)
    standIn.fastForward(600)
    await expect(app.shown('wait')).toContainText(new RegExp(`${title}.*held at 65.0 °C`))
    await app.tap('Continue')
    await expect(app.shown('wait')).toBeHidden()
  }
  await expect(app.shown('state')).toHaveText('chilling')
  await expect(app.shown('next-step')).toContainText('Ends when the mash is down to 22.0 °C.')
})
