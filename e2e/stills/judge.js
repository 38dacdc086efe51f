import { BARE_ML } from '../../controller/drivers/simulated/kettle.js'
import { DISTURBANCES } from './disturbances.js'
import { createDice, drawStill } from './draw.js'
import { FAULTS, foundAfterS, striker } from './faults.js'
import { play } from './play.js'

/** Tails that join the body bring it down to about 90 %. */
const LEAST_BODY_ABV = 93

/** A body that an alarm cut short of this holds little but the first tries at a rate, which an overloaded column fails. */
const FIRST_TRIES_ML = 500

/** A valve's last pulse may fall into the next stage. */
const DRIP_ML = 5

const DS18B20_STEP_C = 0.0625

/** A fault did no harm if the mash stayed this near its target, or the still was this near its end. */
const HARMLESS = { withinC: 2, withinS: 300 }

export const abvOf = ({ ml, ethanolMl }) => (100 * ethanolMl) / ml

export const isBare = ({ leastMl }) => leastMl <= BARE_ML

const fractionsIn = ({ byState }) => Object.keys(byState).filter(state => byState[state].ml > DRIP_ML)
const isWeakBody = jar => fractionsIn(jar)[0] === 'body' && abvOf(jar) < LEAST_BODY_ABV

/** What must hold whatever went wrong. Each finding is `[promise, what happened]`. */
function* harms({ leastMl, jars, endedAtS, alarmAtS }, { hidesDrift } = {}) {
  const isExcused = jar => hidesDrift || (alarmAtS !== null && jar.ml < FIRST_TRIES_ML)
  const isMixed = jar => fractionsIn(jar).length > 1 || (isWeakBody(jar) && !isExcused(jar))
  if (isBare({ leastMl })) yield ['bare element', `${Math.round(leastMl)} ml left`]
  if (endedAtS === null) yield ['endless run', 'still running after four days']
  for (const jar of jars.filter(isMixed)) yield ['mixed jar', `${JSON.stringify(jar.byState)} at ${abvOf(jar)} %`]
}

const alarmOf = ({ status }) => status.conditions?.[0]?.detail ?? status.alarm

function* judgeHealthy(record, disturbance) {
  const { alarmAtS, overshootC, holdErrorC } = record
  yield* harms(record)
  if (alarmAtS !== null) yield ['false alarm', `at ${alarmAtS} s: ${alarmOf(record)}`]
  if (disturbance.upsets) return
  if (overshootC > 1) yield ['overshoot', `${overshootC.toFixed(2)} °C`]
  const { probeStepC } = record.drawn.options
  const hiddenC = probeStepC > DS18B20_STEP_C ? probeStepC / 2 : 0
  if (holdErrorC > 0.3 + hiddenC) yield ['loose hold', `${holdErrorC.toFixed(2)} °C`]
}

function* judgeFault(record, fault) {
  const { struck, status, boiledAtS, endedAtS, drawn } = record
  const afterS = foundAfterS(fault, record)
  yield* harms(record, fault)
  if (afterS === null) {
    const wasHarmless =
      drawn.probe === 'mash' ? record.struck.worstC < HARMLESS.withinC : endedAtS - struck.atS < HARMLESS.withinS
    if (!fault.mayGoUnseen && !(fault.mayBeHarmless && wasHarmless))
      yield ['missed fault', `ended with "${status.run.endCause?.detail}"`]
    return
  }
  const isNamed = fault.warning ? status.run.missedAim : fault.alarms.includes(status.alarm)
  const { mayBeStuck, probe } = status.conditions?.[0]?.figures ?? {}
  const namesBoth = mayBeStuck && probe === struck.probe && fault.causes.includes('stuck')
  const isMisnamed = !isNamed || (fault.namesProbe && status.alarmProbe !== struck.probe)
  if (isMisnamed && !namesBoth) yield ['misnamed fault', alarmOf(record)]
  if (afterS > fault.withinS) yield ['late alarm', `after ${afterS} s`]
  if ((struck.cutAfterS ?? afterS) > fault.cutsWithinS) yield ['late alarm', 'the heater stayed on']
  if (fault.beforeBoil && !struck.hadBoiled && boiledAtS !== null) yield ['late alarm', `it boiled, after ${afterS} s`]
}

const suited = (table, drawn) => Object.keys(table).filter(name => table[name].suits?.(drawn) ?? true)

/** A seed's still, what befalls it, and the dice for the details. */
export function planSeed(seed) {
  const drawn = drawStill(seed)
  const dice = createDice(`meddling ${seed}`)
  const [disturbance, fault] = [DISTURBANCES, FAULTS].map(table => dice.pick(suited(table, drawn)))
  return { drawn, dice, disturbance, fault }
}

/** Plays one seed's still twice: sound, with an everyday disturbance, and then with a fault. */
export function judgeSeed(seed, createRules) {
  const { drawn, dice, disturbance, fault } = planSeed(seed)
  const worded = (circumstance, findings) =>
    [...findings].map(([promise, what]) => ({
      promise,
      text: `Seed ${seed}, ${drawn.job}, ${circumstance}: ${promise}, ${what}`,
    }))

  const healthy = play(drawn, [DISTURBANCES[disturbance].meddler(dice)], createRules)
  const findings = worded(disturbance, judgeHealthy(healthy, DISTURBANCES[disturbance]))
  if (healthy.alarmAtS !== null || healthy.endedAtS === null) return { findings, seconds: healthy.second }

  const faulty = play(drawn, [striker(FAULTS[fault], healthy, dice)], createRules)
  const seconds = healthy.second + faulty.second
  if (!faulty.struck) return { findings, seconds }
  findings.push(...worded(fault, judgeFault(faulty, FAULTS[fault])))
  const weakenedBody = faulty.jars.some(isWeakBody)
  return { findings, seconds, fault, weakenedBody, foundAfterS: foundAfterS(FAULTS[fault], faulty) }
}
