import { TAILS_FROM_C } from '../../../protocol/programs.js'

/** The smallest delta is under two of a probe's steps, so single readings are too coarse to act on. */
const SMOOTHING_S = 10

/** After skipped stages, a column that vapour has only just reached is no reference. */
const SETTLED_AFTER_S = 120

const SLOWER = 0.9
const LONG_PAUSE_S = 20 * 60

/** A rectification's body: take-off stops whenever the column drifts up, and goes on more slowly once it is back. */
export function bodyStage({ headsMl, bodyRateMlH, bodyDeltaC }, parts) {
  const { probes, takeoff, settings, vapourForS, note, setRate } = parts
  let columnC = null
  let referenceC = null
  let pausedS = 0

  const isPaused = () => !takeoff.isOpen('takeoff')

  function takeReference() {
    columnC = probes.tempC('column')
    if (vapourForS() < SETTLED_AFTER_S) return
    referenceC = columnC
    note('setpoint', 'Column reference taken, °C', referenceC)
  }

  function followColumn() {
    columnC += (probes.tempC('column') - columnC) / SMOOTHING_S
    pausedS = isPaused() ? pausedS + 1 : 0
    if (!isPaused() && columnC >= referenceC + bodyDeltaC) takeoff.set('takeoff', false, 'the column drifted up')
    if (isPaused() && columnC <= referenceC + bodyDeltaC / 2) {
      setRate(Math.round(takeoff.rateMlH() * SLOWER))
      takeoff.set('takeoff', true, 'the column is back')
    }
  }

  return {
    state: 'body',
    takesRate: true,
    fraction: () => 'body',
    begin() {
      const { headsValve, bodyValve } = settings()
      if (headsMl > 0 && headsValve === bodyValve) note('valve', `Change the jar at outlet ${bodyValve}`)
      takeReference()
      setRate(bodyRateMlH)
      takeoff.set('takeoff', true)
    },
    tick: () => (referenceC === null ? takeReference() : followColumn()),
    isDone: () => probes.tempC('boiler') >= TAILS_FROM_C || pausedS >= LONG_PAUSE_S,
    details: () => ({ takeoffPaused: isPaused(), referenceC }),
  }
}
