/** A phone has none: its links reach `getStateFromPath` whole. */
export function takeFragments() {}
