import { useMemo } from 'react'
import { View } from 'react-native'
import Screen from '../components/Screen'
import Segments from '../components/Segments'
import { t } from '../contexts/language'
import { useUser } from '../contexts/session'
import { layout } from '../styles/theme'
import Pane from './Pane'
import TabBar from './TabBar'
import { tabsOf } from './tabs'
import useBackToFirstPane from './useBackToFirstPane'
import useVisitedPanes from './useVisitedPanes'

function headerOf(current, panes, show) {
  const segments = panes
    .filter(({ tab }) => tab === current.tab)
    .map(({ name }) => ({ value: name, label: t(`panes.${name}`) }))
  return {
    title: t(`tabs.${current.tab}`),
    actions: current.Actions && <current.Actions />,
    underHeader: segments.length > 1 && (
      <Segments options={segments} value={current.name} onChange={show} />
    ),
  }
}

export default function HomeScreen() {
  const user = useUser()
  const tabs = useMemo(() => tabsOf(user), [user])
  const panes = useMemo(() => tabs.flatMap((tab) => tab.panes), [tabs])
  const { current, routed, visited, show } = useVisitedPanes(panes)
  const header = useMemo(
    () => headerOf(current, panes, show),
    [current, panes, show]
  )
  useBackToFirstPane(panes[0], current)

  return (
    <View style={layout.canvas}>
      <Screen {...header}>
        {panes
          .filter((pane) => visited.includes(pane))
          .map((pane) => (
            <Pane
              key={pane.name}
              pane={pane}
              isCurrent={pane === current}
              isRouted={pane === routed}
            />
          ))}
      </Screen>
      <TabBar tabs={tabs} current={current.tab} onChange={show} />
    </View>
  )
}
