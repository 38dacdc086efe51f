import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'
import chimeFile from '../../assets/chime.wav'
import sirenFile from '../../assets/siren.wav'
import { createAudioPlayer } from './audioPlayer'
import { maySound, onSoundPermitted } from './browser'

const BEAT_MS = 700

const chimePlayer = createAudioPlayer(chimeFile)
const sirenPlayer = createAudioPlayer(sirenFile, { isLooping: true })
let sirens = 0
let beating = null

// Loaded at the start, because the chime for a lost network could not be fetched when it is due.
chimePlayer.load()
sirenPlayer.load()

// Playing what already plays changes nothing, so each beat also revives a siren that the system interrupted.
function beat() {
  sirenPlayer.play()
  vibrateForAlarm()
}

onSoundPermitted(() => {
  chimePlayer.unlock()
  if (sirens > 0) beat()
  else sirenPlayer.unlock()
})

function vibrate(type) {
  // A tablet has no motor, and that must not stop the rest of an alarm.
  if (maySound()) notificationAsync(type).catch(() => {})
}

const vibrateForAlarm = () => vibrate(NotificationFeedbackType.Error)

const vibrateForAttention = () => vibrate(NotificationFeedbackType.Warning)

/** A short tone and vibration that ask for attention. Never throws. */
export function chime() {
  chimePlayer.replay()
  vibrateForAttention()
}

/** Sounds and vibrates until every caller has called the function that it got back. */
export function soundSiren() {
  if (sirens++ === 0) {
    beat()
    beating = setInterval(beat, BEAT_MS)
  }
  return () => {
    if (--sirens > 0) return
    clearInterval(beating)
    sirenPlayer.stop()
  }
}
