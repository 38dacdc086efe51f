import { describeColumn } from '../domain/column'
import useFed from './useFed'
import useLive from './useLive'

/** The column against the reference that the user has pinned, in words. */
export default function useColumn(controllerId) {
  const pinned = useFed(['habits', controllerId], habits => habits.reference ?? null)
  return useLive(controllerId, snapshot => describeColumn(snapshot, pinned))
}
