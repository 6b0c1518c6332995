import debounce from 'lodash.debounce'
import { useEffectEvent, useLayoutEffect } from 'react'

const SCROLL_PAUSE = 150

const indexOf = (cell) => Number(cell.dataset.index)
const isInUse = (cell) => cell.matches(':active, :focus-within')
const follows = (cell, other) =>
  other.compareDocumentPosition(cell) & Node.DOCUMENT_POSITION_FOLLOWING

const disordered = new Set()

// FlashList reuses a cell wherever it stands in the page, whose order the Tab key and
// screen readers follow. The cell in use stays, as a move would drop its focus or tap.
function putInOrder(list) {
  disordered.delete(list)
  const cells = [...list.children].sort((a, b) => indexOf(a) - indexOf(b))
  const fixed = cells.some(isInUse)
    ? cells.findIndex(isInUse)
    : Math.floor(cells.length / 2)
  for (let at = fixed + 1; at < cells.length; at++)
    if (follows(cells[at - 1], cells[at])) cells[at - 1].after(cells[at])
  for (let at = fixed - 1; at >= 0; at--)
    if (follows(cells[at], cells[at + 1])) cells[at + 1].before(cells[at])
}

const orderAfterScroll = debounce(
  () => disordered.forEach(putInOrder),
  SCROLL_PAUSE
)

function keepInOrder(list) {
  if (list.querySelector(':focus-visible')) return putInOrder(list)
  disordered.add(list)
  orderAfterScroll()
}

export default function ListCell({ ref, index, onLayout, style, children }) {
  useLayoutEffect(() => keepInOrder(ref.current.parentNode), [ref, index])

  // A View would measure all its ancestors too, and report after the row has gone.
  const report = useEffectEvent((layout) =>
    onLayout({ nativeEvent: { layout } })
  )
  useLayoutEffect(() => {
    const observer = new ResizeObserver(([size]) => report(size.contentRect))
    observer.observe(ref.current)
    return () => observer.disconnect()
  }, [ref])

  return (
    <div ref={ref} data-index={index} style={{ display: 'flex', ...style }}>
      {children}
    </div>
  )
}
