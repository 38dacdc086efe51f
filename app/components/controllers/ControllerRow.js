import moment from 'moment'
import { useRef } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { CONNECTIONS, modeName } from '../../domain/words'
import useFed from '../../hooks/useFed'
import useLive from '../../hooks/useLive'
import { colors, radii, space } from '../../style/tokens'
import ActionButton from '../core/ActionButton'
import Row from '../core/Row'
import Words from '../core/Words'
import ConnectionBadge from './ConnectionBadge'

const activity = ({ mode, state }) => (mode === state ? modeName(mode) : `${modeName(mode)} · ${state}`)

export default function ControllerRow({ controller, onOpen, onMenu }) {
  const { id, name } = controller
  const doing = useLive(id, ({ live, status }) => (live ? activity(status) : null))
  const cause = useLive(id, ({ connection }) => CONNECTIONS[connection].cause ?? null)
  const lastSeen = useFed(['sighting', id], sighting =>
    doing || !sighting.lastSeenAt
      ? null
      : `Last seen ${moment(sighting.lastSeenAt).format('D MMM, HH:mm')}: ${activity(sighting)}`,
  )

  // On the web the release of a long press is also a click.
  const held = useRef(false)
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .withTestId(`hold-${id}`)
    .onBegin(() => (held.current = false))
    .onStart(() => {
      held.current = true
      onMenu()
    })
  const open = () => {
    if (!held.current) onOpen()
    held.current = false
  }

  return (
    <Row style={styles.card}>
      <GestureDetector gesture={longPress} touchAction='pan-y'>
        <View collapsable={false} style={styles.fill}>
          <Pressable role='button' onPress={open} style={({ pressed }) => [styles.body, pressed && styles.pressed]}>
            <Words kind='figure'>{name}</Words>
            <Row wrap>
              <ConnectionBadge controllerId={id} />
              <Words style={styles.shrink}>{doing ?? cause}</Words>
            </Row>
            {lastSeen && (
              <Words kind='note' color={colors.quiet}>
                {lastSeen}
              </Words>
            )}
          </Pressable>
        </View>
      </GestureDetector>
      <ActionButton kind='bare' iconOnly icon='dots-vertical' label={`Menu for ${name}`} onPress={onMenu} />
    </Row>
  )
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radii.card, paddingRight: space.xs, gap: 0 },
  fill: { flex: 1 },
  body: { padding: space.l, paddingRight: 0, gap: space.s },
  shrink: { flexShrink: 1 },
  pressed: { opacity: 0.55 },
})
