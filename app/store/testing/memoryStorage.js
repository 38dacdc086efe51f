/** AsyncStorage over a Map, for tests. Set `full` to make writes fail. */
export function memoryStorage(records = new Map()) {
  const storage = {
    records,
    full: false,
    getAllKeys: async () => [...records.keys()],
    getItem: async key => records.get(key) ?? null,
    async setItem(key, text) {
      if (storage.full) throw new Error('QuotaExceededError')
      records.set(key, text)
    },
    removeItem: async key => records.delete(key),
  }
  return storage
}
