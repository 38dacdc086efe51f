import CloseIcon from '@mdi/svg/svg/close.svg'
import { createContext, memo, use, useCallback, useSyncExternalStore } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatDuration } from '../../../../protocol/wording/format'
import { capitalised } from '../../../../protocol/wording/names'
import { clockTime } from '../../../domain/runLabels'
import { spanAt } from '../../../domain/timeline'
import { useSnapshot } from '../../../hooks/storeQueries'
import { timeOf } from '../../../store/runs/storing/header'
import { colors, space, TOUCH_SIZE } from '../../../style/tokens'
import ActionButton from '../../core/ActionButton'
import AppText from '../../core/AppText'
import Row from '../../core/Row'
import Toggleable from '../../core/Toggleable'
import { valuesAt, withDrift } from './cursor'
import { SERIES, wordValue } from './series'
import Swatch from './Swatch'

const ONE_ROW_FROM = 600

// A move of the cursor reaches the figures through this, past the buttons that hold them.
const FiguresContext = createContext(null)

const Figure = memo(function Figure({ figure, unit, isQuiet }) {
  return (
    <AppText kind='strong' color={isQuiet ? colors.quiet : colors.ink}>
      {figure}
      <AppText kind='caption' style={styles.unit}>
        {unit}
      </AppText>
    </AppText>
  )
})

function SeriesFigure({ seriesKey, isHidden }) {
  const { values, isOld, rateUnit } = use(FiguresContext)
  const [figure, unit] = wordValue(seriesKey, values[seriesKey], rateUnit)
  return <Figure figure={figure} unit={unit} isQuiet={isHidden || isOld} />
}

const Entry = memo(function Entry({ seriesKey, isHidden, share, onToggle }) {
  const { name, look } = SERIES[seriesKey]
  return (
    <Toggleable
      repeatable
      role='checkbox'
      testID={`legend-${seriesKey}`}
      checked={!isHidden}
      onPress={() => onToggle(seriesKey)}
      style={[styles.entry, styles[share]]}
    >
      <Row style={styles.name}>
        <AppText kind='caption' color={colors.quiet} style={isHidden && styles.struck}>
          {name}
        </AppText>
        {!isHidden && <Swatch look={look} width={21} />}
      </Row>
      <SeriesFigure seriesKey={seriesKey} isHidden={isHidden} />
    </Toggleable>
  )
})

function Moment() {
  const { heading, note } = use(FiguresContext)
  return (
    <>
      <AppText kind='strong'>{heading}</AppText>
      <AppText kind='caption'>{note || ' '}</AppText>
    </>
  )
}

function ClearButton({ cursor, graph, timeline }) {
  const isPinned = useSyncExternalStore(cursor.subscribe, () => valuesAt(graph, timeline, cursor.pinnedS()) !== null)
  if (!isPinned) return null
  return (
    <ActionButton kind='bare' iconOnly icon={CloseIcon} label='Clear the cursor' onPress={() => cursor.pin(null)} />
  )
}

/** A long window is not read again for each status, so a run that is going on takes its figures from the status. */
function presentValues({ status, temperatures, live }, runId) {
  if (!status?.run || (status.run.id ?? runId) !== runId) return null
  return { ...temperatures, powerPct: status.powerPct, rateMlH: status.flowMlH ?? status.rateMlH, live }
}

function describeMoment(run, timeline, atS) {
  const stage = spanAt(timeline.stages, atS)?.state
  return {
    heading: [clockTime(timeOf(run, atS)), `+${formatDuration(atS)}`].filter(Boolean).join(' · '),
    note: [stage && capitalised(stage), spanAt(timeline.pauses, atS) && 'take-off paused'].filter(Boolean).join(', '),
  }
}

function figuresShown({ run, graph, timeline, cursorS, present }) {
  const pointedAt = valuesAt(graph, timeline, cursorS)
  if (pointedAt) return { values: pointedAt, ...describeMoment(run, timeline, pointedAt.atS) }
  const note = 'Tap a graph for values, a name to hide it'
  if (present) {
    const values = withDrift(present, Number.MAX_VALUE, timeline)
    return { values, isOld: !present.live, heading: present.live ? 'Now' : 'When last heard', note }
  }
  const last = graph.samples.at(-1)
  const { heading } = describeMoment(run, timeline, last.atS)
  return { values: withDrift(last, last.atS, timeline), heading, note }
}

function FiguresProvider({ run, graph, timeline, cursor, rateUnit, children }) {
  const cursorS = useSyncExternalStore(cursor.subscribe, cursor.atS)
  const select = useCallback(
    snapshot => (run.endReason ? null : presentValues(snapshot, run.id)),
    [run.endReason, run.id],
  )
  const present = useSnapshot(run.controllerId, select)
  const figures = { ...figuresShown({ run, graph, timeline, cursorS, present }), rateUnit }
  return <FiguresContext value={figures}>{children}</FiguresContext>
}

/** The legend, which hides and shows the lines. Its figures are those at the cursor, or else the latest. */
export default function GraphReadout({ keys, hidden, onToggle, width, ...source }) {
  const share = width >= ONE_ROW_FROM ? 'eighth' : 'quarter'
  return (
    <FiguresProvider {...source}>
      <View testID='graph-readout' role='group' aria-label='Values'>
        <Row style={styles.head}>
          <View style={styles.moment}>
            <Moment />
          </View>
          <ClearButton {...source} />
        </Row>
        <View style={styles.entries}>
          {keys.map(key => (
            <Entry key={key} seriesKey={key} isHidden={hidden.includes(key)} share={share} onToggle={onToggle} />
          ))}
        </View>
      </View>
    </FiguresProvider>
  )
}

const styles = StyleSheet.create({
  head: { minHeight: TOUCH_SIZE },
  moment: { flex: 1 },
  entries: { flexDirection: 'row', flexWrap: 'wrap' },
  entry: { minHeight: TOUCH_SIZE, paddingTop: 2 },
  quarter: { minWidth: '25%' },
  eighth: { minWidth: '12.5%' },
  name: { gap: 2 },
  unit: { color: colors.quiet },
  struck: { textDecorationLine: 'line-through', paddingRight: space.xs },
})
