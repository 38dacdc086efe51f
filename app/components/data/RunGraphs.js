import { StyleSheet, View } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import useRunPart from '../../hooks/runs/useRunPart'
import usePrefs from '../../hooks/usePrefs'
import useWidth from '../../hooks/useWidth'
import { graphEdition } from '../../store/runs/views'
import { space } from '../../style/tokens'
import Card from '../core/Card'
import Choice from '../core/Choice'
import Plots from './Plots'

const WINDOWS = [
  { value: '15m', label: '15 min' },
  { value: '1h', label: '1 h' },
  { value: 'all', label: 'Whole run' },
]

export default function RunGraphs({ run }) {
  const { prefs } = useServices()
  const { graphWindow } = usePrefs()
  const [width, measuring] = useWidth()
  const graph = useRunPart('readGraph', run, graphEdition(run, graphWindow), graphWindow)
  return (
    <Card title='Graphs'>
      <Choice
        unlabelled
        label='Time window'
        options={WINDOWS}
        value={graphWindow}
        onChange={value => prefs.set({ graphWindow: value })}
      />
      <View testID='graphs' style={[styles.plots, !(graph && width) && styles.waiting]} {...measuring}>
        {graph && width > 0 && <Plots graph={graph} width={width} />}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  plots: { gap: space.s, overflow: 'hidden' },
  // About the room that the plots will take, so that what is below them doesn't jump.
  waiting: { minHeight: 460 },
})
