import { expect, test } from './support/test.js'

test('a screen whose code has been fetched opens without a spinner, the first time too', async ({ app, standIn }) => {
  const graphCode = app.page.waitForResponse(/dataParts/)
  await app.pair(standIn)
  await (await graphCode).finished()
  await app.startRun('Distillation')
  await app.page.evaluate(() => {
    window.spinners = new Set()
    new MutationObserver(() =>
      document.querySelectorAll('[aria-label^=Loading]').forEach(({ ariaLabel }) => window.spinners.add(ariaLabel)),
    ).observe(document, { subtree: true, childList: true })
  })

  const words = { Manual: 'Calibrate valve', Settings: 'Heating element power', Data: 'Run time, hours:minutes' }
  for (const [screen, shown] of Object.entries(words)) {
    await app.press(screen)
    await expect(app.text(shown).first()).toBeVisible()
    await app.press('Back')
  }
  expect(await app.page.evaluate(() => [...window.spinners])).toEqual([])
})
