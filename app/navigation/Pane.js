import { useNavigation } from '@react-navigation/native'
import { memo, use, useDeferredValue, useEffect, useMemo } from 'react'
import Deferred from '../components/Deferred'
import { InView, Shown } from '../contexts/inView'
import { forgetLaterPages } from '../hooks/usePages'
import { afterFrame } from '../utils/afterFrame'
import { PaneLayer } from './layers'

// Keeps its state while hidden. A tap shows it first, and then fills it. Only then
// does the route come to name it, and the pane before it hear that it was left.
function Pane({ pane: { name, component: Content }, isCurrent, isRouted }) {
  const navigation = useNavigation()
  const isFilled = useDeferredValue(isCurrent, false)
  const isChosen = isFilled || isRouted
  // A hidden pane does not listen, and so is not drawn again as screens come and go.
  const isShown = isCurrent && use(Shown)
  const isInView = isChosen && use(InView)

  const isAheadOfRoute = isCurrent && isFilled && !isRouted
  useEffect(() => {
    if (!isAheadOfRoute) return
    return afterFrame(() => navigation.setParams({ pane: name }))
  }, [navigation, name, isAheadOfRoute])

  useEffect(() => {
    if (!isCurrent && !isChosen) forgetLaterPages({ type: 'inactive' })
  }, [isCurrent, isChosen])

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
      <Shown value={isShown}>
        <InView value={isInView}>{content}</InView>
      </Shown>
    </PaneLayer>
  )
}

export default memo(Pane)
