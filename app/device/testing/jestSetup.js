const mockNative = name => ({ __esModule: true, default: require('./nativeModules')[name] })

// Some go by their paths, because those packages export only their index.
jest.mock('../../../node_modules/expo-keep-awake/src/ExpoKeepAwake', () => mockNative('ExpoKeepAwake'))
jest.mock('../../../node_modules/expo-haptics/src/ExpoHaptics', () => mockNative('ExpoHaptics'))
jest.mock('../../../node_modules/expo-secure-store/build/ExpoSecureStore', () => mockNative('ExpoSecureStore'))
jest.mock('../../../node_modules/expo-file-system/src/ExpoFileSystem', () => mockNative('ExpoFileSystem'))
jest.unmock('expo-file-system')
jest.mock('expo-sharing/build/ExpoSharing', () => mockNative('ExpoSharing'))
jest.mock('expo-av/build/ExponentAV', () => mockNative('ExponentAV'))
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () => mockNative('RNCNetInfo'))
jest.mock('react-native/Libraries/AppState/AppState', () => mockNative('AppState'))
jest.mock('../../../assets/silence.wav', () => ({ uri: 'silence.wav' }))
Object.assign(require('react-native').NativeModules, require('./backgroundModules').NATIVE_MODULES)

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  useSafeAreaInsets: () => require('./nativeModules').INSETS,
}))
// It would look for a development server.
jest.mock('@dev-plugins/react-query', () => ({ useReactQueryDevTools() {} }))

// Node has these and Hermes does not, so a use of one must fail here as it would on a phone.
delete Array.prototype.toSorted
delete Object.groupBy
delete Map.groupBy
for (const name of ['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']) delete Intl[name]
delete globalThis.crypto
