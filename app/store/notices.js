import mitt from 'mitt'

const TOAST_MS = 8000

/** What the app has to tell the user. A toast goes by itself; an announcement stays until it is dismissed. */
export function createNotices({ chime }) {
  const changes = mitt()
  let state = { toast: null, announcements: [], network: true }
  let toastTimer

  function change(next) {
    state = { ...state, ...next }
    changes.emit('change')
  }

  const without = key => state.announcements.filter(announcement => !announcement.key.startsWith(key))

  return {
    get: () => state,
    toast(text) {
      clearTimeout(toastTimer)
      toastTimer = setTimeout(() => change({ toast: null }), TOAST_MS)
      change({ toast: text })
    },
    /** Replaces the announcement with the same `key`. */
    announce({ silent, ...announcement }) {
      change({ announcements: [...without(announcement.key), announcement] })
      if (!silent) chime()
    },
    /** Dismisses those whose keys begin with `key`. */
    dismiss(key) {
      if (without(key).length < state.announcements.length) change({ announcements: without(key) })
    },
    setNetwork: network => change({ network }),
    subscribe(listener) {
      changes.on('change', listener)
      return () => changes.off('change', listener)
    },
  }
}
