import { LIMITS } from '../limits.js'
import { createCredentials } from './credentials.js'
import { CLOSE, tooManyTries } from './frames.js'
import { createJoining } from './joining.js'
import { Liveness } from './liveness.js'
import { Rooms } from './rooms.js'
import { Session } from './session.js'

const NO_LOG = { info() {}, warn() {} }

/** The routing rules, free of sockets and storage. `store` is one of server/stores, and `bus` links several relays. */
export function createRelay({ store, secret, bus = null, limits = LIMITS, log = NO_LOG }) {
  const rooms = new Rooms({ store, bus, limits, log })
  const liveness = new Liveness(limits)
  const unjoinedByAddress = new Map()

  function addUnjoined(session) {
    const unjoined = unjoinedByAddress.get(session.address) ?? new Set()
    unjoinedByAddress.set(session.address, unjoined.add(session))
    if (unjoined.size <= limits.unjoinedPerAddress) return
    // The oldest goes, not the newcomer, which may be a phone with a stop to deliver.
    const [oldest] = unjoined
    oldest.close(CLOSE.tryLater, tooManyTries(limits.joinWithinMs, 'Too many sockets that have not joined'))
  }

  function removeUnjoined(session) {
    const unjoined = unjoinedByAddress.get(session.address)
    unjoined.delete(session)
    if (unjoined.size === 0) unjoinedByAddress.delete(session.address)
  }

  const forSessions = {
    limits,
    log,
    join: createJoining({ rooms, store, credentials: createCredentials(secret), limits, log }),
    onJoined: removeUnjoined,
    onEnded(session) {
      liveness.delete(session)
      if (session.room) rooms.leave(session.room, session)
      else removeUnjoined(session)
    },
  }

  return {
    /**
     * Takes a connection, `{send(frame), close(code), ping(), pause(), resume()}`, and whether it may claim an ID that
     * the operator has not allowed. On the session that it returns, the transport calls `receive(frame)`, `heard()` for
     * a WebSocket ping, `pong()` for a pong, and `end()` once the socket has gone.
     */
    accept(connection, address, mayClaim = true) {
      const session = new Session({ connection, address, mayClaim }, forSessions)
      liveness.add(session)
      addUnjoined(session)
      return session
    },

    close() {
      liveness.stop()
      // Controllers last, or phones would be told that theirs had gone offline.
      const { sessions } = liveness
      for (const session of sessions) if (session.role !== 'controller') session.close(CLOSE.restarting)
      for (const session of sessions) session.close(CLOSE.restarting)
      rooms.close()
    },
  }
}
