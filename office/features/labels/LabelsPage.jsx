import Page from '../../components/Page.jsx'
import { t } from '../../services/words.js'

export default function LabelsPage() {
  return <Page title={t('menu.labels')} />
}
