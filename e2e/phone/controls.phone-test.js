import { fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { find, press, shows, soon, withPhone } from './phone'

const phone = withPhone()
const field = label => soon(() => screen.getByLabelText(label))

test('the slider, a valve and a typed rate reach the controller, and a failure shows its toast', async () => {
  await phone.pair()
  await press('Manual')
  const slider = await find('slider', 'Heater power')
  const touch = (type, pageX, pageY) => fireEvent(slider, type, { nativeEvent: { pageX, pageY, locationX: pageX } })
  fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 128 } } })
  touch('startShouldSetResponderCapture', 95, 300)
  touch('moveShouldSetResponderCapture', 97, 280)
  fireEvent.press(slider)
  expect(slider).toHaveAccessibilityValue({ now: 0 })
  touch('startShouldSetResponderCapture', 74, 300)
  fireEvent.press(slider)
  await shows('power', '60%')
  fireEvent.press(await find('switch', 'Take-off valve'))
  await soon(() => expect(screen.getByRole('switch', { name: 'Take-off valve' })).toBeChecked())
  fireEvent.changeText(await field('Take-off rate'), '1,2 l/h')
  await press('Set rate')
  await shows('rate', '1200 ml/h')

  phone.rig.type('ignore')
  await phone.rig.printed(/Caused/)
  await press('Up 100 ml/h')
  await shows('rate-asked', 'Asked: 1300 ml/h')
  await shows('toast', /did not answer/)
  await shows('rate', '1200 ml/h')
})

test('an offset has a keypad with a minus sign, and a negative one is saved', async () => {
  await phone.pair()
  phone.rig.type('pin boiler 78')
  await press('Settings')
  const offset = await field('Boiler offset')
  expect(offset).toHaveProp('keyboardType', { ios: 'numbers-and-punctuation', android: 'numeric' }[Platform.OS])
  fireEvent.changeText(offset, '-1,5')
  await press('Save')
  await shows('temp-boiler', '76.5 °C')
})
