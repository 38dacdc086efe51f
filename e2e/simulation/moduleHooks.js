// Node's module hooks, by which the simulation watches and breaks the product without a line of it being changed.

const ROOT = new URL('../../', import.meta.url)
const MACHINE = new URL('controller/rules/machine.js', ROOT).href
const WATCHED_MACHINE = new URL('watchedMachine.js', import.meta.url).href

let edits = []

export function initialize(data) {
  edits = data.edits
}

export async function resolve(specifier, context, nextResolve) {
  const resolved = await nextResolve(specifier, context)
  const isSwapped = resolved.url === MACHINE && context.parentURL !== WATCHED_MACHINE
  return isSwapped ? { ...resolved, url: WATCHED_MACHINE } : resolved
}

export async function load(url, context, nextLoad) {
  const loaded = await nextLoad(url, context)
  for (const { file, from, to } of edits) {
    if (new URL(file, ROOT).href !== url) continue
    const source = String(loaded.source)
    if (!source.includes(from)) throw new Error(`breakages.js expects this in ${file}: ${from}`)
    loaded.source = source.replace(from, to)
  }
  return loaded
}
