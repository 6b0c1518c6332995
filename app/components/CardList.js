import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import useIsTablet from '../hooks/useIsTablet'
import { layout, space } from '../styles/theme'
import List from './List'

const isHeading = (item) => Boolean(item.heading)

function inPairs(items) {
  const rows = []
  for (const item of items) {
    const last = rows.at(-1)
    if (last?.length === 1 && !isHeading(last[0]) && !isHeading(item))
      last.push(item)
    else rows.push([item])
  }
  return rows
}

const forPairs = ({ renderItem, keyExtractor, getItemType }) => ({
  keyExtractor: ([first]) => keyExtractor?.(first) ?? first.id,
  getItemType: ([first]) => getItemType?.(first),
  renderItem: ({ item: [left, right] }) =>
    isHeading(left) ? (
      renderItem({ item: left })
    ) : (
      <View style={styles.pair}>
        <View style={layout.fill}>{renderItem({ item: left })}</View>
        <View style={layout.fill}>{right && renderItem({ item: right })}</View>
      </View>
    ),
})

// A List whose cards stand in two columns on a tablet, where they grow to their
// neighbour's height. An item with a `heading` spans both.
export default function CardList({ query, items = query.data, ...list }) {
  const isTablet = useIsTablet()
  const rows = useMemo(
    () => (isTablet ? inPairs(items ?? []) : items),
    [isTablet, items]
  )
  return (
    <List
      wide
      query={query}
      items={rows}
      {...list}
      {...(isTablet && forPairs(list))}
    />
  )
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.cards },
})
