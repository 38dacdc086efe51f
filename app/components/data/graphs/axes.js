import { VAPOUR_C } from '../../../../protocol/equipment.js'

/** The room beside a plot for its axis's figures. */
const MARGINS = { left: 38, right: 8, top: 6, bottom: 6 }

const TIME_STEPS_S = [1, 2, 5, 10, 15, 30, 60, 120, 180, 240, 360, 720].map(minutes => minutes * 60)
const DEGREE_STEPS = [0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 25, 50]
const RATE_STEPS = [50, 100, 250, 500, 1000, 2500, 5000]
const SHORTEST_AXIS_S = 120

// The room left above and below the lines, which is more than a probe flickers.
const SPARE_C = 0.1
// A column that stays within this is on a plateau.
const PLATEAU_C = 1.5

const stepFor = (span, most, steps) =>
  steps.find(step => span / step <= most) ?? Math.ceil(span / most / steps.at(-1)) * steps.at(-1)

// Tenths are not exact in binary.
const tidy = value => Number(value.toFixed(6))

const widen = (low, high, grain) => ({
  from: tidy(Math.floor(tidy(low / grain)) * grain),
  to: tidy(Math.ceil(tidy(high / grain)) * grain),
})

/** An axis is `{from, to, step}`. Its ends move in jumps, so that most new readings leave it as it is drawn. */
export function timeAxis(fromS, toS, mostTicks) {
  const endS = Math.max(toS, fromS + SHORTEST_AXIS_S)
  const step = stepFor(endS - fromS, mostTicks, TIME_STEPS_S)
  return { ...widen(fromS, endS, Math.max(30, step / 10)), step }
}

export function degreeAxis(low, high) {
  const step = stepFor(high - low + 2 * SPARE_C, 6, DEGREE_STEPS)
  return { ...widen(low - SPARE_C, high + SPARE_C, Math.max(SPARE_C, step / 2)), step }
}

export function rateAxis(highMlH) {
  const step = stepFor(highMlH, 2, RATE_STEPS)
  return { ...widen(0, Math.max(highMlH, step), step / 2), step }
}

export const PERCENT_AXIS = { from: 0, to: 100, step: 50 }

/** Fits the column where it works: round its `references` and their limits, or else its plateau, or else all of it. */
export function closeUpAxis(strokes, references) {
  if (references.length > 0) {
    const low = Math.min(...references.map(({ referenceC }) => referenceC))
    const high = Math.max(...references.map(({ referenceC, deltaC }) => referenceC + (deltaC ?? 0.5)))
    return degreeAxis(low, high)
  }
  const hot = valuesOf(strokes).filter(celsius => celsius >= VAPOUR_C)
  hot.sort((a, b) => a - b)
  const [low, high] = [0.15, 0.7].map(share => hot[Math.floor(share * hot.length)])
  return high - low <= PLATEAU_C ? degreeAxis(low - SPARE_C, high + 3 * SPARE_C) : degreeAxis(...extentOf(strokes))
}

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

/** The time at a place across a plot. */
export const timeAt = ({ from, to }, area, pixels) => from + ((to - from) * (pixels - area.x)) / area.width

export function ticksOf({ from, to, step }) {
  const first = Math.ceil(tidy(from / step))
  return Array.from({ length: Math.floor(tidy(to / step)) - first + 1 }, (_, index) => tidy((first + index) * step))
}

const valuesOf = strokes => strokes.flatMap(stroke => stroke.map(([, value]) => value))

/** The lowest and highest value of a line, or null if it is empty. */
export function extentOf(strokes) {
  const values = valuesOf(strokes)
  return values.length > 0 ? [Math.min(...values), Math.max(...values)] : null
}
