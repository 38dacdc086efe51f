import { chillStage } from './mash/chill.js'
import { holdStage } from './mash/hold.js'
import { rampStage } from './mash/ramp.js'

/** A ramp to each pause and its hold, then the chiller. */
export function mashing(program, context) {
  const pauses = program.pauses.flatMap((_, index) => [
    rampStage(program, index + 1, context),
    holdStage(program, index + 1, context),
  ])
  return [...pauses, chillStage(program, context)].map(stage => ({ ...stage, needs: ['mash'] }))
}
