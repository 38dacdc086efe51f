import AsyncStorage from '@react-native-async-storage/async-storage'
import { Platform } from 'react-native'
import { withFilePerValue } from './filePerValue'

export default Platform.OS === 'ios' ? withFilePerValue(AsyncStorage) : AsyncStorage
