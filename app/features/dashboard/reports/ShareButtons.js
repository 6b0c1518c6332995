import { StyleSheet, View } from 'react-native'
import Button from '../../../components/Button'
import { t } from '../../../contexts/language'
import { shareCsv, sharePdf } from '../../../services/share'
import { layout, space } from '../../../styles/theme'
import asCsv from '../documents/asCsv'
import asHtml from '../documents/asHtml'
import useSharing from './useSharing'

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
      <Button
        style={styles.button}
        kind="outline"
        icon="grid-outline"
        label={t('reports.shareCsv')}
        {...useSharing(() => shareCsv(name, asCsv(document)))}
      />
      <Button
        style={styles.button}
        icon="share-outline"
        label={t('reports.sharePdf')}
        {...useSharing(() => sharePdf(name, asHtml(document)))}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: space.xs },
})
