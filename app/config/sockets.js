// A phone opens any number of sockets side by side.
export const OPENING_AT_ONCE = Infinity
