import { StyleSheet } from 'react-native'
import { PROGRAM_MODES } from '../../../protocol/states'
import { modeName } from '../../domain/words'
import { colors, space } from '../../style/tokens'
import ActionButton from '../core/ActionButton'
import Row from '../core/Row'

export default function ModeButtons({ value, onChange }) {
  return (
    <Row wrap>
      {PROGRAM_MODES.map(mode => (
        <ActionButton
          key={mode}
          label={modeName(mode)}
          aria-pressed={mode === value}
          accessibilityState={{ selected: mode === value }}
          onPress={() => onChange(mode)}
          style={[styles.mode, mode === value && styles.chosen]}
        />
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  mode: { flexGrow: 1, paddingHorizontal: space.s },
  chosen: { backgroundColor: colors.accentWash, borderColor: colors.ember, borderBottomWidth: 4 },
})
