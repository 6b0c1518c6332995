import { useNavigation } from '@react-navigation/native'
import { memo, useDeferredValue, useEffect, useMemo } from 'react'
import Deferred from '../components/Deferred'
import { InView, useIsInView } from '../contexts/inView'
import { forgetLaterPages } from '../hooks/usePages'
import { afterFrame } from '../utils/afterFrame'
import { PaneLayer } from './layers'

// Keeps its state while hidden. A tap shows it first, and then fills it. Only then
// does the route come to name it, and the pane before it hear that it was left.
function Pane({ pane: { name, component: Content }, isCurrent, isRouted }) {
  const navigation = useNavigation()
  const isHomeInView = useIsInView()
  const isFilled = useDeferredValue(isCurrent, false)
  const isChosen = isFilled || isRouted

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
      <InView value={isChosen && isHomeInView}>{content}</InView>
    </PaneLayer>
  )
}

export default memo(Pane)
