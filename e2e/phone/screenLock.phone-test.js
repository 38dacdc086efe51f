import { fireEvent, screen } from '@testing-library/react-native'
import { screenLock, setAppState } from '../../app/device/testing/nativeModules'
import { find, press, shows, soon, withPhone } from './phone'

const phone = withPhone()
const holds = count => soon(() => expect([screenLock.tags.size, screenLock.isOn]).toEqual([count, count > 0]))
const toggle = async () => fireEvent.press(await find('switch', 'Keep screen on'))

test('the lock follows the screen, the switch and the foreground', async () => {
  await phone.pair()
  for (const [link, count] of Object.entries({ Manual: 0, Data: 1, Settings: 0 })) {
    await holds(1)
    await press(link)
    await find('heading', link)
    await holds(count)
    await press('Back')
  }
  await holds(1)
  setAppState('background')
  await holds(0)
  setAppState('active')
  await holds(1)
  await toggle()
  await holds(0)
  await toggle()
  await holds(1)

  phone.rig.type('leak')
  await shows('alarm', /Water leak/)
  await holds(1)
  screen.unmount()
  await holds(0)
})

test('a refusal is admitted, and mends itself', async () => {
  screenLock.refusing = true
  await phone.pair()
  await shows('screen-lock', /not being kept on.*The phone refused/)
  screenLock.refusing = false
  await shows('screen-lock', /The screen stays on/)
  await holds(1)
})

test('the lock holds a new activity, although the old one went before it could be released', async () => {
  await phone.pair()
  await holds(1)
  Object.assign(screenLock, { refusing: true, isOn: false })
  screen.unmount()
  screenLock.refusing = false
  expect(screenLock.tags.size).toBe(1)

  phone.show()
  await press(/^Shed still/)
  await holds(1)
  await press('Back')
  await holds(0)
})

test('the dark view ends at a touch, and leaves Emergency stop within reach', async () => {
  await phone.pair()
  await press('Dark view')
  const view = await soon(() => screen.getByTestId('dark-view'))
  expect(screen.queryByRole('button', { name: 'Settings' })).toBeNull()
  fireEvent.press(view)

  await press('Dark view')
  await soon(() => screen.getByTestId('dark-view'))
  await press('Emergency stop')
  await shows('alarm', /Stopped by hand/)
  expect(screen.queryByTestId('dark-view', { includeHiddenElements: true })).toBeNull()
})
