import { parseArgs } from 'node:util'
import { BREAKAGES } from './breakages.js'
import { playSeeds, range } from './play.js'

const { values, positionals } = parseArgs({ allowPositionals: true, options: { break: { type: 'boolean' } } })
const [first = 1, last = positionals.length === 1 ? first : 10000] = positionals.map(Number)
const seeds = range(first, last)

const describe = ({ seed, promise, text }) => `seed ${seed}, "${promise}": ${text}`

async function playAll() {
  const { faults, counts } = await playSeeds(seeds)
  console.table(Object.fromEntries(Object.entries(counts).sort()))
  for (const fault of faults) console.log(describe(fault))
  console.log(`${new Set(faults.map(({ seed }) => seed)).size} of ${seeds.length} seeds failed.`)
  if (faults.length > 0) process.exitCode = 1
}

async function breakEach() {
  for (const { name, promise, edits } of BREAKAGES) {
    const isEnough = fault => fault.promise === promise
    const { faults } = await playSeeds(seeds, { edits, isEnough })
    const fault = faults.find(isEnough)
    console.log(`${name}\n  ${fault ? `caught by ${describe(fault)}` : 'NOT CAUGHT'}`)
    if (!fault) process.exitCode = 1
  }
}

if (seeds.length === 0) throw new Error('Give the first and the last seed, such as: npm run simulate -- 1 500')
await (values.break ? breakEach() : playAll())
