import Page from '../../components/Page.jsx'
import { t } from '../../services/words.js'

export default function LocationsPage() {
  return <Page title={t('menu.locations')} />
}
