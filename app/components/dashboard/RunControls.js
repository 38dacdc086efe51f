import { StyleSheet } from 'react-native'
import { isRunning } from '../../../protocol/states'
import { formatSpan } from '../../../protocol/wording/format'
import { equipmentOf, hasProductValve, hasValve } from '../../domain/still'
import { useSnapshot } from '../../hooks/storeQueries'
import useValve from '../../hooks/useValve'
import { colors, radii } from '../../style/tokens'
import ActionButton from '../core/ActionButton'
import Note from '../core/Note'
import RateControl from '../manual/RateControl'
import ValveSwitches from '../manual/ValveSwitches'
import RunActions from '../runActions/RunActions'
import { DoneButton, ResumeButton } from './RunButtons'

const IN_ANY_PROGRAM = ['edit', 'takeOver', 'skip']
const ACTIONS_BY_MODE = new Map([
  ['rectification', ['hold', 'nextJar', 'rate', 'power', 'reference', ...IN_ANY_PROGRAM]],
  ['distillation', ['hold', 'nextJar', 'power', ...IN_ANY_PROGRAM]],
  ['mashing', ['power', ...IN_ANY_PROGRAM]],
  ['manual', ['hold', 'nextJar', 'measure', 'reference', 'power']],
])

function describeWater({ status }) {
  if (!status?.valves.cooling || isRunning(status.state) || !hasValve(status, 'cooling')) return null
  if (!status.waterLeftS) return 'The cooling water is still open, for any vapour that is left.'
  return `The cooling water runs on for ${formatSpan(status.waterLeftS)}, to condense the last vapour.`
}

/** Says why the water runs with no run under way. */
export function WaterNote({ controllerId }) {
  const text = useSnapshot(controllerId, describeWater)
  const { send, pending, disabled, confirmation } = useValve(controllerId, 'cooling')
  if (!text) return null
  const shut = (
    <ActionButton label='Shut now' busy={pending !== null} disabled={disabled} onPress={() => send({ open: false })} />
  )
  return (
    <>
      <Note testID='water' aside={shut} style={styles.water}>
        {text}
      </Note>
      {confirmation}
    </>
  )
}

function controlsOf({ status }) {
  if (!status || !isRunning(status.state)) return null
  const isByHand = status.mode === 'manual'
  if (isByHand && equipmentOf(status) === 'tun') return { actions: ['power'] }
  return {
    actions: ACTIONS_BY_MODE.get(status.mode) ?? [],
    hasValves: isByHand,
    hasRate: isByHand && hasProductValve(status),
  }
}

/** What can be done to the run: a program's changes, a manual run's cuts, or what follows the end. */
export default function RunControls({ controllerId }) {
  const controls = useSnapshot(controllerId, controlsOf)
  if (!controls) {
    return (
      <>
        <ResumeButton controllerId={controllerId} />
        <DoneButton controllerId={controllerId} />
        <WaterNote controllerId={controllerId} />
      </>
    )
  }
  return (
    <>
      {controls.hasValves && <ValveSwitches controllerId={controllerId} />}
      {controls.hasRate && <RateControl brief controllerId={controllerId} />}
      <RunActions controllerId={controllerId} names={controls.actions} />
    </>
  )
}

const styles = StyleSheet.create({
  water: { backgroundColor: colors.card, borderRadius: radii.card },
})
