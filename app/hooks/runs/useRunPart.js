import { useQuery } from '@tanstack/react-query'
import { useServices } from '../../context/ServicesContext'

export const partQuery = (archive, reader, { controllerId, id }, edition, option) => ({
  queryKey: [reader, controllerId, id, option, edition],
  queryFn: () => archive[reader](controllerId, id, option),
  placeholderData: (previous, query) => (query?.queryKey[2] === id ? previous : undefined),
  structuralSharing: false,
  gcTime: 0,
})

/** What the archive's `reader` gives for a run. It is read again when `edition` changes, the old one showing meanwhile. */
export default function useRunPart(reader, run, edition, option) {
  return useQuery(partQuery(useServices().archive, reader, run, edition, option)).data
}
