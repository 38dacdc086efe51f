import { randomUUID } from 'node:crypto'
import { createArchive } from '../../app/store/runs/archive.js'
import { createMemoryBulk } from '../../app/store/runs/testing/memoryBulk.js'
import { beats, runStatus } from '../../app/store/runs/testing/statuses.js'

/**
 * The records of finished runs at 2000 W and 50 %, made by the app's own recorder. `vary(atS)` may give other values
 * for a status, or null to leave it out.
 */
export async function recordRuns(controllerId, { runs = 50, hours = 12, vary = () => ({}) } = {}) {
  const bulk = createMemoryBulk()
  const archive = createArchive({ bulk, newId: randomUUID, onProblem: console.error })
  const recorder = archive.recorder(controllerId, {})
  const endS = hours * 3600
  for (let run = 0; run < runs; run++) {
    const id = randomUUID()
    for (const atS of beats(0, endS)) {
      const values = vary(atS)
      const state = atS === endS ? 'finished' : atS < endS / 10 ? 'heating' : 'collecting'
      if (values) recorder.status(runStatus(id, atS, { state, ...values }))
    }
    await recorder.flush()
  }
  await recorder.close()
  return [...bulk.records]
}

/** Puts them where app/device/bulk.web.js reads them. The page must be on the app's address; reload it afterwards. */
export const storeRuns = (page, records) =>
  page.evaluate(
    json =>
      new Promise((resolve, reject) => {
        const opening = indexedDB.open('distillation-runs')
        opening.onupgradeneeded = () => opening.result.createObjectStore('records')
        opening.onerror = () => reject(opening.error)
        opening.onsuccess = () => {
          const transaction = opening.result.transaction('records', 'readwrite')
          for (const [key, text] of JSON.parse(json)) transaction.objectStore('records').put(text, key)
          transaction.onabort = () => reject(transaction.error)
          transaction.oncomplete = () => resolve(opening.result.close())
        }
      }),
    JSON.stringify(records),
  )
