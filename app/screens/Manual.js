import BeakerCheckOutlineIcon from '@mdi/svg/svg/beaker-check-outline.svg'
import { StyleSheet, View } from 'react-native'
import { isOffered } from '../../protocol/commands'
import { isProgramRunning } from '../../protocol/refusals'
import Card from '../components/core/Card'
import Columns from '../components/core/Columns'
import Hint from '../components/core/Hint'
import ListRow from '../components/core/ListRow'
import Page from '../components/core/Page'
import Conditions from '../components/dashboard/Conditions'
import { DoneButton, StopRunButton } from '../components/dashboard/RunButtons'
import { WaterNote } from '../components/dashboard/RunControls'
import JarsCard from '../components/jars/JarsCard'
import HeaterControl from '../components/manual/HeaterControl'
import MeasuredTakeoff from '../components/manual/MeasuredTakeoff'
import PidControl from '../components/manual/PidControl'
import RateControl from '../components/manual/RateControl'
import TemperatureStrip from '../components/manual/TemperatureStrip'
import ValveSwitches from '../components/manual/ValveSwitches'
import LimitsCard from '../components/runActions/LimitsCard'
import RunActions from '../components/runActions/RunActions'
import TakeoffMeters from '../components/still/TakeoffMeters'
import { whyUnavailable } from '../domain/availability'
import { listActions } from '../domain/runActions'
import { stageKeyOf } from '../domain/stages'
import { equipmentOf, hasProductValve, hasValve } from '../domain/still'
import { useSnapshot } from '../hooks/storeQueries'

function describeControl(snapshot) {
  const { live, status } = snapshot
  if (live && status.state === 'idle') return 'Switching anything on starts a manual run.'
  if (live && isProgramRunning(status)) return 'A program is running, and controls whatever is greyed out.'
  return whyUnavailable(snapshot, 'set_pid') ?? 'A manual run is under way.'
}

function layoutOf(snapshot) {
  const { status } = snapshot
  const hasValves = hasProductValve(status)
  const isStill = hasValves || equipmentOf(status) !== 'tun'
  return {
    control: describeControl(snapshot),
    programStage: status !== null && isProgramRunning(status) ? stageKeyOf(status) : null,
    hasValves,
    isStill,
    hasOnlyHeater: !isStill && !hasValve(status, 'cooling'),
    canMeasure: listActions(['measure'], snapshot).length > 0,
    canCalibrate: hasValves && isOffered('test_valve', status ?? {}),
  }
}

export default function Manual({ navigation, route }) {
  const { controllerId } = route.params
  const { control, programStage, hasValves, isStill, hasOnlyHeater, canMeasure, canCalibrate } = useSnapshot(
    controllerId,
    layoutOf,
  )
  const calibrate = () => navigation.navigate('Calibration', { controllerId })

  const toolbar = (
    <>
      <TemperatureStrip controllerId={controllerId} />
      <View style={styles.runButton}>
        <StopRunButton stacked controllerId={controllerId} />
        <DoneButton stacked controllerId={controllerId} />
      </View>
    </>
  )
  const heater = (
    <>
      <HeaterControl title='Heater' controllerId={controllerId} />
      <PidControl controllerId={controllerId} />
    </>
  )

  return (
    <Page
      wide
      toolbar={toolbar}
      footer={
        <Conditions controllerId={controllerId}>
          <WaterNote controllerId={controllerId} />
        </Conditions>
      }
    >
      <Columns
        first={
          <>
            <Card dense>
              <Hint>{control}</Hint>
              {isStill && <TakeoffMeters controllerId={controllerId} />}
              <ValveSwitches controllerId={controllerId} />
              {/* A rate that was typed for one stage must not be sent in the next. */}
              {hasValves && <RateControl key={programStage} controllerId={controllerId} />}
              {hasOnlyHeater && heater}
            </Card>
            <RunActions
              controllerId={controllerId}
              names={['hold', 'nextJar', 'reference', ...(programStage ? ['takeOver'] : [])]}
            />
          </>
        }
        second={!hasOnlyHeater && <Card dense>{heater}</Card>}
        third={
          <>
            {canMeasure && (
              <Card dense title='Measured take-off'>
                <MeasuredTakeoff controllerId={controllerId} />
              </Card>
            )}
            <LimitsCard controllerId={controllerId} names={['cutoff', 'jarSize', 'alerts']}>
              {canCalibrate && <ListRow icon={BeakerCheckOutlineIcon} label='Calibrate valve' onPress={calibrate} />}
            </LimitsCard>
            <JarsCard controllerId={controllerId} />
            <Hint>{`The screen stays on only on the Dashboard${hasValves ? ', which has the controls for cuts too,' : ''} and on Data.`}</Hint>
          </>
        }
      />
    </Page>
  )
}

const styles = StyleSheet.create({
  runButton: { minWidth: 64 },
})
