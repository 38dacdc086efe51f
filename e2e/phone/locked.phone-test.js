import { screen } from '@testing-library/react-native'
import { Platform, Vibration } from 'react-native'
import { LINGER_MS } from '../../app/api/watch/watch'
import { deliverScheduled, pressAction, system } from '../../app/device/testing/backgroundModules'
import { setAppState, speaker } from '../../app/device/testing/nativeModules'
import { press, shows, soon, withPhone } from './phone'
import { ID } from './rig'

const IS_ANDROID = Platform.OS === 'android'
const TWO_MINUTES_MS = 120000

const phone = withPhone()
const { setTimeout: wait } = globalThis
const isHeld = () => (IS_ANDROID ? system.service !== null : speaker.playsSilence())
const shownTitles = () => [...system.shown.values()].map(({ title }) => title)
const deadline = () => system.scheduled.get('dead-watch')?.timestamp
const snapshot = () => phone.services.sessions.snapshot(ID)

/** As `soon`, with no need of the app's timers. */
async function until(check, tries = 600) {
  try {
    return check()
  } catch (error) {
    if (tries === 0) throw error
    await new Promise(resolve => wait(resolve, 50))
    return until(check, tries - 1)
  }
}

/** Android may drop the activity. No timer that the app sets from now on fires there, which is the worst that it does. */
function lock() {
  setAppState('background')
  if (!IS_ANDROID) return
  screen.unmount()
  for (const name of ['setTimeout', 'setInterval']) jest.spyOn(globalThis, name).mockImplementation(() => 0)
}

function unlock() {
  jest.restoreAllMocks()
  setAppState('active')
  if (IS_ANDROID) phone.show()
}

async function startRun() {
  await phone.pair()
  expect([isHeld(), system.prompts]).toEqual([false, 0])
  for (const name of ['Start run', 'Distillation', 'Start']) await press(name)
  await shows('state', /heating/)
}

async function startWatchedRun() {
  await startRun()
  await soon(() => expect([isHeld(), phone.services.watch.get().settings.permission]).toEqual([true, 'allowed']))
}

afterEach(() => jest.restoreAllMocks())

test('locked, it follows the run, rings for a leak until that is silenced, and lets go after the reset', async () => {
  await startWatchedRun()
  const cached = () => phone.services.queryClient.getQueryData(['snapshot', ID]).temperatures.boiler
  lock()
  phone.rig.type('pin boiler 55.5')
  await until(() => expect(snapshot().temperatures.boiler).toBe(55.5))
  if (IS_ANDROID) await until(() => expect(system.service.taskDesc).toBe('Shed still: heating, boiler 55.5 °C'))
  expect(cached()).not.toBe(55.5)

  const vibrate = jest.spyOn(Vibration, 'vibrate')
  phone.rig.type('leak')
  await until(() => expect([speaker.looping(), shownTitles()]).toEqual([1, ['Shed still: Water leak']]))
  await until(() => expect(vibrate).toHaveBeenCalledWith(expect.any(Array), true))
  await until(() => expect(snapshot().status.state).toBe('emergency'))
  pressAction(`${ID}/alarm`, 'silence')
  await until(() => expect([speaker.looping(), shownTitles()]).toEqual([0, []]))
  expect(isHeld()).toBe(true)

  unlock()
  await shows('alarm', /Water leak/)
  expect(cached()).toBe(55.5)
  phone.rig.type('clear leak')
  phone.rig.type('forward 1')
  await phone.rig.printed(/(Done\.[^]*){3}/)
  await press('Reset alarm')
  await soon(() => expect(deadline()).toBeUndefined())
  await until(() => expect(isHeld()).toBe(false), 600 + LINGER_MS / 50)
  expect(system.prompts).toBe(1)
})

test('locked, it delivers a stop that the controller did not take at first, and says so', async () => {
  await startWatchedRun()
  phone.rig.type('ignore')
  await phone.rig.printed(/Caused/)
  await press('Emergency stop')
  lock()
  await until(() => expect(shownTitles()).toContain('Shed still: stop not delivered yet'))

  phone.rig.type('clear ignore')
  await until(() => expect(shownTitles()).toEqual(['Shed still: stop delivered']))
  await until(() => expect(snapshot().status).toMatchObject({ state: 'emergency', powerPct: 0 }))
})

test('statuses put off the word of a dead watch, which comes within two minutes of the last', async () => {
  await startWatchedRun()
  lock()
  const first = deadline()
  await until(() => expect(deadline()).toBeGreaterThan(first))
  await deliverScheduled(first)
  expect(shownTitles()).toEqual([])

  // A killed process hears nothing more, and has no chance to tidy up.
  phone.services.sessions.close()
  await deliverScheduled(Date.now() + TWO_MINUTES_MS)
  expect(shownTitles()).toEqual(['This phone has stopped watching'])
})

test('a phone that refuses says that it cannot ring, and how to mend what else is wrong', async () => {
  Object.assign(system, { refusesService: true, userAllows: false, exactAlarms: false, batteryLimited: true })
  speaker.busy = true
  await startRun()
  await soon(() => screen.getByText('No alarm rings while locked'))
  await press('Alarms on this device')
  for (const title of ['Cannot ring when locked', 'Notifications are blocked'])
    await soon(() => screen.getByText(title))
  if (IS_ANDROID) {
    for (const name of ['Open settings', 'Allow alarms and reminders', 'Open battery settings']) await press(name)
    expect(system.opened).toEqual(['notifications', 'exactAlarms', 'battery'])
  }

  Object.assign(system, { refusesService: false, permission: 1 })
  speaker.busy = false
  setAppState('background')
  setAppState('active')
  for (const title of ['Rings when locked', 'Notifications are on']) await soon(() => screen.getByText(title))
  expect(screen.queryByText('No alarm rings while locked', { includeHiddenElements: true })).toBeNull()

  await press('Test the alarm in 30 s')
  await soon(() => screen.getByText(/^The alarm rings in \d+ s$/))
  await press('Cancel the test')
  await soon(() => expect(phone.services.watch.get().test).toBeNull())
})
