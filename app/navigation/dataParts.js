// All that needs Victory, FlashList, Papa or moment.
export { default as LastSeen } from '../components/controllers/LastSeen'
export { default as LiveGraph } from '../components/data/LiveGraph'
export { default as OldestRunNote } from '../components/data/OldestRunNote'
export { default as Data } from '../screens/Data'
