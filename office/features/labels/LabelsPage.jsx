import { Button, Card, Group, Select, Text, TextInput } from '@mantine/core'
import { IconPrinter } from '@tabler/icons-react'
import { useState } from 'react'
import { createPortal } from 'react-dom'
import LoadState from '../../components/LoadState.jsx'
import Page from '../../components/Page.jsx'
import Pager from '../../components/Pager.jsx'
import useTable from '../../hooks/useTable.js'
import { t } from '../../services/words.js'
import LabelSheets from './LabelSheets.jsx'
import { labelKinds } from './labelKinds.js'

// Fills whole sheets of either paper.
const LABELS_AT_ONCE = 210

const optionsOf = (key) =>
  Object.entries(t(key)).map(([value, label]) => ({ value, label }))

export default function LabelsPage() {
  const [kind, setKind] = useState('presses')
  const [paper, setPaper] = useState('A4')
  const [symbol, setSymbol] = useState('qr')
  const { path, filters, labelOf } = labelKinds[kind]
  const table = useTable(path, { ...filters, limit: LABELS_AT_ONCE })
  const { data, isPlaceholderData } = table.query
  const labels = isPlaceholderData
    ? undefined
    : data?.items.map((record) => ({ code: record.code, ...labelOf(record) }))
  const sheets = (
    <LabelSheets labels={labels ?? []} paper={paper} symbol={symbol} />
  )

  return (
    <Page
      title={t('menu.labels')}
      intro={t('labels.intro')}
      actions={
        <Button
          leftSection={<IconPrinter aria-hidden size={18} />}
          disabled={!labels?.length}
          onClick={() => print()}>
          {t('labels.print', { count: labels?.length ?? 0 })}
        </Button>
      }>
      <Card>
        <Group grow align="flex-end">
          <Select
            label={t('labels.kind')}
            data={Object.keys(labelKinds).map((value) => ({
              value,
              label: t(`menu.${value}`),
            }))}
            value={kind}
            onChange={setKind}
            allowDeselect={false}
          />
          <TextInput
            type="search"
            label={t('labels.search')}
            placeholder={t('labels.all')}
            maxLength={200}
            value={table.search}
            onChange={(event) => table.setSearch(event.target.value)}
          />
          <Select
            label={t('labels.symbol')}
            data={optionsOf('labels.symbols')}
            value={symbol}
            onChange={setSymbol}
            allowDeselect={false}
          />
          <Select
            label={t('labels.paper')}
            data={optionsOf('labels.papers')}
            value={paper}
            onChange={setPaper}
            allowDeselect={false}
          />
        </Group>
      </Card>
      <Pager table={table} />
      {!labels && <LoadState query={table.query} />}
      {labels?.length === 0 && (
        <Text c="dimmed" ta="center" p={48}>
          {t(table.search ? 'table.noMatch' : 'labels.empty')}
        </Text>
      )}
      <div className="label-preview">{sheets}</div>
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
