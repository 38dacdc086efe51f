import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

// Android keeps a tag that was released while there was no activity, and holds a window only for the first tag. So
// there is just one, and it is cleared before each use.
const TAG = 'screen'
let holders = 0

function release() {
  if (--holders === 0) deactivateKeepAwake(TAG)
}

/**
 * Resolves to `{ release }` once the screen is held on, or to `{ refusal }`, which says why it is not.
 * A phone leaves the lock with an app for as long as it is in front, so only the web twin reports a loss.
 */
export async function takeWakeLock() {
  holders++
  try {
    await deactivateKeepAwake(TAG)
    await activateKeepAwakeAsync(TAG)
    return { release }
  } catch {
    release()
    return { refusal: 'phone' }
  }
}
