import { Group, Select, SimpleGrid, Stack, Text } from '@mantine/core'
import { useState } from 'react'
import Notice from '../../components/Notice.jsx'
import SectionCard from '../../components/SectionCard.jsx'
import { t } from '../../services/words.js'
import CertificateSteps from './CertificateSteps.jsx'
import LinkCode from './LinkCode.jsx'

const isLoopback = (url) =>
  /^(localhost$|127\.|\[::1\])/.test(new URL(url).hostname)

export default function ConnectSteps({ addresses, certificate }) {
  const [address, setAddress] = useState(
    addresses.find((url) => url === location.origin) ?? addresses[0]
  )
  return (
    <>
      {addresses.length > 1 && (
        <Select
          label={t('phones.address')}
          description={t('phones.addressHelp')}
          data={addresses}
          value={address}
          onChange={setAddress}
          maw={420}
        />
      )}
      <Notice kind="warning">
        {isLoopback(address) && t('phones.loopback')}
      </Notice>
      <SimpleGrid cols={{ base: 1, md: certificate ? 2 : 1 }}>
        {certificate && (
          <SectionCard title={t('phones.trust')}>
            <LinkCode link={`${address}/api/plant-certificate`} />
            <CertificateSteps {...certificate} />
          </SectionCard>
        )}
        <SectionCard
          title={t(certificate ? 'phones.thenConnect' : 'phones.connect')}>
          <Group gap="xl" justify="center">
            <LinkCode link={address} />
            <Stack flex="1 1 320px">
              {['installedApp', 'webApp'].map((way) => (
                <div key={way}>
                  <Text size="sm" fw={600}>
                    {t(`phones.${way}.title`)}
                  </Text>
                  <Text size="sm">{t(`phones.${way}.help`)}</Text>
                </div>
              ))}
              {!certificate && (
                <Text size="sm" c="dimmed">
                  {t('phones.noCertificate')}
                </Text>
              )}
            </Stack>
          </Group>
        </SectionCard>
      </SimpleGrid>
    </>
  )
}
