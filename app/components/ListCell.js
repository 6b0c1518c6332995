import { useLayoutEffect, useRef } from 'react'
import { View } from 'react-native'

// A row's size is reported a moment late, to the handler that it had then.
// FlashList throws if it has shrunk meanwhile, so only the current handler is told.
export default function ListCell({ onLayout, ...props }) {
  const handler = useRef()
  useLayoutEffect(() => {
    handler.current = onLayout
    return () => void (handler.current = null)
  }, [onLayout])
  return <View onLayout={(event) => handler.current?.(event)} {...props} />
}
