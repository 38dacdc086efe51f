import lazyModule from '../components/core/lazyModule'

const screens = lazyModule(() => import('../screens/later'))

/** A screen or sheet that the first screen does not wait for. */
export const later = screens.part

/** Fetches them ahead of need, so that they still open once the network is gone. A failure shows when one is opened. */
export const fetchLaterScreens = () => screens.fetch().catch(() => {})
