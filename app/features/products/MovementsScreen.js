import Card from '../../components/Card'
import List from '../../components/List'
import LoadState from '../../components/LoadState'
import Screen from '../../components/Screen'
import { t } from '../../contexts/language'
import usePages from '../../hooks/usePages'
import MovementRow from './MovementRow'
import ProductName from './ProductName'
import useProduct from './useProduct'

export default function MovementsScreen({ route }) {
  const { query, product } = useProduct(route.params.id)
  const movements = usePages(`/products/${route.params.id}/movements`)
  return (
    <Screen title={t('products.movements')}>
      {product ? (
        <List
          query={movements}
          // No row takes the focus, so a keyboard scrolls the list itself.
          tabIndex={0}
          keyExtractor={({ seq }) => String(seq)}
          header={<ProductName product={product} />}
          renderItem={({ item }) => (
            <Card>
              <MovementRow movement={item} product={product} />
            </Card>
          )}
          empty={{ icon: 'swap-vertical', title: t('products.noMovements') }}
        />
      ) : (
        <LoadState query={query} />
      )}
    </Screen>
  )
}
