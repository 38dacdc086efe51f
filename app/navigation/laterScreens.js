import { lazy } from 'react'

const load = () => import('../screens/later')

/** A screen or sheet that the first screen does not wait for. */
export const later = name => lazy(async () => ({ default: (await load())[name] }))

/** Fetches them ahead of need, so that they still open once the network is gone. A failure shows when one is opened. */
export const fetchLaterScreens = () => load().catch(() => {})
