import { createContext, use } from 'react'
import { FormProvider } from 'react-hook-form'
import { Platform } from 'react-native'
import ActionButton from '../core/ActionButton'
import Hint from '../core/Hint'
import Page from '../core/Page'

const EnterContext = createContext({})

/** The props that make a field's Enter key submit its form. */
export const useEnterKey = () => use(EnterContext)

/**
 * A screen that is one form, with its `button` always in view. `reason` says why it cannot be sent now, and `notes` go
 * above the button. `onSubmit` gets the values once they are valid, and is not called again until it has resolved.
 */
export default function Form({ form, onSubmit, button, busy, reason = null, notes, children }) {
  const { isSubmitted, isSubmitting, errors } = form.formState
  const isBusy = busy || isSubmitting
  const submit = () => isBusy || reason !== null || form.handleSubmit(onSubmit)()
  // On a phone that key is how a keypad is put away, which must not start a heater.
  const enterKey = Platform.OS === 'web' ? { returnKeyType: 'go', onSubmitEditing: submit } : {}
  const isRejected = isSubmitted && Object.keys(errors).length > 0

  return (
    <FormProvider {...form}>
      <EnterContext value={enterKey}>
        <Page
          bottom={
            <>
              <Hint>{!isBusy && (reason ?? (isRejected && 'Correct the marked fields first.'))}</Hint>
              {notes}
              <ActionButton kind='accent' busy={isBusy} disabled={reason !== null} onPress={submit} {...button} />
            </>
          }
        >
          {children}
        </Page>
      </EnterContext>
    </FormProvider>
  )
}
