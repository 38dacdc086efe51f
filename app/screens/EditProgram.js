import { useCallback, useEffect, useMemo, useState } from 'react'
import { isOffered } from '../../protocol/commands'
import { isProgramRunning } from '../../protocol/refusals'
import Note from '../components/core/Note'
import Page from '../components/core/Page'
import Form from '../components/forms/Form'
import LeaveGuard from '../components/forms/LeaveGuard'
import ProgramFields from '../components/programs/ProgramFields'
import { useServices } from '../context/ServicesContext'
import { whyUnreachable } from '../domain/availability'
import { modeName } from '../domain/labels'
import { progressOf, runningTexts, withPastRestored } from '../domain/programEdit'
import { programForm, programSetupOf } from '../domain/programForm'
import { programOf } from '../domain/stages'
import { useSnapshot } from '../hooks/storeQueries'
import useCommand from '../hooks/useCommand'
import useLiveForm from '../hooks/useLiveForm'

function editableRun({ status }) {
  const program = status && isOffered('set_program', status) && isProgramRunning(status) && programOf(status)
  return program ? { runId: status.run.id, mode: status.mode, program, progress: progressOf(status, program) } : null
}

function EditForm({ controllerId, setup, run: { runId, mode, program, progress } }) {
  const schema = useMemo(() => programForm(mode, setup), [mode, setup])
  const current = useMemo(() => runningTexts(mode, program, setup), [mode, program, setup])
  const { past, pausesDone } = progress
  const constrain = useCallback(
    texts => withPastRestored(texts, current, { past, pausesDone }),
    [current, past, pausesDone],
  )
  const { form, texts, save, guard } = useLiveForm({ schema, current, constrain })
  const typedProgram = schema.safeParse(texts).data
  const { send, pending, reason } = useCommand(controllerId, 'set_program', { runId, program: typedProgram })

  return (
    <Form
      form={form}
      onSubmit={edited => save(() => send({ program: edited }))}
      button={{ label: 'Save' }}
      busy={pending !== null}
      reason={reason}
    >
      <Note title={`${modeName(mode)} goes on while you edit`}>
        {progress.summary ?? 'All of its program can still change.'}
      </Note>
      <ProgramFields mode={mode} setup={setup} progress={progress} />
      <LeaveGuard {...guard} />
    </Form>
  )
}

/** Edits the run that it was opened on, and closes when that program is over. */
export default function EditProgram({ navigation, route }) {
  const { controllerId } = route.params
  const { notices } = useServices()
  const setup = useSnapshot(controllerId, programSetupOf)
  const run = useSnapshot(controllerId, editableRun)
  const unreachable = useSnapshot(controllerId, whyUnreachable)
  const [openedOn, setOpenedOn] = useState(undefined)
  if (run && openedOn === undefined) setOpenedOn(run.runId)
  const isOver = openedOn !== undefined && run?.runId !== openedOn

  useEffect(() => {
    if (!isOver) return
    notices.toast('The program is over, so it can no longer be edited.')
    navigation.goBack()
  }, [isOver, navigation, notices])

  if (run && !isOver)
    return <EditForm key={setup.settings.rateUnit} controllerId={controllerId} setup={setup} run={run} />
  return (
    <Page>
      <Note title='There is no program to edit'>{unreachable ?? 'Go back to the Dashboard to start one.'}</Note>
    </Page>
  )
}
