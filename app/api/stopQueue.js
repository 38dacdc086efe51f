import { commandFrame, EMERGENCY_STOP } from '../../protocol/commands.js'
import { ACK_WAIT_MS } from '../../protocol/timing.js'

const RESEND_MS = 2000
const REMEMBERED_IDS = 20

/**
 * Sends a controller's emergency stops until each is acknowledged. They are stored, so a restart loses none, unless
 * `onUnsaved` is called.
 */
export function createStopQueue({
  controllerId,
  stores: { stops, lastSeen },
  link,
  clock,
  nextEnvelope,
  onChange,
  onUnsaved,
}) {
  let timer
  let flushedAt = -Infinity
  let knownIds = []

  const waiting = () => stops.all().filter(stop => stop.controllerId === controllerId)
  const ownIds = () => lastSeen.get(controllerId)?.stopIds ?? []
  const isOwn = stopId => ownIds().includes(stopId)

  function flush() {
    clearTimeout(timer)
    const queued = waiting()
    if (queued.length === 0) return
    queued.forEach(({ frame }) => link.send(frame))
    flushedAt = clock.now()
    timer = setTimeout(() => {
      if (link.isUp()) link.reconnectIfQuiet(ACK_WAIT_MS)
      flush()
    }, RESEND_MS)
  }

  // The store is the one source, so a stop pressed in another tab, or before a restart, is sent like any other.
  function syncWithStore() {
    const ids = waiting().map(({ frame }) => frame.id)
    const isNew = ids.some(id => !knownIds.includes(id))
    const changed = isNew || ids.length !== knownIds.length
    knownIds = ids
    if (isNew) flush()
    if (changed) onChange(ids.length > 0)
  }

  const unsubscribe = stops.subscribe(syncWithStore)

  return {
    start: syncWithStore,
    flush,
    isWaiting: () => knownIds.length > 0,
    isOwn,

    resendIfDue() {
      if (knownIds.length > 0 && clock.now() - flushedAt >= RESEND_MS) flush()
    },

    press() {
      const earlier = waiting()
      const pressedAt = Date.now()
      // Each press has its own id: the controller would answer an id that it has seen without acting on it.
      const frame = commandFrame({ ...nextEnvelope(), name: EMERGENCY_STOP, args: { pressedAt } })
      stops.put(frame.id, { controllerId, frame, sentAt: pressedAt }).then(stored => {
        if (stored) earlier.forEach(stop => stops.remove(stop.frame.id))
        else if (knownIds.includes(frame.id)) onUnsaved()
      })
      if (!link.isUp()) link.reconnectIfQuiet(ACK_WAIT_MS)
      lastSeen.update(controllerId, { stopIds: [frame.id, ...ownIds()].slice(0, REMEMBERED_IDS) })
      return frame
    },

    /** The stop that a status shows as an alarm: when it was pressed, and whether on this device. Else null. */
    latchedIn(status) {
      const { stopId, pressedAt = null } = status?.conditions.find(({ figures }) => figures.stopId)?.figures ?? {}
      return stopId ? { pressedAt, isOwn: isOwn(stopId) } : null
    },

    /** The stop that this ack settles, as a command, or null if it is for none. */
    acknowledge(id) {
      if (!knownIds.includes(id)) return null
      const { frame, sentAt } = stops.get(id)
      stops.remove(id)
      return { id, name: frame.name, args: frame.args, sentAt, status: 'acked' }
    },

    close() {
      clearTimeout(timer)
      unsubscribe()
    },
  }
}
