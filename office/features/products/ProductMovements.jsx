import { Stack, Table } from '@mantine/core'
import { useQuery } from '@tanstack/react-query'
import { movementName } from '#rules/stock.js'
import Heading from '../../components/Heading.jsx'
import TwoLines from '../../components/TwoLines.jsx'
import { t } from '../../services/words.js'
import { formatTime } from '../../utils/format.js'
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
      <Heading order={3}>{t('stock.lastMovements')}</Heading>
      <Table horizontalSpacing={0} tabularNums>
        <Table.Tbody>
          {data.items.map((movement) => (
            <Table.Tr key={movement.seq}>
              <Table.Td>
                <TwoLines
                  first={t(`stockMovements.${movementName(movement)}`)}
                  second={captionOf(movement)}
                />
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
