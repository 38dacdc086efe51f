import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'
import { Vibration } from 'react-native'
import chimeFile from '../../assets/chime.wav'
import sirenFile from '../../assets/siren.wav'
import { createAudioPlayer } from './audioPlayer'
import { maySound, onSoundPermitted } from './browser'

// Android repeats this by itself, with no timer. iOS takes the times as gaps between buzzes of its own length.
const ALARM_VIBRATION = [0, 1400, 600]

const chimePlayer = createAudioPlayer(chimeFile)
const sirenPlayer = createAudioPlayer(sirenFile, { isLooping: true })
let isRinging = false

// Loaded at the start, because the chime for a lost network could not be fetched when it is due.
chimePlayer.load()
sirenPlayer.load()

onSoundPermitted(() => {
  chimePlayer.unlock()
  if (isRinging) ring()
  else sirenPlayer.unlock()
})

// A tablet has no motor, and that must not stop the rest of an alarm.
const tap = type => notificationAsync(type).catch(() => {})

/** A short tone and vibration that ask for attention. Never throws. */
export function chime() {
  chimePlayer.replay()
  if (maySound()) tap(NotificationFeedbackType.Warning)
}

/** Sounds and vibrates until `stopRinging`. Calling it again revives whatever the system has interrupted. */
export function ring() {
  isRinging = true
  sirenPlayer.play()
  // On Android each vibration ends the one before it, so the long one goes last.
  if (maySound()) tap(NotificationFeedbackType.Error).then(() => isRinging && Vibration.vibrate(ALARM_VIBRATION, true))
}

export function stopRinging() {
  isRinging = false
  sirenPlayer.stop()
  if (maySound()) Vibration.cancel()
}
