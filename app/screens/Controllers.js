import { useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import ControllerMenu from '../components/controllers/ControllerMenu'
import ControllerRow from '../components/controllers/ControllerRow'
import ActionButton from '../components/core/ActionButton'
import Page from '../components/core/Page'
import Words from '../components/core/Words'
import StillDrawing from '../components/still/StillDrawing'
import useFed from '../hooks/useFed'
import useFramesDrawn from '../hooks/useFramesDrawn'
import { colors, space } from '../style/tokens'

// A phone's screenful.
const ROWS_A_FRAME = 7

export default function Controllers({ navigation }) {
  const controllers = useFed(['controllers'])
  // The first frame has only what is in sight.
  const frames = useFramesDrawn(Math.ceil(controllers.length / ROWS_A_FRAME) - 1)
  const [menuId, setMenuId] = useState(null)
  const inMenu = controllers.find(({ id }) => id === menuId)
  const open = useCallback(controllerId => navigation.navigate('Dashboard', { controllerId }), [navigation])
  const add = () => navigation.navigate('AddController')

  return (
    <Page bottom={<ActionButton kind='accent' icon='plus' label='Add controller' onPress={add} />}>
      {controllers.length === 0 && (
        <View style={styles.empty}>
          <View style={styles.drawing}>
            <StillDrawing />
          </View>
          <Words kind='heading'>No controllers yet</Words>
          <Words color={colors.quiet} style={styles.centred}>
            Switch your controller on and have its ID and pairing code at hand.
          </Words>
        </View>
      )}
      {controllers.slice(0, ROWS_A_FRAME * (frames + 1)).map(controller => (
        <ControllerRow key={controller.id} controller={controller} onOpen={open} onMenu={setMenuId} />
      ))}
      {inMenu && <ControllerMenu controller={inMenu} onClose={() => setMenuId(null)} />}
    </Page>
  )
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.s, padding: space.l },
  drawing: { width: 140, height: 280, marginBottom: space.s },
  centred: { textAlign: 'center' },
})
