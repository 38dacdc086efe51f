import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

let taken = 0

/** Takes the system's lock under a tag of its own, so that a late release cannot undo a newer lock. */
export async function takeTaggedLock() {
  const tag = `watch-${++taken}`
  await activateKeepAwakeAsync(tag)
  return { tag, release: () => deactivateKeepAwake(tag) }
}
