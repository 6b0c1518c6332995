import { useIsFocused } from '@react-navigation/native'
import { useCallback, useRef, useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import { excerptOf } from '#rules/text.js'
import Button from '../../../components/Button'
import HeaderButton from '../../../components/HeaderButton'
import Notice from '../../../components/Notice'
import Scanner from '../../../components/Scanner'
import { t } from '../../../contexts/language'
import { useQuestion } from '../../../services/ask'
import { layout, space } from '../../../styles/theme'
import { errorText } from '../../../utils/errorText'
import ProductPicker from '../../products/ProductPicker'
import CountFrame from '../CountFrame'
import { openLine } from '../entries/keypadDraft'
import CountedLines from './CountedLines'
import useScanning from './useScanning'

function nextStep({ session, lines }) {
  if (session.status !== 'open') return { label: t('counts.seeSummary') }
  if (lines.length > 0) return { label: t('counts.review') }
  return { label: t('counts.seeBooks'), kind: 'outline' }
}

export default function CountingView({ query, count, place }) {
  const { draft, setDraft, show } = place
  const { lookUp, scan, pick } = useScanning(count.sheet, setDraft)
  const { height } = useWindowDimensions()
  const { question } = useQuestion()
  const isFocused = useIsFocused()
  const [isPicking, setIsPicking] = useState(false)
  const scanner = useRef()
  const open = useCallback((line) => openLine(line, setDraft), [setDraft])

  return (
    <CountFrame
      count={count}
      place={place}
      // Cheaper now than once the keypad has gone, and taken the focus with it.
      onPadClose={() => scanner.current?.focus()}
      actions={
        <HeaderButton
          icon="search"
          label={t('counts.findByName')}
          onPress={() => setIsPicking(true)}
        />
      }
      footer={<Button {...nextStep(count)} onPress={() => show('summary')} />}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.snug}
        contentContainerStyle={[layout.widePage, styles.scanner]}>
        <Scanner
          ref={scanner}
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
        onPress={open}
      />
      {isPicking && (
        <ProductPicker
          onPick={(product) => {
            setIsPicking(false)
            pick(product)
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </CountFrame>
  )
}

const styles = StyleSheet.create({
  // It scrolls only when the keyboard leaves it too little room.
  snug: { flexGrow: 0 },
  scanner: { paddingTop: space.md, paddingBottom: space.xs, gap: space.md },
})
