import { zodResolver } from '@hookform/resolvers/zod'
import isEqual from 'fast-deep-equal'
import { useMemo, useRef } from 'react'
import { useForm } from 'react-hook-form'
import ActionButton from '../components/core/ActionButton'
import Hint from '../components/core/Hint'
import Page from '../components/core/Page'
import LeaveGuard from '../components/forms/LeaveGuard'
import SettingsFields from '../components/settings/SettingsFields'
import { whyUnreachable } from '../domain/availability'
import { settingsForm, settingsTexts } from '../domain/forms'
import useCommand from '../hooks/useCommand'
import useController from '../hooks/useController'
import useLeave from '../hooks/useLeave'
import useLive from '../hooks/useLive'

export default function Settings({ route }) {
  const { controllerId } = route.params
  const { settings } = useController(controllerId)
  const reason = useLive(controllerId, whyUnreachable)
  const { asked, send } = useCommand(controllerId, 'set_settings')
  const leave = useLeave()
  const saved = useRef(false)

  // Fields that the user has not edited follow changes made on another device.
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    resolver: zodResolver(settingsForm),
    values: useMemo(() => settingsTexts(settings), [settings]),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  })

  async function save(edited) {
    const next = { ...settings, ...edited }
    saved.current = isEqual(next, settings) || (await send('set_settings', next)).status === 'acked'
    if (saved.current) leave()
  }

  return (
    <Page
      bottom={
        <>
          <Hint>{reason ?? (formState.isSubmitted && !formState.isValid && 'Correct the marked fields first.')}</Hint>
          <ActionButton
            kind='accent'
            label='Save'
            busy={asked !== null}
            disabled={reason !== null}
            onPress={() => handleSubmit(save)()}
          />
        </>
      }
    >
      <SettingsFields control={control} />
      <LeaveGuard when={formState.isDirty} saved={saved} />
    </Page>
  )
}
