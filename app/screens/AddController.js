import { zodResolver } from '@hookform/resolvers/zod'
import { useMutation } from '@tanstack/react-query'
import { useForm } from 'react-hook-form'
import MaskInput from 'react-native-mask-input'
import ActionButton from '../components/core/ActionButton'
import Note from '../components/core/Note'
import Page from '../components/core/Page'
import FormField from '../components/forms/FormField'
import { homeServer } from '../config/platform'
import { useServices } from '../context/ServicesContext'
import { pairingForm } from '../domain/forms'
import { describePairingFailure } from '../domain/labels'
import { usePairedController } from '../hooks/storeQueries'

function maskOfGroups(count, size, pattern) {
  const spaceAndGroup = [' ', ...Array(size).fill(pattern)]
  return Array(count).fill(spaceAndGroup).flat().slice(1)
}

const ID_MASK = maskOfGroups(3, 4, /[0-9a-f]/i)
const CODE_MASK = maskOfGroups(2, 3, /\d/)

/** Shows the text in groups, and gives it back bare and in upper case. */
function MaskedInput({ onChangeText, ...rest }) {
  return <MaskInput onChangeText={(_masked, bare) => onChangeText(bare.toUpperCase())} {...rest} />
}

export default function AddController({ navigation, route }) {
  const { sessions, stores } = useServices()
  const known = usePairedController(route.params?.again)
  const lastServer = known?.server ?? stores.controllers.all().at(-1)?.server
  const server = homeServer.fixed ? homeServer.address : (lastServer ?? homeServer.address)
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(pairingForm),
    defaultValues: { name: known?.name ?? '', id: known?.id ?? '', code: '', server },
  })

  const pairing = useMutation({ mutationFn: sessions.pair, networkMode: 'always', gcTime: 0 })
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
