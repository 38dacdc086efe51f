import mitt from 'mitt'

const TOAST_MS = 8000

/** What the app has to tell the user. A toast goes by itself; a banner stays until it is dismissed. */
export function createNotices({ chime }) {
  const changes = mitt()
  let state = { toast: null, banners: [], network: true }
  let toastTimer

  function change(next) {
    state = { ...state, ...next }
    changes.emit('change')
  }

  const without = key => state.banners.filter(banner => !banner.key.startsWith(key))

  return {
    get: () => state,
    toast(text) {
      clearTimeout(toastTimer)
      toastTimer = setTimeout(() => change({ toast: null }), TOAST_MS)
      change({ toast: text })
    },
    /** Replaces the banner with the same `key`. */
    showBanner({ silent, ...banner }) {
      change({ banners: [...without(banner.key), banner] })
      if (!silent) chime()
    },
    /** Dismisses those whose keys begin with `key`. */
    dismiss(key) {
      if (without(key).length < state.banners.length) change({ banners: without(key) })
    },
    setNetwork: network => change({ network }),
    subscribe(listener) {
      changes.on('change', listener)
      return () => changes.off('change', listener)
    },
  }
}
