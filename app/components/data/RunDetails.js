import { StyleSheet } from 'react-native'
import { formatDuration, formatEnergy, formatTemperature } from '../../../protocol/wording/format'
import { clockTime } from '../../domain/runLabels'
import { useRun } from '../../hooks/runQueries'
import { colors, space } from '../../style/tokens'
import AppText from '../core/AppText'
import Card from '../core/Card'
import Columns from '../core/Columns'
import Readout from '../core/Readout'
import Row from '../core/Row'
import EventList from './EventList'
import RunGraphs from './RunGraphs'

function EnergyCard({ run }) {
  return (
    <Card title='Energy'>
      <Row wrap style={styles.figures}>
        <Readout
          label='Used'
          kind='readout'
          value={formatEnergy(run.energyKWh)}
          testID='energy'
          style={styles.figure}
        />
        <Readout
          label='Run time'
          kind='readout'
          value={formatDuration(run.elapsedS)}
          testID='run-time'
          style={styles.figure}
        />
      </Row>
    </Card>
  )
}

function PausesCard({ pauses }) {
  if (pauses.length === 0) return null
  return (
    <Card title='Pauses' testID='pauses'>
      {pauses.map(({ index, tempC, holdMin, reachedAt }) => (
        <Row key={index} wrap spread>
          <AppText>
            {index}. {formatTemperature(tempC)} for {holdMin} min
          </AppText>
          <AppText kind='note' color={colors.quiet}>
            {reachedAt === null ? 'Not reached' : `Reached at ${clockTime(reachedAt)}`}
          </AppText>
        </Row>
      ))}
    </Card>
  )
}

/** The part of the Data screen that changes with each reading. */
export default function RunDetails({ controllerId, runId }) {
  const run = useRun(controllerId, runId)
  if (!run) return null

  return (
    <Columns
      first={<RunGraphs run={run} />}
      second={
        <>
          <EnergyCard run={run} />
          <PausesCard pauses={run.pauses} />
          <EventList controllerId={controllerId} id={run.id} startedAt={run.startedAt} eventCount={run.eventCount} />
        </>
      }
    />
  )
}

const styles = StyleSheet.create({
  figures: { columnGap: space.xl },
  figure: { flexGrow: 1 },
})
