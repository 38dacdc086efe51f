import AlertCircleOutlineIcon from '@mdi/svg/svg/alert-circle-outline.svg'
import { useId } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { colors, fonts, radii, space, textSizes, TOUCH_SIZE } from '../../style/tokens'
import AppText from './AppText'
import Icon from './Icon'
import Row from './Row'

/**
 * A labelled field with its problem beneath. `ariaLabel` names it where the label alone would not; `action` sits beside
 * it. A `compact` one has its label on its edge, which is also where it says that its text is `unsent`.
 */
export default function TextField({
  label,
  ariaLabel,
  unit,
  hint,
  problem,
  disabled,
  action,
  compact,
  unsent,
  Input = TextInput,
  style,
  ...rest
}) {
  const remarkId = useId()
  const remark = problem ?? hint
  return (
    <View style={[styles.field, style]}>
      {!compact && <AppText kind='note'>{unit ? `${label} (${unit})` : label}</AppText>}
      <Row>
        <Input
          aria-label={ariaLabel ?? label}
          aria-invalid={Boolean(problem)}
          aria-describedby={remark ? remarkId : undefined}
          aria-disabled={disabled}
          accessibilityHint={problem ?? unit}
          editable={!disabled}
          autoCorrect={false}
          autoComplete='off'
          placeholderTextColor={colors.quiet}
          style={[styles.input, unsent && styles.unsent, problem && styles.wrong, disabled && styles.disabled]}
          {...rest}
        />
        {action}
        {(compact || unsent) && (
          <AppText
            kind={unsent ? 'label' : 'caption'}
            color={unsent ? colors.caution : colors.quiet}
            maxFontSizeMultiplier={1.2}
            style={[styles.tag, unsent && styles.unsent]}
          >
            {unsent ? 'Not set yet' : label}
          </AppText>
        )}
      </Row>
      {remark && (
        <Row style={styles.remark} role={problem ? 'alert' : undefined}>
          {problem && <Icon source={AlertCircleOutlineIcon} size={18} color={colors.ember} />}
          <AppText id={remarkId} kind='note' color={problem ? colors.ember : colors.quiet} style={styles.fill}>
            {remark}
          </AppText>
        </Row>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderColor: colors.quiet,
    borderRadius: radii.button,
    backgroundColor: colors.field,
    color: colors.ink,
    fontFamily: fonts.text,
    fontSize: textSizes.heading,
  },
  unsent: { backgroundColor: colors.cautionWash, borderColor: colors.caution, borderStyle: 'dashed' },
  tag: {
    position: 'absolute',
    top: -6,
    left: space.s,
    paddingHorizontal: space.xs,
    borderRadius: radii.button,
    backgroundColor: colors.field,
    pointerEvents: 'none',
  },
  wrong: { borderColor: colors.ember },
  disabled: { backgroundColor: colors.card, borderColor: colors.rule, color: colors.quiet },
  remark: { gap: space.xs, alignItems: 'flex-start' },
  fill: { flex: 1 },
})
