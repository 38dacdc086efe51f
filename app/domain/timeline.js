import { isRunning } from '../../protocol/states.js'
import { formatDelta, formatVolume } from '../../protocol/wording/format.js'

// What a run's events say of its course, as spans `{fromS, toS}`. One that still lasts ends at Infinity.

// Release 1.0.0 and core-only controllers give no codes, so their words are all there is to go by.
const CODE_BY_WORDS = [
  [/shut: the column drifted/, 'drift_pause'],
  [/^Take-off valve opened/, 'valve_opened'],
  [/reference taken|the new reference/, 'reference_taken'],
]

function codeOf({ type, code, detail }) {
  if (type === 'stage_change') return isRunning(detail) ? 'stage' : 'end'
  return code ?? CODE_BY_WORDS.find(([words]) => words.test(detail))?.[1]
}

const drifted = ({ driftC }) => `Column drifted up${Number.isFinite(driftC) ? ` ${formatDelta(driftC)}` : ''}`

/** By the event that begins a pause: its cause in words, and the events that end it. */
const PAUSES = new Map(
  Object.entries({
    drift_pause: { cause: drifted, until: ['drift_over', 'valve_opened', 'stage'] },
    shut_on_drift: { cause: drifted, until: ['valve_opened', 'measure_begun'] },
    shut_on_boiler: { cause: () => 'Boiler reached its limit', until: ['valve_opened', 'measure_begun'] },
    hold_begun: { cause: () => 'Put on hold', until: ['hold_ended'] },
    change_jar: { cause: () => 'Waiting for a new jar', until: ['continued', 'stage'] },
    jar_full: {
      cause: ({ jarMl }) => `Jar full at ${formatVolume(jarMl)}`,
      until: ['continued', 'stage', 'jar_size_set', 'jar_closed'],
    },
  }),
)

function pausesIn(events) {
  const pauses = []
  let open = []
  for (const { code, atS, figures } of events) {
    const ended = open.filter(({ until }) => code === 'end' || until.includes(code))
    for (const { pause } of ended) pause.toS = atS
    open = open.filter(each => !ended.includes(each))
    if (!PAUSES.has(code)) continue
    const { cause, until } = PAUSES.get(code)
    pauses.push({ fromS: atS, toS: Infinity, cause: cause(figures ?? {}) })
    open.push({ pause: pauses.at(-1), until })
  }
  return pauses
}

/** Each of these lasts until the next begins. */
const asSpans = starts => starts.map((start, index) => ({ ...start, toS: starts[index + 1]?.fromS ?? Infinity }))

function stagesIn(events) {
  const changes = events.filter(({ type }) => type === 'stage_change')
  return asSpans(changes.map(({ atS, detail }) => ({ fromS: atS, state: detail }))).filter(({ state }) =>
    isRunning(state),
  )
}

const isDeltaEdit = ({ code, figures }) => code === 'program_changed' && figures?.name === 'bodyDeltaC'

function referencesIn(events, lastDeltaC) {
  let deltaC = events.find(isDeltaEdit)?.figures.from ?? lastDeltaC
  let referenceC = null
  const starts = []
  for (const event of events) {
    const { code, atS, detail, value, figures } = event
    if (code === 'reference_taken' || code === 'reference_moved') referenceC = figures?.referenceC ?? value
    else if (code === 'reference_cleared' || code === 'end' || (code === 'stage' && detail === 'tails'))
      referenceC = null
    else if (isDeltaEdit(event)) deltaC = figures.to
    else if (code === 'cutoff_set') deltaC = figures?.deltaC
    else if (code === 'cutoff_cleared' || (code === 'stage' && detail === 'manual')) deltaC = null
    else continue
    starts.push({ fromS: atS, referenceC, deltaC: Number.isFinite(deltaC) ? deltaC : null })
  }
  return asSpans(starts).filter(span => Number.isFinite(span.referenceC))
}

/**
 * `stages` have a `state`, `pauses` of the take-off a `cause`, and `references` the column's `referenceC` and the
 * `deltaC` above it that pauses the take-off. `bodyDeltaC` is the program's, as last edited.
 */
export function timelineOf(events, bodyDeltaC) {
  const coded = events.map(event => ({ ...event, code: codeOf(event) }))
  return { stages: stagesIn(coded), pauses: pausesIn(coded), references: referencesIn(coded, bodyDeltaC) }
}

export const spanAt = (spans, atS) => spans.findLast(({ fromS, toS }) => fromS <= atS && atS < toS)

/** The parts of these spans that lie in a window. */
export const spansWithin = (spans, { fromS, toS }) =>
  spans
    .filter(span => span.fromS <= toS && span.toS > fromS)
    .map(span => ({ ...span, fromS: Math.max(span.fromS, fromS), toS: Math.min(span.toS, toS) }))
