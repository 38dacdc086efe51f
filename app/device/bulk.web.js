import { createStore, promisifyRequest } from 'idb-keyval'

const withStore = createStore('distillation-runs', 'records')

/** As on a phone, but in one IndexedDB transaction, so that another tab cannot come between the reads and writes. */
export default {
  transact: work =>
    withStore('readwrite', async store => {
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
