import AlertOctagonIcon from '@mdi/svg/svg/alert-octagon.svg'
import AlertOutlineIcon from '@mdi/svg/svg/alert-outline.svg'
import CheckCircleOutlineIcon from '@mdi/svg/svg/check-circle-outline.svg'
import InformationOutlineIcon from '@mdi/svg/svg/information-outline.svg'
import { StyleSheet, View } from 'react-native'
import { colors, radii, space } from '../../style/tokens'
import AppText from './AppText'
import Icon from './Icon'
import Row from './Row'

const TONES = {
  info: { icon: InformationOutlineIcon, color: colors.ink, background: colors.page },
  good: { icon: CheckCircleOutlineIcon, color: colors.good, background: colors.goodWash },
  caution: { icon: AlertOutlineIcon, color: colors.caution, background: colors.cautionWash },
  alarm: { icon: AlertOctagonIcon, color: colors.onAlarm, background: colors.alarm },
}

/** A remark in a tinted box. `children` is its text; `action` goes below and `aside` beside it. */
export default function Note({ tone = 'info', title, action, aside, style, children, ...rest }) {
  const { icon, color, background } = TONES[tone]
  const ink = tone === 'alarm' ? color : colors.ink
  return (
    <View style={[styles.note, { backgroundColor: background }, style]} {...rest}>
      <Row>
        <Icon source={icon} color={color} />
        <View style={styles.text}>
          {title && (
            <AppText kind='strong' color={ink}>
              {title}
            </AppText>
          )}
          {children && (
            <AppText kind='note' color={ink}>
              {children}
            </AppText>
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
  text: { flex: 1, gap: 2 },
})
