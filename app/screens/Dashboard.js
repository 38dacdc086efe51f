import OfflineNote from '../components/controllers/OfflineNote'
import Card from '../components/core/Card'
import Columns from '../components/core/Columns'
import Page from '../components/core/Page'
import RunCard from '../components/dashboard/RunCard'
import RunControls from '../components/dashboard/RunControls'
import ScreenLinks from '../components/dashboard/ScreenLinks'
import ValveStates from '../components/dashboard/ValveStates'
import { LazyLiveGraph, LazyRunLimitNotice } from '../components/data/lazy'
import KeepScreenOnSwitch from '../components/screenOn/KeepScreenOnSwitch'
import Collected from '../components/still/Collected'
import StillCard from '../components/still/StillCard'
import useScreenSize from '../hooks/useScreenSize'

export default function Dashboard({ route }) {
  const { controllerId } = route.params
  const { isWide } = useScreenSize()
  return (
    <Page
      wide
      top={
        <>
          <ScreenLinks controllerId={controllerId} />
          <OfflineNote controllerId={controllerId} />
        </>
      }
    >
      <LazyRunLimitNotice controllerId={controllerId} />
      <Columns
        first={
          <>
            <RunCard controllerId={controllerId} />
            <StillCard controllerId={controllerId}>
              <Collected controllerId={controllerId} />
              <ValveStates controllerId={controllerId} />
            </StillCard>
          </>
        }
        second={
          <>
            <RunControls controllerId={controllerId} />
            {isWide && <LazyLiveGraph controllerId={controllerId} />}
            <Card>
              <KeepScreenOnSwitch />
            </Card>
          </>
        }
      />
    </Page>
  )
}
