import DeleteOutlineIcon from '@mdi/svg/svg/delete-outline.svg'
import TrayArrowUpIcon from '@mdi/svg/svg/tray-arrow-up.svg'
import { useQuery } from '@tanstack/react-query'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import { modeName } from '../../domain/labels'
import { runOutcome, runStartTime, runTitle } from '../../domain/runLabels'
import useExportAndDelete from '../../hooks/useExportAndDelete'
import { MOST_RUNS } from '../../store/runs/storing/runList'
import { colors, space } from '../../style/tokens'
import ActionButton from '../core/ActionButton'
import AppText from '../core/AppText'
import Row from '../core/Row'
import Sheet from '../core/Sheet'

const counted = ({ length }, kind = '') => `${length} ${kind}${length === 1 ? 'run' : 'runs'}`

/** Names the `runs` that would go, offers each for export, and takes the answer. */
export default function RunLimitSheet({ controllerId, runs, onPutOff, onClose }) {
  const { archive } = useServices()
  const { exporting, deleting } = useExportAndDelete(controllerId)
  const { data: emptyIds = [], isPending } = useQuery({
    queryKey: ['empty runs', controllerId],
    queryFn: () => archive.listEmptyRuns(controllerId),
    gcTime: 0,
  })
  // Its buttons must not move once they are drawn.
  if (isPending) return null

  const deleteRuns = ids => deleting.mutate(ids, { onSuccess: onClose })
  const putOff = () => {
    onClose()
    onPutOff()
  }

  return (
    <Sheet title={runs.length === 1 ? 'Delete the oldest run?' : 'Delete the oldest runs?'} onClose={onClose}>
      <AppText>
        Deleting is for good, so export what you want to keep. Meanwhile new runs are recorded, up to {MOST_RUNS} in
        all.
      </AppText>
      <ScrollView nestedScrollEnabled style={styles.list}>
        {runs.map(run => (
          <Row key={run.id} testID='old-run' style={styles.run}>
            <View style={styles.words}>
              <AppText kind='strong'>{modeName(run.mode)}</AppText>
              <AppText kind='note'>
                {runStartTime(run)} · {runOutcome(run)}
              </AppText>
            </View>
            <ActionButton
              icon={TrayArrowUpIcon}
              label='Export'
              ariaLabel={`Export ${runTitle(run)}`}
              disabled={exporting.isPending}
              onPress={() => exporting.mutate({ runId: run.id })}
            />
          </Row>
        ))}
      </ScrollView>
      <ActionButton
        kind='accent'
        icon={DeleteOutlineIcon}
        label={`Delete ${counted(runs)}`}
        disabled={deleting.isPending || exporting.isPending}
        onPress={() => deleteRuns(runs.map(({ id }) => id))}
      />
      {emptyIds.length > 0 && (
        <ActionButton
          label={`Delete ${counted(emptyIds, 'empty ')} instead`}
          disabled={deleting.isPending}
          onPress={() => deleteRuns(emptyIds)}
        />
      )}
      <ActionButton label='Not now' onPress={putOff} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  // Three and a half rows, which shows that it scrolls and leaves the answers in view.
  list: { maxHeight: 200 },
  run: { paddingVertical: space.xs, borderTopWidth: 1, borderColor: colors.rule },
  words: { flex: 1, gap: 2 },
})
