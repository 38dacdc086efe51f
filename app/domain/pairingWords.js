import { formatSpan } from './format.js'

const NO_ANSWER = 'Controller did not answer'

export function describePairingFailure({ reason, retryAfterS }) {
  switch (reason) {
    case 'wrong_code':
      return { title: 'Wrong pairing code', advice: 'Check the code on the controller.' }
    case 'no_answer':
      return { title: NO_ANSWER, advice: 'Check its ID, and that it is switched on and connected.' }
    case 'unreachable':
      return { title: NO_ANSWER, advice: 'The server could not be reached. Check the network and its address.' }
    case 'too_many_tries':
      return { title: 'Too many tries', advice: `Try again in ${formatSpan(retryAfterS ?? 60)}.` }
    case 'unavailable':
      return { title: 'The server is not ready', advice: 'It cannot reach its records. Try again shortly.' }
    case 'not_saved':
      return { title: 'The pairing could not be saved', advice: 'This device’s secure storage is full or locked.' }
    default:
      return { title: 'The server refused to pair', advice: `It said: ${reason}. Try again shortly.` }
  }
}
