import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { keychain, shared } from '../../app/device/testing/nativeModules'
import android from '../upgrade/android.json'
import ios from '../upgrade/ios.json'
import { press, shows, soon, withPhone } from './phone'
import { ID } from './rig'

const phone = withPhone()

test('what release 1.0.0 left on a phone opens whole: its pairing, its waiting stop and its run', async () => {
  const stored = { android, ios }[Platform.OS]
  for (const entry of Object.entries(stored.keychain)) keychain.set(...entry)
  const here = text => text.replace(/ws:[^"]+/, `ws://${phone.rig.address}/ws`)
  await AsyncStorage.multiSet(Object.entries(stored.asyncStorage).map(([key, text]) => [key, here(text)]))
  const sent = jest.spyOn(WebSocket.prototype, 'send')
  await phone.launch()
  phone.show()

  // This server is not the one that gave the token, so the stop goes on waiting.
  await soon(() => expect(screen.getAllByText(/stop not delivered/)).not.toHaveLength(0))
  const frames = () => sent.mock.calls.map(([text]) => JSON.parse(text))
  await soon(() =>
    expect(frames()).toContainEqual(expect.objectContaining({ op: 'auth', token: stored.keychain[`token.${ID}`] })),
  )

  await press(/^Shed still/)
  await press('Data')
  await shows('run-picker', /Distillation.*Emergency/)
  await press('Export CSV')
  await soon(() => expect(shared).toHaveLength(1))
  for (const row of [/reading,55\.5,/, /alarm,.*leak/i]) expect(shared[0].text).toMatch(row)
  expect(screen.queryByText(/damaged/)).toBeNull()
})
