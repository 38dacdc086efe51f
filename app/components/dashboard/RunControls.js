import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { isRunning, PROGRAM_MODES } from '../../../protocol/states'
import { isAdjustable, whyUnreachable } from '../../domain/availability'
import useCommand from '../../hooks/useCommand'
import useLive from '../../hooks/useLive'
import { controlPart } from '../../navigation/lazyParts'
import ActionButton from '../core/ActionButton'
import Card from '../core/Card'
import ConfirmSheet from '../core/ConfirmSheet'
import Hint from '../core/Hint'
import Row from '../core/Row'
import FaultGuard from '../shell/FaultGuard'
import StopRunButton from './StopRunButton'

const SetpointSheet = controlPart('SetpointSheet')

const stageOf = ({ status }) => (status && isRunning(status.state) ? { mode: status.mode, state: status.state } : null)

/** What can be done to the run in progress. */
export default function RunControls({ controllerId }) {
  const stage = useLive(controllerId, stageOf)
  const unreachable = useLive(controllerId, whyUnreachable)
  const skip = useCommand(controllerId, 'next_stage')
  const [sheet, setSheet] = useState(null)
  if (!stage) return null

  const isProgram = PROGRAM_MODES.includes(stage.mode)
  const close = () => setSheet(null)
  const opens = (name, label, icon) => ({
    label,
    icon,
    disabled: unreachable !== null,
    style: styles.button,
    onPress: () => setSheet({ name, from: stage.state }),
  })

  return (
    <Card>
      <Row wrap>
        {isProgram && isAdjustable(stage, 'power') && <ActionButton {...opens('power', 'Change power', 'fire')} />}
        {isProgram && isAdjustable(stage, 'rate') && <ActionButton {...opens('rate', 'Change rate', 'water')} />}
        {isProgram && <ActionButton {...opens('skip', 'Next stage', 'skip-next')} busy={skip.asked !== null} />}
        <StopRunButton controllerId={controllerId} style={styles.button} />
      </Row>
      <Hint>{unreachable}</Hint>

      {sheet && sheet.name !== 'skip' && (
        <FaultGuard>
          <SetpointSheet controllerId={controllerId} setpoint={sheet.name} onClose={close} />
        </FaultGuard>
      )}
      {sheet?.name === 'skip' && sheet.from === stage.state && (
        <ConfirmSheet
          title={`Skip the rest of ${sheet.from}?`}
          confirmLabel='Skip'
          onConfirm={() => skip.send('next_stage', { from: sheet.from })}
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
