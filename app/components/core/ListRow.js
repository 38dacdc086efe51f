import ChevronRightIcon from '@mdi/svg/svg/chevron-right.svg'
import { memo, useId } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, space, TOUCH_SIZE } from '../../style/tokens'
import AppText from './AppText'
import Hint from './Hint'
import Icon from './Icon'
import Spinner from './Spinner'
import Tappable from './Tappable'

/** A line of a list: a label with any `detail` under it, and a `value` opposite. With `onPress` it is a button. */
export default memo(function ListRow({ icon, label, detail, value, quiet, busy, disabled, onPress, testID }) {
  const id = useId()
  const color = quiet || disabled ? colors.quiet : colors.ink
  const content = (
    <>
      {icon && <Icon source={icon} color={color} />}
      <View style={styles.text}>
        <AppText color={color}>{label}</AppText>
        <Hint id={`${id}detail`}>{detail}</Hint>
      </View>
      {value && (
        <AppText id={`${id}value`} kind='strong' color={color} testID={testID} style={styles.value}>
          {value}
        </AppText>
      )}
    </>
  )
  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <Tappable
      role='button'
      aria-label={label}
      aria-describedby={detail || value ? `${id}detail ${id}value` : undefined}
      accessibilityHint={[detail, value].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, styles.button]}
    >
      {content}
      {busy ? <Spinner /> : <Icon source={ChevronRightIcon} color={colors.quiet} />}
    </Tappable>
  )
})

const styles = StyleSheet.create({
  row: { minHeight: 30, flexDirection: 'row', alignItems: 'center', gap: space.s },
  button: { minHeight: TOUCH_SIZE, paddingVertical: space.xs },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '30%' },
  value: { flexShrink: 1, textAlign: 'right' },
})
