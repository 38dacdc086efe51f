import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect } from 'react'
import { useForm } from 'react-hook-form'
import { DEFAULT_PROGRAMS } from '../../../protocol/programs'
import { useServices } from '../../context/ServicesContext'
import { newId } from '../../device/ids'
import { whyCannotStart } from '../../domain/availability'
import { programForm, programTexts } from '../../domain/forms'
import useCommand from '../../hooks/useCommand'
import useLive from '../../hooks/useLive'
import ActionButton from '../core/ActionButton'
import Hint from '../core/Hint'
import Page from '../core/Page'
import DoneButton from '../dashboard/DoneButton'
import RunLimitNotice from '../data/RunLimitNotice'
import DistillationFields from './DistillationFields'
import PauseEditor from './PauseEditor'
import RectificationFields from './RectificationFields'

const FIELDS = { distillation: DistillationFields, rectification: RectificationFields, mashing: PauseEditor }

/** Opens with what was last typed, else the last program run, else the default. `children` go above the fields. */
export default function ProgramForm({ controllerId, mode, settings, onStarted, children }) {
  const { stores, drafts } = useServices()
  const draftKey = `${controllerId}/${mode}/${settings.rateUnit}`
  const lastRun = stores.habits.get(controllerId)?.[mode] ?? DEFAULT_PROGRAMS[mode]
  const { control, handleSubmit, subscribe } = useForm({
    mode: 'onChange',
    resolver: zodResolver(programForm(mode, settings)),
    defaultValues: drafts.get(draftKey) ?? programTexts(lastRun, settings.rateUnit),
  })
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => drafts.set(draftKey, values) }),
    [subscribe, drafts, draftKey],
  )

  const reason = useLive(controllerId, whyCannotStart)
  const { asked, send } = useCommand(controllerId, 'start_run')
  const start = handleSubmit(async program => {
    const { status } = await send('start_run', { runId: newId(), mode, program })
    if (status !== 'acked') return
    drafts.delete(draftKey)
    onStarted()
  })

  const Fields = FIELDS[mode]
  return (
    <Page
      bottom={
        <>
          <Hint>{!asked && reason}</Hint>
          <DoneButton controllerId={controllerId} />
          <ActionButton
            kind='accent'
            icon='play'
            label='Start'
            busy={asked !== null}
            disabled={reason !== null}
            onPress={() => start()}
          />
        </>
      }
    >
      {children}
      <RunLimitNotice controllerId={controllerId} />
      <Fields control={control} settings={settings} />
    </Page>
  )
}
