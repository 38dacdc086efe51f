import { once } from 'node:events'
import net from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'

/** A TCP relay in front of the server, standing for one device's network. */
export async function startWire(serverUrl) {
  const sockets = new Set()
  let state = 'up'
  let downlinkDelayMs = 0

  function join(from, to, delayMs = () => 0) {
    let inOrder = Promise.resolve()
    function pass(deliver) {
      const delay = delayMs() > 0 && sleep(delayMs(), null, { ref: false })
      inOrder = inOrder.then(() => delay).then(deliver)
    }

    sockets.add(from)
    from.on('data', bytes => pass(() => to.write(bytes)))
    from.on('error', () => {})
    from.on('close', () => {
      sockets.delete(from)
      pass(() => to.end())
    })
    if (state === 'stalled') from.pause()
  }

  const listener = net.createServer(client => {
    if (state === 'cut') return client.destroy()
    const server = net.connect(new URL(serverUrl).port, '127.0.0.1')
    join(client, server)
    return join(server, client, () => downlinkDelayMs)
  })
  await once(listener.listen(0, '127.0.0.1'), 'listening')

  function become(next, action) {
    state = next
    sockets.forEach(action)
  }

  const cut = () => become('cut', socket => socket.destroy())
  return {
    url: `http://127.0.0.1:${listener.address().port}`,
    cut,
    /** Holds every byte, and tells neither end. */
    stall: () => become('stalled', socket => socket.pause()),
    /** Leaves the present connections dead but open, as a change of network does, and lets new ones through. */
    strand: () => become('up', socket => socket.pause()),
    /** Whatever the server sends from now on takes this long. */
    delay: ms => (downlinkDelayMs = ms),
    restore: () => become('up', socket => socket.resume()),
    close() {
      cut()
      listener.close()
    },
  }
}
