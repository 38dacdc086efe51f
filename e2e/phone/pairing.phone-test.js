import { fireEvent, render, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import App from '../../App'
import { readServerAddress } from '../../protocol/serverAddress'
import { press, shows, soon, withPhone } from './phone'
import { CODE, ID } from './rig'

const phone = withPhone()
const field = label => soon(() => screen.getByLabelText(label))
const holds = (label, text) => soon(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(text))

test('an address that the phone’s URL passes is refused, and a pasted link fills in the server', async () => {
  expect(new URL('ws://192.168..20:8080').hostname).toBe('192.168..20')
  for (const slip of ['shed..local', 'shéd.local']) expect(readServerAddress(slip).problem).toBeDefined()
  render(<App />)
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
  render(<App />)
  await holds('Name', 'Copper pot')
  await holds('Pairing code', '123 456')
  expect(screen.queryByTestId('connection')).toBeNull()
  await press('Pair')
  await shows('connection', /Online/)
})
