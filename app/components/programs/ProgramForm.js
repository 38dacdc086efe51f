import { zodResolver } from '@hookform/resolvers/zod'
import PlayIcon from '@mdi/svg/svg/play.svg'
import { useEffect } from 'react'
import { useForm } from 'react-hook-form'
import { DEFAULT_PROGRAMS } from '../../../protocol/programs'
import { useServices } from '../../context/ServicesContext'
import { newId } from '../../device/ids'
import { programForm, programTexts } from '../../domain/forms'
import useCommand from '../../hooks/useCommand'
import ActionButton from '../core/ActionButton'
import Hint from '../core/Hint'
import Page from '../core/Page'
import { DoneButton } from '../dashboard/RunButtons'
import { LazyRunLimitNotice } from '../data/lazy'
import MashingFields from './MashingFields'
import { DistillationFields, RectificationFields } from './StillFields'

const FIELDS = { distillation: DistillationFields, rectification: RectificationFields, mashing: MashingFields }

/** Opens with what was last typed, else the last program run, else the default. `children` go above the fields. */
export default function ProgramForm({ controllerId, mode, settings, onStarted, children }) {
  const { stores, drafts } = useServices()
  const draftKey = `${controllerId}/${mode}/${settings.rateUnit}`
  const lastRun = stores.lastUsed.get(controllerId)?.[mode] ?? DEFAULT_PROGRAMS[mode]
  const { control, handleSubmit, subscribe } = useForm({
    mode: 'onChange',
    resolver: zodResolver(programForm(mode, settings)),
    defaultValues: drafts.get(draftKey) ?? programTexts(lastRun, settings.rateUnit),
  })
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => drafts.set(draftKey, values) }),
    [subscribe, drafts, draftKey],
  )

  const { send, pending, reason } = useCommand(controllerId, 'start_run')
  const start = handleSubmit(async program => {
    const { status } = await send({ runId: newId(), mode, program })
    if (status !== 'acked') return
    drafts.delete(draftKey)
    onStarted()
  })

  const Fields = FIELDS[mode]
  return (
    <Page
      bottom={
        <>
          <Hint>{!pending && reason}</Hint>
          <DoneButton controllerId={controllerId} />
          <ActionButton
            kind='accent'
            icon={PlayIcon}
            label='Start'
            busy={pending !== null}
            disabled={reason !== null}
            onPress={() => start()}
          />
        </>
      }
    >
      {children}
      <LazyRunLimitNotice controllerId={controllerId} />
      <Fields control={control} settings={settings} />
    </Page>
  )
}
