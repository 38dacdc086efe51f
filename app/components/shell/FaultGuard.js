import { Suspense } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import Note from '../core/Note'

const apology = (
  <Note tone='caution' title='This part of the app could not be shown'>
    Emergency stop and alarms still work. Check the connection, then open this screen again. If that fails, restart the
    app.
  </Note>
)

/**
 * Keeps a fault, or code that failed to download, from taking Emergency stop and the alarm down with it. `waiting`
 * shows while the code is on its way. An `optional` part that fails is left out with no apology.
 */
export default function FaultGuard({ waiting, optional, children }) {
  return (
    <ErrorBoundary fallback={optional ? null : apology}>
      <Suspense fallback={waiting}>{children}</Suspense>
    </ErrorBoundary>
  )
}
