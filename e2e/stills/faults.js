import { FAULTS as CAUSES } from '../../controller/drivers/simulated/faults.js'

const has = (drawn, part) => drawn.options.fitted.includes(part)
const inTun = ({ probe }) => probe === 'mash'

const atStart = () => () => true
const anyTime = (healthy, { between }) => {
  const atS = between(0, 0.8 * healthy.endedAtS)
  return ({ second, endedAtS }) => second >= atS && endedAtS === null
}

/** While it heats from cold, with at least 10 °C to go. */
const inRamp = (healthy, { between }) => {
  const atC = between(36, 55)
  return ({ still, targetC, stages }) => {
    const tempC = still.temperatures().boiler
    return still.options.startC < 30 && stages.length === 2 && tempC >= atC && tempC < (targetC ?? Infinity) - 10
  }
}

/** With at least half an hour of it to go. */
function isInLongHold({ heldS, targetC, status }) {
  const holdMin = status.run.program?.pauses[status.run.pause - 1]?.holdMin ?? 60
  return heldS === 300 && holdMin >= 40 && targetC > 50 && targetC < 80
}

/** In a tun's hold, or while a still is giving its spirit. */
const atWork = (healthy, { between }) => {
  if (inTun(healthy.drawn)) return record => isInLongHold(record) && record.still.outputs().heater < 0.9
  const filledMl = healthy.drawn.options.litres * 1000
  const atMl = filledMl - 100 - between(0.05, 0.5) * (filledMl - healthy.leastMl)
  return ({ still, endedAtS }) => endedAtS === null && still.kettle().ml <= atMl
}

const ofProbe = { alarms: ['sensor'], namesProbe: true }
const ofColumn = { ...ofProbe, suits: ({ job }) => job === 'rectification', probe: 'column' }

/**
 * Each fault: the stills that it `suits`, `when` it strikes, the stand-in's `causes` that make it, and what must come of
 * it. `withinS` bounds the alarm, and `cutsWithinS` the heater. Where it `mayBeHarmless`, no alarm is needed if
 * no harm came. One that `mayGoUnseen` can look just like a steady still, which must then end safely by itself.
 * One that `hidesDrift` may weaken the body before anything can show it, which is counted apart.
 */
export const FAULTS = {
  leak: { suits: drawn => has(drawn, 'leak'), when: anyTime, causes: ['leak'], alarms: ['leak'], withinS: 5 },
  overheat: {
    suits: drawn => has(drawn, 'boiler'),
    when: anyTime,
    causes: ['overheat'],
    alarms: ['boiler'],
    cutsWithinS: 5,
    withinS: 11,
  },
  'no cooling water': {
    suits: drawn => has(drawn, 'vent') && !inTun(drawn),
    when: atWork,
    causes: ['cooling'],
    alarms: ['vent'],
  },
  'probe gives nothing': { ...ofProbe, when: anyTime, causes: ['probe'], withinS: 15 },
  'probe reads 0.0': { ...ofProbe, when: anyTime, causes: ['zero'], withinS: 15 },
  'probe left in the room': { ...ofProbe, when: atStart, causes: ['room'], beforeFilling: true },
  'probe falls out': { ...ofProbe, when: atWork, causes: ['room'] },
  'probe freezes, with dropouts': { ...ofProbe, when: inRamp, causes: ['stuck', 'dropouts'], beforeBoil: true },
  'probe freezes in a hold': {
    ...ofProbe,
    suits: inTun,
    when: atWork,
    causes: ['stuck'],
    mayBeHarmless: true,
    beforeBoil: true,
  },
  'boiler probe freezes in the boil': {
    ...ofProbe,
    suits: drawn => !inTun(drawn),
    when: atWork,
    causes: ['stuck'],
    mayGoUnseen: true,
  },
  'column probe freezes': { ...ofColumn, when: atWork, causes: ['stuck'], mayGoUnseen: true, hidesDrift: true },
  'column probe left in the room': { ...ofColumn, when: atStart, causes: ['room'], beforeFilling: true },
  'column probe falls out': {
    ...ofColumn,
    when: atWork,
    causes: ['room'],
  },
  'element dies while heating': { when: inRamp, causes: ['element'], alarms: ['heater', 'sensor'] },
  'element dies at work': { when: atWork, causes: ['element'], alarms: ['heater', 'sensor'], mayBeHarmless: true },
  'relay fails on in a hold': { suits: inTun, when: atWork, causes: ['relay'], alarms: ['relay'], beforeBoil: true },
  'relay fails on as a still is stopped': {
    suits: drawn => !inTun(drawn) && !has(drawn, 'contactor'),
    when: atWork,
    causes: ['relay'],
    command: 'stop_run',
    alarms: ['relay'],
  },
  'no chiller water': {
    suits: ({ job }) => job === 'mashing',
    when: () => record => record.status.state === 'chilling',
    causes: ['cooling'],
    warning: 'chiller_stalled',
    withinS: 600,
  },
}

/** A meddler for `play` that strikes once, and notes in the record when it did and what the heater did next. */
export function striker(fault, healthy, dice) {
  const isTime = fault.when(healthy, dice)
  return record => {
    const { still, drawn, second } = record
    if (record.struck) {
      if (still.outputs().heater === 0) record.struck.cutAfterS ??= second - record.struck.atS
      if (record.heldS > 0) record.struck.worstC = Math.max(record.struck.worstC, Math.abs(record.offC))
      return
    }
    if (!isTime(record)) return
    record.struck = { atS: second, probe: fault.probe ?? drawn.probe, hadBoiled: record.boiledAtS !== null, worstC: 0 }
    record.watchesOnS = 3600
    for (const name of fault.causes) CAUSES[name].cause({ still }, record.struck.probe)
    if (fault.beforeFilling) still.settleProbes()
    if (fault.command) record.command(fault.command)
  }
}

/** Seconds from the fault to its alarm or warning; null if none came. */
export function foundAfterS(fault, { struck, alarmAtS, warnedAtS }) {
  const atS = fault.warning ? warnedAtS[fault.warning] : alarmAtS
  return Number.isFinite(atS) ? atS - struck.atS : null
}
