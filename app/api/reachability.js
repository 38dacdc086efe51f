import { OFFLINE_AFTER_MS, STATUS_EVERY_S } from '../../protocol/timing.js'

// How long an app that has just woken gets to reconnect before it calls the controller offline.
const WAKING_MS = 3000
// Values must be young enough to last until the next status, or a slow link would come and go with each one.
const ONLINE_UNDER_MS = OFFLINE_AFTER_MS - (STATUS_EVERY_S + 1) * 1000
const TIMER_SLACK_MS = 1000
const STILL_ARRIVING_MS = 2 * STATUS_EVERY_S * 1000
// A server that turns this device away does so again at every try, and those come sooner than this.
const REFUSAL_STANDS_MS = 10000

/** Decides whether a controller's values are live and, if not, why. `onLost` and `onRegained` come in turn. */
export function createReachability({ clock, freshness, onChange, onLost, onRegained }) {
  const inputs = { server: 'unknown', present: null, network: true, refusal: null }
  let connectingUntil = clock.now() + OFFLINE_AFTER_MS
  let contact = 'never'
  let refusedAt = null
  let lastConnection
  let timer
  let dueAt = Infinity

  const isLive = () =>
    inputs.server !== 'revoked' && freshness.ageMs() < (contact === 'held' ? OFFLINE_AFTER_MS : ONLINE_UNDER_MS)
  const isArrivingLate = () => freshness.sinceArrivalMs() < STILL_ARRIVING_MS

  function connection() {
    const { server, present, network, refusal } = inputs
    if (server === 'revoked') return 'revoked'
    if (isLive()) return server === 'up' && present !== false && !refusal ? 'online' : 'reconnecting'
    if (!network && server !== 'up') return 'no_network'
    if (refusal) return refusal
    if (server === 'down') return 'server_unreachable'
    if (present === false) return 'controller_offline'
    if (clock.now() < connectingUntil) return 'connecting'
    if (server !== 'up') return 'silent'
    return isArrivingLate() ? 'slow' : 'controller_offline'
  }

  function evaluate() {
    const now = clock.now()
    if (now > dueAt + TIMER_SLACK_MS) connectingUntil = now + WAKING_MS
    const live = isLive()
    const waitMs = live ? OFFLINE_AFTER_MS - freshness.ageMs() : connectingUntil - now
    clearTimeout(timer)
    dueAt = waitMs > 0 ? now + waitMs : Infinity
    if (waitMs > 0) timer = setTimeout(evaluate, Math.ceil(waitMs))

    const before = contact
    if (live) {
      contact = 'held'
      connectingUntil = -Infinity
    } else if (contact === 'held' && waitMs <= 0) contact = 'lost'
    if (before === 'lost' && live) onRegained()
    if (before === 'held' && contact === 'lost') onLost()
    lastConnection = connection()
    onChange()
  }

  return {
    isLive,
    connection,
    /** Takes new `inputs`, or none when only time has passed. */
    update(changes) {
      Object.assign(inputs, changes)
      if (changes?.refusal) refusedAt = clock.now()
      else if (clock.now() - refusedAt > REFUSAL_STANDS_MS) inputs.refusal = null
      if (inputs.server === 'down') inputs.present = null
      evaluate()
    },
    updateIfDue() {
      if (connection() !== lastConnection) evaluate()
    },
    close: () => clearTimeout(timer),
  }
}
