import { StyleSheet, View } from 'react-native'
import { List } from 'react-native-paper'
import { colors, fonts, radii, space, textSizes } from '../../style/tokens'
import Hint from '../core/Hint'

export default function Section({ title, hint, children }) {
  return (
    <List.Section style={styles.section}>
      <List.Subheader role='heading' aria-level={2} style={styles.title}>
        {title}
      </List.Subheader>
      <View style={styles.fields}>
        {children}
        <Hint>{hint}</Hint>
      </View>
    </List.Section>
  )
}

const styles = StyleSheet.create({
  section: { marginVertical: 0 },
  title: { paddingVertical: space.s, color: colors.quiet, fontFamily: fonts.bold, fontSize: textSizes.note },
  fields: { backgroundColor: colors.card, borderRadius: radii.card, padding: space.l, gap: space.m },
})
