import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { FRACTIONS } from '../../../protocol/equipment'
import { formatDuration, formatEnergy, formatSpan, formatTemperature } from '../../../protocol/wording/format'
import { capitalised, FRACTION_NAMES } from '../../../protocol/wording/names'
import { momentIn } from '../../domain/runLabels'
import { describeEnd, describeProgram } from '../../domain/runSummary'
import { formatCounted } from '../../domain/takeoff'
import { useRun } from '../../hooks/runQueries'
import { useSettings } from '../../hooks/storeQueries'
import { colors, space } from '../../style/tokens'
import AppText from '../core/AppText'
import Card from '../core/Card'
import Hint from '../core/Hint'
import Readout from '../core/Readout'
import Row from '../core/Row'
import StoredJars from './StoredJars'

const Section = ({ title, children, ...rest }) => (
  <View style={styles.section} {...rest}>
    <AppText kind='label' color={colors.quiet}>
      {title}
    </AppText>
    {children}
  </View>
)

const StageRow = memo(function StageRow({ name, from, length }) {
  return (
    <Row>
      <AppText style={styles.name}>{name}</AppText>
      <Hint>from {from}</Hint>
      <AppText kind='strong' style={styles.length}>
        {length}
      </AppText>
    </Row>
  )
})

function MashPauses({ run }) {
  return (
    <View testID='pauses' style={styles.rows}>
      {run.pauses.map(({ index, tempC, holdMin, reachedS }) => (
        <Row key={index} wrap spread style={styles.pause}>
          <AppText>
            {index}. {formatTemperature(tempC)} for {holdMin} min
          </AppText>
          <Hint>{reachedS === null ? 'Not reached' : `Reached at ${momentIn(run, reachedS)}`}</Hint>
        </Row>
      ))}
    </View>
  )
}

function Volumes({ run: { mode, collectedMl, estimated, jars } }) {
  const hasCollected = jars.length > 0 || FRACTIONS.some(fraction => collectedMl?.[fraction] > 0)
  const isForCollecting = mode === 'distillation' || mode === 'rectification'
  if (!hasCollected && !isForCollecting) return null
  if (!collectedMl) return <Hint>No volumes are stored for this run.</Hint>
  return (
    <Row wrap>
      {FRACTIONS.map(fraction => (
        <Readout
          key={fraction}
          label={FRACTION_NAMES[fraction]}
          value={formatCounted(collectedMl[fraction], estimated)}
          testID={`collected-${fraction}`}
          style={styles.figure}
        />
      ))}
    </Row>
  )
}

/** What a run came to. It is the part of the Data screen that changes with each reading. */
export default function RunSummary({ controllerId, runId }) {
  const run = useRun(controllerId, runId)
  const settings = useSettings(controllerId)
  if (!run) return null

  const { title, cause } = describeEnd(run, settings)
  return (
    <Card dense testID='run-summary' style={styles.card}>
      <View>
        <AppText kind='heading' color={run.endReason === 'emergency' ? colors.alarm : colors.ink}>
          {title}
        </AppText>
        {cause && <AppText>{cause}</AppText>}
      </View>
      <Row wrap>
        <Readout label='Run time' value={formatDuration(run.elapsedS)} testID='run-time' style={styles.figure} />
        <Readout label='Energy' value={formatEnergy(run.energyKWh)} testID='energy' style={styles.wideFigure} />
      </Row>
      <Volumes run={run} />
      <Section title='Program'>
        {run.pauses.length > 0 && <MashPauses run={run} />}
        <AppText kind={run.pauses.length > 0 ? 'text' : 'note'}>{describeProgram(run, settings)}</AppText>
      </Section>
      {run.stages.length > 0 && (
        <Section title='Stages' testID='stage-times'>
          {run.stages.map(({ state, fromS, toS }, index) => (
            <StageRow
              key={index}
              name={capitalised(state)}
              from={momentIn(run, fromS)}
              length={formatSpan(toS - fromS)}
            />
          ))}
        </Section>
      )}
      {run.jars.length > 0 && (
        <Section title={run.estimated ? 'Jars, with estimated volumes' : 'Jars'}>
          <StoredJars controllerId={controllerId} runId={runId} jars={run.jars} estimated={run.estimated} />
        </Section>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.m },
  section: { gap: space.xs, paddingTop: space.s, borderTopWidth: 1, borderColor: colors.rule },
  rows: { gap: space.xs },
  pause: { rowGap: 0 },
  figure: { minWidth: '31%' },
  wideFigure: { flexGrow: 1 },
  name: { flex: 1 },
  length: { minWidth: 92, textAlign: 'right' },
})
