import { register } from 'node:module'

// Plays each seed that its parent sends, and answers with the result.

register('./moduleHooks.js', import.meta.url, { data: { edits: JSON.parse(process.argv[2]) } })
const scenario = import('./scenario.js')

process.on('message', async seed => {
  const { playScenario } = await scenario
  process.send(await playScenario(seed))
})
