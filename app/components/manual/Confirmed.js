import { StyleSheet } from 'react-native'
import { colors } from '../../style/tokens'
import Row from '../core/Row'
import Spinner from '../core/Spinner'
import Words from '../core/Words'

/** What the controller reports and, apart from it, what has been asked for and not yet confirmed. */
export default function Confirmed({ value, asked, old, testID }) {
  return (
    <Row spread style={styles.row}>
      <Words kind='readout' color={old ? colors.quiet : colors.ink} testID={testID}>
        {value}
      </Words>
      {asked && (
        <Row style={styles.asked}>
          <Words kind='note' color={colors.ember} style={styles.asked} testID={`${testID}-asked`}>
            {`Asked: ${asked}`}
          </Words>
          <Spinner />
        </Row>
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 40 },
  asked: { flexShrink: 1 },
})
