import BeakerOutlineIcon from '@mdi/svg/svg/beaker-outline.svg'
import { FEATURES } from '../../protocol/status'
import ActionButton from '../components/core/ActionButton'
import Card from '../components/core/Card'
import Columns from '../components/core/Columns'
import Hint from '../components/core/Hint'
import Page from '../components/core/Page'
import { StopRunButton } from '../components/dashboard/RunButtons'
import ColumnCard from '../components/manual/ColumnCard'
import HeaterControl from '../components/manual/HeaterControl'
import ManualHeader from '../components/manual/ManualHeader'
import MeasuredTakeoff from '../components/manual/MeasuredTakeoff'
import PidControl from '../components/manual/PidControl'
import RateControl from '../components/manual/RateControl'
import ValvesCard from '../components/manual/ValvesCard'
import StillCard from '../components/still/StillCard'
import { useSnapshot } from '../hooks/storeQueries'

export default function Manual({ navigation, route }) {
  const { controllerId } = route.params
  const { features, idle } = useSnapshot(controllerId, ({ status }) => ({
    features: status?.features ?? [],
    idle: status?.state === 'idle',
  }))

  return (
    <Page wide top={<ManualHeader controllerId={controllerId} />}>
      <Columns
        first={
          <>
            <Card title='Heater' aside={<Hint>{idle && 'Any change starts a manual run'}</Hint>}>
              <HeaterControl controllerId={controllerId} />
            </Card>
            <ValvesCard controllerId={controllerId} />
            <Card title='Rate'>
              <RateControl controllerId={controllerId} />
            </Card>
            {features.includes(FEATURES.measuredTakeoff) && <MeasuredTakeoff controllerId={controllerId} />}
          </>
        }
        second={
          <>
            <ColumnCard controllerId={controllerId} />
            <StillCard isDuplicate controllerId={controllerId} />
            <PidControl controllerId={controllerId} />
            {features.includes(FEATURES.valveTest) && (
              <ActionButton
                icon={BeakerOutlineIcon}
                label='Calibrate valve'
                onPress={() => navigation.navigate('Calibration', { controllerId })}
              />
            )}
            <StopRunButton controllerId={controllerId} />
            <Hint>The screen is kept on only on the Dashboard and on Data. Asleep, this device sounds no alarm.</Hint>
          </>
        }
      />
    </Page>
  )
}
