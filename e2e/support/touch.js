import { setTimeout as sleep } from 'node:timers/promises'
import { test as base } from './test.js'

const SWIPE_STEPS = 8

/** A finger that has rested this long leaves no momentum. */
const REST_MS = 150

/** The middle of a control, or a place along it, once it is in view and at rest. */
export async function placeOf(locator, along = 0.5) {
  await locator.tap({ trial: true })
  const { x, y, width, height } = await locator.boundingBox()
  return { x: x + along * width, y: y + height / 2 }
}

/** A finger on a page that has touch. Unlike a locator's `tap`, it waits for nothing and hits whatever is there. */
export async function fingerOn(page) {
  const browser = await page.context().newCDPSession(page)
  const touch = (type, ...touchPoints) => browser.send('Input.dispatchTouchEvent', { type, touchPoints })
  const tap = place => Promise.all([touch('touchStart', place), touch('touchEnd')])

  return {
    tap,
    down: place => touch('touchStart', place),
    up: () => touch('touchEnd'),

    /** The second tap keeps its time, however long the page takes over the first. */
    async doubleTap(place, gapMs = 180) {
      await Promise.all([tap(place), sleep(gapMs).then(() => tap({ x: place.x + 3, y: place.y - 2 }))])
    },

    /** How far a `flick` carries the page depends on the computer's speed, so a plain swipe rests before it lifts. */
    async swipe(from, { x = 0, y = 0, flick = false }) {
      await touch('touchStart', from)
      for (let step = 1; step <= SWIPE_STEPS; step++) {
        await touch('touchMove', { x: from.x + (x * step) / SWIPE_STEPS, y: from.y + (y * step) / SWIPE_STEPS })
      }
      if (!flick) await sleep(REST_MS)
      await touch('touchEnd')
    },
  }
}

/** A test on a device with touch, and a `finger` for its page. */
export const test = base.extend({
  hasTouch: true,
  finger: async ({ page }, use) => use(await fingerOn(page)),
})
