import Page from '../../components/Page.jsx'
import { t } from '../../services/words.js'

export default function ProductsPage() {
  return <Page title={t('menu.products')} />
}
