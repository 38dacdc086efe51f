import { zodResolver } from '@hookform/resolvers/zod'
import { useMutation } from '@tanstack/react-query'
import { useForm } from 'react-hook-form'
import ActionButton from '../components/core/ActionButton'
import Note from '../components/core/Note'
import Page from '../components/core/Page'
import FormField from '../components/forms/FormField'
import MaskedInput from '../components/forms/MaskedInput'
import { homeServer } from '../config/server'
import { useServices } from '../context/ServicesContext'
import { pairingForm } from '../domain/forms'
import { describePairingFailure } from '../domain/pairingWords'
import useController from '../hooks/useController'

const groups = (count, size, pattern) =>
  Array(count)
    .fill([' ', ...Array(size).fill(pattern)])
    .flat()
    .slice(1)
const ID_MASK = groups(3, 4, /[0-9a-f]/i)
const CODE_MASK = groups(2, 3, /\d/)

export default function AddController({ navigation, route }) {
  const { fleet, stores } = useServices()
  const known = useController(route.params?.again)
  const lastServer = known?.server ?? stores.controllers.all().at(-1)?.server
  const server = homeServer.fixed ? homeServer.address : (lastServer ?? homeServer.address)
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(pairingForm),
    defaultValues: { name: known?.name ?? '', id: known?.id ?? '', code: '', server },
  })

  const pairing = useMutation({ mutationFn: fleet.pair, networkMode: 'always', gcTime: 0 })
  function openDashboard({ reason }, { id }) {
    const routes = [{ name: 'Controllers' }, { name: 'Dashboard', params: { controllerId: id } }]
    if (!reason) navigation.reset({ index: 1, routes })
  }
  const pair = handleSubmit(values => pairing.isPending || pairing.mutate(values, { onSuccess: openDashboard }))
  const failure = pairing.data?.reason && describePairingFailure(pairing.data)
  const field = { control, onSubmitEditing: () => pair() }

  return (
    <Page
      bottom={
        <>
          {failure && (
            <Note role='alert' tone='caution' title={failure.title}>
              {failure.advice}
            </Note>
          )}
          <ActionButton kind='accent' label='Pair' busy={pairing.isPending} onPress={() => pair()} />
        </>
      }
    >
      {homeServer.fixed && formState.errors.server && (
        <Note role='alert' tone='caution' title='A code cannot be sent safely from this page'>
          {`${formState.errors.server.message}.`}
        </Note>
      )}
      <FormField {...field} name='name' label='Name' placeholder='Shed still' />
      <FormField
        {...field}
        name='id'
        label='Controller ID'
        hint='12 characters, printed on the controller or shown on its page'
        Input={MaskedInput}
        mask={ID_MASK}
        autoCapitalize='characters'
      />
      <FormField
        {...field}
        name='code'
        label='Pairing code'
        hint='6 digits'
        Input={MaskedInput}
        mask={CODE_MASK}
        keyboardType='number-pad'
      />
      {!homeServer.fixed && (
        <FormField
          {...field}
          name='server'
          label='Server'
          hint='The address that your server prints, such as 192.168.1.20:8080'
          keyboardType='url'
          autoCapitalize='none'
        />
      )}
    </Page>
  )
}
