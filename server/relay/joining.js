import { ALLOWED, fieldsOf, isClaimed, isRevoked, randomTag } from './credentials.js'
import { CLOSE, errorFrame, frameOf, tooManyTries, WELCOME } from './frames.js'
import { RateLimiter } from './rateLimiter.js'

const STORE_ID = 'store-id'

/** Anyone can be refused, and that must not fill the log's disk. */
const REFUSALS_LOGGED = { burst: 20, everyMs: 60000 }

const idTaken = id =>
  errorFrame('id_taken', {
    detail:
      `The server knows ${id} under another controller's key. Use another ID, or have the server's operator run: ` +
      `distillation-controller release ${id}`,
  })

const notAllowed = id =>
  errorFrame('not_allowed', {
    detail: `The server takes no new controller from this address. Have its operator run: distillation-controller allow ${id}`,
  })

/** Answers a socket's `pair`, `auth` or `hello`. It rejects if the store cannot be read or written. */
export function createJoining({ rooms, store, credentials, limits, log }) {
  const refusalsLogged = new RateLimiter(REFUSALS_LOGGED)

  /** Brings up to date the room's record, and who the other relays have under it. */
  async function lookUp(room) {
    await rooms.refresh(room)
    if (isClaimed(room.record)) await room.cluster?.findPeers(room)
  }

  async function pair(session, room, { id, code }) {
    await lookUp(room)
    if (!room.online) return session.send(errorFrame('no_answer'))

    // Only a wrong code is counted, but a right one has the same wait, or guessing would just carry on.
    const { record } = room
    const right = credentials.codeFits(id, record, code)
    const guessLimits = [
      { name: `codes:${id}:${fieldsOf(record).salt}`, ...limits.wrongCodesPerId },
      { name: `codes:${credentials.aliasOf(session.address)}`, ...limits.wrongCodesPerAddress },
    ]
    const waitMs = await store.spend(guessLimits, right ? 0 : 1)
    if (waitMs > 0) return session.send(tooManyTries(waitMs, 'Too many wrong codes'))
    if (!right || record !== room.record) {
      log.info({ id }, 'Wrong pairing code')
      return session.send(errorFrame('wrong_code'))
    }
    log.info({ id }, 'Phone paired')
    room.addPhone(session, frameOf('paired', { token: credentials.tokenFor(id, record) }))
  }

  /** No counter applies, so nobody can lock a paired phone out. */
  async function auth(session, room, { id, token }) {
    await lookUp(room)
    if (credentials.tokenFits(id, room.record, token)) {
      return room.addPhone(session, frameOf('authed', { online: room.online }))
    }
    // A refusal needs the store's word, and not a remembered record.
    const stored = await store.read(id)
    if (credentials.tokenFits(id, stored, token)) return auth(session, room, { id, token })
    session.refuseToken({ revoked: isRevoked(token, stored) })
  }

  async function hello(session, room, message) {
    const { id, code, key } = message
    await lookUp(room)
    const { record } = room
    if (isClaimed(record)) {
      if (!credentials.keyFits(id, record, key)) return refuse(session, id, idTaken, 'its ID belongs to another key')
      if (credentials.codeFits(id, record, code)) return room.addController(session, WELCOME)
    } else if (!session.mayClaim && record !== ALLOWED) {
      return refuse(session, id, notAllowed, 'its ID is new, and has not been allowed')
    }

    await writeRecord(session, record, message)
    // Whoever's write won, the record now in the store decides.
    if (!session.closed) await hello(session, room, message)
  }

  function refuse(session, id, errorFor, cause) {
    if (refusalsLogged.trySpend() === 0) log.info({ id }, `Refused a controller: ${cause}`)
    session.close(CLOSE.refused, errorFor(id))
  }

  /** Claims the ID, or gives it a new code. */
  async function writeRecord(session, oldRecord, message) {
    const { id } = message
    const isNewCode = isClaimed(oldRecord)
    const limit = isNewCode
      ? { name: `changes:${id}`, ...limits.newCodesPerId }
      : { name: `ids:${credentials.aliasOf(session.address)}`, ...limits.newIdsPerAddress }
    const waitMs = await store.spend([limit], 1)
    if (waitMs > 0) return session.close(CLOSE.tryLater, tooManyTries(waitMs, 'Too many new IDs or codes'))

    const storeId = isNewCode ? fieldsOf(oldRecord).storeId : await readStoreId()
    if (await store.replace(id, oldRecord, credentials.newRecord(message, storeId))) {
      log.info({ id }, isNewCode ? 'New code; every token is revoked' : 'ID claimed')
    }
  }

  /** Read for each claim, since Redis can lose its data under a running relay, and is another store then. */
  async function readStoreId() {
    if ((await store.read(STORE_ID)) === null) await store.replace(STORE_ID, null, randomTag())
    return store.read(STORE_ID)
  }

  const answers = { pair, auth, hello }
  return (session, message) => rooms.withRoom(message.id, room => answers[message.op](session, room, message))
}
