import { usualIntervalS } from './recording.js'

const OUTPUTS = ['heater', 'valveA', 'valveB', 'cooling']

// A row stands for this long, or for this many of the recording's usual intervals. Past that is a gap, with no reading.
const ROW_LASTS_S = 60
const ROW_LASTS_INTERVALS = 3

/**
 * A driver whose probes follow a recording, whatever the outputs do. It shows the first row until `play()`, which
 * starts from the beginning.
 */
export function createReplay({ inputs, rows }, onEnd) {
  const rowLastsS = Math.max(ROW_LASTS_S, ROW_LASTS_INTERVALS * usualIntervalS(rows))
  const endS = Math.floor(rows.at(-1).atS) + 1
  let isPlaying = false
  let atS = 0
  let index = 0

  function advance() {
    if (!isPlaying) return
    atS += 1
    while (rows[index + 1]?.atS <= atS) index += 1
    if (atS === endS) onEnd()
  }

  return {
    driver: {
      fitted: [...inputs, ...OUTPUTS],
      read: () => (atS - rows[index].atS <= rowLastsS ? rows[index].sample : {}),
      write() {},
      close() {},
      advance,
    },

    play() {
      isPlaying = true
      atS = index = 0
    },
  }
}
