import { useCallback } from 'react'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { colors } from '../../styles/theme'
import { useCatalogue } from './catalogue'
import { amountText } from './looks'

// Says why a product is low, which its total alone may not. A list's rows come
// without their levels, so these are the catalogue's, if its total agrees.
export default function LowPlaces({ product }) {
  const { id, onHand, minLevel } = product
  const stored = useCatalogue(useCallback((held) => held.byId(id), [id]))
  const places = (stored?.onHand === onHand ? stored.stock : [])
    .filter(({ qty }) => qty < minLevel)
    .map(
      ({ locationName, qty }) => `${locationName}: ${amountText(qty, product)}`
    )
  return (
    <Text variant="caption" color={colors.amber} numberOfLines={2}>
      {t(places.length > 0 ? 'products.lowIn' : 'products.lowSomewhere', {
        places: places.join(' · '),
        minimum: amountText(minLevel, product),
      })}
    </Text>
  )
}
