import { useState } from 'react'
import FilterSelect from '../../components/FilterSelect.jsx'
import Page from '../../components/Page.jsx'
import RecordTable from '../../components/RecordTable.jsx'
import Time from '../../components/Time.jsx'
import TwoLines from '../../components/TwoLines.jsx'
import { t } from '../../services/words.js'
import { optionsOf } from '../../utils/optionsOf.js'
import Changes from './Changes.jsx'

const newestFirst = { sort: 'at', order: 'desc' }

const recordCell = ({ kind, label }) => (
  <TwoLines
    first={label}
    second={t(`audit.kinds.${kind}`)}
    fw={600}
    miw={110}
    style={{ overflowWrap: 'anywhere' }}
  />
)

const columns = [
  {
    title: t('audit.whenAndWho'),
    sort: 'at',
    cell: ({ at, userName }) => (
      <TwoLines first={<Time at={at} />} second={userName} />
    ),
  },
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
        name="audit"
        path="/audit-log"
        filters={{ kind }}
        columns={columns}
        sorting={newestFirst}>
        <FilterSelect
          label={t('audit.byKind')}
          anyLabel={t('audit.anyKind')}
          options={optionsOf('audit.kinds')}
          value={kind}
          onChange={setKind}
        />
      </RecordTable>
    </Page>
  )
}
