import { expect } from '@playwright/test'

/** The app on a page, worked by the names that a user sees. */
export function appOn(page) {
  const named = role => name => page.getByRole(role, { name, exact: true })
  const button = named('button')
  const field = named('textbox')
  const press = name => button(name).click()

  async function fill(values) {
    for (const [name, value] of Object.entries(values)) await field(name).fill(String(value))
  }

  async function submitPairing({ id, code }, name = 'Shed still') {
    await press('Add controller')
    await fill({ Name: name, 'Controller ID': id, 'Pairing code': code })
    await press('Pair')
  }

  return {
    page,
    button,
    field,
    toggle: named('switch'),
    radio: named('radio'),
    shown: testId => page.getByTestId(testId),
    text: text => page.getByText(text),
    press,
    /** Needs a page with touch. */
    tap: name => button(name).tap(),
    fill,
    submitPairing,

    /** From a fresh load of the list to the Dashboard. */
    async pair(controller, name, address = '/') {
      await page.goto(address)
      await submitPairing(controller, name)
      await expect(page.getByTestId('connection')).toHaveText('Online')
      await expect(page).not.toHaveURL(/\/add$/)
    },

    /** From the Dashboard to a manual run with vapour in the column. */
    async boilManually(standIn) {
      await press('Manual')
      await expect(button('Up 10 %')).toBeEnabled()
      await named('switch')('Cooling water').click()
      for (let tap = 0; tap < 7; tap++) await press('Up 10 %')
      await expect(page.getByTestId('power')).toHaveText('70%')
      standIn.fastForward(90 * 60)
      await expect(page.getByTestId('temp-column')).toHaveText(/^78/)
    },

    /** From the Dashboard and back to it. `mode` is its button's name. */
    async startRun(mode, values = {}) {
      await press('Start run')
      await press(mode)
      await fill(values)
      await press('Start')
      await expect(page.getByTestId('mode')).toHaveText(mode)
      // The address follows the screen a moment later.
      await expect(page).not.toHaveURL(/\/start$/)
    },

    async stopRun() {
      await press('Stop run')
      await press('Stop the run')
    },
  }
}
