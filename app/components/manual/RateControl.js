import { StyleSheet, View } from 'react-native'
import { clampTo, RANGES } from '../../../protocol/ranges'
import { formatRate, formatRateEquivalents, RATE_UNIT, rateIn } from '../../domain/format'
import { settingsProblems } from '../../domain/settingsProblems'
import useControl from '../../hooks/useControl'
import useFed from '../../hooks/useFed'
import useLive from '../../hooks/useLive'
import useNumberDraft from '../../hooks/useNumberDraft'
import { space } from '../../style/tokens'
import ActionButton from '../core/ActionButton'
import Hint from '../core/Hint'
import Row from '../core/Row'
import NumberEntry from '../forms/NumberEntry'
import Confirmed from './Confirmed'
import Steppers from './Steppers'

const wantedMlH = ({ asked, status }) => asked.set_rate?.args.mlH ?? Math.round(status?.rateMlH ?? 0)

export default function RateControl({ controllerId, testID = 'rate' }) {
  const { asked, send, reason, disabled, latest } = useControl(controllerId, 'rate', 'set_rate')
  const { confirmed, wanted, settings, live } = useLive(controllerId, snapshot => ({
    confirmed: snapshot.status?.rateMlH ?? null,
    wanted: wantedMlH(snapshot),
    settings: snapshot.settings,
    live: snapshot.live,
  }))
  const recent = useFed(['habits', controllerId], habits => habits.recentRates ?? [])
  const { rateUnit, valveFlowMlH = Infinity } = settings
  const draft = useNumberDraft({
    value: wanted,
    range: RANGES.rateMlH,
    rateUnit,
    objection: mlH => settingsProblems('set_rate', { mlH }, settings)[0]?.message,
  })

  function setRate(mlH, options) {
    draft.discard()
    send('set_rate', { mlH }, options)
  }

  const stepBy = step =>
    setRate(Math.min(valveFlowMlH, clampTo(RANGES.rateMlH, wantedMlH(latest()) + step)), { debounced: true })

  return (
    <View style={styles.control}>
      <View>
        <Confirmed
          value={formatRate(confirmed, rateUnit)}
          asked={asked && formatRate(asked.args.mlH, rateUnit)}
          old={!live}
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
                spoken={`Use ${formatRate(mlH, rateUnit)}`}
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
