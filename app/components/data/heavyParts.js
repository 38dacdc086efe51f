// All that needs Victory, FlashList or Papa, behind one import. On the web, whatever two lazy imports share is loaded
// before the first screen, so nothing else may import these.
export { default as exportRun } from './exportRun'
export { default as LiveGraph } from './LiveGraph'
export { default as RunDetails } from './RunDetails'
