import { isRunning } from '../../../protocol/states.js'
import { OFFLINE_AFTER_MS } from '../../../protocol/timing.js'

// The server is pinged this often, so a delay can go unseen for as long.
const BETWEEN_PINGS_MS = 2000

export function judgeValues({ firmware, world, events, promised }) {
  const mustBeFresh = promised('old values never look live')
  const mustBeSo = promised('the screen says what is so')
  const sent = new Map()
  const excusedRuns = new Set()
  let truth
  // The last frame to reach the phone, and the status that it shows: each `{truth, madeAt, relayedAt}`.
  let received
  let shown

  events.on('report', report => (truth = report))
  events.on('controllerSent', text => sent.set(text, { truth, madeAt: performance.now() }))
  events.on('phoneReceived', (text, relayedAt) => (received = { ...sent.get(text), relayedAt }))

  events.on('command', ({ name, status }) => {
    if (name === 'stop_run' && status === 'pending') excusedRuns.add(shown.truth.run?.id)
  })

  function judgeAge({ live }) {
    if (!live) return
    const isTimedWhole = firmware === 'full'
    const ageMs = performance.now() - (isTimedWhole ? shown.madeAt : shown.relayedAt + BETWEEN_PINGS_MS)
    mustBeFresh(ageMs <= OFFLINE_AFTER_MS + 1, `values ${Math.round(ageMs)} ms old were shown as live`)
  }

  function judgePowerCut(before, { run }) {
    const isCutShort = isRunning(before.state) && before.run.id === run?.id && run.endReason === 'connection_lost'
    if (!isCutShort || shown.truth.state !== 'stopped' || excusedRuns.has(run.id)) return
    const isTold = world.phone.notices.get().banners.some(({ title }) => title.includes('did not ask'))
    mustBeSo(isTold, 'a power cut passed for a stop that was asked for')
  }

  // With no room to store that a run was on, the app cannot know it on its return.
  events.on('appKilled', () => shown?.metFullStorage && excusedRuns.add(shown.truth.run?.id))

  events.on('status', () => {
    const before = shown
    shown = Object.assign(received, { metFullStorage: world.phone.storage.full })
    const snapshot = world.session.snapshot()
    judgeAge(snapshot)
    if (shown.truth.leak) mustBeSo(snapshot.status.leak && snapshot.alarm, 'a leak raised no alarm')
    if (before && firmware === 'core-only') judgePowerCut(before.truth, shown.truth)
  })

  events.on('look', snapshot => {
    judgeAge(snapshot)
    const { pid, pending, status } = snapshot
    // A status comes just before the ack that explains it.
    const isSettled = pid && status.state === 'manual' && !pending.heater && received !== shown
    if (isSettled) mustBeSo([shown.truth.pid.on, truth.pid.on].includes(pid.on), `PID was shown as ${pid.on}`)
  })
}
