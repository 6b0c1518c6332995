import Page from '../../components/Page.jsx'
import { t } from '../../services/words.js'

export default function PlantPage() {
  return <Page title={t('menu.plant')} />
}
