import { StyleSheet, View } from 'react-native'
import { formatDelta, NO_VALUE } from '../../../protocol/wording/format'
import { stageName } from '../../domain/stages'
import { useColumn, useSnapshot } from '../../hooks/storeQueries'
import useCommand from '../../hooks/useCommand'
import useReference from '../../hooks/useReference'
import useStageCommand from '../../hooks/useStageCommand'
import ActionButton from '../core/ActionButton'
import ConfirmSheet from '../core/ConfirmSheet'
import Hint from '../core/Hint'
import Readout, { ReadoutGrid } from '../core/Readout'
import Sheet from '../core/Sheet'
import HeaterControl from '../manual/HeaterControl'
import MeasuredTakeoff from '../manual/MeasuredTakeoff'
import RateControl from '../manual/RateControl'
import { RateMeter } from '../still/TakeoffMeters'

// Each belongs to the `stage` in which it was opened.

export function RateSheet({ controllerId, stage, onClose }) {
  return (
    <Sheet title={`Rate for ${stageName(stage.state)}`} onClose={onClose}>
      <View style={styles.meter}>
        <RateMeter controllerId={controllerId} testID='stage-rate' />
      </View>
      <RateControl controllerId={controllerId} />
    </Sheet>
  )
}

/** Only a controller that names its stages is known to drop a power at the end of one. */
function powerScope({ status, pid }) {
  if (status.state === 'manual') {
    return {
      title: 'Heater power',
      hint: pid?.on === false ? 'It stays so until you change it.' : 'Setting it turns PID off.',
    }
  }
  const stage = stageName(status.state)
  return status.run?.stageId
    ? { title: `Heater power for ${stage}`, hint: 'The next stage goes back to the program’s power.' }
    : { title: `Heater power from ${stage} on`, hint: 'This controller may keep it in later stages.' }
}

export function PowerSheet({ controllerId, onClose }) {
  const { title, hint } = useSnapshot(controllerId, powerScope)
  return (
    <Sheet title={title} onClose={onClose}>
      <HeaterControl controllerId={controllerId} testID='stage-power' />
      <Hint>{hint}</Hint>
    </Sheet>
  )
}

export function ReferenceSheet({ controllerId, stage, onClose }) {
  const { take, clear } = useReference(controllerId)
  const { reference, drift, stale } = useColumn(controllerId)
  const now = useSnapshot(controllerId, ({ temperatures }) => formatDelta(temperatures.column))
  const closeAnd = action => () => {
    onClose()
    action()
  }
  return (
    <Sheet title='Take the reference afresh?' onClose={onClose}>
      <ReadoutGrid>
        <Readout label='Column now' value={now} stale={stale} />
        <Readout label='Reference' value={reference ?? NO_VALUE} stale={stale} />
        <Readout label='Drift' value={drift} stale={stale} />
      </ReadoutGrid>
      <Hint>Drift then counts from the column as it is now. Let it settle first, or tails may pass as body.</Hint>
      <ActionButton kind='accent' label='Take it afresh' onPress={closeAnd(take)} />
      {!stage.inProgram && <ActionButton label='Unpin' onPress={closeAnd(clear)} />}
    </Sheet>
  )
}

export function MeasureSheet({ controllerId, onClose }) {
  return (
    <Sheet title='Measured take-off' onClose={onClose}>
      <MeasuredTakeoff controllerId={controllerId} onSent={onClose} />
    </Sheet>
  )
}

export function TakeOverSheet({ controllerId, stage, onClose }) {
  const { send } = useCommand(controllerId, 'take_over', { runId: stage.runId })
  return (
    <ConfirmSheet title='Take over by hand?' confirmLabel='Take over now' onConfirm={() => send()} onClose={onClose}>
      The heat and the valves stay as they are, and it goes on as the same run. The program ends, and cannot be picked
      up again.
    </ConfirmSheet>
  )
}

export function SkipSheet({ controllerId, stage, onClose }) {
  const { send } = useStageCommand(controllerId, 'next_stage')
  return (
    <ConfirmSheet
      title={`Skip the rest of ${stageName(stage.state)}?`}
      confirmLabel='Skip'
      onConfirm={() => send()}
      onClose={onClose}
    >
      The program moves on at once, and cannot go back.
    </ConfirmSheet>
  )
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', minHeight: 68 },
})
