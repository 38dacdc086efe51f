// The package's index prints a deprecation warning, and brings the video player with it.
import { setAudioModeAsync, Sound } from 'expo-av/build/Audio'

const AUDIO_MODE = { playsInSilentModeIOS: true, staysActiveInBackground: true }

/**
 * One sound file, loaded on first need and again after a failure. Calls act in the order made and never reject:
 * a browser may refuse to play, and a phone call may hold the speaker.
 */
export function createAudioPlayer(source, options) {
  let loading = null

  async function load() {
    await setAudioModeAsync(AUDIO_MODE)
    const { sound } = await Sound.createAsync(source, options)
    sound.setOnPlaybackStatusUpdate(status => {
      if (!status.isLoaded) loading = null
    })
    return sound
  }

  function withSound(action) {
    loading ??= load().catch(error => {
      loading = null
      throw error
    })
    return loading.then(action).catch(() => {})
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
