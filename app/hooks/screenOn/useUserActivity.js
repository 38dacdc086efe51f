/** Props for a view that report each touch within it: `onMove` as it begins, and `onTap` as it ends. */
export default function useUserActivity({ onMove, onTap }) {
  return { onTouchStart: onMove, onTouchEnd: onTap }
}
