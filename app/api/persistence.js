import isEqual from 'fast-deep-equal'
import { isOffered } from '../../protocol/commands.js'
import { DEFAULT_SETTINGS } from '../../protocol/settings.js'

const SAVE_READINGS_EVERY_MS = 30000
const SAVE_OUTPUTS_EVERY_MS = 2000
const RECENT_RATES = 4

// Under PID the power is one more reading.
const outputsOf = ({ valves, rateMlH, pid, powerPct }) => [valves, rateMlH, pid?.on ? pid : powerPct]

/** The settings that a controller last confirmed, for when it is offline or does not report them. */
export function storedSettings(stores, id) {
  const { updatedAt, ...settings } = stores.settings.get(id) ?? DEFAULT_SETTINGS
  return settings
}

/** Stores a session's settings, what it was last seen doing, and the values that the user last sent. */
export function persistSession({ id, session, stores }) {
  let saved = null

  function saveSettings(settings) {
    if (!isEqual(settings, storedSettings(stores, id))) stores.settings.put(id, { ...settings, updatedAt: Date.now() })
  }

  function saveLastSeen() {
    const { status, heardAt } = session.snapshot()
    if (!status) return
    const { mode, state } = status
    saved = { at: Date.now(), state, outputs: outputsOf(status) }
    stores.lastSeen.update(id, { lastSeenAt: heardAt, mode, state, offersPing: isOffered('ping', status) })
    if (state !== 'idle') stores.lastStatus.put(id, { status, heardAt })
    else if (stores.lastStatus.get(id)) stores.lastStatus.remove(id)
  }

  function isSaveDue(status) {
    if (status.state !== saved?.state) return true
    const waitMs = isEqual(outputsOf(status), saved.outputs) ? SAVE_READINGS_EVERY_MS : SAVE_OUTPUTS_EVERY_MS
    return Math.abs(Date.now() - saved.at) > waitMs
  }

  function saveRecentRate(mlH) {
    const earlier = (stores.lastUsed.get(id)?.recentRates ?? []).filter(rate => rate !== mlH)
    stores.lastUsed.update(id, { recentRates: [mlH, ...earlier].slice(0, RECENT_RATES) })
  }

  session.events.on('status', status => {
    saveSettings(status.settings)
    if (isSaveDue(status)) saveLastSeen()
  })
  session.events.on('command', ({ name, args, status }) => {
    if (status !== 'acked') return
    if (name === 'set_settings') saveSettings({ ...session.settings(), ...args })
    if (name === 'start_run') stores.lastUsed.update(id, { lastMode: args.mode, [args.mode]: args.program })
    if (name === 'set_rate' && args.mlH > 0) saveRecentRate(args.mlH)
    saveLastSeen()
  })
  session.events.on('lost', saveLastSeen)
}
