import AsyncStorage from '@react-native-async-storage/async-storage'
import { inOwnFiles } from './inOwnFiles'

export default inOwnFiles(AsyncStorage)
