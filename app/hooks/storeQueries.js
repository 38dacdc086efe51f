import { useQuery } from '@tanstack/react-query'
import { storeQueries } from '../context/queryCache'
import { useServices } from '../context/ServicesContext'
import { describeColumn } from '../domain/column'

// Live and stored state. These always have data. With `select`, a component redraws only when that part changes.

function useStoreQuery({ key, read }, select) {
  const services = useServices()
  const queryFn = () => read(services)
  return useQuery({ queryKey: key, queryFn, initialData: queryFn, gcTime: Infinity, select }).data
}

/** Everything live about a controller: see `api/session.js`. */
export const useSnapshot = (controllerId, select) => useStoreQuery(storeQueries.snapshot(controllerId), select)

/** The paired controllers, by name. */
export const usePairedControllers = select => useStoreQuery(storeQueries.controllers(), select)

/** The controllers that have an alarm or an undelivered stop. */
export const useUrgentControllers = select => useStoreQuery(storeQueries.urgent(), select)

export const useLastSeen = controllerId => useStoreQuery(storeQueries.lastSeen(controllerId))

export const useLastUsed = (controllerId, select) => useStoreQuery(storeQueries.lastUsed(controllerId), select)

export const usePrefs = () => useStoreQuery(storeQueries.prefs())

/** Everything that needs a person, gravest first: see `api/attention/attention.js`. */
export const useAttention = select => useStoreQuery(storeQueries.attention(), select)

/** What this device does while the app is out of sight: see `api/watch/watch.js`. */
export const useAlarmWatch = select => useStoreQuery(storeQueries.watch(), select)

export const useNotices = select => useStoreQuery(storeQueries.notices(), select)

export const useSettings = controllerId => useSnapshot(controllerId, snapshot => snapshot.settings)

/** Null if there is none with this id. */
export const usePairedController = controllerId =>
  usePairedControllers(all => all.find(({ id }) => id === controllerId) ?? null)

/** The column against the reference that the user has pinned, in words. */
export function useColumn(controllerId) {
  const pinned = useLastUsed(controllerId, lastUsed => lastUsed.reference ?? null)
  return useSnapshot(controllerId, snapshot => describeColumn(snapshot, pinned))
}
