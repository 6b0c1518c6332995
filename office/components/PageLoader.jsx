import { Suspense } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { useLocation } from 'react-router'
import { t } from '../services/words.js'
import LoadState from './LoadState.jsx'

const failure = {
  error: { message: t('common.pageFailed') },
  refetch: () => location.reload(),
}

// Waits for a page's code. Fetching it fails with no connection, or after an upgrade of the server.
export default function PageLoader({ children }) {
  const { pathname } = useLocation()
  return (
    <ErrorBoundary
      resetKeys={[pathname]}
      fallback={<LoadState query={failure} />}>
      <Suspense fallback={<LoadState query={{}} />}>{children}</Suspense>
    </ErrorBoundary>
  )
}
