import { StyleSheet, View } from 'react-native'
import ActionButton from '../components/core/ActionButton'
import AppText from '../components/core/AppText'
import Card from '../components/core/Card'
import Note from '../components/core/Note'
import Page from '../components/core/Page'
import Spinner from '../components/core/Spinner'
import EventList from '../components/data/EventList'
import RunGraphs from '../components/data/graphs/RunGraphs'
import ExportAndDelete from '../components/data/ExportAndDelete'
import RunLimitNotice from '../components/data/RunLimitNotice'
import RunPicker from '../components/data/RunPicker'
import RunSummary from '../components/data/RunSummary'
import KeepScreenOnSwitch from '../components/screenOn/KeepScreenOnSwitch'
import { useEveryReading, useRunList } from '../hooks/runQueries'
import useScreenSize from '../hooks/useScreenSize'
import { space } from '../style/tokens'

/** On a computer the graphs take the wider column. On a phone, upright or on its side, they have all of its width. */
function RunData({ controllerId, run }) {
  const { isWide } = useScreenSize()
  const which = { controllerId, runId: run.id }
  return (
    <View style={[styles.stack, isWide && styles.beside]}>
      <View style={[styles.stack, isWide && styles.narrower]}>
        <RunSummary {...which} />
        {isWide && <EventList {...which} />}
      </View>
      <View style={[styles.stack, isWide && styles.wider]}>
        <RunGraphs {...which} />
        {!isWide && <EventList {...which} />}
        <ExportAndDelete controllerId={controllerId} run={run} />
      </View>
    </View>
  )
}

/** The chosen run is part of the address, so that a reload keeps it. */
export default function Data({ route, navigation }) {
  const { controllerId, run: chosenId } = route.params
  const { data: list, error, isPending, refetch } = useRunList(controllerId)
  useEveryReading(controllerId)
  const find = runId => list?.runs.find(({ id }) => id === runId)
  const shown = find(chosenId) ?? find(list?.presentId) ?? list?.runs[0]

  return (
    <Page wide>
      {isPending && <Spinner label='Reading the stored runs' />}
      {error && (
        <Note tone='caution' action={<ActionButton label='Try again' onPress={() => refetch()} />}>
          {error.message}
        </Note>
      )}
      <RunLimitNotice controllerId={controllerId} />
      {list?.runs.length === 0 && (
        <Card title='No runs stored'>
          <AppText>Start a run from the Dashboard. Its result, graphs and events will be kept here.</AppText>
        </Card>
      )}
      {shown && (
        <>
          <RunPicker runs={list.runs} chosen={shown} onChoose={run => navigation.setParams({ run })} />
          <RunData key={shown.id} controllerId={controllerId} run={shown} />
        </>
      )}
      <Card dense>
        <KeepScreenOnSwitch />
      </Card>
    </Page>
  )
}

const styles = StyleSheet.create({
  stack: { gap: space.m },
  beside: { flexDirection: 'row', alignItems: 'flex-start' },
  narrower: { flex: 1 },
  wider: { flex: 2 },
})
