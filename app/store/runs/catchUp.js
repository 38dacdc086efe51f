import { READING_COLUMNS } from '../../../protocol/history.js'
import { STATUS_EVERY_S } from '../../../protocol/timing.js'
import { firstMissing, NOTHING_COVERED } from './coverage.js'
import { changeProgress, loadHead, loadList, loadProgress } from './load.js'
import { readingOf } from './readings.js'
import { beginRun } from './runList.js'
import { eventOf } from './timeline.js'

const loggedSpans = (toS, nextSeq) => ({
  readings: [NOTHING_COVERED.readings[0][0], toS],
  events: [NOTHING_COVERED.events[0][0], nextSeq - 1],
})

// The log of a run that is going on reaches only to its last beat.
const wholeOf = ({ elapsedS, endReason, loggedEvents }) =>
  loggedSpans(endReason ? elapsedS : elapsedS - (elapsedS % STATUS_EVERY_S), loggedEvents)

function changeFromPage(page, head) {
  const readings = page.readings.map(row => {
    const raw = Object.fromEntries(READING_COLUMNS.map((column, index) => [column, row[index]]))
    return { ...readingOf(raw.atS, raw, page), closing: Boolean(head.endReason) && raw.atS >= head.elapsedS }
  })
  const events = page.events.map(event => eventOf(event, event.atS ?? 0))
  const logged = page.next ? loggedSpans(readings.at(-1)?.atS ?? -1, page.next.fromSeq) : wholeOf(head)
  return { readings, events, logged, elapsedS: readings.at(-1)?.atS }
}

const changeFromEntry = ({ program, startedAgoMs, elapsedS, eventCount, endReason, alarm, alarmProbe }, now) => ({
  ...{ program, elapsedS, endReason, alarm, alarmProbe, loggedEvents: eventCount, missed: true },
  startedAt: startedAgoMs === null ? undefined : Math.round(now - startedAgoMs),
})

/** Reads what this device missed from the controller's log. Each step throws if `ask` does. */
export function createCatchUp({ controllerId, transact, writer, ask, presentId, onListChanged }) {
  const headOf = runId => transact(tx => loadHead(tx, controllerId, runId))

  /** The logged runs that are this device's business, but that it has not yet stored whole. */
  async function unsettled(tx, logged, now) {
    const { settledId, firstSeenAt } = await loadProgress(tx, controllerId)
    if (settledId !== undefined) return logged.slice(logged.findIndex(({ id }) => id === settledId) + 1)
    const { runs, deleted } = await loadList(tx, controllerId)
    const seen = [...runs.map(({ id }) => id), ...deleted]
    const isOurs = ({ id, startedAgoMs }) => seen.includes(id) || now - (startedAgoMs ?? Infinity) > firstSeenAt
    const first = logged.findIndex(isOurs)
    return first === -1 ? [] : logged.slice(first)
  }

  async function fillRun(runId) {
    let cursor = { fromS: -1, fromSeq: -1 }
    for (;;) {
      await writer.flush()
      const head = await headOf(runId)
      const missing = head && firstMissing(head)
      if (!missing) return
      const from = { fromS: Math.max(cursor.fromS, missing.fromS), fromSeq: Math.max(cursor.fromSeq, missing.fromSeq) }
      const { page } = await ask({ runId, ...from })
      const stalled = page?.next && page.next.fromS <= from.fromS && page.next.fromSeq <= from.fromSeq
      if (page?.runId !== runId || stalled) throw new Error('The controller sent the wrong page of its log')
      writer.add(runId, changeFromPage(page, head))
      if (!page.next) return writer.flush()
      cursor = page.next
    }
  }

  async function fillAll() {
    await writer.flush()
    const { openIds } = await transact(tx => loadProgress(tx, controllerId))
    const { runs: logged } = await ask({})
    const now = Date.now()
    const loggedIds = logged.map(({ id }) => id)

    const fresh = await transact(async tx => {
      const runs = await unsettled(tx, logged, now)
      for (const { id, mode, elapsedS } of runs) {
        const laterIds = [...loggedIds.slice(loggedIds.indexOf(id) + 1), presentId()]
        await beginRun(tx, controllerId, { id, mode, startedAt: now - Math.round(elapsedS * 1000) }, laterIds)
      }
      return runs
    })
    if (fresh.length > 0) onListChanged()
    for (const entry of logged.filter(run => fresh.includes(run) || openIds.includes(run.id))) {
      writer.add(entry.id, changeFromEntry(entry, now))
    }
    for (const id of openIds.filter(open => open !== presentId() && !loggedIds.includes(open))) {
      writer.add(id, { endReason: 'connection_lost', missed: true })
    }
    const unlogged = presentId() && !loggedIds.includes(presentId()) && (await headOf(presentId()))
    if (unlogged) writer.add(unlogged.id, { logged: wholeOf(unlogged) })
    await writer.flush()

    for (const { id } of [...fresh].reverse()) await fillRun(id)
    // The newest run may still gain events, until the status no longer shows it.
    const settled = logged.filter(({ id, endReason }) => endReason && id !== presentId())
    await transact(tx => changeProgress(tx, controllerId, () => ({ settledId: settled.at(-1)?.id ?? null })))
  }

  return { fillRun, fillAll }
}
