export const SENSOR_NAMES = {
  boiler: 'Boiler',
  column: 'Column',
  takeoff: 'Take-off node',
  vent: 'Vent condenser',
  mash: 'Mash',
}

export const VALVE_NAMES = { takeoff: 'Take-off valve', heads: 'Heads valve', cooling: 'Cooling water' }

export const FRACTION_NAMES = { heads: 'Heads', body: 'Body', tails: 'Tails' }

export const TAILS_NAMES = { jar: 'In their own jar', none: 'No tails', heads: 'By the heads valve' }

const PART_NAMES = new Map([
  ...Object.entries(SENSOR_NAMES).map(([sensor, name]) => [sensor, `${name.toLowerCase()} probe`]),
  ['leak', 'leak sensor'],
  ['pressure', 'barometer'],
  ['valveA', 'valve A'],
  ['valveB', 'valve B'],
  ['cooling', 'cooling water valve'],
])

/** A part as it is called within a sentence: "boiler probe", "valve A". */
export const partName = part => PART_NAMES.get(part) ?? String(part)

export const capitalised = text => text.charAt(0).toUpperCase() + text.slice(1)

/** "a", "a and b", "a, b and c". */
export const listed = (items, conjunction = 'and') =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}` : items.join('')
