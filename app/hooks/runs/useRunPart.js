import { useQuery } from '@tanstack/react-query'
import { useServices } from '../../context/ServicesContext'

/** What the archive's `reader` gives for a run. It is read again when `edition` changes, the old one showing meanwhile. */
export default function useRunPart(reader, run, edition, option) {
  const { archive } = useServices()
  const { controllerId, id } = run
  return useQuery({
    queryKey: [reader, controllerId, id, option, edition],
    queryFn: () => archive[reader](controllerId, id, option),
    placeholderData: (previous, query) => (query?.queryKey[2] === id ? previous : undefined),
    structuralSharing: false,
    gcTime: 0,
  }).data
}
