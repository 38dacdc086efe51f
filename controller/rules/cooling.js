import { COOLING_FROM_C } from '../../protocol/equipment.js'

const RUN_ON_S = 180

/** With no contactor, a column that has not begun to cool may be fed by a relay that has failed on. Its water goes on. */
const STAYS_HOT = { spanS: 60, fallC: 0.3, longestS: 3600 }

/** A hot boiler that reads cold under heat may have lost its probe, which can take this long to tell. */
const COLD_DOUBTED_S = 1800

/** Someone who shuts the water on a hot still has a reason, such as moving a hose, but may forget to open it again. */
const SHUT_BY_HAND_S = 180

/** After a restart, the probes have until then to show that the still is hot, and the leak sensor has its say first. */
const AFTER_RESTART_S = { from: 3, to: 15 }

/** A small kettle on a big element boils while its lagging probe still reads low, so the water goes by where it is heading. */
const LOOK_AHEAD_MIN = 2
const LOWEST_BOIL_C = 76

const isAboutTap = ({ code }) => code === 'open_tap' || code === 'shut_tap'

/** The cooling water. It runs whenever vapour may come, and a while longer. With no valve, a person works the tap. */
export function createCooling({ saved, has, probes, heater, conditions, emit }) {
  let isWanted = false
  let isNeeded = false
  // Infinite while the water is on by someone's word, and not for the vapour.
  let shutsInS = 0
  let sinceShutByHandS = Infinity
  let upS = 0
  let unheatedS = Infinity
  let boilerIsHot = false
  let coldS = 0
  let wasLeaking = false

  const isLeaking = () => probes.leak() || conditions.hasAlarm('leak')

  // In a tun this water feeds the chiller, which a hot kettle is no reason to run.
  const isStillHot = () => saved.run?.mode !== 'mashing' && (probes.columnIsHot() || (boilerIsHot && !saved.run?.isTun))

  const mayMakeVapour = () => isStillHot() && (heater.powerPct() > 0 || conditions.hasAlarm('relay'))

  function columnStaysHot() {
    const staysHot = top => probes.isHot(top) && -probes.trend(top).rise(STAYS_HOT.spanS) < STAYS_HOT.fallC
    return !has('contactor') && unheatedS < STAYS_HOT.longestS && isStillHot() && ['column', 'takeoff'].some(staysHot)
  }

  function runFor(seconds) {
    shutsInS = seconds
    if (seconds > 0 === isWanted) return
    isWanted = !isWanted
    if (has('cooling')) return emit('valve', isWanted ? 'water_opened' : 'water_shut_off')
    conditions.withdraw(isAboutTap)
    conditions.notify(isWanted ? 'open_tap' : 'shut_tap')
  }

  const set = open => runFor(open ? Infinity : 0)

  /** Whatever water is running keeps running until the alarm is reset. */
  const meetAlarm = () => set(!isLeaking() && (isWanted || isStillHot() || conditions.hasAlarm('vent')))

  /** A boiler that can no longer be read is taken to be as it was. */
  function watchBoiler(dtS) {
    const boilerC = probes.tempC('boiler')
    if (boilerC === null) return
    const soonC = boilerC + LOOK_AHEAD_MIN * (probes.trend('boiler').rise(60) ?? 0)
    const readsHot = boilerC >= COOLING_FROM_C || soonC >= LOWEST_BOIL_C
    coldS = readsHot ? 0 : coldS + dtS
    boilerIsHot = readsHot || (boilerIsHot && heater.outputPct() > 0 && coldS < COLD_DOUBTED_S)
  }

  return {
    set,
    meetAlarm,
    isOpen: () => isWanted && has('cooling'),
    leftS: () => (isWanted && !isNeeded && shutsInS < Infinity ? shutsInS : null),
    warning: () => !isWanted && !isLeaking() && mayMakeVapour() && { code: 'water_shut' },

    /** After a run, water that is opened by hand still shuts by itself. */
    setByHand(open) {
      const hasEnded = saved.state === 'finished' || saved.state === 'stopped'
      sinceShutByHandS = open ? Infinity : 0
      if (open && hasEnded) runFor(RUN_ON_S)
      else set(open)
    },

    /** The heater is off for good: a hot still keeps its water for the last of the vapour. */
    windDown: () => runFor(isWanted && isStillHot() ? RUN_ON_S : 0),

    /** A new run is not bound by what was done by hand in the last. */
    beginRun() {
      sinceShutByHandS = Infinity
      if (saved.run.isTun) set(false)
    },

    /** Water that was opened only in case a hot kettle was a still would chill the mash. */
    becomeTun() {
      if (shutsInS < Infinity && unheatedS > RUN_ON_S && !isStillHot()) set(false)
    },

    step(dtS) {
      upS += dtS
      sinceShutByHandS += dtS
      watchBoiler(dtS)

      // Only as the leak starts, so that someone who has found it can open the water again.
      if (probes.leak() && !wasLeaking) set(false)
      wasLeaking = probes.leak()

      const mayOpen = !isLeaking() && sinceShutByHandS >= SHUT_BY_HAND_S
      if (mayOpen && !isWanted && upS >= AFTER_RESTART_S.from && upS <= AFTER_RESTART_S.to) {
        if (saved.alarms.length > 0) meetAlarm()
        else if (isStillHot()) runFor(RUN_ON_S)
      }
      isNeeded = mayOpen && mayMakeVapour()
      unheatedS = isNeeded ? 0 : unheatedS + dtS
      if (isWanted && shutsInS <= dtS && columnStaysHot()) shutsInS += STAYS_HOT.spanS
      runFor(isNeeded ? Math.max(shutsInS, RUN_ON_S) : Math.max(0, shutsInS - dtS))
    },
  }
}
