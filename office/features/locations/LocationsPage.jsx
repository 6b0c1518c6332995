import { useState } from 'react'
import RecordPage from '../../components/RecordPage.jsx'
import ViewSwitch from '../../components/ViewSwitch.jsx'
import { t } from '../../services/words.js'
import LocationDrawer from './LocationDrawer.jsx'

const columns = [
  { title: t('fields.code'), sort: 'code', cell: ({ code }) => code },
  { title: t('fields.name'), sort: 'name', cell: ({ name }) => name },
]

export default function LocationsPage() {
  const [filters, setFilters] = useState({})
  return (
    <RecordPage
      name="locations"
      filters={filters}
      columns={columns}
      Editor={LocationDrawer}>
      <ViewSwitch flags={['retired']} filters={filters} onChange={setFilters} />
    </RecordPage>
  )
}
