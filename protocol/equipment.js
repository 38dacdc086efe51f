export const SENSORS = ['boiler', 'column', 'takeoff', 'vent', 'mash']
export const VALVES = ['takeoff', 'heads', 'cooling']
export const PRODUCT_VALVES = ['takeoff', 'heads']
export const OUTLETS = ['A', 'B']
export const FRACTIONS = ['heads', 'body', 'tails']

/** Everything that a driver may list as fitted. */
export const OUTPUTS = ['heater', 'valveA', 'valveB', 'cooling', 'contactor', 'buzzer']
export const PARTS = [...SENSORS, 'leak', 'pressure', ...OUTPUTS]

/** What a controller has if its status does not say. */
export const STANDARD_PARTS = [...SENSORS, 'leak', 'heater', 'valveA', 'valveB', 'cooling']

/** What a DS18B20 can measure; anything else, such as its −127, means no reading. */
export const PROBE_RANGE = { min: -55, max: 125 }

/** A column this warm has vapour in it. */
export const VAPOUR_C = 70

/** From this boiler temperature on, the condenser needs its water. */
export const COOLING_FROM_C = 70

/** How long `test_valve` holds a valve fully open, on the controller's clock. */
export const VALVE_TEST_S = 60

/** The status field that carries a sensor's raw reading. */
export const fieldOf = sensor => `${sensor}C`

/** Raw readings plus offsets, by sensor name; null where there is no reading. */
export function correctedTemperatures(raw, offsets) {
  const corrected = {}
  for (const sensor of SENSORS) {
    const value = raw[fieldOf(sensor)] ?? null
    corrected[sensor] = value === null ? null : value + offsets[sensor]
  }
  return corrected
}

/** The outlet by which a product valve's liquid leaves. */
export const outletOf = (valve, settings) => (valve === 'heads' ? settings.headsValve : settings.bodyValve)

/** The output that works a valve. The heads and body directions choose between valves A and B. */
export const partOf = (valve, settings) => (valve === 'cooling' ? valve : `valve${outletOf(valve, settings)}`)
