import silenceFile from '../../assets/silence.wav'
import { createAudioPlayer } from './audioPlayer'
import { HAS_OWN_MODULES, IS_STORE_BUILD } from './nativeBuild'

// iOS lets an app run for as long as it plays a sound, and a silent one will do.
const player = createAudioPlayer(silenceFile, { isLooping: true, progressUpdateIntervalMillis: 60000 })

const ifLinked = IS_STORE_BUILD ? 'left_out' : 'ready'

/** `ready`, or why the app cannot run in the background. */
export const support = HAS_OWN_MODULES ? ifLinked : 'absent'

/** Keeps the app running, and resolves to whether the system agreed. Each call resumes what a phone call has paused. */
export const hold = async () => support === 'ready' && player.play()

export function release() {
  if (support === 'ready') player.stop()
}
