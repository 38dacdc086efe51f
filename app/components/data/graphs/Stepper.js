import ChevronLeftIcon from '@mdi/svg/svg/chevron-left.svg'
import ChevronRightIcon from '@mdi/svg/svg/chevron-right.svg'
import { StyleSheet, View } from 'react-native'
import ActionButton from '../../core/ActionButton'
import Row from '../../core/Row'

/** Something between a button back and one forward. Each is `{label, onPress, disabled}`. */
export default function Stepper({ back, forward, children }) {
  return (
    <Row>
      <ActionButton repeatable iconOnly icon={ChevronLeftIcon} {...back} />
      <View style={styles.middle}>{children}</View>
      <ActionButton repeatable iconOnly icon={ChevronRightIcon} {...forward} />
    </Row>
  )
}

const styles = StyleSheet.create({
  middle: { flex: 1 },
})
