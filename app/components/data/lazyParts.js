import { lazy } from 'react'

export const fetchHeavyParts = () => import('./heavyParts')

const lazyPart = name => lazy(async () => ({ default: (await fetchHeavyParts())[name] }))

export const RunDetails = lazyPart('RunDetails')
export const RunGraphs = lazyPart('RunGraphs')
