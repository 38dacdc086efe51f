import { StyleSheet } from 'react-native'
import { colors, radii, space, TOUCH_SIZE } from '../../style/tokens'
import AppText from './AppText'
import Icon from './Icon'
import Spinner from './Spinner'
import Tappable from './Tappable'

/**
 * `kind` is `accent` for a screen's main action, `plain`, or `bare`. With `iconOnly` the label is only spoken;
 * `ariaLabel` replaces a label that means too little alone. A `stacked` one has its icon over a small label.
 */
export default function ActionButton({
  label,
  ariaLabel,
  icon,
  iconOnly,
  stacked,
  kind = 'plain',
  busy,
  disabled,
  style,
  ...rest
}) {
  const color = disabled ? colors.quiet : colors.ink
  return (
    <Tappable
      role='button'
      aria-label={ariaLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        styles[kind],
        iconOnly && styles.square,
        stacked && styles.stacked,
        disabled && (kind === 'bare' ? styles.faded : styles.disabled),
        style,
      ]}
      {...rest}
    >
      {busy ? <Spinner color={color} /> : icon && <Icon source={icon} color={color} />}
      {!iconOnly && (
        <AppText kind={stacked ? 'label' : 'strong'} color={color} style={styles.label}>
          {label}
        </AppText>
      )}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
  accent: { backgroundColor: colors.accent, borderColor: colors.accent },
  plain: { backgroundColor: colors.field, borderColor: colors.edge },
  bare: { borderColor: 'transparent' },
  square: { paddingHorizontal: 0 },
  stacked: { flexDirection: 'column', gap: 0, paddingHorizontal: 2, paddingVertical: 2 },
  disabled: { backgroundColor: colors.card, borderColor: colors.rule },
  faded: { opacity: 0.55 },
  label: { flexShrink: 1, textAlign: 'center' },
})
