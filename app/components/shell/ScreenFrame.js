import ArrowLeftIcon from '@mdi/svg/svg/arrow-left.svg'
import CloseIcon from '@mdi/svg/svg/close.svg'
import { useIsFocused } from '@react-navigation/native'
import { ErrorBoundary } from 'react-error-boundary'
import { Platform, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { usePairedController, useSnapshot } from '../../hooks/storeQueries'
import useScreenSize from '../../hooks/useScreenSize'
import { colors, space, TOUCH_SIZE, widths } from '../../style/tokens'
import ConnectionBadge from '../controllers/ConnectionBadge'
import ActionButton from '../core/ActionButton'
import AppText from '../core/AppText'
import Note from '../core/Note'
import Page from '../core/Page'
import Row from '../core/Row'
import ScreenFallback from './ScreenFallback'

function TopBar({ title, subtitle, controllerId, isForm, onBack }) {
  const { top } = useSafeAreaInsets()
  const { isSideways } = useScreenSize()
  const connection = useSnapshot(controllerId, snapshot => snapshot.connection)
  return (
    <View role='banner' style={[styles.bar, { paddingTop: top }]}>
      <Row style={[styles.row, isSideways && styles.low, !onBack && styles.indented]}>
        {onBack && (
          <ActionButton kind='bare' iconOnly icon={isForm ? CloseIcon : ArrowLeftIcon} label='Back' onPress={onBack} />
        )}
        <View style={styles.titles}>
          <AppText kind='title' numberOfLines={1}>
            {title}
          </AppText>
          {subtitle && (
            <AppText kind='caption' color={colors.quiet} numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </View>
        {controllerId && <ConnectionBadge connection={connection} />}
      </Row>
    </View>
  )
}

/** A screen with its header. A screen of a controller is drawn only while that controller is paired. */
export default function ScreenFrame({ route, options, navigation, children }) {
  const controllerId = route.params?.controllerId
  const controller = usePairedController(controllerId)
  const { left, right } = useSafeAreaInsets()
  const isFocused = useIsFocused()
  // A phone freezes a covered screen. The web only hides it, and it would go on redrawing with every status.
  if (Platform.OS === 'web' && !isFocused) return null
  return (
    <View style={[styles.fill, { paddingLeft: left, paddingRight: right }]}>
      <TopBar
        title={options.title ?? controller?.name ?? 'Controller'}
        subtitle={options.title && controller?.name}
        controllerId={controller?.id}
        isForm={options.animation === 'slide_from_bottom'}
        onBack={route.name === 'Controllers' ? undefined : () => navigation.goBack()}
      />
      {controllerId && !controller ? (
        <Page>
          <Note tone='caution' title='This controller is not paired here'>
            Go back to the list to add it.
          </Note>
        </Page>
      ) : (
        <ErrorBoundary fallback={<ScreenFallback failed />}>{children}</ErrorBoundary>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },

  bar: { backgroundColor: colors.card },
  row: {
    width: '100%',
    maxWidth: widths.wide,
    alignSelf: 'center',
    minHeight: 56,
    paddingLeft: space.xs,
    paddingRight: space.m,
    gap: space.xs,
  },
  low: { minHeight: TOUCH_SIZE },
  indented: { paddingLeft: space.l },
  titles: { flex: 1 },
})
