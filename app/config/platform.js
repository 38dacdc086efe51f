/** People host their own server, so a phone build only suggests one. */
export const homeServer = { address: process.env.EXPO_PUBLIC_SERVER_URL ?? '', fixed: false }

// A phone opens any number of sockets side by side.
export const OPENING_AT_ONCE = Infinity
