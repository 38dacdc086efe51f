import { AxeBuilder } from '@axe-core/playwright'
import { expect, test } from './support/test.js'
import { screenOf } from './watch/screen.js'

test.use({ hasTouch: true })

async function darken(app) {
  await app.press('Dark view')
  await expect(app.shown('dark-view')).toBeVisible()
}

test('the dark view shows state, temperatures and connection, and fits any screen', async ({ app, page, standIn }) => {
  await app.pair(standIn, 'The big copper still in the shed')
  await app.startRun('Distillation')
  // Under heat, a pinned probe counts as stuck within minutes of the controller's time.
  standIn.setSpeed(1)
  standIn.pin('boiler', 78.4)
  await darken(app)
  await expect(app.shown('dark-view')).toContainText(
    /Online · The big.*heating.*Boiler °C78\.4.*Column.*Vent.*Heater \d+%/,
  )
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([])

  const misfits = () =>
    app.shown('dark-view').evaluate(view => {
      const boxes = [...view.querySelectorAll('[dir=auto]')].map(line => ({ line, box: line.getBoundingClientRect() }))
      const overlap = (a, b) =>
        a.left < b.right - 1 && b.left < a.right - 1 && a.top < b.bottom - 1 && b.top < a.bottom - 1
      return boxes
        .filter(({ line, box }, index) => {
          const cut = index > 0 && line.scrollWidth > line.clientWidth
          const outside = box.left < 0 || box.right > innerWidth || box.bottom > view.getBoundingClientRect().bottom
          return cut || outside || boxes.slice(0, index).some(other => overlap(box, other.box))
        })
        .map(({ line }) => line.textContent)
    })
  for (const [width, height] of [
    [320, 568],
    [568, 320],
    [390, 844],
    [1280, 800],
  ]) {
    await page.setViewportSize({ width, height })
    await expect.poll(misfits).toEqual([])
    await expect(app.button('Emergency stop')).toBeInViewport({ ratio: 1 })
  }
})

test('it comes after three idle minutes with the lock held, and then drifts', async ({ app, page, standIn }) => {
  const screen = await screenOf(page)
  await app.pair(standIn)
  await app.toggle('Keep screen on').click()
  await screen.expectHolds(0)
  await screen.passMinutes(10)
  await app.toggle('Keep screen on').click()
  await expect(app.shown('screen-lock')).toContainText('The screen stays on')
  await screen.passMinutes(2)
  await page.mouse.move(5, 5)
  await screen.passMinutes(2)
  await expect(app.shown('dark-view')).toBeHidden()
  await screen.passMinutes(1)

  const place = () => app.text('Touch to go back').boundingBox()
  const first = await place()
  await screen.passMinutes(1)
  await expect.poll(place).not.toEqual(first)
  await screen.expectHolds(1)
})

test('a touch ends it, and presses nothing underneath', async ({ app, page, standIn }) => {
  await app.pair(standIn)
  const under = await app.button('Settings').boundingBox()
  const address = page.url()
  await darken(app)
  await page.touchscreen.tap(under.x + 10, under.y + 10)
  await expect(app.shown('dark-view')).toBeHidden()
  await darken(app)
  expect(page.url()).toBe(address)
})

test('it works by keyboard, and Tab goes straight to Emergency stop', async ({ app, page, standIn }) => {
  await app.pair(standIn)
  for (const key of ['Escape', 'Enter', 'Space']) {
    await app.button('Dark view').press('Enter')
    await expect(app.shown('dark-view')).toBeFocused()
    await page.keyboard.press(key)
    await expect(app.shown('dark-view')).toBeHidden()
    await expect(app.button('Dark view')).toBeFocused()
  }
  await darken(app)
  await page.keyboard.press('Tab')
  await expect(app.button('Emergency stop')).toBeFocused()
})

test('Emergency stop works on the first tap', async ({ app, standIn }) => {
  await app.pair(standIn)
  await app.startRun('Distillation')
  await darken(app)
  await app.button('Emergency stop').tap()
  await expect.poll(() => standIn.status()).toMatchObject({ state: 'emergency', powerPct: 0 })
  await expect(app.shown('dark-view')).toBeHidden()
})

test('a stage change ends it', async ({ app, standIn }) => {
  await app.pair(standIn)
  await app.startRun('Distillation')
  await darken(app)
  while (standIn.status().state === 'heating') standIn.fastForward(300)
  await expect(app.shown('dark-view')).toBeHidden()
  await expect(app.shown('state')).toHaveText('collecting')
})

test("another controller's alarm ends it", async ({ app, standIn, standIns }) => {
  const other = await standIns()
  await app.pair(other, 'Mash tun')
  await app.pair(standIn)
  await darken(app)
  other.cause('leak')
  await expect(app.shown('alarm')).toContainText('Mash tun')
  await expect(app.shown('dark-view')).toBeHidden()
})

test('going offline ends it, and it does not come back over old values', async ({ app, page, standIn }) => {
  const screen = await screenOf(page)
  await app.pair(standIn)
  await darken(app)
  standIn.cause('silence')
  await expect(app.shown('dark-view')).toBeHidden({ timeout: 40000 })
  await expect(app.shown('connection')).toHaveText('Offline')
  await screen.passMinutes(10)
  await expect(app.button('Dark view')).toBeDisabled()
  await screen.expectHolds(1)
})
