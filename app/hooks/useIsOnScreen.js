import { useEffect, useState } from 'react'
import { useIsInView } from '../contexts/inView'

// True from the frame after a screen or pane has come into view, until it leaves.
export default function useIsOnScreen() {
  const isInView = useIsInView()
  const [isDrawn, setIsDrawn] = useState(false)
  useEffect(() => {
    if (!isInView) return
    const frame = requestAnimationFrame(() => setIsDrawn(true))
    return () => {
      cancelAnimationFrame(frame)
      setIsDrawn(false)
    }
  }, [isInView])
  return isInView && isDrawn
}
