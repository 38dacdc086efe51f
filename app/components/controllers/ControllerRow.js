import { memo, useMemo, useRef } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { CONNECTIONS, describeActivity } from '../../domain/words'
import useLive from '../../hooks/useLive'
import { colors, radii, space } from '../../style/tokens'
import ActionButton from '../core/ActionButton'
import Row from '../core/Row'
import Words from '../core/Words'
import ConnectionBadge from './ConnectionBadge'
import LastSeen from './LastSeen'

const NO_GESTURE = Gesture.Race()

const summary = ({ connection, live, status }) => ({ connection, doing: live ? describeActivity(status) : null })

/** `onOpen` and `onMenu` get the controller's id. A long press opens the menu once the row is `holdable`. */
export default memo(function ControllerRow({ controller, holdable, onOpen, onMenu }) {
  const { id, name } = controller
  const { connection, doing } = useLive(id, summary)
  const detail = doing ?? CONNECTIONS[connection].cause

  // On the web the release of a long press is also a click.
  const held = useRef(false)
  const longPress = useMemo(
    () =>
      Gesture.LongPress()
        .runOnJS(true)
        .withTestId(`hold-${id}`)
        .onBegin(() => (held.current = false))
        .onStart(() => {
          held.current = true
          onMenu(id)
        }),
    [id, onMenu],
  )
  const open = () => {
    if (!held.current) onOpen(id)
    held.current = false
  }

  return (
    <Row style={styles.card}>
      <GestureDetector gesture={holdable ? longPress : NO_GESTURE} touchAction='pan-y'>
        <Pressable role='button' onPress={open} style={({ pressed }) => [styles.body, pressed && styles.pressed]}>
          <Words kind='figure'>{name}</Words>
          <Row wrap>
            <ConnectionBadge connection={connection} />
            {detail && <Words style={styles.shrink}>{detail}</Words>}
          </Row>
          {/* Not while connecting, or each row would shrink under the finger as its controller answers. */}
          {!doing && connection !== 'connecting' && <LastSeen controllerId={id} />}
        </Pressable>
      </GestureDetector>
      <ActionButton kind='bare' iconOnly icon='dots-vertical' label={`Menu for ${name}`} onPress={() => onMenu(id)} />
    </Row>
  )
})

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radii.card, paddingRight: space.xs, gap: 0 },
  body: { flex: 1, padding: space.l, paddingRight: 0, gap: space.s },
  shrink: { flexShrink: 1 },
  pressed: { opacity: 0.55 },
})
