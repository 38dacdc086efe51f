import { createStore, promisifyRequest } from 'idb-keyval'

const connect = () => createStore('distillation-runs', 'records')
let withStore = connect()

/** Deleting the database waits for every connection to close, and meanwhile no other tab could open it. */
function letGo({ target: database }) {
  database.close()
  withStore = connect()
}

/** As on a phone, but in one IndexedDB transaction, so that another tab cannot come between the reads and writes. */
export default {
  transact: work =>
    withStore('readwrite', async store => {
      store.transaction.db.onversionchange = letGo
      const writes = await work({
        get: keys => Promise.all(keys.map(key => promisifyRequest(store.get(key)))),
        keys: prefix => promisifyRequest(store.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`))),
      })
      try {
        for (const [key, text] of writes) {
          if (text === null) store.delete(key)
          else store.put(text, key)
        }
      } catch (error) {
        store.transaction.abort()
        throw error
      }
      if (writes.length > 0) await promisifyRequest(store.transaction)
    }),
}
