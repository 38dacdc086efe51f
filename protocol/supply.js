/** The heat that boils off a millilitre of spirit at 90 %. */
const SPIRIT_J_PER_ML = 820

/** About what a home still loses to the room while it boils. */
export const TYPICAL_KETTLE_LOSS_W = 300
export const COLUMN_LOSS_W = 150
export const POT_HEAD_LOSS_W = 50

/** Roughly the heater power, in %, at which a column makes this much spirit. Above 100, this heater cannot. */
export function powerNeededFor(mlH, { heaterPowerW }) {
  const watts = (mlH * SPIRIT_J_PER_ML) / 3600 + TYPICAL_KETTLE_LOSS_W + COLUMN_LOSS_W
  return Math.ceil((100 * watts) / heaterPowerW)
}
