import { pauseState } from '../../../protocol/states.js'
import { chillStage } from './mash/chill.js'
import { holdStage } from './mash/hold.js'
import { rampKey, rampStage } from './mash/ramp.js'

/**
 * Where the run goes on when its pauses are edited. A pause is known by its temperature, and what it has been held for
 * moves with it. If another pause has been put in its place, that one comes first.
 */
function placeAfterEdit({ pause, isHolding }, before, after, progressOf) {
  const [oldC, newC] = [before, after].map(({ pauses }) => pauses.map(({ tempC }) => tempC))
  const tempC = oldC[pause - 1]
  const movedTo = newC[pause - 1] === tempC ? pause : newC.lastIndexOf(tempC) + 1
  const firstToCome = newC.findIndex(otherC => oldC.indexOf(otherC) >= pause - 1) + 1
  const goesOnAt = Math.min(pause, firstToCome || pause)
  const hasNewTarget = movedTo === 0 && newC.length === oldC.length

  if (movedTo !== pause && !hasNewTarget) {
    const held = progressOf(pauseState(pause))
    if (movedTo >= goesOnAt) Object.assign(progressOf(pauseState(movedTo)), held, { isDone: false })
    // A stage that is done starts afresh.
    held.isDone = true
  }
  if (goesOnAt > newC.length) return 'chilling'
  return isHolding && goesOnAt === movedTo ? pauseState(goesOnAt) : rampKey(goesOnAt)
}

/** A ramp to each pause and its hold, then the chiller. */
export function mashing(program, context) {
  const movable = (stage, place) => ({
    ...stage,
    details: () => ({ pause: place.pause }),
    movesTo: edited => placeAfterEdit(place, program, edited, context.progressOf),
  })
  const stagesOfPause = pause => [
    movable(rampStage(program, pause, context), { pause, isHolding: false }),
    movable(holdStage(program, pause, context), { pause, isHolding: true }),
  ]
  const stages = [...program.pauses.flatMap((_, index) => stagesOfPause(index + 1)), chillStage(program, context)]
  return stages.map(stage => ({ ...stage, needs: ['mash'] }))
}
