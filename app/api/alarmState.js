import { correctedTemperatures } from '../../protocol/equipment.js'
import { UNKNOWN } from '../../protocol/states.js'
import { OFFLINE_AFTER_MS } from '../../protocol/timing.js'

const BY_HAND = 'manual'
const LIMITS = { boiler: 'boilerMaxC', vent: 'ventMaxC' }

const alarmsIn = status => status?.conditions.filter(({ kind }) => kind === 'alarm') ?? []

const showsAlarm = status =>
  Boolean(status && (status.state === 'emergency' || status.leak || status.alarm || alarmsIn(status).length > 0))

/** Lower is graver: a danger comes before a stop by hand, and one that sounds before one that is silenced. */
export const rankOf = ({ kind, silenced }) => (kind === BY_HAND ? 2 : 0) + (silenced ? 1 : 0)

/** The dangers that a status shows and that none of its conditions names. */
function signsIn(status) {
  const codes = alarmsIn(status).map(({ code }) => code)
  const signs = status.leak && !codes.includes('leak') ? [{ kind: 'leak' }] : []
  if (status.alarm && !codes.includes(status.alarm) && codes.every(code => code === BY_HAND)) {
    signs.push({ kind: status.alarm, probe: status.alarmProbe })
  }
  if (codes.length > 0 || status.state !== 'emergency') return signs
  // A controller without conditions may say nothing of a second danger.
  const temperatures = correctedTemperatures(status, status.settings.offsets)
  for (const [kind, limit] of Object.entries(LIMITS)) {
    const figures = { tempC: temperatures[kind], limitC: status.settings[limit] }
    if (figures.tempC > figures.limitC) signs.push({ kind, figures })
  }
  return signs
}

/**
 * Works out a controller's alarm, and which of its causes have been silenced.
 *
 * A cause that the controller names as a condition has an identity, and stays silenced for good. Any other is inferred,
 * and stays silenced only while contact is unbroken: in a gap it may have been reset, and come again.
 */
export function createAlarmState({ clock, acknowledged, isOwnStop }) {
  let status = null
  let heardAt = -Infinity
  let inferred = []
  let beganAt = new Map()
  let ownStop = null

  const isInContact = () => clock.now() - heardAt < OFFLINE_AFTER_MS
  const inferredOf = kind => inferred.find(cause => cause.kind === kind)

  function infer({ kind, probe = null, figures = null }, isOnTime) {
    if (!inferredOf(kind)) {
      const isOwn = kind === BY_HAND && ownStop !== null
      inferred.push({ kind, probe, figures, at: Date.now(), isLate: !isOnTime, silenced: isOwn })
    }
    const cause = inferredOf(kind)
    cause.probe ??= probe
    cause.figures ??= figures
    return cause
  }

  function inferFrom(next, isOnTime) {
    const signs = signsIn(next)
    const isNamed = alarmsIn(next).length > 0
    if (isNamed) inferred = inferred.filter(({ kind }) => signs.some(sign => sign.kind === kind))
    signs.forEach(sign => infer(sign, isOnTime))
    // An emergency is this device's own only if it was seen to follow the stop.
    if (!isNamed && inferred.length === 0) infer({ kind: ownStop && isOnTime ? BY_HAND : UNKNOWN }, isOnTime)
    inferred.forEach(cause => (cause.isBorneOut = true))
  }

  function namedCause(condition) {
    const { id, code, figures, detail } = condition
    const silenced = acknowledged.has(condition) || (code === BY_HAND && isOwnStop(figures.stopId))
    const values = Object.keys(figures).length > 0 ? figures : null
    return { kind: code, probe: figures.probe ?? null, figures: values, detail, ...beganAt.get(id), silenced }
  }

  function noteTimes(next) {
    const timeOf = ({ at, agoS }) => ({ at: at ?? Date.now() - (agoS ?? 0) * 1000, isLate: (at ?? agoS) === null })
    beganAt = new Map(alarmsIn(next).map(alarm => [alarm.id, beganAt.get(alarm.id) ?? timeOf(alarm)]))
  }

  function forgetSilence() {
    inferred = inferred.filter(({ silenced }) => !silenced)
    if (ownStop === 'delivered') ownStop = null
  }

  // An `alarm` message stands until it is silenced, even if no status ever bears it out.
  function clear() {
    inferred = inferred.filter(({ silenced, isBorneOut }) => !silenced && !isBorneOut)
  }

  return {
    /**
     * Null, or the gravest cause's `kind` and `probe` with all the `causes`, gravest first. A cause began `at`, or
     * before that if it `isLate`.
     */
    current() {
      const causes = [...alarmsIn(status).map(namedCause), ...inferred.map(({ isBorneOut, ...cause }) => cause)]
      if (causes.length === 0) return null
      const [{ kind, probe }] = causes.sort((a, b) => rankOf(a) - rankOf(b))
      return { kind, probe, silenced: causes.every(({ silenced }) => silenced), causes }
    },

    onStatus(next) {
      const isSameRun = !showsAlarm(status) || next.run?.id === status.run?.id
      const isOnTime = isInContact() && isSameRun
      if (!isOnTime) forgetSilence()
      if (showsAlarm(next)) inferFrom(next, isOnTime)
      else clear()
      noteTimes(next)
      acknowledged.keepOnly(next.conditions)
      status = next
      heardAt = clock.now()
      if (ownStop === 'delivered') ownStop = null
    },

    /** Each such message is a new alarm. */
    onAlarm({ kind, probe }) {
      inferred = inferred.filter(cause => cause.kind !== kind && cause.kind !== UNKNOWN)
      infer({ kind, probe }, true)
    },

    /** Statuses may be missed from here on. */
    onContactBroken() {
      heardAt = -Infinity
    },

    onStopChange(isWaiting) {
      ownStop = isWaiting ? 'waiting' : 'delivered'
    },

    silence() {
      acknowledged.add(alarmsIn(status))
      inferred.forEach(cause => (cause.silenced = true))
      if (!showsAlarm(status)) clear()
    },

    reset() {
      ownStop = null
      if (!showsAlarm(status)) inferred = []
    },
  }
}
