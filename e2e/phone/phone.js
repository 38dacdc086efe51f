import AsyncStorage from '@react-native-async-storage/async-storage'
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { WebSocket } from 'ws'
import App from '../../App'
import startServices from '../../app/context/startServices'
import { resetSystem } from '../../app/device/testing/backgroundModules'
import { keychain, screenLock, setAppState, setNetwork } from '../../app/device/testing/nativeModules'
import { CODE, ID, startRig } from './rig'

export const soon = check => waitFor(check, { timeout: 30000 })
export const find = (role, name) => soon(() => screen.getByRole(role, { name, disabled: false }))
export const press = async name => fireEvent.press(await find('button', name))
export const shows = (testID, text) => soon(() => expect(screen.getByTestId(testID)).toHaveTextContent(text))

/** Gives each test a fresh phone, server and stand-in. */
export function withPhone() {
  const phone = {
    /** Starts the app's process, with no screen. */
    async launch() {
      phone.services = await startServices()
    },
    /** Mounts the screens, as Android does for each new activity. */
    show: () => render(<App starting={Promise.resolve(phone.services)} />),
    /** Ends the process. */
    quit() {
      phone.services?.close()
      phone.services = null
    },
    async pair() {
      await phone.launch()
      phone.show()
      await press('Add controller')
      const typed = { Name: 'Shed still', 'Controller ID': ID, 'Pairing code': CODE, Server: phone.rig.address }
      for (const [label, text] of Object.entries(typed)) {
        fireEvent.changeText(await soon(() => screen.getByLabelText(label)), text)
      }
      await press('Pair')
      await shows('connection', /Online/)
    },
  }

  // Babel compiles each screen as it is first loaded, which can block for longer than a controller stays live.
  beforeAll(() => Promise.all([import('../../app/navigation/formsChunk'), import('../../app/navigation/dataChunk')]))
  // The shell loads them too, shortly after it starts, and Jest forbids that once a file's tests are over.
  afterAll(() => new Promise(resolve => setTimeout(resolve, 600)))

  beforeEach(async () => {
    // Statuses arrive over a real socket at any moment, so they cannot be wrapped in act().
    globalThis.IS_REACT_ACT_ENVIRONMENT = false
    globalThis.WebSocket = WebSocket
    globalThis.fetch = jest.fn(() => new Promise(() => {}))
    await AsyncStorage.clear()
    keychain.clear()
    resetSystem()
    screenLock.refusing = false
    setAppState('active')
    setNetwork(true)
    phone.rig = await startRig()
  })
  afterEach(() => {
    phone.quit()
    return phone.rig.stop()
  })
  return phone
}
