import { isRunning } from '../../../protocol/states.js'

export const REMIND_EVERY_MS = 30000
export const SIREN_CHECK_MS = 2000
// News that comes together chimes once.
const CHIME_GAP_MS = 1500

/**
 * Makes what needs a person heard: the siren until every alarm is silenced, a chime that repeats until all else is
 * seen, and one chime for a change of stage. Returns a function that ends it.
 *
 * Android holds back a background app's timers but not its messages, so each message also does what has come due.
 */
export function startSounds({ attention, sessions, clock, sound }) {
  const states = new Map()
  let calling = []
  let isRinging = false
  let soundedAt = -Infinity
  let dueAt = Infinity
  let timer

  const unseen = kind => attention.list().filter(item => item.sound === kind && !item.seen)

  function schedule(ms) {
    clearTimeout(timer)
    dueAt = clock.now() + ms
    if (ms < Infinity) timer = setTimeout(repeat, ms)
  }

  function chime() {
    if (isRinging || clock.now() - soundedAt < CHIME_GAP_MS) return
    soundedAt = clock.now()
    sound.chime()
  }

  function repeat() {
    if (isRinging) sound.ring()
    else chime()
    schedule(isRinging ? SIREN_CHECK_MS : REMIND_EVERY_MS)
  }

  function onItems() {
    const [wasRinging, before] = [isRinging, calling]
    isRinging = unseen('siren').length > 0
    calling = unseen('chime')
    if (isRinging) return wasRinging ? undefined : repeat()
    if (wasRinging) sound.stopRinging()
    if (calling.length === 0) return schedule(Infinity)
    // Whoever has just pressed a stop is looking, and most stops arrive at once.
    const isNew = ({ id, kind, at }) => kind !== 'stop' && !before.some(item => item.id === id && item.at === at)
    if (calling.some(isNew)) return repeat()
    return wasRinging || before.length === 0 ? schedule(REMIND_EVERY_MS) : undefined
  }

  function onSession(id) {
    const { live, status } = sessions.snapshot(id)
    const [before, state] = [states.get(id), status?.state]
    if (live) states.set(id, state)
    if (live && before && state !== before && isRunning(before) && isRunning(state) && state !== 'manual') chime()
    if (clock.now() >= dueAt) repeat()
  }

  const subscriptions = [attention.subscribe(onItems), sessions.subscribe(onSession)]
  onItems()

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe())
    clearTimeout(timer)
    if (isRinging) sound.stopRinging()
  }
}
