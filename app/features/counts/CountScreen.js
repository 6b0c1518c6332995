import { useState } from 'react'
import LoadState from '../../components/LoadState'
import Screen from '../../components/Screen'
import { useIsOnline } from '../../contexts/connection'
import { t } from '../../contexts/language'
import CountingView from './CountingView'
import SummaryView from './SummaryView'
import useCount from './useCount'
import useCountPlace from './useCountPlace'

function Count({ id, from }) {
  const { query, count } = useCount(id)
  const { view, ...place } = useCountPlace(count)
  const isOnline = useIsOnline()

  // An alert may know better than the stored status, so the server is heard first.
  const [isSure, setIsSure] = useState(from === 'list')
  if (!isSure && !(isOnline && query.isFetching)) setIsSure(true)

  if (!count || (view === 'scanner' && !isSure)) {
    return (
      <Screen title={t('counts.count')}>
        <LoadState query={query} />
      </Screen>
    )
  }
  const View = view === 'scanner' ? CountingView : SummaryView
  const title = t('counts.title', count.session)
  return <View title={title} query={query} count={count} {...place} />
}

export default function CountScreen({ route: { params } }) {
  return <Count key={params.id} id={params.id} from={params.from} />
}
