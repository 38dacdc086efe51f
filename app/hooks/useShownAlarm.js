import { useState } from 'react'
import { rankOf } from '../api/alarmState'
import { useUrgentControllers } from './storeQueries'

/** Every controller's alarm, as `{controllerId, name, kind, probe, silenced, causes}`, the gravest first. */
const alarmsOf = urgent =>
  urgent
    .filter(({ alarm }) => alarm)
    .map(({ alarm, ...controller }) => ({ ...controller, ...alarm }))
    .sort((a, b) => rankOf(a) - rankOf(b))

/** Which alarm fills the screen. A silenced one may be set aside to reach the controls; a sounding one comes first. */
export default function useShownAlarm() {
  const alarms = useUrgentControllers(alarmsOf)
  const [aside, setAside] = useState([])
  const [wanted, setWanted] = useState(null)

  const stillAside = aside.filter(id => alarms.some(alarm => alarm.controllerId === id && alarm.silenced))
  if (stillAside.length < aside.length) setAside(stillAside)
  const candidates = alarms.filter(alarm => !stillAside.includes(alarm.controllerId))

  return {
    shown:
      candidates.find(alarm => !alarm.silenced) ??
      candidates.find(alarm => alarm.controllerId === wanted) ??
      candidates[0],
    setAside: ({ controllerId }) => setAside([...stillAside, controllerId]),
    bringBack({ controllerId }) {
      setWanted(controllerId)
      setAside(stillAside.filter(id => id !== controllerId))
    },
  }
}
