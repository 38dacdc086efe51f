import AsyncStorage from '@react-native-async-storage/async-storage'

// A browser has no keychain. Only this origin can read its storage, and its content policy lets no other script run.
export default {
  get: key => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: key => AsyncStorage.removeItem(key),
}
