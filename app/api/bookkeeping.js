import isEqual from 'fast-deep-equal'
import { DEFAULT_SETTINGS } from '../../protocol/settings.js'

const SIGHTING_EVERY_MS = 30000
const RECENT_RATES = 4

/** The settings that a controller last confirmed, for when it is offline or does not report them. */
export function storedSettings(stores, id) {
  const { updatedAt, ...settings } = stores.settings.get(id) ?? DEFAULT_SETTINGS
  return settings
}

/** Writes what a session hears to the run archive and the small stores. Returns the function that ends it. */
export function keepBooks({ id, session, stores, archive }) {
  const recorder = archive.recorder(id, { requestHistory: session.requestHistory })

  function keepSettings(settings) {
    if (!isEqual(settings, storedSettings(stores, id))) stores.settings.put(id, { ...settings, updatedAt: Date.now() })
  }

  function keepSighting() {
    const { status, heardAt } = session.snapshot()
    if (status) stores.sightings.update(id, { lastSeenAt: heardAt, mode: status.mode, state: status.state })
  }

  function keepHabit(name, args) {
    if (name === 'start_run') stores.habits.update(id, { lastMode: args.mode, [args.mode]: args.program })
    if (name === 'set_rate' && args.mlH > 0) {
      const earlier = (stores.habits.get(id)?.recentRates ?? []).filter(rate => rate !== args.mlH)
      stores.habits.update(id, { recentRates: [args.mlH, ...earlier].slice(0, RECENT_RATES) })
    }
  }

  const handlers = {
    status(status) {
      recorder.status(status, session.settings())
      if (status.settings) keepSettings(status.settings)
      const { lastSeenAt = 0, state } = stores.sightings.get(id) ?? {}
      if (state !== status.state || Math.abs(Date.now() - lastSeenAt) > SIGHTING_EVERY_MS) keepSighting()
    },
    command(command) {
      recorder.command(command)
      if (command.status !== 'acked') return
      if (command.name === 'set_settings') keepSettings({ ...session.settings(), ...command.args })
      keepHabit(command.name, command.args)
    },
    event: message => recorder.event(message),
    alarm: message => recorder.alarm(message),
    lost() {
      recorder.connection('Connection lost')
      keepSighting()
    },
    regained: () => recorder.connection('Connection restored'),
  }
  Object.entries(handlers).forEach(([type, handler]) => session.events.on(type, handler))

  return () => recorder.close()
}
