import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { controlOf } from '../../../protocol/commands'
import { clampTo, RANGES } from '../../../protocol/ranges'
import { formatRate, formatRateEquivalents, RATE_UNIT, rateIn } from '../../../protocol/wording/format'
import { settingsProblems } from '../../domain/forms'
import { useLastUsed, useSnapshot } from '../../hooks/storeQueries'
import useNumberDraft from '../../hooks/useNumberDraft'
import useStageCommand from '../../hooks/useStageCommand'
import { space, TOUCH_SIZE } from '../../style/tokens'
import ActionButton from '../core/ActionButton'
import Hint from '../core/Hint'
import Row from '../core/Row'
import { NumberEntry } from '../forms/NumberField'
import Steppers from './Steppers'

// A number pad has no letters, so a button goes through the units in which a rate may be typed.
const UNITS = [
  ...Object.values(RATE_UNIT).map(({ label, mlH }) => ({ label, worth: mlH })),
  { label: 'ml/min', worth: 60 },
]

const wantedMlH = ({ pending, status }) => pending[controlOf('set_rate')]?.args.mlH ?? Math.round(status?.rateMlH ?? 0)

const rateOf = snapshot => ({
  wanted: wantedMlH(snapshot),
  settings: snapshot.settings,
  // A controller that reports no flow gives the test's flow as its rate, which is nothing to step from.
  isMasked: snapshot.status?.valveTest?.done === false && snapshot.status.flowMlH === null,
})

function RecentRates({ controllerId, rateUnit, disabled, onChoose }) {
  const recent = useLastUsed(controllerId, ({ recentRates = [] }) => [...recentRates].sort((a, b) => a - b))
  return (
    <Row wrap style={styles.recent}>
      <Hint>{recent.length > 0 ? 'Recent' : 'Recent rates will be listed here.'}</Hint>
      {recent.map(mlH => (
        <ActionButton
          key={mlH}
          label={rateIn(mlH, rateUnit)}
          ariaLabel={`Use ${formatRate(mlH, rateUnit)}`}
          disabled={disabled}
          onPress={() => onChoose(mlH)}
        />
      ))}
    </Row>
  )
}

/** Sets the take-off rate, typed or in steps. Unless it is `brief`, it adds the rate in drops and the recent rates. */
export default function RateControl({ controllerId, brief }) {
  const { send, disabled, getSnapshot } = useStageCommand(controllerId, 'set_rate')
  const { wanted, settings, isMasked } = useSnapshot(controllerId, rateOf)
  const { rateUnit, valveFlowMlH = Infinity } = settings
  const [unit, setUnit] = useState(undefined)
  const unitLabel = (unit ?? RATE_UNIT[rateUnit]).label
  const nextUnit = UNITS[(UNITS.findIndex(({ label }) => label === unitLabel) + 1) % UNITS.length]
  const draft = useNumberDraft({
    value: wanted,
    range: RANGES.rateMlH,
    rateUnit,
    unit,
    validate: mlH => settingsProblems('set_rate', { mlH }, settings)[0]?.message,
  })

  function setRate(mlH, options) {
    draft.discard()
    send({ mlH }, options)
  }

  function stepBy(step) {
    const mlH = clampTo(RANGES.rateMlH, wantedMlH(getSnapshot()) + step)
    setRate(Math.min(valveFlowMlH, mlH), { debounced: true })
  }

  return (
    <>
      <NumberEntry
        compact
        label='Take-off rate'
        unit={unitLabel}
        button='Set rate'
        kind={draft.isEdited ? 'accent' : 'plain'}
        draft={draft}
        unsent={draft.isEdited}
        disabled={disabled}
        onSubmit={setRate}
      >
        <ActionButton
          repeatable
          label={unitLabel}
          ariaLabel={`Unit: ${unitLabel}`}
          accessibilityHint={`Changes to ${nextUnit.label}`}
          disabled={disabled}
          onPress={() => setUnit(nextUnit)}
          style={styles.unit}
        />
      </NumberEntry>
      <Steppers
        fine={10}
        coarse={100}
        show={mlH => rateIn(mlH, rateUnit)}
        unit={RATE_UNIT[rateUnit].label}
        disabled={disabled || isMasked}
        onStep={stepBy}
      />
      {!brief && (
        <>
          <Hint testID='rate-equivalents'>{formatRateEquivalents(wanted)}</Hint>
          <RecentRates controllerId={controllerId} rateUnit={rateUnit} disabled={disabled} onChoose={setRate} />
        </>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  unit: { minWidth: 68, paddingHorizontal: space.xs },
  // It keeps its room while empty, or the first rate set would move the buttons.
  recent: { minHeight: TOUCH_SIZE, gap: 6 },
})
