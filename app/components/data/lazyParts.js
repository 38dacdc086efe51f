import lazyModule from '../core/lazyModule'

const heavyParts = lazyModule(() => import('./heavyParts'))

export const fetchHeavyParts = heavyParts.fetch
export const LiveGraph = heavyParts.part('LiveGraph')
export const RunDetails = heavyParts.part('RunDetails')
