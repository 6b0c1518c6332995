import { Button, Card, Group, Select, Stack, TextInput } from '@mantine/core'
import { useLocalStorage } from '@mantine/hooks'
import { IconPrinter } from '@tabler/icons-react'
import { useState } from 'react'
import { createPortal } from 'react-dom'
import EmptyState from '../../components/EmptyState.jsx'
import LoadState from '../../components/LoadState.jsx'
import Notice from '../../components/Notice.jsx'
import Page from '../../components/Page.jsx'
import Pager from '../../components/Pager.jsx'
import SectionCard from '../../components/SectionCard.jsx'
import { optionsOf } from '../../services/optionsOf.js'
import { t } from '../../services/words.js'
import LabelSheets from './LabelSheets.jsx'
import { labelKinds, labelsPerSheet } from './labelKinds.js'
import useLabels from './useLabels.js'

const placesOn = (paper) =>
  Array.from({ length: labelsPerSheet(paper) }, (_, count) => ({
    value: String(count),
    label: t('labels.place', { count, number: count + 1 }),
  }))

export default function LabelsPage() {
  const {
    kind,
    setKind,
    rangeFields,
    range,
    setRange,
    table,
    labels,
    isNarrowed,
  } = useLabels()
  const [paper, setPaper] = useLocalStorage({
    key: 'office.labelPaper',
    defaultValue: 'A4',
  })
  const [symbol, setSymbol] = useLocalStorage({
    key: 'office.labelSymbol',
    defaultValue: 'qr',
  })
  const [used, setUsed] = useState(0)
  const sheets = labels?.length > 0 && (
    <LabelSheets labels={labels} paper={paper} symbol={symbol} used={used} />
  )

  function choosePaper(chosen) {
    setPaper(chosen)
    setUsed(0)
  }

  return (
    <Page
      title={t('menu.labels')}
      intro={t('labels.intro')}
      actions={
        <Button
          leftSection={<IconPrinter aria-hidden size={18} />}
          disabled={!sheets}
          onClick={() => print()}>
          {t('labels.print', { count: labels?.length ?? 0 })}
        </Button>
      }>
      <div className="label-desk">
        <Stack>
          <SectionCard title={t('labels.which')}>
            <Select
              label={t('labels.kind')}
              data={optionsOf('menu', Object.keys(labelKinds))}
              value={kind}
              onChange={setKind}
            />
            <TextInput
              type="search"
              label={t('labels.search')}
              placeholder={t('labels.all')}
              maxLength={200}
              value={table.search}
              onChange={(event) => table.setSearch(event.target.value)}
            />
            {rangeFields.length > 0 && (
              <Group grow gap="sm">
                {rangeFields.map((field) => (
                  <TextInput
                    key={field}
                    label={t(`labels.${field}`)}
                    maxLength={40}
                    value={range[field] ?? ''}
                    onChange={(event) =>
                      setRange({ ...range, [field]: event.target.value })
                    }
                  />
                ))}
              </Group>
            )}
          </SectionCard>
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
              onChange={choosePaper}
            />
            <Select
              label={t('labels.start')}
              data={placesOn(paper)}
              value={String(used)}
              onChange={(count) => setUsed(Number(count))}
            />
          </SectionCard>
        </Stack>
        <Stack>
          <Notice kind="info">{table.goOn && t('labels.more')}</Notice>
          <Pager table={table} justify="flex-start" />
          {sheets ? (
            <div className="label-preview">{sheets}</div>
          ) : (
            <Card>
              {labels ? (
                <EmptyState
                  isNarrowed={isNarrowed}
                  text={t('labels.empty')}
                  importKind={kind}
                />
              ) : (
                <LoadState query={table.query} />
              )}
            </Card>
          )}
        </Stack>
      </div>
      {createPortal(
        <div className="label-print">
          <style>{`@page { size: ${paper}; margin: 0 }`}</style>
          {sheets}
        </div>,
        document.body
      )}
    </Page>
  )
}
