export const NO_VALUE = '—'

/** Millilitres an hour in one of each rate unit. */
export const RATE_UNIT = { ml_h: { label: 'ml/h', mlH: 1 }, l_h: { label: 'l/h', mlH: 1000 } }

const DROPS_PER_ML = 20

const orDash =
  format =>
  (value, ...rest) =>
    value === null || value === undefined ? NO_VALUE : format(value, ...rest)

// The nudge rounds a sum such as 78.05, which binary holds as 78.04999…, the way that a person would.
const fixed = (value, decimals) => {
  const scale = 10 ** decimals
  return (Math.round(value * scale + 1e-6) / scale + 0).toFixed(decimals)
}

export const formatDegrees = orDash(celsius => fixed(celsius, 1))
export const formatTemperature = orDash(celsius => `${formatDegrees(celsius)} °C`)
export const formatDelta = orDash(celsius => `${fixed(celsius, 2)} °C`)
export const formatPower = orDash(pct => `${Math.round(pct)}%`)
export const formatEnergy = orDash(kWh => `${fixed(kWh, 2)} kWh`)
export const formatVolume = orDash(ml => (Math.round(ml) < 1000 ? `${Math.round(ml)} ml` : `${fixed(ml / 1000, 2)} l`))

export function formatSigned(value, decimals) {
  const text = fixed(value, decimals)
  return Number(text) > 0 ? `+${text}` : text.replace('-', '−')
}

/** The bare number, as a field holds it. */
export const rateIn = (mlH, unit) => String(Math.round(mlH) / RATE_UNIT[unit].mlH)
export const formatRate = orDash((mlH, unit) => `${rateIn(mlH, unit)} ${RATE_UNIT[unit].label}`)

export const formatRateEquivalents = mlH =>
  `${fixed(mlH / 60, 1)} ml/min · about ${fixed((mlH * DROPS_PER_ML) / 3600, 1)} drops a second`

/** A running clock: 1:02:03. */
export const formatDuration = orDash(seconds => {
  const whole = Math.floor(seconds)
  const twoDigits = part => String(part).padStart(2, '0')
  return `${Math.floor(whole / 3600)}:${twoDigits(Math.floor(whole / 60) % 60)}:${twoDigits(whole % 60)}`
})

/** A length of time in words: 45 s, 20 min, 1 h 5 min. */
export const formatSpan = orDash(seconds => {
  if (Math.round(seconds) < 60) return `${Math.round(seconds)} s`
  const minutes = Math.round(seconds / 60)
  if (minutes < 60) return `${minutes} min`
  return minutes % 60 === 0 ? `${minutes / 60} h` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`
})
