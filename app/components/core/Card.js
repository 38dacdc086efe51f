import { StyleSheet, View } from 'react-native'
import { colors, radii, space } from '../../style/tokens'
import Row from './Row'
import Words from './Words'

/** `aside` sits opposite the title. */
export default function Card({ title, aside, style, children, ...rest }) {
  return (
    <View style={[styles.card, style]} {...rest}>
      {title && (
        <Row wrap spread>
          <Words kind='heading' style={styles.title}>
            {title}
          </Words>
          {aside}
        </Row>
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radii.card, padding: space.l, gap: space.m },
  title: { flexShrink: 1 },
})
