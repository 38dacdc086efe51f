import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

/** Writes the file to the cache, which the system empties, and opens the share sheet for it. */
export default async function shareCsv(name, text) {
  const file = new File(Paths.cache, name)
  file.create({ overwrite: true })
  file.write(text)
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text', dialogTitle: name })
}
