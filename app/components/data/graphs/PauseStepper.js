import { memo, useSyncExternalStore } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatSpan } from '../../../../protocol/wording/format'
import { momentIn } from '../../../domain/runLabels'
import { colors, radii, space } from '../../../style/tokens'
import AppText from '../../core/AppText'
import Stepper from './Stepper'

// A finger that lands within this share of the window from a pause means that pause.
const REACH = 1 / 40

function describePause(run, pauses, index) {
  const { fromS, toS, cause } = pauses[index]
  const length = toS === Infinity ? '' : ` for ${formatSpan(toS - fromS)}`
  return [`Pause ${index + 1} of ${pauses.length}`, `At ${momentIn(run, fromS)}${length}`, cause]
}

/** The pause at or near a time as `index`, or −1, and the one that each button leads to. */
function placeAmong(pauses, atS, reachS) {
  if (atS === null) return { index: -1, before: pauses.length - 1, after: 0 }
  const distances = pauses.map(({ fromS, toS }) => Math.max(0, fromS - atS, atS - toS))
  const nearest = Math.min(...distances)
  // Of those that overlap, the last to begin.
  const index = nearest <= reachS ? distances.lastIndexOf(nearest) : -1
  const before = pauses.findLastIndex(({ fromS }) => fromS < (pauses[index]?.fromS ?? atS))
  return { index, before, after: Math.max(index, before) + 1 }
}

const Pause = memo(function Pause({ run, pauses, index, before, after, onShow }) {
  const button = (label, to) => ({ label, disabled: !pauses[to], onPress: () => onShow(pauses[to].fromS) })
  const count = pauses.length === 1 ? '1 pause' : `${pauses.length} pauses`
  const [title, ...notes] =
    index === -1 ? [`${count} in the take-off`, 'Shaded in the graphs'] : describePause(run, pauses, index)
  return (
    <Stepper back={button('Previous pause', before)} forward={button('Next pause', after)}>
      <View testID='takeoff-pause' aria-live='polite' style={[styles.pause, index !== -1 && styles.chosen]}>
        <AppText kind='label' style={styles.text}>
          {title}
        </AppText>
        <AppText kind='caption' style={styles.text}>
          {notes.join('\n')}
        </AppText>
      </View>
    </Stepper>
  )
})

/** Says when and why the take-off paused at the cursor, and goes from one pause to the next. */
export default function PauseStepper({ run, graph, pauses, cursor, onShow }) {
  const atS = useSyncExternalStore(cursor.subscribe, cursor.atS)
  const place = placeAmong(pauses, atS, (graph.toS - graph.fromS) * REACH)
  return <Pause run={run} pauses={pauses} {...place} onShow={onShow} />
}

const styles = StyleSheet.create({
  pause: { minHeight: 54, justifyContent: 'center', borderRadius: radii.button, padding: space.xs },
  chosen: { backgroundColor: colors.cautionWash },
  text: { textAlign: 'center' },
})
