import { StyleSheet } from 'react-native'
import { colors } from '../../style/tokens'
import AppText from '../core/AppText'
import Row from '../core/Row'
import Spinner from '../core/Spinner'

/** What the controller reports and, apart from it, what has been asked for and not yet confirmed. */
export default function SetpointReadout({ value, pending, stale, testID }) {
  return (
    <Row spread style={styles.row}>
      <AppText kind='readout' color={stale ? colors.quiet : colors.ink} testID={testID}>
        {value}
      </AppText>
      {pending && (
        <Row style={styles.pending}>
          <AppText kind='note' color={colors.ember} style={styles.pending} testID={`${testID}-asked`}>
            {`Asked: ${pending}`}
          </AppText>
          <Spinner />
        </Row>
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 40 },
  pending: { flexShrink: 1 },
})
