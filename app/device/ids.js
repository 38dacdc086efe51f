import { getRandomBytes } from 'expo-crypto'
import { v4 } from 'uuid'

// `randomUUID` does not exist on plain http.
export const newId = () => v4({ random: getRandomBytes(16) })
