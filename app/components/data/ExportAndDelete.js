import DeleteOutlineIcon from '@mdi/svg/svg/delete-outline.svg'
import TrayArrowUpIcon from '@mdi/svg/svg/tray-arrow-up.svg'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { runTitle } from '../../domain/runLabels'
import useExportAndDelete, { writesDecimalComma } from '../../hooks/useExportAndDelete'
import ActionButton from '../core/ActionButton'
import ConfirmSheet from '../core/ConfirmSheet'
import Row from '../core/Row'

export default function ExportAndDelete({ controllerId, run }) {
  const { exporting, deleting } = useExportAndDelete(controllerId)
  const [runToDelete, setRunToDelete] = useState(null)

  return (
    <Row wrap>
      <ActionButton
        icon={TrayArrowUpIcon}
        label='Export CSV'
        kind='accent'
        disabled={exporting.isPending}
        onPress={() => exporting.mutate({ runId: run.id })}
        style={styles.button}
      />
      {writesDecimalComma() && (
        <ActionButton
          icon={TrayArrowUpIcon}
          label='Export with decimal points'
          disabled={exporting.isPending}
          onPress={() => exporting.mutate({ runId: run.id, decimalComma: false })}
          style={styles.button}
        />
      )}
      <ActionButton
        icon={DeleteOutlineIcon}
        label='Delete run'
        disabled={!run.endReason}
        onPress={() => setRunToDelete(run)}
        style={styles.button}
      />
      {runToDelete && (
        <ConfirmSheet
          title='Delete this run?'
          confirmLabel='Delete'
          onConfirm={() => deleting.mutate([runToDelete.id])}
          onClose={() => setRunToDelete(null)}
        >
          {runTitle(runToDelete)}. Its readings, events and jars will be deleted from this device for good.
        </ConfirmSheet>
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
})
