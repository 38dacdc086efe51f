jest.mock('../../node_modules/expo-keep-awake/src/ExpoKeepAwake', () => require('./natives').ExpoKeepAwake)
jest.mock('../../node_modules/expo-haptics/src/ExpoHaptics', () => require('./natives').ExpoHaptics)
jest.mock('expo-av/build/ExponentAV', () => require('./natives').ExponentAV)
