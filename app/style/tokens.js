export const colors = {
  page: '#fafaf7',
  card: '#efede3',
  field: '#ffffff',
  rule: '#d9d5c3',
  // The outline of a control that its label identifies. A text field needs the darker `quiet`.
  edge: '#c2bda8',
  ink: '#292521',
  quiet: '#706b57',
  // White on the accent is only 3.1:1, so it carries dark text. `ember` is its shade for text and outlines.
  accent: '#d97757',
  ember: '#9c4221',
  accentWash: '#f7e3d8',
  good: '#35663f',
  goodWash: '#dfeadb',
  caution: '#6f4e00',
  cautionFill: '#f0c75e',
  cautionWash: '#fbecc4',
  water: '#2f6690',
  // Kept for Emergency stop and alarms.
  alarm: '#b3121b',
  alarmDeep: '#6e0a10',
  onAlarm: '#ffffff',
  scrim: 'rgba(41, 37, 33, 0.5)',
  night: '#000000',
}

export const fonts = {
  title: 'EBGaramond_400Regular',
  text: 'AtkinsonHyperlegible_400Regular',
  bold: 'AtkinsonHyperlegible_700Bold',
}

export const textSizes = { caption: 12, note: 14, text: 16, heading: 21, title: 25, readout: 30, display: 40 }

export const radii = { card: 12, button: 5 }

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 }

/** Wet hands need at least this. */
export const TOUCH_SIZE = 48

export const heights = { shortBelow: 700, sidewaysBelow: 480 }

export const widths = {
  narrowBelow: 360,
  column: 640,
  sidewaysColumnsFrom: 700,
  twoColumnsFrom: 900,
  threeColumnsFrom: 1180,
  wide: 1360,
}
