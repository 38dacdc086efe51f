import base64 from 'base64-js'

// A number is stored as a count of steps above this floor, which leaves 0 to mean "unknown".
const FLOOR = 10000
const LARGEST = 1e9

/** The value as it will read back, in a column that has `perUnit` steps to a unit. */
export const quantise = (value, perUnit) =>
  value === null ? null : Math.round(Math.min(value, LARGEST) * perUnit) / perUnit + 0

/** Rows of numbers as text. Each is the zigzag varint of its change from the row above, so most take one byte. */
export function pack(rows, perUnit) {
  const bytes = []
  const above = perUnit.map(() => 0)
  for (const row of rows) {
    row.forEach((value, column) => {
      const code = value === null ? 0 : Math.round(value * perUnit[column]) + FLOOR
      const change = code - above[column]
      above[column] = code
      let rest = change < 0 ? -2 * change - 1 : 2 * change
      for (; rest >= 128; rest = Math.floor(rest / 128)) bytes.push(128 + (rest % 128))
      bytes.push(rest)
    })
  }
  return base64.fromByteArray(bytes)
}

export function unpack(text, perUnit) {
  const bytes = base64.toByteArray(text)
  const codes = perUnit.map(() => 0)
  const rows = []
  let at = 0
  const readValue = (steps, column) => {
    let zigzag = 0
    let weight = 1
    for (; bytes[at] >= 128; weight *= 128) zigzag += (bytes[at++] - 128) * weight
    zigzag += bytes[at++] * weight
    codes[column] += zigzag % 2 === 1 ? -(zigzag + 1) / 2 : zigzag / 2
    return codes[column] === 0 ? null : (codes[column] - FLOOR) / steps
  }
  while (at < bytes.length) rows.push(perUnit.map(readValue))
  return rows
}
