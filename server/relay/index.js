import { LIMITS } from '../limits.js'
import { createCredentials } from './credentials.js'
import { CLOSE, tooManyTries } from './frames.js'
import { createJoining } from './joining.js'
import { Liveness } from './liveness.js'
import { Rooms } from './rooms.js'
import { Session } from './session.js'

const NO_LOG = { debug() {}, info() {}, warn() {} }

/**
 * The routing rules, free of sockets and storage. `store` is one of server/stores, and `bus` links several relays.
 *
 * `accept(connection, address)` takes `{send(frame), close(code), ping(), pause(), resume()}` and returns its session,
 * on which the transport calls `receive(frame)`, `heard()` for a ping or pong, and `end()` once the socket has gone.
 */
export function createRelay({ store, secret, bus = null, limits = LIMITS, log = NO_LOG }) {
  const rooms = new Rooms({ store, bus, log })
  const liveness = new Liveness(limits)
  const strangersAt = new Map()

  function dropStranger(session) {
    const strangers = strangersAt.get(session.address)
    strangers.delete(session)
    if (strangers.size === 0) strangersAt.delete(session.address)
  }

  const forSessions = {
    limits,
    log,
    join: createJoining({ rooms, store, credentials: createCredentials(secret), limits, log }),
    recognise: dropStranger,
    forget(session) {
      liveness.delete(session)
      if (session.room) rooms.leave(session.room, session)
      else dropStranger(session)
    },
  }

  return {
    accept(connection, address) {
      const session = new Session(connection, address, forSessions)
      liveness.add(session)
      const strangers = (strangersAt.get(address) ?? new Set()).add(session)
      strangersAt.set(address, strangers)
      if (strangers.size > limits.strangersPerAddress) {
        // The oldest goes, not the newcomer, which may be a phone with a stop to deliver.
        const [oldest] = strangers
        oldest.close(CLOSE.tryLater, tooManyTries(limits.joinWithinMs, 'Too many sockets that have not joined'))
      }
      return session
    },

    close() {
      liveness.stop()
      // Phones first, or they would be told that their controller had gone offline.
      const { sessions } = liveness
      for (const session of sessions) if (session.role === 'phone') session.close(CLOSE.restarting)
      for (const session of sessions) session.close(CLOSE.restarting)
      rooms.close()
    },
  }
}
