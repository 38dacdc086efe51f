/** On a phone a covered screen stays drawn, for the back gesture, and the navigator freezes it. */
export default function useIsDrawn() {
  return true
}
