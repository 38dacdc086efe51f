const DEFAULT_PREFS = { keepScreenOn: true, graphWindow: '1h' }
const ID = 'app'

export function createPrefs(records) {
  return {
    get: () => ({ ...DEFAULT_PREFS, ...records.get(ID) }),
    set: change => records.update(ID, change),
    subscribe: records.subscribe,
  }
}
