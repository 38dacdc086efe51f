import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useServices } from '../../context/ServicesContext'

/** `data` is `{runs, presentId}`: the stored runs, newest first, and which of them the controller's status shows. */
export default function useRunList(controllerId) {
  const { archive, queryClient } = useServices()
  useEffect(
    () =>
      archive.onListChanged(changedId => {
        // A first read that is under way would otherwise be taken for the new one.
        const queryKey = ['runs', changedId]
        if (changedId === controllerId)
          queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }))
      }),
    [archive, queryClient, controllerId],
  )
  return useQuery({
    queryKey: ['runs', controllerId],
    queryFn: async () => {
      const runs = await archive.listRuns(controllerId)
      return { runs, presentId: runs.find(({ id }) => id === archive.presentRunId(controllerId))?.id ?? null }
    },
    gcTime: 0,
    // Another tab may have deleted a run.
    refetchOnWindowFocus: 'always',
  })
}
