import { randomBytes } from 'node:crypto'

/** The secret with which the controller holds its ID at the server, made on first use. */
export function keyIn(records) {
  const savedKey = records.read('key')
  const key = savedKey ?? randomBytes(32).toString('hex')
  // An ID claimed with a key that is then lost stays taken.
  if (!savedKey) records.mustWrite('key', key)
  return key
}
