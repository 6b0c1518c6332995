import { useEffect, useState } from 'react'

// Follows `props` a frame later. useDeferredValue will not do above a FlashList, which
// takes in new rows as it renders, and throws if React then drops that render.
export default function useFrameLater(props) {
  const [shown, setShown] = useState(props)
  useEffect(() => {
    const frame = requestAnimationFrame(() => setShown(props))
    return () => cancelAnimationFrame(frame)
  }, [props])
  return shown
}
