import Page from '../../components/Page.jsx'
import { t } from '../../services/words.js'

export default function PhonesPage() {
  return <Page title={t('menu.phones')} />
}
