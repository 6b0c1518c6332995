import { Button, Loader, Stack } from '@mantine/core'
import { t } from '../services/words.js'
import Notice from './Notice.jsx'

// Stands in for a query that has no data: a spinner, or the cause and Retry.
export default function LoadState({ query: { error, refetch } }) {
  return (
    <Stack align="center" p={48}>
      {error ? (
        <>
          <Notice>{error.message}</Notice>
          <Button variant="default" onClick={() => refetch()}>
            {t('common.retry')}
          </Button>
        </>
      ) : (
        <Loader role="progressbar" aria-label={t('common.loading')} />
      )}
    </Stack>
  )
}
