import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors } from '../../style/tokens'
import AppText from './AppText'
import Progress from './Progress'
import Quantity from './Quantity'

/** A named value over a short `note`, with a gauge if it is a `share` of something. `children` replace the note. */
export default memo(function Meter({ label, value, share = null, note, quiet, testID, children }) {
  return (
    <View style={styles.meter} testID={`${testID}-meter`}>
      <AppText kind='note' color={colors.quiet} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
      <Quantity value={value} color={quiet ? colors.quiet : colors.ink} testID={testID} />
      {share !== null && <Progress thin label={label} done={share} />}
      {children || (
        <AppText kind='caption' color={colors.quiet} maxFontSizeMultiplier={1.2}>
          {note}
        </AppText>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  meter: { flex: 1, gap: 1 },
})
