import { isDeepStrictEqual } from 'node:util'
import { PAGE_EVENTS, PAGE_READINGS, READING_COLUMNS } from '../../protocol/history.js'
import { STATUS_EVERY_S } from '../../protocol/timing.js'

/** A full page holds 20 minutes of readings. Runs past `minRuns` are kept for as long as there is room. */
export const LOG_LIMITS = { minRuns: 10, maxRuns: 50, pagesPerRun: 216, pages: 720 }

/** With its readings and a run's jars, a page of long events must still fit a frame. */
const PAGE_EVENT_BYTES = 20000

export const runFile = ({ number }) => `run-${number}.json`
const pageFile = ({ number }) => `log-${number}.json`
const numberIn = name => Number(/^(?:run|log)-(\d+)\.json$/.exec(name)?.[1] ?? -1)

function readingOf(status, probesWereRead) {
  const values = probesWereRead
    ? { ...status, rateMlH: status.flowMlH, leak: Boolean(status.leak) }
    : { powerPct: 0, rateMlH: 0, leak: false }
  return READING_COLUMNS.map(column => (column === 'atS' ? status.run.elapsedS : (values[column] ?? null)))
}

function summaryOf({ mode, run }) {
  const { id, startMode, program, elapsedS, endReason, endCause, missedAim, collectedMl, estimated } = run
  return { id, mode, startMode, program, elapsedS, endReason, endCause, missedAim, collectedMl, estimated }
}

/**
 * The controller's own record of its runs, in the pages that a phone asks for. A full page is written to `store` once,
 * and so is a run's entry when the next run begins. The latest entry and the open page are `saved()` with the state.
 */
export function createRunLog({ store, calendar, saved }) {
  let { latest = null, openPage = null } = saved ?? {}
  const startedAtUpMs = new WeakMap()

  const earlier = store
    .names()
    .filter(name => name.startsWith('run-'))
    .map(store.readAtStart)
    .filter(run => run?.pages && run.number !== latest?.number)
    .sort((a, b) => a.number - b.number)
  const runs = latest ? [...earlier, latest] : earlier
  let nextNumber = 1 + Math.max(latest?.pages.at(-1)?.number ?? -1, ...store.names().map(numberIn))

  const find = id => runs.find(run => run.summary.id === id)
  const erasePage = page => store.erase(pageFile(page))
  const startedAgoMs = run => (startedAtUpMs.has(run) ? Math.round(performance.now() - startedAtUpMs.get(run)) : null)
  const isUndated = run => startedAtUpMs.has(run) && run.summary.startedAt === null

  function prune() {
    const { minRuns, maxRuns, pages } = LOG_LIMITS
    const isFull = () => runs.length > maxRuns || runs.flatMap(run => run.pages).length > pages
    while (runs.length > minRuns && isFull()) {
      const oldest = runs.shift()
      oldest.pages.forEach(erasePage)
      store.erase(runFile(oldest))
    }
  }

  function closePage() {
    if (openPage) store.write(pageFile(latest.pages.at(-1)), openPage)
    openPage = null
  }

  /** The open page, or a new one if it is full or was written under other settings. */
  function pageFor({ offsets, heaterPowerW }) {
    const hasRoom = openPage && openPage.readings.length < PAGE_READINGS && openPage.events.length < PAGE_EVENTS
    if (hasRoom && openPage.heaterPowerW === heaterPowerW && isDeepStrictEqual(openPage.offsets, offsets))
      return openPage
    closePage()
    latest.pages.push({ number: nextNumber++, lastAtS: -1, lastSeq: -1 })
    if (latest.pages.length > LOG_LIMITS.pagesPerRun) erasePage(latest.pages.shift())
    openPage = { offsets, heaterPowerW, readings: [], events: [] }
    return openPage
  }

  function beginRun(id) {
    closePage()
    if (latest) store.write(runFile(latest), latest)
    latest = { number: nextNumber, summary: { id, startedAt: null, eventCount: 0 }, pages: [], lastAtS: -1 }
    startedAtUpMs.set(latest, performance.now())
    runs.push(latest)
    prune()
  }

  function addEvents(events, settings) {
    for (const event of events) {
      if (!latest || event.runId !== latest.summary.id) continue
      pageFor(settings).events.push(event)
      latest.pages.at(-1).lastSeq = event.seq
      latest.summary.eventCount = event.seq + 1
      if (JSON.stringify(openPage.events).length > PAGE_EVENT_BYTES) closePage()
    }
  }

  function addStatus(status, probesWereRead) {
    const { elapsedS, endReason, jars } = status.run
    // An alarm that comes after a run has ended is not what ended it.
    if (!latest.summary.endReason) Object.assign(latest.summary, { alarm: status.alarm, alarmProbe: status.alarmProbe })
    Object.assign(latest.summary, summaryOf(status))
    latest.jars = jars

    const isDue = elapsedS % STATUS_EVERY_S === 0 || endReason
    if (!isDue || elapsedS <= latest.lastAtS) return
    // What the probes read after a power cut is not what they read when it struck.
    pageFor(status.settings).readings.push(readingOf(status, probesWereRead && endReason !== 'connection_lost'))
    latest.pages.at(-1).lastAtS = latest.lastAtS = elapsedS
  }

  return {
    saved: () => ({ latest, openPage }),
    has: id => find(id) !== undefined,
    startedAt: () => latest.summary.startedAt ?? null,

    /** Takes every second's status, and the events since the last. */
    record(status, events, probesWereRead) {
      // A run's last events can come after it has been cleared, and even with the start of the next.
      addEvents(events, status.settings)
      if (!status.run) return
      if (status.run.id !== latest?.summary.id) {
        beginRun(status.run.id)
        addEvents(events, status.settings)
      }
      addStatus(status, probesWereRead)
    },

    /** Gives this boot's runs their start times as soon as the calendar can be believed. Returns whether it did. */
    dateRuns() {
      const nowMs = isUndated(latest) ? calendar.trustedMs() : null
      if (nowMs === null) return false
      for (const run of runs.filter(isUndated)) {
        run.summary.startedAt = nowMs - startedAgoMs(run)
        if (run !== latest) store.write(runFile(run), run)
      }
      return true
    },

    runs: () => runs.map(run => ({ ...run.summary, startedAgoMs: startedAgoMs(run) })),

    /** A damaged page costs only itself: it comes empty, headed by the present `settings`. */
    readPage({ runId, fromS, fromSeq }, settings, done) {
      const { pages, jars } = find(runId)
      const [page, following] = pages.filter(({ lastAtS, lastSeq }) => lastAtS >= fromS || lastSeq >= fromSeq)
      const next = following
        ? { fromS: Math.max(fromS, page.lastAtS + 1), fromSeq: Math.max(fromSeq, page.lastSeq + 1) }
        : null

      function answer(stored) {
        const { offsets, heaterPowerW, readings = [], events = [] } = { ...settings, ...stored }
        done({
          runId,
          offsets,
          heaterPowerW,
          readings: readings.filter(([atS]) => atS >= fromS),
          events: events.filter(({ seq }) => seq >= fromSeq),
          jars: next ? undefined : jars,
          next,
        })
      }

      if (!page) answer()
      else if (openPage && page === latest.pages.at(-1)) answer(openPage)
      else store.read(pageFile(page), answer)
    },
  }
}
