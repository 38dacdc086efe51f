import { zodResolver } from '@hookform/resolvers/zod'
import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useEffect, useRef, useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import GroupedField, { inGroups } from '../components/controllers/GroupedField'
import ConfirmSheet from '../components/core/ConfirmSheet'
import Hint from '../components/core/Hint'
import Note from '../components/core/Note'
import Form from '../components/forms/Form'
import FormField from '../components/forms/FormField'
import { homeServer } from '../config/platform'
import { useServices } from '../context/ServicesContext'
import { bare, findPairingDetails } from '../domain/pairingDetails'
import { describePairingFailure, describeRepairing, pairingForm } from '../domain/pairingForm'
import { usePairedController } from '../hooks/storeQueries'
import { onPairingLink } from '../navigation/pairingLink'

/** `pair(values)` opens the Dashboard, or leaves a `failure`. Closing the form calls it off. */
function usePairing(navigation) {
  const { sessions } = useServices()
  const [failure, setFailure] = useState(null)
  const [isWaiting, setWaiting] = useState(false)
  const request = useRef(null)
  useFocusEffect(useCallback(() => () => request.current?.abort(), []))

  async function pair(values) {
    request.current = new AbortController()
    const { signal } = request.current
    setFailure(null)
    setWaiting(true)
    const outcome = await sessions.pair({ ...values, signal })
    setWaiting(false)
    if (signal.aborted) return
    const routes = [{ name: 'Controllers' }, { name: 'Dashboard', params: { controllerId: values.id } }]
    if (outcome.reason) setFailure(describePairingFailure(outcome))
    else navigation.reset({ index: 1, routes })
  }

  return { pair, isWaiting, failure }
}

export default function AddController({ navigation, route }) {
  const { stores } = useServices()
  const again = usePairedController(route.params?.again)
  const lastServer = again?.server ?? stores.controllers.all().at(-1)?.server
  const server = homeServer.fixed ? homeServer.address : (lastServer ?? homeServer.address)
  const form = useForm({
    resolver: zodResolver(pairingForm),
    defaultValues: { name: again?.name ?? '', id: inGroups('id', again?.id ?? ''), code: '', server },
  })
  const { control, getValues, setValue, clearErrors, formState } = form
  const known = usePairedController(bare(useWatch({ control, name: 'id' })))
  const { pair, isWaiting, failure } = usePairing(navigation)
  const [question, setQuestion] = useState(null)

  const takeDetails = useCallback(
    (text, pastedInto) => {
      const { id, code, name, server: linked } = findPairingDetails(text)
      // A name may well hold six digits of its own.
      if (!id && (!code || pastedInto !== 'code')) return false
      const suggested = stores.controllers.get(id)?.name ?? name ?? `Still ${id?.slice(-4)}`
      if (id) setValue('id', inGroups('id', id))
      if (code) setValue('code', inGroups('code', code))
      if (id && code && !getValues('name').trim()) setValue('name', suggested)
      if (linked && !homeServer.fixed) setValue('server', linked)
      clearErrors()
      return true
    },
    [stores, getValues, setValue, clearErrors],
  )
  useEffect(() => onPairingLink(takeDetails), [takeDetails])

  function submit(values) {
    const text = known && describeRepairing(known, values)
    return text ? setQuestion({ values, text }) : pair(values)
  }

  const takingLinks = name => text => {
    const { id, code } = findPairingDetails(text)
    if (id && code) takeDetails(text)
    else setValue(name, text, { shouldValidate: formState.isSubmitted })
  }

  return (
    <Form
      form={form}
      onSubmit={submit}
      button={{ label: 'Pair' }}
      busy={isWaiting}
      notes={
        failure && (
          <Note role='alert' tone='caution' title={failure.title}>
            {failure.advice}
          </Note>
        )
      }
    >
      {homeServer.fixed && formState.errors.server && (
        <Note role='alert' tone='caution' title='A code cannot be sent safely from this page'>
          {`${formState.errors.server.message}.`}
        </Note>
      )}
      <FormField name='name' label='Name' placeholder='Shed still' onChangeText={takingLinks('name')} />
      <GroupedField
        name='id'
        label='Controller ID'
        hint={known ? `Already paired as “${known.name}”` : '12 characters, printed on the controller or by its set-up'}
        takeDetails={text => takeDetails(text, 'id')}
        autoCapitalize='characters'
      />
      <GroupedField
        name='code'
        label='Pairing code'
        hint='6 digits'
        takeDetails={text => takeDetails(text, 'code')}
        keyboardType='number-pad'
      />
      {!homeServer.fixed && (
        <FormField
          name='server'
          label='Server'
          hint='The address that your server prints, such as 192.168.1.20:8080'
          keyboardType='url'
          autoCapitalize='none'
          onChangeText={takingLinks('server')}
        />
      )}
      <Hint>A pairing link can be pasted into any field.</Hint>
      {question && (
        <ConfirmSheet
          title={`Already paired as “${known?.name}”`}
          confirmLabel='Pair again'
          onConfirm={() => pair(question.values)}
          onClose={() => setQuestion(null)}
        >
          {question.text}
        </ConfirmSheet>
      )}
    </Form>
  )
}
