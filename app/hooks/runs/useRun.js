import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useServices } from '../../context/ServicesContext'

export const runKey = (controllerId, runId) => ['run', controllerId, runId]

/** A stored run, kept up to date as it is recorded. Null without a `runId`, and until it has been read. */
export default function useRun(controllerId, runId) {
  const { archive, queryClient } = useServices()
  useEffect(
    () =>
      archive.onRunChanged(run => {
        if (run.controllerId === controllerId && run.id === runId)
          queryClient.setQueryData(runKey(controllerId, runId), run)
      }),
    [archive, queryClient, controllerId, runId],
  )
  const { data } = useQuery({
    queryKey: runKey(controllerId, runId),
    queryFn: () => archive.readRun(controllerId, runId),
    enabled: Boolean(runId),
    gcTime: 0,
  })
  return data ?? null
}
