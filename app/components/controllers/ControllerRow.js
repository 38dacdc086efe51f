import { memo, useCallback } from 'react'
import { StyleSheet } from 'react-native'
import { CONNECTIONS, describeActivity } from '../../domain/words'
import useLive from '../../hooks/useLive'
import { dataPart } from '../../navigation/lazyParts'
import { colors, radii, space } from '../../style/tokens'
import ActionButton from '../core/ActionButton'
import Holdable from '../core/Holdable'
import Row from '../core/Row'
import Words from '../core/Words'
import FaultGuard from '../shell/FaultGuard'
import ConnectionBadge from './ConnectionBadge'

const LastSeen = dataPart('LastSeen')

const summary = ({ connection, live, status }) => ({ connection, doing: live ? describeActivity(status) : null })

/** `onOpen` and `onMenu` get the controller's id. */
export default memo(function ControllerRow({ controller, onOpen, onMenu }) {
  const { id, name } = controller
  const { connection, doing } = useLive(id, summary)
  const detail = doing ?? CONNECTIONS[connection].cause
  const openMenu = useCallback(() => onMenu(id), [id, onMenu])

  return (
    <Row style={styles.card}>
      <Holdable
        role='button'
        onPress={() => onOpen(id)}
        onHold={openMenu}
        style={({ pressed }) => [styles.body, pressed && styles.pressed]}
      >
        <Words kind='figure'>{name}</Words>
        <Row wrap>
          <ConnectionBadge connection={connection} />
          {detail && <Words style={styles.shrink}>{detail}</Words>}
        </Row>
        {/* Not while connecting, or each row would shrink under the finger as its controller answers. */}
        {!doing && connection !== 'connecting' && (
          <FaultGuard optional>
            <LastSeen controllerId={id} />
          </FaultGuard>
        )}
      </Holdable>
      <ActionButton kind='bare' iconOnly icon='dots-vertical' label={`Menu for ${name}`} onPress={openMenu} />
    </Row>
  )
})

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radii.card, paddingRight: space.xs, gap: 0 },
  body: { flex: 1, padding: space.l, paddingRight: 0, gap: space.s, userSelect: 'none' },
  shrink: { flexShrink: 1 },
  pressed: { opacity: 0.55 },
})
