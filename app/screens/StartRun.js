import { useState } from 'react'
import ModeButtons from '../components/programs/ModeButtons'
import ProgramForm from '../components/programs/ProgramForm'
import useController from '../hooks/useController'
import useFed from '../hooks/useFed'
import useLeave from '../hooks/useLeave'

export default function StartRun({ route }) {
  const { controllerId } = route.params
  const { settings } = useController(controllerId)
  const [mode, setMode] = useState(useFed(['habits', controllerId], habits => habits.lastMode ?? 'distillation'))
  const leave = useLeave()

  // A rate typed in one unit must not be read in another, so a change of unit starts the form anew.
  return (
    <ProgramForm
      key={`${mode}/${settings.rateUnit}`}
      controllerId={controllerId}
      mode={mode}
      settings={settings}
      onStarted={leave}
    >
      <ModeButtons value={mode} onChange={setMode} />
    </ProgramForm>
  )
}
