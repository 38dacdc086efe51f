import DeleteOutlineIcon from '@mdi/svg/svg/delete-outline.svg'
import TrayArrowUpIcon from '@mdi/svg/svg/tray-arrow-up.svg'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import shareCsv from '../../device/share'
import { runTitle } from '../../domain/runLabels'
import { toCsv } from '../../store/runs/reading/csv'
import ActionButton from '../core/ActionButton'
import ConfirmSheet from '../core/ConfirmSheet'
import Row from '../core/Row'

export async function exportRun(archive, controllerId, runId) {
  await archive.flush()
  const whole = await archive.readWholeRun(controllerId, runId)
  if (!whole) throw new Error('It has been deleted.')
  const { name, text } = toCsv(whole)
  await shareCsv(name, text)
}

/** Export and delete. `which` tells these buttons from another pair on the same screen. */
export default function RunActions({ controllerId, run, which }) {
  const { archive, notices } = useServices()
  const [runToDelete, setRunToDelete] = useState(null)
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
        icon={TrayArrowUpIcon}
        label={which ? `Export ${which}` : 'Export CSV'}
        kind={which ? 'plain' : 'accent'}
        disabled={exporting.isPending}
        onPress={() => exporting.mutate()}
        style={styles.button}
      />
      <ActionButton
        icon={DeleteOutlineIcon}
        label={`Delete ${which ?? 'run'}`}
        disabled={!run.endReason}
        onPress={() => setRunToDelete(run)}
        style={styles.button}
      />
      {runToDelete && (
        <ConfirmSheet
          title='Delete this run?'
          confirmLabel='Delete'
          onConfirm={() => deleting.mutate(runToDelete.id)}
          onClose={() => setRunToDelete(null)}
        >
          {runTitle(runToDelete)}. Its readings and events will be deleted from this device for good.
        </ConfirmSheet>
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
})
