import { useQuery } from '@tanstack/react-query'
import { ErrorBoundary } from 'react-error-boundary'

const RETRY_MS = 4000

const downloads = []

/** Fetches all of them ahead of need, so that they still open once the network is gone. */
export function preloadLazyComponents(queryClient) {
  for (const download of downloads) queryClient.prefetchQuery(download)
}

/**
 * A component whose code the web's first screen does not wait for; `load` resolves to it. Until then `Fallback` gets
 * its props, and whether it has `failed`. React's `lazy` would never try again after a failure.
 */
export default function lazyComponent(load, Fallback = () => null) {
  const download = {
    queryKey: ['code', downloads.length],
    queryFn: load,
    retry: true,
    retryDelay: RETRY_MS,
    gcTime: Infinity,
    structuralSharing: false,
  }
  downloads.push(download)

  return function LazyComponent(props) {
    const { data: Component, failureCount } = useQuery(download)
    if (!Component) return <Fallback {...props} failed={failureCount > 0} />
    return (
      <ErrorBoundary fallback={<Fallback {...props} failed />}>
        <Component {...props} />
      </ErrorBoundary>
    )
  }
}
