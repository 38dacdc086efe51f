import { crc32 } from 'node:zlib'
import jsonPatch from 'fast-json-patch'
import { z } from 'zod'
import { settingsSchema } from '../../protocol/settings.js'
import { volumesSchema } from '../../protocol/status.js'

const VERSION = 2

function parseOrNull(text) {
  try {
    return JSON.parse(text)
  } catch {
    return null
  }
}

/** One line that holds the data, with its format's version and a checksum. */
export function encodeRecord(data) {
  const json = JSON.stringify(data)
  return `{"version":${VERSION},"crc":${crc32(json)},"data":${json}}\n`
}

/** Undefined for a damaged record. Those of version 1 have no checksum. */
export function decodeRecord(line) {
  const { version, crc, data = null } = parseOrNull(line) ?? {}
  const isWhole = version === 1 || (version === VERSION && crc === crc32(JSON.stringify(data)))
  return isWhole && data !== null ? data : undefined
}

/**
 * The state file's first record is the whole state, and each later one is a JSON Patch to it. Gives the state up to the
 * first damaged record, and what was `lost`: 'all', 'latest' or nothing.
 */
export function decodeState(text) {
  const [first, ...patches] = text.trimEnd().split('\n')
  const version = parseOrNull(first)?.version
  if (version > VERSION) throw new Error(`A newer release saved its state, in format ${version}. Use that release.`)

  const state = decodeRecord(first)
  if (!state) return { state: {}, lost: 'all' }
  for (const patch of patches.map(decodeRecord)) {
    if (!patch) return { state, lost: 'latest' }
    jsonPatch.applyPatch(state, patch)
  }
  return { state }
}

const list = z.array(z.unknown())
const runWithId = z.looseObject({ id: z.string(), mode: z.string(), elapsedS: z.number(), eventCount: z.int() })

const version1State = z.object({
  machine: z.looseObject({
    settings: settingsSchema,
    state: z.string(),
    alarm: z.looseObject({ kind: z.string() }).nullable(),
    run: runWithId.extend({ collectedMl: volumesSchema }).nullable(),
  }),
  log: z.object({
    runs: z.array(
      z.object({ summary: runWithId, sheets: z.array(z.looseObject({ number: z.int() })).min(1), lastAtS: z.number() }),
    ),
    open: z.looseObject({ readings: list, events: list }).nullable(),
  }),
})

/** Like `decodeState`, for the state of release 1.0.0, which also held the index of its `earlierRuns`. */
export function decodeVersion1State(text) {
  const { data } = version1State.safeParse(decodeRecord(text))
  if (!data) return { state: {}, lost: 'all', earlierRuns: [] }
  const runs = data.log.runs.map(({ sheets, ...run }) => ({ ...run, number: sheets[0].number, pages: sheets }))
  const runLog = { latest: runs.pop() ?? null, openPage: data.log.open }
  return { state: { machine: data.machine, runLog }, earlierRuns: runs }
}
