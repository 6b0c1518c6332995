import { Button, Card, Stack } from '@mantine/core'
import { IconPrinter } from '@tabler/icons-react'
import { createPortal } from 'react-dom'
import EmptyState from '../../components/EmptyState.jsx'
import LoadState from '../../components/LoadState.jsx'
import Notice from '../../components/Notice.jsx'
import Page from '../../components/Page.jsx'
import Pager from '../../components/Pager.jsx'
import { t } from '../../services/words.js'
import HowToPrint from './HowToPrint.jsx'
import LabelSheets from './LabelSheets.jsx'
import WhichLabels from './WhichLabels.jsx'
import useLabels from './useLabels.js'
import usePrintOptions from './usePrintOptions.js'

export default function LabelsPage() {
  const choice = useLabels()
  const { kind, table, labels, isNarrowed } = choice
  const options = usePrintOptions()
  const sheets = labels?.length > 0 && (
    <LabelSheets labels={labels} {...options} />
  )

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
          <WhichLabels choice={choice} />
          <HowToPrint options={options} />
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
          <style>{`@page { size: ${options.paper}; margin: 0 }`}</style>
          {sheets}
        </div>,
        document.body
      )}
    </Page>
  )
}
