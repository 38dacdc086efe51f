/** The page talks only to the server that it came from. */
export const homeServer = { address: window.location.origin, fixed: true }
