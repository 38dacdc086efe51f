import { lazy } from 'react'

const LOADERS = {
  AddController: () => import('../screens/AddController'),
  StartRun: () => import('../screens/StartRun'),
  Manual: () => import('../screens/Manual'),
  Calibration: () => import('../screens/Calibration'),
  Settings: () => import('../screens/Settings'),
  Data: () => import('../screens/Data'),
}

/** The screens that the first one does not wait for. */
export const laterScreens = Object.fromEntries(Object.entries(LOADERS).map(([name, load]) => [name, lazy(load)]))

/** Fetches them ahead of need, so that they still open once the network is gone. A failure shows when one is opened. */
export const fetchLaterScreens = () => Promise.allSettled(Object.values(LOADERS).map(load => load()))
