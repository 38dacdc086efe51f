import { describeCause } from '../../domain/alarms.js'
import { describeWait, listWarnings } from '../../domain/warnings.js'

function stopItem({ connection }, stops) {
  const next = connection === 'revoked' ? 'Pair again to send the stop.' : 'The app keeps trying.'
  const body = `The equipment may still be running. Switch it off by hand if you can. ${next}`
  const at = stops.at(-1)?.sentAt
  return { topic: 'stop', kind: 'stop', tone: 'alarm', title: 'stop not delivered yet', body, at, sound: 'chime' }
}

function alarmItem(snapshot) {
  const { causes, silenced } = snapshot.alarm
  const { title, facts, advice } = describeCause(causes[0], snapshot)
  const words = { title, body: `${facts} ${advice}` }
  const isByHand = causes[0].kind === 'manual'
  return {
    topic: 'alarm',
    kind: 'alarm',
    tone: 'alarm',
    ...words,
    at: causes[0].at,
    sound: 'siren',
    seen: silenced,
    isByHand,
  }
}

/** A controller's alarm, and its undelivered `stops` as stored: a session that is still starting knows of none. */
export const urgentItems = (snapshot, stops) => [
  ...(stops.length > 0 ? [stopItem(snapshot, stops)] : []),
  ...(snapshot.alarm ? [alarmItem(snapshot)] : []),
]

export const isWaitOrWarning = ({ kind }) => kind === 'wait' || kind === 'warning'

/** A controller's wait and warnings. One that it reports itself comes with its `condition`. */
export function conditionItems(snapshot) {
  const itemOf = (kind, { id, title, body }) => {
    const condition = snapshot.status.conditions.find(condition => condition.id === id)
    const topic = `${kind}/${id ?? ''}`
    return { topic, kind, tone: 'caution', title, body, at: condition?.at, sound: 'chime', condition }
  }
  const wait = describeWait(snapshot)
  return [...(wait ? [itemOf('wait', wait)] : []), ...listWarnings(snapshot).map(each => itemOf('warning', each))]
}
