import isEqual from 'fast-deep-equal'
import mitt from 'mitt'
import { createAcknowledged, isSameCondition } from '../acknowledged.js'
import { conditionItems, isWaitOrWarning, urgentItems } from './liveItems.js'

const TONES = ['alarm', 'caution', 'good', 'info']
const KINDS = ['stop', 'alarm', 'command', 'test', 'contact', 'wait', 'warning', 'ended', 'news']

const TEST = {
  id: 'test',
  controllerId: null,
  kind: 'test',
  tone: 'alarm',
  title: 'Test alarm',
  body: 'This is how an alarm rings. Nothing is wrong.',
  sound: 'siren',
  seen: false,
}

const byGravity = (a, b) =>
  TONES.indexOf(a.tone) - TONES.indexOf(b.tone) ||
  KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind) ||
  (a.isByHand ?? 0) - (b.isByHand ?? 0) ||
  b.at - a.at

/**
 * Everything that needs a person, on all controllers, with no screen needed. Each item is
 * `{id, controllerId, kind, tone, title, body, at, sound, seen}`: `sound` is `siren`, `chime` or null, and for an alarm
 * `seen` means silenced. An item goes when it no longer holds. One that is `dismissible` can also be sent away.
 */
export function createAttention({ stores, sessions, notices }) {
  const changes = mitt()
  const byController = new Map()
  let test = null
  let list = []

  const acknowledgedOn = controllerId => createAcknowledged(stores.lastSeen, controllerId)

  function publish() {
    const live = [...byController.values()].flat().map(({ condition, ...item }) => item)
    const news = notices.get().banners.map(({ key, ...banner }) => ({ id: key, ...banner, dismissible: true }))
    const next = [...live, ...news, ...(test ? [test] : [])].sort(byGravity)
    if (isEqual(next, list)) return
    list = next
    changes.emit('change')
  }

  function itemsOf({ id: controllerId, name }, before) {
    const snapshot = sessions.snapshot(controllerId)
    const complete = ({ topic, title, ...item }) => {
      const id = `${controllerId}/${topic}`
      const earlier = before.find(
        other => other.id === id && isSameCondition(other.condition ?? {}, item.condition ?? {}),
      )
      const isSeen = earlier?.seen || (item.condition && acknowledgedOn(controllerId).has(item.condition))
      const at = item.at ?? earlier?.at ?? Date.now()
      return { id, controllerId, title: `${name}: ${title}`, seen: Boolean(isSeen), ...item, at }
    }
    // Old values bring no news, and end none.
    const conditions = snapshot.live ? conditionItems(snapshot).map(complete) : before.filter(isWaitOrWarning)
    const stops = stores.stops.all().filter(stop => stop.controllerId === controllerId)
    return [...urgentItems(snapshot, stops).map(complete), ...conditions]
  }

  function refresh(controllerId) {
    const controller = stores.controllers.get(controllerId)
    const before = byController.get(controllerId) ?? []
    const items = controller ? itemsOf(controller, before) : []
    if (isEqual(items, before)) return
    byController.set(controllerId, items)
    publish()
  }

  function markSeen({ id, controllerId }) {
    const item = byController.get(controllerId).find(item => item.id === id)
    item.seen = true
    if (item.condition) acknowledgedOn(controllerId).add([item.condition])
  }

  const subscriptions = [sessions.subscribe(refresh), stores.controllers.subscribe(refresh), notices.subscribe(publish)]
  stores.controllers.all().forEach(({ id }) => refresh(id))
  publish()

  return {
    /** Gravest first. It is the same array until something changes. */
    list: () => list,

    /** A person has answered this item: an alarm is silenced, and anything else is seen. */
    acknowledge(id) {
      const item = list.find(item => item.id === id)
      if (!item || item.seen) return
      if (item.kind === 'test') test = null
      else if (item.kind === 'alarm') sessions.get(item.controllerId).silence()
      else if (item.dismissible) notices.markSeen(id)
      else markSeen(item)
      publish()
    },

    /** Rings as an alarm does, until it is acknowledged. */
    ringTest() {
      test = { ...TEST, at: Date.now() }
      publish()
    },

    subscribe(listener) {
      changes.on('change', listener)
      return () => changes.off('change', listener)
    },

    close: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  }
}
