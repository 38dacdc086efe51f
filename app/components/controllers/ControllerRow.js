import DotsVerticalIcon from '@mdi/svg/svg/dots-vertical.svg'
import { memo, useCallback } from 'react'
import { StyleSheet } from 'react-native'
import { CONNECTIONS, describeActivity } from '../../domain/labels'
import { useSnapshot } from '../../hooks/storeQueries'
import { colors, radii, space } from '../../style/tokens'
import ActionButton from '../core/ActionButton'
import AppText from '../core/AppText'
import { LongPressable } from '../core/gestures'
import Row from '../core/Row'
import { LazyLastSeen } from '../data/lazy'
import ConnectionBadge from './ConnectionBadge'

const summary = ({ connection, live, status }) => ({ connection, activity: live ? describeActivity(status) : null })

/** `onOpen` and `onMenu` get the controller's id. */
export default memo(function ControllerRow({ controller, onOpen, onMenu }) {
  const { id, name } = controller
  const { connection, activity } = useSnapshot(id, summary)
  const detail = activity ?? CONNECTIONS[connection].cause
  const openMenu = useCallback(() => onMenu(id), [id, onMenu])

  return (
    <Row style={styles.card}>
      <LongPressable
        role='button'
        onPress={() => onOpen(id)}
        onLongPress={openMenu}
        style={({ pressed }) => [styles.body, pressed && styles.pressed]}
      >
        <AppText kind='figure'>{name}</AppText>
        <Row wrap>
          <ConnectionBadge connection={connection} />
          {detail && <AppText style={styles.shrink}>{detail}</AppText>}
        </Row>
        {/* Not while connecting, or each row would shrink under the finger as its controller answers. */}
        {!activity && connection !== 'connecting' && <LazyLastSeen controllerId={id} />}
      </LongPressable>
      <ActionButton kind='bare' iconOnly icon={DotsVerticalIcon} label={`Menu for ${name}`} onPress={openMenu} />
    </Row>
  )
})

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radii.card, paddingRight: space.xs, gap: 0 },
  body: { flex: 1, padding: space.l, paddingRight: 0, gap: space.s, userSelect: 'none' },
  shrink: { flexShrink: 1 },
  pressed: { opacity: 0.55 },
})
