import CheckIcon from '@mdi/svg/svg/check.svg'
import { StyleSheet, View } from 'react-native'
import { colors, radii, space, TOUCH_SIZE } from '../../style/tokens'
import AppText from './AppText'
import Icon from './Icon'
import Row from './Row'
import Toggleable from './Toggleable'

/** One of a few `options`, each `{value, label}`. With `unlabelled` the group's label is only spoken. */
export default function RadioGroup({ label, unlabelled, options, value, disabled, onChange }) {
  return (
    <View style={styles.group}>
      {!unlabelled && <AppText kind='note'>{label}</AppText>}
      <Row wrap role='radiogroup' aria-label={label}>
        {options.map(option => {
          const chosen = option.value === value
          return (
            <Toggleable
              key={option.value}
              role='radio'
              aria-label={option.label}
              checked={chosen}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              style={[styles.option, chosen && styles.chosen, disabled && styles.disabled]}
            >
              {chosen && <Icon source={CheckIcon} size={18} />}
              <AppText kind={chosen ? 'strong' : 'text'} color={disabled ? colors.quiet : colors.ink}>
                {option.label}
              </AppText>
            </Toggleable>
          )
        })}
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  option: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    paddingHorizontal: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.field,
  },
  chosen: { backgroundColor: colors.accentWash, borderColor: colors.ember },
  disabled: { backgroundColor: colors.card, borderColor: colors.rule },
})
