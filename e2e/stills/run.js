import { once } from 'node:events'
import { availableParallelism } from 'node:os'
import { Worker } from 'node:worker_threads'
import { median, table } from '../../bench/figures.js'
import { formatSpan } from '../../protocol/wording/format.js'
import { FAULTS } from './faults.js'

const [first = 1, last = first + 1999] = process.argv.slice(2).map(Number)
const results = []

function take(result) {
  results.push(result)
  for (const { text } of result.findings) console.log(text)
}

const seeds = Array.from({ length: last - first + 1 }, (_, index) => first + index)
const shares = Array.from({ length: availableParallelism() }, (_, index) =>
  seeds.filter(seed => seed % availableParallelism() === index),
)
const workers = shares.map(workerData => new Worker(new URL('./worker.js', import.meta.url), { workerData }))
await Promise.all(workers.map(worker => once(worker.on('message', take), 'exit')))

function faultRow(name) {
  const struck = results.filter(({ fault }) => fault === name)
  const timesS = struck.map(({ foundAfterS }) => foundAfterS).filter(seconds => seconds !== null)
  return [
    name,
    struck.length,
    timesS.length,
    formatSpan(median(timesS)),
    formatSpan(timesS.toSorted((a, b) => b - a)[0]),
  ]
}

const broken = {}
for (const { promise } of results.flatMap(({ findings }) => findings)) broken[promise] = (broken[promise] ?? 0) + 1
const hours = Math.round(results.reduce((sum, { seconds }) => sum + seconds, 0) / 3600)

console.log(table(['Fault', 'Struck', 'Found', 'Median', 'Longest'], Object.keys(FAULTS).map(faultRow)))
const weakenedBodies = results.filter(({ weakenedBody }) => weakenedBody).length
console.log({ seeds: results.length, hours, weakenedBodies, ...broken })
process.exitCode = Object.keys(broken).length > 0 ? 1 : 0
