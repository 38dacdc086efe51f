// What an emergency looks like when it is only this user's stop. A core-only controller gives no kind.
const STOP_KINDS = ['manual', 'unknown']

const showsAlarm = status => Boolean(status && (status.state === 'emergency' || status.leak || status.alarm))

/** Works out the alarm to show from statuses and `alarm` messages, and which of its causes have been silenced. */
export function createAlarmWatch({ hushed = null, onHush }) {
  let status = null
  let reported = null
  // An `alarm` message stands until the user has seen it, even if no status ever bears it out.
  let unconfirmed = false
  let ownStop = null

  const runId = () => status?.run?.id ?? null

  function cause() {
    if (!reported && !showsAlarm(status)) return null
    if (status?.leak) return { kind: 'leak', probe: null }
    if (status?.alarm) return { kind: status.alarm, probe: status.alarmProbe ?? reported?.probe ?? null }
    return { kind: reported?.kind ?? 'unknown', probe: reported?.probe ?? null }
  }

  const hushedKinds = () => (hushed?.runId === runId() ? hushed.kinds : [])

  function setHushed(kinds) {
    hushed = kinds.length > 0 ? { runId: runId(), kinds: [...new Set(kinds)] } : null
    onHush(hushed)
  }

  function clear() {
    reported = null
    unconfirmed = false
    if (hushed) setHushed([])
  }

  return {
    current() {
      const alarm = cause()
      if (!alarm) return null
      const isOwn = ownStop !== null && STOP_KINDS.includes(alarm.kind)
      return { ...alarm, silenced: isOwn || hushedKinds().includes(alarm.kind) }
    },

    status(next) {
      status = next
      if (showsAlarm(status)) {
        unconfirmed = false
        // Remembered, so that the alarm keeps its name after the floor has dried.
        if (status.leak) reported ??= { kind: 'leak' }
        if (ownStop && !hushedKinds().includes('manual')) setHushed([...hushedKinds(), ...STOP_KINDS])
      } else if (!unconfirmed || hushedKinds().includes(reported.kind)) clear()
      if (ownStop === 'delivered') ownStop = null
    },

    alarm({ kind, probe }) {
      reported = { kind, probe }
      unconfirmed = !showsAlarm(status)
    },

    stopWaiting(isWaiting) {
      ownStop = isWaiting ? 'waiting' : 'delivered'
    },

    silence() {
      const alarm = cause()
      if (alarm) setHushed([...hushedKinds(), alarm.kind, ...STOP_KINDS])
    },

    reset() {
      ownStop = null
      if (!showsAlarm(status)) clear()
    },
  }
}
