import { zodResolver } from '@hookform/resolvers/zod'
import isEqual from 'fast-deep-equal'
import { useMemo, useRef } from 'react'
import { useForm } from 'react-hook-form'
import ActionButton from '../components/core/ActionButton'
import Hint from '../components/core/Hint'
import Page from '../components/core/Page'
import LeaveGuard from '../components/forms/LeaveGuard'
import SettingsFields from '../components/settings/SettingsFields'
import { settingsForm, settingsTexts } from '../domain/forms'
import { useSettings } from '../hooks/storeQueries'
import useCommand from '../hooks/useCommand'
import useGoBack from '../hooks/useGoBack'

export default function Settings({ route }) {
  const { controllerId } = route.params
  const settings = useSettings(controllerId)
  const { send, pending, reason } = useCommand(controllerId, 'set_settings')
  const goBack = useGoBack()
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
    saved.current = isEqual(next, settings) || (await send(next)).status === 'acked'
    if (saved.current) goBack()
  }

  return (
    <Page
      bottom={
        <>
          <Hint>{reason ?? (formState.isSubmitted && !formState.isValid && 'Correct the marked fields first.')}</Hint>
          <ActionButton
            kind='accent'
            label='Save'
            busy={pending !== null}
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
