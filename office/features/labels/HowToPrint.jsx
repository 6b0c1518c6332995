import { Select } from '@mantine/core'
import SectionCard from '../../components/SectionCard.jsx'
import { t } from '../../services/words.js'
import { optionsOf } from '../../utils/optionsOf.js'
import { labelsPerSheet } from './papers.js'

const placesOn = (paper) =>
  Array.from({ length: labelsPerSheet(paper) }, (_, count) => ({
    value: String(count),
    label: t('labels.place', { count, number: count + 1 }),
  }))

export default function HowToPrint({ options }) {
  const { symbol, setSymbol, paper, setPaper, used, setUsed } = options
  return (
    <SectionCard title={t('labels.how')}>
      <Select
        label={t('labels.symbol')}
        data={optionsOf('labels.symbols')}
        value={symbol}
        onChange={setSymbol}
      />
      <Select
        label={t('labels.paper')}
        data={optionsOf('labels.papers')}
        value={paper}
        onChange={setPaper}
      />
      <Select
        label={t('labels.start')}
        data={placesOn(paper)}
        value={String(used)}
        onChange={(count) => setUsed(Number(count))}
      />
    </SectionCard>
  )
}
