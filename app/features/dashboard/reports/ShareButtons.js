import { View } from 'react-native'
import Button from '../../../components/Button'
import { t } from '../../../contexts/language'
import { shareCsv, sharePdf } from '../../../services/share'
import { layout } from '../../../styles/theme'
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
        style={layout.half}
        kind="outline"
        icon="grid-outline"
        label={t('reports.shareCsv')}
        {...useSharing(() => shareCsv(name, asCsv(document)))}
      />
      <Button
        style={layout.half}
        icon="share-outline"
        label={t('reports.sharePdf')}
        {...useSharing(() => sharePdf(name, asHtml(document)))}
      />
    </View>
  )
}
