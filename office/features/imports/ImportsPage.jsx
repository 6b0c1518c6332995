import Page from '../../components/Page.jsx'
import { t } from '../../services/words.js'

export default function ImportsPage() {
  return <Page title={t('menu.imports')} />
}
