import { Button } from '@mantine/core'
import { useInterval } from '@mantine/hooks'
import { IconSend } from '@tabler/icons-react'
import { useMutation, useQuery } from '@tanstack/react-query'
import { colors } from '#rules/theme.js'
import { SECOND } from '#rules/time.js'
import FigureCards from '../../components/FigureCards.jsx'
import Heading from '../../components/Heading.jsx'
import LoadState from '../../components/LoadState.jsx'
import Notice from '../../components/Notice.jsx'
import Page from '../../components/Page.jsx'
import { api } from '../../services/api.js'
import { queryClient } from '../../services/queryClient.js'
import { t } from '../../services/words.js'
import FailedMailTable from './FailedMailTable.jsx'

// The queue moves on by itself while the page is open.
const reload = () =>
  queryClient.invalidateQueries(
    { predicate: ({ queryKey: [path] }) => path.startsWith('/mail/') },
    { cancelRefetch: false }
  )

const cardsOf = ({ server, from, retrying, givenUp }) => [
  {
    title: t('mail.server'),
    figure: server,
    note: t('mail.from', { from }),
    color: colors.action,
  },
  {
    title: t('mail.retrying'),
    figure: retrying,
    color: retrying ? colors.amber : colors.good,
  },
  {
    title: t('mail.givenUp'),
    figure: givenUp,
    color: givenUp ? colors.danger : colors.good,
  },
]

export default function MailPage() {
  const query = useQuery({ queryKey: ['/mail/health'] })
  const test = useMutation({ mutationFn: () => api.post('/mail/test') })
  useInterval(reload, 5 * SECOND, { autoInvoke: true })
  const health = query.data

  return (
    <Page
      title={t('menu.mail')}
      intro={t('mail.intro')}
      actions={
        health?.isSet && (
          <Button
            leftSection={<IconSend aria-hidden size={18} />}
            loading={test.isPending}
            onClick={() => test.mutate()}>
            {t('mail.sendTest')}
          </Button>
        )
      }>
      <Notice>{test.error?.message}</Notice>
      <Notice kind="success">
        {test.data && t('mail.testSent', test.data)}
      </Notice>
      {health ? (
        <>
          {health.isSet ? (
            <FigureCards cards={cardsOf(health)} />
          ) : (
            <Notice kind="warning">
              <b>{t('mail.notSet')}</b> {t('mail.notSetHelp')}
            </Notice>
          )}
          <Heading>{t('mail.failed')}</Heading>
          <FailedMailTable />
        </>
      ) : (
        <LoadState query={query} />
      )}
    </Page>
  )
}
