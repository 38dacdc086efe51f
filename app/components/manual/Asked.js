import { StyleSheet } from 'react-native'
import { colors, space } from '../../style/tokens'
import AppText from '../core/AppText'
import Row from '../core/Row'
import Spinner from '../core/Spinner'

/** A value that has been asked for and not yet confirmed, apart from the one that the controller reports. */
export default function Asked({ value, testID }) {
  return (
    <Row style={styles.row}>
      <Spinner />
      <AppText kind='label' color={colors.ember} maxFontSizeMultiplier={1.2} style={styles.text} testID={testID}>
        {`Asked: ${value}`}
      </AppText>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, gap: space.xs },
  text: { flexShrink: 1 },
})
