import { Button, Group, Progress, Text } from '@mantine/core'
import { useState } from 'react'
import { wearPercent } from '#rules/bladders.js'
import { colors, wearColors } from '#rules/theme.js'
import FilterSelect from '../../components/FilterSelect.jsx'
import RecordPage from '../../components/RecordPage.jsx'
import Tag from '../../components/Tag.jsx'
import useOpened from '../../hooks/useOpened.js'
import { formatNumber } from '../../services/format.js'
import { optionsOf } from '../../services/optionsOf.js'
import { t } from '../../services/words.js'
import BatchDrawer from './BatchDrawer.jsx'
import BatchNotice from './BatchNotice.jsx'
import BladderDrawer from './BladderDrawer.jsx'
import SpareCards from './SpareCards.jsx'

const stateColors = {
  stock: colors.info,
  installed: colors.good,
  scrapped: colors.muted,
}

const wearCell = (bladder) => (
  <Group gap="sm" wrap="nowrap">
    <Progress
      aria-hidden
      value={Math.min(100, wearPercent(bladder))}
      color={wearColors[bladder.wear]}
      w={90}
    />
    <Text size="sm">{`${formatNumber(bladder.cureCount)} / ${formatNumber(bladder.cureLimit)}`}</Text>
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
  const [batch, openBatch, closeBatch] = useOpened()
  const [registered, setRegistered] = useState(null)
  return (
    <>
      <RecordPage
        name="bladders"
        actions={
          <Button variant="default" onClick={() => openBatch({})}>
            {t('bladders.batch.add')}
          </Button>
        }
        above={
          <>
            {registered && <BatchNotice {...registered} />}
            <SpareCards />
          </>
        }
        filters={{ state }}
        columns={columns}
        Editor={BladderDrawer}>
        <FilterSelect
          label={t('bladders.byState')}
          anyLabel={t('bladders.anyState')}
          options={optionsOf('bladderStates')}
          value={state}
          onChange={setState}
        />
      </RecordPage>
      {batch && (
        <BatchDrawer onRegistered={setRegistered} onClose={closeBatch} />
      )}
    </>
  )
}
