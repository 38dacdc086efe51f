import { pauseState } from '../../../../protocol/states.js'
import { RATE_C_PER_S } from '../../kettleModel.js'
import { isBoil, rampKey } from './ramp.js'

/** Boiling a kettle dry takes as much heat as would warm it by this many degrees. */
const BOILS_DRY_C = 480

/** Shares of the kettle: what a rolling boil takes in an hour, what all boils are planned to take, and the most they may. */
const BOIL_OFF = { anHour: 0.16, planned: 0.42, most: 0.5 }

/** For a kettle that was boiling from the start, and has shown nothing of its size. */
const UNKNOWN_KETTLE_PCT = 50

/** Over the losses, this keeps a boil just going while it waits. */
const SIMMER_PCT = 4

/** A mash that spent most of a pause this far from its target did not have that pause. */
const OFF_TARGET_C = 2

/** Holds a pause for its time: by the PID, or at the boil by power, since a boil's temperature says nothing. */
export function holdStage(program, pause, { probes, kettle, heater, progressOf }) {
  const { pauses, rampPowerPct, boilPowerPct } = program
  const { tempC, holdMin, wait, waitAfter } = pauses[pause - 1]
  const lastsS = holdMin * 60
  const mashC = () => probes.smoothC('mash')
  const lossPct = () => kettle.lossPct('mash') ?? 0
  const boiledOff = () => pauses.reduce((sum, _, index) => sum + (progressOf(pauseState(index + 1))?.boiledOff ?? 0), 0)

  function rollingBoilPct() {
    const rate = kettle.rateCPerS('mash')
    if (rate === null) return UNKNOWN_KETTLE_PCT
    const boilsS = 60 * pauses.filter(other => other.tempC >= tempC).reduce((sum, other) => sum + other.holdMin, 0)
    const sharePerS = Math.min(BOIL_OFF.anHour / 3600, BOIL_OFF.planned / boilsS)
    return Math.min(100, Math.round(lossPct() + (100 * sharePerS * BOILS_DRY_C) / rate))
  }

  /** What was learned of the kettle is kept, for a boil that is resumed. */
  function beginBoil(progress) {
    const rate = kettle.rateCPerS('mash') ?? RATE_C_PER_S.fastest
    progress.boil ??= { pct: rollingBoilPct(), lossPct: lossPct(), rate }
    heater.hold(null)
  }

  function waitFor({ seconds, answered, boil }) {
    const due = code => (answered.includes(code) ? null : { code, figures: { pause, tempC, boils: Boolean(boil) } })
    if (wait && seconds === 0) return due('pause_start')
    return waitAfter && seconds >= lastsS ? due('pause_end') : null
  }

  function next(progress) {
    if (waitFor(progress)?.code === 'pause_start') return { code: 'holds_on_word', figures: { pause, lastsS } }
    const following = pauses[pause]
    const toC = following?.tempC ?? program.chillC
    const toBoil = following !== undefined && isBoil(following)
    return {
      code: 'after_pause',
      figures: { toC, toBoil, chills: !following || toC < tempC, waits: Boolean(waitAfter) },
    }
  }

  return {
    state: pauseState(pause),
    lastsS,
    resumeAt: rampKey(pause),
    waitFor,
    next,

    powerPct(progress) {
      if (!progress.boil) return rampPowerPct
      const isBoiling = kettle.isBoiling('mash')
      if (isBoiling && waitFor(progress)) return Math.min(100, Math.round(progress.boil.lossPct + SIMMER_PCT))
      return boilPowerPct ?? (isBoiling ? progress.boil.pct : Math.max(progress.boil.pct, rampPowerPct))
    },

    begin(progress) {
      if (progress.targetC !== tempC) Object.assign(progress, { targetC: tempC, boil: null })
      progress.offTargetS ??= 0
      progress.boiledOff ??= 0
      if (progress.boil || isBoil({ tempC })) beginBoil(progress)
      else heater.hold({ targetC: tempC, sensor: 'mash' })
    },

    tick(progress) {
      // High up, a pause below 100 °C can be out of the PID's reach too.
      if (!progress.boil && kettle.isBoiling('mash') && mashC() < tempC) beginBoil(progress)
      const { boil } = progress
      if (boil && kettle.isBoiling('mash')) {
        progress.boiledOff += (boil.rate * Math.max(0, heater.outputPct() - boil.lossPct)) / 100 / BOILS_DRY_C
      }
      const isOffTarget = Math.abs(mashC() - tempC) > OFF_TARGET_C && !kettle.isBoiling('mash')
      if (isOffTarget && !waitFor(progress)) progress.offTargetS += 1
    },

    outcome(progress) {
      if (progress.boil && boiledOff() >= BOIL_OFF.most) {
        progress.missed = 'mash_boiled_down'
        return { code: 'mash_boiled_down', figures: { pause } }
      }
      if (progress.seconds < lastsS || waitFor(progress)) return null
      if (progress.offTargetS > lastsS / 2) progress.missed = 'off_target'
      return { code: 'pause_held', figures: { pause, heldS: progress.seconds } }
    },
  }
}
