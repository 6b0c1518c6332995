import { useState } from 'react'
import FigureCards from '../../components/FigureCards'
import HeaderButton from '../../components/HeaderButton'
import LoadState from '../../components/LoadState'
import RefreshFailure from '../../components/RefreshFailure'
import Screen from '../../components/Screen'
import { t } from '../../contexts/language'
import LastMovements from './LastMovements'
import ProductName from './ProductName'
import ProductScanner from './ProductScanner'
import StockByLocation from './StockByLocation'
import { amountText, levelColor } from './looks'
import useProduct from './useProduct'

const figuresOf = (product) =>
  ['onHand', 'minLevel'].map((name) => ({
    label: t(`products.${name}`),
    value: amountText(product[name], product),
    valueColor: levelColor(product[name]),
  }))

export default function ProductScreen({ route }) {
  const { query, product, readAt } = useProduct(route.params.id)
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
          <RefreshFailure query={query} since={readAt} />
          <ProductName product={product} />
          <FigureCards figures={figuresOf(product)} />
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
