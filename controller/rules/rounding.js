/** Volumes are sums of many small parts, so one that is this near its target has reached it. */
export const ROUNDING_ML = 1e-6

// Adding 0 turns −0 into 0. Whatever is not a number passes as it is.
const rounded = scale => value => (typeof value === 'number' ? Math.round(value * scale) / scale + 0 : value)

export const tenths = rounded(10)
export const hundredths = rounded(100)
