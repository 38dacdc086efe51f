import { StyleSheet, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { pauseNumberOf } from '../../../protocol/states'
import {
  formatDuration,
  formatEnergy,
  formatPower,
  formatRate,
  formatSpan,
  NO_VALUE,
} from '../../../protocol/wording/format'
import { modeName } from '../../domain/labels'
import { describeNextStep } from '../../domain/nextStep'
import { keySensors } from '../../domain/still'
import { useCurrentRun } from '../../hooks/runQueries'
import { useSnapshot } from '../../hooks/storeQueries'
import useScreenSize from '../../hooks/useScreenSize'
import { colors } from '../../style/tokens'
import AppText from '../core/AppText'
import Card from '../core/Card'
import Readout, { ReadoutGrid } from '../core/Readout'
import Row from '../core/Row'
import Temperature from '../still/Temperature'
import { DoneButton } from './RunButtons'
import StateBadge from './StateBadge'

function timeLeft({ state, run }) {
  if (!(run?.stageLeftS > 0)) return null
  const isTimed = state === 'stabilising' || pauseNumberOf(state) !== null
  return `${isTimed ? '' : 'About '}${formatSpan(run.stageLeftS)} left`
}

// The height at which the still's last temperature clears Emergency stop.
const STILL_IN_VIEW_FROM = 800

/** The run's two main temperatures, on a phone too short to show them beside the still without scrolling. */
function KeyTemperatures({ controllerId }) {
  const { height } = useWindowDimensions()
  const { top, bottom } = useSafeAreaInsets()
  const sensors = useSnapshot(controllerId, ({ status }) => keySensors(status ?? {}).slice(0, 2))
  const { isWide } = useScreenSize()
  if (isWide || height - top - bottom >= STILL_IN_VIEW_FROM) return null
  return (
    <Row wrap testID='key-temperatures'>
      {sensors.map(sensor => (
        <Temperature key={sensor} isDuplicate controllerId={controllerId} sensor={sensor} style={styles.half} />
      ))}
    </Row>
  )
}

const outputsOf = ({ status, settings, live }) => ({
  power: formatPower(status?.powerPct),
  rate: formatRate(status?.rateMlH, settings.rateUnit),
  stale: !live,
})

function Outputs({ controllerId }) {
  const { power, rate, stale } = useSnapshot(controllerId, outputsOf)
  const run = useCurrentRun(controllerId)
  return (
    <ReadoutGrid>
      <Readout label='Heater' value={power} stale={stale} testID='power' />
      <Readout label='Take-off rate' value={rate} stale={stale} testID='rate' />
      <Readout label='Energy' value={run ? formatEnergy(run.energyKWh) : NO_VALUE} stale={stale} testID='energy' />
    </ReadoutGrid>
  )
}

function summaryOf({ status, live }) {
  if (!status) return { live, elapsedS: null }
  const { mode, state, run } = status
  return {
    live,
    mode,
    state,
    elapsedS: run?.elapsedS ?? null,
    nextStep: describeNextStep(status),
    left: timeLeft(status),
  }
}

/** Is all well, and what happens next? */
export default function RunCard({ controllerId }) {
  const { mode, state, elapsedS, nextStep, left, live } = useSnapshot(controllerId, summaryOf)
  const color = live ? colors.ink : colors.quiet

  return (
    <Card>
      <StateBadge state={state} live={live} />
      <Row wrap spread>
        <AppText kind='heading' color={color} testID='mode'>
          {mode ? modeName(mode) : 'No status yet'}
        </AppText>
        {elapsedS !== null && (
          <AppText kind='figure' color={color} testID='elapsed'>
            {formatDuration(elapsedS)}
          </AppText>
        )}
      </Row>
      <KeyTemperatures controllerId={controllerId} />
      {(left || nextStep) && (
        <AppText color={color} testID='next-step'>
          {left && <AppText kind='strong' color={color}>{`${left}. `}</AppText>}
          {nextStep}
        </AppText>
      )}
      <Outputs controllerId={controllerId} />
      <DoneButton controllerId={controllerId} />
    </Card>
  )
}

const styles = StyleSheet.create({
  half: { minWidth: '48%' },
})
