import CheckIcon from '@mdi/svg/svg/check.svg'
import { StyleSheet, View } from 'react-native'
import { colors, space, TOUCH_SIZE } from '../../style/tokens'
import AppText from './AppText'
import Icon from './Icon'
import Row from './Row'
import Spinner from './Spinner'
import Toggleable from './Toggleable'

/**
 * The whole row is the switch. It moves only when `value` does, so it never runs ahead of the controller.
 * A null `value` is unknown, and leaves it half way.
 */
export default function SwitchRow({ label, detail, value, busy, disabled, onChange, style }) {
  return (
    <View style={style}>
      <Toggleable
        role='switch'
        aria-label={label}
        aria-busy={busy}
        accessibilityHint={detail}
        checked={value ?? 'mixed'}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <View style={styles.text}>
          <AppText color={disabled ? colors.quiet : colors.ink}>{label}</AppText>
          {detail && (
            <AppText kind='note' color={colors.quiet}>
              {detail}
            </AppText>
          )}
        </View>
        <View
          style={[
            styles.track,
            value && styles.trackOn,
            value === null && styles.trackUnknown,
            disabled && styles.disabled,
          ]}
        >
          <View style={styles.thumb}>
            {value && <Icon source={CheckIcon} size={18} />}
            {value === null && <AppText kind='label'>?</AppText>}
          </View>
        </View>
      </Toggleable>
      {busy && (
        <Row style={styles.waiting}>
          <Spinner />
        </Row>
      )}
    </View>
  )
}

const TRACK_WIDTH = 56
const SPINNER_ROOM = 32

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPINNER_ROOM },
  text: { flex: 1 },
  track: { width: TRACK_WIDTH, padding: space.xs, borderRadius: 16, backgroundColor: colors.quiet },
  trackOn: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  trackUnknown: { backgroundColor: colors.rule, alignItems: 'center' },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: colors.page,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.33 },
  waiting: { position: 'absolute', top: 0, bottom: 0, right: TRACK_WIDTH + space.s, pointerEvents: 'none' },
})
