import { useState, useSyncExternalStore } from 'react'
import { update } from '../../device/webApp.web'
import { useAlarmWatch } from '../../hooks/storeQueries'
import ActionButton from '../core/ActionButton'
import Note from '../core/Note'

/** Offers a stored update, but not while a reload would interrupt a watch, and mute its siren until the next tap. */
export default function UpdateNote() {
  const isReady = useSyncExternalStore(update.subscribe, update.isReady)
  const isWatching = useAlarmWatch(watch => watch.isNeeded)
  const [isBlocked, setBlocked] = useState(false)
  if (!isReady) return null

  const load = async () => setBlocked(!(await update.load()))
  const advice = isBlocked ? 'Close this app’s other tabs and windows first.' : 'Pairings and stored runs are kept.'
  return (
    <Note
      role='status'
      testID='update'
      title='A new version is ready'
      aside={!isWatching && <ActionButton label='Update' onPress={load} />}
    >
      {isWatching ? 'You can load it once no run, alarm or undelivered stop is being watched.' : advice}
    </Note>
  )
}
