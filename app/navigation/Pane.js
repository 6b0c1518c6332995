import { memo, useDeferredValue, useEffect, useMemo } from 'react'
import Deferred from '../components/Deferred'
import { InView, useIsInView } from '../contexts/inView'
import { forgetLaterPages } from '../hooks/usePages'
import { PaneLayer } from './layers'

// Keeps its state while hidden. It is shown or hidden first, and its content hears of that next.
function Pane({ component: Content, isCurrent }) {
  const isHomeInView = useIsInView()
  const isChosen = useDeferredValue(isCurrent)

  useEffect(() => {
    if (!isChosen) forgetLaterPages({ type: 'inactive' })
  }, [isChosen])

  const content = useMemo(
    () => (
      <Deferred>
        <Content />
      </Deferred>
    ),
    [Content]
  )
  return (
    <PaneLayer isHidden={!isCurrent}>
      <InView value={isChosen && isHomeInView}>{content}</InView>
    </PaneLayer>
  )
}

export default memo(Pane)
