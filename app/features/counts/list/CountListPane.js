import { useState } from 'react'
import CardList from '../../../components/CardList'
import Choices from '../../../components/Choices'
import FloatingButton from '../../../components/FloatingButton'
import { t } from '../../../contexts/language'
import { useMay } from '../../../contexts/session'
import useCountEvents from '../useCountEvents'
import CountCard from './CountCard'
import StartCountSheet from './StartCountSheet'
import useCountSessions, { sessionFilters } from './useCountSessions'

export default function CountListPane() {
  const mayManage = useMay('counts.manage')
  const [filter, setFilter] = useState('running')
  const [isStarting, setIsStarting] = useState(false)
  const query = useCountSessions(filter)
  useCountEvents(query)
  const nextStep = mayManage ? 'start' : 'wait'

  return (
    <>
      <CardList
        query={query}
        renderItem={({ item }) => <CountCard session={item} />}
        header={
          <Choices
            columns={2}
            label={t('panes.counts')}
            value={filter}
            onChange={setFilter}
            options={Object.keys(sessionFilters).map((value) => ({
              value,
              label: t(`counts.filters.${value}`),
            }))}
          />
        }
        empty={{
          icon: 'clipboard-outline',
          title: t(`counts.empty.${filter}`),
          message: t(
            `counts.empty.${filter === 'ended' ? 'history' : nextStep}`
          ),
        }}
      />
      {mayManage && (
        <FloatingButton
          label={t('counts.start.action')}
          onPress={() => setIsStarting(true)}
        />
      )}
      {isStarting && <StartCountSheet onClose={() => setIsStarting(false)} />}
    </>
  )
}
