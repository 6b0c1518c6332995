import {
  Card,
  Paper,
  Select,
  SimpleGrid,
  Stack,
  Text,
  Title,
} from '@mantine/core'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { colors } from '#rules/theme.js'
import Barcode from '../../components/Barcode.jsx'
import LoadState from '../../components/LoadState.jsx'
import Page from '../../components/Page.jsx'
import { t } from '../../services/words.js'
import CertificateSteps from './CertificateSteps.jsx'

function StepCard({ title, link, children }) {
  return (
    <Card>
      <Stack>
        <Title order={2} size={18} c={colors.heading}>
          {title}
        </Title>
        {link && (
          <Stack gap="xs" align="center">
            <Paper
              role="img"
              aria-label={t('phones.codeOf', { link })}
              bg={colors.paper}
              p={24}
              lh={0}>
              <Barcode text={link} width={190} height={190} />
            </Paper>
            <Text size="sm" fw={600} style={{ overflowWrap: 'anywhere' }}>
              {link}
            </Text>
          </Stack>
        )}
        {children}
      </Stack>
    </Card>
  )
}

export default function PhonesPage() {
  const query = useQuery({ queryKey: ['/phone-access'] })
  const [chosen, setChosen] = useState(null)
  if (!query.data) return <LoadState query={query} />

  const { addresses, certificate } = query.data
  const address =
    chosen ?? addresses.find((url) => url === location.origin) ?? addresses[0]
  return (
    <Page title={t('menu.phones')} intro={t('phones.intro')}>
      {addresses.length > 1 && (
        <Select
          label={t('phones.address')}
          description={t('phones.addressHelp')}
          data={addresses}
          value={address}
          onChange={setChosen}
          allowDeselect={false}
          maw={420}
        />
      )}
      <SimpleGrid cols={{ base: 1, md: 2 }}>
        <StepCard
          title={t('phones.trust')}
          link={certificate && `${address}/api/plant-certificate`}>
          {certificate ? (
            <CertificateSteps {...certificate} />
          ) : (
            <Text size="sm">{t('phones.noCertificate')}</Text>
          )}
        </StepCard>
        <StepCard title={t('phones.connect')} link={address}>
          <Text size="sm">{t('phones.installedApp')}</Text>
          <Text size="sm">{t('phones.webApp')}</Text>
        </StepCard>
      </SimpleGrid>
    </Page>
  )
}
