import mitt from 'mitt'

const TOAST_MS = 8000
export const MOST_BANNERS = 20

const LEAST_GRAVE_FIRST = ['info', 'good', 'caution', 'alarm']

/** The one to drop from a full list: the oldest of the least grave. */
const leastOf = banners => LEAST_GRAVE_FIRST.flatMap(tone => banners.filter(banner => banner.tone === tone))[0]

/** What the app has to tell the user. A toast goes by itself; a banner stays until it is dismissed. */
export function createNotices() {
  const changes = mitt()
  let state = { toast: null, banners: [], network: true }
  let toastTimer

  function change(next) {
    state = { ...state, ...next }
    changes.emit('change')
  }

  const without = key => state.banners.filter(banner => !`${banner.key}/`.startsWith(`${key}/`))

  return {
    get: () => state,
    toast(text) {
      clearTimeout(toastTimer)
      toastTimer = setTimeout(() => change({ toast: null }), TOAST_MS)
      change({ toast: text })
    },
    /** Replaces the banner with the same `key`. Unless it is `silent`, it chimes until it is seen. */
    showBanner({ silent, at = Date.now(), ...words }) {
      const banner = { controllerId: null, kind: 'news', ...words, at, sound: silent ? null : 'chime', seen: false }
      const banners = [...state.banners.filter(({ key }) => key !== banner.key), banner]
      const dropped = banners.length > MOST_BANNERS ? leastOf(banners) : null
      change({ banners: banners.filter(other => other !== dropped) })
    },
    markSeen(key) {
      change({ banners: state.banners.map(banner => (banner.key === key ? { ...banner, seen: true } : banner)) })
    },
    /** Keys are paths, and those below `key` go with it. */
    dismiss(key) {
      if (without(key).length < state.banners.length) change({ banners: without(key) })
    },
    setNetwork: network => change({ network }),
    close: () => clearTimeout(toastTimer),
    subscribe(listener) {
      changes.on('change', listener)
      return () => changes.off('change', listener)
    },
  }
}

/** `show` and `dismiss` for the banners about one controller, by their topics. */
export const bannersAbout = (controllerId, { stores, notices }) => ({
  show(topic, title, rest) {
    const { name } = stores.controllers.get(controllerId)
    notices.showBanner({ key: `${controllerId}/${topic}`, controllerId, title: `${name}: ${title}`, ...rest })
  },
  dismiss: topic => notices.dismiss(`${controllerId}/${topic}`),
})
