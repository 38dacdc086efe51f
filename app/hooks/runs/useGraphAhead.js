import { useServices } from '../../context/ServicesContext'
import { graphEdition } from '../../store/runs/views'
import { runKey } from './useRun'
import { partQuery } from './useRunPart'

// Too short to notice, should storage be busy.
const LONGEST_WAIT_MS = 80

/**
 * A function that reads the present run's graph, to be awaited before opening a screen that shows it. That screen is
 * then drawn once, which is quicker than drawing it without the graph and again with it.
 */
export default function useGraphAhead(controllerId) {
  const { archive, prefs, queryClient } = useServices()
  return async () => {
    const run = queryClient.getQueryData(runKey(controllerId, archive.presentRunId(controllerId)))
    if (!run) return
    const { graphWindow } = prefs.get()
    const query = partQuery(archive, 'readGraph', run, graphEdition(run, graphWindow), graphWindow)
    await Promise.race([
      queryClient.prefetchQuery({ ...query, gcTime: LONGEST_WAIT_MS }),
      new Promise(resolve => setTimeout(resolve, LONGEST_WAIT_MS)),
    ])
  }
}
