import { stampOf } from './credentials.js'
import { CLOSE, errorFrame, frameOf, tooManyTries, WELCOME } from './frames.js'

/** Answers a stranger's `pair`, `auth` or `hello`. It rejects if the answer needs a store that is away. */
export function createJoining({ rooms, store, credentials, limits, log }) {
  /** The room's record, and who the other relays have under it. */
  async function lookUp(room) {
    await rooms.refresh(room)
    if (room.record !== null) await room.cluster?.survey(room)
  }

  function admitPhone(session, room, greeting) {
    if (!session.enter(room, 'phone')) return
    session.send(greeting)
    room.addPhone(session)
  }

  async function pair(session, room, { id, code }) {
    await lookUp(room)
    if (!room.online) return session.send(errorFrame('no_answer'))

    // Only a wrong code is charged, but a right one waits out the same debt, or guessing would just carry on.
    const { record } = room
    const right = credentials.codeFits(id, record, code)
    const allowances = [
      { name: `codes:${id}:${stampOf(record)}`, ...limits.wrongCodesPerId },
      { name: `codes:${credentials.aliasOf(session.address)}`, ...limits.wrongCodesPerAddress },
    ]
    const waitMs = await store.spend(allowances, right ? 0 : 1)
    if (waitMs > 0) return session.send(tooManyTries(waitMs, 'Too many wrong codes'))
    if (!right || record !== room.record) {
      log.info({ id }, 'Wrong pairing code')
      return session.send(errorFrame('wrong_code'))
    }
    log.info({ id }, 'Phone paired')
    admitPhone(session, room, frameOf('paired', { token: credentials.tokenFor(id, record) }))
  }

  /** No counter applies, so nobody can lock a paired phone out. */
  async function auth(session, room, { id, token }) {
    await lookUp(room)
    if (room.record !== null && credentials.tokenFits(id, room.record, token)) {
      return admitPhone(session, room, frameOf('authed', { online: room.online }))
    }
    // A phone takes this for a revocation, so it needs the store's word and not a remembered record.
    const stored = await store.read(id)
    if (stored !== null && credentials.tokenFits(id, stored, token)) return auth(session, room, { id, token })
    if (stored === null && store.mayBeMissingRecords()) throw new Error('The store has only just restarted')
    session.close(CLOSE.refused, errorFrame('bad_token'))
  }

  async function hello(session, room, message) {
    const { id, code, key } = message
    await lookUp(room)
    const { record } = room
    if (record !== null && !credentials.keyFits(id, record, key)) {
      log.debug({ id }, 'Refused a controller with another key')
      return session.close(CLOSE.refused, errorFrame('id_taken'))
    }
    if (record !== null && credentials.codeFits(id, record, code)) {
      if (!session.enter(room, 'controller')) return
      session.send(WELCOME)
      return room.addController(session)
    }

    const allowance = record
      ? { name: `changes:${id}`, ...limits.newCodesPerId }
      : { name: `ids:${credentials.aliasOf(session.address)}`, ...limits.newIdsPerAddress }
    const waitMs = await store.spend([allowance], 1)
    if (waitMs > 0) return session.close(CLOSE.tryLater, tooManyTries(waitMs, 'Too many new IDs or codes'))
    if (await store.replace(id, record, credentials.newRecord(id, code, key))) {
      log.info({ id }, record ? 'New code; every token is revoked' : 'ID claimed')
    }
    // Whoever's write won, the record now in the store decides.
    if (!session.closed) await hello(session, room, message)
  }

  const answers = { pair, auth, hello }
  return (session, message) => rooms.visit(message.id, room => answers[message.op](session, room, message))
}
