import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { haptics, keychain, setNetwork, shared, speaker } from '../../app/device/testing/nativeModules'
import { find, press, shows, soon, withPhone } from './phone'
import { ID } from './rig'

const phone = withPhone()

test('pair, run, meet an alarm and export the run, talking to nothing but the server', async () => {
  await phone.pair()
  const token = keychain.get(`token.${ID}`)
  expect(token).toEqual(expect.any(String))

  for (const name of ['Start run', 'Distillation', 'Start']) await press(name)
  await shows('state', /heating/)
  phone.rig.type('pin boiler 55.5')
  await shows('temp-boiler', /55\.5/)

  phone.rig.type('leak')
  await shows('alarm', /Shed still.*Water leak.*0%/)
  await soon(() => expect(speaker.looping()).toBe(1))
  expect(haptics).toContain('error')
  await press('Silence')
  await soon(() => expect(speaker.looping()).toBe(0))
  phone.rig.type('clear leak')
  phone.rig.type('forward 1')
  await phone.rig.printed(/(Done\.[^]*){3}/)
  await press('Reset alarm')
  await shows('state', /idle/)

  await press('Data')
  await press('Export CSV')
  await soon(() => expect(shared).toHaveLength(1))
  expect(shared[0]).toMatchObject({ uri: expect.stringMatching(/^file:\/\/\/cache\/.+\.csv$/), mimeType: 'text/csv' })
  for (const row of [/reading,55\.5,/, /alarm,Water leak/]) expect(shared[0].text).toMatch(row)

  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token)
  expect(fetch).not.toHaveBeenCalled()
})

test('after a restart it is still paired, Emergency stop works with no siren, and a lost network is shown', async () => {
  await phone.pair()
  for (const name of ['Start run', 'Distillation', 'Start']) await press(name)
  await shows('state', /heating/)
  screen.unmount()
  phone.quit()

  await phone.launch()
  phone.show()
  await press(/^Shed still/)
  await shows('state', /heating/)
  await press('Emergency stop')
  await shows('alarm', /Stopped by hand.*0%/)
  expect(speaker.looping()).toBe(0)

  setNetwork(false)
  await soon(() => screen.getByText('No network'))
})

test('a long press on a controller opens its menu', async () => {
  await phone.pair()
  await press('Back')
  fireGestureHandler(await soon(() => getByGestureTestId('hold')))
  expect(await find('button', /Rename/)).toBeTruthy()
})
