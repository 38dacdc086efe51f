import { READING_COLUMNS } from '../../../../protocol/history.js'
import { STATUS_EVERY_S } from '../../../../protocol/timing.js'
import { firstMissing, NOTHING_COVERED } from '../storing/coverage.js'
import { eventOf } from '../storing/events.js'
import { believedDate } from '../storing/headerChanges.js'
import { changeProgress, loadHeader, loadList, loadProgress } from '../storing/load.js'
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
export function createBackfill({ controllerId, transact, writer, request, presentId, onListChanged }) {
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

  async function beginUnsettledRuns(tx, logged, now) {
    const runs = await unsettled(tx, logged, now)
    for (const run of runs) {
      const laterIds = logged.slice(logged.indexOf(run) + 1).map(({ id }) => id)
      const start = {
        id: run.id,
        mode: run.startMode ?? run.mode,
        startedAt: dateOf(run, now),
        foundAt: now - laterIds.length,
      }
      await beginRun(tx, controllerId, start, [...laterIds, presentId()])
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
    const { openIds } = await transact(tx => loadProgress(tx, controllerId))
    const { runs: logged } = await request({})
    const now = Date.now()
    const loggedIds = logged.map(({ id }) => id)

    const fresh = await transact(tx => beginUnsettledRuns(tx, logged, now))
    if (fresh.length > 0) onListChanged()
    for (const entry of logged.filter(run => fresh.includes(run) || openIds.includes(run.id))) {
      writer.add(entry.id, changeFromEntry(entry, now))
    }
    for (const id of openIds.filter(open => open !== presentId() && !loggedIds.includes(open))) {
      writer.add(id, { endReason: 'connection_lost', missed: true })
    }
    const unlogged = presentId() && !loggedIds.includes(presentId()) && (await headerOf(presentId()))
    if (unlogged) writer.add(unlogged.id, { logged: wholeOf(unlogged) })
    await writer.flush()

    for (const { id } of [...fresh].reverse()) await fillRun(id)
    // The newest run may still gain events, until the status no longer shows it.
    const settled = logged.filter(({ id, endReason }) => endReason && id !== presentId())
    await transact(tx => changeProgress(tx, controllerId, () => ({ settledId: settled.at(-1)?.id ?? null })))
  }

  return { fillRun, fillAll }
}
