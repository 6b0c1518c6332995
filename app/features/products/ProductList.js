import { useEffect, useMemo, useRef } from 'react'
import { ActivityIndicator, Keyboard, View } from 'react-native'
import { parseSearch } from '#rules/productSearch.js'
import CardList from '../../components/CardList'
import RefreshFailure from '../../components/RefreshFailure'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { colors, layout } from '../../styles/theme'
import ProductCard from './ProductCard'
import useProductSearch from './useProductSearch'

const emptyIcons = {
  mayMiss: 'cloud-offline-outline',
  noLowMatch: 'funnel-outline',
  noMatch: 'search',
  noneLow: 'checkmark-done',
  none: 'cube-outline',
}

function whyEmpty({ q, low, mayMiss }) {
  if (mayMiss) return 'mayMiss'
  if (q) return low ? 'noLowMatch' : 'noMatch'
  return low ? 'noneLow' : 'none'
}

// The products that match what is `typed`. `intro` heads the list while nothing is.
export default function ProductList({ typed = '', low, intro, onPress }) {
  const { q, query, isSlow, failure, mayMiss } = useProductSearch(typed, low)
  const search = useMemo(() => parseSearch(q), [q])
  const reason = whyEmpty({ q, low, mayMiss })

  const list = useRef()
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false })
  }, [q, low])

  const caveat = (isSlow && 'waiting') || (mayMiss && 'partial')
  const remark = query.data?.length > 0 && caveat && (
    <View style={layout.row}>
      {isSlow && <ActivityIndicator aria-hidden color={colors.actionText} />}
      <Text variant="caption" style={layout.shrink}>
        {t(`products.${caveat}`)}
      </Text>
    </View>
  )
  const opening = !q && query.data?.length > 0 && intro

  return (
    <CardList
      ref={list}
      query={query}
      header={
        (failure || opening || remark) && (
          <>
            {failure && <RefreshFailure {...failure} />}
            {opening}
            {remark}
          </>
        )
      }
      extraData={search}
      onScrollBeginDrag={Keyboard.dismiss}
      renderItem={({ item }) => (
        <ProductCard product={item} search={search} onPress={onPress} />
      )}
      empty={{
        icon: emptyIcons[reason],
        title: t(`products.empty.${reason}.title`),
        message: t(`products.empty.${reason}.message`),
      }}
    />
  )
}
