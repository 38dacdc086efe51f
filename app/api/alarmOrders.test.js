import * as fc from 'fast-check'
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DEFAULT_SETTINGS } from '../../protocol/settings.js'
import { toFullStatus } from '../domain/fullStatus.js'
import { createAcknowledged } from './acknowledged.js'
import { createAlarmState } from './alarmState.js'

// Dangers, stops, silences and gaps in any order, against a controller that tells everything, only kinds, or only the core.

const DANGERS = ['leak', 'boiler', 'vent']
const MOVES = [
  ...DANGERS,
  'mend',
  'reset',
  'stop',
  'theirStop',
  'silence',
  'drop',
  'return',
  'greet',
  'restart',
  'status',
]

function play(dialect, moves) {
  const records = new Map()
  const lastSeen = { get: id => records.get(id), update: (id, change) => records.set(id, change) }
  const newState = () =>
    createAlarmState({
      clock: { now: () => 0 },
      acknowledged: createAcknowledged(lastSeen, 'still'),
      isOwnStop: stopId => stopId === 'own',
    })
  const present = new Set()
  // The latched alarms that a person has silenced, or caused.
  const answered = new Set()
  let [state, latched, heard, isOnline, isStopWaiting, count] = [newState(), [], [], true, false, 0]

  function sendStatus() {
    if (!isOnline) return
    const gravest = latched.find(({ code }) => code !== 'manual') ?? latched[0]
    const status = {
      mode: 'idle',
      state: gravest ? 'emergency' : 'idle',
      leak: present.has('leak'),
      boilerC: present.has('boiler') ? 110 : 20,
      ventC: present.has('vent') ? 77 : 20,
      ...(dialect !== 'core' && { alarm: gravest?.code ?? null, run: null }),
      ...(dialect === 'full' && { conditions: latched }),
    }
    state.onStatus(toFullStatus(status, { settings: DEFAULT_SETTINGS }))
    heard = latched
  }

  function latch(code, figures = {}) {
    // Only a full controller has anything to say of a stop that finds it stopped.
    const isHidden = code === 'manual' && dialect !== 'full' && latched.length > 0
    if (isHidden || latched.some(alarm => alarm.code === code)) return
    const isTold = dialect === 'full' || (latched.length === 0 && (dialect === 'kinds' || code !== 'manual'))
    latched = [...latched, { id: `c${count++}`, kind: 'alarm', code, figures, agoS: 0, at: null }]
    if (figures.stopId === 'own') answered.add(latched.at(-1))
    if (isOnline && isTold) state.onAlarm({ kind: code })
  }

  function deliverStop() {
    if (!isOnline || !isStopWaiting) return
    latch('manual', { stopId: 'own' })
    isStopWaiting = false
    state.onStopChange(false)
  }

  const arise = danger => () => (present.add(danger), latch(danger))
  const act = {
    ...Object.fromEntries(DANGERS.map(danger => [danger, arise(danger)])),
    mend: () => present.clear(),
    reset: () => present.size === 0 && (latched = []),
    theirStop: () => latch('manual', { stopId: 'theirs' }),
    status() {},
    stop() {
      isStopWaiting = true
      state.onStopChange(true)
      deliverStop()
    },
    silence() {
      if (state.current()) heard.forEach(alarm => answered.add(alarm))
      state.silence()
    },
    drop() {
      isOnline = false
      state.onContactBroken()
    },
    // The server's greeting can bring a status before the waiting stop is answered.
    greet: () => act.return(sendStatus),
    return(beforeStop) {
      isOnline = true
      beforeStop?.()
      // With no identity, a stop that another beat this one to is as good as this one.
      if (isStopWaiting && dialect === 'kinds') latched.forEach(alarm => alarm.code === 'manual' && answered.add(alarm))
      deliverStop()
    },
    restart() {
      ;[state, heard, isOnline] = [newState(), [], false]
      if (isStopWaiting) state.onStopChange(true)
    },
  }

  sendStatus()
  for (const move of moves) {
    act[move]()
    sendStatus()
    if (!isOnline) continue
    const alarm = state.current()
    const isSounding = alarm?.silenced === false
    const mustSound = latched.some(each => !answered.has(each))
    assert.equal(alarm !== null, latched.length > 0, 'an alarm shows exactly while one is latched')
    if (mustSound || dialect === 'full') assert.equal(isSounding, mustSound)
    if (present.size > 0) assert.notEqual(alarm.kind, 'manual', 'a danger comes before a stop by hand')
  }
}

for (const dialect of ['full', 'kinds', 'core']) {
  test(`every alarm that nobody has answered sounds, in any order of events: ${dialect}`, () => {
    const moves = fc.array(fc.constantFrom(...MOVES), { minLength: 10, maxLength: 40, size: 'max' })
    fc.assert(
      fc.property(moves, order => play(dialect, order)),
      { seed: 16, numRuns: 1000 },
    )
  })
}
