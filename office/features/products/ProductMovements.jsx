import { Stack, Table, Text, Title } from '@mantine/core'
import { useQuery } from '@tanstack/react-query'
import { movementName } from '#rules/stock.js'
import { colors } from '#rules/theme.js'
import { formatTime } from '../../services/format.js'
import { t } from '../../services/words.js'
import Amount from './Amount.jsx'

const captionOf = ({ locationName, at, userName, reason, superseded }) =>
  [
    locationName,
    formatTime(at),
    userName,
    reason,
    superseded && t('stock.superseded'),
  ]
    .filter(Boolean)
    .join(' · ')

export default function ProductMovements({ id, unit }) {
  const { data } = useQuery({
    queryKey: [`/products/${id}/movements`, { limit: 10 }],
  })
  if (!data?.items.length) return null
  return (
    <Stack gap="xs" mt="xl">
      <Title order={3} size={17} c={colors.heading}>
        {t('stock.lastMovements')}
      </Title>
      <Table horizontalSpacing={0} tabularNums>
        <Table.Tbody>
          {data.items.map((movement) => (
            <Table.Tr key={movement.seq}>
              <Table.Td>
                {t(`stockMovements.${movementName(movement)}`)}
                <Text size="xs" c="dimmed">
                  {captionOf(movement)}
                </Text>
              </Table.Td>
              <Table.Td pl="sm">
                <Amount qty={movement.change} unit={unit} />
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Stack>
  )
}
