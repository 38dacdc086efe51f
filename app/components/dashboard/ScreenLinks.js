import ChartLineIcon from '@mdi/svg/svg/chart-line.svg'
import CogOutlineIcon from '@mdi/svg/svg/cog-outline.svg'
import PlayOutlineIcon from '@mdi/svg/svg/play-outline.svg'
import TuneVerticalIcon from '@mdi/svg/svg/tune-vertical.svg'
import { useNavigation } from '@react-navigation/native'
import { Pressable, StyleSheet, View } from 'react-native'
import { useSnapshot } from '../../hooks/storeQueries'
import { colors, radii, space, TOUCH_SIZE } from '../../style/tokens'
import AppText from '../core/AppText'
import Icon from '../core/Icon'

const LINKS = [
  { screen: 'StartRun', label: 'Start run', icon: PlayOutlineIcon },
  { screen: 'Manual', label: 'Manual', icon: TuneVerticalIcon },
  { screen: 'Data', label: 'Data', icon: ChartLineIcon },
  { screen: 'Settings', label: 'Settings', icon: CogOutlineIcon },
]

export default function ScreenLinks({ controllerId }) {
  const navigation = useNavigation()
  const { live, idle } = useSnapshot(controllerId, ({ live, status }) => ({ live, idle: status?.state === 'idle' }))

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
            onPress={() => navigation.navigate(screen, { controllerId })}
            style={({ pressed }) => [styles.link, main && styles.main, (pressed || disabled) && styles.faded]}
          >
            <Icon source={icon} />
            <AppText kind='note' maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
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
