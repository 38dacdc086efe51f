import { FEATURES } from '../../protocol/status'
import ActionButton from '../components/core/ActionButton'
import Card from '../components/core/Card'
import Columns from '../components/core/Columns'
import Hint from '../components/core/Hint'
import Page from '../components/core/Page'
import StopRunButton from '../components/dashboard/StopRunButton'
import ColumnCard from '../components/manual/ColumnCard'
import HeaterControl from '../components/manual/HeaterControl'
import MeasuredTakeoff from '../components/manual/MeasuredTakeoff'
import PidControl from '../components/manual/PidControl'
import RateControl from '../components/manual/RateControl'
import ValvesCard from '../components/manual/ValvesCard'
import Vitals from '../components/manual/Vitals'
import StillCard from '../components/still/StillCard'
import useLive from '../hooks/useLive'

export default function Manual({ navigation, route }) {
  const its = { controllerId: route.params.controllerId }
  const { features, idle } = useLive(its.controllerId, ({ status }) => ({
    features: status?.features ?? [],
    idle: status?.state === 'idle',
  }))

  return (
    <Page wide top={<Vitals {...its} />}>
      <Columns
        first={
          <>
            <Card title='Heater' aside={<Hint>{idle && 'Any change starts a manual run'}</Hint>}>
              <HeaterControl {...its} />
            </Card>
            <ValvesCard {...its} />
            <Card title='Rate'>
              <RateControl {...its} />
            </Card>
            {features.includes(FEATURES.measuredTakeoff) && <MeasuredTakeoff {...its} />}
          </>
        }
        second={
          <>
            <ColumnCard {...its} />
            <StillCard echo {...its} />
            <PidControl {...its} />
            {features.includes(FEATURES.valveTest) && (
              <ActionButton
                icon='beaker-outline'
                label='Calibrate valve'
                onPress={() => navigation.navigate('Calibration', its)}
              />
            )}
            <StopRunButton {...its} />
            <Hint>The screen is kept on only on the Dashboard and on Data. Asleep, this device sounds no alarm.</Hint>
          </>
        }
      />
    </Page>
  )
}
