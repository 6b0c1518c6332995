import { useState } from 'react'
import Sheet from '../../components/Sheet'
import { t } from '../../contexts/language'
import ProductList from './ProductList'
import SearchBox from './SearchBox'

export default function ProductPicker({ onPick, onClose }) {
  const [typed, setTyped] = useState('')
  return (
    <Sheet title={t('products.choose')} onClose={onClose}>
      <SearchBox autoFocus value={typed} onChange={setTyped} />
      <ProductList typed={typed} onPress={onPick} />
    </Sheet>
  )
}
