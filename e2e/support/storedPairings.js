import { createStores } from '../../app/store/stores.js'
import { readServerAddress } from '../../protocol/serverAddress.js'
import { pairedPhone } from '../../server/testing/client.js'

/** Pairs with a stand-in through the server at `url`, and gives what the app would have kept of it. */
export async function pairingOf({ id, code }, name, url) {
  const phone = await pairedPhone({ after() {} }, url, { id, code })
  phone.socket.terminate()
  return { record: { id, name, server: readServerAddress(url).url, pairedAt: 1 }, token: phone.auth.token }
}

/** Leaves a page's storage as pairing each `{record, token}` would, which is quicker than typing them in. */
export async function storePairings(page, pairings) {
  const items = new Map(pairings.map(({ record, token }) => [`token.${record.id}`, token]))
  const stores = createStores({ storage: { setItem: (key, text) => items.set(key, text) }, onProblem: console.error })
  for (const { record } of pairings) await stores.controllers.put(record.id, record)
  await page.goto('/healthz')
  await page.evaluate(entries => entries.forEach(entry => localStorage.setItem(...entry)), [...items])
}
