import OfflineNote from '../components/controllers/OfflineNote'
import Card from '../components/core/Card'
import Columns from '../components/core/Columns'
import Page from '../components/core/Page'
import RunCard from '../components/dashboard/RunCard'
import RunControls from '../components/dashboard/RunControls'
import ScreenLinks from '../components/dashboard/ScreenLinks'
import ValveStates from '../components/dashboard/ValveStates'
import WideGraph from '../components/dashboard/WideGraph'
import RunLimitNotice from '../components/data/RunLimitNotice'
import Collected from '../components/still/Collected'
import StillCard from '../components/still/StillCard'
import KeepScreenOnSwitch from '../components/watch/KeepScreenOnSwitch'

export default function Dashboard({ route }) {
  const { controllerId } = route.params
  const its = { controllerId }
  return (
    <Page
      wide
      top={
        <>
          <ScreenLinks {...its} />
          <OfflineNote {...its} />
        </>
      }
    >
      <RunLimitNotice {...its} />
      <Columns
        first={
          <>
            <RunCard {...its} />
            <StillCard {...its}>
              <Collected {...its} />
              <ValveStates {...its} />
            </StillCard>
          </>
        }
        second={
          <>
            <RunControls {...its} />
            <WideGraph {...its} />
            <Card>
              <KeepScreenOnSwitch />
            </Card>
          </>
        }
      />
    </Page>
  )
}
