import { StyleSheet, View } from 'react-native'
import { controlOf } from '../../../protocol/commands'
import { clampTo, RANGES } from '../../../protocol/ranges'
import { formatRate, formatRateEquivalents, RATE_UNIT, rateIn } from '../../../protocol/wording/format'
import { settingsProblems } from '../../domain/forms'
import { useLastUsed, useSnapshot } from '../../hooks/storeQueries'
import useCommand from '../../hooks/useCommand'
import useNumberDraft from '../../hooks/useNumberDraft'
import { space } from '../../style/tokens'
import ActionButton from '../core/ActionButton'
import Hint from '../core/Hint'
import Row from '../core/Row'
import { NumberEntry } from '../forms/NumberField'
import SetpointReadout from './SetpointReadout'
import Steppers from './Steppers'

const wantedMlH = ({ pending, status }) => pending[controlOf('set_rate')]?.args.mlH ?? Math.round(status?.rateMlH ?? 0)

export default function RateControl({ controllerId, testID = 'rate' }) {
  const { pending, send, reason, disabled, getSnapshot } = useCommand(controllerId, 'set_rate')
  const { confirmed, wanted, settings, live } = useSnapshot(controllerId, snapshot => ({
    confirmed: snapshot.status?.rateMlH ?? null,
    wanted: wantedMlH(snapshot),
    settings: snapshot.settings,
    live: snapshot.live,
  }))
  const recent = useLastUsed(controllerId, lastUsed => lastUsed.recentRates ?? [])
  const { rateUnit, valveFlowMlH = Infinity } = settings
  const draft = useNumberDraft({
    value: wanted,
    range: RANGES.rateMlH,
    rateUnit,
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
    <View style={styles.control}>
      <View>
        <SetpointReadout
          value={formatRate(confirmed, rateUnit)}
          pending={pending && formatRate(pending.args.mlH, rateUnit)}
          stale={!live}
          testID={testID}
        />
        <Hint testID='rate-equivalents'>{confirmed !== null && formatRateEquivalents(confirmed)}</Hint>
      </View>
      <NumberEntry label='Take-off rate' button='Set rate' draft={draft} disabled={disabled} onSubmit={setRate} />
      <Steppers
        fine={10}
        coarse={100}
        show={mlH => rateIn(mlH, rateUnit)}
        unit={RATE_UNIT[rateUnit].label}
        disabled={disabled}
        onStep={stepBy}
      />
      {recent.length > 0 && (
        <Row wrap style={styles.recent}>
          <Hint>Recent</Hint>
          {[...recent]
            .sort((a, b) => a - b)
            .map(mlH => (
              <ActionButton
                key={mlH}
                label={rateIn(mlH, rateUnit)}
                ariaLabel={`Use ${formatRate(mlH, rateUnit)}`}
                disabled={disabled}
                onPress={() => setRate(mlH)}
              />
            ))}
        </Row>
      )}
      <Hint>{reason}</Hint>
    </View>
  )
}

const styles = StyleSheet.create({
  control: { gap: space.s },
  recent: { gap: 6 },
})
