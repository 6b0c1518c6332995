import { use, useEffect, useState } from 'react'
import { Shown } from '../contexts/inView'

// True from the frame after a screen or pane has come into view, until it leaves.
export default function useIsOnScreen() {
  const isShown = use(Shown)
  const [isDrawn, setIsDrawn] = useState(false)
  useEffect(() => {
    if (!isShown) return
    const frame = requestAnimationFrame(() => setIsDrawn(true))
    return () => {
      cancelAnimationFrame(frame)
      setIsDrawn(false)
    }
  }, [isShown])
  return isShown && isDrawn
}
