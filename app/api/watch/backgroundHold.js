// Short of two minutes by enough for a system that delivers it a little late.
const DEAD_AFTER_MS = 90000

export const DEAD_WATCH = {
  id: 'dead-watch',
  title: 'This phone has stopped watching',
  body: 'Alarms cannot reach you. Open the app to watch again.',
  isUrgent: true,
}

/**
 * Keeps the app running in the background for as long as `renew` is called, and has the system say so if the calls stop
 * without a `release`. `onResult` hears whether the system agreed.
 */
export function createBackgroundHold({ clock, device: { background, notifications, isInFront }, onResult }) {
  let renewedAt = null
  let isHeld = false
  // An earlier process may have left it so.
  let isScheduled = true
  let asking = null

  async function ask(line) {
    const request = (asking = background.hold(line))
    const result = await request
    if (asking !== request) return
    asking = null
    isHeld = result
    onResult(result)
  }

  function letGo() {
    asking = null
    isHeld = false
    background.release()
  }

  function scheduleWarning() {
    // An app that runs on without a hold may be frozen at any moment, so it must not put the warning off.
    if (!isScheduled || isHeld || isInFront()) notifications.schedule(DEAD_WATCH, DEAD_AFTER_MS)
    isScheduled = true
  }

  function cancelWarning() {
    if (isScheduled) notifications.unschedule(DEAD_WATCH.id)
    isScheduled = false
  }

  cancelWarning()

  return {
    /** `line` says what is being watched. With none the app is only finishing, and its death would be no news. */
    renew(line) {
      // The system tells no one when it ends a hold, so after a silence this long it is taken afresh.
      if (renewedAt !== null && clock.now() - renewedAt > DEAD_AFTER_MS) letGo()
      renewedAt = clock.now()
      if (line) scheduleWarning()
      else cancelWarning()
      if (!asking) ask(line || 'Nothing is running')
    },

    release() {
      if (renewedAt === null) return
      renewedAt = null
      cancelWarning()
      letGo()
    },
  }
}
