import { launch as launchBrowser } from 'puppeteer-core'
import { Builder } from 'selenium-webdriver'
import { findOnPath } from '../../scripts/chromium.js'
import { eventually } from '../../server/testing/client.js'
import { freePort, launch, newFolder } from '../../server/testing/processes.js'

// One browser has each of the app's two layouts.
const DESK = { width: 1280, height: 800 }
const PHONE = { width: 500, height: 900 }

/** Over WebDriver BiDi, which Firefox speaks with no driver program. */
async function openFirefox(t) {
  const browser = await launchBrowser({
    browser: 'firefox',
    executablePath: findOnPath('firefox-esr'),
    // With no sound card, playing anything is an error.
    extraPrefsFirefox: { 'media.cubeb.force_mock_context': true },
    timeout: 120000,
  })
  t.after(() => browser.close())
  const [page] = await browser.pages()
  page.setDefaultTimeout(60000)
  await page.setViewport(DESK)
  page.on('dialog', dialog => dialog.accept())
  return {
    version: await browser.version(),
    open: url => page.goto(url),
    reload: () => page.reload(),
    evaluate: (script, ...args) => page.evaluate(script, ...args),
    click: async (find, ...args) => (await page.evaluateHandle(find, ...args)).click(),
    type: text => page.keyboard.type(text),
    screenshot: () => page.screenshot({ encoding: 'base64' }),
  }
}

/** Over classic WebDriver. The driver starts WebKitGTK's own small browser. */
async function openWebKit(t) {
  const port = await freePort()
  const url = `http://127.0.0.1:${port}`
  let driver
  // Before the driver's own end, which would leave its browser running.
  t.after(() => driver?.quit())
  launch(t, 'WebKitWebDriver', [`--port=${port}`], { HOME: newFolder() })
  await eventually(() => fetch(`${url}/status`).catch(() => null))
  driver = await new Builder().usingServer(url).withCapabilities({ browserName: 'MiniBrowser' }).build()
  await driver.manage().window().setRect(PHONE)
  return {
    version: `WebKitGTK ${(await driver.getCapabilities()).getBrowserVersion()}`,
    open: address => driver.get(address),
    reload: () => driver.navigate().refresh(),
    evaluate: (script, ...args) => driver.executeScript(script, ...args),
    click: async (find, ...args) => (await driver.executeScript(find, ...args)).click(),
    type: text => driver.switchTo().activeElement().sendKeys(text),
    screenshot: () => driver.takeScreenshot(),
  }
}

/** Each opens a browser with a fresh profile, until the test ends. `click` takes a script that finds the element. */
export const BROWSERS = { Firefox: openFirefox, WebKit: openWebKit }
