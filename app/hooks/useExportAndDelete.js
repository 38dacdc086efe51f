import { useMutation } from '@tanstack/react-query'
import { useServices } from '../context/ServicesContext'
import shareCsv from '../device/share'
import { toCsv } from '../store/runs/reading/csv'

export const writesDecimalComma = () => (1.5).toLocaleString().includes(',')

/** By default in the form that this device's spreadsheet opens. */
export async function exportRun(archive, controllerId, runId, decimalComma = writesDecimalComma()) {
  await archive.flush()
  const whole = await archive.readWholeRun(controllerId, runId)
  if (!whole) throw new Error('It has been deleted.')
  const { name, text } = toCsv(whole, { decimalComma })
  await shareCsv(name, text)
}

/** Two mutations that say so when they fail: `exporting` takes `{runId, decimalComma}`, and `deleting` a list of ids. */
export default function useExportAndDelete(controllerId) {
  const { archive, notices } = useServices()
  const action = (done, mutationFn) => ({
    mutationFn,
    onError: error => notices.toast(`The run could not be ${done}. ${error.message}`),
    networkMode: 'always',
    gcTime: 0,
  })
  return {
    exporting: useMutation(
      action('exported', ({ runId, decimalComma }) => exportRun(archive, controllerId, runId, decimalComma)),
    ),
    deleting: useMutation(action('deleted', runIds => archive.deleteRuns(controllerId, runIds))),
  }
}
