import { notifyManager, QueryClient } from '@tanstack/react-query'
import debounce from 'lodash.debounce'
import { isInFront, onFrontChange } from '../device/foreground'

// A sped-up controller sends 50 statuses a second, which is more than anyone can read.
const REDRAW_MS = 200

// In the status's own task, so that all of the screen shows the same one however fast they come.
notifyManager.setScheduler(callback => queueMicrotask(callback))

export const createQueryClient = () =>
  new QueryClient({
    // Everything is read from this device, so it must not pause when the network is gone.
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  })

/** `add(key, work)` does work for the screen now or, while the app is hidden, only the last of each key on its return. */
export function createFrontQueue() {
  const waiting = new Map()
  let isClosed = false
  const stopListening = onFrontChange(() => {
    if (!isInFront()) return
    const due = [...waiting.values()]
    waiting.clear()
    due.forEach(work => work())
  })
  return {
    add(key, work) {
      if (isClosed) return
      if (isInFront()) work()
      else waiting.set(key, work)
    },
    close() {
      isClosed = true
      stopListening()
    },
  }
}

/** The queries of live and stored state: each one's key, and how it is read from the services. */
export const storeQueries = {
  controllers: () => ({
    key: ['controllers'],
    read: ({ stores }) => stores.controllers.all().sort((a, b) => a.name.localeCompare(b.name)),
  }),
  snapshot: id => ({ key: ['snapshot', id], read: ({ sessions }) => sessions.snapshot(id) }),
  urgent: () => ({ key: ['urgent'], read: ({ sessions }) => sessions.urgent() }),
  lastSeen: id => ({ key: ['lastSeen', id], read: ({ stores }) => stores.lastSeen.get(id) ?? {} }),
  lastUsed: id => ({ key: ['lastUsed', id], read: ({ stores }) => stores.lastUsed.get(id) ?? {} }),
  prefs: () => ({ key: ['prefs'], read: ({ prefs }) => prefs.get() }),
  attention: () => ({ key: ['attention'], read: ({ attention }) => attention.list() }),
  watch: () => ({ key: ['watch'], read: ({ watch }) => watch.get() }),
  notices: () => ({ key: ['notices'], read: ({ notices }) => notices.get() }),
}

/** The part of a snapshot whose changes are shown at once. */
const urgentPartOf = ({ status, connection, alarm, pending, unconfirmed, stopWaiting }) =>
  JSON.stringify([status?.state, connection, alarm, pending, unconfirmed, stopWaiting])

/** Copies the stores' changes into the query cache of an app in front. Only changes of readings wait for a redraw. */
export function syncQueryCache(services) {
  const { queryClient, stores, sessions, prefs, notices, attention, watch, whenInFront } = services
  const throttledRefreshes = new Map()
  const urgentParts = new Map()

  // A query that no screen has asked for yet will read the stores when one does.
  function refresh({ key, read }) {
    whenInFront(key.join('/'), () => queryClient.getQueryState(key) && queryClient.setQueryData(key, read(services)))
  }

  function refreshSnapshotSoon(id) {
    if (!throttledRefreshes.has(id)) {
      throttledRefreshes.set(id, debounce(refresh, REDRAW_MS, { leading: true, maxWait: REDRAW_MS }))
    }
    throttledRefreshes.get(id)(storeQueries.snapshot(id))
  }

  function refreshSession(id) {
    const urgentPart = urgentPartOf(sessions.snapshot(id))
    if (urgentPart === urgentParts.get(id)) return refreshSnapshotSoon(id)
    urgentParts.set(id, urgentPart)
    refresh(storeQueries.snapshot(id))
    return refresh(storeQueries.urgent())
  }

  sessions.subscribe(id => whenInFront(`session/${id}`, () => refreshSession(id)))
  stores.controllers.subscribe(() => {
    refresh(storeQueries.controllers())
    refresh(storeQueries.urgent())
  })
  stores.lastSeen.subscribe(id => refresh(storeQueries.lastSeen(id)))
  stores.lastUsed.subscribe(id => refresh(storeQueries.lastUsed(id)))
  stores.settings.subscribe(id => refresh(storeQueries.snapshot(id)))
  prefs.subscribe(() => refresh(storeQueries.prefs()))
  attention.subscribe(() => refresh(storeQueries.attention()))
  watch.subscribe(() => refresh(storeQueries.watch()))
  notices.subscribe(() => refresh(storeQueries.notices()))
}
