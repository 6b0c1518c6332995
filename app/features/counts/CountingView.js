import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native'
import { excerptOf } from '#rules/text.js'
import Button from '../../components/Button'
import HeaderButton from '../../components/HeaderButton'
import Notice from '../../components/Notice'
import Scanner from '../../components/Scanner'
import Screen from '../../components/Screen'
import { t } from '../../contexts/language'
import { useQuestion } from '../../services/ask'
import { layout, space } from '../../styles/theme'
import { errorText } from '../../utils/errorText'
import ProductPicker from '../products/ProductPicker'
import CountedLines from './CountedLines'
import QuantityPad from './QuantityPad'
import { openLine } from './drafts'
import useScanning from './useScanning'

export default function CountingView({
  title,
  query,
  count,
  draft,
  setDraft,
  show,
}) {
  const { lookUp, scan, pick } = useScanning(count.sheet, setDraft)
  const { height } = useWindowDimensions()
  const { question } = useQuestion()
  const isFocused = useIsFocused()
  const [isPicking, setIsPicking] = useState(false)
  const isOpen = count.session.status === 'open'

  return (
    <Screen
      title={title}
      actions={
        !draft && (
          <HeaderButton
            icon="search"
            label={t('counts.findByName')}
            onPress={() => setIsPicking(true)}
          />
        )
      }
      footer={
        !draft && (
          <Button
            label={t(isOpen ? 'counts.review' : 'counts.seeSummary')}
            onPress={() => show('summary')}
          />
        )
      }>
      <View aria-hidden={Boolean(draft)} style={layout.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.snug}
          contentContainerStyle={[layout.page, styles.scanner]}>
          <Scanner
            height={Math.round(height / 5)}
            paused={Boolean(draft || question || isPicking || !isFocused)}
            onCode={scan}
          />
          {lookUp.error && (
            <Notice
              title={errorText(lookUp.error)}
              message={t('products.scanned', { code: excerptOf(lookUp.code) })}
            />
          )}
        </ScrollView>
        <CountedLines
          query={query}
          count={count}
          isBusy={lookUp.isBusy}
          onPress={(line) => openLine(line, setDraft)}
        />
      </View>
      {draft && (
        <QuantityPad
          count={count}
          draft={draft}
          onClose={() => setDraft(null)}
        />
      )}
      {isPicking && (
        <ProductPicker
          onPick={(product) => {
            setIsPicking(false)
            pick(product)
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  // It scrolls only when the keyboard leaves it too little room.
  snug: { flexGrow: 0 },
  scanner: { paddingTop: space.md, paddingBottom: space.xs, gap: space.md },
})
