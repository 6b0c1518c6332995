import { View } from 'react-native'
import Screen from '../../components/Screen'
import { t } from '../../contexts/language'
import { layout } from '../../styles/theme'
import QuantityPad from './entries/QuantityPad'

// A count's screen. While there is a draft, the keypad lies over `children`.
export default function CountFrame({
  count,
  place: { draft, setDraft },
  actions,
  footer,
  children,
}) {
  return (
    <Screen
      title={t('counts.title', count.session)}
      actions={!draft && actions}
      footer={!draft && footer}>
      <View
        // Otherwise each scan moves the camera to a new native parent.
        collapsable={false}
        aria-hidden={Boolean(draft)}
        style={layout.fill}>
        {children}
      </View>
      {draft && (
        <QuantityPad
          count={count}
          draft={draft}
          onClose={() => setDraft(null)}
        />
      )}
    </Screen>
  )
}
