import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { unlessProgramFits } from '../../protocol/refusals'
import { PROGRAM_MODES } from '../../protocol/states'
import ActionButton from '../components/core/ActionButton'
import Row from '../components/core/Row'
import { LazyRunLimitNotice } from '../components/data/lazy'
import EquipmentNote from '../components/programs/EquipmentNote'
import StartForm from '../components/programs/StartForm'
import { modeName } from '../domain/labels'
import { programSetupOf } from '../domain/programForm'
import { useLastUsed, useSnapshot } from '../hooks/storeQueries'
import { colors, space } from '../style/tokens'

function ModeButtons({ value, onChange }) {
  return (
    <Row wrap style={styles.modes}>
      {PROGRAM_MODES.map(mode => (
        <ActionButton
          key={mode}
          label={modeName(mode)}
          aria-pressed={mode === value}
          accessibilityState={{ selected: mode === value }}
          onPress={() => onChange(mode)}
          style={[styles.mode, mode === value && styles.chosen]}
        />
      ))}
    </Row>
  )
}

/** What is fitted, and for each mode the refusal that this equipment would give it. */
function equipmentIn({ status }) {
  const refusals = PROGRAM_MODES.map(mode => [mode, status && unlessProgramFits(mode, undefined, status)])
  return { fitted: status?.fitted, refusals: Object.fromEntries(refusals) }
}

export default function StartRun({ route }) {
  const { controllerId } = route.params
  const setup = useSnapshot(controllerId, programSetupOf)
  const { fitted, refusals } = useSnapshot(controllerId, equipmentIn)
  const lastMode = useLastUsed(controllerId, lastUsed => lastUsed.lastMode ?? PROGRAM_MODES[0])
  const [chosen, setChosen] = useState(null)
  const mode = chosen ?? [lastMode, ...PROGRAM_MODES].find(each => !refusals[each]) ?? lastMode

  // A rate typed in one unit must not be read in another, so a change of unit starts the form anew.
  return (
    <StartForm
      key={`${mode}/${setup.settings.rateUnit}`}
      controllerId={controllerId}
      mode={mode}
      setup={setup}
      canRun={!refusals[mode]}
    >
      <ModeButtons value={mode} onChange={setChosen} />
      <LazyRunLimitNotice controllerId={controllerId} />
      {fitted && <EquipmentNote mode={mode} fitted={fitted} settings={setup.settings} refusal={refusals[mode]} />}
    </StartForm>
  )
}

const styles = StyleSheet.create({
  modes: { gap: 6 },
  mode: { flexGrow: 1, paddingHorizontal: space.xs },
  chosen: { backgroundColor: colors.accentWash, borderColor: colors.ember, borderBottomWidth: 4 },
})
