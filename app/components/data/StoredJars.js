import { useMutation } from '@tanstack/react-query'
import { memo, useState } from 'react'
import { View } from 'react-native'
import { FRACTION_NAMES } from '../../../protocol/wording/names'
import { useServices } from '../../context/ServicesContext'
import { formatCounted, jarFacts } from '../../domain/takeoff'
import { MAX_JAR_NOTE_LENGTH } from '../../store/runs/storing/result'
import ActionButton from '../core/ActionButton'
import ListRow from '../core/ListRow'
import Sheet from '../core/Sheet'
import TextField from '../core/TextField'

/** Closing it saves the note too, so that nothing typed is lost. After a save has failed it closes without. */
function JarSheet({ jar, saveNote, onClose }) {
  const [note, setNote] = useState(jar.note)
  const saving = useMutation({ mutationFn: saveNote, onSuccess: onClose, networkMode: 'always', gcTime: 0 })
  const save = () => (note === jar.note ? onClose() : saving.mutate(note))
  return (
    <Sheet title={`Jar ${jar.number}`} onClose={saving.isError ? onClose : save}>
      <View>
        {jarFacts(jar).map(([label, value]) => (
          <ListRow key={label} label={label} value={value} />
        ))}
      </View>
      <TextField
        label='Note'
        hint={`Up to ${MAX_JAR_NOTE_LENGTH} characters, kept on this device`}
        problem={saving.error && `The note was not saved. ${saving.error.message}`}
        placeholder='Smell, taste, strength'
        value={note}
        onChangeText={setNote}
        onSubmitEditing={save}
        maxLength={MAX_JAR_NOTE_LENGTH}
        returnKeyType='done'
      />
      <ActionButton kind='accent' label='Save note' busy={saving.isPending} onPress={save} />
    </Sheet>
  )
}

function describeContents({ fraction, abv, note }) {
  const contents =
    abv === null ? FRACTION_NAMES[fraction] : `${FRACTION_NAMES[fraction]}, about ${Math.round(abv)}% ABV`
  return note ? `${contents}\n“${note}”` : contents
}

/** A stored run's jars, each of which opens for its record and the user's note. */
export default memo(function StoredJars({ controllerId, runId, jars, estimated }) {
  const { archive } = useServices()
  const [openNumber, setOpenNumber] = useState(null)
  const opened = jars.find(({ number }) => number === openNumber)

  async function saveNote(text) {
    if (!(await archive.setJarNote(controllerId, runId, openNumber, text))) throw new Error('The run has been deleted.')
  }

  return (
    <View testID='jars'>
      {jars.map(jar => (
        <ListRow
          key={jar.number}
          label={`Jar ${jar.number}`}
          detail={describeContents(jar)}
          value={formatCounted(jar.ml, estimated)}
          onPress={() => setOpenNumber(jar.number)}
        />
      ))}
      {opened && <JarSheet jar={opened} saveNote={saveNote} onClose={() => setOpenNumber(null)} />}
    </View>
  )
})
