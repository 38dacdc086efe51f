import isEqual from 'fast-deep-equal'
import mitt from 'mitt'
import { describeController, needsWatch } from '../../domain/watch.js'
import { createBackgroundHold } from './backgroundHold.js'
import { createNotifier } from './notifier.js'

export const TEST_AFTER_MS = 30000
const TEST_LATE_MS = 5000
// Just under the time between two statuses, so that each one renews the hold.
const RENEW_MS = 4000
// Long enough for the end of a run to be stored and announced.
export const LINGER_MS = 15000

/** What changes the line at once. Null for a controller that needs no watch. */
const summaryOf = snapshot =>
  needsWatch(snapshot) ? [snapshot.status?.state, snapshot.connection, snapshot.stopWaiting].join() : null

/**
 * Watches from a locked phone or a hidden tab while there is a run, an alarm or an undelivered stop. `get` gives:
 *
 * - `isNeeded`, whether there is one now
 * - `background`: `ready`, `refused`, or why this `device` cannot run there; and from that, `ringsLocked`
 * - `settings`, what the system allows its notifications; null until that has been read
 * - `test`: null, `{dueAt}` while one is waiting, or `{missedAt}` if the app was not running when it was due
 */
export function createWatch({ stores, sessions, attention, clock, device }) {
  const { background, notifications, isInFront } = device
  const changes = mitt()
  const summaries = new Map()
  const notifier = createNotifier({ attention, stores, clock, device })
  const hold = createBackgroundHold({ clock, device, onResult: onHoldResult })
  let state = { isNeeded: false, background: background.support, settings: null, test: null }
  let refreshedAt = -Infinity
  let neededAt = -Infinity
  let testDueAt = Infinity
  let hasAsked = false
  let timer

  function change(next) {
    if (isEqual({ ...state, ...next }, state)) return
    state = { ...state, ...next }
    changes.emit('change')
  }

  const readSettings = async () => change({ settings: await notifications.readSettings() })

  async function askPermission() {
    await notifications.askPermission()
    await readSettings()
  }

  // The system's prompt waits for the hold, which Android starts only for an app in front, and never covers an alarm.
  function onHoldResult(isHeld) {
    // A refusal in the background says nothing about the next run.
    if (background.support === 'ready' && (isHeld || isInFront())) change({ background: isHeld ? 'ready' : 'refused' })
    const isCalm = !attention.list().some(({ tone }) => tone === 'alarm')
    if (hasAsked || !state.isNeeded || !isCalm || !isInFront() || state.settings?.permission !== 'unasked') return
    hasAsked = true
    askPermission()
  }

  function note(id) {
    const summary = stores.controllers.get(id) ? summaryOf(sessions.snapshot(id)) : null
    const isNew = summary !== (summaries.get(id) ?? null)
    if (summary === null) summaries.delete(id)
    else summaries.set(id, summary)
    return isNew
  }

  function endTestWait() {
    const isLate = clock.now() - testDueAt > TEST_LATE_MS
    testDueAt = Infinity
    change({ test: isLate ? { missedAt: state.test.dueAt } : null })
    if (!isLate) attention.ringTest()
  }

  function refresh() {
    if (clock.now() >= testDueAt) endTestWait()
    const now = (refreshedAt = clock.now())
    for (const id of [...summaries.keys()]) note(id)
    const lines = [...summaries.keys()].map(id =>
      describeController(stores.controllers.get(id).name, sessions.snapshot(id)),
    )
    if (testDueAt < Infinity || attention.list().some(({ kind }) => kind === 'test')) lines.push('Testing the alarm')
    if (lines.length > 0) neededAt = now
    else hasAsked = false
    change({ isNeeded: lines.length > 0 })
    notifier.update()

    clearTimeout(timer)
    if (now - neededAt >= LINGER_MS) return hold.release()
    timer = setTimeout(refresh, Math.min(2 * RENEW_MS, Math.ceil(testDueAt - now)))
    return hold.renew(lines.join(' · '))
  }

  // Android may hold back timers but not messages, so each message also does what has come due.
  function onSession(id) {
    if (note(id) || clock.now() - refreshedAt >= RENEW_MS) refresh()
  }

  function onFrontChange() {
    if (isInFront()) {
      notifier.clear()
      readSettings()
    }
    refresh()
  }

  const subscriptions = [
    sessions.subscribe(onSession),
    attention.subscribe(notifier.update),
    device.onFrontChange(onFrontChange),
    notifications.onSilence(attention.acknowledge),
  ]
  stores.controllers.all().forEach(({ id }) => note(id))
  onFrontChange()

  return {
    get: () => ({ ...state, ringsLocked: state.background === 'ready' }),
    askPermission,

    startTest() {
      testDueAt = clock.now() + TEST_AFTER_MS
      change({ test: { dueAt: Date.now() + TEST_AFTER_MS } })
      refresh()
    },

    cancelTest() {
      testDueAt = Infinity
      change({ test: null })
      refresh()
    },

    subscribe(listener) {
      changes.on('change', listener)
      return () => changes.off('change', listener)
    },

    close() {
      subscriptions.forEach(unsubscribe => unsubscribe())
      clearTimeout(timer)
      hold.release()
    },
  }
}
