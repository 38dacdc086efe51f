import shareCsv from '../../device/share'
import { toCsv } from '../../store/runs/csv'

export default async function exportRun(archive, controllerId, runId) {
  await archive.flush()
  const whole = await archive.readWholeRun(controllerId, runId)
  if (!whole) throw new Error('It has been deleted.')
  const { name, text } = toCsv(whole)
  await shareCsv(name, text)
}
