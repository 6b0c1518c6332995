import { useState } from 'react'
import AddButton from '../../components/AddButton.jsx'
import Page from '../../components/Page.jsx'
import RecordTable from '../../components/RecordTable.jsx'
import { t } from '../../services/words.js'
import Amount from './Amount.jsx'
import ProductDrawer from './ProductDrawer.jsx'
import ViewSwitch from './ViewSwitch.jsx'

const columns = [
  { title: t('common.code'), sort: 'code', cell: ({ code }) => code },
  { title: t('products.name'), sort: 'name', cell: ({ name }) => name },
  { title: t('products.barcode'), cell: ({ barcode }) => barcode },
  {
    title: t('products.minLevel'),
    align: 'right',
    cell: ({ minLevel, unit }) => <Amount qty={minLevel} unit={unit} />,
  },
  {
    title: t('products.onHand'),
    align: 'right',
    cell: ({ onHand, unit, low }) => (
      <Amount qty={onHand} unit={unit} low={low} />
    ),
  },
]

// Until a heading is clicked, a search puts its best match first.
const unsorted = {}

export default function ProductsPage() {
  const [opened, setOpened] = useState(null)
  const [filters, setFilters] = useState({})
  return (
    <Page
      title={t('menu.products')}
      intro={t('products.intro')}
      actions={
        <AddButton onClick={() => setOpened({})}>{t('products.add')}</AddButton>
      }>
      <RecordTable
        path="/products"
        filters={filters}
        columns={columns}
        sorting={unsorted}
        searchLabel={t('products.search')}
        emptyText={t('products.empty')}
        onOpen={setOpened}>
        <ViewSwitch
          flags={['low', 'retired']}
          filters={filters}
          onChange={setFilters}
        />
      </RecordTable>
      {opened && (
        <ProductDrawer product={opened} onClose={() => setOpened(null)} />
      )}
    </Page>
  )
}
