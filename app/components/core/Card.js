import { StyleSheet, View } from 'react-native'
import { colors, radii, space } from '../../style/tokens'
import AppText from './AppText'
import Row from './Row'

/** `aside` sits opposite the title. A `dense` one is for a screenful that must hold much. */
export default function Card({ title, aside, dense, style, children, ...rest }) {
  return (
    <View style={[styles.card, dense && styles.dense, style]} {...rest}>
      {title && (
        <Row wrap spread>
          <AppText kind='heading' style={styles.title}>
            {title}
          </AppText>
          {aside}
        </Row>
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radii.card, padding: space.l, gap: space.m },
  dense: { paddingHorizontal: space.m, paddingVertical: space.s, gap: space.s },
  title: { flexShrink: 1 },
})
