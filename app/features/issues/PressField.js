import { useState } from 'react'
import { View } from 'react-native'
import Card from '../../components/Card'
import FieldError from '../../components/FieldError'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { colors, layout, pressStatusColors } from '../../styles/theme'
import PressPicker from '../presses/PressPicker'
import { bladderLine } from '../presses/looks'

// The press, and the bladder that comes with it.
export default function PressField({ press, onChange, error }) {
  const [isPicking, setIsPicking] = useState(false)
  return (
    <View style={layout.stack}>
      <Card
        stripe={press ? pressStatusColors[press.status] : colors.outline}
        onPress={() => setIsPicking(true)}>
        <View style={layout.spread}>
          <View style={layout.fill}>
            <Text variant="code">
              {press
                ? t('presses.named', { code: press.code })
                : t('report.whichPress')}
            </Text>
            <Text variant="caption">
              {press ? bladderLine(press.bladder) : t('report.pressOptional')}
            </Text>
          </View>
          <Text variant="strong" color={colors.actionText}>
            {t(press ? 'common.change' : 'report.choose')}
          </Text>
        </View>
      </Card>
      <FieldError message={error} />
      {isPicking && (
        <PressPicker
          noneLabel={t('report.noPress')}
          onPick={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  )
}
