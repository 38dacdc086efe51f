// Under `npm run dev` the page comes from Metro, which is not the server.
const devAddress = __DEV__ && process.env.EXPO_PUBLIC_SERVER_URL

/** The page talks only to the server that it came from. */
export const homeServer = { address: devAddress || window.location.origin, fixed: true }

// A browser shakes hands with a server one socket at a time, and Chromium holds back a socket for up to 5 s when many
// others are still opening.
export const OPENING_AT_ONCE = 4
