import Screen from '../../components/Screen'
import { t } from '../../contexts/language'
import QuantityPad from './entries/QuantityPad'

// A count's screen. While there is a draft, the keypad lies over `children`.
export default function CountFrame({
  count,
  place: { draft, setDraft },
  actions,
  footer,
  onPadClose,
  children,
}) {
  return (
    <Screen
      title={t('counts.title', count.session)}
      actions={!draft && actions}
      footer={footer}
      cover={
        draft && (
          <QuantityPad
            count={count}
            draft={draft}
            onClose={() => {
              onPadClose?.()
              setDraft(null)
            }}
          />
        )
      }>
      {children}
    </Screen>
  )
}
