import { useEffect, useMemo, useState } from 'react'
import { SECOND } from '#rules/time.js'
import CardList from '../../../components/CardList'
import HeaderButton from '../../../components/HeaderButton'
import Section from '../../../components/Section'
import { t } from '../../../contexts/language'
import { useMay } from '../../../contexts/session'
import CountFrame from '../CountFrame'
import { openLine, scanDraft } from '../entries/keypadDraft'
import { syncSheet } from '../sheet/syncSheet'
import SummaryActions from './SummaryActions'
import SummaryHeader from './SummaryHeader'
import SummaryLine from './SummaryLine'
import summarise from './summarise'
import useCountSteps from './useCountSteps'

const JUST_READ = 2 * SECOND

const rowsOf = (parts, only) =>
  Object.entries(parts)
    .filter(([part, lines]) => lines.length > 0 && (!only || part === only))
    .flatMap(([part, lines]) => [
      { id: part, part, heading: `counts.parts.${part}` },
      ...lines.map((line) => ({
        id: part === 'late' ? line.id : line.productId,
        part,
        line,
      })),
    ])

// With no connection the stored figures stay, under the offline strip.
const readLatest = (id) => syncSheet(id, JUST_READ).catch(() => {})

export default function SummaryView({ query, count, place }) {
  const { canCount, show, setDraft } = place
  const { session } = count
  const isCounting = canCount && session.status === 'open'
  const mayManage = useMay('counts.manage')
  const steps = useCountSteps(count)
  const [only, setOnly] = useState(null)
  const parts = useMemo(() => summarise(count), [count])
  const rows = useMemo(() => rowsOf(parts, only), [parts, only])

  // Goods may have moved since the lines were read.
  useEffect(() => {
    readLatest(session.id)
  }, [session.id, session.status])

  const open = ({ part, line }) =>
    part === 'uncounted' ? setDraft(scanDraft(line)) : openLine(line, setDraft)

  const drawRow = ({ item }) =>
    item.line ? (
      <SummaryLine
        part={item.part}
        line={item.line}
        status={session.status}
        onPress={canCount ? () => open(item) : undefined}
      />
    ) : (
      <Section
        title={t(item.heading)}
        aside={
          item.part === 'uncounted' &&
          t(isCounting ? 'counts.tapToCount' : 'counts.keepLevel')
        }
      />
    )

  return (
    <CountFrame
      count={count}
      place={place}
      actions={
        mayManage &&
        canCount && (
          <HeaderButton
            icon="trash-outline"
            label={t('counts.discard.action')}
            onPress={steps.discard}
          />
        )
      }
      footer={
        canCount && (
          <SummaryActions
            count={count}
            steps={steps}
            onCount={() => show('scanner')}
          />
        )
      }>
      <CardList
        query={{ data: query.data, refetch: () => readLatest(session.id) }}
        items={rows}
        getItemType={(row) => (row.line ? row.part : 'heading')}
        renderItem={drawRow}
        header={
          <SummaryHeader
            query={query}
            count={count}
            parts={parts}
            only={only}
            onOnly={setOnly}
          />
        }
        empty={{ icon: 'clipboard-outline', title: t('counts.nothingHere') }}
      />
    </CountFrame>
  )
}
