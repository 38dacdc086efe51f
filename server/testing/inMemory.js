import FakeTimers from '@sinonjs/fake-timers'
import { LIMITS } from '../limits.js'
import { createRelay } from '../relay/index.js'
import { createMemoryStore } from '../stores/memory.js'
import { CODE, hello, ID, SECRET } from './samples.js'

const TIMERS = ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date', 'performance']

/** The real routing rules under fake timers, with clients that record what happens to them. */
export function relayInMemory(t, { limits, store = createMemoryStore() } = {}) {
  const clock = FakeTimers.install({ toFake: TIMERS })
  const logged = []
  const write = (...entry) => logged.push(JSON.stringify(entry))
  const log = { info: write, warn: write }
  const relay = createRelay({ store, secret: SECRET, limits: { ...LIMITS, ...limits }, log })
  t.after(() => {
    relay.close()
    clock.uninstall()
  })

  function connect(address = '192.0.2.1', mayClaim = true) {
    const client = { frames: [], closedWith: null, pings: 0, paused: false }
    const session = relay.accept(
      {
        send: frame => client.frames.push(String(frame)),
        close: code => (client.closedWith = code),
        ping: () => (client.pings += 1),
        pause: () => (client.paused = true),
        resume: () => (client.paused = false),
      },
      address,
      mayClaim,
    )
    return Object.assign(client, {
      /** What has come since the last call. */
      take: () => client.frames.splice(0).map(frame => JSON.parse(frame)),
      /** Sends the messages back to back, and gives what came in answer. */
      async say(...messages) {
        for (const message of messages) session.receive(typeof message === 'string' ? message : JSON.stringify(message))
        await clock.tickAsync(0)
        return client.take()
      },
      pong: () => session.pong(),
      /** Answers pings until the relay has nothing more for it, and gives all that came. */
      takeAll() {
        const all = []
        while (client.frames.length > 0) {
          all.push(...client.take())
          client.pong()
        }
        return all
      },
      drop: () => session.end(),
    })
  }

  /** A controller and a phone that has paired with it, both with nothing left to read. */
  async function paired(id = ID) {
    const [controller, phone] = [connect(), connect()]
    await controller.say(hello({ id }))
    const [{ token }] = await phone.say({ op: 'pair', id, code: CODE })
    controller.take()
    return { controller, phone, auth: { op: 'auth', id, token } }
  }

  return { clock, relay, store, logged, connect, paired }
}
