import * as SecureStore from 'expo-secure-store'

// Readable while the phone is locked, and never carried to another device by a backup.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export default {
  get: key => SecureStore.getItemAsync(key, KEYCHAIN),
  set: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN),
  remove: key => SecureStore.deleteItemAsync(key, KEYCHAIN),
}
