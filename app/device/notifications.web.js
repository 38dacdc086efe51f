import pLimit from 'p-limit'

// They go through the service worker, which is the only way on Android and iOS, and which handles a tap on one.
const isOffered = 'Notification' in window && 'serviceWorker' in navigator
const PERMISSIONS = { granted: 'allowed', default: 'unasked', denied: 'blocked' }

const inTurn = pLimit(1)

function withWorker(work) {
  if (!isOffered || Notification.permission !== 'granted') return
  inTurn(() => navigator.serviceWorker.ready.then(work).catch(() => {}))
}

const close = filter =>
  withWorker(async worker => (await worker.getNotifications(filter)).forEach(notification => notification.close()))

export function show({ id, controllerId, title, body = '', isUrgent }) {
  const data = { path: controllerId ? `/controllers/${controllerId}` : '/' }
  const options = { tag: id, body, data, renotify: true, requireInteraction: isUrgent }
  withWorker(worker => worker.showNotification(title ?? '', options))
}

export const remove = id => close({ tag: id })

export const removeAll = () => close()

// A page can schedule nothing for after it has closed.
export const schedule = () => {}
export const unschedule = () => {}

export const onSilence = () => () => {}

export const readSettings = async () => ({
  permission: isOffered ? PERMISSIONS[Notification.permission] : 'unavailable',
})

/** Firefox and Safari take the question only soon after a tap. */
export async function askPermission() {
  if (navigator.userActivation?.isActive !== false) await Notification.requestPermission()
}

/** A page cannot open the browser's settings. */
export const openSettings = {}
