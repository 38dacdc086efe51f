import { expect } from '@playwright/test'

const WAIT = { timeout: 45000 }

// The scripts below run in the page.

/** The control of this name, once a tap on its middle would reach it. */
function usableControl(name) {
  const named = [...document.querySelectorAll(`[aria-label="${name}"]:is(button, input):not([aria-disabled=true])`)]
  return named.find(control => {
    control.scrollIntoView({ block: 'nearest' })
    const { x, y, width, height } = control.getBoundingClientRect()
    return control.contains(document.elementFromPoint(x + width / 2, y + height / 2))
  })
}

const shownText = selector =>
  [...document.querySelectorAll(selector)].find(part => part.getClientRects().length > 0)?.innerText ?? null

/** The app in one of `BROWSERS`, worked by the names that a user sees. */
export function appIn(browser) {
  const press = name => expect(() => browser.click(usableControl, name), `Pressing ${name}`).toPass(WAIT)
  const poll = (script, ...args) => expect.poll(() => browser.evaluate(script, ...args), WAIT)

  return {
    press,
    poll,
    shown: testId => poll(shownText, `[data-testid=${testId}]`),
    page: () => poll(shownText, 'body'),

    async fill(values) {
      for (const [name, text] of Object.entries(values)) {
        await press(name)
        await browser.type(text)
      }
    },
  }
}
