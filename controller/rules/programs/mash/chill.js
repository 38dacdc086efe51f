import { pauseState } from '../../../../protocol/states.js'

/** A small chiller in a large tun closes the gap to the tap at this pace. A tun left to itself is far slower. */
const SLOWEST_CHILLER_S = 5000

/** A hot mash shows a stall in the first span, and one that is nearly there needs the second. */
const STALL_SPANS_S = [180, 600]

/** Time for someone to hear of it and open a tap. */
const STALL = { warnAfterS: 30, endAfterS: 30 * 60 }

/** Whether the mash is cooling more slowly than any chiller would cool it, after `openS` of water. */
export function chillerStalls(probes, targetC, openS) {
  const gapC = probes.smoothC('mash') - targetC + 2
  return STALL_SPANS_S.some(spanS => {
    const fallC = -probes.trend('mash').rise(spanS)
    const leastC = (gapC * spanS) / SLOWEST_CHILLER_S
    const isTelling = leastC > 2 * probes.toleranceC('mash') || spanS === STALL_SPANS_S.at(-1)
    return openS > spanS + 30 && isTelling && fallC < leastC
  })
}

/** The last stage. Its ending also says if an earlier pause was not what was asked for. */
export function chillStage({ pauses, chillC }, { probes, heater, cooling, progressOf }) {
  function ending(code) {
    const misses = pauses.map((_, index) => progressOf(pauseState(index + 1))?.missed)
    const index = misses.findIndex(Boolean)
    const figures = { tempC: chillC, mashC: probes.smoothC('mash') }
    if (index >= 0) Object.assign(figures, { pause: index + 1, missed: misses[index] })
    return { code, figures, missedAim: index >= 0 || code === 'chill_missed' }
  }

  return {
    state: 'chilling',

    begin(progress) {
      heater.hold(null)
      cooling.set(true)
      Object.assign(progress, { stalledS: 0, openS: 0 })
    },

    tick(progress) {
      progress.openS += 1
      const stalls = chillerStalls(probes, chillC, progress.openS)
      // One step of a coarse probe must not start the count again, and water that comes must end it soon.
      const isPlunging = probes.trend('mash').rise(60) < -Math.max(1, 3 * probes.toleranceC('mash'))
      progress.stalledS = isPlunging && !stalls ? 0 : Math.max(0, progress.stalledS + (stalls ? 1 : -1))
    },

    outcome({ stalledS }) {
      if (probes.isSettled('mash') && probes.smoothC('mash') <= chillC) return ending('chilled')
      return stalledS >= STALL.endAfterS ? ending('chill_missed') : null
    },

    end: () => cooling.set(false),
    next: () => ({ code: 'ends_chilled', figures: { tempC: chillC } }),
    warnings: ({ stalledS }) => [
      stalledS >= STALL.warnAfterS && { code: 'chiller_stalled', figures: { tempC: chillC } },
    ],
  }
}
