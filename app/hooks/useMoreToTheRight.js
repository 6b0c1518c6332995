import { useRef, useState } from 'react'
import { space } from '../styles/theme'

// Says whether a row that scrolls sideways hides more than its margin. `measures` are props for its ScrollView.
export default function useMoreToTheRight() {
  const [hasMore, setHasMore] = useState(false)
  const known = useRef({ scrolled: 0 })
  function note(changes) {
    const { content, shown, scrolled } = Object.assign(known.current, changes)
    setHasMore(content - shown - scrolled > space.lg)
  }
  const measures = {
    onLayout: ({ nativeEvent }) => note({ shown: nativeEvent.layout.width }),
    onContentSizeChange: (content) => note({ content }),
    onScroll: ({ nativeEvent }) =>
      note({ scrolled: nativeEvent.contentOffset.x }),
    scrollEventThrottle: 16,
  }
  return { hasMore, measures }
}
