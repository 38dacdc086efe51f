import { fireEvent, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { readServerAddress } from '../../protocol/serverAddress'
import { find, press, shows, soon, withPhone } from './phone'
import { CODE, ID } from './rig'

const phone = withPhone()
const field = label => soon(() => screen.getByLabelText(label))
const holds = (label, text) => soon(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(text))

test('an address that the phone’s URL passes is refused, and a pasted link fills in the server', async () => {
  expect(new URL('ws://192.168..20:8080').hostname).toBe('192.168..20')
  for (const slip of ['shed..local', 'shéd.local']) expect(readServerAddress(slip).problem).toBeDefined()
  await phone.launch()
  phone.show()
  await press('Add controller')
  fireEvent.changeText(await field('Server'), '192.168..20:8080')
  await press('Pair')
  await soon(() => screen.getByText(/^Enter an address such as/))

  fireEvent.changeText(await field('Controller ID'), `http://${phone.rig.address}/add#id=${ID}&code=${CODE}`)
  await holds('Server', `http://${phone.rig.address}`)
  await press('Pair')
  await shows('connection', /Online/)
})

test('a link in the app’s own scheme fills in the form, and the user presses Pair', async () => {
  const fragment = new URLSearchParams({
    id: ID,
    code: CODE,
    name: 'Copper pot',
    server: `http://${phone.rig.address}`,
  })
  Linking.getInitialURL.mockResolvedValueOnce(`distillation-controller://add#${fragment}`)
  await phone.launch()
  phone.show()
  await holds('Name', 'Copper pot')
  await holds('Pairing code', '123 456')
  expect(screen.queryByTestId('connection')).toBeNull()
  await press('Pair')
  await shows('connection', /Online/)
})

test('a keypad’s Done starts nothing, and a mash is started, edited and given new settings', async () => {
  await phone.pair()
  const status = () => phone.services.sessions.snapshot(ID).status
  await press('Start run')
  await press('Mashing')
  await press('Add pause')
  fireEvent.changeText(await field('Pause 2 temperature'), '100')
  expect(await find('switch', 'Wait after it ends')).toBeChecked()
  expect((await field('Pause 2 temperature')).props.onSubmitEditing).toBeUndefined()
  await press('Start')
  await press('Edit program')
  fireEvent.changeText(await field('Pause 1 temperature'), '66,5')
  await press('Save')
  await soon(() => expect(status().run.program.pauses[0]).toEqual({ tempC: 66.5, holdMin: 60, waitAfter: true }))

  await press('Settings')
  fireEvent.changeText(await field('Boiling point of water'), '98')
  await press('Save')
  await soon(() => expect(status().boilingPoint).toEqual({ waterC: 98, source: 'setting' }))
  await find('button', 'Edit program')
})
