// The format's version leads every key, so that one version of the app never misreads or overwrites another's records.
const FORMAT = 'runs1'

const CHUNK_S = 300
const BLOCK_S = 1800

export const chunkOf = atS => Math.floor(atS / CHUNK_S)
export const blockOf = atS => Math.floor(atS / BLOCK_S)

export function controllerKeys(controllerId) {
  const all = `${FORMAT}/${controllerId}/`
  return { all, list: `${all}list`, progress: `${all}progress` }
}

export function runKeys(controllerId, runId) {
  const all = `${controllerKeys(controllerId).all}${encodeURIComponent(runId)}/`
  return {
    all,
    header: `${all}head`,
    overview: `${all}overview`,
    chunks: `${all}r`,
    chunk: number => `${all}r${number}`,
    blocks: `${all}e`,
    block: number => `${all}e${number}`,
  }
}

/** The numbers of the stored chunks or blocks whose keys begin with `prefix`, in order. */
export const numbersUnder = async (tx, prefix) =>
  (await tx.keys(prefix)).map(key => Number(key.slice(prefix.length))).sort((a, b) => a - b)
