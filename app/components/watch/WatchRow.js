import BellRingOutlineIcon from '@mdi/svg/svg/bell-ring-outline.svg'
import { useState } from 'react'
import { summariseChecks } from '../../domain/watchChecks'
import { useAlarmWatch } from '../../hooks/storeQueries'
import ListRow from '../core/ListRow'
import WatchSheet, { WATCH_TITLE } from './WatchSheet'

/** Says whether an alarm reaches this device out of sight, and opens the details. */
export default function WatchRow() {
  const summary = useAlarmWatch(summariseChecks)
  const [isOpen, setOpen] = useState(false)
  return (
    <>
      <ListRow icon={BellRingOutlineIcon} label={WATCH_TITLE} detail={summary} onPress={() => setOpen(true)} />
      {isOpen && <WatchSheet onClose={() => setOpen(false)} />}
    </>
  )
}
