import { playScenario } from './scenario.js'

const [first = 1, last = 10000] = process.argv.slice(2).map(Number)
const totals = { seeds: 0, failed: 0, commands: 0, stops: 0, runs: 0 }

for (let seed = first; seed <= last; seed++) {
  totals.seeds += 1
  try {
    for (const [name, count] of Object.entries(await playScenario(seed))) totals[name] += count
  } catch (error) {
    totals.failed += 1
    console.log(`Seed ${seed}: ${error.actual?.[0] ?? error.stack}`)
  }
}
console.log(totals)
process.exitCode = totals.failed > 0 ? 1 : 0
