import { useState } from 'react'
import AddButton from '../../components/AddButton.jsx'
import Page from '../../components/Page.jsx'
import RecordTable from '../../components/RecordTable.jsx'
import { t } from '../../services/words.js'
import ViewSwitch from '../products/ViewSwitch.jsx'
import LocationDrawer from './LocationDrawer.jsx'

const columns = [
  { title: t('common.code'), sort: 'code', cell: ({ code }) => code },
  { title: t('locations.name'), sort: 'name', cell: ({ name }) => name },
]

export default function LocationsPage() {
  const [opened, setOpened] = useState(null)
  const [filters, setFilters] = useState({})
  return (
    <Page
      title={t('menu.locations')}
      intro={t('locations.intro')}
      actions={
        <AddButton onClick={() => setOpened({})}>
          {t('locations.add')}
        </AddButton>
      }>
      <RecordTable
        path="/locations"
        filters={filters}
        columns={columns}
        searchLabel={t('locations.search')}
        emptyText={t('locations.empty')}
        onOpen={setOpened}>
        <ViewSwitch
          flags={['retired']}
          filters={filters}
          onChange={setFilters}
        />
      </RecordTable>
      {opened && (
        <LocationDrawer location={opened} onClose={() => setOpened(null)} />
      )}
    </Page>
  )
}
