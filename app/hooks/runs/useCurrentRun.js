import useRun from './useRun'
import useRunList from './useRunList'

/** The run in the controller's present status, or null. */
export default function useCurrentRun(controllerId) {
  return useRun(controllerId, useRunList(controllerId).data?.presentId)
}
