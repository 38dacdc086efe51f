import isEqual from 'fast-deep-equal'
import { READING_COLUMNS } from '../../../../protocol/history.js'
import { STATUS_EVERY_S } from '../../../../protocol/timing.js'
import { firstMissing, NOTHING_COVERED } from '../storing/coverage.js'
import { eventOf } from '../storing/events.js'
import { applyToHeader, believedDate } from '../storing/headerChanges.js'
import { changeProgress, isEmpty, loadHeader, loadList, loadProgress } from '../storing/load.js'
import { readingOf } from '../storing/readings.js'
import { resultOf } from '../storing/result.js'
import { beginRun } from '../storing/runList.js'

const loggedSpans = (toS, nextSeq) => ({
  readings: [NOTHING_COVERED.readings[0][0], toS],
  events: [NOTHING_COVERED.events[0][0], nextSeq - 1],
})

// The log of a run that is going on reaches only to its last beat.
const wholeOf = ({ elapsedS, endReason, loggedEvents }) =>
  loggedSpans(endReason ? elapsedS : elapsedS - (elapsedS % STATUS_EVERY_S), loggedEvents)

function changeFromPage(page, header) {
  const readings = page.readings.map(row => {
    const raw = Object.fromEntries(READING_COLUMNS.map((column, index) => [column, row[index]]))
    return { ...readingOf(raw.atS, raw, page), closing: Boolean(header.endReason) && raw.atS >= header.elapsedS }
  })
  const events = page.events.map(event => eventOf(event, event.atS ?? 0))
  const logged = page.next ? loggedSpans(readings.at(-1)?.atS ?? -1, page.next.fromSeq) : wholeOf(header)
  // While a run goes on, its statuses have later news of the jars.
  const jars = header.endReason && page.jars && { list: page.jars, asOf: header.loggedEvents }
  return { readings, events, logged, jars, elapsedS: readings.at(-1)?.atS }
}

const dateOf = ({ startedAt, startedAgoMs }, now) =>
  believedDate(startedAt, now) ?? (startedAgoMs === null ? null : Math.round(now - startedAgoMs))

function changeFromEntry(entry, now) {
  const { mode, elapsedS, eventCount: loggedEvents, endReason, alarm, alarmProbe } = entry
  const result = resultOf(mode, entry)
  return { result, startedAt: dateOf(entry, now), elapsedS, endReason, alarm, alarmProbe, loggedEvents, missed: true }
}

/** Reads what this device missed from the controller's log. Each step throws if `request` does. */
export function createBackfill({ controllerId, transact, writer, request, presentId, onListChanged, onFull }) {
  const headerOf = runId => transact(tx => loadHeader(tx, controllerId, runId))

  /** The logged runs that are this device's business, but that it has not yet stored whole. */
  async function unsettled(tx, logged, now) {
    const { settledId, firstSeenAt } = await loadProgress(tx, controllerId)
    if (settledId !== undefined) return logged.slice(logged.findIndex(({ id }) => id === settledId) + 1)
    const { runs, deleted } = await loadList(tx, controllerId)
    const seen = [...runs.map(({ id }) => id), ...deleted]
    const isOurs = run => seen.includes(run.id) || dateOf(run, now) > firstSeenAt
    const first = logged.findIndex(isOurs)
    return first === -1 ? [] : logged.slice(first)
  }

  /** Resolves to the unsettled `runs`, and whether there was room for them all. */
  async function beginUnsettledRuns(tx, logged, now) {
    const runs = await unsettled(tx, logged, now)
    let hadRoom = true
    for (const run of runs) {
      const laterIds = logged.slice(logged.indexOf(run) + 1).map(({ id }) => id)
      const start = { id: run.id, mode: run.startMode ?? run.mode, startedAt: dateOf(run, now) }
      const outcome = await beginRun(tx, controllerId, { ...start, foundAt: now - laterIds.length }, [
        ...laterIds,
        presentId(),
      ])
      hadRoom &&= outcome !== 'full'
    }
    return { runs, hadRoom }
  }

  /** The stored runs of which the log knows more. Even one that was cleared gains the water's last shutting. */
  async function outdated(tx, logged, now) {
    const runs = []
    for (const entry of logged) {
      const header = await loadHeader(tx, controllerId, entry.id)
      if (header && !isEqual(header, applyToHeader(header, changeFromEntry(entry, now)))) runs.push(entry)
    }
    return runs
  }

  async function fillRun(runId) {
    let cursor = { fromS: -1, fromSeq: -1 }
    for (;;) {
      await writer.flush()
      const header = await headerOf(runId)
      const missing = header && firstMissing(header)
      if (!missing) return
      const from = { fromS: Math.max(cursor.fromS, missing.fromS), fromSeq: Math.max(cursor.fromSeq, missing.fromSeq) }
      const { page } = await request({ runId, ...from })
      const stalled = page?.next && page.next.fromS <= from.fromS && page.next.fromSeq <= from.fromSeq
      if (page?.runId !== runId || stalled) throw new Error('The controller sent the wrong page of its log')
      writer.add(runId, changeFromPage(page, header))
      if (!page.next) return writer.flush()
      cursor = page.next
    }
  }

  async function fillAll() {
    await writer.flush()
    const { openIds, clearedAt } = await transact(tx => loadProgress(tx, controllerId))
    const { runs: logged } = await request({})
    const now = Date.now()
    const loggedIds = logged.map(({ id }) => id)

    const { runs: fresh, hadRoom } = await transact(tx => beginUnsettledRuns(tx, logged, now))
    if (fresh.length > 0) onListChanged()
    const stale = await transact(tx => outdated(tx, logged, now))
    // How these ended was told before the store was cleared.
    const isRestored = ({ id }) => clearedAt !== undefined && !openIds.includes(id)
    for (const entry of stale) writer.add(entry.id, { ...changeFromEntry(entry, now), restored: isRestored(entry) })
    for (const id of openIds.filter(open => open !== presentId() && !loggedIds.includes(open))) {
      writer.add(id, { endReason: 'connection_lost', missed: true })
    }
    const unlogged = presentId() && !loggedIds.includes(presentId()) && (await headerOf(presentId()))
    if (unlogged) writer.add(unlogged.id, { logged: wholeOf(unlogged) })
    await writer.flush()

    for (const { id } of logged.filter(run => fresh.includes(run) || stale.includes(run)).reverse()) await fillRun(id)
    if (!hadRoom) return onFull()
    // The run in the status may yet be resumed.
    const settledId = logged.findLast(({ id, endReason }) => endReason && id !== presentId())?.id ?? null
    await transact(async tx => {
      // The store may have been cleared meanwhile, and then everything is still to be read.
      const wasCleared =
        (await isEmpty(tx, controllerId)) || (await loadProgress(tx, controllerId)).clearedAt !== clearedAt
      if (!wasCleared) await changeProgress(tx, controllerId, () => ({ settledId, clearedAt: undefined }))
    })
  }

  return { fillRun, fillAll }
}
