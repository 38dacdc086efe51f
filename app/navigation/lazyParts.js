import lazyModule from '../components/core/lazyModule'

// Only two modules, because on the web whatever two lazy imports share is loaded before the first screen.
const controlParts = lazyModule(() => import('./controlParts'))
const dataParts = lazyModule(() => import('./dataParts'))

export const controlPart = controlParts.part
export const dataPart = dataParts.part

/** Fetches them ahead of need, so that they still open once the network is gone. A failure shows when one is opened. */
export const fetchLazyParts = () =>
  controlParts
    .fetch()
    .then(dataParts.fetch)
    .catch(() => {})
