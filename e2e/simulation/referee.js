import { judgeCommands } from './promises/commands.js'
import { judgeOutcomes } from './promises/outcomes.js'
import { judgeRecords } from './promises/records.js'
import { judgeStops } from './promises/stops.js'
import { judgeValues } from './promises/values.js'

// Each listens to `events`, and may return what it checks once everything has healed and the last run has ended.
const JUDGES = [judgeStops, judgeCommands, judgeOutcomes, judgeValues, judgeRecords]

/** Holds the app to its promises, by what the controller's rules and outputs really did. */
export function createReferee({ firmware, world, events }) {
  const result = { faults: [], counts: {} }

  /** Faults are collected, as a timer would swallow one that was thrown. Only each promise's first is kept. */
  const promised = promise => (holds, text) => {
    if (holds || result.faults.some(fault => fault.promise === promise)) return
    result.faults.push({ promise, text: `${text} (${firmware} firmware, at ${Math.round(performance.now())} ms)` })
  }

  const count = name => (result.counts[name] = (result.counts[name] ?? 0) + 1)
  const conclusions = JUDGES.map(judge => judge({ firmware, world, events, promised, count }))
  events.on('problem', text => promised('nothing breaks')(false, text))
  count(`seeds with ${firmware} firmware`)

  return {
    result,
    async conclude() {
      const { connection, pending, unconfirmed } = world.session.snapshot()
      const mustHeal = promised('it heals itself')
      mustHeal(connection === 'online', `it is still ${connection}`)
      mustHeal(
        Object.keys({ ...pending, ...unconfirmed }).length === 0,
        `${Object.keys({ ...pending, ...unconfirmed })} has no outcome`,
      )
      for (const conclude of conclusions) await conclude?.()
    },
  }
}
