import seedrandom from 'seedrandom'
import { commandsSentBy } from './support/observe.js'
import { runTo, runUntil } from './support/stages.js'
import { expect } from './support/test.js'
import { placeOf, test } from './support/touch.js'

// Random scrolls and double taps on every screen. SEED and MOVES give another game, or a longer one.
const SEED = process.env.SEED ?? '1'
const MOVES = Number(process.env.MOVES ?? 8)

const CONTROLS = 'button, input, [role=switch], [role=radio], [role=slider]'

/** The commands that one aimed tap on a control may send. Any other control sends none. */
const ASKS = [
  [/^(Up|Down) .* %$|^Heater power$/, 'set_power'],
  [/^(Up|Down|Use) .*l\/h$|^Set rate$/, 'set_rate'],
  [/ valve$|^(Cooling water|Take, then shut|Shut now|Shut it anyway|Open both)$/, 'set_valve'],
  [/^(Hold take-off|Go on)$/, 'hold_takeoff'],
  [/^(PID|Set target|Boiler|Column|Take-off node|Vent condenser|Mash)$/, 'set_pid'],
  [/^(Pin as reference|Take it afresh|Unpin)$/, 'set_reference'],
  [/^(Open for one minute|Open anyway)$/, 'test_valve'],
  [/^(Heads|Body|Tails)$/, 'set_fraction'],
  [/^Start$/, 'start_run'],
  [/^Stop the run$/, 'stop_run'],
  [/^Skip$/, 'next_stage'],
  [/^Take over now$/, 'take_over'],
  [/^Start the next jar$/, 'next_jar'],
  [/^Continue$/, 'continue_run'],
  [/^Done$/, 'clear_run'],
  [/^Reset alarm$/, 'reset_alarm'],
  [/^Save/, 'set_settings', 'set_program'],
  [/^(Set limits|Turn off)$/, 'set_cutoff', 'set_alert'],
  [/^Dismiss/, 'dismiss'],
]
const STEPPER = /^(Up|Down) /

/** Runs in the page: each control that a finger can reach now, with a place on it. */
function reachableControls(selector) {
  return [...document.querySelectorAll(selector)].flatMap(control => {
    const { left, top, width, height } = control.getBoundingClientRect()
    const place = { x: left + width / 2, y: top + height / 2 }
    const name = control.ariaLabel ?? control.textContent
    return control.contains(document.elementFromPoint(place.x, place.y)) ? [{ name, place }] : []
  })
}

function fumbler({ app, page, finger }) {
  const sent = commandsSentBy(page)
  const random = seedrandom(`${SEED}/${test.info().title}`)
  const between = (least, most) => least + random() * (most - least)
  const pick = list => list[Math.floor(random() * list.length)]

  /** Once nothing is pending, guarded or moving. */
  async function controlsAtRest() {
    let controls
    await expect(async () => {
      const before = controls
      controls = await page.evaluate(reachableControls, CONTROLS)
      expect(await page.getByTestId(/^(pending|tap-guard)$/).count()).toBe(0)
      expect(controls).toEqual(before)
    }).toPass({ intervals: [100] })
    return controls.filter(({ name }) => name !== 'Emergency stop')
  }

  /** Makes one move, and judges what it sent. */
  async function move(controls) {
    const { name, place } = pick(controls)
    const isScroll = random() < 0.4
    sent.length = 0
    if (isScroll) await finger.swipe(place, { x: between(-20, 20), y: pick([-1, 1]) * between(60, 200), flick: true })
    else await finger.doubleTap(place, between(50, 250))
    const after = await controlsAtRest()

    const what = `seed ${SEED}: ${isScroll ? 'a scroll from' : 'a double tap on'} “${name}”`
    const asked = isScroll ? [] : ASKS.filter(([names]) => names.test(name)).flatMap(([, ...commands]) => commands)
    expect(
      sent.filter(command => !asked.includes(command.name)),
      what,
    ).toEqual([])
    expect(new Set(sent.map(({ id }) => id)).size, what).toBeLessThanOrEqual(STEPPER.test(name) ? 2 : 1)
    return after
  }

  /** Fumbles on the screen that is open, and goes back to it whenever a move leads away. */
  return async function fumble(moves = MOVES) {
    const address = page.url()
    let controls = await controlsAtRest()
    for (let made = 0; made < moves; made++) {
      controls = await move(controls)
      if (page.url() === address && controls.length > 0) continue
      await page.goto(address)
      await expect(app.text('Online').first()).toBeAttached()
      controls = await controlsAtRest()
    }
  }
}

test.beforeEach(({ page }) => {
  test.setTimeout(120000 + MOVES * 15000)
  // Leaving a page with a run under way, or with a form half filled in, asks first.
  page.on('dialog', dialog => dialog.accept())
})

test('no fumble on a program’s screens sends what was not asked for', async ({ app, page, finger, standIn }) => {
  const fumble = fumbler({ app, page, finger })
  await app.pair(standIn)
  await app.startRun('Rectification')
  const dashboard = page.url()
  await app.tap('Edit program')
  await placeOf(app.field('Heads volume'))
  await fumble(MOVES / 2)
  await page.goto(dashboard)
  await runTo('body', { app, standIn })
  runUntil(standIn, ({ run }) => run.collectedMl.body > 100)
  await fumble(2 * MOVES)
  standIn.cause('leak')
  await expect(app.shown('alarm')).toBeVisible()
  standIn.clear('leak')
  await fumble(MOVES / 2)
})

test('no fumble in a manual run sends what was not asked for', async ({ app, page, finger, standIn }) => {
  const fumble = fumbler({ app, page, finger })
  await app.pair(standIn)
  const dashboard = page.url()
  await app.boilManually(standIn)
  const manual = page.url()
  await app.tap('Calibrate valve')
  await placeOf(app.button('Open for one minute'))
  await fumble(MOVES / 2)
  for (const address of [dashboard, manual]) {
    await page.goto(address)
    await expect(app.button('Set rate')).toBeVisible()
    await fumble(1.5 * MOVES)
  }
})

test('no fumble on the other screens sends what was not asked for', async ({ app, page, finger, standIn }) => {
  const fumble = fumbler({ app, page, finger })
  await app.pair(standIn)
  const dashboard = page.url()
  for (const way of [['Settings'], ['Start run'], ['Data'], ['Back', 'Add controller'], ['Back']]) {
    await page.goto(dashboard)
    for (const name of way) await app.tap(name)
    await fumble(MOVES / 2)
  }
})
