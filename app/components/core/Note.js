import { StyleSheet, View } from 'react-native'
import { colors, radii, space } from '../../style/tokens'
import Icon from './Icon'
import Row from './Row'
import Words from './Words'

const TONES = {
  info: { icon: 'information-outline', color: colors.ink, ground: colors.page },
  good: { icon: 'check-circle-outline', color: colors.good, ground: colors.goodWash },
  caution: { icon: 'alert-outline', color: colors.caution, ground: colors.cautionWash },
  alarm: { icon: 'alert-octagon', color: colors.onAlarm, ground: colors.alarm },
}

/** A remark in a tinted box. `children` is its text; `action` goes below and `aside` beside it. */
export default function Note({ tone = 'info', title, action, aside, style, children, ...rest }) {
  const { icon, color, ground } = TONES[tone]
  const ink = tone === 'alarm' ? color : colors.ink
  return (
    <View style={[styles.note, { backgroundColor: ground }, style]} {...rest}>
      <Row>
        <Icon name={icon} color={color} />
        <View style={styles.words}>
          {title && (
            <Words kind='strong' color={ink}>
              {title}
            </Words>
          )}
          {children && (
            <Words kind='note' color={ink}>
              {children}
            </Words>
          )}
        </View>
        {aside}
      </Row>
      {action}
    </View>
  )
}

const styles = StyleSheet.create({
  note: { borderRadius: radii.button, paddingHorizontal: space.m, paddingVertical: space.s, gap: space.s },
  words: { flex: 1, gap: 2 },
})
