import { MAX_FRAME_BYTES, readFrame, toPhone } from '../../protocol/messages.js'
import { readServerAddress } from '../../protocol/serverAddress.js'

/**
 * One WebSocket that speaks the protocol. It calls nothing back once it is closed, from either end, and it refuses
 * an address to which a code or token would travel unencrypted.
 */
export function openSocket({ WebSocket, server, onOpen, onMessage, onUnreadable, onClose }) {
  const { url, problem } = readServerAddress(server)
  if (problem) throw new Error(problem)
  const socket = new WebSocket(url)

  function close() {
    socket.onopen = socket.onmessage = socket.onclose = null
    socket.close()
  }

  socket.onopen = onOpen
  socket.onmessage = ({ data }) => {
    const read = data.length <= MAX_FRAME_BYTES ? readFrame(data, toPhone) : { problem: 'The frame is too large' }
    if (read.message) onMessage(read.message)
    else onUnreadable?.(read.problem)
  }
  // An error is always followed by a close, which is where it is handled.
  socket.onerror = () => {}
  socket.onclose = () => {
    close()
    onClose()
  }

  return { send: frame => socket.send(JSON.stringify(frame)), close }
}
