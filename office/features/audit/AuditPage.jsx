import Page from '../../components/Page.jsx'
import { t } from '../../services/words.js'

export default function AuditPage() {
  return <Page title={t('menu.audit')} />
}
