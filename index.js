import './app/config/zod'
import { registerRootComponent } from 'expo'
import App from './App'
import startServices from './app/context/startServices'

// Android unmounts every component when it recreates or drops the activity. The sockets and the siren go on.
const starting = startServices()

registerRootComponent(() => <App starting={starting} />)
