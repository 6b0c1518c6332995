import { useState } from 'react'
import HeaderButton from '../../components/HeaderButton'
import LoadState from '../../components/LoadState'
import Screen from '../../components/Screen'
import { t } from '../../contexts/language'
import LastMovements from './LastMovements'
import ProductHeading from './ProductHeading'
import ProductScanner from './ProductScanner'
import StockByLocation from './StockByLocation'
import useProduct from './useProduct'

export default function ProductScreen({ route }) {
  const { query, product } = useProduct(route.params.id)
  const [isScanning, setIsScanning] = useState(false)
  return (
    <Screen
      scroll
      title={t('products.product')}
      actions={
        <HeaderButton
          icon="scan"
          label={t('products.scanTitle')}
          onPress={() => setIsScanning(true)}
        />
      }>
      {product ? (
        <>
          <ProductHeading product={product} />
          <StockByLocation product={product} />
          <LastMovements product={product} />
        </>
      ) : (
        <LoadState query={query} />
      )}
      {isScanning && <ProductScanner onClose={() => setIsScanning(false)} />}
    </Screen>
  )
}
