import PlusIcon from '@mdi/svg/svg/plus.svg'
import { useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import ControllerMenu from '../components/controllers/ControllerMenu'
import ControllerRow from '../components/controllers/ControllerRow'
import ActionButton from '../components/core/ActionButton'
import AppText from '../components/core/AppText'
import Card from '../components/core/Card'
import Page from '../components/core/Page'
import InstallNotes from '../components/install/InstallNotes'
import StillDrawing from '../components/still/StillDrawing'
import WatchRow from '../components/watch/WatchRow'
import { usePairedControllers } from '../hooks/storeQueries'
import { colors, space } from '../style/tokens'

export default function Controllers({ navigation }) {
  const controllers = usePairedControllers()
  const [menuId, setMenuId] = useState(null)
  const inMenu = controllers.find(({ id }) => id === menuId)
  const open = useCallback(controllerId => navigation.navigate('Dashboard', { controllerId }), [navigation])
  const add = () => navigation.navigate('AddController')

  return (
    <Page bottom={<ActionButton kind='accent' icon={PlusIcon} label='Add controller' onPress={add} />}>
      {controllers.length === 0 && (
        <View style={styles.empty}>
          <View style={styles.drawing}>
            <StillDrawing />
          </View>
          <AppText kind='heading'>No controllers yet</AppText>
          <AppText color={colors.quiet} style={styles.centred}>
            Switch your controller on and have its ID and pairing code at hand.
          </AppText>
        </View>
      )}
      {controllers.map(controller => (
        <ControllerRow key={controller.id} controller={controller} onOpen={open} onMenu={setMenuId} />
      ))}
      {controllers.length > 0 && (
        <Card dense>
          <WatchRow />
        </Card>
      )}
      <InstallNotes />
      {inMenu && <ControllerMenu controller={inMenu} onClose={() => setMenuId(null)} />}
    </Page>
  )
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.s, padding: space.l },
  drawing: { width: 140, height: 280, marginBottom: space.s },
  centred: { textAlign: 'center' },
})
