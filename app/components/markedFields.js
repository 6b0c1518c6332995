import { createContext, useMemo, useRef } from 'react'
import { Keyboard } from 'react-native'

// A message stands under its field, which must come into view with it.
const ROOM_FOR_THE_FIELD = 280

// A page gives `marks` to its content, and `showFirst` to its footer.
export const MarkedFields = createContext({})

const topOf = (view, content) =>
  new Promise((resolve) => view.measureLayout(content, (_x, y) => resolve(y)))

// Lets a page scroll to the first of the FieldErrors that it holds.
export function useMarkedFields() {
  const scroller = useRef()
  return useMemo(() => {
    const marks = new Set()
    async function showFirst() {
      if (!scroller.current || marks.size === 0) return
      Keyboard.dismiss()
      const content = scroller.current.getInnerViewRef()
      const tops = await Promise.all(
        [...marks].map((mark) => topOf(mark.current, content))
      )
      const y = Math.max(0, Math.min(...tops) - ROOM_FOR_THE_FIELD)
      scroller.current?.scrollTo({ y, animated: false })
    }
    return { scroller, inContent: { marks }, inFooter: { showFirst } }
  }, [])
}
