import CloseIcon from '@mdi/svg/svg/close.svg'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useScreenOn } from '../../context/ScreenOnContext'
import { useGuardedChange } from '../../context/TapGuardContext'
import { describeLockProblem, describeWait, listWarnings } from '../../domain/warnings'
import { useSnapshot } from '../../hooks/storeQueries'
import useCommand from '../../hooks/useCommand'
import useScreenSize from '../../hooks/useScreenSize'
import { colors, space, widths } from '../../style/tokens'
import OfflineNote from '../controllers/OfflineNote'
import ActionButton from '../core/ActionButton'
import AppText from '../core/AppText'
import Note from '../core/Note'
import Row from '../core/Row'

function Wait({ controllerId, wait: { id, title, body, deadline } }) {
  const { send, pending, offered, disabled } = useCommand(controllerId, 'continue_run', { waitId: id })
  const { isSideways, isWide } = useScreenSize()
  const isOneRow = isSideways || isWide
  useGuardedChange(id)
  return (
    <View role='alert' testID='wait' style={[styles.wait, isOneRow && styles.oneRow]}>
      <View style={isOneRow && styles.fill}>
        <Row wrap spread={!isOneRow}>
          <AppText kind='figure'>{title}</AppText>
          {deadline && (
            <AppText kind='label' color={colors.caution} aria-live='off'>
              {deadline}
            </AppText>
          )}
        </Row>
        <AppText kind='note'>{body}</AppText>
      </View>
      {offered && (
        <ActionButton
          kind='accent'
          label='Continue'
          busy={pending !== null}
          disabled={disabled}
          onPress={() => send()}
          style={styles.answer}
        />
      )}
    </View>
  )
}

function Warning({ controllerId, warning: { id, title, body, dismissible } }) {
  const { send, pending, disabled } = useCommand(controllerId, 'dismiss', { conditionId: id })
  const dismiss = dismissible && (
    <ActionButton
      kind='bare'
      iconOnly
      icon={CloseIcon}
      label={`Dismiss: ${title}`}
      busy={pending !== null}
      disabled={disabled}
      onPress={() => send()}
    />
  )
  return (
    <Note role='alert' tone='caution' testID='warning' title={title} aside={dismiss}>
      {body || undefined}
    </Note>
  )
}

const conditionsOf = snapshot => ({ wait: describeWait(snapshot), warnings: listWarnings(snapshot) })

/**
 * Whatever needs a person, gravest first. It stands below the page, where it is always in view and where its coming
 * moves no control.
 */
export default function Conditions({ controllerId, children }) {
  const { wait, warnings } = useSnapshot(controllerId, conditionsOf)
  const lockProblem = describeLockProblem(useScreenOn().lock)
  return (
    <ScrollView
      role='region'
      aria-label='Warnings'
      tabIndex={wait || warnings.length > 0 ? 0 : undefined}
      style={[styles.scroller, wait && styles.tall]}
      contentContainerStyle={styles.list}
    >
      <OfflineNote controllerId={controllerId} />
      {wait && <Wait controllerId={controllerId} wait={wait} />}
      {warnings.map(warning => (
        <Warning key={warning.id} controllerId={controllerId} warning={warning} />
      ))}
      {children}
      {lockProblem && (
        <Note tone='caution' testID='lock-warning'>
          {lockProblem}
        </Note>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, maxHeight: '40%', backgroundColor: colors.cautionWash },
  list: { width: '100%', maxWidth: widths.wide, alignSelf: 'center' },
  tall: { maxHeight: '65%' },
  // Its foot keeps the button a finger's width from Emergency stop.
  wait: { padding: space.m, paddingBottom: space.xl, gap: space.s },
  oneRow: { flexDirection: 'row', alignItems: 'center', paddingTop: space.s, paddingBottom: space.l, gap: space.l },
  fill: { flex: 1 },
  answer: { minHeight: 60, minWidth: 160 },
})
