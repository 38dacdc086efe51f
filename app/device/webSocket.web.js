import { createBrowserSocket } from './browserSocket'

/** The page's first script, public/earlySocket.js, may have begun to open one. */
export const socketClass = () => createBrowserSocket({ WebSocket, fetch, early: window.earlySocket })
