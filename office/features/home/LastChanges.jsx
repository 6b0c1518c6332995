import { Table } from '@mantine/core'
import { useQuery } from '@tanstack/react-query'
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
      <Table horizontalSpacing={0}>
        <Table.Tbody>
          {data.items.map(({ kind, label, action, userName, at }, place) => (
            <Table.Tr key={place}>
              <Table.Td>
                <TwoLines
                  first={label}
                  second={`${t(`audit.kinds.${kind}`)} · ${t(`audit.actions.${action}`)}`}
                  fw={600}
                />
              </Table.Td>
              <Table.Td ta="right">
                <TwoLines first={userName} second={<Time at={at} />} />
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </SectionCard>
  )
}
