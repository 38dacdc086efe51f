// All that needs Victory, FlashList, Papa or moment, in one module for the same reason as `formsChunk.js`.
export { default as LastSeen } from '../components/controllers/LastSeen'
export { LiveGraph } from '../components/data/graphs/RunGraphs'
export { default as RunLimitNotice } from '../components/data/RunLimitNotice'
export { default as Data } from '../screens/Data'
