import ChartLineIcon from '@mdi/svg/svg/chart-line.svg'
import CogOutlineIcon from '@mdi/svg/svg/cog-outline.svg'
import PlayOutlineIcon from '@mdi/svg/svg/play-outline.svg'
import TuneVerticalIcon from '@mdi/svg/svg/tune-vertical.svg'
import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { useSnapshot } from '../../hooks/storeQueries'
import useScreenSize from '../../hooks/useScreenSize'
import ActionButton from '../core/ActionButton'
import { StopRunButton } from './RunButtons'

const SCREEN_ICONS = { Manual: TuneVerticalIcon, Data: ChartLineIcon, Settings: CogOutlineIcon }

export function StartRunButton({ controllerId, ...rest }) {
  const navigation = useNavigation()
  const { live, idle } = useSnapshot(controllerId, ({ live, status }) => ({ live, idle: status?.state === 'idle' }))
  return (
    <ActionButton
      kind={idle ? 'accent' : 'bare'}
      icon={PlayOutlineIcon}
      label='Start run'
      disabled={!live}
      onPress={() => navigation.navigate('StartRun', { controllerId })}
      {...rest}
    />
  )
}

/** The other screens, and then whichever of Start run and Stop run is of use. */
export default function DashboardToolbar({ controllerId, running }) {
  const navigation = useNavigation()
  const { isWide } = useScreenSize()
  const look = isWide ? { style: styles.roomy } : { stacked: true, style: styles.fill }
  const MainButton = running ? StopRunButton : StartRunButton
  return (
    <>
      {Object.entries(SCREEN_ICONS).map(([screen, icon]) => (
        <ActionButton
          key={screen}
          kind='bare'
          icon={icon}
          label={screen}
          onPress={() => navigation.navigate(screen, { controllerId })}
          {...look}
        />
      ))}
      {isWide && <View style={styles.fill} />}
      <MainButton controllerId={controllerId} {...look} />
    </>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  roomy: { minWidth: 132 },
})
