import { useQuery } from '@tanstack/react-query'
import { READERS } from '../context/queryCache'
import { useServices } from '../context/ServicesContext'

/** A query that the stores keep up to date, so it always has data. `key` is a reader's name and its arguments. */
export default function useFed(key, select) {
  const services = useServices()
  const [name, ...ids] = key
  const read = () => READERS[name](services, ...ids)
  return useQuery({ queryKey: key, queryFn: read, initialData: read, gcTime: Infinity, select }).data
}
