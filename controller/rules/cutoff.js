import { isDeepStrictEqual } from 'node:util'
import { PRODUCT_VALVES } from '../../protocol/equipment.js'

const isAboutCutoff = ({ code }) => code === 'shut_on_drift' || code === 'shut_on_boiler'

/** "Shut on drift": in a manual run, shuts the product valves at a drift of the column or a boiler temperature. */
export function createCutoff({ probes, column, takeoff, conditions, emit }) {
  // `{deltaC, boilerC, reopen}`, or null while it is off.
  let limits = null
  // 'drift' or 'boiler' while that limit is passed.
  let tripped = null
  let shutValves = []
  let waitedS = 0

  function forget() {
    limits = tripped = null
    shutValves = []
    waitedS = 0
  }

  function set({ deltaC, boilerC, reopen }) {
    const next = deltaC === null && boilerC === null ? null : { deltaC, boilerC, reopen }
    if (isDeepStrictEqual(next, limits)) return
    conditions.withdraw(isAboutCutoff)
    if (next) limits = next
    else forget()
    tripped = null
    emit('setpoint', next ? 'cutoff_set' : 'cutoff_cleared', { ...next })
  }

  function limitPassed() {
    if (limits.boilerC !== null && (tripped === 'boiler' || probes.hasReached('boiler', limits.boilerC)))
      return 'boiler'
    if (limits.deltaC === null || column.driftC() === null) return null
    const isUp = tripped ? !column.isBack(limits.deltaC) : column.hasDrifted(limits.deltaC)
    return isUp ? 'drift' : null
  }

  function shutOpenValves() {
    const open = PRODUCT_VALVES.filter(takeoff.isSetOpen)
    if (open.length === 0) return
    for (const valve of open) takeoff.setKeepingMeasure(valve, false)
    shutValves = open
    if (tripped === 'boiler') conditions.notify('shut_on_boiler', { boilerC: limits.boilerC })
    else conditions.notify('shut_on_drift', { driftC: column.driftC(), reopen: limits.reopen })
  }

  function reopenValves() {
    if (limits.reopen && shutValves.length > 0) {
      for (const valve of shutValves) takeoff.setKeepingMeasure(valve, true)
      conditions.withdraw(isAboutCutoff)
    }
    shutValves = []
  }

  return {
    set,
    forget,
    report: () => limits && { ...limits, tripped },
    isWaitingForColumn: () => tripped === 'drift' && limits.reopen && shutValves.length > 0,
    needs: () => [limits?.deltaC && 'column', limits?.boilerC && 'boiler'].filter(Boolean),

    /** There is no drift without a reference. */
    dropDelta: () => limits && set({ ...limits, deltaC: null }),

    /** A valve that the user has worked since is not reopened for them. */
    leaveAlone(valve) {
      shutValves = shutValves.filter(other => other !== valve)
      conditions.withdraw(isAboutCutoff)
    },

    tick() {
      if (!limits?.deltaC || column.referenceC() !== null) return
      waitedS += 1
      if (column.isReadyForReference(waitedS)) column.takeReference()
    },

    steer() {
      if (!limits) return
      tripped = limitPassed()
      if (tripped) shutOpenValves()
      else reopenValves()
    },
  }
}
