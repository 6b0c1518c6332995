import { useRoute } from '@react-navigation/native'
import { useCallback, useState } from 'react'

const withFirst = (first, panes) => [
  first,
  ...panes.filter((pane) => pane !== first),
]

// Which of `panes` have been shown, with the current one first. That is the one
// which the route's `pane` names, or which has been tapped since.
export default function useVisitedPanes(panes) {
  const { params } = useRoute()
  const routed = panes.find(({ name }) => name === params?.pane) ?? panes[0]
  const [visited, setVisited] = useState([routed])
  const [current] = visited

  const [knownParams, setKnownParams] = useState(params)
  if (params !== knownParams || !panes.includes(current)) {
    setKnownParams(params)
    setVisited(withFirst(routed, visited))
  }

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

  return { current, routed, visited, show }
}
