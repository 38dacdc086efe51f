import { addListener, isAvailableAsync } from 'expo-keep-awake'
import { takeTaggedLock } from './wakeLockTags'

let noSleep = null

async function takeSystemLock(onLost) {
  const { tag, release } = await takeTaggedLock()
  const subscription = addListener(tag, onLost)
  return {
    release() {
      subscription.remove()
      release()
    },
  }
}

// Browsers offer no lock on plain http, but they keep the screen on for a playing video.
let videoHolders = 0

async function takeVideoLock(onLost) {
  const { default: NoSleep } = await import('nosleep.js')
  noSleep ??= new NoSleep()
  const video = noSleep.noSleepVideo
  function release() {
    video.removeEventListener('pause', onLost)
    if (--videoHolders === 0) noSleep.disable()
  }

  videoHolders++
  try {
    await noSleep.enable()
  } catch (error) {
    release()
    throw error
  }
  video.addEventListener('pause', onLost)
  return { release }
}

/** Resolves to `{ release }` or to `{ refusal }`. `onLost` is called if the browser takes the lock back. */
export async function takeWakeLock(onLost) {
  if (await isAvailableAsync()) return takeSystemLock(onLost).catch(() => ({ refusal: 'browser' }))
  return takeVideoLock(onLost).catch(error => ({ refusal: error.name === 'NotAllowedError' ? 'tap' : 'fallback' }))
}
