import { memo, useCallback, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { SENSORS } from '../../../../protocol/equipment'
import { useServices } from '../../../context/ServicesContext'
import { isFitted } from '../../../domain/still'
import { timelineOf } from '../../../domain/timeline'
import { useEveryReading, useRun, useRunEvents, useRunGraph, useRunList } from '../../../hooks/runQueries'
import { usePrefs, useSettings, useSnapshot } from '../../../hooks/storeQueries'
import { graphRevision, WINDOW_S } from '../../../store/runs/reading/graph'
import { colors, space } from '../../../style/tokens'
import AppText from '../../core/AppText'
import Card from '../../core/Card'
import { createCursor } from './cursor'
import GraphReadout from './GraphReadout'
import PauseStepper from './PauseStepper'
import Plots from './Plots'
import { drawableKeys } from './series'
import WindowControls from './WindowControls'

/** The `endS` of the graph's window, which is null while it follows the run's end, and the ways to change it. */
function useWindow(window, minutes, cursor) {
  const { prefs } = useServices()
  const [endS, setEndS] = useState(null)
  const onMove = useCallback(toS => setEndS(toS >= 60 * minutes ? null : toS), [minutes])

  const onChoose = useCallback(
    chosen => {
      prefs.set({ graphWindow: chosen })
      const middleS = cursor.pinnedS() ?? (endS === null ? Infinity : endS - WINDOW_S[window] / 2)
      onMove(middleS + WINDOW_S[chosen] / 2)
    },
    [prefs, cursor, endS, window, onMove],
  )

  const onShow = useCallback(
    atS => {
      cursor.pin(atS)
      onMove(atS + WINDOW_S[window] / 2)
    },
    [cursor, window, onMove],
  )
  return { endS, onMove, onChoose, onShow }
}

/** The probes that the controller says it lacks. That says nothing of a run that has ended. */
const useAbsentProbes = ({ controllerId, endReason }) =>
  useSnapshot(controllerId, ({ status }) => SENSORS.filter(sensor => !endReason && !isFitted(status, sensor)))

function Graphs({ run, revision, window }) {
  const [cursor] = useState(createCursor)
  const { endS, onMove, onChoose, onShow } = useWindow(window, run.minutes, cursor)
  const graph = useRunGraph(run, { window, endS, revision })
  // In a longer window a batch of readings is a few pixels, and the legend's figures come from the status.
  useEveryReading(run.controllerId, Math.min(60 * run.minutes, WINDOW_S[window]) <= WINDOW_S['15m'])
  const events = useRunEvents(run)
  const timeline = useMemo(() => timelineOf(events ?? [], run.bodyDeltaC), [events, run.bodyDeltaC])
  const { rateUnit } = useSettings(run.controllerId)
  const absent = useAbsentProbes(run)

  const [hidden, setHidden] = useState([])
  const onToggle = useCallback(
    key => setHidden(keys => (keys.includes(key) ? keys.filter(other => other !== key) : [...keys, key])),
    [],
  )
  const [width, setWidth] = useState(0)
  const measure = event => setWidth(Math.floor(event.nativeEvent.layout.width))

  const isReady = graph && events && width > 0
  const keys = isReady
    ? drawableKeys(graph, { mode: run.mode, hasReference: timeline.references.length > 0, absent })
    : []
  const shared = { graph, timeline, cursor, rateUnit, width }
  return (
    <Card dense role='group' aria-label='Graphs' style={styles.card}>
      <WindowControls window={window} endS={endS} minutes={run.minutes} onChoose={onChoose} onMove={onMove} />
      <View testID='graphs' style={[styles.plots, !isReady && styles.waiting]} onLayout={measure}>
        {isReady && keys.length === 0 && (
          <AppText color={colors.quiet}>No readings were recorded in this time.</AppText>
        )}
        {keys.length > 0 && (
          <>
            <GraphReadout {...shared} run={run} keys={keys} hidden={hidden} onToggle={onToggle} />
            <Plots {...shared} shown={keys.filter(key => !hidden.includes(key)).join()} />
          </>
        )}
      </View>
      {isReady && timeline.pauses.length > 0 && (
        <PauseStepper run={run} graph={graph} pauses={timeline.pauses} cursor={cursor} onShow={onShow} />
      )}
    </Card>
  )
}

/** What the graphs need of a run, which most statuses leave as it is. */
function outlineOf({ id, controllerId, mode, startedAt, resumes, endReason, eventCount, elapsedS, program }) {
  const minutes = Math.ceil(elapsedS / 60)
  return { id, controllerId, mode, startedAt, resumes, endReason, eventCount, minutes, bodyDeltaC: program?.bodyDeltaC }
}

const RunGraphs = memo(function RunGraphs({ controllerId, runId }) {
  const { graphWindow } = usePrefs()
  const shown = useRun(controllerId, runId, run => ({ run: outlineOf(run), revision: graphRevision(run, graphWindow) }))
  return shown && <Graphs {...shown} window={graphWindow} />
})

export default RunGraphs

/** The graphs of the run in the controller's present status. */
export function LiveGraph({ controllerId }) {
  const runId = useRunList(controllerId).data?.presentId
  if (runId) return <RunGraphs key={runId} controllerId={controllerId} runId={runId} />
  return (
    <Card title='Graphs'>
      <AppText color={colors.quiet}>
        Temperatures, power and take-off are drawn here during a run. Past runs are under Data.
      </AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.m },
  plots: { overflow: 'hidden' },
  // About the room that the plots will take, so that what is below them doesn't jump.
  waiting: { minHeight: 540 },
})
