import { expect, test } from './support/test.js'

test('a start whose answer is lost is not confirmed, and is corrected when the status tells', async ({
  app,
  standIn,
}) => {
  await app.pair(standIn)
  await app.press('Start run')
  await expect(app.button('Start')).toBeEnabled()
  standIn.cause('silence')
  await app.press('Start')
  await expect(app.shown('toast')).toHaveText('Starting the run was not confirmed: the controller did not answer.')
  expect(standIn.status().state).toBe('heating')
  standIn.clear('silence')
  await expect(app.shown('toast')).toHaveText('Starting the run worked: only the answer was lost.')
})

test('reopened in silence, the app shows the last values as old, and what it had not had confirmed', async ({
  app,
  standIn,
}) => {
  await app.pair(standIn)
  await app.startRun('Distillation')
  standIn.cause('silence')
  await app.stopRun()
  await expect.poll(() => standIn.status().state).toBe('stopped')
  await app.page.reload()
  await expect(app.shown('announcement')).toContainText('stopping the run was not confirmed')
  await expect(app.shown('mode')).toHaveText('Distillation')
  await expect(app.shown('power')).toHaveText('100%')
  await expect(app.shown('offline')).toContainText(/These values are \d+ s old/)

  standIn.clear('silence')
  await expect(app.shown('state')).toHaveText('stopped')
  await expect(app.text('was not confirmed')).toHaveCount(0)
})

test('a failed Stop run stays on screen until the run has ended', async ({ app, standIn }) => {
  await app.pair(standIn)
  await app.startRun('Distillation')
  standIn.cause('ignore')
  await app.stopRun()
  await expect(app.shown('toast')).toContainText('Stopping the run failed')
  await expect(app.shown('toast')).toHaveCount(0)
  await expect(app.text('stopping the run failed')).toBeInViewport()
  standIn.clear('ignore')
  await app.stopRun()
  await expect(app.shown('state')).toHaveText('stopped')
  await expect(app.text('stopping the run failed')).toHaveCount(0)
})
