import CloseIcon from '@mdi/svg/svg/close.svg'
import { ScrollView, StyleSheet } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import { describeAlarm } from '../../domain/labels'
import { useNotices, usePairedControllers, useUrgentControllers } from '../../hooks/storeQueries'
import { space, widths } from '../../style/tokens'
import SoundPrompt from '../alarm/SoundPrompt'
import ActionButton from '../core/ActionButton'
import Note from '../core/Note'

/** What holds on every screen, the gravest first. `alarms` are those that do not fill the screen. */
export default function Banners({ alarms, onShowAlarm }) {
  const { notices } = useServices()
  const { banners, network } = useNotices()
  const waiting = useUrgentControllers(urgent => urgent.filter(({ stopWaiting }) => stopWaiting))
  const anyPaired = usePairedControllers(all => all.length > 0)

  const notes = [
    ...waiting.map(({ controllerId, name, revoked }) => (
      <Note key={`stop/${controllerId}`} role='alert' tone='alarm' title={`${name}: stop not delivered yet`}>
        {`The equipment may still be running. Switch it off by hand if you can. ${revoked ? 'Pair again to send the stop.' : 'The app keeps trying.'}`}
      </Note>
    )),
    ...alarms.map(alarm => (
      <Note
        key={`alarm/${alarm.controllerId}`}
        tone='alarm'
        title={`${alarm.name}: ${describeAlarm(alarm).title}`}
        aside={<ActionButton label='Show' ariaLabel='Show alarm' onPress={() => onShowAlarm(alarm)} />}
      />
    )),
    !network && (
      <Note key='network' role='alert' tone='caution' title='No network'>
        Stored runs can still be viewed.
      </Note>
    ),
    ...banners.map(({ key, tone, title, body }) => (
      <Note
        key={key}
        role='alert'
        testID='announcement'
        tone={tone}
        title={title}
        aside={
          <ActionButton kind='bare' iconOnly icon={CloseIcon} label='Dismiss' onPress={() => notices.dismiss(key)} />
        }
      >
        {body}
      </Note>
    )),
  ].filter(Boolean)

  return (
    <>
      {notes.length > 0 && (
        <ScrollView tabIndex={0} style={styles.scroller} contentContainerStyle={styles.list}>
          {notes}
        </ScrollView>
      )}
      {anyPaired && <SoundPrompt />}
    </>
  )
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  list: {
    width: '100%',
    maxWidth: widths.column,
    alignSelf: 'center',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    gap: space.xs,
  },
})
