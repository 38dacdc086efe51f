import { QueryClient } from '@tanstack/react-query'
import debounce from 'lodash.debounce'

// A sped-up controller sends 50 statuses a second, which is more than anyone can read.
const REDRAW_MS = 200

export const createQueryClient = () =>
  new QueryClient({
    // Everything is read from this device, so it must not pause when the network is gone.
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  })

/** What each query of live or stored state reads. */
export const READERS = {
  controllers: ({ stores }) => stores.controllers.all().sort((a, b) => a.name.localeCompare(b.name)),
  live: ({ fleet }, id) => fleet.snapshot(id),
  urgent: ({ fleet }) => fleet.urgent(),
  sighting: ({ stores }, id) => stores.sightings.get(id) ?? {},
  habits: ({ stores }, id) => stores.habits.get(id) ?? {},
  prefs: ({ prefs }) => prefs.get(),
  notices: ({ notices }) => notices.get(),
}

const headline = ({ status, connection, alarm, asked, stopWaiting }) =>
  JSON.stringify([status?.state, connection, alarm, asked, stopWaiting])

/** Feeds the stores' changes into the query cache. Only changes of readings wait for the next redraw. */
export function feedQueries(services) {
  const { queryClient, stores, fleet, prefs, notices } = services
  const feeds = new Map()

  // A query that no screen has asked for yet will read the stores when one does.
  function publish(name, ...ids) {
    const key = [name, ...ids]
    if (queryClient.getQueryState(key)) queryClient.setQueryData(key, READERS[name](services, ...ids))
  }

  function publishLive(id) {
    if (!feeds.has(id)) {
      feeds.set(id, { soon: debounce(() => publish('live', id), REDRAW_MS, { leading: true, maxWait: REDRAW_MS }) })
    }
    const feed = feeds.get(id)
    const latest = headline(fleet.snapshot(id))
    if (latest === feed.headline) return feed.soon()
    feed.headline = latest
    publish('live', id)
    return publish('urgent')
  }

  fleet.subscribe(publishLive)
  stores.controllers.subscribe(() => ['controllers', 'urgent'].forEach(name => publish(name)))
  stores.sightings.subscribe(id => publish('sighting', id))
  stores.habits.subscribe(id => publish('habits', id))
  stores.settings.subscribe(id => publish('live', id))
  prefs.subscribe(() => publish('prefs'))
  notices.subscribe(() => publish('notices'))
}
