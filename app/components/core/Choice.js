import { StyleSheet, View } from 'react-native'
import { colors, radii, space, TOUCH_SIZE } from '../../style/tokens'
import Icon from './Icon'
import Row from './Row'
import Toggleable from './Toggleable'
import Words from './Words'

/** One of a few `options`, each `{value, label}`. With `unlabelled` the group's label is only spoken. */
export default function Choice({ label, unlabelled, options, value, disabled, onChange }) {
  return (
    <View style={styles.group}>
      {!unlabelled && <Words kind='note'>{label}</Words>}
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
              {chosen && <Icon name='check' size={18} />}
              <Words kind={chosen ? 'strong' : 'text'} color={disabled ? colors.quiet : colors.ink}>
                {option.label}
              </Words>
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
    borderColor: colors.quiet,
    backgroundColor: colors.page,
  },
  chosen: { backgroundColor: colors.accentWash, borderColor: colors.ember },
  disabled: { backgroundColor: colors.card, borderColor: colors.rule },
})
