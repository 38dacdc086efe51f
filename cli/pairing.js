import { randomBytes, randomInt } from 'node:crypto'
import { styleText } from 'node:util'
import { renderUnicodeCompact } from 'uqr'

export const newIdentity = () => ({
  id: randomBytes(6).toString('hex').toUpperCase(),
  code: String(randomInt(1e6)).padStart(6, '0'),
})

/** The link that fills in Add controller, and its QR code. A browser never sends a link's fragment to the server. */
export function pairingLinkLines(address, { id, code }) {
  const link = `${address}/add#id=${id}&code=${code}`
  const rows = renderUnicodeCompact(link, { border: 3 }).split('\n')
  // The blocks are the light squares, so a terminal with dark text would show a negative.
  const inOwnColours = row => (process.stdout.isTTY ? styleText(['whiteBright', 'bgBlack'], row) : row)
  return [`Pairing link:  ${link}`, '', ...rows.map(inOwnColours)]
}
