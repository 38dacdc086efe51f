import { TEST_AFTER_MS } from '../../api/watch/watch'
import { useServices } from '../../context/ServicesContext'
import { useGuardedChange } from '../../context/TapGuardContext'
import { openSettings } from '../../device/notifications'
import { describeTime } from '../../domain/labels'
import { listChecks } from '../../domain/watchChecks'
import { useAlarmWatch } from '../../hooks/storeQueries'
import useNow from '../../hooks/useNow'
import ActionButton from '../core/ActionButton'
import Note from '../core/Note'
import Sheet from '../core/Sheet'

export const WATCH_TITLE = 'Alarms on this device'

function Countdown({ dueAt, isBrowser }) {
  const now = useNow(dueAt)
  return (
    <Note title={`The alarm rings in ${Math.max(0, Math.ceil((dueAt - now) / 1000))} s`}>
      {isBrowser ? 'Leave this tab as you would during a run.' : 'Lock the phone, and put it where you keep it.'}
    </Note>
  )
}

/** What this device does about an alarm while the app is out of sight, how to mend it, and a way to try it. */
export default function WatchSheet({ onClose }) {
  const { watch } = useServices()
  const state = useAlarmWatch()
  const { dueAt, missedAt } = state.test ?? {}
  const mend = ({ page }) => (page ? openSettings[page]() : watch.askPermission())
  useGuardedChange(dueAt)

  return (
    <Sheet title={WATCH_TITLE} onClose={onClose}>
      {listChecks(state).map(({ tone, title, body, action }) => (
        <Note
          key={title}
          tone={tone}
          title={title}
          action={action && <ActionButton label={action.label} onPress={() => mend(action)} />}
        >
          {body}
        </Note>
      ))}
      {missedAt && (
        <Note tone='caution' role='alert' title='The test did not ring'>
          {`It was due ${describeTime(missedAt)}, when the app was not allowed to run. A real alarm would be missed too.`}
        </Note>
      )}
      {dueAt && <Countdown dueAt={dueAt} isBrowser={state.background === 'browser'} />}
      {dueAt ? (
        <ActionButton label='Cancel the test' onPress={watch.cancelTest} />
      ) : (
        <ActionButton kind='accent' label={`Test the alarm in ${TEST_AFTER_MS / 1000} s`} onPress={watch.startTest} />
      )}
    </Sheet>
  )
}
