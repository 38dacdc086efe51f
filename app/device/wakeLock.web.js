import { activateKeepAwakeAsync, addListener, deactivateKeepAwake, isAvailableAsync } from 'expo-keep-awake'

let locksTaken = 0
let refusedInTap = false

async function takeSystemLock(onLost) {
  // A tag of its own, so that a late release cannot undo a newer lock.
  const tag = `screen-${++locksTaken}`
  const isInTap = navigator.userActivation?.isActive ?? true
  try {
    await activateKeepAwakeAsync(tag)
  } catch {
    // Safari gives the lock only within a tap, and refuses it with the same error as battery saver does.
    refusedInTap ||= isInTap
    return { refusal: refusedInTap ? 'browser' : 'tap' }
  }
  refusedInTap = false
  const subscription = addListener(tag, onLost)
  return {
    release() {
      subscription.remove()
      deactivateKeepAwake(tag)
    },
  }
}

// Browsers offer no lock on plain http, but they keep the screen on for a playing video.
let noSleep = null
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
  if (await isAvailableAsync()) return takeSystemLock(onLost)
  return takeVideoLock(onLost).catch(error => ({ refusal: error.name === 'NotAllowedError' ? 'tap' : 'fallback' }))
}
