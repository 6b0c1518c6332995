import { Activity, useMemo, useState } from 'react'
import { View } from 'react-native'
import Deferred from '../components/Deferred'
import Screen from '../components/Screen'
import Segments from '../components/Segments'
import { InView, useIsInView } from '../contexts/inView'
import { t } from '../contexts/language'
import { useUser } from '../contexts/session'
import { layout } from '../styles/theme'
import TabBar from './TabBar'
import { tabsOf } from './tabs'
import useBackToFirstPane from './useBackToFirstPane'

// Keeps its state while hidden, and is then not drawn again as other screens come and go.
function Pane({ component: Content, isCurrent }) {
  const isHomeInView = useIsInView()
  const content = useMemo(
    () => (
      <Deferred>
        <Content />
      </Deferred>
    ),
    [Content]
  )
  return (
    <Activity mode={isCurrent ? 'visible' : 'hidden'}>
      <InView value={isCurrent && isHomeInView}>{content}</InView>
    </Activity>
  )
}

// Shows the pane that `route.params.pane` names.
export default function HomeScreen({ navigation, route }) {
  const tabs = tabsOf(useUser())
  const panes = tabs.flatMap((tab) => tab.panes)
  const current =
    panes.find(({ name }) => name === route.params?.pane) ?? panes[0]
  const siblings = panes.filter(({ tab }) => tab === current.tab)

  useBackToFirstPane(panes[0], current)

  const [visited, setVisited] = useState([current])
  if (visited[0] !== current)
    setVisited([current, ...visited.filter((pane) => pane !== current)])

  const show = (pane) => navigation.setParams({ pane })
  const showTab = (key) =>
    show([...visited, ...panes].find(({ tab }) => tab === key).name)
  const segments = siblings.map(({ name }) => ({
    value: name,
    label: t(`panes.${name}`),
  }))

  return (
    <View style={layout.canvas}>
      <Screen
        title={t(`tabs.${current.tab}`)}
        actions={current.Actions && <current.Actions />}
        underHeader={
          siblings.length > 1 && (
            <Segments options={segments} value={current.name} onChange={show} />
          )
        }>
        {panes
          .filter((pane) => visited.includes(pane))
          .map((pane) => (
            <Pane
              key={pane.name}
              component={pane.component}
              isCurrent={pane === current}
            />
          ))}
      </Screen>
      <TabBar tabs={tabs} current={current.tab} onChange={showTab} />
    </View>
  )
}
