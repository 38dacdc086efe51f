import { createHmac, createSecretKey, randomBytes, timingSafeEqual } from 'node:crypto'

const FORMAT = '1'
const TOKEN = /^1\.(?:(?<storeId>[\w-]{12})\.)?[\w-]{43}$/

/** What the operator's commands leave in the place of a pairing record. */
export const ALLOWED = 'allowed'
export const RELEASED = 'released'

export const isClaimed = record => record !== null && record !== ALLOWED && record !== RELEASED

export const randomTag = () => randomBytes(9).toString('base64url')

/**
 * A pairing record is the string `format.fingerprint.salt.hash.storeId`: a fingerprint of the controller's key, the
 * code's hash with a salt that is new for each code, and the store in which the ID was claimed. Records and tokens
 * from release 1.0.0 have no `storeId`.
 */
export function fieldsOf(record) {
  const [, fingerprint, salt = null, hash, storeId] = (record ?? '').split('.')
  return { fingerprint, salt, hash, storeId }
}

/**
 * Whether a token that does not fit the record is dead for good. It is not if the server has lost or never had the
 * record that it was signed for, as on a wrong data folder: that record may yet come back.
 */
export function isRevoked(token, record) {
  if (!isClaimed(record)) return record === RELEASED
  const wellFormed = TOKEN.exec(token)
  return !wellFormed || wellFormed.groups.storeId === fieldsOf(record).storeId
}

const joinFields = (...fields) => fields.filter(Boolean).join('.')

function same(a, b) {
  const [left, right] = [Buffer.from(a), Buffer.from(b)]
  return left.length === right.length && timingSafeEqual(left, right)
}

export function createCredentials(secret) {
  const signingKey = createSecretKey(Buffer.from(secret))
  const sign = (...parts) => createHmac('sha256', signingKey).update(JSON.stringify(parts)).digest('base64url')
  const digest = (...parts) => sign(...parts).slice(0, 22)

  /** A token signs the whole record, so it dies with it, even if the code comes back. */
  const tokenFor = (id, record) => joinFields(FORMAT, fieldsOf(record).storeId, sign('token', id, record))

  return {
    newRecord({ id, code, key }, storeId) {
      const fingerprint = digest('key', id, key)
      const salt = randomTag()
      return joinFields(FORMAT, fingerprint, salt, digest('code', id, fingerprint, salt, code), storeId)
    },
    keyFits: (id, record, key) => same(fieldsOf(record).fingerprint, digest('key', id, key)),
    codeFits(id, record, code) {
      const { fingerprint, salt, hash } = fieldsOf(record)
      return same(hash, digest('code', id, fingerprint, salt, code))
    },
    tokenFor,
    tokenFits: (id, record, token) => isClaimed(record) && same(token, tokenFor(id, record)),
    /** Stands for a client's address in the counters, so that the store holds no addresses. */
    aliasOf: address => digest('address', address),
    /** Lets a store notice a relay that came with another secret. */
    secretCheck: joinFields(FORMAT, digest('secret')),
  }
}
