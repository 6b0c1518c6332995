import Page from '../../components/Page.jsx'
import { t } from '../../services/words.js'

export default function KeysPage() {
  return <Page title={t('menu.keys')} />
}
