import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import useNextPage from '../hooks/useNextPage'
import { forgetLaterPages } from '../hooks/usePages'
import { layout, space } from '../styles/theme'
import EmptyState from './EmptyState'
import ListCell from './ListCell'
import LoadState from './LoadState'

// As on phones. The web's default draws twice as much that is out of sight.
const DRAW_AHEAD = 250

const Gap = () => <View style={styles.gap} />
const byId = (item) => item.id
// New rows arrive at the top, and must come into view there.
const followTop = { disabled: true }

// A list with its loading, error and empty states. It pulls to refresh, and
// pages as it scrolls when `query` comes from usePages.
export default function List({
  query,
  items = query.data,
  header,
  empty,
  wide,
  ...list
}) {
  const [isPulled, setIsPulled] = useState(false)
  const askForNextPage = useNextPage(query)

  async function pull() {
    setIsPulled(true)
    await query.refetch()
    setIsPulled(false)
  }

  return (
    <View style={[layout.fill, !wide && layout.column]}>
      <FlashList
        data={items ?? []}
        keyExtractor={byId}
        CellRendererComponent={ListCell}
        drawDistance={DRAW_AHEAD}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={
          header ? <View style={styles.header}>{header}</View> : null
        }
        ListEmptyComponent={
          query.data ? <EmptyState {...empty} /> : <LoadState query={query} />
        }
        ListFooterComponent={
          query.hasNextPage ? <LoadState query={query} /> : null
        }
        onEndReached={askForNextPage}
        onStartReached={() => forgetLaterPages()}
        onEndReachedThreshold={1}
        refreshing={isPulled}
        onRefresh={pull}
        maintainVisibleContentPosition={followTop}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...list}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  // The last row can scroll clear of a floating button.
  content: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: 88,
  },
  header: { gap: 10, paddingBottom: space.md },
  gap: { height: 10 },
})
