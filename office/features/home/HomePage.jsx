import { useQuery } from '@tanstack/react-query'
import { SECOND } from '#rules/time.js'
import Heading from '../../components/Heading.jsx'
import LoadState from '../../components/LoadState.jsx'
import Page from '../../components/Page.jsx'
import { t } from '../../services/words.js'
import SpareCards from '../bladders/SpareCards.jsx'
import HealthCards from './HealthCards.jsx'
import LastChanges from './LastChanges.jsx'
import SetUpSteps from './SetUpSteps.jsx'

function RunningPlant({ overview }) {
  return (
    <>
      <HealthCards overview={overview} />
      <SetUpSteps done={overview.setUp} onlyLeft />
      <SpareCards heading={<Heading mb={-8}>{t('home.spares')}</Heading>} />
      <LastChanges />
    </>
  )
}

function NewPlant({ overview }) {
  return (
    <>
      <SetUpSteps done={overview.setUp} />
      <HealthCards overview={overview} />
    </>
  )
}

export default function HomePage() {
  const plant = useQuery({ queryKey: ['/plant'] }).data
  const query = useQuery({
    queryKey: ['/overview'],
    refetchInterval: 30 * SECOND,
  })
  // Health that cannot be checked is not shown as good.
  const overview = query.isError ? undefined : query.data
  const isNew = overview?.setUp.cures === false
  const Plant = isNew ? NewPlant : RunningPlant
  return (
    <Page
      title={plant?.name ?? t('menu.home')}
      intro={t(isNew ? 'home.starting' : 'home.running')}>
      {overview ? <Plant overview={overview} /> : <LoadState query={query} />}
    </Page>
  )
}
