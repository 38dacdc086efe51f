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
  const hasJustCome = -probes.trend('mash').rise(60) > (gapC * 60) / SLOWEST_CHILLER_S + 2 * probes.toleranceC('mash')
  if (hasJustCome) return false
  return STALL_SPANS_S.some(spanS => {
    const fallC = -probes.trend('mash').rise(spanS)
    const leastC = (gapC * spanS) / SLOWEST_CHILLER_S
    const isTelling = leastC > 2 * probes.toleranceC('mash') || spanS === STALL_SPANS_S.at(-1)
    return openS > spanS + 30 && isTelling && fallC < leastC
  })
}

/** A chill fades toward the tap's temperature, and how fast it fades shows where that is long before it gets there. */
function headsAbove(probes, targetC, openS) {
  const [spanS] = STALL_SPANS_S
  if (openS < 3 * spanS) return false
  const [nowC, beforeC, firstC] = [0, 1, 2].map(spans => probes.trend('mash').mean(spanS, spans * spanS))
  const [fallC, earlierFallC] = [beforeC - nowC, firstC - beforeC]
  if (fallC <= 0 || earlierFallC <= fallC) return false
  const fallsToCome = fallC / (earlierFallC - fallC)
  const doubtC = 0.5 + 0.4 * probes.toleranceC('mash') * (1 + fallsToCome) ** 2
  return nowC - fallC * fallsToCome > targetC + doubtC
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
      Object.assign(progress, { openS: 0, stalledS: 0, doubtedS: 0 })
    },

    tick(progress) {
      progress.openS += 1
      const stalls = chillerStalls(probes, chillC, progress.openS)
      // One step of a coarse probe must not start the count again, and water that comes must end it soon.
      const isPlunging = probes.trend('mash').rise(60) < -Math.max(1, 3 * probes.toleranceC('mash'))
      progress.stalledS = isPlunging && !stalls ? 0 : Math.max(0, progress.stalledS + (stalls ? 1 : -1))
      const isDoubted = progress.stalledS > 0 || headsAbove(probes, chillC, progress.openS)
      progress.doubtedS = isDoubted ? progress.doubtedS + 1 : 0
    },

    outcome({ stalledS }) {
      if (probes.isSettled('mash') && probes.smoothC('mash') <= chillC) return ending('chilled')
      return stalledS >= STALL.endAfterS ? ending('chill_missed') : null
    },

    end: () => cooling.set(false),
    next: () => ({ code: 'ends_chilled', figures: { tempC: chillC } }),
    warnings: ({ doubtedS }) => [
      doubtedS >= STALL.warnAfterS && { code: 'chiller_stalled', figures: { tempC: chillC } },
    ],
  }
}
