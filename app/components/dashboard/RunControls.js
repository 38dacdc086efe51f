import FireIcon from '@mdi/svg/svg/fire.svg'
import SkipNextIcon from '@mdi/svg/svg/skip-next.svg'
import WaterIcon from '@mdi/svg/svg/water.svg'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { refusalOf } from '../../../protocol/commands'
import { isProgramRunning } from '../../../protocol/refusals'
import { isRunning } from '../../../protocol/states'
import { whyUnreachable } from '../../domain/availability'
import { useSnapshot } from '../../hooks/storeQueries'
import useCommand from '../../hooks/useCommand'
import ActionButton from '../core/ActionButton'
import Card from '../core/Card'
import ConfirmSheet from '../core/ConfirmSheet'
import Hint from '../core/Hint'
import Row from '../core/Row'
import Sheet from '../core/Sheet'
import HeaterControl from '../manual/HeaterControl'
import RateControl from '../manual/RateControl'
import { StopRunButton } from './RunButtons'

function stageOf({ status }) {
  if (!status || !isRunning(status.state)) return null
  // A manual run has these controls on Manual.
  const allows = name => isProgramRunning(status) && !refusalOf(name, {}, status)
  return {
    state: status.state,
    hasPower: allows('set_power'),
    hasRate: allows('set_rate'),
    hasSkip: allows('next_stage'),
  }
}

const SETPOINTS = {
  power: { title: 'Heater power for this stage', Control: HeaterControl },
  rate: { title: 'Rate for this stage', Control: RateControl },
}

function SetpointSheet({ controllerId, setpoint, onClose }) {
  const { title, Control } = SETPOINTS[setpoint]
  return (
    <Sheet title={title} onClose={onClose}>
      <Control controllerId={controllerId} testID={`stage-${setpoint}`} />
    </Sheet>
  )
}

/** What can be done to the run in progress. */
export default function RunControls({ controllerId }) {
  const stage = useSnapshot(controllerId, stageOf)
  const unreachable = useSnapshot(controllerId, whyUnreachable)
  const skip = useCommand(controllerId, 'next_stage')
  const [sheet, setSheet] = useState(null)
  if (!stage) return null

  const close = () => setSheet(null)
  const sheetButton = (name, label, icon) => ({
    label,
    icon,
    disabled: unreachable !== null,
    style: styles.button,
    onPress: () => setSheet({ name, from: stage.state }),
  })

  return (
    <Card>
      <Row wrap>
        {stage.hasPower && <ActionButton {...sheetButton('power', 'Change power', FireIcon)} />}
        {stage.hasRate && <ActionButton {...sheetButton('rate', 'Change rate', WaterIcon)} />}
        {stage.hasSkip && (
          <ActionButton {...sheetButton('skip', 'Next stage', SkipNextIcon)} busy={skip.pending !== null} />
        )}
        <StopRunButton controllerId={controllerId} style={styles.button} />
      </Row>
      <Hint>{unreachable}</Hint>

      {sheet && sheet.name !== 'skip' && (
        <SetpointSheet controllerId={controllerId} setpoint={sheet.name} onClose={close} />
      )}
      {sheet?.name === 'skip' && sheet.from === stage.state && (
        <ConfirmSheet
          title={`Skip the rest of ${sheet.from}?`}
          confirmLabel='Skip'
          onConfirm={() => skip.send({ from: sheet.from })}
          onClose={close}
        >
          The program moves on at once, and cannot go back.
        </ConfirmSheet>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '45%' },
})
