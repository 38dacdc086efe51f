import { createBrowserSocket } from './browserSocket'

function isPaired() {
  try {
    return Object.keys(localStorage).some(key => key.startsWith('token.'))
  } catch {
    // Storage is blocked for this site, which the stores report.
    return false
  }
}

// index.js imports this file first, so on a return visit the handshake's round trips pass while the app starts.
const early = !__DEV__ && isPaired() ? new WebSocket(`${location.origin.replace(/^http/, 'ws')}/ws`) : null

export const socketClass = () => createBrowserSocket({ WebSocket, fetch, early })
