import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useServices } from '../context/ServicesContext'

/** `data` is `{runs, presentId}`: the stored runs, newest first, and which of them the controller's status shows. */
export function useRunList(controllerId) {
  const { archive, queryClient, whenInFront } = useServices()

  useEffect(() => {
    const queryKey = ['runs', controllerId]
    async function reread() {
      // A first read that is under way would otherwise be taken for the new one.
      await queryClient.cancelQueries({ queryKey })
      await queryClient.invalidateQueries({ queryKey })
    }
    return archive.onListChanged(changedId => changedId === controllerId && whenInFront(`runs/${controllerId}`, reread))
  }, [archive, queryClient, whenInFront, controllerId])

  async function readList() {
    const runs = await archive.listRuns(controllerId)
    const present = runs.find(({ id }) => id === archive.presentRunId(controllerId))
    return { runs, presentId: present?.id ?? null }
  }

  // Read again on focus, since another tab may have deleted a run.
  return useQuery({ queryKey: ['runs', controllerId], queryFn: readList, gcTime: 0, refetchOnWindowFocus: 'always' })
}

/**
 * A stored run, kept up to date as it is recorded. Null without a `runId`, and until it has been read. With `select`, a
 * component redraws only when that part changes.
 */
export function useRun(controllerId, runId, select) {
  const { archive, queryClient, whenInFront } = useServices()

  useEffect(() => {
    // Android may unmount a hidden screen. The change that waited for it is old by the app's return.
    let isMounted = true
    function onChange(run) {
      if (run.controllerId !== controllerId || run.id !== runId) return
      whenInFront(onChange, () => isMounted && queryClient.setQueryData(['run', controllerId, runId], run))
    }
    const unsubscribe = archive.onRunChanged(onChange)
    return () => {
      isMounted = false
      unsubscribe()
    }
  }, [archive, queryClient, whenInFront, controllerId, runId])

  const { data } = useQuery({
    queryKey: ['run', controllerId, runId],
    queryFn: () => archive.readRun(controllerId, runId),
    enabled: Boolean(runId),
    select: select && (run => run && select(run)),
    gcTime: 0,
  })
  return data ?? null
}

/** The run in the controller's present status, or null. */
export function useCurrentRun(controllerId, select) {
  const { data: list } = useRunList(controllerId)
  return useRun(controllerId, list?.presentId, select)
}

/** Has each reading stored as it comes, and not in batches, for a screen that would show the difference. */
export function useEveryReading(controllerId, isWanted = true) {
  const { archive } = useServices()
  useEffect(() => (isWanted ? archive.watch(controllerId) : undefined), [archive, controllerId, isWanted])
}

/** Read again whenever `key` changes, with the same run's last result showing meanwhile. */
function useRunData(run, key, queryFn) {
  const { data } = useQuery({
    queryKey: ['run data', run.controllerId, run.id, ...key],
    queryFn,
    placeholderData: (previous, previousQuery) => (previousQuery?.queryKey[2] === run.id ? previous : undefined),
    structuralSharing: false,
    gcTime: 0,
  })
  return data
}

/** See `store/runs/reading/graph.js`. */
export function useRunGraph(run, { window, endS, revision }) {
  const { archive } = useServices()
  const key = ['graph', window, endS, revision]
  return useRunData(run, key, () => archive.readGraph(run.controllerId, run.id, window, endS))
}

export function useRunEvents(run) {
  const { archive } = useServices()
  return useRunData(run, ['events', run.eventCount], () => archive.readEvents(run.controllerId, run.id))
}
