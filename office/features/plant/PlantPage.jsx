import { useQuery } from '@tanstack/react-query'
import LoadState from '../../components/LoadState.jsx'
import Page from '../../components/Page.jsx'
import { t } from '../../services/words.js'
import PlantForm from './PlantForm.jsx'

export default function PlantPage() {
  const query = useQuery({ queryKey: ['/plant'] })
  return (
    <Page title={t('menu.plant')} intro={t('plant.intro')}>
      {query.data && query.isFetchedAfterMount ? (
        <PlantForm plant={query.data} />
      ) : (
        <LoadState query={query} />
      )}
    </Page>
  )
}
