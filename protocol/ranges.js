import { z } from 'zod'

/** Every number that a person may set. `decimals` is how many a form accepts; 0 means whole on the wire too. */
export const RANGES = {
  powerPct: { min: 0, max: 100, decimals: 0, unit: '%' },
  programPowerPct: { min: 1, max: 100, decimals: 0, unit: '%' },
  rateMlH: { min: 0, max: 10000, decimals: 0, unit: 'ml/h' },
  programRateMlH: { min: 1, max: 10000, decimals: 0, unit: 'ml/h' },
  pidTargetC: { min: 10, max: 110, decimals: 1, unit: '°C' },
  stopAfterMl: { min: 1, max: 50000, decimals: 0, unit: 'ml' },
  jarMl: { min: 10, max: 50000, decimals: 0, unit: 'ml' },
  cutoffDeltaC: { min: 0.1, max: 20, decimals: 2, unit: '°C' },
  cutoffBoilerC: { min: 60, max: 105, decimals: 1, unit: '°C' },
  alertC: { min: 0, max: 110, decimals: 1, unit: '°C' },
  endBoilerC: { min: 80, max: 100, decimals: 1, unit: '°C' },
  headsMl: { min: 0, max: 5000, decimals: 0, unit: 'ml' },
  stabiliseMin: { min: 0, max: 120, decimals: 0, unit: 'min' },
  bodyDeltaC: { min: 0.1, max: 2, decimals: 2, unit: '°C' },
  pauseTempC: { min: 30, max: 100, decimals: 1, unit: '°C' },
  holdMin: { min: 1, max: 240, decimals: 0, unit: 'min' },
  chillC: { min: 10, max: 40, decimals: 1, unit: '°C' },
  heaterPowerW: { min: 100, max: 12000, decimals: 0, unit: 'W' },
  offsetC: { min: -5, max: 5, decimals: 2, unit: '°C' },
  boilerMaxC: { min: 50, max: 110, decimals: 1, unit: '°C' },
  ventMaxC: { min: 30, max: 100, decimals: 1, unit: '°C' },
  waterBoilsC: { min: 85, max: 102, decimals: 2, unit: '°C' },
  valveFlowMlH: { min: 300, max: 60000, decimals: 0, unit: 'ml/h' },
}

export function numberIn({ min, max, decimals }) {
  const number = z.number().min(min).max(max)
  return decimals === 0 ? number.int() : number
}

export const clampTo = ({ min, max }, value) => Math.min(max, Math.max(min, value))
