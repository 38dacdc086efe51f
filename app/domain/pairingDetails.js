// Finds a controller's ID and code in whatever people paste: the pairing link, or lines from a terminal or a message.

const SEPARATORS = /[\s:.\-‐-―\u200b]/g
const ID_IN_TEXT = /(?:^|[^0-9a-z])((?:[0-9a-f]{2}[ :-]?){5}[0-9a-f]{2})(?![0-9a-z])/gi
const CODE_IN_TEXT = /(?:^|[^0-9a-z])(\d{3}[ -]?\d{3})(?![0-9a-z])/gi
const LINK = /(?:(https?:\/\/[^\s/#]+))?\/add\/?#([^\s>"']+)/i

/** An ID or a code as it goes on the wire, however it was spaced. */
export const bare = text => text.normalize('NFKC').replace(SEPARATORS, '').toUpperCase()

/** The one value that the text holds. Of several, none is guessed. */
function only(pattern, text) {
  const values = new Set([...text.matchAll(pattern)].map(([, found]) => bare(found)))
  return values.size === 1 ? [...values][0] : undefined
}

function inLink(text) {
  const [, origin, fragment] = LINK.exec(text) ?? []
  if (!fragment) return null
  // A link at the end of a sentence comes with that sentence's full stop.
  const values = new URLSearchParams(fragment.replace(/[.,;)]+$/, ''))
  const [id, code, name, server] = ['id', 'code', 'name', 'server'].map(key => values.get(key) || undefined)
  return { id: id && bare(id), code: code && bare(code), name, server: server ?? origin }
}

function inWords(text) {
  // Bare digits, short of an ID and a code together, are being typed: one too many must not pass for a find.
  if (/^[0-9A-F]{0,17}$/.test(bare(text))) return {}
  return { id: only(ID_IN_TEXT, text), code: only(CODE_IN_TEXT, text.replace(ID_IN_TEXT, ' ')) }
}

/** Those of `{id, code, name, server}` that the text gives. */
export function findPairingDetails(text) {
  const plain = text.normalize('NFKC')
  return Object.fromEntries(Object.entries(inLink(plain) ?? inWords(plain)).filter(([, value]) => value))
}
