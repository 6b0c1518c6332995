import Page from '../../components/Page.jsx'
import { t } from '../../services/words.js'

export default function MailPage() {
  return <Page title={t('menu.mail')} />
}
