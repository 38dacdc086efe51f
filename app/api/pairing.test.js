import assert from 'node:assert/strict'
import { once } from 'node:events'
import { test } from 'node:test'
import { WebSocket, WebSocketServer } from 'ws'
import { requestPairing } from './pairing.js'

/** A server that turns the first sockets away, as iOS does while it asks, and hands later ones to `answer`. */
async function serverAfter(t, refusals, answer) {
  const seen = { tries: 0, frames: [] }
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0, verifyClient: () => ++seen.tries > refusals })
  server.on('connection', socket =>
    socket.on('message', frame => {
      seen.frames.push(JSON.parse(frame))
      answer(socket)
    }),
  )
  await once(server, 'listening')
  t.after(() => server.close())
  const address = `127.0.0.1:${server.address().port}`
  const pair = signal => requestPairing({ WebSocket, server: address, id: 'A1B2C3D4E5F6', code: '123456', signal })
  return { seen, pair }
}

test('a socket that fails to open is tried again', async t => {
  const { seen, pair } = await serverAfter(t, 3, socket => socket.send('{"op":"paired","token":"t"}'))
  assert.equal((await pair()).token, 't')
  assert.deepEqual(seen, { tries: 4, frames: [{ op: 'pair', id: 'A1B2C3D4E5F6', code: '123456' }] })
})

test('a code is never sent twice, and a server that drops it is not taken for a silent controller', async t => {
  const { seen, pair } = await serverAfter(t, 0, socket => socket.terminate())
  assert.deepEqual(await pair(), { reason: 'unreachable' })
  assert.equal(seen.frames.length, 1)
})

test('a request that is called off takes no token', async t => {
  const request = new AbortController()
  const { pair } = await serverAfter(t, 0, socket => {
    request.abort()
    socket.send('{"op":"paired","token":"t"}')
  })
  assert.deepEqual(await pair(request.signal), { reason: 'cancelled' })
})
