import { Button, Group, Progress, Select, Text } from '@mantine/core'
import { useState } from 'react'
import { bladderStates, wearPercent } from '#rules/bladders.js'
import { colors, wearColors } from '#rules/theme.js'
import AddButton from '../../components/AddButton.jsx'
import Page from '../../components/Page.jsx'
import RecordTable from '../../components/RecordTable.jsx'
import Tag from '../../components/Tag.jsx'
import { t } from '../../services/words.js'
import BatchDrawer from './BatchDrawer.jsx'
import BladderDrawer from './BladderDrawer.jsx'
import SpareCards from './SpareCards.jsx'

const stateColors = {
  stock: colors.info,
  installed: colors.good,
  scrapped: colors.muted,
}
const stateOptions = bladderStates.map((value) => ({
  value,
  label: t(`bladderStates.${value}`),
}))

const wearCell = (bladder) => (
  <Group gap="sm" wrap="nowrap">
    <Progress
      aria-hidden
      value={Math.min(100, wearPercent(bladder))}
      color={wearColors[bladder.wear]}
      w={90}
    />
    <Text size="sm">{`${bladder.cureCount} / ${bladder.cureLimit}`}</Text>
  </Group>
)

const columns = [
  { title: t('common.code'), sort: 'code', cell: (bladder) => bladder.code },
  { title: t('bladders.size'), sort: 'size', cell: (bladder) => bladder.size },
  {
    title: t('bladders.state'),
    sort: 'state',
    cell: ({ state }) => (
      <Tag color={stateColors[state]}>{t(`bladderStates.${state}`)}</Tag>
    ),
  },
  { title: t('bladders.press'), cell: (bladder) => bladder.pressCode },
  { title: t('bladders.cures'), sort: 'cureCount', cell: wearCell },
]

export default function BladdersPage() {
  const [state, setState] = useState(null)
  const [opened, setOpened] = useState(null)
  const [isAddingBatch, setIsAddingBatch] = useState(false)
  return (
    <Page
      title={t('menu.bladders')}
      intro={t('bladders.intro')}
      actions={
        <>
          <Button variant="default" onClick={() => setIsAddingBatch(true)}>
            {t('bladders.batch.add')}
          </Button>
          <AddButton onClick={() => setOpened({})}>
            {t('bladders.add')}
          </AddButton>
        </>
      }>
      <SpareCards />
      <RecordTable
        path="/bladders"
        filters={{ state }}
        columns={columns}
        searchLabel={t('bladders.search')}
        emptyText={t('bladders.empty')}
        onOpen={setOpened}>
        <Select
          aria-label={t('bladders.byState')}
          placeholder={t('bladders.anyState')}
          data={stateOptions}
          value={state}
          onChange={setState}
          clearable
        />
      </RecordTable>
      {isAddingBatch && <BatchDrawer onClose={() => setIsAddingBatch(false)} />}
      {opened && (
        <BladderDrawer bladder={opened} onClose={() => setOpened(null)} />
      )}
    </Page>
  )
}
