import { Box, Divider, Group, Stack } from '@mantine/core'
import { useQuery } from '@tanstack/react-query'
import { Fragment } from 'react'
import SectionCard from '../../components/SectionCard.jsx'
import TextLink from '../../components/TextLink.jsx'
import Time from '../../components/Time.jsx'
import TwoLines from '../../components/TwoLines.jsx'
import { t } from '../../services/words.js'

export default function LastChanges() {
  const { data } = useQuery({ queryKey: ['/audit-log', { limit: 5 }] })
  if (!data) return null
  return (
    <SectionCard
      title={t('home.lastChanges')}
      aside={<TextLink to="/audit">{t('home.allChanges')}</TextLink>}>
      <Stack gap={8}>
        {data.items.map(({ kind, label, action, userName, at }, place) => (
          <Fragment key={place}>
            {place > 0 && <Divider />}
            <Group justify="space-between" wrap="nowrap">
              <Box style={{ overflowWrap: 'anywhere' }}>
                <TwoLines
                  first={label}
                  second={`${t(`audit.kinds.${kind}`)} · ${t(`audit.actions.${action}`)}`}
                  fw={600}
                />
              </Box>
              <Box ta="right">
                <TwoLines first={userName} second={<Time at={at} />} />
              </Box>
            </Group>
          </Fragment>
        ))}
      </Stack>
    </SectionCard>
  )
}
