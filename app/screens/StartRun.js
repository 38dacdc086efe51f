import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { PROGRAM_MODES } from '../../protocol/states'
import ActionButton from '../components/core/ActionButton'
import Row from '../components/core/Row'
import ProgramForm from '../components/programs/ProgramForm'
import { modeName } from '../domain/labels'
import { useLastUsed, useSettings } from '../hooks/storeQueries'
import useGoBack from '../hooks/useGoBack'
import { colors, space } from '../style/tokens'

function ModeButtons({ value, onChange }) {
  return (
    <Row wrap>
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

export default function StartRun({ route }) {
  const { controllerId } = route.params
  const settings = useSettings(controllerId)
  const lastMode = useLastUsed(controllerId, lastUsed => lastUsed.lastMode ?? 'distillation')
  const [mode, setMode] = useState(lastMode)
  const goBack = useGoBack()

  // A rate typed in one unit must not be read in another, so a change of unit starts the form anew.
  return (
    <ProgramForm
      key={`${mode}/${settings.rateUnit}`}
      controllerId={controllerId}
      mode={mode}
      settings={settings}
      onStarted={goBack}
    >
      <ModeButtons value={mode} onChange={setMode} />
    </ProgramForm>
  )
}

const styles = StyleSheet.create({
  mode: { flexGrow: 1, paddingHorizontal: space.s },
  chosen: { backgroundColor: colors.accentWash, borderColor: colors.ember, borderBottomWidth: 4 },
})
