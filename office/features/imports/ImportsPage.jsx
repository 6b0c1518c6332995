import { Tabs } from '@mantine/core'
import { IconDownload, IconUpload } from '@tabler/icons-react'
import Page from '../../components/Page.jsx'
import { t } from '../../services/words.js'
import ExportList from './ExportList.jsx'
import ImportSteps from './ImportSteps.jsx'

export default function ImportsPage() {
  return (
    <Page title={t('menu.imports')} intro={t('imports.intro')}>
      <Tabs defaultValue="import" keepMountedMode="display-none">
        <Tabs.List mb="lg">
          <Tabs.Tab
            value="import"
            leftSection={<IconUpload aria-hidden size={18} />}>
            {t('imports.tabs.import')}
          </Tabs.Tab>
          <Tabs.Tab
            value="export"
            leftSection={<IconDownload aria-hidden size={18} />}>
            {t('imports.tabs.export')}
          </Tabs.Tab>
        </Tabs.List>
        <Tabs.Panel value="import">
          <ImportSteps />
        </Tabs.Panel>
        <Tabs.Panel value="export">
          <ExportList />
        </Tabs.Panel>
      </Tabs>
    </Page>
  )
}
