import { useQuery } from '@tanstack/react-query'
import { SECOND } from '#rules/time.js'
import LoadState from '../../components/LoadState.jsx'
import Page from '../../components/Page.jsx'
import { t } from '../../services/words.js'
import HealthCards from './HealthCards.jsx'
import SetUpSteps from './SetUpSteps.jsx'

export default function HomePage() {
  const plant = useQuery({ queryKey: ['/plant'] }).data
  const query = useQuery({
    queryKey: ['/overview'],
    refetchInterval: 30 * SECOND,
  })
  if (!query.data) return <LoadState query={query} />

  const isSetUp = Object.values(query.data.setUp).every(Boolean)
  const parts = [
    <SetUpSteps key="steps" done={query.data.setUp} />,
    <HealthCards key="health" overview={query.data} />,
  ]
  return (
    <Page
      title={plant?.name ?? t('menu.home')}
      intro={t(isSetUp ? 'home.running' : 'home.starting')}>
      {isSetUp ? parts.toReversed() : parts}
    </Page>
  )
}
