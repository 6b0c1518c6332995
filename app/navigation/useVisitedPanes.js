import { useNavigation, useRoute } from '@react-navigation/native'
import { useCallback, useEffect, useState } from 'react'
import { afterFrame } from '../utils/afterFrame'

const withFirst = (first, panes) => [
  first,
  ...panes.filter((pane) => pane !== first),
]

// Which of `panes` have been shown, with the current one first. The route's `pane`
// names it, but follows a tap only once that is drawn, as the navigator is slow.
export default function useVisitedPanes(panes) {
  const navigation = useNavigation()
  const { params } = useRoute()
  const routed = panes.find(({ name }) => name === params?.pane) ?? panes[0]
  const [visited, setVisited] = useState([routed])
  const [current] = visited

  const [knownParams, setKnownParams] = useState(params)
  if (params !== knownParams || !panes.includes(current)) {
    setKnownParams(params)
    setVisited(withFirst(routed, visited))
  }

  useEffect(() => {
    if (current === routed) return
    return afterFrame(() => navigation.setParams({ pane: current.name }))
  }, [navigation, current, routed])

  // Takes the name of a pane, or of a tab, which opens where it was left.
  const show = useCallback(
    (wanted) =>
      setVisited((before) => {
        const next = [...before, ...panes].find(
          (pane) =>
            panes.includes(pane) && [pane.name, pane.tab].includes(wanted)
        )
        return withFirst(next, before)
      }),
    [panes]
  )

  return { current, visited, show }
}
