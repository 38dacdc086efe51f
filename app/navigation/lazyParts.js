import lazyModule from '../components/core/lazyModule'

const RETRY_MS = 4000

// Only two modules, because on the web whatever two lazy imports share is loaded before the first screen.
const controlParts = lazyModule(() => import('./controlParts'))
const dataParts = lazyModule(() => import('./dataParts'))

export const controlPart = controlParts.part
export const dataPart = dataParts.part

/** Fetches them ahead of need, so that they still open once the network is gone, and keeps trying until it has. */
export const fetchLazyParts = () =>
  controlParts
    .fetch()
    .then(dataParts.fetch)
    .catch(() => setTimeout(fetchLazyParts, RETRY_MS))
