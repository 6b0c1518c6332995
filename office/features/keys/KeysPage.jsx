import { Card, Text } from '@mantine/core'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import AddButton from '../../components/AddButton.jsx'
import LoadState from '../../components/LoadState.jsx'
import Page from '../../components/Page.jsx'
import { t } from '../../services/words.js'
import KeyTable from './KeyTable.jsx'
import NewKeyDrawer from './NewKeyDrawer.jsx'
import RevokeDialog from './RevokeDialog.jsx'

export default function KeysPage() {
  const query = useQuery({ queryKey: ['/api-keys', { limit: 500 }] })
  const [isAdding, setIsAdding] = useState(false)
  const [revoking, setRevoking] = useState(null)
  const keys = query.data?.items
  return (
    <Page
      title={t('menu.keys')}
      intro={t('keys.intro')}
      actions={
        <AddButton onClick={() => setIsAdding(true)}>{t('keys.add')}</AddButton>
      }>
      <Card padding={0}>
        {!keys && <LoadState query={query} />}
        {keys?.length === 0 && (
          <Text c="dimmed" ta="center" p={48}>
            {t('keys.empty')}
          </Text>
        )}
        {keys?.length > 0 && <KeyTable keys={keys} onRevoke={setRevoking} />}
      </Card>
      {isAdding && <NewKeyDrawer onClose={() => setIsAdding(false)} />}
      {revoking && (
        <RevokeDialog apiKey={revoking} onClose={() => setRevoking(null)} />
      )}
    </Page>
  )
}
