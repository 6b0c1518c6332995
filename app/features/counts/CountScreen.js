import { usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'
import LoadState from '../../components/LoadState'
import Screen from '../../components/Screen'
import { useIsOnline } from '../../contexts/connection'
import { t } from '../../contexts/language'
import CountingView from './scanning/CountingView'
import SummaryView from './summary/SummaryView'
import useCount from './useCount'
import useCountPlace from './useCountPlace'

// Apart from the count, as the hook draws its component again for each scan.
function BackGuard({ place }) {
  usePreventRemove(place.hasStepBack, place.stepBack)
  return null
}

function Count({ id, from }) {
  const { query, count } = useCount(id)
  const place = useCountPlace(count)
  const isScanning = place.view === 'scanner'
  const isOnline = useIsOnline()

  // An alert may know better than the stored status, so the server is heard first.
  const [isSure, setIsSure] = useState(from === 'list')
  if (!isSure && !(isOnline && query.isFetching)) setIsSure(true)

  if (!count || (isScanning && !isSure)) {
    return (
      <Screen title={t('counts.count')}>
        <LoadState query={query} />
      </Screen>
    )
  }
  const View = isScanning ? CountingView : SummaryView
  return (
    <>
      <BackGuard place={place} />
      <View query={query} count={count} place={place} />
    </>
  )
}

export default function CountScreen({ route: { params } }) {
  return <Count key={params.id} id={params.id} from={params.from} />
}
