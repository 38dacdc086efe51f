import chimeFile from '../../assets/chime.wav'
import sirenFile from '../../assets/siren.wav'
import { onSoundPermitted } from './soundPermit'
import { createTone } from './soundTone'
import { vibrateForAlarm, vibrateForAttention } from './vibration'

const BEAT_MS = 700

const chimeTone = createTone(chimeFile)
const sirenTone = createTone(sirenFile, { isLooping: true })
let sirens = 0
let beating = null

// Loaded at the start, because the chime for a lost network could not be fetched when it is due.
chimeTone.load()
sirenTone.load()

// Playing what already plays changes nothing, so each beat also revives a siren that the system interrupted.
function beat() {
  sirenTone.play()
  vibrateForAlarm()
}

onSoundPermitted(() => {
  chimeTone.rehearse()
  if (sirens > 0) beat()
  else sirenTone.rehearse()
})

/** A short tone and vibration that ask for attention. Never throws. */
export function chime() {
  chimeTone.replay()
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
    sirenTone.stop()
  }
}
