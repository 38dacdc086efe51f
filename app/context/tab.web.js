import { isInFront, onFrontChange } from '../device/foreground'
import { describeController, needsWatch } from '../domain/watch'

const usualTitle = document.title

const askFirst = event => event.preventDefault()

/**
 * Puts an alarm in the tab's title, and while the tab is hidden a live line too, which also keeps Chrome from discarding
 * it. Closing the tab with an undelivered stop asks first. Returns a function that ends both.
 */
export function followInTab({ attention, sessions, stores }) {
  let shownId = null
  let title = usualTitle

  function describeHidden() {
    const calling = attention.list().find(({ sound, seen }) => sound && !seen)
    const controller = stores.controllers.get(shownId)
    return [
      calling && `⚠ ${calling.title}`,
      controller && describeController(controller.name, sessions.snapshot(shownId)),
    ]
  }

  function updateTitle() {
    const alarm = attention.list().find(({ kind }) => kind === 'alarm')
    const alarmName = alarm && stores.controllers.get(alarm.controllerId)?.name
    const [calling, line] = isInFront() ? [] : describeHidden()
    const next = [alarmName ? `⚠ Alarm: ${alarmName}` : calling, line, usualTitle].filter(Boolean).join(' · ')
    if (next !== title) document.title = title = next
  }

  // The title has room for one controller, which is one with a run if there is any.
  function onSession(id) {
    if (isInFront()) return
    if (id !== shownId && needsWatch(sessions.snapshot(id)) && !needsWatch(sessions.snapshot(shownId))) shownId = id
    if (id === shownId) updateTitle()
  }

  function onVisibility() {
    const ids = stores.controllers.all().map(({ id }) => id)
    shownId = ids.find(id => needsWatch(sessions.snapshot(id))) ?? ids[0]
    updateTitle()
  }

  function onItems() {
    const hasStop = attention.list().some(({ kind }) => kind === 'stop')
    if (hasStop) window.addEventListener('beforeunload', askFirst)
    else window.removeEventListener('beforeunload', askFirst)
    updateTitle()
  }

  const subscriptions = [attention.subscribe(onItems), sessions.subscribe(onSession), onFrontChange(onVisibility)]
  onVisibility()
  onItems()
  return () => subscriptions.forEach(unsubscribe => unsubscribe())
}
