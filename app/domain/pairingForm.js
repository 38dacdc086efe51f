import { z } from 'zod'
import { controllerId, pairingCode } from '../../protocol/messages.js'
import { readServerAddress } from '../../protocol/serverAddress.js'
import { formatSpan } from '../../protocol/wording/format.js'
import { controllerName, typed } from './forms.js'
import { bare } from './pairingDetails.js'

export const pairingForm = z.object({
  name: controllerName,
  id: z.preprocess(bare, controllerId),
  code: z.preprocess(bare, pairingCode),
  server: typed(readServerAddress, 'url'),
})

const FAILURES = new Map(
  Object.entries({
    wrong_code: {
      title: 'Wrong pairing code',
      advice: 'Check the code on the controller. After 5 wrong codes, pairing is locked for 5 min.',
    },
    no_answer: {
      title: 'Controller did not answer',
      advice: 'Check its ID, and that it is switched on and connected.',
    },
    unreachable: { title: 'Server unreachable', advice: 'Check the network, and that the server is running.' },
    too_many_phones: { title: 'Too many devices are connected', advice: 'Close the app on another phone or tab.' },
    unavailable: { title: 'The server is not ready', advice: 'It cannot reach its records. Try again shortly.' },
    not_saved: { title: 'The pairing could not be saved', advice: 'This device’s secure storage is full or locked.' },
  }),
)

export function describePairingFailure({ reason, retryAfterS = 60 }) {
  if (reason === 'too_many_tries')
    return { title: 'Too many tries', advice: `Try again in ${formatSpan(retryAfterS)}.` }
  return (
    FAILURES.get(reason) ?? { title: 'The server refused to pair', advice: `It said: ${reason}. Try again shortly.` }
  )
}

/** What pairing would change about a controller that is `known` already, as a sentence, or null. */
export function describeRepairing(known, { name, server }) {
  const changes = [
    name !== known.name && `renames it to “${name}”`,
    server !== known.server && `moves it to the server ${new URL(server).host}`,
  ].filter(Boolean)
  return changes.length > 0 ? `Pairing it again ${changes.join(' and ')}. Its stored runs are kept.` : null
}
