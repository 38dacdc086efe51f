import { DeviceEventEmitter } from 'react-native'

// Stand-ins for native modules, written from each library's Swift and Kotlin. The libraries' JavaScript runs as it is.

/** Whether the window keeps the screen on, and under which tags. Android is `refusing` while it has no activity. */
export const screenLock = { isOn: false, tags: new Set(), refusing: false }

export const ExpoKeepAwake = {
  async activate(tag) {
    if (screenLock.refusing) throw new Error('Unable to activate keep awake')
    if (screenLock.tags.size === 0) screenLock.isOn = true
    screenLock.tags.add(tag)
  },
  async deactivate(tag) {
    if (screenLock.refusing) return
    if (screenLock.tags.delete(tag) && screenLock.tags.size === 0) screenLock.isOn = false
  },
}

export const INSETS = { top: 47, bottom: 34, left: 0, right: 0 }

/** The kind of each vibration so far. */
export const haptics = []

export const ExpoHaptics = { notificationAsync: async type => haptics.push(type) }

const players = new Map()
let lastKey = 0

const playing = () => [...players.values()].filter(player => player.isLooping && player.shouldPlay)

export const speaker = {
  mode: null,
  busy: false,
  chimes: 0,
  looping: () => playing().filter(player => !player.isSilent).length,
  playsSilence: () => playing().some(player => player.isSilent),
  crash() {
    for (const key of players.keys()) DeviceEventEmitter.emit('ExponentAV.onError', { key, error: 'Player died' })
    players.clear()
  },
  /** As Android does when it destroys the activity, with no event. */
  release: () => players.clear(),
}

async function setStatusForSound(key, status) {
  if (!players.has(key)) throw new Error('Player does not exist.')
  if (status.shouldPlay && speaker.busy) throw new Error('Audio focus could not be acquired from the OS at this time.')
  return Object.assign(players.get(key), status)
}

export const ExponentAV = {
  addListener() {},
  removeListeners() {},
  setAudioMode: async mode => (speaker.mode = mode),
  async loadForSound(source, status) {
    players.set(++lastKey, { ...status, isLoaded: true, isSilent: source.uri === 'silence.wav' })
    return [lastKey, players.get(lastKey)]
  },
  getStatusForSound: key => setStatusForSound(key, {}),
  setStatusForSound,
  async unloadForSound(key) {
    await setStatusForSound(key, {})
    players.delete(key)
    return { isLoaded: false }
  },
  async replaySound(key, status) {
    const player = await setStatusForSound(key, status)
    speaker.chimes++
    return player
  },
}

export const keychain = new Map()

export const ExpoSecureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: async key => keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => keychain.set(key, value),
  deleteValueWithKeyAsync: async key => keychain.delete(key),
}

const files = new Map()

class FileSystemEntry {
  constructor(uri) {
    this.uri = uri
  }
  validatePath() {}
}

export const ExpoFileSystem = {
  cacheDirectory: 'file:///cache/',
  FileSystemDirectory: FileSystemEntry,
  FileSystemFile: class extends FileSystemEntry {
    create({ overwrite } = {}) {
      if (files.has(this.uri) && !overwrite) throw new Error('The file already exists')
      files.set(this.uri, '')
    }
    write(text) {
      files.set(this.uri, text)
    }
  },
}

/** What each share sheet so far was opened with. */
export const shared = []

export const ExpoSharing = {
  shareAsync: async (uri, options) => shared.push({ uri, text: files.get(uri), ...options }),
}

// iOS does not say whether the internet is reachable, which is what makes netinfo ask Google.
let network = { type: 'wifi', isConnected: true, details: {} }

export const RNCNetInfo = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => network,
}

export function setNetwork(isConnected) {
  network = { type: isConnected ? 'wifi' : 'none', isConnected, details: {} }
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', network)
}

export const AppState = {
  currentState: 'active',
  addEventListener: (type, listener) => DeviceEventEmitter.addListener(`appState.${type}`, listener),
}

export function setAppState(state) {
  AppState.currentState = state
  DeviceEventEmitter.emit('appState.change', state)
}
