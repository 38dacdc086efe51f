import { createNativeStackNavigator } from '@react-navigation/native-stack'
import ScreenFrame from '../components/shell/ScreenFrame'
import Controllers from '../screens/Controllers'
import Dashboard from '../screens/Dashboard'
import { laterScreens } from './laterScreens'

const Stack = createNativeStackNavigator()

const pushed = title => ({ title, animation: 'slide_from_right' })
// Forms rise like modal screens, but are not native modals, which would cover Emergency stop and the alarm.
const form = title => ({ title, animation: 'slide_from_bottom' })

export default function Screens() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, freezeOnBlur: true }} screenLayout={frame}>
      <Stack.Screen name='Controllers' component={Controllers} options={pushed('Controllers')} />
      <Stack.Screen name='AddController' component={laterScreens.AddController} options={form('Add controller')} />
      <Stack.Screen name='Dashboard' component={Dashboard} options={pushed(undefined)} getId={byController} />
      <Stack.Screen name='StartRun' component={laterScreens.StartRun} options={form('Start run')} />
      <Stack.Screen name='Manual' component={laterScreens.Manual} options={pushed('Manual')} />
      <Stack.Screen name='Calibration' component={laterScreens.Calibration} options={form('Calibrate valve')} />
      <Stack.Screen name='Data' component={laterScreens.Data} options={pushed('Data')} />
      <Stack.Screen name='Settings' component={laterScreens.Settings} options={form('Settings')} />
    </Stack.Navigator>
  )
}

const frame = props => <ScreenFrame {...props} />
const byController = ({ params }) => params.controllerId
