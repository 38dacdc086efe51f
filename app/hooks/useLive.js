import useFed from './useFed'

/** A controller's live snapshot. With `select`, it redraws only when that part changes. */
export default function useLive(controllerId, select) {
  return useFed(['live', controllerId], select)
}
