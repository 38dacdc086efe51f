import { createHmac, createSecretKey, randomBytes, timingSafeEqual } from 'node:crypto'

const FORMAT = '1'

function same(a, b) {
  const [left, right] = [Buffer.from(a), Buffer.from(b)]
  return left.length === right.length && timingSafeEqual(left, right)
}

/** Tells one version of a record from the next, and gives nothing away. */
export const stampOf = record => record?.split('.')[2] ?? null

/**
 * A pairing record is the string `format.fingerprint.stamp.hash`: the code's hash, salted with the fingerprint of the
 * controller's key and a random stamp. A token signs the whole record, so it dies with it, even if the code comes back.
 */
export function createCredentials(secret) {
  const signingKey = createSecretKey(Buffer.from(secret))
  const sign = (...parts) => createHmac('sha256', signingKey).update(JSON.stringify(parts)).digest('base64url')
  const fingerprintOf = (id, key) => sign('key', id, key).slice(0, 22)
  const recordOf = (id, code, fingerprint, stamp) =>
    [FORMAT, fingerprint, stamp, sign('code', id, fingerprint, stamp, code).slice(0, 22)].join('.')
  const tokenFor = (id, record) => `${FORMAT}.${sign('token', id, record)}`

  return {
    newRecord: (id, code, key) => recordOf(id, code, fingerprintOf(id, key), randomBytes(9).toString('base64url')),
    keyFits: (id, record, key) => same(record.split('.')[1], fingerprintOf(id, key)),
    codeFits: (id, record, code) => same(record, recordOf(id, code, ...record.split('.').slice(1, 3))),
    tokenFor,
    tokenFits: (id, record, token) => same(token, tokenFor(id, record)),
    /** Stands for a client's address in the counters, so that the store holds no addresses. */
    aliasOf: address => sign('address', address).slice(0, 22),
    /** Lets a store notice a relay that came with another secret. */
    secretCheck: `${FORMAT}.${sign('secret').slice(0, 22)}`,
  }
}
