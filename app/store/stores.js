import { z } from 'zod'
import { PRODUCT_VALVES, SENSORS } from '../../protocol/equipment.js'
import { commandMessage, controllerId } from '../../protocol/messages.js'
import { programSchemas } from '../../protocol/programs.js'
import { settingsSchema } from '../../protocol/settings.js'
import { statusSchema } from '../../protocol/status.js'
import { createRecordStore } from './recordStore.js'

// A `kind` leads the keys of its records, so it cannot be renamed.
const STORED = {
  controllers: {
    kind: 'controller',
    schema: z.object({ id: controllerId, name: z.string(), server: z.string(), pairedAt: z.number() }),
  },
  // The last settings that the controller confirmed.
  settings: { kind: 'settings', schema: settingsSchema.extend({ updatedAt: z.number() }) },
  // Written all through a run, so it is kept apart from what the user edits.
  lastSeen: {
    kind: 'sighting',
    schema: z
      .object({
        lastSeenAt: z.number(),
        mode: z.string(),
        state: z.string(),
        // The conditions that the user has silenced or seen.
        acknowledged: z.array(z.string()),
        // Release 1.0.0's silence. It names no alarm for certain, so it silences none.
        hushed: z.object({ runId: z.string().nullable(), kinds: z.array(z.string()) }).nullable(),
        announcedTakeoff: z.string(),
        offersPing: z.boolean(),
        // This device's latest emergency stops, and whether it has asked the present run to stop.
        stopIds: z.array(z.string()),
        askedToStop: z.boolean(),
      })
      .partial(),
  },
  // What a controller that was not idle was last doing.
  lastStatus: { kind: 'status', schema: z.object({ status: statusSchema, heardAt: z.number() }) },
  // What the user last sent, to fill forms with.
  lastUsed: {
    kind: 'habits',
    schema: z
      .object({
        ...programSchemas,
        lastMode: z.string(),
        recentRates: z.array(z.number()),
        productValve: z.enum(PRODUCT_VALVES),
        measuredMl: z.number(),
        pidGoal: z.object({ targetC: z.number(), sensor: z.enum(SENSORS) }),
        reference: z.object({ runId: z.string().nullable(), columnC: z.number() }).nullable(),
      })
      .partial(),
  },
  // Keyed by the command's id, so that one tab's ack cannot clear another tab's newer stop.
  stops: { kind: 'stop', schema: z.object({ controllerId, frame: commandMessage, sentAt: z.number() }) },
  // Other commands whose outcome is not known yet, also by their ids. `situation` is where the run stood at the time.
  commands: {
    kind: 'command',
    schema: z.object({
      id: z.string(),
      controllerId,
      name: z.string(),
      args: z.record(z.string(), z.unknown()),
      sentAt: z.number(),
      situation: z.record(z.string(), z.unknown()),
    }),
  },
  prefs: {
    kind: 'prefs',
    schema: z.object({ keepScreenOn: z.boolean(), graphWindow: z.enum(['15m', '1h', 'all']) }).partial(),
  },
}

/** Everything kept but runs and tokens. Unless it says otherwise, a record's id is its controller's. */
export function createStores({ storage, onProblem }) {
  const stores = Object.fromEntries(
    Object.entries(STORED).map(([name, stored]) => [name, createRecordStore({ storage, onProblem, ...stored })]),
  )
  const load = keys => Promise.all(Object.values(stores).map(store => store.load(keys)))
  const loadAll = () =>
    storage.getAllKeys().then(load, () => onProblem('This device’s storage cannot be read, so nothing was loaded.'))
  return { ...stores, load, loadAll }
}

const DEFAULT_PREFS = { keepScreenOn: true, graphWindow: '1h' }
const PREFS_ID = 'app'

/** The one record of `stores.prefs`, with its defaults. */
export function createPrefs(store) {
  return {
    get: () => ({ ...DEFAULT_PREFS, ...store.get(PREFS_ID) }),
    set: change => store.update(PREFS_ID, change),
    subscribe: store.subscribe,
  }
}
