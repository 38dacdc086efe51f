import { zodResolver } from '@hookform/resolvers/zod'
import isEqual from 'fast-deep-equal'
import { useEffect, useRef } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useServices } from '../context/ServicesContext'
import { followChanges } from '../domain/forms'
import useGoBack from './useGoBack'

const asItIs = texts => texts

/**
 * A form that edits what the controller holds, which is `current` as texts. Fields that the user has not edited follow
 * changes made elsewhere, and `constrain(texts)` has the last word. `save(request)` awaits a command, and leaves the
 * screen if that is acknowledged and nothing was typed meanwhile. `guard` is for the `LeaveGuard`.
 */
export default function useLiveForm({ schema, current, constrain = asItIs }) {
  const { notices } = useServices()
  const goBack = useGoBack()
  const form = useForm({ mode: 'onChange', resolver: zodResolver(schema), defaultValues: current })
  const texts = useWatch({ control: form.control })
  const followed = useRef(current)
  const sent = useRef(undefined)
  const saved = useRef(false)

  useEffect(() => {
    const shown = form.getValues()
    const next = constrain(followChanges({ shown, before: followed.current, after: current, sent: sent.current }))
    followed.current = current
    if (isEqual(shown, sent.current)) sent.current = structuredClone(next)
    for (const [name, value] of Object.entries(next)) {
      if (!isEqual(value, shown[name])) form.setValue(name, value, { shouldValidate: true })
    }
  }, [form, current, constrain])

  async function save(request) {
    sent.current = structuredClone(form.getValues())
    const { status } = await request()
    if (status !== 'acked') {
      sent.current = undefined
      return
    }
    saved.current = isEqual(form.getValues(), sent.current)
    if (saved.current) goBack()
    else notices.toast('Saved, but not what you have typed since. Save again to send that too.')
  }

  return { form, texts, save, guard: { when: !isEqual(texts, current), saved } }
}
