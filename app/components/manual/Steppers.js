import { StyleSheet } from 'react-native'
import ActionButton from '../core/ActionButton'
import Row from '../core/Row'

/** Coarse and fine steps down and up. `show` writes a step's size, and `unit` is spoken after it. */
export default function Steppers({ fine, coarse, show = String, unit, disabled, onStep }) {
  return (
    <Row wrap style={styles.row}>
      {[-coarse, -fine, fine, coarse].map(step => (
        <ActionButton
          key={step}
          repeatable
          label={`${step < 0 ? '−' : '+'}${show(Math.abs(step))}`}
          ariaLabel={`${step < 0 ? 'Down' : 'Up'} ${show(Math.abs(step))} ${unit}`}
          disabled={disabled}
          onPress={() => onStep(step)}
          style={styles.step}
        />
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  step: { flexGrow: 1, minWidth: '21%', paddingHorizontal: 0 },
})
