import { useState } from 'react'
import { useServices } from '../../context/ServicesContext'
import { useCurrentRun } from '../../hooks/runQueries'
import { MAX_JAR_NOTE_LENGTH } from '../../store/runs/storing/result'
import TextField from '../core/TextField'

const NOT_STORED = 'This run is not stored on this device, so the note is not kept.'

/** Saved as it is typed, since a sheet can end under the user's hands. */
export default function JarNote({ controllerId, number }) {
  const { archive } = useServices()
  const run = useCurrentRun(controllerId)
  const [typed, setTyped] = useState(null)
  const [problem, setProblem] = useState(undefined)

  function save(text) {
    setTyped(text)
    archive.setJarNote(controllerId, run.id, number, text).then(
      isStored => setProblem(isStored ? undefined : NOT_STORED),
      error => setProblem(error.message),
    )
  }

  return (
    <TextField
      label='Note'
      hint='Such as its smell. It stays on this device.'
      maxLength={MAX_JAR_NOTE_LENGTH}
      returnKeyType='done'
      value={typed ?? run?.jarNotes[number] ?? ''}
      problem={problem}
      disabled={!run}
      onChangeText={save}
    />
  )
}
