import { useMutation } from '@tanstack/react-query'
import { StyleSheet, View } from 'react-native'
import Button from '../../../components/Button'
import { t } from '../../../contexts/language'
import { shareCsv, sharePdf } from '../../../services/share'
import { toast } from '../../../services/toast'
import { layout, space } from '../../../styles/theme'
import { errorText } from '../../../utils/errorText'
import asCsv from '../documents/asCsv'
import asHtml from '../documents/asHtml'

function ShareButton({ share, ...button }) {
  const { mutate, isPending } = useMutation({
    mutationFn: share,
    onError: (error) => toast(errorText(error), 'error'),
  })
  return (
    <Button
      busy={isPending}
      onPress={() => mutate()}
      style={styles.button}
      {...button}
    />
  )
}

export default function ShareButtons({ document }) {
  const { from, to, shift } = document.scope
  const name = [
    document.name,
    from,
    to !== from && to,
    shift && `shift-${shift}`,
  ]
    .filter(Boolean)
    .join('_')
  return (
    <View style={layout.row}>
      <ShareButton
        kind="outline"
        icon="grid-outline"
        label={t('reports.shareCsv')}
        share={() => shareCsv(name, asCsv(document))}
      />
      <ShareButton
        icon="share-outline"
        label={t('reports.sharePdf')}
        share={() => sharePdf(name, asHtml(document))}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: space.xs },
})
