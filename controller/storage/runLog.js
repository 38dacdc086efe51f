import { isDeepStrictEqual } from 'node:util'
import { PAGE_EVENTS, PAGE_READINGS, READING_COLUMNS } from '../../protocol/history.js'
import { STATUS_EVERY_S } from '../../protocol/timing.js'

/** A full sheet holds 20 minutes of readings. Runs past `minRuns` are kept for as long as there is room. */
export const LOG_LIMITS = { minRuns: 10, maxRuns: 50, sheetsPerRun: 216, sheets: 720 }

const sheetName = number => `log-${number}`

function readingOf(status) {
  // What the probes say after a power cut is not what they said when it struck.
  const known = status.run.endReason === 'connection_lost' ? { powerPct: 0, rateMlH: 0, leak: false } : status
  return READING_COLUMNS.map(column => (column === 'atS' ? status.run.elapsedS : (known[column] ?? null)))
}

/**
 * The controller's own record of its runs, in sheets that each fit a page of history. A full sheet is written to
 * `records` once; the open one and the index are `kept`, which is saved with the rest of the controller's state.
 */
export function createRunLog({ records, log, kept = { runs: [], open: null, nextSheet: 0 } }) {
  const startedAtMs = new WeakMap()
  const find = id => kept.runs.find(run => run.summary.id === id)
  const erase = ({ number }) => records.erase(sheetName(number))

  function prune() {
    const { minRuns, maxRuns, sheets } = LOG_LIMITS
    const isFull = () => kept.runs.length > maxRuns || kept.runs.flatMap(run => run.sheets).length > sheets
    while (kept.runs.length > minRuns && isFull()) kept.runs.shift().sheets.forEach(erase)
  }

  function closeSheet() {
    if (kept.open) records.write(sheetName(kept.nextSheet - 1), kept.open)
    kept.open = null
  }

  /** The open sheet, or a new one if it is full or was written under other settings. */
  function sheetFor(run, { offsets, heaterPowerW }) {
    const { open } = kept
    const hasRoom = open && open.readings.length < PAGE_READINGS && open.events.length < PAGE_EVENTS
    if (hasRoom && open.heaterPowerW === heaterPowerW && isDeepStrictEqual(open.offsets, offsets)) return open
    closeSheet()
    run.sheets.push({ number: kept.nextSheet++, lastAtS: -1, lastSeq: -1 })
    if (run.sheets.length > LOG_LIMITS.sheetsPerRun) erase(run.sheets.shift())
    kept.open = { offsets, heaterPowerW, readings: [], events: [] }
    return kept.open
  }

  function begin({ mode, run: { id, program } }) {
    const run = { summary: { id, mode, program, endReason: null }, sheets: [], lastAtS: -1 }
    startedAtMs.set(run, performance.now())
    kept.runs.push(run)
    prune()
    return run
  }

  /** Null for a sheet that is lost or damaged, which costs only itself. */
  function load({ number }) {
    if (kept.open && number === kept.nextSheet - 1) return kept.open
    try {
      return records.read(sheetName(number)) ?? null
    } catch (error) {
      log(error.message)
      return null
    }
  }

  return {
    kept,
    has: id => find(id) !== undefined,

    /** Takes every second's status, and the events since the last. */
    record(status, events) {
      if (!status.run) return
      const { id, elapsedS, eventCount, endReason } = status.run
      const run = kept.runs.at(-1)?.summary.id === id ? kept.runs.at(-1) : begin(status)
      if (run.summary.endReason) return
      Object.assign(run.summary, {
        elapsedS,
        eventCount,
        endReason,
        alarm: status.alarm,
        alarmProbe: status.alarmProbe,
      })

      for (const event of events.filter(({ runId }) => runId === id)) {
        sheetFor(run, status.settings).events.push(event)
        run.sheets.at(-1).lastSeq = event.seq
      }
      if (elapsedS > run.lastAtS && (elapsedS % STATUS_EVERY_S === 0 || endReason)) {
        sheetFor(run, status.settings).readings.push(readingOf(status))
        run.sheets.at(-1).lastAtS = run.lastAtS = elapsedS
      }
      if (endReason) closeSheet()
    },

    runs: () =>
      kept.runs.map(run => ({
        ...run.summary,
        startedAgoMs: startedAtMs.has(run) ? Math.round(performance.now() - startedAtMs.get(run)) : null,
      })),

    /** `settings` head a page that holds nothing. */
    page({ runId, fromS, fromSeq }, settings) {
      const [first, second] = find(runId).sheets.filter(sheet => sheet.lastAtS >= fromS || sheet.lastSeq >= fromSeq)
      const { offsets, heaterPowerW, readings = [], events = [] } = (first && load(first)) ?? settings
      return {
        runId,
        offsets,
        heaterPowerW,
        readings: readings.filter(([atS]) => atS >= fromS),
        events: events.filter(({ seq }) => seq >= fromSeq),
        next: second
          ? { fromS: Math.max(fromS, first.lastAtS + 1), fromSeq: Math.max(fromSeq, first.lastSeq + 1) }
          : null,
      }
    },
  }
}
