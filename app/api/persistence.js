import isEqual from 'fast-deep-equal'
import { DEFAULT_SETTINGS } from '../../protocol/settings.js'

const SAVE_LAST_SEEN_EVERY_MS = 30000
const RECENT_RATES = 4

/** The settings that a controller last confirmed, for when it is offline or does not report them. */
export function storedSettings(stores, id) {
  const { updatedAt, ...settings } = stores.settings.get(id) ?? DEFAULT_SETTINGS
  return settings
}

/** Stores a session's settings, when it was last seen, and the values that the user last sent. */
export function persistSession({ id, session, stores }) {
  function saveSettings(settings) {
    if (!isEqual(settings, storedSettings(stores, id))) stores.settings.put(id, { ...settings, updatedAt: Date.now() })
  }

  function saveLastSeen() {
    const { status, heardAt } = session.snapshot()
    if (status) stores.lastSeen.update(id, { lastSeenAt: heardAt, mode: status.mode, state: status.state })
  }

  function saveRecentRate(mlH) {
    const earlier = (stores.lastUsed.get(id)?.recentRates ?? []).filter(rate => rate !== mlH)
    stores.lastUsed.update(id, { recentRates: [mlH, ...earlier].slice(0, RECENT_RATES) })
  }

  session.events.on('status', status => {
    saveSettings(status.settings)
    const { lastSeenAt = 0, state } = stores.lastSeen.get(id) ?? {}
    const isDue = Math.abs(Date.now() - lastSeenAt) > SAVE_LAST_SEEN_EVERY_MS
    if (isDue || state !== status.state) saveLastSeen()
  })
  session.events.on('command', ({ name, args, status }) => {
    if (status !== 'acked') return
    if (name === 'set_settings') saveSettings({ ...session.settings(), ...args })
    if (name === 'start_run') stores.lastUsed.update(id, { lastMode: args.mode, [args.mode]: args.program })
    if (name === 'set_rate' && args.mlH > 0) saveRecentRate(args.mlH)
  })
  session.events.on('lost', saveLastSeen)
}
