import { useState } from 'react'
import Button from '../components/Button'
import List from '../components/List'
import Screen from '../components/Screen'
import Section from '../components/Section'
import { useConnection } from '../contexts/connection'
import { t } from '../contexts/language'
import { outbox, useOutbox } from '../services/outbox'
import { toast } from '../services/toast'
import OutboxCard from './OutboxCard'

const headed = (heading, items) =>
  items.length > 0 ? [{ id: heading, heading }, ...items] : []

export default function OutboxScreen() {
  const { items } = useOutbox()
  const [isSending, setIsSending] = useState(false)
  const waiting = items.filter((item) => !item.problem)
  const rows = [
    ...headed(
      'outbox.refused',
      items.filter((item) => item.problem)
    ),
    ...headed('outbox.waiting', waiting),
  ]

  async function sendNow() {
    setIsSending(true)
    await outbox().sendNow()
    setIsSending(false)
    if (waiting.length > 0 && !useConnection.getState().isOnline)
      toast(t('outbox.stillOffline'), 'info')
  }

  return (
    <Screen
      title={t('outbox.title')}
      footer={
        waiting.length > 0 && (
          <Button
            icon="send"
            label={t('outbox.sendNow')}
            busy={isSending}
            onPress={sendNow}
          />
        )
      }>
      <List
        query={{ data: rows, refetch: sendNow }}
        getItemType={(row) => (row.heading ? 'heading' : 'item')}
        renderItem={({ item }) =>
          item.heading ? (
            <Section title={t(item.heading)} />
          ) : (
            <OutboxCard item={item} />
          )
        }
        empty={{
          icon: 'cloud-done-outline',
          title: t('outbox.emptyTitle'),
          message: t('outbox.emptyMessage'),
        }}
      />
    </Screen>
  )
}
