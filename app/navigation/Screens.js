import { createNativeStackNavigator } from '@react-navigation/native-stack'
import lazyComponent from '../components/core/lazyComponent'
import ScreenFallback from '../components/shell/ScreenFallback'
import ScreenFrame from '../components/shell/ScreenFrame'
import Calibration from '../screens/Calibration'
import Controllers from '../screens/Controllers'
import Dashboard from '../screens/Dashboard'
import Manual from '../screens/Manual'

const Stack = createNativeStackNavigator()

// Whatever watches or works the equipment is in the first download. These follow it.
const AddController = lazyComponent(() => import('./formsChunk').then(chunk => chunk.AddController), ScreenFallback)
const StartRun = lazyComponent(() => import('./formsChunk').then(chunk => chunk.StartRun), ScreenFallback)
const EditProgram = lazyComponent(() => import('./formsChunk').then(chunk => chunk.EditProgram), ScreenFallback)
const Settings = lazyComponent(() => import('./formsChunk').then(chunk => chunk.Settings), ScreenFallback)
const Data = lazyComponent(() => import('./dataChunk').then(chunk => chunk.Data), ScreenFallback)

const pushed = title => ({ title, animation: 'slide_from_right' })
// Forms rise like modal screens, but are not native modals, which would cover Emergency stop and the alarm.
const form = title => ({ title, animation: 'slide_from_bottom' })

export default function Screens() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, freezeOnBlur: true }} screenLayout={frame}>
      <Stack.Screen name='Controllers' component={Controllers} options={pushed('Controllers')} />
      <Stack.Screen name='AddController' component={AddController} options={form('Add controller')} />
      <Stack.Screen name='Dashboard' component={Dashboard} options={pushed(undefined)} getId={byController} />
      <Stack.Screen name='StartRun' component={StartRun} options={form('Start run')} />
      <Stack.Screen name='EditProgram' component={EditProgram} options={form('Edit program')} />
      <Stack.Screen name='Manual' component={Manual} options={pushed('Manual')} />
      <Stack.Screen name='Calibration' component={Calibration} options={form('Calibrate valve')} />
      <Stack.Screen name='Data' component={Data} options={pushed('Data')} />
      <Stack.Screen name='Settings' component={Settings} options={form('Settings')} />
    </Stack.Navigator>
  )
}

const frame = props => <ScreenFrame {...props} />
const byController = ({ params }) => params.controllerId
