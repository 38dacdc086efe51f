import isEqual from 'fast-deep-equal'
import { useMemo, useState } from 'react'
import ConfirmSheet from '../components/core/ConfirmSheet'
import Hint from '../components/core/Hint'
import Note from '../components/core/Note'
import Form from '../components/forms/Form'
import LeaveGuard from '../components/forms/LeaveGuard'
import SettingsFields from '../components/settings/SettingsFields'
import { useServices } from '../context/ServicesContext'
import {
  describeWriteOnlySave,
  describeRedirection,
  settingsForm,
  settingsLayoutOf,
  settingsTexts,
} from '../domain/settingsForm'
import { useSettings, useSnapshot } from '../hooks/storeQueries'
import useCommand from '../hooks/useCommand'
import useLiveForm from '../hooks/useLiveForm'

export default function Settings({ route }) {
  const { controllerId } = route.params
  const { sessions } = useServices()
  const settings = useSettings(controllerId)
  const layout = useSnapshot(controllerId, settingsLayoutOf)
  const { isWriteOnly, hasBoilingPoint } = layout
  const schema = useMemo(
    () => settingsForm({ hasBoilingPoint, getStatus: () => sessions.snapshot(controllerId).status }),
    [hasBoilingPoint, sessions, controllerId],
  )
  const current = useMemo(() => settingsTexts(settings), [settings])
  const { form, texts, save, guard } = useLiveForm({ schema, current })
  const typedSettings = schema.safeParse(texts).data
  const { send, pending, reason, getSnapshot } = useCommand(controllerId, 'set_settings', typedSettings)
  const [redirection, setRedirection] = useState(null)

  function sendSettings(edited) {
    const isInForce = !isWriteOnly && isEqual({ ...settings, ...edited }, settings)
    return save(() => (isInForce ? { status: 'acked' } : send(edited)))
  }

  function submit(edited) {
    const text = describeRedirection(edited, getSnapshot())
    return text ? setRedirection({ edited, text }) : sendSettings(edited)
  }

  return (
    <Form
      form={form}
      onSubmit={submit}
      button={{ label: 'Save' }}
      busy={pending !== null}
      reason={reason}
      notes={<Hint>{isWriteOnly && typedSettings && describeWriteOnlySave(typedSettings)}</Hint>}
    >
      {isWriteOnly && (
        <Note tone='caution' title='This controller cannot tell its settings'>
          These are what this device last saved, or the defaults. Another device may have changed them, so check each
          one.
        </Note>
      )}
      <SettingsFields layout={layout} />
      <LeaveGuard {...guard} />
      {redirection && (
        <ConfirmSheet
          title='Change direction during the run?'
          confirmLabel='Change direction'
          onConfirm={() => sendSettings(redirection.edited)}
          onClose={() => setRedirection(null)}
        >
          {`${redirection.text} Move the jars first, or heads can end up in the body.`}
        </ConfirmSheet>
      )}
    </Form>
  )
}
