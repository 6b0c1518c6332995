import Page from '../../components/Page.jsx'
import { t } from '../../services/words.js'

export default function HomePage() {
  return <Page title={t('menu.home')} />
}
