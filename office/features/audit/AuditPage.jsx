import { Select, Text } from '@mantine/core'
import { useState } from 'react'
import Page from '../../components/Page.jsx'
import RecordTable from '../../components/RecordTable.jsx'
import { formatTime } from '../../services/format.js'
import { t } from '../../services/words.js'
import Changes from './Changes.jsx'

const kindOptions = Object.entries(t('audit.kinds')).map(([value, label]) => ({
  value,
  label,
}))
const newestFirst = { sort: 'at', order: 'desc' }

const recordCell = ({ kind, label }) => (
  <>
    <Text size="sm" fw={600}>
      {label}
    </Text>
    <Text size="xs" c="dimmed">
      {t(`audit.kinds.${kind}`)}
    </Text>
  </>
)

const columns = [
  { title: t('audit.when'), sort: 'at', cell: (entry) => formatTime(entry.at) },
  { title: t('audit.who'), cell: (entry) => entry.userName },
  { title: t('audit.record'), cell: recordCell },
  {
    title: t('audit.action'),
    cell: (entry) => t(`audit.actions.${entry.action}`),
  },
  { title: t('audit.details'), cell: (entry) => <Changes {...entry} /> },
]

export default function AuditPage() {
  const [kind, setKind] = useState(null)
  return (
    <Page title={t('menu.audit')} intro={t('audit.intro')}>
      <RecordTable
        path="/audit-log"
        filters={{ kind }}
        columns={columns}
        sorting={newestFirst}
        searchLabel={t('audit.search')}>
        <Select
          aria-label={t('audit.byKind')}
          placeholder={t('audit.anyKind')}
          data={kindOptions}
          value={kind}
          onChange={setKind}
          clearable
        />
      </RecordTable>
    </Page>
  )
}
