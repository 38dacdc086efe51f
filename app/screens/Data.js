import { useState } from 'react'
import ActionButton from '../components/core/ActionButton'
import AppText from '../components/core/AppText'
import Card from '../components/core/Card'
import Columns from '../components/core/Columns'
import Note from '../components/core/Note'
import Page from '../components/core/Page'
import Spinner from '../components/core/Spinner'
import RunActions from '../components/data/RunActions'
import RunDetails from '../components/data/RunDetails'
import RunLimitNotice from '../components/data/RunLimitNotice'
import RunPicker from '../components/data/RunPicker'
import KeepScreenOnSwitch from '../components/screenOn/KeepScreenOnSwitch'
import { useRunList } from '../hooks/runQueries'

export default function Data({ route }) {
  const { controllerId } = route.params
  const { data: list, error, isPending, refetch } = useRunList(controllerId)
  const [chosenId, setChosenId] = useState(null)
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
          <AppText>Start a run from the Dashboard. Its graphs, events and energy will be kept here.</AppText>
        </Card>
      )}
      {shown && (
        <>
          <Columns
            first={<RunPicker runs={list.runs} chosen={shown} onChoose={setChosenId} />}
            second={<RunActions controllerId={controllerId} run={shown} />}
          />
          <RunDetails controllerId={controllerId} runId={shown.id} />
        </>
      )}
      <Card>
        <KeepScreenOnSwitch />
      </Card>
    </Page>
  )
}
