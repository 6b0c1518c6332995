import { Button, Table, VisuallyHidden } from '@mantine/core'
import { colors } from '#rules/theme.js'
import Tag from '../../components/Tag.jsx'
import { formatTime } from '../../services/format.js'
import { t } from '../../services/words.js'

const headings = ['name', 'may', 'created', 'lastUsed', 'state']

export default function KeyTable({ keys, onRevoke }) {
  return (
    <Table.ScrollContainer minWidth={700} type="native">
      <Table horizontalSpacing="md" verticalSpacing={10} tabularNums>
        <Table.Thead>
          <Table.Tr c={colors.heading}>
            {headings.map((name) => (
              <Table.Th key={name} fw={600}>
                {t(`keys.${name}`)}
              </Table.Th>
            ))}
            <Table.Th>
              <VisuallyHidden>{t('keys.revoke')}</VisuallyHidden>
            </Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {keys.map((key) => (
            <Table.Tr key={key.id} h={52}>
              <Table.Td fw={600}>{key.name}</Table.Td>
              <Table.Td>
                {key.scopes
                  .map((scope) => t(`keys.scopes.${scope}.label`))
                  .join(', ')}
              </Table.Td>
              <Table.Td>{formatTime(key.createdAt)}</Table.Td>
              <Table.Td>
                {key.lastUsedAt ? formatTime(key.lastUsedAt) : t('keys.never')}
              </Table.Td>
              <Table.Td>
                <Tag color={key.revokedAt ? colors.muted : colors.good}>
                  {t(key.revokedAt ? 'keys.revoked' : 'keys.active')}
                </Tag>
              </Table.Td>
              <Table.Td ta="right">
                {!key.revokedAt && (
                  <Button
                    variant="default"
                    size="xs"
                    aria-label={t('keys.revokeNamed', { name: key.name })}
                    onClick={() => onRevoke(key)}>
                    {t('keys.revoke')}
                  </Button>
                )}
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  )
}
