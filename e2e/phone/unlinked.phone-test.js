import { screen } from '@testing-library/react-native'
import { speaker } from '../../app/device/testing/nativeModules'
import { find, press, shows, soon, withPhone } from './phone'

jest.mock('../../app/device/nativeBuild', () => {
  const { NativeModules } = require('react-native')
  delete NativeModules.NotifeeApiModule
  delete NativeModules.RNBackgroundActions
  return jest.requireActual('../../app/device/nativeBuild')
})

const phone = withPhone()

test('without the native modules for a locked phone, as in Expo Go, it works while open and says so', async () => {
  await phone.pair()
  for (const name of ['Start run', 'Distillation', 'Start']) await press(name)
  await shows('state', /heating/)
  await soon(() => screen.getByText('Cannot ring when locked. Notifications are unavailable.'))
  expect(screen.getByText('No alarm rings while locked')).toBeTruthy()
  expect(speaker.playsSilence()).toBe(false)
  await press('Back')
  await find('heading', 'Controllers')
  await find('button', 'Alarms on this device')

  phone.rig.type('leak')
  await shows('alarm', /Water leak/)
  await soon(() => expect(speaker.looping()).toBe(1))
})
