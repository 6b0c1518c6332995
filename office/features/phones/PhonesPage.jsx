import { useQuery } from '@tanstack/react-query'
import LoadState from '../../components/LoadState.jsx'
import Page from '../../components/Page.jsx'
import { t } from '../../services/words.js'
import ConnectSteps from './ConnectSteps.jsx'

export default function PhonesPage() {
  const query = useQuery({ queryKey: ['/phone-access'] })
  return (
    <Page title={t('menu.phones')} intro={t('phones.intro')}>
      {query.data ? (
        <ConnectSteps {...query.data} />
      ) : (
        <LoadState query={query} />
      )}
    </Page>
  )
}
