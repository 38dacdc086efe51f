import { Children } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { space } from '../../style/tokens'

/** Fields side by side, or one under the other where a label would not fit in `least` points. */
export default function FieldRow({ least = 144, children }) {
  const { fontScale } = useWindowDimensions()
  return (
    <View style={styles.row}>
      {Children.toArray(children).map(field => (
        <View key={field.key} style={[styles.field, { flexBasis: least * fontScale }]}>
          {field}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  field: { flexGrow: 1, flexShrink: 1 },
})
