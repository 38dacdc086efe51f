// Ethanol and water at 760 mmHg, calculated with an NRTL model. Strengths are % ABV.
const LIQUID_ABV = [0, 1, 2, 5, 8, 10, 12, 15, 20, 30, 40, 50, 60, 80, 90, 96]
const BOILS_AT_C = [100, 99, 98.1, 95.7, 93.8, 92.6, 91.6, 90.2, 88.4, 85.7, 83.9, 82.6, 81.6, 79.7, 78.7, 78.2]
const VAPOUR_ABV = [0, 11.2, 20.2, 38.6, 49.8, 55.1, 59.2, 64, 69.5, 75.9, 79.6, 82.1, 84, 88.4, 92.3, 96.2]

export const WATER_BOILS_C = BOILS_AT_C[0]
export const AZEOTROPE_BOILS_C = BOILS_AT_C.at(-1)

/** Straight lines between the table's points, level beyond its ends. */
function lookup(inputs, outputs) {
  const points = inputs.map((input, index) => [input, outputs[index]]).sort(([a], [b]) => a - b)
  return value => {
    const above = points.findIndex(([input]) => input >= value)
    if (above <= 0) return points.at(above)[1]
    const [[x0, y0], [x1, y1]] = [points[above - 1], points[above]]
    return y0 + ((y1 - y0) * (value - x0)) / (x1 - x0)
  }
}

export const boilingPointC = lookup(LIQUID_ABV, BOILS_AT_C)
export const vapourAbvOver = lookup(LIQUID_ABV, VAPOUR_ABV)
export const liquidAbvBoilingAt = lookup(BOILS_AT_C, LIQUID_ABV)
export const vapourAbvAt = lookup(BOILS_AT_C, VAPOUR_ABV)
