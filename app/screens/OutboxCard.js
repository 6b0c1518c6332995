import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import Button from '../components/Button'
import Card from '../components/Card'
import FieldError from '../components/FieldError'
import Row from '../components/Row'
import Text from '../components/Text'
import { t } from '../contexts/language'
import { outboxKinds } from '../features'
import { ask } from '../services/ask'
import { outbox } from '../services/outbox'
import { colors, layout, space } from '../styles/theme'
import { errorText } from '../utils/errorText'
import { formatMoment } from '../utils/format'

async function discardAfterAsking(item) {
  const isSure = await ask({
    title: t('outbox.discardTitle'),
    message: t(item.record ? 'outbox.discardPhotos' : 'outbox.discardMessage'),
    answers: [
      { label: t('common.discard'), value: true, kind: 'danger' },
      { label: t('common.cancel'), value: false, kind: 'outline' },
    ],
  })
  if (isSure) await outbox().discard(item.id)
}

export default function OutboxCard({ item }) {
  const navigation = useNavigation()
  const { icon, describe, fix, canFix = () => true } = outboxKinds[item.kind]
  const count = item.photoIds.length
  const progress = [
    t('outbox.savedAt', { time: formatMoment(item.queuedAt) }),
    count > 0 &&
      t(item.record ? 'outbox.photosLeft' : 'outbox.photos', { count }),
  ]
  const mend =
    fix && !item.record && canFix(item)
      ? { label: t('outbox.fix'), onPress: () => fix(item, navigation) }
      : { label: t('common.retry'), onPress: () => outbox().retry(item.id) }

  return (
    <Card stripe={item.problem ? colors.danger : colors.amber}>
      <Row icon={icon} {...describe(item)} />
      <Text variant="caption">{progress.filter(Boolean).join(' · ')}</Text>
      {item.problem && (
        <>
          <FieldError message={errorText(item.problem)} />
          <View style={[layout.row, styles.actions]}>
            <Button
              compact
              kind="outline"
              label={t('common.discard')}
              onPress={() => discardAfterAsking(item)}
              style={layout.fill}
            />
            <Button compact style={layout.fill} {...mend} />
          </View>
        </>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({ actions: { marginTop: space.xs } })
