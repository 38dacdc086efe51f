import { useNavigation } from '@react-navigation/native'
import { Pressable, StyleSheet, View } from 'react-native'
import useGraphAhead from '../../hooks/runs/useGraphAhead'
import useLive from '../../hooks/useLive'
import { colors, radii, space, TOUCH_SIZE } from '../../style/tokens'
import Icon from '../core/Icon'
import Words from '../core/Words'

const LINKS = [
  { screen: 'StartRun', label: 'Start run', icon: 'play-outline' },
  { screen: 'Manual', label: 'Manual', icon: 'tune-vertical' },
  { screen: 'Data', label: 'Data', icon: 'chart-line' },
  { screen: 'Settings', label: 'Settings', icon: 'cog-outline' },
]

export default function ScreenLinks({ controllerId }) {
  const navigation = useNavigation()
  const { live, idle } = useLive(controllerId, ({ live, status }) => ({ live, idle: status?.state === 'idle' }))
  const readGraph = useGraphAhead(controllerId)

  async function open(screen) {
    if (screen === 'Data') await readGraph()
    navigation.navigate(screen, { controllerId })
  }

  return (
    <View role='navigation' style={styles.links}>
      {LINKS.map(({ screen, label, icon }) => {
        const disabled = screen === 'StartRun' && !live
        const main = screen === 'StartRun' && live && idle
        return (
          <Pressable
            key={screen}
            role='button'
            aria-label={label}
            disabled={disabled}
            onPress={() => open(screen)}
            style={({ pressed }) => [styles.link, main && styles.main, (pressed || disabled) && styles.faded]}
          >
            <Icon name={icon} />
            <Words kind='note' maxFontSizeMultiplier={1.2}>
              {label}
            </Words>
          </Pressable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', gap: space.xs },
  link: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    paddingVertical: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  main: { backgroundColor: colors.accent },
  faded: { opacity: 0.4 },
})
