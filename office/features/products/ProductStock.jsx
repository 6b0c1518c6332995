import { Anchor, Button, Stack, Table, Text } from '@mantine/core'
import { useMutation, useQuery } from '@tanstack/react-query'
import Heading from '../../components/Heading.jsx'
import LoadState from '../../components/LoadState.jsx'
import Notice from '../../components/Notice.jsx'
import { announceChange } from '../../services/announce.js'
import { api } from '../../services/api.js'
import { t } from '../../services/words.js'
import Amount from './Amount.jsx'

function LevelRow({ level, unit, onAdjust, onGiveUp }) {
  const { locationName: name, qty, low } = level
  return (
    <Table.Tr>
      <Table.Td>
        <Text size="sm">{name}</Text>
        {qty === 0 && (
          <Anchor component="button" fz="sm" onClick={() => onGiveUp(level)}>
            {t('stock.giveUp')}
          </Anchor>
        )}
      </Table.Td>
      <Table.Td>
        <Amount qty={qty} unit={unit} low={low} />
      </Table.Td>
      <Table.Td ta="right" w={64}>
        <Anchor
          component="button"
          fz="sm"
          fw={600}
          aria-label={t('stock.adjustIn', { name })}
          onClick={() => onAdjust(level)}>
          {t('stock.adjust')}
        </Anchor>
      </Table.Td>
    </Table.Tr>
  )
}

export default function ProductStock({ id, onAdjust }) {
  const query = useQuery({ queryKey: [`/products/${id}`] })
  const product = query.data
  const giveUp = useMutation({
    async mutationFn({ locationId, locationName: name }) {
      await api.delete(`/products/${id}/stock/${locationId}`)
      announceChange(t('stock.givenUp', { code: product.code, name }))
    },
  })
  if (!product) return <LoadState query={query} />

  return (
    <Stack gap="xs" mt="xl">
      <Heading order={3}>{t('stock.byLocation')}</Heading>
      {product.stock.length === 0 ? (
        <Text size="sm" c="dimmed">
          {t('stock.nowhere')}
        </Text>
      ) : (
        <Table horizontalSpacing={0} tabularNums>
          <Table.Tbody>
            {product.stock.map((level) => (
              <LevelRow
                key={level.locationId}
                level={level}
                unit={product.unit}
                onAdjust={onAdjust}
                onGiveUp={giveUp.mutate}
              />
            ))}
          </Table.Tbody>
        </Table>
      )}
      <Notice>{giveUp.error?.message}</Notice>
      <Button variant="default" onClick={() => onAdjust({})}>
        {t('stock.addLocation')}
      </Button>
    </Stack>
  )
}
