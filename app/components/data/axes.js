/** The room round a plot for its axes' labels. */
const MARGINS = { left: 36, right: 16, top: 8, bottom: 24 }

const TIME_STEPS_S = [1, 2, 5, 10, 15, 30, 60, 120, 180, 240, 360, 720].map(minutes => minutes * 60)
const DEGREE_STEPS = [0.5, 1, 2, 5, 10, 20, 25, 50]
const SHORTEST_AXIS_S = 120

const stepFor = (span, most, steps) =>
  steps.find(step => span / step <= most) ?? Math.ceil(span / most / steps.at(-1)) * steps.at(-1)

const widen = (low, high, grain) => ({ from: Math.floor(low / grain) * grain, to: Math.ceil(high / grain) * grain })

/** An axis is `{from, to, step}`. Its ends move in jumps, so that most new readings leave it as it is drawn. */
export function timeAxis(fromS, toS, mostTicks) {
  const endS = Math.max(toS, fromS + SHORTEST_AXIS_S)
  const step = stepFor(endS - fromS, mostTicks, TIME_STEPS_S)
  return { ...widen(fromS, endS, Math.max(30, step / 5)), step }
}

export function degreeAxis(low, high) {
  const step = stepFor(high - low + 1, 6, DEGREE_STEPS)
  return { ...widen(low - 0.5, high + 0.5, step), step }
}

export const PERCENT_AXIS = { from: 0, to: 100, step: 50 }

export const areaOf = (width, height) => ({
  x: MARGINS.left,
  y: MARGINS.top,
  width: width - MARGINS.left - MARGINS.right,
  height: height - MARGINS.top - MARGINS.bottom,
})

/** Where an axis's values fall in a plot's area, to a tenth of a pixel. */
export function scaleOf({ from, to }, area, vertical) {
  const [start, length] = vertical ? [area.y + area.height, -area.height] : [area.x, area.width]
  return value => Math.round((start + (length * (value - from)) / (to - from)) * 10) / 10
}

export function ticksOf({ from, to, step }) {
  const first = Math.ceil(from / step)
  return Array.from({ length: Math.floor(to / step) - first + 1 }, (_, index) => (first + index) * step)
}

/** The lowest and highest value of a line, or null if it is empty. */
export function extentOf(strokes) {
  const values = strokes.flatMap(stroke => stroke.map(([, value]) => value))
  return values.length > 0 ? [Math.min(...values), Math.max(...values)] : null
}
