import { FlashList } from '@shopify/flash-list'
import { memo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import useDrawAhead from '../hooks/useDrawAhead'
import useFrameLater from '../hooks/useFrameLater'
import useIsOnScreen from '../hooks/useIsOnScreen'
import useNextPage from '../hooks/useNextPage'
import { forgetLaterPages } from '../hooks/usePages'
import { layout, space } from '../styles/theme'
import EmptyState from './EmptyState'
import ListCell from './ListCell'
import LoadState from './LoadState'
import RefreshFailure, { hasRefreshFailed } from './RefreshFailure'

const NO_ROWS = []

const Gap = () => <View style={styles.gap} />
const byId = (item) => item.id
// New rows arrive at the top, and must come into view there.
const followTop = { disabled: true }

function Rows({
  isOnScreen: _isOnScreen,
  query,
  items,
  header,
  empty,
  wide,
  ...list
}) {
  const [isPulled, setIsPulled] = useState(false)

  async function pull() {
    setIsPulled(true)
    await query.refetch()
    setIsPulled(false)
  }

  return (
    <View style={[layout.fill, !wide && layout.column]}>
      <FlashList
        data={items}
        keyExtractor={byId}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={
          header || hasRefreshFailed(query) ? (
            <View style={styles.header}>
              <RefreshFailure query={query} />
              {header}
            </View>
          ) : null
        }
        ListEmptyComponent={
          query.data ? <EmptyState {...empty} /> : <LoadState query={query} />
        }
        ListFooterComponent={
          query.hasNextPage ? <LoadState query={query} /> : null
        }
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

// Out of view it stands still. That saves work, and in a hidden pane FlashList
// has shut down: it would throw if its rows changed.
const StillRows = memo(Rows, (_before, { isOnScreen }) => !isOnScreen)

// A list with its loading, error and empty states. It pulls to refresh, and
// pages as it scrolls when `query` comes from usePages.
export default function List(props) {
  // A key or a tap is answered first, and the rows follow.
  const shown = useFrameLater(props)
  const { query, items = query.data ?? NO_ROWS } = shown
  const isOnScreen = useIsOnScreen()
  return (
    <StillRows
      {...shown}
      items={items}
      header={props.header}
      isOnScreen={isOnScreen}
      drawDistance={useDrawAhead(isOnScreen && items.length > 0)}
      onEndReached={useNextPage(props.query)}
    />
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
