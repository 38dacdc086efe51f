// Runs ahead of the app, so that on a return visit the handshake's round trips pass while the app loads.
// app/device/webSocket.web.js takes the socket over.
try {
  const url = `${location.origin.replace(/^http/, 'ws')}/ws`
  const isPairedHere = Object.values(localStorage).some(record => record.includes(`"${url}"`))
  if (isPairedHere) window.earlySocket = new WebSocket(url)
} catch {
  // Storage is blocked for this site, which the app reports.
}
