// The package's index prints a deprecation warning, and brings the video player with it.
import { setAudioModeAsync, Sound } from 'expo-av/build/Audio'

const AUDIO_MODE = { playsInSilentModeIOS: true, staysActiveInBackground: true }

/**
 * One sound file, loaded on first need and again after a failure. Calls act in the order made, and resolve to
 * whether they worked: a browser may refuse to play, and a phone call may hold the speaker.
 */
export function createAudioPlayer(source, options) {
  let loading = null
  let latest = null

  async function load() {
    await setAudioModeAsync(AUDIO_MODE)
    const { sound } = await Sound.createAsync(source, options)
    return sound
  }

  /** Resolves to `done`, `refused`, or `gone` if there was no player to act on. */
  async function attempt(action) {
    const used = (loading ??= load())
    let sound = null
    try {
      sound = await used
      await action(sound)
      return 'done'
    } catch {
      // When Android recreates the activity it releases every player, and only a failing call tells.
      const status = await sound?.getStatusAsync().catch(() => null)
      if (status?.isLoaded) return 'refused'
      if (loading === used) loading = null
      sound?.unloadAsync().catch(() => {})
      return 'gone'
    }
  }

  async function withSound(action) {
    latest = action
    const first = await attempt(action)
    return (first === 'gone' && latest === action ? await attempt(action) : first) === 'done'
  }

  return {
    load: () => withSound(() => {}),
    play: () => withSound(sound => sound.playAsync()),
    replay: () => withSound(sound => sound.replayAsync()),
    stop: () => withSound(sound => sound.stopAsync()),
    /** Starts and stops unheard. Safari lets a sound play later only if a tap once started that very sound. */
    unlock: () =>
      withSound(sound =>
        Promise.all([sound.setIsMutedAsync(true), sound.playAsync(), sound.stopAsync(), sound.setIsMutedAsync(false)]),
      ),
  }
}
