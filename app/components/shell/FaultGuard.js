import { ErrorBoundary } from 'react-error-boundary'
import Note from '../core/Note'

const apology = (
  <Note tone='caution' title='This part of the app could not be shown'>
    Emergency stop and alarms still work. Check the connection, then open the app again.
  </Note>
)

/** Keeps a fault, or code that failed to download, from taking Emergency stop and the alarm down with it. */
export default function FaultGuard({ children }) {
  return <ErrorBoundary fallback={apology}>{children}</ErrorBoundary>
}
