import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import { useCurrentRun, useRunGraph } from '../../hooks/runQueries'
import { usePrefs } from '../../hooks/storeQueries'
import { colors, space } from '../../style/tokens'
import AppText from '../core/AppText'
import Card from '../core/Card'
import RadioGroup from '../core/RadioGroup'
import Plots from './Plots'

const WINDOWS = [
  { value: '15m', label: '15 min' },
  { value: '1h', label: '1 h' },
  { value: 'all', label: 'Whole run' },
]

export default function RunGraphs({ run }) {
  const { prefs } = useServices()
  const { graphWindow } = usePrefs()
  const [width, setWidth] = useState(0)
  const measure = event => setWidth(Math.floor(event.nativeEvent.layout.width))
  const graph = useRunGraph(run, graphWindow)
  return (
    <Card title='Graphs'>
      <RadioGroup
        unlabelled
        label='Time window'
        options={WINDOWS}
        value={graphWindow}
        onChange={value => prefs.set({ graphWindow: value })}
      />
      <View testID='graphs' style={[styles.plots, !(graph && width) && styles.waiting]} onLayout={measure}>
        {graph && width > 0 && <Plots graph={graph} width={width} />}
      </View>
    </Card>
  )
}

export function LiveGraph({ controllerId }) {
  const run = useCurrentRun(controllerId)
  if (run) return <RunGraphs run={run} />
  return (
    <Card title='Graphs'>
      <AppText color={colors.quiet}>
        Temperatures and power are drawn here during a run. Past runs are under Data.
      </AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  plots: { gap: space.s, overflow: 'hidden' },
  // About the room that the plots will take, so that what is below them doesn't jump.
  waiting: { minHeight: 460 },
})
