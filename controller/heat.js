const ETHANOL_G_PER_ML = 0.789

const blend = (ethanolPerG, waterPerG) => abv =>
  (abv / 100) * ETHANOL_G_PER_ML * ethanolPerG + (1 - abv / 100) * waterPerG

/** Both take a strength in % ABV, and are per ml of liquid. */
export const latentHeatJPerMl = blend(840, 2257)
export const heatCapacityJPerMlK = blend(2.44, 4.19)
