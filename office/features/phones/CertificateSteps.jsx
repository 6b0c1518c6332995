import { Button, List, Tabs, Text } from '@mantine/core'
import { IconDownload } from '@tabler/icons-react'
import { t } from '../../services/words.js'

const platforms = Object.entries(t('phones.platforms'))

export default function CertificateSteps({ fingerprint }) {
  return (
    <>
      <Tabs defaultValue="android">
        <Tabs.List grow>
          {platforms.map(([value, { name }]) => (
            <Tabs.Tab key={value} value={value}>
              {name}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        {platforms.map(([value, { steps }]) => (
          <Tabs.Panel key={value} value={value} pt="sm">
            <List type="ordered" size="sm" spacing={6}>
              {[t('phones.fetch'), ...steps].map((step) => (
                <List.Item key={step}>{step}</List.Item>
              ))}
            </List>
          </Tabs.Panel>
        ))}
      </Tabs>
      <Text size="xs" c="dimmed" style={{ overflowWrap: 'anywhere' }}>
        {t('phones.fingerprint', { fingerprint })}
      </Text>
      <Button
        component="a"
        href="/api/plant-certificate"
        download
        variant="default"
        leftSection={<IconDownload aria-hidden size={18} />}>
        {t('phones.download')}
      </Button>
    </>
  )
}
