import assert from 'node:assert/strict'
import { once } from 'node:events'
import http from 'node:http'
import { test } from 'node:test'
import { WebSocket, WebSocketServer } from 'ws'
import { createBrowserSocket } from './browserSocket.js'

// As in a browser, where an error that nobody listens for is no crash.
class QuietSocket extends WebSocket {
  constructor(url) {
    super(url)
    this.on('error', () => {})
  }
}

/** A server whose answers the test sets: `health` is a status, 'refuse' or 'hang'. It lists what it was `asked`. */
async function site(t) {
  const state = { health: 200, takesSockets: true, asked: [] }
  const sockets = new WebSocketServer({ noServer: true })
  const server = http.createServer((request, response) => {
    state.asked.push(request.url)
    if (state.health === 'refuse') response.destroy()
    else if (state.health !== 'hang') response.writeHead(state.health).end()
  })
  server.on('upgrade', (request, socket, head) => {
    state.asked.push(request.url)
    if (!state.takesSockets) return socket.destroy()
    return sockets.handleUpgrade(request, socket, head, peer => peer.on('message', text => peer.send(`${text}!`)))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  t.after(() => {
    sockets.clients.forEach(peer => peer.terminate())
    server.close().closeAllConnections()
  })
  return Object.assign(state, { url: `ws://127.0.0.1:${server.address().port}/ws` })
}

/** The server's echo, or 'closed'. */
const tryOnce = (Socket, url) =>
  new Promise(resolve => {
    const socket = new Socket(url)
    socket.onopen = () => socket.send('hello')
    socket.onmessage = ({ data }) => resolve(data)
    socket.onclose = () => resolve('closed')
  })

async function afterOneFailure(t) {
  const server = await site(t)
  const Socket = createBrowserSocket({ WebSocket: QuietSocket, fetch })
  server.takesSockets = false
  assert.equal(await tryOnce(Socket, server.url), 'closed')
  assert.deepEqual(server.asked.splice(0), ['/ws'])
  server.takesSockets = true
  return { server, Socket }
}

for (const health of ['refuse', 502]) {
  test(`no handshake follows a failed one until the health check stops answering ${health}`, async t => {
    const { server, Socket } = await afterOneFailure(t)
    server.health = health
    for (let tries = 0; tries < 3; tries++) assert.equal(await tryOnce(Socket, server.url), 'closed')
    assert.deepEqual(server.asked.splice(0), Array(3).fill('/healthz'))

    server.health = 200
    for (let tries = 0; tries < 2; tries++) assert.equal(await tryOnce(Socket, server.url), 'hello!')
    assert.deepEqual(server.asked, ['/healthz', '/ws', '/ws'])
  })
}

for (const health of [404, 'hang']) {
  test(`a health check that is missing (${health}) does not keep the socket shut`, async t => {
    const { server, Socket } = await afterOneFailure(t)
    server.health = health
    assert.equal(await tryOnce(Socket, server.url), 'hello!')
  })
}

test('the socket opens again in Safari 15, which has no AbortSignal.timeout', async t => {
  const { server, Socket } = await afterOneFailure(t)
  t.mock.method(AbortSignal, 'timeout', () => {
    throw new TypeError('AbortSignal.timeout is not a function')
  })
  assert.equal(await tryOnce(Socket, server.url), 'hello!')
})

test('a health check that is always blocked holds the socket back for 90 s at most', async t => {
  const { server, Socket } = await afterOneFailure(t)
  server.health = 'refuse'
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 90000 })
  assert.equal(await tryOnce(Socket, server.url), 'hello!')
})

test('a socket that is closed during the check never opens', async t => {
  const { server, Socket } = await afterOneFailure(t)
  new Socket(server.url).close()
  assert.equal(await tryOnce(Socket, server.url), 'hello!')
  assert.deepEqual(server.asked.toSorted(), ['/healthz', '/healthz', '/ws'])
})

for (const [state, handshakes] of Object.entries({ opening: 2, open: 2, closed: 3 })) {
  test(`an early socket that is ${state} serves at most one link`, async t => {
    const server = await site(t)
    const early = new QuietSocket(server.url)
    if (state !== 'opening') await once(early, 'open')
    if (state === 'closed') early.close()
    const Socket = createBrowserSocket({ WebSocket: QuietSocket, fetch, early })
    const echoes = await Promise.all([tryOnce(Socket, server.url), tryOnce(Socket, server.url)])
    assert.deepEqual([echoes, server.asked.length], [['hello!', 'hello!'], handshakes])
  })
}
