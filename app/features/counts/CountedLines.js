import { useEffect, useMemo, useRef } from 'react'
import { ActivityIndicator } from 'react-native'
import { differs } from '#rules/counts.js'
import List from '../../components/List'
import Notice from '../../components/Notice'
import Section from '../../components/Section'
import { t } from '../../contexts/language'
import { colors } from '../../styles/theme'
import LineCard from './LineCard'

const byProduct = (line) => line.productId
const isRefused = (line) => line.unsent?.problem

function noticeOf({ status, recounts }) {
  if (status === 'submitted') return 'submitted'
  return recounts > 0 && 'recount'
}

export default function CountedLines({ query, count, isBusy, onPress }) {
  const { session, lines, unsent } = count
  const list = useRef()
  const rows = useMemo(
    () => [
      ...lines.filter(isRefused),
      ...lines.filter((line) => !isRefused(line)),
    ],
    [lines]
  )

  // The user's own entry comes into view. A colleague's does not move the list.
  const newestOwn = unsent.at(-1)?.id
  useEffect(() => {
    if (newestOwn) list.current.scrollToOffset({ offset: 0, animated: false })
  }, [newestOwn])

  const notice = noticeOf(session)
  const tally = [
    t('counts.lines', { count: lines.length }),
    t('counts.differ', { count: lines.filter(differs).length }),
  ].join(' · ')
  const spinner = (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.actionText}
    />
  )

  return (
    <List
      ref={list}
      query={query}
      items={rows}
      keyExtractor={byProduct}
      renderItem={({ item }) => (
        <LineCard line={item} onPress={() => onPress(item)} />
      )}
      header={
        <>
          {notice && (
            <Notice
              kind="info"
              title={t(`counts.notices.${notice}`, session)}
              message={t(`counts.notices.${notice}Help`)}
            />
          )}
          <Section
            title={t('counts.countedHeading')}
            aside={isBusy ? spinner : lines.length > 0 && tally}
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
