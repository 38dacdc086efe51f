import mitt from 'mitt'
import { messageSW, Workbox } from 'workbox-window'

const LOOK_FOR_UPDATE_MS = 3600000

const changes = mitt()
let workbox
let registration
let isUpdateReady = false

/** A newer version that is stored and waiting. It starts by `load`, or by itself once every tab has been closed. */
export const update = {
  isReady: () => isUpdateReady,

  subscribe(listener) {
    changes.on('ready', listener)
    return () => changes.off('ready', listener)
  },

  /** Reloads this tab as the new version. Resolves to false, with nothing changed, while another tab is open. */
  async load() {
    const { waiting } = await registration
    const reload = () => location.reload()
    if (!waiting) {
      reload()
      return true
    }
    workbox.addEventListener('controlling', reload)
    const isAlone = await messageSW(waiting, { type: 'ACTIVATE_IF_ALONE' })
    if (!isAlone) workbox.removeEventListener('controlling', reload)
    return isAlone
  },
}

function registerWorker() {
  workbox = new Workbox('/sw.js')
  workbox.addEventListener('waiting', () => {
    isUpdateReady = true
    changes.emit('ready')
  })
  // Either fails while the server is away, and what is stored goes on working.
  registration = workbox.register().catch(() => {})
  const lookForUpdate = () => document.hidden || workbox.update().catch(() => {})
  setInterval(lookForUpdate, LOOK_FOR_UPDATE_MS)
  document.addEventListener('visibilitychange', lookForUpdate)
}

/** Firefox puts the question to the user, so it waits until there is something to keep. */
function askToKeepStorage({ controllers }) {
  let hasAsked = false
  function ask() {
    if (hasAsked || controllers.all().length === 0) return
    hasAsked = true
    navigator.storage?.persist?.()
  }
  ask()
  return controllers.subscribe(ask)
}

/** Says so once, on whatever screen is open, but never over a run. */
function announceUpdate({ notices, watch }) {
  let hasAnnounced = false
  function announce() {
    if (hasAnnounced || !isUpdateReady || watch.get().isNeeded) return
    hasAnnounced = true
    notices.toast('A new version is ready. Load it from the list of controllers.')
  }
  return [update.subscribe(announce), watch.subscribe(announce)]
}

/** Stores the app for use with no network, and asks the browser not to erase the pairings and runs. */
export function startWebApp(services) {
  // Browsers offer a worker on https and localhost only. In development it would hide each saved change.
  if (navigator.serviceWorker && !__DEV__) registerWorker()
  const subscriptions = [askToKeepStorage(services.stores), ...announceUpdate(services)]
  return () => subscriptions.forEach(unsubscribe => unsubscribe())
}
