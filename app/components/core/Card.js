import { StyleSheet, View } from 'react-native'
import { colors, radii, space } from '../../style/tokens'
import AppText from './AppText'
import Row from './Row'

/** `aside` sits opposite the title. */
export default function Card({ title, aside, style, children, ...rest }) {
  return (
    <View style={[styles.card, style]} {...rest}>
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
  title: { flexShrink: 1 },
})
