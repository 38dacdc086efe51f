// What an emergency looks like when it is only this user's stop. A core-only controller gives no kind.
const STOP_KINDS = ['manual', 'unknown']

const showsAlarm = status => Boolean(status && (status.state === 'emergency' || status.leak || status.alarm))

/** Works out the alarm to show from statuses and `alarm` messages, and which of its causes have been silenced. */
export function createAlarmState({ silenced = null, onSilencedChange }) {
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

  const silencedKinds = () => (silenced?.runId === runId() ? silenced.kinds : [])

  function setSilenced(kinds) {
    silenced = kinds.length > 0 ? { runId: runId(), kinds: [...new Set(kinds)] } : null
    onSilencedChange(silenced)
  }

  function clear() {
    reported = null
    unconfirmed = false
    if (silenced) setSilenced([])
  }

  return {
    current() {
      const alarm = cause()
      if (!alarm) return null
      const isOwn = ownStop !== null && STOP_KINDS.includes(alarm.kind)
      return { ...alarm, silenced: isOwn || silencedKinds().includes(alarm.kind) }
    },

    onStatus(next) {
      status = next
      if (showsAlarm(status)) {
        unconfirmed = false
        // Remembered, so that the alarm keeps its name after the floor has dried.
        if (status.leak) reported ??= { kind: 'leak' }
        if (ownStop && !silencedKinds().includes('manual')) setSilenced([...silencedKinds(), ...STOP_KINDS])
      } else if (!unconfirmed || silencedKinds().includes(reported.kind)) clear()
      if (ownStop === 'delivered') ownStop = null
    },

    onAlarm({ kind, probe }) {
      reported = { kind, probe }
      unconfirmed = !showsAlarm(status)
    },

    onStopChange(isWaiting) {
      ownStop = isWaiting ? 'waiting' : 'delivered'
    },

    silence() {
      const alarm = cause()
      if (alarm) setSilenced([...silencedKinds(), alarm.kind, ...STOP_KINDS])
    },

    reset() {
      ownStop = null
      if (!showsAlarm(status)) clear()
    },
  }
}
