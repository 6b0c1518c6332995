import { Button, Text } from '@mantine/core'
import { colors } from '#rules/theme.js'
import RecordPage from '../../components/RecordPage.jsx'
import Tag from '../../components/Tag.jsx'
import Time from '../../components/Time.jsx'
import useOpened from '../../hooks/useOpened.js'
import { t } from '../../services/words.js'
import NewKeyDrawer from './NewKeyDrawer.jsx'
import RevokeDialog from './RevokeDialog.jsx'

const columns = [
  {
    title: t('fields.name'),
    sort: 'name',
    cell: ({ name }) => (
      <Text size="sm" fw={600}>
        {name}
      </Text>
    ),
  },
  {
    title: t('fields.scopes'),
    cell: ({ scopes }) =>
      scopes.map((scope) => t(`keys.scopes.${scope}.label`)).join(', '),
  },
  {
    title: t('keys.created'),
    sort: 'createdAt',
    cell: ({ createdAt }) => <Time at={createdAt} />,
  },
  {
    title: t('keys.lastUsed'),
    cell: ({ lastUsedAt }) =>
      lastUsedAt ? <Time at={lastUsedAt} /> : t('keys.never'),
  },
]

const revokeColumn = (onRevoke) => ({
  title: t('keys.access'),
  align: 'right',
  cell: (key) =>
    key.revokedAt ? (
      <Tag color={colors.muted}>{t('keys.revoked')}</Tag>
    ) : (
      <Button
        variant="default"
        size="compact-xs"
        aria-label={t('keys.revokeNamed', { name: key.name })}
        onClick={() => onRevoke(key)}>
        {t('keys.revoke')}
      </Button>
    ),
})

export default function KeysPage() {
  const [revoking, openRevoke, closeRevoke] = useOpened()
  return (
    <>
      <RecordPage
        name="keys"
        path="/api-keys"
        columns={[...columns, revokeColumn(openRevoke)]}
        sorting={{ sort: 'createdAt', order: 'desc' }}
        Editor={NewKeyDrawer}
        rowsOpen={false}
      />
      {revoking && <RevokeDialog apiKey={revoking} onClose={closeRevoke} />}
    </>
  )
}
