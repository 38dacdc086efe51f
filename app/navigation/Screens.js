import { createNativeStackNavigator } from '@react-navigation/native-stack'
import ScreenFrame from '../components/shell/ScreenFrame'
import Controllers from '../screens/Controllers'
import Dashboard from '../screens/Dashboard'
import { controlPart, dataPart } from './lazyParts'

const Stack = createNativeStackNavigator()

const AddController = controlPart('AddController')
const StartRun = controlPart('StartRun')
const Manual = controlPart('Manual')
const Calibration = controlPart('Calibration')
const Data = dataPart('Data')
const Settings = controlPart('Settings')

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
      <Stack.Screen name='Manual' component={Manual} options={pushed('Manual')} />
      <Stack.Screen name='Calibration' component={Calibration} options={form('Calibrate valve')} />
      <Stack.Screen name='Data' component={Data} options={pushed('Data')} />
      <Stack.Screen name='Settings' component={Settings} options={form('Settings')} />
    </Stack.Navigator>
  )
}

const frame = props => <ScreenFrame {...props} />
const byController = ({ params }) => params.controllerId
