import { colors } from '#rules/theme.js'
import RecordTable from '../../components/RecordTable.jsx'
import Tag from '../../components/Tag.jsx'
import TwoLines from '../../components/TwoLines.jsx'
import { t } from '../../services/words.js'
import { formatTime } from '../../utils/format.js'
import FailedMailActions from './FailedMailActions.jsx'

const twoLines = (first, second) => (
  <TwoLines
    first={first}
    second={second}
    maw={320}
    style={{ overflowWrap: 'anywhere' }}
  />
)

const columns = [
  {
    title: t('mail.written'),
    sort: 'createdAt',
    cell: (mail) => formatTime(mail.createdAt),
  },
  {
    title: t('mail.mail'),
    sort: 'recipient',
    cell: (mail) => twoLines(mail.recipient, mail.subject),
  },
  {
    title: t('mail.cause'),
    cell: (mail) =>
      twoLines(mail.lastError, t('mail.attempts', { count: mail.attempts })),
  },
  {
    title: t('mail.nextTry'),
    cell: ({ nextTryAt }) =>
      nextTryAt ? (
        formatTime(nextTryAt)
      ) : (
        <Tag color={colors.danger}>{t('mail.givenUp')}</Tag>
      ),
  },
  {
    title: t('mail.actions'),
    align: 'right',
    cell: (mail) => <FailedMailActions mail={mail} />,
  },
]

export default function FailedMailTable() {
  return (
    <RecordTable
      name="mail"
      path="/mail/failed"
      columns={columns}
      sorting={{ sort: 'createdAt', order: 'desc' }}
    />
  )
}
