import { zodResolver } from '@hookform/resolvers/zod'
import PlayIcon from '@mdi/svg/svg/play.svg'
import { useEffect, useMemo } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { DEFAULT_PROGRAMS } from '../../../protocol/programs'
import { useServices } from '../../context/ServicesContext'
import { newId } from '../../device/ids'
import { programForm, programTexts } from '../../domain/programForm'
import useCommand from '../../hooks/useCommand'
import useGoBack from '../../hooks/useGoBack'
import { DoneButton } from '../dashboard/RunButtons'
import Form from '../forms/Form'
import ProgramFields from './ProgramFields'

/** Opens with what was last typed, else the last program run, else the default. `children` go above the fields. */
export default function StartForm({ controllerId, mode, setup, canRun, children }) {
  const { stores, drafts } = useServices()
  const goBack = useGoBack()
  const { rateUnit } = setup.settings
  const draftKey = `${controllerId}/${mode}/${rateUnit}`
  const lastRun = stores.lastUsed.get(controllerId)?.[mode] ?? DEFAULT_PROGRAMS[mode]
  const schema = useMemo(() => programForm(mode, setup), [mode, setup])
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(schema),
    defaultValues: drafts.get(draftKey) ?? programTexts(mode, lastRun, rateUnit),
  })
  const { control, subscribe } = form
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => drafts.set(draftKey, values) }),
    [subscribe, drafts, draftKey],
  )

  const typedProgram = schema.safeParse(useWatch({ control })).data
  const { send, pending, reason } = useCommand(controllerId, 'start_run', { mode, program: typedProgram })
  async function start(program) {
    const { status } = await send({ runId: newId(), program })
    if (status !== 'acked') return
    drafts.delete(draftKey)
    goBack()
  }

  return (
    <Form
      form={form}
      onSubmit={start}
      button={{ label: 'Start', icon: PlayIcon }}
      busy={pending !== null}
      reason={reason}
      notes={<DoneButton controllerId={controllerId} />}
    >
      {children}
      {canRun && <ProgramFields mode={mode} setup={setup} />}
    </Form>
  )
}
