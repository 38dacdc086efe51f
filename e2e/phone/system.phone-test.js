import { fireEvent, screen, within } from '@testing-library/react-native'
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, View } from 'react-native'
import { INSETS } from '../../app/device/testing/nativeModules'
import { find, press, shows, soon, withPhone } from './phone'

const phone = withPhone()
const gone = query => soon(() => expect(query()).toBeNull())
const nativeScreens = () =>
  screen.UNSAFE_root.findAll(({ type }) => ['RNSScreen', 'RNSModalScreen', 'Modal'].includes(type))
const STOP = { name: 'Emergency stop' }

/** Ends once a swipe can no longer dismiss the form. */
async function editSettings() {
  await press('Settings')
  fireEvent.changeText(await soon(() => screen.getByLabelText('Boiler offset')), '1')
  await soon(() => expect(nativeScreens().at(-1)).toHaveProp('preventNativeDismiss', true))
}

test('the header clears the status bar, and Emergency stop the home bar and the keyboard', async () => {
  await phone.pair()
  await press('Settings')
  await find('heading', 'Settings')
  const [header] = screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.role === 'banner').slice(-1)
  expect(header).toHaveStyle({ paddingTop: INSETS.top })
  expect(screen.getByLabelText('Safety')).toHaveStyle({ paddingBottom: INSETS.bottom })

  const room = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View).children[0]
  expect(within(room).getByRole('button', STOP)).toBeTruthy()
  fireEvent(room, 'layout', { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } } })
  const endCoordinates = { screenX: 0, screenY: 508, width: 390, height: 336 }
  DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', { endCoordinates })
  await soon(() => expect(room).toHaveStyle({ paddingBottom: 336 }))

  // Android gives the height between its system bars as the top of a closed keyboard.
  const closed = { ...endCoordinates, screenY: 844 - INSETS.top - INSETS.bottom, height: 0 }
  DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide', { endCoordinates: closed })
  await soon(() => expect(room).toHaveStyle({ paddingBottom: 0 }))
})

test('an alarm covers a form and its question, neither of which is a native modal', async () => {
  await phone.pair()
  await editSettings()
  await press('Back')
  await find('button', 'Keep editing')
  expect(nativeScreens().map(({ props }) => props.stackPresentation)).toEqual(['push', 'push', 'push'])

  phone.rig.type('leak')
  await shows('alarm', /Water leak/)
  expect(screen.queryByRole('button', { name: 'Keep editing' })).toBeNull()
  expect(screen.getByRole('button', STOP)).toBeTruthy()
})

if (Platform.OS === 'android') {
  const back = () => DeviceEventEmitter.emit('hardwareBackPress')

  test('Back asks before dropping edits, closes a sheet, and leaves an alarm only once it is silenced', async () => {
    await phone.pair()
    await editSettings()
    back()
    await find('button', 'Keep editing')
    back()
    await gone(() => screen.queryByText('Keep editing'))

    phone.rig.type('leak')
    await shows('alarm', /Water leak/)
    back()
    await press('Silence')
    await find('button', 'Look at the controls')
    back()
    await gone(() => screen.queryByTestId('alarm'))
    expect(screen.getByLabelText('Boiler offset')).toHaveDisplayValue('1')
    expect(screen.queryByText('Keep editing')).toBeNull()
  })
}
