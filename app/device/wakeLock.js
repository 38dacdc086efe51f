import { takeTaggedLock } from './wakeLockTags'

/**
 * Resolves to `{ release }` once the screen is held on, or to `{ refusal }`, which says why it is not.
 * A phone leaves the lock with an app for as long as it is in front, so only the web twin reports a loss.
 */
export const takeWakeLock = () => takeTaggedLock().catch(() => ({ refusal: 'phone' }))
