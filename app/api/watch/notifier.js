// A notification sounds for a few seconds, and a locked iPhone may vibrate for nothing else.
export const REPOST_ALARM_MS = 20000

// A stop matters until it is delivered, however often it has been seen.
const isCalling = ({ kind, sound, seen }) => sound !== null && (!seen || kind === 'stop')

/** Keeps a local notification for each thing that needs a person while the app is out of sight. */
export function createNotifier({ attention, stores, clock, device: { notifications, isInFront } }) {
  const posted = new Map()

  function isDue(item) {
    const last = posted.get(item.id)
    if (!last || last.item.at !== item.at) return true
    return item.sound === 'siren' && (last.item.title !== item.title || clock.now() - last.at >= REPOST_ALARM_MS)
  }

  function post(item) {
    const { id, controllerId, title, body, sound } = item
    posted.set(id, { item, at: clock.now() })
    notifications.show({ id, controllerId, title, body, isUrgent: sound === 'siren', rings: sound === 'siren' })
  }

  function withdraw({ id, kind, controllerId }) {
    posted.delete(id)
    const name = kind === 'stop' && stores.controllers.get(controllerId)?.name
    if (!name) return notifications.remove(id)
    return notifications.show({
      id,
      controllerId,
      title: `${name}: stop delivered`,
      body: 'The controller has confirmed it.',
    })
  }

  return {
    update() {
      if (isInFront()) return
      const calling = attention.list().filter(isCalling)
      for (const { item } of posted.values()) if (!calling.some(({ id }) => id === item.id)) withdraw(item)
      // The gravest goes last, which puts it on top.
      calling.filter(isDue).reverse().forEach(post)
    },

    /** For when the screen shows it all again. */
    clear() {
      posted.clear()
      notifications.removeAll()
    },
  }
}
