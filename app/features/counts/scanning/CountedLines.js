import { memo, useEffect, useMemo, useRef } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { differs } from '#rules/counts.js'
import CardList from '../../../components/CardList'
import Section from '../../../components/Section'
import Text from '../../../components/Text'
import { t } from '../../../contexts/language'
import useFrameLater from '../../../hooks/useFrameLater'
import { colors } from '../../../styles/theme'
import { formatNumber } from '../../../utils/format'
import CountNotice from '../CountNotice'
import LineCard from '../LineCard'
import { isRecount } from '../looks'
import { uncountedOf } from '../sheet/countSheet'

const byProduct = (line) => line.productId

// What needs doing comes first: refused lines and, in a recount, those that differ.
function inWorkOrder({ session, lines }) {
  const rank = (line) => {
    if (line.unsent?.problem) return 0
    return isRecount(session) && differs(line) ? 1 : 2
  }
  return [0, 1, 2].flatMap((turn) =>
    lines.filter((line) => rank(line) === turn)
  )
}

function tallyOf(count) {
  const left = uncountedOf(count).length
  return [
    t('counts.lines', { count: count.lines.length }),
    t('counts.differ', { count: count.lines.filter(differs).length }),
    left > 0 && t('counts.toGo', { number: formatNumber(left) }),
  ]
    .filter(Boolean)
    .join(' · ')
}

function Lines({ query, count, isBusy, onPress }) {
  const { lines, unsent } = count
  const list = useRef()
  const rows = useMemo(() => inWorkOrder(count), [count])
  const tally = useMemo(() => tallyOf(count), [count])

  // The user's own entry comes into view. A colleague's does not move the list.
  const newestOwn = unsent.at(-1)?.id
  useEffect(() => {
    if (newestOwn) list.current.scrollToOffset({ offset: 0, animated: false })
  }, [newestOwn])

  const spinner = (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.actionText}
    />
  )

  return (
    <CardList
      ref={list}
      query={query}
      items={rows}
      keyExtractor={byProduct}
      renderItem={({ item }) => <LineCard line={item} onPress={onPress} />}
      header={
        <>
          <CountNotice count={count} stages={['submitted', 'recount']} />
          <Section
            title={t('counts.countedHeading')}
            aside={
              isBusy
                ? spinner
                : lines.length > 0 && (
                    <Text variant="caption" style={styles.tally}>
                      {tally}
                    </Text>
                  )
            }
          />
        </>
      }
      empty={{
        icon: 'barcode-outline',
        title: t('counts.noLines'),
        message: t('counts.noLinesHelp'),
      }}
    />
  )
}

const StillLines = memo(Lines)

// The keypad opens and closes first, as a long count takes a while to tally.
export default function CountedLines(props) {
  return <StillLines {...useFrameLater(props)} />
}

const styles = StyleSheet.create({ tally: { flex: 1, textAlign: 'right' } })
