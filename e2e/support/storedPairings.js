import { createStores } from '../../app/store/stores.js'

/** Leaves a page's storage as pairing each `{record, token}` would, which is quicker than typing them in. */
export async function storePairings(page, pairings) {
  const items = new Map(pairings.map(({ record, token }) => [`token.${record.id}`, token]))
  const stores = createStores({ storage: { setItem: (key, text) => items.set(key, text) }, onProblem: console.error })
  for (const { record } of pairings) await stores.controllers.put(record.id, record)
  await page.goto('/healthz')
  await page.evaluate(entries => entries.forEach(entry => localStorage.setItem(...entry)), [...items])
}
