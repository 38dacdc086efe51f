import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import ActionButton from '../core/ActionButton'
import ConfirmSheet from '../core/ConfirmSheet'
import Row from '../core/Row'
import exportRun from './exportRun'
import { titleOf } from './runWords'

/** Export and delete. `which` tells these buttons from another pair on the same screen. */
export default function RunActions({ controllerId, run, which }) {
  const { archive, notices } = useServices()
  const [doomed, setDoomed] = useState(null)
  const action = (done, mutationFn) => ({
    mutationFn,
    onError: error => notices.toast(`The run could not be ${done}. ${error.message}`),
    networkMode: 'always',
    gcTime: 0,
  })
  const exporting = useMutation(action('exported', () => exportRun(archive, controllerId, run.id)))
  const deleting = useMutation(action('deleted', runId => archive.deleteRun(controllerId, runId)))

  return (
    <Row wrap>
      <ActionButton
        icon='tray-arrow-up'
        label={which ? `Export ${which}` : 'Export CSV'}
        kind={which ? 'plain' : 'accent'}
        disabled={exporting.isPending}
        onPress={() => exporting.mutate()}
        style={styles.button}
      />
      <ActionButton
        icon='delete-outline'
        label={`Delete ${which ?? 'run'}`}
        disabled={!run.endReason}
        onPress={() => setDoomed(run)}
        style={styles.button}
      />
      {doomed && (
        <ConfirmSheet
          title='Delete this run?'
          confirmLabel='Delete'
          onConfirm={() => deleting.mutate(doomed.id)}
          onClose={() => setDoomed(null)}
        >
          {titleOf(doomed)}. Its readings and events will be deleted from this device for good.
        </ConfirmSheet>
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
})
