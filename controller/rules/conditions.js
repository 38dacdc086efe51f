import { statementOf } from './events.js'
import { newId } from './saved.js'

/** A warning whose cause comes and goes within this time is one warning. */
const LINGER_S = 15

/** A danger comes before a failed part, and both before a stop by hand. */
const LESSER_ALARMS = ['driver', 'sensor', 'manual']
const byGravity = (a, b) => LESSER_ALARMS.indexOf(a.kind) - LESSER_ALARMS.indexOf(b.kind)

const keyOf = ({ code, probe, figures }) => `${code} ${probe ?? figures?.probe}`

/**
 * Whatever needs a person. An alarm stays until it is reset, a notice until it is dismissed, and a warning for as
 * long as its cause.
 */
export function createConditions({ saved, settings, emit, calendarMs }) {
  // When each began, on this boot's clock.
  const beganAtS = new WeakMap()
  const heldWarnings = new Map()
  const warnings = new Map()
  let nowS = 0

  /** Gives an occurrence its identity and its time. */
  function stamp(fields) {
    const condition = { ...fields, id: newId(), at: calendarMs() }
    beganAtS.set(condition, nowS)
    return condition
  }

  const agoS = condition => (beganAtS.has(condition) ? nowS - beganAtS.get(condition) : null)

  function withdraw(matches) {
    saved.notices = saved.notices.filter(notice => !matches(notice))
  }

  function reportOne(kind, condition, dismissible = false) {
    const { id, code, probe, at } = condition
    const { figures, detail } = statementOf({ code, figures: { probe, ...condition.figures } }, settings())
    return { id, kind, code, figures, detail, agoS: agoS(condition), at, dismissible }
  }

  return {
    stamp,
    agoS,
    withdraw,
    hasWarning: code => warnings.has(keyOf({ code })),
    hasAlarm: kind => saved.alarms.some(alarm => alarm.kind === kind),
    hold: (code, figures) => heldWarnings.set(code, { code, figures }),
    release: code => heldWarnings.delete(code) && warnings.delete(keyOf({ code })),

    tick() {
      nowS += 1
    },

    /** Returns whether the alarm is a new one. */
    latch(alarm) {
      if (saved.alarms.some(latched => keyOf(latched) === keyOf(alarm))) return false
      saved.alarms = [stamp(alarm), ...saved.alarms].sort(byGravity)
      const { kind, probe, code, figures } = alarm
      emit('alarm', code, { kind, probe, ...figures }, figures?.tempC)
      return true
    },

    notify(code, figures) {
      withdraw(notice => keyOf(notice) === keyOf({ code, figures }))
      saved.notices.unshift(stamp({ code, figures }))
      emit('setpoint', code, figures)
    },

    /** Takes every warning whose cause holds now. The rest go at once if a command or an event may have ended them. */
    setWarnings(holding, { atOnce }) {
      for (const entry of warnings.values()) entry.absentS += atOnce ? LINGER_S : 1
      for (const { code, figures } of [...holding, ...heldWarnings.values()]) {
        const key = keyOf({ code, figures })
        if (!warnings.has(key)) {
          warnings.set(key, stamp({ code }))
          emit('setpoint', code, figures)
        }
        Object.assign(warnings.get(key), { figures, absentS: 0 })
      }
      for (const [key, { absentS }] of warnings) if (absentS >= LINGER_S) warnings.delete(key)
    },

    report: wait => [
      ...saved.alarms.map(alarm => reportOne('alarm', alarm)),
      ...(wait ? [reportOne('wait', wait)] : []),
      ...[...warnings.values()].map(warning => reportOne('warning', warning)),
      ...saved.notices.map(notice => reportOne('warning', notice, true)),
    ],
  }
}
