const OWN_FILE_FROM = 1025
const LAST_BATCH = 'batch1'

const padded = text => text.padEnd(OWN_FILE_FROM)
const trimmed = text => text?.trimEnd() ?? null

/**
 * On iOS, AsyncStorage keeps all its short values in one file, and rewrites that whole with each change: every stored
 * run, every 5 s. Padding gives each value a file of its own.
 */
export function withFilePerValue(storage) {
  const getItem = async key => trimmed(await storage.getItem(key))
  const setItem = (key, text) => storage.setItem(key, padded(text))
  const setAll = pairs => storage.multiSet(pairs.map(([key, text]) => [key, padded(text)]))

  // Files are written one by one, so a batch is noted first, and finished here if the app was killed within it.
  // On a full disk that fails, and must not keep runs from being read or deleted.
  const recovered = getItem(LAST_BATCH)
    .then(batch => batch && setAll(JSON.parse(batch)))
    .catch(() => {})

  return {
    ...storage,
    getItem,
    setItem,
    async multiGet(keys) {
      await recovered
      return (await storage.multiGet(keys)).map(([key, text]) => [key, trimmed(text)])
    },
    async multiSet(pairs) {
      await recovered
      await setItem(LAST_BATCH, JSON.stringify(pairs))
      await setAll(pairs)
    },
    async multiRemove(keys) {
      await recovered
      await storage.multiRemove([LAST_BATCH, ...keys])
    },
  }
}
