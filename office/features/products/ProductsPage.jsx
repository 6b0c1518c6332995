import { useState } from 'react'
import RecordPage from '../../components/RecordPage.jsx'
import ViewSwitch from '../../components/ViewSwitch.jsx'
import { t } from '../../services/words.js'
import Amount from './Amount.jsx'
import ProductDrawer from './ProductDrawer.jsx'

const columns = [
  { title: t('fields.code'), sort: 'code', cell: ({ code }) => code },
  { title: t('fields.name'), sort: 'name', cell: ({ name }) => name },
  { title: t('fields.barcode'), cell: ({ barcode }) => barcode },
  {
    title: t('fields.minLevel'),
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
  const [filters, setFilters] = useState({})
  return (
    <RecordPage
      name="products"
      filters={filters}
      columns={columns}
      sorting={unsorted}
      Editor={ProductDrawer}>
      <ViewSwitch
        flags={['low', 'retired']}
        filters={filters}
        onChange={setFilters}
      />
    </RecordPage>
  )
}
