import BeakerOutlineIcon from '@mdi/svg/svg/beaker-outline.svg'
import BottleTonicPlusOutlineIcon from '@mdi/svg/svg/bottle-tonic-plus-outline.svg'
import FireIcon from '@mdi/svg/svg/fire.svg'
import HandBackRightOutlineIcon from '@mdi/svg/svg/hand-back-right-outline.svg'
import PauseIcon from '@mdi/svg/svg/pause.svg'
import PencilOutlineIcon from '@mdi/svg/svg/pencil-outline.svg'
import PinIcon from '@mdi/svg/svg/pin.svg'
import PinOutlineIcon from '@mdi/svg/svg/pin-outline.svg'
import PlayIcon from '@mdi/svg/svg/play.svg'
import SkipNextOutlineIcon from '@mdi/svg/svg/skip-next-outline.svg'
import WaterOutlineIcon from '@mdi/svg/svg/water-outline.svg'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { isProgramRunning } from '../../../protocol/refusals'
import { useServices } from '../../context/ServicesContext'
import { listActions } from '../../domain/runActions'
import { stageKeyOf } from '../../domain/stages'
import { useSnapshot } from '../../hooks/storeQueries'
import useReference from '../../hooks/useReference'
import ActionButton from '../core/ActionButton'
import NextJarSheet from '../jars/NextJarSheet'
import { MeasureSheet, PowerSheet, RateSheet, ReferenceSheet, SkipSheet, TakeOverSheet } from './stageSheets'

const BUTTONS = {
  hold: { label: 'Hold', ariaLabel: 'Hold take-off', icon: PauseIcon },
  goOn: { label: 'Go on', icon: PlayIcon, kind: 'accent' },
  nextJar: { label: 'Next jar', icon: BottleTonicPlusOutlineIcon },
  rate: { label: 'Rate', ariaLabel: 'Change rate', icon: WaterOutlineIcon },
  power: { label: 'Power', ariaLabel: 'Change power', icon: FireIcon },
  pin: { label: 'Pin', ariaLabel: 'Pin as reference', icon: PinOutlineIcon },
  reference: { label: 'Reference', ariaLabel: 'Take the reference afresh', icon: PinIcon },
  measure: { label: 'Measured', ariaLabel: 'Measured take-off', icon: BeakerOutlineIcon },
  edit: { label: 'Edit', ariaLabel: 'Edit program', icon: PencilOutlineIcon },
  takeOver: { label: 'Take over', icon: HandBackRightOutlineIcon },
  skip: { label: 'Next stage', icon: SkipNextOutlineIcon },
}

const SHEETS = {
  nextJar: NextJarSheet,
  rate: RateSheet,
  power: PowerSheet,
  reference: ReferenceSheet,
  measure: MeasureSheet,
  takeOver: TakeOverSheet,
  skip: SkipSheet,
}

const MOST_IN_A_ROW = 5

const stageOf = ({ status }) =>
  status && {
    key: stageKeyOf(status),
    state: status.state,
    runId: status.run?.id ?? undefined,
    held: status.run?.held,
    inProgram: isProgramRunning(status),
  }

function inRows(actions) {
  if (actions.length <= MOST_IN_A_ROW) return [actions]
  const half = Math.ceil(actions.length / 2)
  return [actions.slice(0, half), actions.slice(half)]
}

/** Buttons for those of the named actions that the controller has. A sheet that one opens ends with its stage. */
export default function RunActions({ controllerId, names }) {
  const navigation = useNavigation()
  const { sessions } = useServices()
  const { actions, stage } = useSnapshot(controllerId, snapshot => ({
    actions: listActions(names, snapshot),
    stage: stageOf(snapshot),
  }))
  const reference = useReference(controllerId)
  const [sheet, setSheet] = useState(null)
  if (sheet && sheet.stageKey !== stage?.key) setSheet(null)
  if (actions.length === 0) return null

  const hold = on => sessions.get(controllerId).send('hold_takeoff', { on, runId: stage.runId })
  const atOnce = {
    hold: () => hold(true),
    goOn: () => hold(false),
    pin: reference.take,
    edit: () => navigation.navigate('EditProgram', { controllerId }),
  }
  const variants = { hold: stage.held && 'goOn', reference: !reference.isSet && !stage.inProgram && 'pin' }

  function buttonFor({ name, disabled, busy }, isRowFull) {
    const shown = variants[name] || name
    const onPress = atOnce[shown] ?? (() => setSheet({ name, stageKey: stage.key }))
    return (
      <ActionButton
        key={name}
        stacked
        {...BUTTONS[shown]}
        disabled={disabled}
        busy={busy}
        onPress={onPress}
        style={[styles.button, !isRowFull && styles.even]}
      />
    )
  }

  const OpenSheet = sheet && SHEETS[sheet.name]
  return (
    <View role='group' aria-label='Run controls' style={styles.rows}>
      {inRows(actions).map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map(action => buttonFor(action, row.length === MOST_IN_A_ROW))}
        </View>
      ))}
      {sheet && <OpenSheet controllerId={controllerId} stage={stage} onClose={() => setSheet(null)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { flexGrow: 1, minHeight: 50 },
  even: { flexBasis: 0 },
})
