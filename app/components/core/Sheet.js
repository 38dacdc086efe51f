import CloseIcon from '@mdi/svg/svg/close.svg'
import { Portal } from '@rn-primitives/portal'
import { useEffect, useId, useState } from 'react'
import { Animated, Platform, ScrollView, StyleSheet, View } from 'react-native'
import { useGuardedChange } from '../../context/TapGuardContext'
import useDialog from '../../hooks/useDialog'
import { colors, radii, space, widths } from '../../style/tokens'
import ActionButton from './ActionButton'
import AppText from './AppText'
import Row from './Row'
import Tappable from './Tappable'

const RISE = { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' }

/**
 * A card that slides up for a short choice; render it only while it is open. It is no native modal, which would cover
 * Emergency stop and the alarm. Its children are drawn outside the navigator, so they cannot use navigation hooks.
 */
export default function Sheet({ title, onClose, children }) {
  const id = useId()
  const dialog = useDialog(onClose)
  useGuardedChange()
  const [drop] = useState(() => new Animated.Value(80))
  useEffect(() => Animated.timing(drop, RISE).start(), [drop])

  return (
    <Portal name={id}>
      <View key={id} style={styles.layer}>
        <Tappable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
        <Animated.View style={[styles.card, { transform: [{ translateY: drop }] }]}>
          <View role='dialog' aria-label={title} style={styles.dialog} {...dialog}>
            <Row style={styles.head}>
              <AppText kind='heading' style={styles.title}>
                {title}
              </AppText>
              <ActionButton kind='bare' iconOnly icon={CloseIcon} label='Close' onPress={onClose} />
            </Row>
            <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          </View>
        </Animated.View>
      </View>
    </Portal>
  )
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFillObject, justifyContent: 'flex-end', alignItems: 'center', overflow: 'hidden' },
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.scrim },
  card: {
    width: '100%',
    maxWidth: widths.column,
    maxHeight: '90%',
    backgroundColor: colors.page,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  dialog: { flexShrink: 1, outlineWidth: 0, outlineStyle: 'solid' },
  head: { paddingLeft: space.l, paddingRight: space.xs, paddingTop: space.s },
  title: { flex: 1 },
  body: { padding: space.l, paddingTop: space.s, gap: space.m },
})
