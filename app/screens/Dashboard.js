import { isRunning } from '../../protocol/states'
import Card from '../components/core/Card'
import Columns from '../components/core/Columns'
import Page from '../components/core/Page'
import Conditions from '../components/dashboard/Conditions'
import DashboardToolbar, { StartRunButton } from '../components/dashboard/DashboardToolbar'
import PausesCard from '../components/dashboard/PausesCard'
import ReadingsCard from '../components/dashboard/ReadingsCard'
import RunCard from '../components/dashboard/RunCard'
import RunControls from '../components/dashboard/RunControls'
import { LazyLiveGraph, LazyRunLimitNotice } from '../components/data/lazy'
import JarsCard from '../components/jars/JarsCard'
import LimitsCard from '../components/runActions/LimitsCard'
import KeepScreenOnSwitch from '../components/screenOn/KeepScreenOnSwitch'
import StillCard from '../components/still/StillCard'
import TakeoffMeters from '../components/still/TakeoffMeters'
import CannotRingNote from '../components/watch/CannotRingNote'
import WatchRow from '../components/watch/WatchRow'
import { useGuardedChange } from '../context/TapGuardContext'
import { equipmentOf } from '../domain/still'
import { useSnapshot } from '../hooks/storeQueries'
import useScreenSize from '../hooks/useScreenSize'

function layoutOf({ status }) {
  const running = status !== null && isRunning(status.state)
  return { running, distilling: running && equipmentOf(status) !== 'tun', mode: status?.mode }
}

/** The first screenful is the state, the equipment and the run's controls. The rest follows, or stands beside them. */
export default function Dashboard({ route }) {
  const { controllerId } = route.params
  const { running, distilling, mode } = useSnapshot(controllerId, layoutOf)
  const { isWide, isSideways, columns } = useScreenSize()
  const isStillBeside = isSideways && columns > 1
  const areControlsBeside = isWide && columns > 2
  const scene = `${mode}/${running}`
  useGuardedChange(scene)

  const still = (
    <StillCard controllerId={controllerId}>{distilling && <TakeoffMeters controllerId={controllerId} />}</StillCard>
  )
  const controls = (
    <>
      <RunControls controllerId={controllerId} />
      <PausesCard controllerId={controllerId} />
    </>
  )
  const readings = <ReadingsCard controllerId={controllerId} showsRate={!distilling} />
  const screen = (
    <Card dense>
      <KeepScreenOnSwitch />
      <WatchRow />
    </Card>
  )
  const graph = isWide && <LazyLiveGraph controllerId={controllerId} />

  return (
    <Page
      wide
      scene={scene}
      toolbar={<DashboardToolbar controllerId={controllerId} running={running} />}
      footer={
        <Conditions controllerId={controllerId}>
          <CannotRingNote controllerId={controllerId} />
          <LazyRunLimitNotice controllerId={controllerId} />
        </Conditions>
      }
    >
      <Columns
        first={
          <>
            <RunCard controllerId={controllerId} />
            {!isStillBeside && still}
            {areControlsBeside ? readings : controls}
            {isStillBeside && screen}
          </>
        }
        second={isStillBeside ? still : graph}
        third={
          <>
            {areControlsBeside && controls}
            {distilling && <LimitsCard controllerId={controllerId} names={['cutoff', 'jarSize', 'alerts']} />}
            <JarsCard controllerId={controllerId} />
            {!areControlsBeside && readings}
            {!isStillBeside && screen}
            {!distilling && <LimitsCard controllerId={controllerId} names={['alerts']} />}
            {running && <StartRunButton controllerId={controllerId} />}
          </>
        }
      />
    </Page>
  )
}
