import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import useController from '../../hooks/useController'
import useIsDrawn from '../../hooks/useIsDrawn'
import { space } from '../../style/tokens'
import Note from '../core/Note'
import Page from '../core/Page'
import Spinner from '../core/Spinner'
import FaultGuard from './FaultGuard'
import TopBar from './TopBar'

/** A screen with its header. A screen of a controller is drawn only while that controller is paired. */
export default function ScreenFrame({ route, options, navigation, children }) {
  const controllerId = route.params?.controllerId
  const controller = useController(controllerId)
  const { left, right } = useSafeAreaInsets()
  if (!useIsDrawn()) return null

  const loading = (
    <View style={styles.loading}>
      <Spinner label='Loading' />
    </View>
  )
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
        <FaultGuard waiting={loading}>{children}</FaultGuard>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  loading: { padding: space.xl, alignItems: 'center' },
})
