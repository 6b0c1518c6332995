import Screen from '../../components/Screen'
import { t } from '../../contexts/language'
import ProductList from './ProductList'
import useOpenProduct from './useOpenProduct'

export default function LowStockScreen() {
  return (
    <Screen title={t('products.lowStock')}>
      <ProductList low onPress={useOpenProduct()} />
    </Screen>
  )
}
